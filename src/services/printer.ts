import type { PaperSize } from '@/domain/report/paper';

export interface Printer {
  /**
   * Renders `html` into the cache store, at `pathStem` plus the extension of the file's format,
   * and returns that path.
   */
  printToFile(html: string, paperSize: PaperSize, pathStem: string): Promise<string>;
}
