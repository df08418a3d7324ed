import { formatFixed, joinUnit } from '@/domain/numbers/format';
import type { UnitSystem } from '@/domain/preferences';
import { convertFromUnitSystem, convertToUnitSystem } from '@/domain/units/unitSystem';

import { computeEv100, computeLux, type LightLevel, MAX_LUX } from './illuminance';

/** From starlight to beyond sunlit snow. */
const MIN_TYPED_EV100 = -10;
const MAX_TYPED_EV100 = 22;

/** An illuminance is typed in the user's unit system. */
export type TypedQuantity = 'illuminance' | 'ev100';

const formatInteger = (value: number): string => formatFixed(Math.trunc(value), 0, '.');

/** The message for the user when `value` is out of range, or null when it is valid. */
export const validateTypedLight = (
  value: number,
  quantity: TypedQuantity,
  unitSystem: UnitSystem,
): string | null => {
  if (quantity === 'ev100') {
    if (value >= MIN_TYPED_EV100 && value <= MAX_TYPED_EV100) return null;
    return `Enter an EV between ${formatInteger(MIN_TYPED_EV100)} and ${MAX_TYPED_EV100}.`;
  }
  const maximum = convertToUnitSystem(MAX_LUX, 'lx', unitSystem);
  if (value >= 0 && value <= maximum.value) return null;
  return `Enter a value between 0 and ${joinUnit(formatInteger(maximum.value), maximum.unit)}.`;
};

export const createTypedLightLevel = (
  value: number,
  quantity: TypedQuantity,
  unitSystem: UnitSystem,
): LightLevel => {
  if (quantity === 'ev100') {
    const lux = computeLux(value);
    return { lux: lux > MAX_LUX ? null : lux, ev100: value, flags: ['manualEntry'] };
  }
  const lux = convertFromUnitSystem(value, 'lx', unitSystem).value;
  return { lux, ev100: computeEv100(lux), flags: ['manualEntry'] };
};
