import { generatePDF } from 'react-native-html-to-pdf';
import { lightColors } from '../theme/colors';
import { storeOutputFile } from './fileSystem';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

// By default iOS adds a grey margin and omits CSS backgrounds.
const IOS_PAGE_OPTIONS = {
  padding: 0,
  bgColor: lightColors.surface,
  shouldPrintBackgrounds: true,
};

/** @returns {import('./types').Pdf} */
export function createPdf() {
  return {
    async savePdf(html, path) {
      // With a `directory` option, Android would write to external storage.
      const { filePath } = await generatePDF({
        html,
        ...A4_SIZE_IN_POINTS,
        ...IOS_PAGE_OPTIONS,
      });
      await storeOutputFile(filePath, path);
    },
  };
}
