import type { PaperSize } from '@/domain/report/paper';

export interface Printer {
  /**
   * Renders `html` to `pdfPath` in the cache store. Returns the path that it wrote, whose extension
   * differs if the printer's format is not PDF.
   */
  printToFile(html: string, paperSize: PaperSize, pdfPath: string): Promise<string>;
}
