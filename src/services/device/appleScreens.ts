interface AppleScreen {
  pixelsPerInch: number;
  /** The short side of the panel, in physical pixels. */
  widthPx: number;
  /** The numbers of the model identifiers: "17,3" stands for iPhone17,3 or iPad17,3. */
  models: string;
}

// Models that run iOS 16.4 or later. Identifiers and densities agree with the DeviceKit library.
const SCREENS_BY_FAMILY: Record<string, AppleScreen[]> = {
  iPhone: [
    { pixelsPerInch: 326, widthPx: 750, models: '10,1 10,4 12,8 14,6' },
    { pixelsPerInch: 326, widthPx: 828, models: '11,8 12,1' },
    { pixelsPerInch: 401, widthPx: 1080, models: '10,2 10,5' },
    { pixelsPerInch: 458, widthPx: 1125, models: '10,3 10,6 11,2 12,3' },
    { pixelsPerInch: 458, widthPx: 1242, models: '11,4 11,6 12,5' },
    { pixelsPerInch: 458, widthPx: 1284, models: '13,4 14,3 14,8' },
    { pixelsPerInch: 460, widthPx: 1170, models: '13,2 13,3 14,2 14,5 14,7 17,5 18,5' },
    { pixelsPerInch: 460, widthPx: 1179, models: '15,2 15,4 16,1 17,3' },
    { pixelsPerInch: 460, widthPx: 1206, models: '17,1 18,1 18,3' },
    { pixelsPerInch: 460, widthPx: 1260, models: '18,4' },
    { pixelsPerInch: 460, widthPx: 1290, models: '15,3 15,5 16,2 17,4' },
    { pixelsPerInch: 460, widthPx: 1320, models: '17,2 18,2' },
    { pixelsPerInch: 476, widthPx: 1080, models: '13,1 14,4' },
  ],
  iPad: [
    { pixelsPerInch: 326, widthPx: 1488, models: '14,1 14,2 16,1 16,2' },
    { pixelsPerInch: 326, widthPx: 1536, models: '11,1 11,2' },
    { pixelsPerInch: 264, widthPx: 1536, models: '6,3 6,4 6,11 6,12 7,5 7,6' },
    { pixelsPerInch: 264, widthPx: 1620, models: '7,11 7,12 11,6 11,7 12,1 12,2' },
    {
      pixelsPerInch: 264,
      widthPx: 1640,
      models: '13,1 13,2 13,16 13,17 13,18 13,19 14,8 14,9 15,3 15,4 15,7 15,8 16,8 16,9',
    },
    {
      pixelsPerInch: 264,
      widthPx: 1668,
      models:
        '7,3 7,4 8,1 8,2 8,3 8,4 8,9 8,10 11,3 11,4 13,4 13,5 13,6 13,7 14,3 14,4 16,3 16,4 17,1 17,2',
    },
    {
      pixelsPerInch: 264,
      widthPx: 2048,
      models:
        '6,7 6,8 7,1 7,2 8,5 8,6 8,7 8,8 8,11 8,12 13,8 13,9 13,10 13,11 14,5 14,6 14,10 14,11 15,5 15,6 16,10 16,11',
    },
    { pixelsPerInch: 264, widthPx: 2064, models: '16,5 16,6 17,3 17,4' },
  ],
};

/** The physical length of the screen's short side, or null for an unknown `modelId`. */
export const findAppleScreenWidthIn = (modelId: string | null): number | null => {
  for (const [family, screens] of Object.entries(SCREENS_BY_FAMILY)) {
    const screen = screens.find(({ models }) =>
      models.split(' ').some((model) => `${family}${model}` === modelId),
    );
    if (screen) return screen.widthPx / screen.pixelsPerInch;
  }
  return null;
};
