import { View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { AppText } from '@/components/display/AppText';
import { TOOLS } from '@/components/tools/registry';
import { POINT_TOOLS, type PointTool } from '@/domain/jobs/job';

interface PointToolFieldProps {
  tool: PointTool;
  onChange: (tool: PointTool) => void;
}

export const PointToolField = ({ tool, onChange }: PointToolFieldProps) => (
  <View className="gap-2">
    <AppText variant="label" color="secondary">
      Tool
    </AppText>
    <View role="radiogroup" aria-label="Tool" className="flex-row flex-wrap gap-2">
      {POINT_TOOLS.map((option) => (
        <Chip
          key={option}
          label={TOOLS[option].title}
          isSelected={option === tool}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  </View>
);
