import fc from 'fast-check';

import { layOutText } from '../../../../test/support/recognizedText';
import { extractPlateContent } from './extract';

/** Writes each suggestion as `name: value unit`, with text in quotes and any warning last. */
const extractFields = (text, slope = 0) =>
  extractPlateContent(layOutText(text, slope)).suggestions.map((suggestion) => {
    const { kind, name, warning } = suggestion;
    const content =
      kind === 'text'
        ? [`"${suggestion.text}"`]
        : [suggestion.candidates.join(' or '), suggestion.unit];
    return [`${name}:`, ...content, warning && `(${warning})`].filter(Boolean).join(' ');
  });

const testLines = (title, rows) =>
  describe(title, () => {
    it.each(rows)('reads %s', (text, ...expectedFields) => {
      expect(extractFields(text)).toEqual(expectedFields);
    });
  });

testLines('quantities', [
  ['7,5 kW', 'Power: 7.5 kW'],
  ['1450 r/min', 'Speed: 1450 rpm'],
  ['50Hz', 'Frequency: 50 Hz'],
  ['-12.5°C', 'Temperature: -12.5 °C'],
  ['−12,5 ºC', 'Temperature: -12.5 °C'],
  ['cos φ 0.85', 'Power factor: 0.85'],
  ['cosφ=0,85', 'Power factor: 0.85'],
  ['COS .85', 'Power factor: 0.85'],
  ['2900 min-1', 'Speed: 2900 rpm'],
  ['1450 1/min', 'Speed: 1450 rpm'],
  ['1450/min', 'Speed: 1450 rpm'],
  ['10l/s', 'Flow: 10 L/s'],
  ['5Ohm', 'Resistance: 5 Ω'],
  ['11 000 V', 'Voltage: 11000 V'],
  ['1,234.5 kWh', 'Energy: 1234.5 kWh'],
  ['01234,567 m3', 'Volume: 1234.567 m³'],
  ['1000 imp/kWh', 'Meter constant: 1000 imp/kWh'],
  ['004512.6', 'Value: 4512.6'],
]);

testLines('units that start with another unit', [
  ['20 m3/d', 'Value: 20 m³/d'],
  ['40 kW h', 'Energy: 40 kWh'],
  ['5 m/min', 'Value: 5 m/min'],
  ['20 km/h', 'Value: 20 km/h'],
  ['3 g/s', 'Value: 3 g/s'],
  ['5 t/d', 'Value: 5 t/d'],
  ['10 kg/m³', 'Value: 10 kg/m³'],
  ['25 Nm3/h', 'Value: 25 Nm³/h'],
  ['120 cm3', 'Volume: 120 cm³'],
  ['10 mm Hg', 'Pressure: 10 mmHg'],
  ['7 m H2O', 'Pressure: 7 mH₂O'],
  ['2 in WC', 'Pressure: 2 inH₂O'],
  ['0,5 kg m2', 'Moment of inertia: 0.5 kg·m²'],
  ['Nm35', 'Torque: 35 N·m'],
  ['mm250', 'Length: 250 mm'],
  ['lb/kg 22/10', 'Mass: 22 lb', 'Mass: 10 kg'],
]);

testLines('typographic numbers', [
  ['1½ HP', 'Power: 1.5 hp'],
  ['HP ¾', 'Power: 0.75 hp'],
  ['10 ½ in', 'Length: 10.5 in'],
  ['7·5 kW', 'Power: 7.5 kW'],
]);

testLines('unit prefixes and letter case', [
  ['5 mW', 'Power: 5 mW'],
  ['5 MW', 'Power: 5 MW'],
  ['5 mΩ', 'Resistance: 5 mΩ'],
  ['5 MΩ', 'Resistance: 5 MΩ'],
  ['7.5KW', 'Power: 7.5 kW'],
  ['16BAR', 'Pressure: 16 bar'],
  ['1.6 MPA', 'Pressure: 1.6 MPa'],
  ['24VDC', 'Voltage: 24 V DC'],
]);

testLines('lists, ranges and fractions', [
  ['230/400 V', 'Voltage: 230 V', 'Voltage: 400 V'],
  ['230V/400V', 'Voltage: 230 V', 'Voltage: 400 V'],
  ['50/60Hz', 'Frequency: 50 Hz', 'Frequency: 60 Hz'],
  ['230Δ/400Y V', 'Voltage delta: 230 V', 'Voltage star: 400 V'],
  ['380-420 V', 'Voltage min: 380 V', 'Voltage max: 420 V'],
  ['-20...+40 °C', 'Temperature min: -20 °C', 'Temperature max: 40 °C'],
  ['VOLTS 208-230/460', 'Voltage min: 208 V', 'Voltage max: 230 V', 'Voltage: 460 V'],
  ['AMPS 27-25', 'Current max: 27 A', 'Current min: 25 A'],
  ['5(100)A', 'Current: 5 A', 'Current: 100 A'],
  ['kW(HP) 7.5(10)', 'Power: 7.5 kW', 'Power: 10 hp'],
  ['V/Ph/Hz 400/3/50', 'Voltage: 400 V', 'Phases: 3', 'Frequency: 50 Hz'],
  ['3x230/400V', 'Phases: 3', 'Voltage: 230 V', 'Voltage: 400 V'],
  ['HP 7.5/5.6 kW', 'Power: 7.5 hp', 'Power: 5.6 kW'],
  ['H.P. 1/3', 'Power: 0.333333 hp'],
  ['RPM 1725 HP 1/2', 'Speed: 1725 rpm', 'Power: 0.5 hp'],
  ['3/4 HP', 'Power: 0.75 hp'],
  ['HP 1-1/2', 'Power: 1.5 hp'],
  ['1 1/2"', 'Length: 1.5 in'],
  ['15/20 HP', 'Power: 15 hp', 'Power: 20 hp'],
  ['1/2 A', 'Current: 1 A', 'Current: 2 A'],
]);

testLines('dashes that are not minus signs', [
  ['230V-50Hz', 'Voltage: 230 V', 'Frequency: 50 Hz'],
  ['400 V - 50 Hz', 'Voltage: 400 V', 'Frequency: 50 Hz'],
  ['RPM-1450', 'Speed: 1450 rpm'],
  ['IE3-90.4%', 'Efficiency class: "IE3"', 'Percentage: 90.4 %'],
]);

testLines('misread characters', [
  ['12O4 rpm', 'Speed: 1204 rpm (corrected)'],
  ['l450 rpm', 'Speed: 1450 rpm (corrected)'],
  ['5OHz', 'Frequency: 50 Hz (corrected)'],
  ['7,S kW', 'Power: 7.5 kW (corrected)'],
  ['12O4', 'Value: 1204 (corrected)'],
  ['1P5S', 'Ingress protection: "IP55" (corrected)'],
  ['230A/400Y V', 'Voltage delta: 230 V', 'Voltage star: 400 V'],
  ['cos p 0,85', 'Power factor: 0.85'],
]);

testLines('ambiguous text', [
  ['1,450 rpm', 'Speed: 1450 or 1.45 rpm'],
  ['1.450 min-1', 'Speed: 1450 or 1.45 rpm'],
  ['0,125 A', 'Current: 0.125 A'],
  ['1 450 rpm', 'Speed: 1450 or 450 rpm'],
  ['rpm 1 450', 'Speed: 1450 or 1 rpm'],
  ['7, 5 kW', 'Power: 7.5 or 5 kW'],
  ['kW 7 .5', 'Power: 7.5 or 7 kW'],
  ['04512 6 kWh', 'Energy: 45126 or 4512.6 kWh'],
  ['0 4 5 1 2 6 m3', 'Volume: 45126 or 4512.6 m³'],
  ['P.F. 82', 'Power factor: 82 % (uncertain)'],
  ['- 12.5 °C', 'Temperature: -12.5 °C (uncertain)'],
  ['V 400 Hz', 'Voltage: 400 V (uncertain)'],
]);

testLines('units before or after their numbers', [
  ['400 V 50 Hz 7.5 kW', 'Voltage: 400 V', 'Frequency: 50 Hz', 'Power: 7.5 kW'],
  ['V 400 Hz 50 kW 7.5', 'Voltage: 400 V', 'Frequency: 50 Hz', 'Power: 7.5 kW'],
  ['50 Hz kW 7.5', 'Frequency: 50 Hz', 'Power: 7.5 kW'],
  ['kW 7.5 HP 10', 'Power: 7.5 kW', 'Power: 10 hp'],
  ['230 V 400 V', 'Voltage: 230 V', 'Voltage: 400 V'],
  ['Voltage: 400 V 50 Hz', 'Voltage: 400 V', 'Frequency: 50 Hz'],
  ['Volts 11 kV', 'Voltage: 11 kV'],
  ['FLA 12.5A', 'Full-load current: 12.5 A'],
  ['PF 82%', 'Power factor: 82 %'],
  ['Un 400 V In 14.8 A', 'Voltage: 400 V', 'Current: 14.8 A'],
  ['EFF 91.7 RPM 1770', 'Efficiency: 91.7 %', 'Speed: 1770 rpm'],
  ['PS 16 bar', 'Pressure: 16 bar', 'Text: "PS"'],
  ['Hz 50 400 V', 'Frequency: 50 Hz', 'Voltage: 400 V'],
  ['40C AMB', 'Ambient temperature: 40 °C'],
]);

testLines('text fields', [
  ['IP55', 'Ingress protection: "IP55"'],
  ['S/N 004512', 'Serial number: "004512"'],
  ['Serial No.: 00 4512-A', 'Serial number: "00 4512-A"'],
  ['6205-2Z', 'Bearing: "6205-2Z"'],
  ['DE 6308 C3 NDE 6208-2RS', 'Drive end bearing: "6308 C3"', 'Non-drive end bearing: "6208-2RS"'],
  ['Type M3BP 132SMB 4 IP55', 'Type: "M3BP 132SMB 4"', 'Ingress protection: "IP55"'],
  ['Model W22 7.5 kW', 'Model: "W22"', 'Power: 7.5 kW'],
  ['Class A 400 V', 'Class: "A"', 'Voltage: 400 V'],
  ['Th.Cl. 155(F)', 'Insulation class: "155(F)"'],
  ['IEC/EN 60034-1', 'Standard: "IEC/EN 60034-1"'],
  ['03/2019', 'Date: "03/2019"'],
  ['W22', 'Text: "W22"'],
  ['M3BP 160MLA 4', 'Text: "M3BP 160MLA 4"'],
  ['Type: ABC-1, 230 V', 'Type: "ABC-1"', 'Voltage: 230 V'],
  ['132M-4', 'Text: "132M-4"'],
  ['12-34-56', 'Text: "12-34-56"'],
  ['1.2.3', 'Text: "1.2.3"'],
  ['Made in Finland', 'Text: "Made in Finland"'],
  ['12345678901234567890', 'Text: "12345678901234567890"'],
]);

describe('whole plates', () => {
  const IEC_TABLE = `
V      Hz   kW    r/min   A      cos p
690 Y  50   7,5   1450    8,4    0,85
400 A  50   7,5   1450    14,6   0,85`;
  const IEC_FIELDS = [
    ...['Voltage star: 690 V', 'Frequency: 50 Hz', 'Power: 7.5 kW', 'Speed: 1450 rpm'],
    ...['Current: 8.4 A', 'Power factor: 0.85'],
    ...['Voltage: 400 V (uncertain)', 'Frequency: 50 Hz', 'Power: 7.5 kW', 'Speed: 1450 rpm'],
    ...['Current: 14.6 A', 'Power factor: 0.85'],
  ];

  it('takes the units of an IEC rating table from its headings', () => {
    expect(extractFields(IEC_TABLE)).toEqual(IEC_FIELDS);
  });

  it.each([0.07, -0.07])('reads the table on a photo with slope %f', (slope) => {
    expect(extractFields(IEC_TABLE, slope)).toEqual(IEC_FIELDS);
  });

  it('reads a NEMA motor plate whose labels have cells of their own', () => {
    const plate = `
CAT. NO.   EM3774T      FRAME   215T
HP   10    RPM   1770   PH  3   HZ  60
SER.F.  1.15   CODE  H   DES  B   CLASS  F
NEMA NOM. EFF.   91.7%      ENCL   TEFC`;
    expect(extractFields(plate)).toEqual([
      ...['Part number: "EM3774T"', 'Frame: "215T"'],
      ...['Power: 10 hp', 'Speed: 1770 rpm', 'Phases: 3', 'Frequency: 60 Hz'],
      ...['Service factor: 1.15', 'Code: "H"', 'Design: "B"', 'Class: "F"'],
      ...['Efficiency: 91.7 %', 'Enclosure: "TEFC"'],
    ]);
  });

  it('reads a pump plate', () => {
    const plate = `
Type   CR 10-04 A-FJ-A-E-HQQE
f   50   Hz      P2   1.5   kW
Q   10   m3/h    H   31.9   m
Hmax 40.8 m      pmax 16 bar`;
    expect(extractFields(plate)).toEqual([
      'Type: "CR 10-04 A-FJ-A-E-HQQE"',
      ...['Frequency: 50 Hz', 'Output power: 1.5 kW', 'Flow: 10 m³/h', 'Head: 31.9 m'],
      ...['Max head: 40.8 m', 'Max pressure: 16 bar'],
    ]);
  });

  it('reads a transformer plate', () => {
    const plate = `
1000 kVA     Dyn11     ONAN
HV 11000 V   LV 433 V
uk 5,75 %    Oil 450 kg    Total mass 2850 kg`;
    expect(extractFields(plate)).toEqual([
      ...['Apparent power: 1000 kVA', 'Vector group: "Dyn11"', 'Cooling: "ONAN"'],
      ...['HV voltage: 11000 V', 'LV voltage: 433 V'],
      ...['Impedance: 5.75 %', 'Oil mass: 450 kg', 'Total mass: 2850 kg'],
    ]);
  });

  it('takes text from below a row of labels', () => {
    expect(extractFields('MODEL     SERIAL NO.\nDP96      000731')).toEqual([
      'Model: "DP96"',
      'Serial number: "000731"',
    ]);
  });

  it('lists unlabelled text after the named fields', () => {
    expect(extractFields('NORVELT\n50 Hz')).toEqual(['Frequency: 50 Hz', 'Text: "NORVELT"']);
  });
});

describe('extractPlateContent', () => {
  it('gives each number of a list its own region', () => {
    const { suggestions } = extractPlateContent(layOutText('230/400 V'));
    expect(suggestions.map(({ region }) => [region.x, region.width])).toEqual([
      [0, 30],
      [40, 50],
    ]);
  });

  it('reports a unit that belongs to no number', () => {
    const { unusedUnits } = extractPlateContent(layOutText('kWh\n\n\n\n50 Hz'));
    expect(unusedUnits.map(({ symbol }) => symbol)).toEqual(['kWh']);
  });

  it('returns finite values and regions for any text', () => {
    const fragment = fc.oneof(
      fc.constantFrom(
        ...'0159.,-/( )OlSΔYVAm%"\n'.split(''),
        'kW',
        'HP',
        'S/N',
        'Q',
        '  ',
        '\u00a0',
      ),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    );
    const property = fc.property(
      fc.array(fragment, { maxLength: 40, size: 'max' }),
      (fragments) => {
        const { suggestions } = extractPlateContent(layOutText(fragments.join('')));
        const numbers = suggestions.flatMap(({ region, candidates = [] }) => [
          ...Object.values(region),
          ...candidates,
        ]);
        expect(numbers.filter((number) => !Number.isFinite(number))).toEqual([]);
      },
    );
    fc.assert(property, { seed: 6, numRuns: 2000 });
  });
});
