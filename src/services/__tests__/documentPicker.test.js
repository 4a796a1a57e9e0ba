import { NativeModules } from 'react-native';
import '../../../test/native/installNativeModules';
import { createDocumentPicker as createStandIn } from '../../../dev/services/createDocumentPicker';
import { createPreviewFiles } from '../../../test/createPreviewFiles';
import { writeContainerFile } from '../../../test/native/fileSystemModule';
import { createDocumentPicker } from '../createDocumentPicker';
import { createFiles } from '../createFiles';

const SELECTION = { name: 'my backup (1).zip', bytes: Uint8Array.of(1, 2, 3) };

function setUpAdapter(selection) {
  if (selection) {
    const { uri } = writeContainerFile('tmp/Inbox/picked', selection.bytes);
    NativeModules.RNDocumentPicker.pick.mockResolvedValue([
      { uri, name: selection.name, size: null },
    ]);
  }
  return { files: createFiles(), documentPicker: createDocumentPicker() };
}

async function setUpStandIn(selection) {
  const { files, blobUris } = await createPreviewFiles();
  const chooseFiles = async () =>
    selection ? [new File([selection.bytes], selection.name)] : [];
  return { files, documentPicker: createStandIn({ chooseFiles, blobUris }) };
}

describe.each([
  ['adapter', setUpAdapter],
  ['stand-in', setUpStandIn],
])('DocumentPicker contract: %s', (_name, setUp) => {
  test('reports the name and size of the file', async () => {
    const { documentPicker } = await setUp(SELECTION);

    expect(await documentPicker.pickFile()).toMatchObject({
      name: 'my backup (1).zip',
      byteCount: 3,
    });
  });

  test('returns a URI that can be read at an offset', async () => {
    const { documentPicker, files } = await setUp(SELECTION);

    const { uri } = await documentPicker.pickFile();

    expect([...(await files.readTemporaryBytes(uri, 1, 2))]).toEqual([2, 3]);
  });

  test('resolves with null when the user cancels', async () => {
    const { documentPicker } = await setUp(null);

    expect(await documentPicker.pickFile()).toBeNull();
  });
});

test('rejects when the file cannot be copied', async () => {
  const { documentPicker } = setUpAdapter(SELECTION);
  NativeModules.RNDocumentPicker.keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'ENOSPC' },
  ]);

  await expect(documentPicker.pickFile()).rejects.toThrow('ENOSPC');
});
