import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { Badge } from '@/components/display/Badge';
import { Icon } from '@/components/display/Icon';
import { formatEntryDay } from '@/components/log/entryDates';
import { TOOLS } from '@/components/tools/registry';
import type { PointOverview } from '@/domain/jobs/jobOverview';
import { TOOL_DESCRIPTIONS } from '@/domain/measurements/descriptions';
import type { DisplayPreferences } from '@/domain/preferences';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

const CARD_CLASSES = 'min-h-[68px] flex-row items-center gap-3 rounded-2xl bg-surface py-2 pl-4';

const STEP_ICONS = {
  saved: { name: 'check-circle', color: 'accent' },
  skipped: { name: 'skip-next-circle-outline', color: 'secondary' },
  pending: { name: 'circle-outline', color: 'idle' },
} as const;

const describePoint = (
  { point, latestMeasurement, stepStatus }: PointOverview,
  preferences: DisplayPreferences,
): string => {
  if (point.archivedAt !== null) return 'Archived';
  if (stepStatus === 'skipped') return 'Skipped: not running';
  if (latestMeasurement === null) return `${TOOLS[point.tool].title} · not measured yet`;
  const description = TOOL_DESCRIPTIONS[latestMeasurement.tool];
  const { headline } = description.summarize(latestMeasurement, preferences);
  return `${headline} · ${formatEntryDay(latestMeasurement.takenAt)}`;
};

interface PointCardProps {
  overview: PointOverview;
}

export const PointCard = ({ overview }: PointCardProps) => {
  const { point, stepStatus } = overview;
  const subtitle = describePoint(overview, useDisplayPreferences());
  const isArchived = point.archivedAt !== null;
  const isOverLimit = overview.isOverLimit && !isArchived;

  return (
    <Pressable
      role="button"
      aria-label={[point.name, subtitle, isOverLimit && 'outside its limit', stepStatus]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(`/points/${point.id}`)}
      className={`${CARD_CLASSES} pr-4 active:bg-control`}
    >
      <Icon
        name={isArchived ? 'archive-outline' : TOOLS[point.tool].icon}
        size={26}
        color="secondary"
      />
      <View className="flex-1">
        <AppText variant="strong" color={isArchived ? 'secondary' : 'foreground'} numberOfLines={2}>
          {point.name}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="label" weight="regular" color="secondary" className="shrink">
            {subtitle}
          </AppText>
          {isOverLimit && <Badge text={`${point.alertLimit?.direction} limit`} />}
        </View>
      </View>
      {stepStatus && <Icon {...STEP_ICONS[stepStatus]} size={22} />}
    </Pressable>
  );
};

interface ReorderCardProps {
  overview: PointOverview;
  /** Null at the start or the end of the list. */
  onMoveUp: (() => void) | null;
  onMoveDown: (() => void) | null;
}

export const ReorderCard = ({ overview: { point }, onMoveUp, onMoveDown }: ReorderCardProps) => (
  <View className={`${CARD_CLASSES} pr-1`}>
    <Icon name={TOOLS[point.tool].icon} size={26} color="secondary" />
    <AppText variant="strong" numberOfLines={2} className="flex-1">
      {point.name}
    </AppText>
    <View className="flex-row">
      <IconButton
        icon="arrow-up"
        label={`Move ${point.name} up`}
        isDisabled={!onMoveUp}
        onPress={() => onMoveUp?.()}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${point.name} down`}
        isDisabled={!onMoveDown}
        onPress={() => onMoveDown?.()}
      />
    </View>
  </View>
);
