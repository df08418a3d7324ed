import { ValueRow } from '@/components/display/ValueRow';
import { formatEntryDay } from '@/components/log/entryDates';
import { formatReading } from '@/domain/reader/description';
import type { ReadingComparison } from '@/domain/reader/previousReading';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

interface ComparisonRowProps {
  comparison: ReadingComparison;
}

/** A point's previous reading, and how far the new one is from it. */
export const ComparisonRow = ({ comparison: { previous, difference } }: ComparisonRowProps) => {
  const { decimalSeparator } = useDisplayPreferences();
  const { value, unit, takenAt } = previous;
  const sign = difference !== null && difference > 0 ? '+' : '';
  return (
    <ValueRow
      values={[
        {
          label: `Previous · ${formatEntryDay(takenAt)}`,
          text: formatReading(value, decimalSeparator),
          unit,
        },
        {
          label: 'Difference',
          text: difference === null ? null : sign + formatReading(difference, decimalSeparator),
          unit,
          color: difference !== null && difference < 0 ? 'warning' : undefined,
        },
      ]}
    />
  );
};
