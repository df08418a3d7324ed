export type PaperSize = 'A4' | 'Letter';

/** In points of 1/72 inch. */
export const PAPER_DIMENSIONS: Record<PaperSize, { widthPt: number; heightPt: number }> = {
  A4: { widthPt: 595, heightPt: 842 },
  Letter: { widthPt: 612, heightPt: 792 },
};

export const PAGE_MARGIN_PT = 44;
