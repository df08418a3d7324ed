import { router } from 'expo-router';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon } from '@/components/display/Icon';
import { getToolRoute } from '@/hooks/pointNavigation';

import { TOOL_IDS, type ToolId, TOOLS } from './registry';

interface ToolRailProps {
  openToolId: ToolId;
}

/** Switches between tools in a wide window. */
export const ToolRail = ({ openToolId }: ToolRailProps) => (
  <View className="w-20">
    <ScrollView contentContainerClassName="grow justify-center py-4">
      <View role="tablist" aria-label="Tools" className="items-center gap-2">
        {TOOL_IDS.map((toolId) => {
          const isOpen = toolId === openToolId;
          return (
            <Pressable
              key={toolId}
              role="tab"
              aria-label={TOOLS[toolId].title}
              aria-selected={isOpen}
              onPress={() => !isOpen && router.replace(getToolRoute(toolId))}
              className={`h-14 w-14 items-center justify-center rounded-2xl active:opacity-70 ${isOpen ? 'bg-control' : 'bg-transparent'}`}
            >
              <Icon name={TOOLS[toolId].icon} size={28} color={isOpen ? 'accent' : 'secondary'} />
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  </View>
);
