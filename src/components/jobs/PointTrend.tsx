import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { Banner } from '@/components/feedback/Banner';
import { formatAlertLimit } from '@/domain/jobs/alertLimit';
import type { Point } from '@/domain/jobs/job';
import type { Trend } from '@/domain/jobs/trend';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

import { TrendChart } from './TrendChart';
import { formatTrendSample, TrendSummary } from './TrendSummary';

interface PointTrendProps {
  point: Point;
  trends: Trend[];
  /** One of `trends`. */
  trend: Trend;
  onSelectIndex: (index: number) => void;
}

export const PointTrend = ({ point, trends, trend, onSelectIndex }: PointTrendProps) => {
  const preferences = useDisplayPreferences();
  const getLabel = (option: Trend): string => formatTrendSample(option, -1, preferences).label;
  const { alertLimit } = point;
  const isLimitApplied = trend.referenceLines.some(({ kind }) => kind === 'limit');

  return (
    <>
      {trends.length > 1 && (
        <View>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-2"
          >
            {trends.map((option, index) => (
              <Chip
                key={index}
                label={[getLabel(option), option.displayUnit].filter(Boolean).join(' · ')}
                isSelected={option === trend}
                onPress={() => onSelectIndex(index)}
              />
            ))}
          </ScrollView>
        </View>
      )}
      <TrendSummary trend={trend} />
      <TrendChart trend={trend} label={getLabel(trend)} />
      {alertLimit && trend.samples.at(-1)?.isOverLimit && (
        <Banner
          tone="warning"
          message={`Outside your limit: ${formatAlertLimit(point, alertLimit, preferences)}.`}
        />
      )}
      {alertLimit && !isLimitApplied && (
        <Banner
          tone="warning"
          message="Your limit was set for another value or unit, so these readings are not checked against it."
        />
      )}
    </>
  );
};
