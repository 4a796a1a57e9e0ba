import { PDF_PATH } from '../vite/protocol.mjs';

/**
 * Has the preview's server print the HTML.
 *
 * @returns {import('../../src/services/types').Pdf}
 */
export function createPdf({ files, fetch }) {
  return {
    async savePdf(html, path) {
      const response = await fetch(PDF_PATH, { method: 'PUT', body: html });
      if (!response.ok) {
        throw new Error(
          `${PDF_PATH} responded with status ${response.status}.`,
        );
      }
      await files.writeBlob(path, await response.blob());
    },
  };
}
