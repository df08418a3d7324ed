import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Panel, type Size } from '@/components/display/Panel';
import type { DisplayValue } from '@/components/display/Quantity';
import { type EdgePose, isEdgePose, QUARTER_TURNS_BY_POSE } from '@/domain/level/pose';
import { getHeadingDeg, type LevelReading } from '@/domain/level/reading';
import { joinUnit, MISSING_VALUE } from '@/domain/numbers/format';

import { BullseyeVial } from './BullseyeVial';
import { CompassDial } from './CompassDial';
import type { LevelDisplayValues } from './displayValues';
import { LEVEL_TOLERANCE_DEG } from './motion';
import { TubeVial } from './TubeVial';

/** Room for the dial's pointer. */
const DIAL_MARGIN_DP = 19;
/** Room for the dial's ticks and letters. */
const MIN_DIAL_BAND_DP = 27;
const COMPACT_MAX_WIDTH_DP = 240;
const MAX_TUBE_LENGTH_DP = 560;

const formatDisplayValue = ({ text, unit = '' }: DisplayValue): string =>
  text === null ? MISSING_VALUE : joinUnit(text, unit);

const describeDisplayValue = (value: DisplayValue): string =>
  `${value.label} ${formatDisplayValue(value)}`;

const describeHighSide = ({ up, values }: LevelReading): string => {
  const { edgeAngle, totalTilt = 0 } = values;
  if (Math.abs(edgeAngle ?? totalTilt) < LEVEL_TOLERANCE_DEG) return 'Level';
  if (edgeAngle !== undefined) return edgeAngle > 0 ? 'Right end high' : 'Left end high';
  if (Math.abs(up.y) >= Math.abs(up.x)) return up.y > 0 ? 'Top edge high' : 'Bottom edge high';
  return up.x > 0 ? 'Right edge high' : 'Left edge high';
};

interface LevelGaugeProps {
  reading: LevelReading | null;
  values: LevelDisplayValues;
}

const FlatGauge = ({ reading, values, size }: LevelGaugeProps & { size: Size }) => {
  const radius = Math.min(size.width, size.height) / 2 - DIAL_MARGIN_DP;
  const headingDeg = reading && getHeadingDeg(reading.values);
  const vialRadius =
    headingDeg === null ? radius * 0.9 : Math.min(radius * 0.63, radius - MIN_DIAL_BAND_DP);

  return (
    <>
      {headingDeg !== null && (
        <CompassDial
          radius={radius}
          headingDeg={headingDeg}
          isReliable={!reading?.field?.isDisturbed}
        />
      )}
      <BullseyeVial radius={vialRadius} up={reading?.up ?? null} />
      <View className="absolute inset-x-3 bottom-2 flex-row justify-between">
        {values.details.map((value, index) => (
          <View key={value.label} className={index === 0 ? 'items-start' : 'items-end'}>
            <AppText variant="caption" weight="regular" color="secondary" allowFontScaling={false}>
              {value.label}
            </AppText>
            <AppText variant="label" weight="semibold" isNumeric allowFontScaling={false}>
              {formatDisplayValue(value)}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
};

interface EdgeGaugeProps {
  reading: LevelReading;
  pose: EdgePose;
  values: LevelDisplayValues;
  size: Size;
}

/** A phone's screen does not rotate, so the gauge turns itself upright. */
const EdgeGauge = ({ reading, pose, values, size }: EdgeGaugeProps) => {
  const quarterTurns = QUARTER_TURNS_BY_POSE[pose] - reading.screenQuarterTurns;
  const [width, height] =
    quarterTurns % 2 === 0 ? [size.width, size.height] : [size.height, size.width];
  const fontSize = Math.round(Math.min(84, width / 4.5, height / 4.5));

  return (
    <View className="absolute inset-0 items-center justify-center">
      <View
        className="absolute items-center justify-evenly"
        style={{ width, height, transform: [{ rotate: `${90 * quarterTurns}deg` }] }}
      >
        <View className="items-center gap-1">
          {/* The screen's own reading is sideways or upside down. */}
          {quarterTurns !== 0 && (
            <AppText
              variant="value"
              allowFontScaling={false}
              style={{ fontSize, lineHeight: Math.round(1.25 * fontSize) }}
            >
              {formatDisplayValue(values.angle)}
            </AppText>
          )}
          <AppText
            variant={width < COMPACT_MAX_WIDTH_DP ? 'strong' : 'heading'}
            allowFontScaling={false}
          >
            {describeHighSide(reading)}
          </AppText>
          <AppText color="secondary" isNumeric allowFontScaling={false}>
            {values.details.map(describeDisplayValue).join(' · ')}
          </AppText>
        </View>
        <TubeVial
          length={Math.min(width - 32, MAX_TUBE_LENGTH_DP)}
          angleDeg={reading.values.edgeAngle ?? 0}
        />
      </View>
    </View>
  );
};

const describeGauge = (reading: LevelReading | null, details: DisplayValue[]): string => {
  if (reading === null) return 'Bubble level, no reading';
  const title = isEdgePose(reading.pose) ? 'Tube level' : 'Bubble level';
  return [title, describeHighSide(reading), ...details.map(describeDisplayValue)].join(', ');
};

export const LevelGauge = ({ reading, values }: LevelGaugeProps) => (
  <Panel label={describeGauge(reading, values.details)} minHeight={160}>
    {(size) =>
      reading !== null && isEdgePose(reading.pose) ? (
        <EdgeGauge reading={reading} pose={reading.pose} values={values} size={size} />
      ) : (
        <FlatGauge reading={reading} values={values} size={size} />
      )
    }
  </Panel>
);
