import { QueryContent } from '@/components/feedback/QueryContent';
import { OptionSheet, type SheetOption } from '@/components/layout/OptionSheet';
import { Sheet } from '@/components/layout/Sheet';
import { summarizeBaseline } from '@/domain/vibration/description';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useBaselines } from '@/hooks/vibration/useBaselines';

import { NoBaselinesMessage } from './NoBaselinesMessage';

interface CompareSheetProps {
  selectedId: string | null;
  onSelect: (id: string | null) => void;
  onClose: () => void;
}

const TITLE = 'Compare with a baseline';

export const CompareSheet = ({ selectedId, onSelect, onClose }: CompareSheetProps) => {
  const query = useBaselines();
  const preferences = useDisplayPreferences();

  if (query.status === 'loading') return null;
  if (query.status === 'failed' || query.data.length === 0) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <QueryContent query={query}>{() => <NoBaselinesMessage />}</QueryContent>
      </Sheet>
    );
  }

  const options = query.data.map((baseline): SheetOption => ({
    label: baseline.name,
    description: summarizeBaseline(baseline, preferences),
    isSelected: baseline.id === selectedId,
    onSelect: () => onSelect(baseline.id),
  }));
  const noBaselineOption: SheetOption = {
    label: 'No baseline',
    isSelected: selectedId === null,
    onSelect: () => onSelect(null),
  };
  return <OptionSheet title={TITLE} options={[noBaselineOption, ...options]} onClose={onClose} />;
};
