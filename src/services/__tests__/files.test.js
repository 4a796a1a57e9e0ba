import '../../../test/native/installNativeModules';
import { createPreviewFiles } from '../../../test/createPreviewFiles';
import {
  listContainerFiles,
  writeContainerFile,
} from '../../../test/native/fileSystemModule';
import { createFiles } from '../createFiles';

const setUpAdapter = () => ({
  files: createFiles(),
  createTemporaryFile: bytes => writeContainerFile('tmp/picked', bytes).uri,
});

async function setUpStandIn() {
  const { files, blobUris } = await createPreviewFiles();
  return {
    files,
    createTemporaryFile: bytes => blobUris.createUri(new Blob([bytes])),
  };
}

describe.each([
  ['adapter', setUpAdapter],
  ['stand-in', setUpStandIn],
])('Files contract: %s', (_name, setUp) => {
  let files;
  let createTemporaryFile;

  beforeEach(async () => {
    ({ files, createTemporaryFile } = await setUp());
  });

  test('reads the text that it wrote to a new directory', async () => {
    await files.writeText('coverage/a.json', 'Kopfhaut – 頭皮');

    expect(await files.readText('coverage/a.json')).toBe('Kopfhaut – 頭皮');
  });

  test('appends only the bytes inside a view', async () => {
    await files.appendBytes('temporary/a', Uint8Array.of(0, 255));
    await files.appendBytes('temporary/a', Uint8Array.of(1, 2, 3).subarray(2));

    expect([...(await files.readBytes('temporary/a'))]).toEqual([0, 255, 3]);
  });

  test('reads a file as Base64', async () => {
    await files.writeText('photos/a.jpg', 'hair');

    expect(await files.readBase64('photos/a.jpg')).toBe('aGFpcg==');
  });

  test('rejects a read of a missing file', async () => {
    await expect(files.readBytes('photos/a.jpg')).rejects.toThrow('a.jpg');
  });

  test('lists the direct children of a directory', async () => {
    await files.writeText('temporary/a', '');
    await files.writeText('temporary/restore/b', '');

    expect(await files.listPaths('temporary')).toEqual([
      'temporary/a',
      'temporary/restore',
    ]);
  });

  test('lists nothing for a missing directory', async () => {
    expect(await files.listPaths('photos')).toEqual([]);
  });

  test('moves a temporary file to a new directory', async () => {
    await files.writeText('temporary/a.jpg', 'hair');

    await files.move('temporary/a.jpg', 'photos/a.jpg');

    expect(await files.exists('temporary/a.jpg')).toBe(false);
    expect(await files.readText('photos/a.jpg')).toBe('hair');
  });

  test('removes a directory with its files', async () => {
    await files.writeText('photos/a.jpg', '');

    await files.remove('photos');

    expect(await files.exists('photos/a.jpg')).toBe(false);
  });

  test('accepts the removal of a missing file', async () => {
    await expect(files.remove('photos/a.jpg')).resolves.toBeUndefined();
  });

  test.each(['photos/a.jpg', 'temporary/backup/a.zip'])(
    'removeAll removes %s',
    async path => {
      await files.writeText(path, '');

      await files.removeAll();

      expect(await files.exists(path)).toBe(false);
    },
  );

  test.each([
    { offset: 1, byteCount: 2, expected: [2, 3] },
    { offset: 2, byteCount: 10, expected: [3, 4] },
    { offset: 1, byteCount: 0, expected: [] },
    { offset: 4, byteCount: 1, expected: [] },
  ])(
    'reads $expected for $byteCount temporary bytes at offset $offset',
    async ({ offset, byteCount, expected }) => {
      const uri = createTemporaryFile(Uint8Array.of(1, 2, 3, 4));

      const bytes = await files.readTemporaryBytes(uri, offset, byteCount);

      expect([...bytes]).toEqual(expected);
    },
  );

  test('cannot read a temporary file after its removal', async () => {
    const uri = createTemporaryFile(Uint8Array.of(1));

    await files.removeTemporary(uri);

    await expect(files.readTemporaryBytes(uri, 0, 1)).rejects.toThrow();
  });
});

test('resolves a relative path against the current container', () => {
  expect(createFiles().getUri('photos/a.jpg')).toBe(
    'file:///App%20Data/Documents/history/photos/a.jpg',
  );
});

test('keeps temporary files outside the backed-up directory', async () => {
  await createFiles().writeText('temporary/a.zip', '');

  expect(listContainerFiles()).toEqual(['Caches/temporary/a.zip']);
});

test('removeAll removes the copies that libraries left behind', async () => {
  writeContainerFile('tmp/photo.jpeg', '');
  writeContainerFile('tmp/app.whorl.tracker-Inbox/backup.zip', '');
  writeContainerFile('Caches/rn_image_picker_lib_temp_1.jpg', '');

  await createFiles().removeAll();

  expect(listContainerFiles()).toEqual([]);
});

test.each([
  'Documents/datastore/RN_KEYCHAIN.preferences_pb',
  'Caches/com.apple.metal/functions.data',
])('removeAll keeps %s', async path => {
  writeContainerFile(path, '');

  await createFiles().removeAll();

  expect(listContainerFiles()).toEqual([path]);
});
