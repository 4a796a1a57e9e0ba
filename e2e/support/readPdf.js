import { buffer } from 'node:stream/consumers';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';

/** The text of each page of a downloaded PDF, and the number of images on the first. */
export async function readPdf(download) {
  const bytes = await buffer(await download.createReadStream());
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text } = await extractText(pdf);
  const images = await extractImages(pdf, 1);

  return {
    pageTexts: text.map(pageText => pageText.replaceAll('\n', ' ')),
    imageCount: images.length,
  };
}
