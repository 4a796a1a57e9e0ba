import { createBlobUris } from '../dev/services/createBlobUris';
import { createFiles } from '../dev/services/createFiles';

/** The preview's `files` and `blobUris`, held in memory. */
export async function createPreviewFiles() {
  const blobUris = createBlobUris(URL);
  const files = await createFiles({ blobStore: new Map(), blobUris });
  return { files, blobUris };
}
