import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import type { Task } from '@/hooks/useTask';

import { ProgressBar } from './ProgressBar';

interface TaskProgressProps {
  label: string;
  task: Task;
}

export const TaskProgress = ({ label, task }: TaskProgressProps) => (
  <View className="gap-3">
    <View className="flex-row justify-between gap-3">
      <AppText variant="label" className="shrink">
        {label}
      </AppText>
      <AppText variant="label" color="secondary" isNumeric>
        {Math.round(task.progress * 100)}%
      </AppText>
    </View>
    <ProgressBar label={label} progress={task.progress} />
    <Button label="Cancel" onPress={task.cancel} />
  </View>
);
