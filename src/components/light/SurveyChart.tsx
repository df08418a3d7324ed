import { G, Line, Rect } from 'react-native-svg';

import { Chart } from '@/components/charts/Chart';
import { ChartText } from '@/components/charts/ChartText';
import { lightDescription } from '@/domain/light/description';
import type { SurveySummary } from '@/domain/light/survey';
import { convertToUnitSystem, getDisplayUnit } from '@/domain/units/unitSystem';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useThemeColors } from '@/hooks/useThemeColors';

import { getLuxDomain } from './lightValues';

interface SurveyChartProps {
  spotsLux: number[];
  summary: SurveySummary;
}

const MIN_SLOT_COUNT = 6;
const MAX_TICK_COUNT = 6;
const BAR_WIDTH_RATIO = 0.62;
const LABEL_CHARACTER_WIDTH_DP = 8;

/** One bar per spot, with the darkest highlighted and the mean as a dashed line. */
export const SurveyChart = ({ spotsLux, summary }: SurveyChartProps) => {
  const colors = useThemeColors();
  const preferences = useDisplayPreferences();
  const convert = (lux: number) => convertToUnitSystem(lux, 'lx', preferences.unitSystem).value;
  const unit = getDisplayUnit('lx', preferences.unitSystem);

  const texts = spotsLux.map(
    (lux) => lightDescription.formatValue('illuminance', lux, 'lx', preferences).text,
  );
  const labelWidthDp = Math.max(...texts.map(({ length }) => length)) * LABEL_CHARACTER_WIDTH_DP;
  const slotCount = Math.max(spotsLux.length, MIN_SLOT_COUNT);
  const tickStep = Math.ceil(slotCount / MAX_TICK_COUNT);
  const ticks = Array.from(
    { length: Math.floor(slotCount / tickStep) },
    (_, index) => (index + 1) * tickStep,
  );
  const [, upperLux] = getLuxDomain(summary.minimumLux, summary.maximumLux);

  return (
    <Chart
      label={`Spots in ${unit}: ${texts.join('; ')}`}
      legend="by spot · dashed: mean"
      minHeight={160}
      xAxis={{ domain: [0.5, slotCount + 0.5], unit: '', ticks }}
      yAxis={{ domain: [0, convert(upperLux)], unit, isRounded: true }}
    >
      {({ left, right, bottom, scaleX, scaleY }) => {
        const slotWidthDp = (right - left) / slotCount;
        const barWidthDp = slotWidthDp * BAR_WIDTH_RATIO;
        const meanY = scaleY(convert(summary.meanLux));
        return (
          <>
            <Line
              x1={left}
              x2={right}
              y1={meanY}
              y2={meanY}
              stroke={colors.secondary}
              strokeDasharray={[6, 4]}
            />
            {spotsLux.map((lux, index) => {
              const centerX = scaleX(index + 1);
              const top = Math.min(scaleY(convert(lux)), bottom - 1);
              const isDarkest = lux === summary.minimumLux && lux < summary.maximumLux;
              return (
                <G key={index}>
                  <Rect
                    x={centerX - barWidthDp / 2}
                    y={top}
                    width={barWidthDp}
                    height={bottom - top}
                    rx={Math.min(3, barWidthDp / 2)}
                    fill={isDarkest ? colors.warning : colors.primary}
                  />
                  {labelWidthDp <= slotWidthDp && (
                    <G>
                      <Rect
                        x={centerX - labelWidthDp / 2}
                        y={top - 17}
                        width={labelWidthDp}
                        height={15}
                        fill={colors.panel}
                      />
                      <ChartText x={centerX} y={top - 5} textAnchor="middle" color="foreground">
                        {texts[index]}
                      </ChartText>
                    </G>
                  )}
                </G>
              );
            })}
          </>
        );
      }}
    </Chart>
  );
};
