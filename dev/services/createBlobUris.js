/** Object URLs in place of the `file://` URIs that a phone's services exchange. */
export function createBlobUris({ createObjectURL, revokeObjectURL }) {
  const blobsByUri = new Map();

  return {
    createUri(blob) {
      const uri = createObjectURL(blob);
      blobsByUri.set(uri, blob);
      return uri;
    },
    getBlob(uri) {
      if (!blobsByUri.has(uri)) {
        throw new Error(`No file at URI "${uri}".`);
      }
      return blobsByUri.get(uri);
    },
    revokeUri(uri) {
      if (blobsByUri.delete(uri)) {
        revokeObjectURL(uri);
      }
    },
  };
}
