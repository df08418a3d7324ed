import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { AppText } from './AppText';

export interface DisplayValue {
  label: string;
  /** The formatted number, or null when there is none. */
  text: string | null;
  unit?: string;
  /** Shown when `text` is null, such as "not fitted". A dash by default. */
  placeholder?: string;
  color?: ColorName;
}

interface QuantityProps {
  value: DisplayValue;
  fontSize: number;
  alignment?: 'start' | 'end';
}

const SUPERSCRIPT_UNIT = '°';

const describeValue = ({ label, text, unit = '', placeholder }: DisplayValue): string =>
  `${label}: ${text === null ? (placeholder ?? 'no reading') : `${text} ${unit}`}`.trim();

/** A label over a number and its unit. Screen readers hear it as "RMS: 0.707 m/s²". */
export const Quantity = ({ value, fontSize, alignment = 'start' }: QuantityProps) => {
  const { label, text, unit, placeholder, color } = value;
  const lineHeight = Math.round(fontSize * 1.2);
  const isMessage = text === null && placeholder !== undefined;
  const unitFontSize = Math.max(13, Math.round(fontSize * 0.38));
  const isDegrees = unit === SUPERSCRIPT_UNIT;
  // A large number is already legible, so it follows the system's font scale less.
  const maxFontScale = fontSize > 30 ? 1.1 : 1.6;

  return (
    <View
      accessible
      role="group"
      aria-label={describeValue(value)}
      className={`max-w-full ${alignment === 'end' ? 'items-end' : 'items-start'}`}
    >
      <AppText variant="label" color="secondary" maxFontSizeMultiplier={1.6}>
        {label}
      </AppText>
      <View
        className="max-w-full flex-row flex-wrap items-baseline"
        style={{ columnGap: isDegrees ? 0 : 4 }}
      >
        <AppText
          variant="value"
          weight={isMessage ? 'medium' : 'semibold'}
          color={text === null ? 'secondary' : color}
          maxFontSizeMultiplier={maxFontScale}
          className="max-w-full"
          style={{
            fontSize: isMessage ? Math.max(15, Math.round(fontSize * 0.55)) : fontSize,
            lineHeight,
            letterSpacing: isMessage ? 0 : -0.025 * fontSize,
          }}
        >
          {text ?? placeholder ?? '—'}
        </AppText>
        {text !== null && unit ? (
          <AppText
            color="secondary"
            maxFontSizeMultiplier={maxFontScale}
            style={
              isDegrees
                ? { fontSize, lineHeight }
                : { fontSize: unitFontSize, lineHeight: Math.round(unitFontSize * 1.25) }
            }
          >
            {unit}
          </AppText>
        ) : null}
      </View>
    </View>
  );
};
