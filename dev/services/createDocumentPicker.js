/** @returns {import('../../src/services/types').DocumentPicker} */
export function createDocumentPicker({ chooseFiles, blobUris }) {
  return {
    async pickFile() {
      const [file] = await chooseFiles({ multiple: false });
      if (!file) {
        return null;
      }
      return {
        uri: blobUris.createUri(file),
        name: file.name,
        byteCount: file.size,
      };
    },
  };
}
