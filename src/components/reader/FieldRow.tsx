import { Pressable, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Badge } from '@/components/display/Badge';
import { Icon } from '@/components/display/Icon';
import { Quantity } from '@/components/display/Quantity';
import { joinUnit } from '@/domain/numbers/format';
import { formatReading } from '@/domain/reader/description';
import { type FieldItem, getItemContent } from '@/domain/reader/fieldItems';
import type { Suggestion } from '@/domain/reader/suggestion';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

const WARNING_LABELS = { corrected: 'corrected', uncertain: 'check this reading' };
const PROMINENT_FONT_SIZE = 40;

const getWarningLabel = (suggestion: Suggestion): string | null => {
  if (suggestion.kind === 'quantity' && suggestion.candidates.length > 1) return 'choose one';
  return suggestion.warning && WARNING_LABELS[suggestion.warning];
};

interface FieldRowProps {
  item: FieldItem;
  /** Shows the value as the screen's dominant number. */
  isProminent?: boolean;
  onEdit: (item: FieldItem) => void;
  onToggle: (item: FieldItem) => void;
}

export const FieldRow = ({ item, isProminent = false, onEdit, onToggle }: FieldRowProps) => {
  const { decimalSeparator } = useDisplayPreferences();
  const content = getItemContent(item);
  const { name } = content;
  const [text, unit] =
    content.kind === 'text'
      ? [content.text, '']
      : [
          content.candidates.map((value) => formatReading(value, decimalSeparator)).join(' or '),
          content.unit,
        ];
  const isConfirmed = item.field !== undefined;
  const warningLabel = !isConfirmed && item.suggestion ? getWarningLabel(item.suggestion) : null;
  const label = `${name} ${joinUnit(text, unit)}`;

  return (
    <View className="flex-row">
      <Pressable
        role="button"
        aria-label={warningLabel ? `${label}, ${warningLabel}` : label}
        accessibilityHint="Confirm or edit"
        onPress={() => onEdit(item)}
        className="min-h-16 flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-2 gap-y-1 py-2.5 pl-4 active:bg-control"
      >
        {isProminent ? (
          <Quantity value={{ label: name, text, unit }} fontSize={PROMINENT_FONT_SIZE} />
        ) : (
          <View className="max-w-full">
            <AppText variant="label" weight="regular" color="secondary">
              {name}
            </AppText>
            <AppText variant="strong" isNumeric={content.kind === 'quantity'}>
              {joinUnit(text, unit)}
            </AppText>
          </View>
        )}
        {warningLabel && <Badge text={warningLabel} />}
      </Pressable>
      <Pressable
        role="checkbox"
        aria-checked={isConfirmed}
        aria-label={`Include ${label}`}
        onPress={() => onToggle(item)}
        className="w-14 items-center justify-center active:bg-control"
      >
        <Icon
          name={isConfirmed ? 'check-circle' : 'circle-outline'}
          size={28}
          color={isConfirmed ? 'accent' : 'secondary'}
        />
      </Pressable>
    </View>
  );
};
