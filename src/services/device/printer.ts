import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PAGE_MARGIN_PT, PAPER_DIMENSIONS } from '@/domain/report/paper';
import type { Files } from '@/services/files';
import type { Printer } from '@/services/printer';

export const createDevicePrinter = (files: Files): Printer => ({
  printToFile: async (html, paperSize, pdfPath) => {
    const { widthPt, heightPt } = PAPER_DIMENSIONS[paperSize];
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      // iOS only. Android takes its margins from the document's @page rule.
      margins: {
        top: PAGE_MARGIN_PT,
        right: PAGE_MARGIN_PT,
        bottom: PAGE_MARGIN_PT,
        left: PAGE_MARGIN_PT,
      },
      // Android only. Without it the pages follow the system font scale.
      textZoom: 100,
    });
    // expo-print names the file with a UUID, which the share sheet would pass on.
    try {
      await files.cache.importFile(uri, pdfPath);
    } finally {
      new File(uri).delete();
    }
    return pdfPath;
  },
});
