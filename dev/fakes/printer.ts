import { strToU8 } from 'fflate';

import { type Files, writeFile } from '@/services/files';
import type { Printer } from '@/services/printer';

import { defineControls } from '../simulator/controls';

const printerControls = defineControls('Report', {
  printFails: { label: 'PDF rendering fails', initial: false },
});

/** Writes the HTML itself, which a browser can open and print to PDF. */
export const createFakePrinter = (files: Files): Printer => ({
  printToFile: async (html, _paperSize, pdfPath) => {
    if (printerControls.getState().printFails) throw new Error('The PDF was not rendered');
    const path = pdfPath.replace(/pdf$/, 'html');
    await writeFile(files.cache, path, strToU8(html));
    return path;
  },
});
