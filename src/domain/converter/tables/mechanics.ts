import {
  DAY_S,
  FOOT_M,
  HOUR_S,
  IMPERIAL_GALLON_M3,
  INCH_M,
  KILOGRAM_FORCE_N,
  MERCURY_PA_PER_M,
  MILE_M,
  MINUTE_S,
  NAUTICAL_MILE_M,
  OIL_BARREL_M3,
  POUND_FORCE_N,
  POUND_KG,
  US_GALLON_M3,
  WATER_PA_PER_M,
} from '@/domain/units/constants';

import { defineUnits, type UnitCategory } from '../unit';

const ATMOSPHERE_PA = 101_325;
const PSI_PA = POUND_FORCE_N / INCH_M ** 2;

export const MASS: UnitCategory = {
  id: 'mass',
  title: 'Mass',
  defaultSymbols: { metric: 'kg', imperial: 'lb' },
  units: defineUnits([
    ['g', 'gram', 1e-3],
    ['kg', 'kilogram', 1],
    ['t', 'tonne (metric ton)', 1e3],
    ['oz', 'ounce', POUND_KG / 16],
    ['lb', 'pound', POUND_KG],
    ['ton (short)', 'US ton (2000 lb)', 2000 * POUND_KG],
    ['ton (long)', 'imperial ton (2240 lb)', 2240 * POUND_KG],
    ['mg', 'milligram', 1e-6],
    ['st', 'stone', 14 * POUND_KG],
    ['gr', 'grain', POUND_KG / 7000],
    ['oz t', 'troy ounce', (480 * POUND_KG) / 7000],
    ['slug', 'slug', POUND_FORCE_N / FOOT_M],
  ]),
};

export const FORCE: UnitCategory = {
  id: 'force',
  title: 'Force',
  defaultSymbols: { metric: 'N', imperial: 'lbf' },
  units: defineUnits([
    ['N', 'newton', 1],
    ['kN', 'kilonewton', 1e3],
    ['kgf', 'kilogram-force', KILOGRAM_FORCE_N],
    ['lbf', 'pound-force', POUND_FORCE_N],
    ['kip', '1000 pounds-force', 1000 * POUND_FORCE_N],
    ['tf', 'tonne-force', 1000 * KILOGRAM_FORCE_N],
    ['MN', 'meganewton', 1e6],
    ['tonf (short)', 'US ton-force', 2000 * POUND_FORCE_N],
    ['tonf (long)', 'imperial ton-force', 2240 * POUND_FORCE_N],
    ['gf', 'gram-force', KILOGRAM_FORCE_N / 1000],
    ['ozf', 'ounce-force', POUND_FORCE_N / 16],
    ['pdl', 'poundal', POUND_KG * FOOT_M],
    ['dyn', 'dyne', 1e-5],
  ]),
};

export const PRESSURE: UnitCategory = {
  id: 'pressure',
  title: 'Pressure',
  defaultSymbols: { metric: 'bar', imperial: 'psi' },
  units: defineUnits([
    ['Pa', 'pascal', 1],
    ['kPa', 'kilopascal', 1e3],
    ['MPa', 'megapascal (N/mm²)', 1e6],
    ['bar', 'bar', 1e5],
    ['mbar', 'millibar', 100],
    ['psi', 'pound per square inch', PSI_PA],
    ['atm', 'standard atmosphere', ATMOSPHERE_PA],
    ['kgf/cm²', 'technical atmosphere', KILOGRAM_FORCE_N * 1e4],
    ['mmHg', 'millimetre of mercury', MERCURY_PA_PER_M / 1000],
    ['inHg', 'inch of mercury', MERCURY_PA_PER_M * INCH_M],
    ['mH₂O', 'metre of water', WATER_PA_PER_M],
    ['inH₂O', 'inch of water', WATER_PA_PER_M * INCH_M],
    ['mmH₂O', 'millimetre of water', WATER_PA_PER_M / 1000],
    ['ftH₂O', 'foot of water', WATER_PA_PER_M * FOOT_M],
    ['hPa', 'hectopascal', 100],
    ['Torr', 'torr', ATMOSPHERE_PA / 760],
    ['ksi', 'kip per square inch', 1000 * PSI_PA],
    ['psf', 'pound per square foot', POUND_FORCE_N / FOOT_M ** 2],
  ]),
};

export const TORQUE: UnitCategory = {
  id: 'torque',
  title: 'Torque',
  defaultSymbols: { metric: 'N·m', imperial: 'lbf·ft' },
  units: defineUnits([
    ['N·m', 'newton metre', 1],
    ['lbf·ft', 'pound-force foot', POUND_FORCE_N * FOOT_M],
    ['lbf·in', 'pound-force inch', POUND_FORCE_N * INCH_M],
    ['kgf·m', 'kilogram-force metre', KILOGRAM_FORCE_N],
    ['kgf·cm', 'kilogram-force centimetre', KILOGRAM_FORCE_N / 100],
    ['kN·m', 'kilonewton metre', 1e3],
    ['N·cm', 'newton centimetre', 1e-2],
    ['N·mm', 'newton millimetre', 1e-3],
    ['ozf·in', 'ounce-force inch', (POUND_FORCE_N / 16) * INCH_M],
  ]),
};

export const FLOW: UnitCategory = {
  id: 'flow',
  title: 'Flow',
  defaultSymbols: { metric: 'L/min', imperial: 'gpm (US)' },
  units: defineUnits([
    ['L/s', 'litre per second', 1e-3],
    ['L/min', 'litre per minute', 1e-3 / MINUTE_S],
    ['m³/h', 'cubic metre per hour', 1 / HOUR_S],
    ['gpm (US)', 'US gallon per minute', US_GALLON_M3 / MINUTE_S],
    ['gpm (imp)', 'imperial gallon per minute', IMPERIAL_GALLON_M3 / MINUTE_S],
    ['cfm', 'cubic foot per minute', FOOT_M ** 3 / MINUTE_S],
    ['L/h', 'litre per hour', 1e-3 / HOUR_S],
    ['m³/s', 'cubic metre per second', 1],
    ['m³/min', 'cubic metre per minute', 1 / MINUTE_S],
    ['cfs', 'cubic foot per second', FOOT_M ** 3],
    ['gph (US)', 'US gallon per hour', US_GALLON_M3 / HOUR_S],
    ['MGD (US)', 'million US gallons per day', (1e6 * US_GALLON_M3) / DAY_S],
    ['bbl/d', 'oil barrel per day', OIL_BARREL_M3 / DAY_S],
  ]),
};

export const SPEED: UnitCategory = {
  id: 'speed',
  title: 'Speed',
  defaultSymbols: { metric: 'm/s', imperial: 'ft/s' },
  units: defineUnits([
    ['m/s', 'metre per second', 1],
    ['km/h', 'kilometre per hour', 1000 / HOUR_S],
    ['mph', 'mile per hour', MILE_M / HOUR_S],
    ['ft/s', 'foot per second', FOOT_M],
    ['ft/min', 'foot per minute (fpm)', FOOT_M / MINUTE_S],
    ['kn', 'knot', NAUTICAL_MILE_M / HOUR_S],
    ['m/min', 'metre per minute', 1 / MINUTE_S],
    ['mm/s', 'millimetre per second', 1e-3],
    ['in/s', 'inch per second (ips)', INCH_M],
  ]),
};
