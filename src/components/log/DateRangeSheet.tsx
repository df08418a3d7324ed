import { parseISO } from 'date-fns';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { Sheet } from '@/components/layout/Sheet';
import { formatDate } from '@/domain/dates';
import {
  type DateRange,
  findDatePreset,
  listDatePresets,
  setRangeEnd,
  toLocalDay,
} from '@/domain/log/dateRange';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useThemeColors } from '@/hooks/useThemeColors';

interface DateRangeSheetProps {
  range: DateRange;
  /** The sheet closes first. */
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

interface Picker {
  end: keyof DateRange;
  rangeBefore: DateRange;
  /** A new key opens Android's dialog again. */
  key: number;
}

export const DateRangeSheet = ({ range, onSelect, onClose }: DateRangeSheetProps) => {
  const { DatePicker } = useServices();
  const [theme] = useSetting('theme');
  const colors = useThemeColors();
  const [now] = useState(() => new Date());
  const [draft, setDraft] = useState(range);
  const [picker, setPicker] = useState<Picker | null>(null);
  const presets = listDatePresets(now);

  const applyRange = ({ fromDate, toDate }: DateRange): void => {
    onClose();
    onSelect({ fromDate, toDate });
  };

  const openPicker = (end: keyof DateRange): void => {
    // iOS reports no tap on the day that is already marked, so that day counts as chosen.
    setDraft(setRangeEnd(draft, end, draft[end] ?? draft.toDate ?? toLocalDay(now)));
    setPicker({ end, rangeBefore: draft, key: (picker?.key ?? 0) + 1 });
  };

  const renderEndRow = (title: string, end: keyof DateRange) => (
    <ListRow
      title={title}
      icon={end === 'fromDate' ? 'calendar-start' : 'calendar-end'}
      color={picker?.end === end ? 'accent' : undefined}
      value={draft[end] ? formatDate(parseISO(draft[end])) : 'Any'}
      onPress={() => openPicker(end)}
    />
  );

  return (
    <Sheet
      title="Date"
      onClose={onClose}
      footer={
        picker && <Button label="Apply" variant="primary" onPress={() => applyRange(draft)} />
      }
    >
      <SegmentedControl
        label="Period"
        options={presets.map((preset) => ({ value: preset.range, label: preset.shortLabel }))}
        value={findDatePreset(presets, draft)?.range ?? draft}
        onChange={applyRange}
      />
      <Section>
        {renderEndRow('From', 'fromDate')}
        {renderEndRow('To', 'toDate')}
      </Section>
      {picker && (
        <DatePicker
          key={picker.key}
          value={parseISO(draft[picker.end] ?? toLocalDay(now))}
          colorScheme={theme === 'dark' ? 'dark' : 'light'}
          accentColor={colors.accent}
          onSelect={(date) =>
            setDraft(setRangeEnd(picker.rangeBefore, picker.end, toLocalDay(date)))
          }
          onDismiss={() => setDraft(picker.rangeBefore)}
        />
      )}
    </Sheet>
  );
};
