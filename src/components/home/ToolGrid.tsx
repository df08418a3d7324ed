import { router } from 'expo-router';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Badge } from '@/components/display/Badge';
import { Icon } from '@/components/display/Icon';
import { TOOL_IDS, type ToolId, TOOLS } from '@/components/tools/registry';
import { getToolRoute } from '@/hooks/pointNavigation';
import { useIsSensorMissing } from '@/hooks/useIsSensorMissing';

/** The width in which "Environment" fits on one line at the normal and the compact size. */
const TILE_WIDTH_DP = { normal: 108, compact: 92 };
const PAGE_PADDING_DP = 32;

interface ToolTileProps {
  toolId: ToolId;
  isCompact: boolean;
}

const ToolTile = ({ toolId, isCompact }: ToolTileProps) => {
  const { title, subtitle, icon, primarySensor } = TOOLS[toolId];
  const isNotFitted = useIsSensorMissing(primarySensor);
  return (
    <Pressable
      role="button"
      aria-label={isNotFitted ? `${title}, not fitted` : title}
      onPress={() => router.navigate(getToolRoute(toolId))}
      className={`min-h-[100px] flex-1 justify-between gap-2 rounded-2xl bg-surface py-3.5 active:bg-control ${isCompact ? 'pl-2' : 'pl-3'}`}
    >
      <Icon name={icon} size={32} color={isNotFitted ? 'idle' : 'accent'} />
      <View className="items-start">
        <AppText
          variant={isCompact ? 'caption' : 'label'}
          weight="semibold"
          color={isNotFitted ? 'secondary' : 'foreground'}
        >
          {title}
        </AppText>
        {isNotFitted ? (
          <Badge text="not fitted" />
        ) : (
          <AppText variant="caption" weight="regular" color="secondary" className="py-0.5">
            {subtitle}
          </AppText>
        )}
      </View>
    </Pressable>
  );
};

/** Three tiles to a row, and fewer with large text. Rows share the spare height. */
export const ToolGrid = () => {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = (width - PAGE_PADDING_DP) / fontScale;
  const columnCount = Math.max(1, Math.min(3, Math.floor(scaledWidth / TILE_WIDTH_DP.compact)));
  const isCompact = scaledWidth / columnCount < TILE_WIDTH_DP.normal;
  const rows = Array.from({ length: Math.ceil(TOOL_IDS.length / columnCount) }, (_, rowIndex) =>
    TOOL_IDS.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return rows.map((toolIds) => (
    <View key={toolIds[0]} className="max-h-44 grow flex-row gap-2.5">
      {toolIds.map((toolId) => (
        <ToolTile key={toolId} toolId={toolId} isCompact={isCompact} />
      ))}
    </View>
  ));
};
