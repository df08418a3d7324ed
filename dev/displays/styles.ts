import type { DisplayAppearance } from './appearance';
import { sampleLed, sampleMargins, type Sampler, scaleColor } from './sampling';

export interface DisplayStyle {
  digitCounts: number[];
  negativeProbability: number;
  sampleOverrides: (sampler: Sampler) => Partial<DisplayAppearance>;
}

/** The styles that the decoder is tuned on. */
export const TUNING_STYLES = {
  multimeter: {
    digitCounts: [3, 4, 4, 5],
    negativeProbability: 0.3,
    sampleOverrides: ({ sampleItem, sampleRange, sampleBoolean }) => ({
      minusLength: sampleRange(0.18, 0.34),
      unitLabel: sampleItem(['', 'V', 'mV', 'A', 'Hz']),
      leftLabel: sampleItem(['', 'DC', 'AC']),
      topLabel: sampleItem(['', 'AUTO', 'AUTO HOLD  MAX']),
      hasBarGraph: sampleBoolean(0.35),
    }),
  },
  thermometer: {
    digitCounts: [3, 3, 4],
    negativeProbability: 0.2,
    sampleOverrides: ({ sampleItem, sampleRange, sampleBoolean }) => ({
      lastDigitScale: sampleBoolean(0.5) ? sampleRange(0.55, 0.8) : 1,
      unitLabel: sampleItem(['°C', '°F', '%']),
      unitLabelAlignment: 0,
      topLabel: sampleItem(['', 'OUT', 'MAX']),
    }),
  },
  utilityMeter: {
    digitCounts: [5, 6, 7, 8],
    negativeProbability: 0,
    sampleOverrides: ({ sampleItem, sampleRange }) => ({
      digitWidth: sampleRange(0.36, 0.5),
      strokeWidth: sampleRange(0.07, 0.11),
      pointSize: sampleRange(0.08, 0.11),
      digitGap: sampleRange(0.1, 0.2),
      rotationDeg: sampleRange(-2, 2),
      unitLabel: sampleItem(['', 'kWh']),
      bottomLabel: sampleItem(['', 'kWh', 'T  L  P']),
    }),
  },
  bloodPressureMonitor: {
    digitCounts: [2, 3],
    negativeProbability: 0,
    sampleOverrides: ({ sampleItem, sampleRange }) => ({
      digitWidth: sampleRange(0.52, 0.7),
      strokeWidth: sampleRange(0.12, 0.18),
      leftLabel: sampleItem(['', 'SYS']),
      bottomLabel: sampleItem(['', 'mmHg']),
    }),
  },
  backlitScale: {
    digitCounts: [2, 3, 4, 5],
    negativeProbability: 0.1,
    sampleOverrides: ({ sampleItem }) => ({
      ...sampleItem<Partial<DisplayAppearance>>([
        { backgroundColor: [60, 130, 290], segmentColor: [15, 25, 110] },
        { backgroundColor: [150, 230, 70], segmentColor: [30, 70, 30] },
        { backgroundColor: [20, 40, 190], segmentColor: [190, 215, 290] },
      ]),
      unitLabel: sampleItem(['g', 'kg']),
    }),
  },
  recessedLcd: {
    digitCounts: [2, 3, 4, 5, 6],
    negativeProbability: 0.05,
    sampleOverrides: (sampler) => ({
      digitWidth: sampler.sampleRange(0.4, 0.8),
      glassMargins: sampleMargins(sampler, 0.04, 0.25),
      frameMargins: sampleMargins(sampler, 0.05, 0.3),
      rotationDeg: sampler.sampleRange(-1.5, 1.5),
      bezelShadowOpacity: sampler.sampleRange(0.2, 0.65),
      wearOpacity: sampler.sampleRange(0, 0.35),
      blurRadius: sampler.sampleRange(0.015, 0.05),
    }),
  },
  obliqueLcd: {
    digitCounts: [2, 3, 4, 5],
    negativeProbability: 0.1,
    sampleOverrides: ({ sampleRange }) => {
      const digitWidth = sampleRange(0.32, 0.95);
      const strokeWidth = sampleRange(0.12, 0.26) * Math.min(digitWidth, 0.7);
      return {
        digitWidth,
        strokeWidth,
        pointSize: strokeWidth,
        digitGap: strokeWidth + sampleRange(0.03, 0.2),
        slantDeg: sampleRange(-4, 15),
        unlitSegmentOpacity: sampleRange(0, 0.45),
        segmentShadowOpacity: sampleRange(0, 0.3),
        perspective: { horizontal: sampleRange(-0.09, 0.09), vertical: sampleRange(-0.03, 0.03) },
      };
    },
  },
  daylightLed: {
    digitCounts: [2, 3, 4],
    negativeProbability: 0.1,
    sampleOverrides: (sampler) => ({
      ...sampleLed(sampler, [[255, 45, 45]]),
      unlitSegmentColor: [190, 185, 180],
      unlitSegmentOpacity: sampler.sampleRange(0.1, 0.6),
    }),
  },
  redPanelMeter: {
    digitCounts: [2, 3, 4, 4],
    negativeProbability: 0.15,
    sampleOverrides: (sampler) => ({
      ...sampleLed(sampler, [
        [255, 30, 45],
        [255, 70, 30],
      ]),
      unitLabel: sampler.sampleItem(['', '', 'V', 'A']),
    }),
  },
  greenController: {
    digitCounts: [1, 3, 4, 4],
    negativeProbability: 0.15,
    sampleOverrides: (sampler) => ({
      ...sampleLed(sampler, [
        [60, 255, 70],
        [170, 240, 30],
      ]),
      leftLabel: sampler.sampleItem(['', 'PV', 'SV']),
    }),
  },
} satisfies Record<string, DisplayStyle>;

/** The styles that are only measured, so that their figures estimate generalisation. */
export const HELD_OUT_STYLES = {
  caliper: {
    digitCounts: [3, 4, 5],
    negativeProbability: 0.25,
    sampleOverrides: (sampler) => ({
      digitHeightPx: sampler.sampleRange(22, 60),
      minusLength: sampler.sampleRange(0.2, 0.3),
      unitLabel: 'mm',
      glassMargins: sampleMargins(sampler, 0.08, 0.3),
      bezelShadowOpacity: sampler.sampleRange(0.2, 0.55),
    }),
  },
  clampMeter: {
    digitCounts: [3, 4],
    negativeProbability: 0.2,
    sampleOverrides: ({ sampleRange, sampleItem }) => ({
      backgroundColor: [25, 28, 36],
      segmentColor: scaleColor([215, 225, 240], sampleRange(0.5, 1.2)),
      minusLength: sampleRange(0.2, 0.3),
      rotationDeg: sampleRange(-6, 6),
      topLabel: 'AC  HOLD  NCV',
      unitLabel: sampleItem(['A', 'V']),
    }),
  },
  fuelPump: {
    digitCounts: [3, 4, 5, 6],
    negativeProbability: 0,
    sampleOverrides: ({ sampleRange }) => ({
      backgroundColor: [200, 185, 130],
      segmentColor: scaleColor([200, 185, 150], sampleRange(0.15, 0.55)),
      digitGap: sampleRange(0.2, 0.4),
      segmentGap: sampleRange(0.02, 0.04),
      perspective: { horizontal: sampleRange(-0.1, 0.1), vertical: sampleRange(-0.04, 0.04) },
      reflectionOpacity: sampleRange(0.05, 0.35),
    }),
  },
  benchSupply: {
    digitCounts: [3, 4],
    negativeProbability: 0.1,
    sampleOverrides: (sampler) => ({
      ...sampleLed(sampler, [
        [40, 90, 255],
        [255, 160, 20],
        [230, 235, 255],
      ]),
      unitLabel: sampler.sampleItem(['V', 'A', 'W']),
    }),
  },
} satisfies Record<string, DisplayStyle>;
