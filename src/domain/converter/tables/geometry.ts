import {
  FOOT_M,
  IMPERIAL_GALLON_M3,
  INCH_M,
  MILE_M,
  NAUTICAL_MILE_M,
  OIL_BARREL_M3,
  US_GALLON_M3,
  US_SURVEY_FOOT_M,
} from '@/domain/units/constants';

import { defineUnits, type UnitCategory } from '../unit';

const ACRE_FT2 = 43_560;
const CIRCULAR_MIL_M2 = (Math.PI / 4) * (INCH_M / 1000) ** 2;
const REVOLUTION_RAD = 2 * Math.PI;

export const LENGTH: UnitCategory = {
  id: 'length',
  title: 'Length',
  defaultSymbols: { metric: 'm', imperial: 'ft' },
  units: defineUnits([
    ['mm', 'millimetre', 1e-3],
    ['cm', 'centimetre', 1e-2],
    ['m', 'metre', 1],
    ['km', 'kilometre', 1e3],
    ['in', 'inch', INCH_M],
    ['ft', 'foot', FOOT_M],
    ['yd', 'yard', 3 * FOOT_M],
    ['mi', 'mile', MILE_M],
    ['µm', 'micrometre (micron)', 1e-6],
    ['thou', 'thousandth of an inch (mil)', INCH_M / 1000],
    ['nmi', 'nautical mile', NAUTICAL_MILE_M],
    ['ftm', 'fathom', 6 * FOOT_M],
    ['ft (US survey)', 'US survey foot', US_SURVEY_FOOT_M],
  ]),
};

export const AREA: UnitCategory = {
  id: 'area',
  title: 'Area',
  defaultSymbols: { metric: 'm²', imperial: 'ft²' },
  units: defineUnits([
    ['mm²', 'square millimetre', 1e-6],
    ['cm²', 'square centimetre', 1e-4],
    ['m²', 'square metre', 1],
    ['in²', 'square inch', INCH_M ** 2],
    ['ft²', 'square foot', FOOT_M ** 2],
    ['yd²', 'square yard', (3 * FOOT_M) ** 2],
    ['ha', 'hectare', 1e4],
    ['ac', 'international acre', ACRE_FT2 * FOOT_M ** 2],
    ['km²', 'square kilometre', 1e6],
    ['mi²', 'square mile', MILE_M ** 2],
    ['kcmil', 'thousand circular mils (MCM)', 1000 * CIRCULAR_MIL_M2],
    ['cmil', 'circular mil', CIRCULAR_MIL_M2],
    ['ac (US survey)', 'US survey acre', ACRE_FT2 * US_SURVEY_FOOT_M ** 2],
  ]),
};

export const VOLUME: UnitCategory = {
  id: 'volume',
  title: 'Volume',
  defaultSymbols: { metric: 'L', imperial: 'gal (US)' },
  units: defineUnits([
    ['mL', 'millilitre', 1e-6],
    ['L', 'litre', 1e-3],
    ['m³', 'cubic metre', 1],
    ['gal (US)', 'US gallon', US_GALLON_M3],
    ['gal (imp)', 'imperial gallon', IMPERIAL_GALLON_M3],
    ['ft³', 'cubic foot', FOOT_M ** 3],
    ['in³', 'cubic inch', INCH_M ** 3],
    ['yd³', 'cubic yard', (3 * FOOT_M) ** 3],
    ['cm³', 'cubic centimetre (cc)', 1e-6],
    ['bbl', 'oil barrel (42 US gallons)', OIL_BARREL_M3],
    ['qt (US)', 'US liquid quart', US_GALLON_M3 / 4],
    ['qt (imp)', 'imperial quart', IMPERIAL_GALLON_M3 / 4],
    ['pt (US)', 'US liquid pint', US_GALLON_M3 / 8],
    ['pt (imp)', 'imperial pint', IMPERIAL_GALLON_M3 / 8],
    ['fl oz (US)', 'US fluid ounce', US_GALLON_M3 / 128],
    ['fl oz (imp)', 'imperial fluid ounce', IMPERIAL_GALLON_M3 / 160],
    ['ac·ft', 'acre-foot', ACRE_FT2 * FOOT_M ** 3],
  ]),
};

export const ANGLE: UnitCategory = {
  id: 'angle',
  title: 'Angle',
  defaultSymbols: { metric: '°', imperial: '°' },
  units: defineUnits([
    ['°', 'degree', REVOLUTION_RAD / 360],
    ['rad', 'radian', 1],
    ['mrad', 'milliradian', 1e-3],
    ['′', 'arcminute', REVOLUTION_RAD / (360 * 60)],
    ['″', 'arcsecond', REVOLUTION_RAD / (360 * 3600)],
    ['gon', 'gradian', REVOLUTION_RAD / 400],
    ['rev', 'revolution', REVOLUTION_RAD],
    ['mil (NATO)', '1/6400 revolution', REVOLUTION_RAD / 6400],
  ]),
};
