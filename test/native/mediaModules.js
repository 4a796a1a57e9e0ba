import { fileURLToPath } from 'node:url';
import { vol } from 'memfs';
import { writeContainerFile } from './fileSystemModule';

/** A fake image is the JSON of its size. */
export const encodeImage = (width, height) => JSON.stringify({ width, height });

async function createResizedImage(
  uri,
  maxWidth,
  maxHeight,
  _format,
  _quality,
  _mode,
  onlyScaleDown,
) {
  const source = JSON.parse(vol.readFileSync(fileURLToPath(uri), 'utf8'));
  const scale = Math.min(
    maxWidth / source.width,
    maxHeight / source.height,
    onlyScaleDown ? 1 : Infinity,
  );
  const width = Math.round(source.width * scale);
  const height = Math.round(source.height * scale);
  const content = encodeImage(width, height);
  return {
    ...writeContainerFile('Caches/resized.jpg', content),
    width,
    height,
  };
}

async function keepLocalCopy({ files: [{ uri, fileName }] }) {
  const sourcePath = fileURLToPath(uri);
  const content = vol.readFileSync(sourcePath);
  vol.rmSync(sourcePath);
  const copy = writeContainerFile(`Caches/copies/${fileName}`, content);
  return [{ status: 'success', sourceUri: uri, localUri: copy.uri }];
}

/** The modules that read or write files. The user cancels both pickers by default. */
export function createMediaModules() {
  return {
    HtmlToPdf: {
      convert: jest.fn(async ({ html }) => ({
        filePath: writeContainerFile('tmp/output.pdf', `%PDF ${html}`).path,
      })),
    },
    ImagePicker: {
      launchImageLibrary: jest.fn((_options, respond) =>
        respond({ didCancel: true }),
      ),
    },
    ImageResizer: { createResizedImage: jest.fn(createResizedImage) },
    RNDocumentPicker: {
      pick: jest.fn().mockRejectedValue({ code: 'OPERATION_CANCELED' }),
      keepLocalCopy: jest.fn(keepLocalCopy),
    },
    RNShare: {
      getConstants: () => ({}),
      open: jest.fn().mockResolvedValue({ success: true, message: 'OK' }),
    },
  };
}
