import { getChangeColor } from '@/components/display/changeColor';
import { PrimaryReading } from '@/components/display/PrimaryReading';
import type { DisplayValue } from '@/components/display/Quantity';
import { formatEntryDay } from '@/components/log/entryDates';
import type { Trend } from '@/domain/jobs/trend';
import { TOOL_DESCRIPTIONS } from '@/domain/measurements/descriptions';
import type { FormattedValue } from '@/domain/measurements/toolDescription';
import { formatSignificant, joinUnit } from '@/domain/numbers/format';
import type { DisplayPreferences } from '@/domain/preferences';
import { MAX_READING_DIGITS } from '@/domain/reader/description';
import { subtractDecimals } from '@/domain/reader/previousReading';
import { computeRmsChangePercent } from '@/domain/vibration/comparison';
import { formatVibrationText } from '@/domain/vibration/description';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

/** Formats the sample at `index`, which counts from the end when it is negative. */
export const formatTrendSample = (
  { tool, valueName, storedUnit, samples }: Trend,
  index: number,
  preferences: DisplayPreferences,
): FormattedValue => {
  const [{ measurement }] = samples.slice(index);
  const value = measurement.values[valueName];
  return TOOL_DESCRIPTIONS[tool].formatValue(valueName, value, storedUnit, preferences);
};

const getComparison = (trend: Trend, preferences: DisplayPreferences): DisplayValue | undefined => {
  const { samples, referenceLines, displayUnit } = trend;
  const [latest, previous] = samples.slice(-2).reverse();
  const baseline = referenceLines.find(({ kind }) => kind === 'baseline');

  if (baseline) {
    const changePercent = computeRmsChangePercent(latest.value, baseline.value);
    const text = formatVibrationText('rmsChange', changePercent, preferences);
    return { label: 'Against baseline', text, color: getChangeColor(text) };
  }
  if (previous === undefined) return undefined;

  const previousValue = formatTrendSample(trend, -2, preferences);
  if (trend.tool !== 'ocr') return { ...previousValue, label: 'Previous' };
  const difference = subtractDecimals(latest.value, previous.value);
  return {
    label: `Since ${joinUnit(previousValue.text, displayUnit)}`,
    text: formatSignificant(difference, MAX_READING_DIGITS, preferences.decimalSeparator, {
      showPlusSign: true,
    }),
    unit: displayUnit,
    color: difference < 0 ? 'warning' : undefined,
  };
};

interface TrendSummaryProps {
  trend: Trend;
}

/** The latest value, beside its change against the baseline or the previous reading. */
export const TrendSummary = ({ trend }: TrendSummaryProps) => {
  const preferences = useDisplayPreferences();
  const latestValue = formatTrendSample(trend, -1, preferences);
  const { takenAt } = trend.samples[trend.samples.length - 1].measurement;
  return (
    <PrimaryReading
      value={{ ...latestValue, label: `${latestValue.label} · ${formatEntryDay(takenAt)}` }}
      secondaryValue={getComparison(trend, preferences)}
    />
  );
};
