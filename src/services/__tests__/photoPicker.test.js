import { NativeModules } from 'react-native';
import sharp from 'sharp';
import '../../../test/native/installNativeModules';
import { createPhotoPicker as createStandIn } from '../../../dev/services/createPhotoPicker';
import { createPreviewFiles } from '../../../test/createPreviewFiles';
import { writeContainerFile } from '../../../test/native/fileSystemModule';
import { createFiles } from '../createFiles';
import { createPhotoPicker } from '../createPhotoPicker';

jest.mock('../../utils/logError');

function createJpeg(exifTags) {
  const create = { width: 3, height: 4, channels: 3, background: 'black' };
  return sharp({ create }).withExif({ IFD2: exifTags }).jpeg().toBuffer();
}

function setResponse(response) {
  NativeModules.ImagePicker.launchImageLibrary.mockImplementation(
    (_options, respond) => respond(response),
  );
}

function setUpAdapter(photos) {
  const assets = photos.map((bytes, index) =>
    writeContainerFile(`tmp/${index}.jpg`, bytes),
  );
  setResponse(assets.length > 0 ? { assets } : { didCancel: true });
  return createPhotoPicker({ files: createFiles() });
}

async function setUpStandIn(photos) {
  const { blobUris } = await createPreviewFiles();
  const chooseFiles = async () => photos.map(bytes => new Blob([bytes]));
  return createStandIn({ chooseFiles, blobUris });
}

describe.each([
  ['adapter', setUpAdapter],
  ['stand-in', setUpStandIn],
])('PhotoPicker contract: %s', (_name, setUp) => {
  test("reports each photo's date as its camera recorded it", async () => {
    const photoPicker = await setUp([
      await createJpeg({ DateTimeOriginal: '2024:03:09 23:30:00' }),
      await createJpeg({ DateTimeOriginal: '2025:12:01 00:10:00' }),
    ]);

    expect(await photoPicker.pickPhotos()).toMatchObject([
      { localDate: '2024-03-09' },
      { localDate: '2025-12-01' },
    ]);
  });

  test('reports no date for a photo without one', async () => {
    const photoPicker = await setUp([await createJpeg({})]);

    expect(await photoPicker.pickPhotos()).toMatchObject([{ localDate: null }]);
  });

  test('reports no date for a date of zeros', async () => {
    const photoPicker = await setUp([
      await createJpeg({ DateTimeOriginal: '0000:00:00 00:00:00' }),
    ]);

    expect(await photoPicker.pickPhotos()).toMatchObject([{ localDate: null }]);
  });

  test('reports no date for a format without EXIF data', async () => {
    const photoPicker = await setUp([Buffer.from('GIF89a')]);

    expect(await photoPicker.pickPhotos()).toMatchObject([{ localDate: null }]);
  });

  test('reports no date for a truncated photo', async () => {
    const jpeg = await createJpeg({ DateTimeOriginal: '2024:03:09 23:30:00' });
    const photoPicker = await setUp([jpeg.subarray(0, 24)]);

    expect(await photoPicker.pickPhotos()).toMatchObject([{ localDate: null }]);
  });

  test('resolves with no photos when the user cancels', async () => {
    const photoPicker = await setUp([]);

    expect(await photoPicker.pickPhotos()).toEqual([]);
  });
});

test('does not request access to the whole photo library', async () => {
  await setUpAdapter([]).pickPhotos();

  const [options] = NativeModules.ImagePicker.launchImageLibrary.mock.lastCall;
  expect(options.includeExtra).toBe(false);
});

test('rejects when the picker reports an error code', async () => {
  const photoPicker = setUpAdapter([]);
  setResponse({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(photoPicker.pickPhotos()).rejects.toThrow('Activity error');
});

test('keeps the other photos when the library wrote no file for one', async () => {
  const photoPicker = setUpAdapter([
    await createJpeg({}),
    await createJpeg({ DateTimeOriginal: '2024:03:09 23:30:00' }),
  ]);
  await createFiles().removeTemporary('file:///App%20Data/tmp/0.jpg');

  expect(await photoPicker.pickPhotos()).toMatchObject([
    { localDate: null },
    { localDate: '2024-03-09' },
  ]);
});
