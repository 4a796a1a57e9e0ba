import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { convertUriToPath } from './fileSystem';

// A provider may omit the name, or report one that is not a valid file name.
const COPY_FILE_NAME = 'document';

async function pickDocument() {
  try {
    // No type filter, because providers disagree on the MIME type of a ZIP file.
    const [pickedDocument] = await pick();
    return pickedDocument;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Android's `content://` URIs do not support reading at an offset. */
async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

/** @returns {import('./types').DocumentPicker} */
export function createDocumentPicker() {
  return {
    async pickFile() {
      const pickedDocument = await pickDocument();
      if (!pickedDocument) {
        return null;
      }
      const uri = await copyToCache(pickedDocument.uri);
      const { size } = await stat(convertUriToPath(uri));
      return {
        uri,
        name: pickedDocument.name ?? COPY_FILE_NAME,
        byteCount: size,
      };
    },
  };
}
