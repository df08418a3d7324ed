import { formatFixed, joinUnit } from '@/domain/numbers/format';
import { describeParseFailure, parseDecimal } from '@/domain/numbers/parse';
import type { DisplayPreferences } from '@/domain/preferences';
import { convertFromUnitSystem, convertToUnitSystem } from '@/domain/units/unitSystem';

import { computeEv100, computeLux, type LightLevel, MAX_LUX } from './illuminance';

/** From starlight to beyond sunlit snow. */
const MIN_TYPED_EV100 = -10;
const MAX_TYPED_EV100 = 22;

export type TypedQuantity = 'illuminance' | 'ev100';

type TypedLightResult = { isValid: true; level: LightLevel } | { isValid: false; message: string };

const createResult = (lux: number | null, ev100: number | null): TypedLightResult => ({
  isValid: true,
  level: { lux, ev100, flags: ['manualEntry'] },
});

const readEv100 = (ev100: number): TypedLightResult => {
  if (ev100 < MIN_TYPED_EV100 || ev100 > MAX_TYPED_EV100) {
    const minimumText = formatFixed(MIN_TYPED_EV100, 0, '.');
    return {
      isValid: false,
      message: `Enter an EV between ${minimumText} and ${MAX_TYPED_EV100}.`,
    };
  }
  const lux = computeLux(ev100);
  return createResult(lux > MAX_LUX ? null : lux, ev100);
};

const readIlluminance = (value: number, { unitSystem }: DisplayPreferences): TypedLightResult => {
  const lux = convertFromUnitSystem(value, 'lx', unitSystem).value;
  if (lux < 0 || lux > MAX_LUX) {
    const maximum = convertToUnitSystem(MAX_LUX, 'lx', unitSystem);
    const maximumText = joinUnit(formatFixed(Math.floor(maximum.value), 0, '.'), maximum.unit);
    return { isValid: false, message: `Enter a value between 0 and ${maximumText}.` };
  }
  return createResult(lux, computeEv100(lux));
};

/** Reads an illuminance, in the user's unit system, or an EV100. */
export const parseTypedLight = (
  text: string,
  quantity: TypedQuantity,
  preferences: DisplayPreferences,
): TypedLightResult => {
  const result = parseDecimal(text, preferences.decimalSeparator);
  if (!result.isValid) {
    return { isValid: false, message: describeParseFailure(result, preferences.decimalSeparator) };
  }
  return quantity === 'ev100'
    ? readEv100(result.value)
    : readIlluminance(result.value, preferences);
};
