import { NativeModules } from 'react-native';
import '../../../test/native/installNativeModules';
import { createImageResizer as createStandIn } from '../../../dev/services/createImageResizer';
import { createPreviewFiles } from '../../../test/createPreviewFiles';
import {
  listContainerFiles,
  writeContainerFile,
} from '../../../test/native/fileSystemModule';
import { encodeImage } from '../../../test/native/mediaModules';
import { createFiles } from '../createFiles';
import { createImageResizer } from '../createImageResizer';

const setUpAdapter = (image = encodeImage(3024, 4032)) => ({
  files: createFiles(),
  imageResizer: createImageResizer(),
  uri: writeContainerFile('tmp/source.jpeg', image).uri,
});

async function setUpStandIn(image) {
  const { files, blobUris } = await createPreviewFiles();
  const imageResizer = createStandIn({
    files,
    blobUris,
    decodeImage: async blob => JSON.parse(await blob.text()),
    createCanvas: (width, height) => ({
      getContext: () => ({ drawImage() {} }),
      convertToBlob: async () => new Blob([encodeImage(width, height)]),
    }),
  });
  return { files, imageResizer, uri: blobUris.createUri(new Blob([image])) };
}

describe.each([
  ['adapter', setUpAdapter],
  ['stand-in', setUpStandIn],
])('ImageResizer contract: %s', (_name, setUp) => {
  test('scales the long edge down to maxEdge', async () => {
    const { imageResizer, uri } = await setUp(encodeImage(3024, 4032));

    const size = await imageResizer.saveJpeg(uri, 'photos/a.jpg', 1024);

    expect(size).toEqual({ width: 768, height: 1024 });
  });

  test('does not enlarge a small image', async () => {
    const { imageResizer, uri } = await setUp(encodeImage(640, 480));

    const size = await imageResizer.saveJpeg(uri, 'photos/a.jpg', 1024);

    expect(size).toEqual({ width: 640, height: 480 });
  });

  test('replaces the file at the path', async () => {
    const { files, imageResizer, uri } = await setUp(encodeImage(3, 4));
    await files.writeText('photos/a.jpg', 'earlier');

    await imageResizer.saveJpeg(uri, 'photos/a.jpg', 1024);

    expect(await files.readText('photos/a.jpg')).toBe('{"width":3,"height":4}');
  });
});

test('requests a JPEG of quality 80 without metadata', async () => {
  const { imageResizer, uri } = setUpAdapter();

  await imageResizer.saveJpeg(uri, 'photos/a.jpg', 1024);

  const [, , , format, quality, , , , , keepMeta] =
    NativeModules.ImageResizer.createResizedImage.mock.lastCall;
  expect({ format, quality, keepMeta }).toEqual({
    format: 'JPEG',
    quality: 80,
    keepMeta: false,
  });
});

test('leaves no resized copy when it cannot be stored', async () => {
  const { imageResizer, uri } = setUpAdapter();
  NativeModules.ReactNativeFs.moveFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(
    imageResizer.saveJpeg(uri, 'photos/a.jpg', 1024),
  ).rejects.toThrow('ENOSPC');

  expect(listContainerFiles()).toEqual(['tmp/source.jpeg']);
});
