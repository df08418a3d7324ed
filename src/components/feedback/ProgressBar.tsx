import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  /** In [0, 1]. */
  progress: number;
}

export const ProgressBar = ({ label, progress }: ProgressBarProps) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(progress * 100)}
    className="h-1.5 overflow-hidden rounded-full bg-selected"
  >
    <View className="h-full rounded-full bg-accent" style={{ width: `${progress * 100}%` }} />
  </View>
);
