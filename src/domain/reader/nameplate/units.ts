/** A unit, or a heading such as "cos φ" that a plate uses in the same way. */
export interface PlateUnit {
  /** The name of the field that it suggests. */
  name: string;
  symbol: string;
}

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
  ['Energy', 'kWh', 'kW·h', 'kW-h', 'kW.h'],
  ['Energy', 'mWh'],
  ['Energy', 'MWh'],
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
  ['Pressure', 'mmHg'],
  ['Pressure', 'inHg'],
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
  ['Area', 'm²'],
  ['Mass', 'kg', 'kgs'],
  ['Mass', 'g'],
  ['Mass', 't'],
  ['Mass', 'lb', 'lbs', 'Ibs'],
  ['Torque', 'N·m', 'Nm', 'N.m', 'N-m'],
  ['Torque', 'lbf·ft', 'lb-ft', 'ft-lb'],
  ['Force', 'kN'],
  ['Velocity', 'm/s'],
  ['Velocity', 'mm/s'],
  ['Resistance', 'Ω', 'ohm', 'ohms'],
  ['Resistance', 'mΩ'],
  ['Resistance', 'kΩ'],
  ['Resistance', 'MΩ'],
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

interface UnitMatch {
  /** Several for a heading such as "kW/HP" or "kW(HP)". */
  units: PlateUnit[];
  length: number;
}

const matchSingleUnit = (text: string): UnitMatch | null => {
  const lowerCaseText = text.toLowerCase();
  const matches = (SPELLINGS_BY_INITIAL.get(lowerCaseText[0]) ?? []).filter(
    ({ spelling, lowerCase }) =>
      (spelling.length === 1 ? text.startsWith(spelling) : lowerCaseText.startsWith(lowerCase)) &&
      !(spelling.length === 1 ? CODE_CONTINUATION : LETTER).test(text.slice(spelling.length)),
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
  const separator = /^(?: ?\(|\/)/.exec(text.slice(first.length))?.[0];
  const second = separator && matchUnit(text.slice(first.length + separator.length));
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
