import { NativeModules } from 'react-native';
import '../../../test/native/installNativeModules';
import { createPdf as createStandIn } from '../../../dev/services/createPdf';
import { createPreviewFiles } from '../../../test/createPreviewFiles';
import { listContainerFiles } from '../../../test/native/fileSystemModule';
import { createFiles } from '../createFiles';
import { createPdf } from '../createPdf';

const setUpAdapter = () => ({ files: createFiles(), pdf: createPdf() });

async function setUpStandIn() {
  const { files } = await createPreviewFiles();
  const fetch = async (_url, { body }) => new Response(`%PDF ${body}`);
  return { files, pdf: createStandIn({ files, fetch }) };
}

describe.each([
  ['adapter', setUpAdapter],
  ['stand-in', setUpStandIn],
])('Pdf contract: %s', (_name, setUp) => {
  test('writes the printed HTML to the path', async () => {
    const { files, pdf } = await setUp();

    await pdf.savePdf('<h1>', 'temporary/report/a.pdf');

    expect(await files.readText('temporary/report/a.pdf')).toBe('%PDF <h1>');
  });
});

test('prints A4 pages without a margin', async () => {
  await createPdf().savePdf('<h1>', 'temporary/a.pdf');

  expect(NativeModules.HtmlToPdf.convert).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, padding: 0 }),
  );
});

test('leaves no second copy of the PDF', async () => {
  await createPdf().savePdf('<h1>', 'temporary/a.pdf');

  expect(listContainerFiles()).toEqual(['Caches/temporary/a.pdf']);
});
