import {
  FAHRENHEIT_DEGREE_K,
  FOOT_CANDLE_LX,
  FOOT_M,
  HOUR_S,
  KILOGRAM_FORCE_N,
  POUND_FORCE_N,
  POUND_KG,
} from '@/domain/units/constants';

import { defineUnits, type UnitCategory } from '../unit';

const IT_CALORIE_J = 4.1868;
const THERMOCHEMICAL_CALORIE_J = 4.184;
/** A Btu heats 1 lb of water by 1 °F, and a calorie heats 1 g by 1 K. */
const CALORIES_PER_BTU = 1000 * POUND_KG * FAHRENHEIT_DEGREE_K;
const IT_BTU_J = CALORIES_PER_BTU * IT_CALORIE_J;
const FOOT_POUND_J = FOOT_M * POUND_FORCE_N;

export const ENERGY: UnitCategory = {
  id: 'energy',
  title: 'Energy',
  defaultSymbols: { metric: 'kWh', imperial: 'Btu (IT)' },
  units: defineUnits([
    ['J', 'joule', 1],
    ['kJ', 'kilojoule', 1e3],
    ['MJ', 'megajoule', 1e6],
    ['Wh', 'watt-hour', HOUR_S],
    ['kWh', 'kilowatt-hour', 1e3 * HOUR_S],
    ['Btu (IT)', 'International Table Btu', IT_BTU_J],
    ['kcal (IT)', 'International Table kilocalorie', 1000 * IT_CALORIE_J],
    ['ft·lbf', 'foot pound-force', FOOT_POUND_J],
    ['MWh', 'megawatt-hour', 1e6 * HOUR_S],
    ['GJ', 'gigajoule', 1e9],
    ['therm (US)', 'US therm', 105_480_400],
    ['therm (IT)', 'International Table therm', 1e5 * IT_BTU_J],
    ['cal (IT)', 'International Table calorie', IT_CALORIE_J],
    ['cal (th)', 'thermochemical calorie', THERMOCHEMICAL_CALORIE_J],
    ['kcal (th)', 'thermochemical kilocalorie', 1000 * THERMOCHEMICAL_CALORIE_J],
    ['Btu (th)', 'thermochemical Btu', CALORIES_PER_BTU * THERMOCHEMICAL_CALORIE_J],
    ['erg', 'erg', 1e-7],
    ['eV', 'electronvolt', 1.602176634e-19],
  ]),
};

export const POWER: UnitCategory = {
  id: 'power',
  title: 'Power',
  defaultSymbols: { metric: 'kW', imperial: 'hp' },
  units: defineUnits([
    ['W', 'watt', 1],
    ['kW', 'kilowatt', 1e3],
    ['hp', 'mechanical horsepower', 550 * FOOT_POUND_J],
    ['PS', 'metric horsepower', 75 * KILOGRAM_FORCE_N],
    ['Btu/h', 'Btu (IT) per hour', IT_BTU_J / HOUR_S],
    ['TR', 'ton of refrigeration', (12_000 * IT_BTU_J) / HOUR_S],
    ['kcal/h', 'kilocalorie (IT) per hour', (1000 * IT_CALORIE_J) / HOUR_S],
    ['MW', 'megawatt', 1e6],
    ['mW', 'milliwatt', 1e-3],
    ['hp (electric)', 'electric horsepower', 746],
    ['hp (boiler)', 'boiler horsepower', 9809.5],
    ['ft·lbf/s', 'foot pound-force per second', FOOT_POUND_J],
  ]),
};

export const TEMPERATURE: UnitCategory = {
  id: 'temperature',
  title: 'Temperature',
  defaultSymbols: { metric: '°C', imperial: '°F' },
  units: defineUnits([
    ['°C', 'degree Celsius', 1, 273.15],
    ['°F', 'degree Fahrenheit', FAHRENHEIT_DEGREE_K, 459.67],
    ['K', 'kelvin', 1],
    ['°R', 'degree Rankine', FAHRENHEIT_DEGREE_K],
  ]),
};

export const TEMPERATURE_DIFFERENCE: UnitCategory = {
  ...TEMPERATURE,
  id: 'temperatureDifference',
  title: 'Temperature difference',
  units: TEMPERATURE.units.map((unit) => ({ ...unit, offset: 0 })),
};

export const ILLUMINANCE: UnitCategory = {
  id: 'illuminance',
  title: 'Illuminance',
  defaultSymbols: { metric: 'lx', imperial: 'fc' },
  units: defineUnits([
    ['lx', 'lux', 1],
    ['fc', 'foot-candle', FOOT_CANDLE_LX],
    ['klx', 'kilolux', 1e3],
    ['ph', 'phot', 1e4],
  ]),
};
