import { buffer } from 'node:stream/consumers';
import { extractText, getDocumentProxy } from 'unpdf';

/** The text of each page of a downloaded PDF, and the number of JPEG images in it. */
export async function readPdf(download) {
  const bytes = await buffer(await download.createReadStream());
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text } = await extractText(pdf);
  // DCTDecode is the PDF filter for JPEG data.
  const jpegFilters = [...bytes.toString('latin1').matchAll('/DCTDecode')];

  return {
    pageTexts: text.map(pageText => pageText.replaceAll('\n', ' ')),
    jpegCount: jpegFilters.length,
  };
}
