import Share from 'react-native-share';

/** @returns {import('./types').Sharing} */
export function createSharing({ files }) {
  return {
    async shareFile(path, mimeType) {
      // The system can purge an export, and a share sheet opens for a missing file too.
      if (!(await files.exists(path))) {
        throw new Error(`No file at path "${path}".`);
      }
      const { success } = await Share.open({
        url: files.getUri(path),
        type: mimeType,
        failOnCancel: false,
      });
      return success;
    },
  };
}
