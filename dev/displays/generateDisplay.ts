import type { RgbaImage } from '@/domain/reader/sevenSegment/image';

import { renderDisplay } from './renderDisplay';
import { createSampler, sampleBaseAppearance, type Sampler } from './sampling';
import { type DisplayStyle, HELD_OUT_STYLES, TUNING_STYLES } from './styles';

const STYLES = { ...TUNING_STYLES, ...HELD_OUT_STYLES };

export type DisplayStyleName = keyof typeof STYLES;

const sampleReading = (sampler: Sampler, style: DisplayStyle): string => {
  const { sampleItem, sampleRange, sampleBoolean } = sampler;
  const digitCount = sampleItem(style.digitCounts);
  const digits = Array.from({ length: digitCount }, () => sampleItem([...'00123456789']));
  if (digitCount > 1 && sampleBoolean(0.75)) {
    digits.splice(-Math.floor(sampleRange(1, Math.min(digitCount, 4))), 0, '.');
  }
  return (sampleBoolean(style.negativeProbability) ? '-' : '') + digits.join('');
};

/** Generates a degraded photo of one kind of instrument. Equal arguments give equal pixels. */
export const generateDisplay = (
  styleName: DisplayStyleName,
  seed: number,
  reading?: string,
): { text: string; image: RgbaImage } => {
  const style: DisplayStyle = STYLES[styleName];
  const sampler = createSampler(seed * 100 + Object.keys(STYLES).indexOf(styleName));
  const appearance = { ...sampleBaseAppearance(sampler, seed), ...style.sampleOverrides(sampler) };
  const text = reading ?? sampleReading(sampler, style);
  return { text, image: renderDisplay(text, appearance) };
};
