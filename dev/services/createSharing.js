/**
 * Downloads the file in place of opening a share sheet.
 *
 * @returns {import('../../src/services/types').Sharing}
 */
export function createSharing({ files, downloadFile }) {
  return {
    async shareFile(path, mimeType) {
      const blob = new Blob([files.getBlob(path)], { type: mimeType });
      downloadFile(blob, path.split('/').pop());
      return true;
    },
  };
}
