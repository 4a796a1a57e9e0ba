import { NativeModules } from 'react-native';
import '../../../test/native/installNativeModules';
import { createSharing as createStandIn } from '../../../dev/services/createSharing';
import { createPreviewFiles } from '../../../test/createPreviewFiles';
import { createFiles } from '../createFiles';
import { createSharing } from '../createSharing';

const PATH = 'temporary/a.zip';

async function setUpAdapter() {
  const files = createFiles();
  await files.writeText(PATH, '');
  return createSharing({ files });
}

async function setUpStandIn() {
  const { files } = await createPreviewFiles();
  await files.writeText(PATH, '');
  return createStandIn({ files, downloadFile() {} });
}

describe.each([
  ['adapter', setUpAdapter],
  ['stand-in', setUpStandIn],
])('Sharing contract: %s', (_name, setUp) => {
  test('resolves with true for a shared file', async () => {
    const sharing = await setUp();

    expect(await sharing.shareFile(PATH, 'application/zip')).toBe(true);
  });

  test('rejects for a missing file', async () => {
    const sharing = await setUp();

    await expect(
      sharing.shareFile('temporary/b.zip', 'application/zip'),
    ).rejects.toThrow('No file at path "temporary/b.zip".');
  });
});

test('passes the URI and the MIME type to the share sheet', async () => {
  const sharing = await setUpAdapter();

  await sharing.shareFile(PATH, 'application/zip');

  expect(NativeModules.RNShare.open.mock.lastCall[0]).toMatchObject({
    urls: ['file:///App%20Data/Caches/temporary/a.zip'],
    type: 'application/zip',
  });
});

test('resolves with false when the user cancels', async () => {
  const sharing = await setUpAdapter();
  NativeModules.RNShare.open.mockResolvedValue({ success: false, message: '' });

  expect(await sharing.shareFile(PATH, 'application/zip')).toBe(false);
});
