import { View } from 'react-native';

import { Quantity } from '@/components/display/Quantity';
import type { RecordCounts } from '@/domain/backup/format';
import { formatCount } from '@/domain/text/count';

interface RecordCountGridProps {
  counts: RecordCounts;
  photoCount: number;
}

export const RecordCountGrid = ({ counts, photoCount }: RecordCountGridProps) => {
  const countsByLabel = {
    Entries: counts.measurements,
    Photos: photoCount,
    Baselines: counts.baselines,
    Jobs: counts.jobs,
    Points: counts.points,
  };
  return (
    <View className="flex-row flex-wrap gap-y-3 rounded-xl border border-border bg-panel py-3 pl-4">
      {Object.entries(countsByLabel).map(([label, count]) => (
        <View key={label} className="min-w-[33%] pr-3">
          <Quantity value={{ label, text: formatCount(count) }} fontSize={22} />
        </View>
      ))}
    </View>
  );
};
