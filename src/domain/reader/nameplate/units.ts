/** A unit, or a heading such as "cos φ" that a plate uses in the same way. */
export interface PlateUnit {
  /** The name of the field that it suggests. */
  name: string;
  symbol: string;
}

/** The field name of a number whose unit does not tell its quantity. */
export const UNNAMED_QUANTITY = 'Value';

/** Field name, symbol, and other spellings found on plates or produced by text recognition. */
type UnitRow = [name: string, symbol: string, ...spellings: string[]];

const UNIT_ROWS: UnitRow[] = [
  ['Voltage', 'V', 'v', 'volts', 'volt', 'voltage', 'V~', 'VΔ', 'VY', 'VD'],
  ['Voltage', 'V AC', 'VAC', 'V a.c.'],
  ['Voltage', 'V DC', 'VDC', 'V d.c.'],
  ['Voltage', 'kV'],
  ['Voltage', 'mV'],
  ['Voltage', 'MV'],
  ['Current', 'A', 'amps', 'amp', 'amperes', 'ampere'],
  ['Current', 'mA'],
  ['Current', 'kA'],
  ['Current', 'µA', 'μA', 'uA'],
  ['Full-load current', 'A', 'FLA', 'F.L.A.', 'F.L. amps', 'FL amps'],
  ['Locked-rotor current', 'A', 'LRA', 'L.R.A.'],
  ['Rated-load current', 'A', 'RLA'],
  ['Service factor current', 'A', 'SFA', 'S.F.A.', 'SF amps', 'S.F. amps'],
  ['Power', 'W', 'w', 'watts', 'watt'],
  ['Power', 'kW'],
  ['Power', 'mW'],
  ['Power', 'MW'],
  ['Power', 'hp', 'H.P.'],
  ['Power', 'PS'],
  ['Power', 'CV'],
  ['Power', 'Btu/h', 'Btu/hr', 'Btuh'],
  ['Apparent power', 'VA'],
  ['Apparent power', 'kVA'],
  ['Apparent power', 'MVA'],
  ['Reactive power', 'kvar'],
  ['Reactive power', 'Mvar'],
  ['Energy', 'Wh'],
  ['Energy', 'kWh', 'kW·h', 'kW-h', 'kW.h', 'kW h'],
  ['Energy', 'mWh'],
  ['Energy', 'MWh', 'MW h'],
  ['Energy', 'MJ'],
  ['Energy', 'GJ'],
  ['Reactive energy', 'kvarh'],
  ['Apparent energy', 'kVAh'],
  ['Meter constant', 'imp/kWh', 'i/kWh'],
  ['Meter constant', 'rev/kWh', 'r/kWh', 'U/kWh'],
  ['Frequency', 'Hz', 'hertz', 'cycles', 'c/s'],
  ['Frequency', 'kHz'],
  ['Frequency', 'MHz'],
  ['Speed', 'rpm', 'r.p.m.', 'r/min', 'rev/min', '1/min', 'U/min', 'tr/min', '/min'],
  ['Speed', 'rpm', 'min⁻¹', 'min-¹', 'min-1', 'min^-1', 'min¹'],
  ['Power factor', '', 'cos', 'cos φ', 'cos ϕ', 'cos ø', 'cos phi', 'PF', 'P.F.', 'power factor'],
  // The Latin recognition model has no Greek letters and returns a look-alike for φ.
  ['Power factor', '', 'cos p', 'cos q', 'cos o', 'cos @'],
  ['Service factor', '', 'SF', 'S.F.', 'ser. f.', 'serv. fact.', 'service factor'],
  ['Starting current ratio', '', 'Ia/In', 'Is/In', 'Ip/In'],
  ['Phases', '', 'ph', 'ph.', 'phase', 'phases'],
  ['Poles', '', 'pole', 'poles'],
  ['Temperature', '°C', 'ºC', '˚C', '℃', '° C', 'deg C', 'C'],
  ['Temperature', '°F', 'ºF', '˚F', '℉', '° F', 'deg F'],
  ['Temperature', 'K'],
  ['Pressure', 'bar', 'bars'],
  ['Pressure', 'barg', 'bar(g)'],
  ['Pressure', 'mbar'],
  ['Pressure', 'Pa'],
  ['Pressure', 'hPa'],
  ['Pressure', 'kPa'],
  ['Pressure', 'MPa'],
  ['Pressure', 'psi'],
  ['Pressure', 'psig'],
  ['Pressure', 'kgf/cm²', 'kg/cm²'],
  ['Pressure', 'mmHg', 'mm Hg'],
  ['Pressure', 'inHg', 'in Hg'],
  ['Pressure', 'mH₂O', 'm H2O', 'm WC', 'm WS'],
  ['Pressure', 'mmH₂O', 'mm H2O', 'mm WC', 'mm WS'],
  ['Pressure', 'inH₂O', 'in H2O', 'in WC', 'in w.c.'],
  ['Flow', 'm³/h', 'm³/hr', 'cbm/h'],
  ['Flow', 'm³/min'],
  ['Flow', 'm³/s'],
  ['Flow', 'L/s', 'I/s'],
  ['Flow', 'L/min', 'I/min', 'lpm'],
  ['Flow', 'L/h', 'I/h', 'lph'],
  ['Flow', 'gpm', 'G.P.M.', 'gal/min'],
  ['Flow', 'cfm'],
  ['Flow', 'kg/h'],
  ['Flow', 't/h'],
  ['Volume', 'm³'],
  ['Volume', 'Nm³'],
  ['Volume', 'dm³'],
  ['Volume', 'cm³'],
  ['Volume', 'in³'],
  ['Volume', 'ft³', 'cu ft'],
  ['Volume', 'L', 'l', 'litres', 'liters', 'ltr'],
  ['Volume', 'gal', 'gallons'],
  ['Length', 'm'],
  ['Length', 'mm'],
  ['Length', 'cm'],
  ['Length', 'km'],
  ['Length', 'ft', 'feet'],
  ['Length', 'in', 'inch', '"'],
  ['Area', 'mm²'],
  ['Area', 'cm²'],
  ['Area', 'm²'],
  ['Area', 'in²'],
  ['Area', 'ft²'],
  ['Mass', 'kg', 'kgs'],
  ['Mass', 'g'],
  ['Mass', 't'],
  ['Mass', 'lb', 'lbs', 'Ibs'],
  ['Torque', 'N·m', 'Nm', 'N.m', 'N-m'],
  ['Torque', 'lbf·ft', 'lb-ft', 'ft-lb'],
  ['Moment of inertia', 'kg·m²', 'kg m²', 'kgm²', 'kg.m²'],
  ['Force', 'kN'],
  ['Velocity', 'm/s'],
  ['Velocity', 'mm/s'],
  ['Resistance', 'Ω', 'ohm', 'ohms'],
  ['Resistance', 'mΩ', 'mOhm'],
  ['Resistance', 'kΩ', 'kOhm'],
  ['Resistance', 'MΩ', 'MOhm'],
  ['Capacitance', 'µF', 'μF', 'uF', 'MFD'],
  ['Charge', 'Ah'],
  ['Charge', 'mAh'],
  ['Time', 'h', 'hours', 'hrs'],
  ['Sound level', 'dB'],
  ['Sound level', 'dB(A)', 'dBA'],
  ['Illuminance', 'lx', 'lux'],
  ['Humidity', '%RH', '% RH'],
  ['Concentration', 'ppm'],
  ['Percentage', '%'],
];

const flattenExponents = (text: string): string => text.replace('²', '2').replace('³', '3');

const SPELLINGS = UNIT_ROWS.flatMap(([name, symbol, ...spellings]) =>
  [symbol, ...spellings]
    .filter((spelling) => spelling !== '')
    .flatMap((spelling) => [spelling, flattenExponents(spelling), spelling.replace(' ', '')])
    .map((spelling) => ({ spelling, lowerCase: spelling.toLowerCase(), unit: { name, symbol } })),
).sort((first, second) => second.spelling.length - first.spelling.length);

const SPELLINGS_BY_INITIAL = new Map(
  [...new Set(SPELLINGS.map(({ lowerCase }) => lowerCase[0]))].map((initial) => [
    initial,
    SPELLINGS.filter(({ lowerCase }) => lowerCase[0] === initial),
  ]),
);

const LETTER = /^[a-zà-öø-ÿ]/i;
/** After one letter, these make a model code such as "W22" or "A-FJ". */
const CODE_CONTINUATION = /^(?:[a-zà-öø-ÿ\d]|-[a-z])/i;
/** The 3 of "Nm35" starts a number: it is no exponent. */
const EXPONENT_CONTINUATION = /^(?:[a-zà-öø-ÿ]|[.,]?\d)/i;
/** After any unit, these make a rate or a density, such as "m³/d" or "kg/m³". */
const DENOMINATOR = /^\/(?:s|sec|min|h|hr|d|day|[cm]?m[23²³]?|[lL]|kg)(?![a-zA-Z\d⁻^-])/;

interface UnitMatch {
  /** Several for a heading such as "kW/HP" or "kW(HP)". */
  units: PlateUnit[];
  length: number;
}

/** Matches what cannot follow `spelling`, because it would make it part of something longer. */
const getContinuationPattern = (spelling: string): RegExp => {
  if (spelling.length === 1) return CODE_CONTINUATION;
  return /[23]$/.test(spelling) ? EXPONENT_CONTINUATION : LETTER;
};

const matchSingleUnit = (text: string): UnitMatch | null => {
  const lowerCaseText = text.toLowerCase();
  const matches = (SPELLINGS_BY_INITIAL.get(lowerCaseText[0]) ?? []).filter(
    ({ spelling, lowerCase }) =>
      (spelling.length === 1 ? text.startsWith(spelling) : lowerCaseText.startsWith(lowerCase)) &&
      !getContinuationPattern(spelling).test(text.slice(spelling.length)),
  );
  if (matches.length === 0) return null;
  // Plates ignore case, except that the first letter tells milli from mega.
  const { length } = matches[0].spelling;
  const { unit } =
    matches.find(({ spelling }) => spelling.length === length && spelling[0] === text[0]) ??
    matches[0];
  return { units: [unit], length };
};

/** Matches the longest unit at the start of `text`. */
export const matchUnit = (text: string): UnitMatch | null => {
  const first = matchSingleUnit(text);
  if (!first) return null;
  const [{ name, symbol }] = first.units;
  const remainingText = text.slice(first.length);
  const separator = /^(?: ?\(|\/)/.exec(remainingText)?.[0];
  const second = separator ? matchUnit(remainingText.slice(separator.length)) : null;

  // "lb/kg" heads two numbers of one quantity.
  const denominator = DENOMINATOR.exec(remainingText)?.[0];
  if (denominator && second?.units[0].name !== name) {
    const unit = { name: UNNAMED_QUANTITY, symbol: symbol + denominator };
    return { units: [unit], length: first.length + denominator.length };
  }

  if (!separator || !second) return first;
  const length = first.length + separator.length + second.length;
  return {
    units: [...first.units, ...second.units],
    length: text[length] === ')' ? length + 1 : length,
  };
};

/** The first unit that follows `offset`, directly or after a space. */
export const matchUnitAfter = (text: string, offset: number): PlateUnit | undefined =>
  matchUnit(text.slice(offset).trimStart())?.units[0];
