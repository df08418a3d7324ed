import { format } from 'date-fns';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { getChangeColor } from '@/components/display/changeColor';
import { Icon } from '@/components/display/Icon';
import { getMeasurementIcon } from '@/components/tools/registry';
import { TOOL_DESCRIPTIONS } from '@/domain/measurements/descriptions';
import type { Measurement } from '@/domain/measurements/measurement';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

interface MeasurementRowProps {
  measurement: Measurement;
  /** Starts the second line: the point's name, or "Latest". */
  prefix?: string | null;
  /** The time of day by default. */
  timeText?: string;
  /** Given while the list is in selection mode. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export const MeasurementRow = ({
  measurement,
  prefix,
  timeText = format(measurement.takenAt, 'HH:mm'),
  isSelected,
  onPress,
  onLongPress,
}: MeasurementRowProps) => {
  const description = TOOL_DESCRIPTIONS[measurement.tool];
  const { headline, change, detail } = description.summarize(measurement, useDisplayPreferences());
  const note = measurement.note.replace(/\s+/g, ' ');
  const subtitle = [prefix, note, detail].filter(Boolean).join(' · ') || description.title;
  const isFlagged = measurement.flags.length > 0;
  const isSelectable = isSelected !== undefined;
  const selectionIcon = isSelected ? 'check-circle' : 'circle-outline';

  return (
    <Pressable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={[description.title, headline, change, isFlagged && 'flagged', subtitle, timeText]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      onLongPress={onLongPress}
      className={`min-h-[68px] flex-row items-center gap-3 rounded-2xl border bg-surface px-3.5 py-2.5 active:bg-control ${isSelected ? 'border-accent' : 'border-transparent'}`}
    >
      <Icon
        name={isSelectable ? selectionIcon : getMeasurementIcon(measurement.tool)}
        size={26}
        color={isSelected ? 'accent' : 'secondary'}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <AppText variant="strong" isNumeric numberOfLines={2} className="shrink">
            {headline}
          </AppText>
          {change !== null && (
            <AppText variant="label" weight="semibold" color={getChangeColor(change)} isNumeric>
              {change}
            </AppText>
          )}
          {isFlagged && <Icon name="alert-outline" size={16} color="warning" />}
        </View>
        <AppText variant="label" weight="regular" color="secondary" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
      <AppText variant="caption" color="secondary" isNumeric maxFontSizeMultiplier={1.4}>
        {timeText}
      </AppText>
    </Pressable>
  );
};
