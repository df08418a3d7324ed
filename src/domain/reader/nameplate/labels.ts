/** Builds a pattern for the start of a text, which must not end inside a word. */
const matchWord = (source: string, flags = 'i'): RegExp =>
  new RegExp(`^(?:${source})(?:(?![a-zA-Z])|\\b)`, flags);

const NUMBER_SIGN = '(?: ?(?:number|no\\.?|nr\\.?|n[°º]|#))';

/** A label whose value is text, even when it holds only digits. */
export interface TextLabel {
  name: string;
  pattern: RegExp;
  /** The value that follows the label. Without it, the value runs up to the next field. */
  valuePattern?: RegExp;
}

const ONE_WORD = /^[\w][\w./-]*/;

export const TEXT_LABELS: TextLabel[] = [
  {
    name: 'Serial number',
    pattern: matchWord(
      `s ?/ ?n|s\\.?n\\.?|serial${NUMBER_SIGN}?|(?:ser|serien|fabr|s)\\.?-?${NUMBER_SIGN}|ser\\.(?! ?f\\b)`,
    ),
  },
  {
    name: 'Part number',
    pattern: matchWord(
      `p ?/ ?n|(?:part|cat|catalog|art|order|item|spec)\\.?-?${NUMBER_SIGN}|cat\\.|spec\\.?`,
    ),
  },
  { name: 'Number', pattern: matchWord('no\\.|no(?=:? ?\\d)|nr\\.?|n[°º]') },
  { name: 'Model', pattern: matchWord(`model${NUMBER_SIGN}?|mod\\.|m/n`) },
  { name: 'Type', pattern: matchWord('type|typ\\.?|tipo') },
  { name: 'Frame', pattern: matchWord('frame(?: size)?|fr\\.'), valuePattern: ONE_WORD },
  {
    name: 'Insulation class',
    pattern: matchWord(
      '(?:ins(?:ul(?:ation)?)?|th|thermal|is(?:ol?)?|i)\\.? ?(?:class|[ck]l\\.?)|insulation|insul\\.?|ins\\.?',
    ),
    valuePattern: matchWord('\\d{3} ?\\([A-H]\\)|[ABEFHN]|1\\d[05]', ''),
  },
  { name: 'Class', pattern: matchWord('class|cl\\.'), valuePattern: ONE_WORD },
  { name: 'Duty', pattern: matchWord('duty'), valuePattern: ONE_WORD },
  { name: 'Enclosure', pattern: matchWord('enclosure|encl?\\.?'), valuePattern: ONE_WORD },
  { name: 'Design', pattern: matchWord('(?:nema )?des(?:ign|\\.)?'), valuePattern: ONE_WORD },
  { name: 'Code', pattern: matchWord('(?:kva )?code'), valuePattern: ONE_WORD },
  { name: 'Vector group', pattern: matchWord('vector group'), valuePattern: ONE_WORD },
  { name: 'Cooling', pattern: matchWord('cooling'), valuePattern: ONE_WORD },
  { name: 'Refrigerant', pattern: matchWord('refrigerant'), valuePattern: ONE_WORD },
  {
    name: 'Date',
    pattern: matchWord('(?:mfg\\.? )?date(?: code| of manufacture)?'),
    valuePattern: ONE_WORD,
  },
  {
    name: 'Year',
    pattern: matchWord('year(?: of manufacture)?|baujahr'),
    valuePattern: ONE_WORD,
  },
  {
    name: 'Non-drive end bearing',
    pattern: matchWord('(?:NDE|N\\.D\\.E\\.|ODE)(?: (?:BRG\\.?|BEARING|bearing))?', ''),
    valuePattern: /^[A-Z]{0,3} ?\d[\w./-]*(?: C[2-5])?/,
  },
  {
    name: 'Drive end bearing',
    pattern: matchWord('(?:DE|D\\.E\\.)(?: (?:BRG\\.?|BEARING|bearing))?', ''),
    valuePattern: /^[A-Z]{0,3} ?\d[\w./-]*(?: C[2-5])?/,
  },
];

/** A designation that needs no label. */
interface Code {
  name: string;
  pattern: RegExp;
}

const matchCode = (source: string): RegExp => new RegExp(`^(?:${source})(?![\\w]|[.,]\\d)`);

export const INGRESS_PROTECTION_NAME = 'Ingress protection';

export const CODES: Code[] = [
  { name: INGRESS_PROTECTION_NAME, pattern: matchCode('[Il1]P ?[\\dXSO]{2}[KW]?') },
  { name: 'Efficiency class', pattern: matchCode('IE ?[1-5]') },
  { name: 'Duty', pattern: matchCode('S(?:10|[1-9])(?:[ -]+\\d+ ?(?:%|min))?') },
  { name: 'Mounting', pattern: matchCode('IM ?(?:[BV] ?\\d{1,2}|\\d{4})') },
  { name: 'Cooling', pattern: matchCode('IC ?\\d{2,3}|(?:[OK][NFD][AW][NF]/?)+') },
  { name: 'Enclosure', pattern: matchCode('TEFC|TENV|TEAO|ODP') },
  { name: 'Vector group', pattern: matchCode('(?:D|YN?)(?:d|[yz]n?) ?(?:1[01]|\\d)') },
  { name: 'Refrigerant', pattern: matchCode('R-?(?:22|32|290|134a|4\\d\\d[A-F]|744)') },
  { name: 'Nominal size', pattern: matchCode('DN ?\\d+') },
  { name: 'Pressure rating', pattern: matchCode('PN ?\\d{1,3}(?! ?[kKM]?W)') },
  {
    name: 'Standard',
    pattern: matchCode('(?:(?:IEC|EN|ISO|DIN|VDE|BS|IEEE|UL)[ /]?)+\\d[\\d:-]*\\d'),
  },
  {
    name: 'Bearing',
    pattern: matchCode(
      '(?:6[0-4]\\d\\d[ .-]?(?:2?Z{1,2}R?|2?RS[1HR]?|2RZ)|6[0-4]\\d\\d(?=[ /-]?C[2-5])|N[UJ] ?\\d{3,4}(?: ?EC[PM])?)(?:[ /-]?C[2-5])?',
    ),
  },
  {
    name: 'Date',
    pattern: matchCode(
      '(?:19|20)\\d\\d-[01]\\d(?:-[0-3]\\d)?|(?:[0-3]?\\d[./])?[01]\\d[./](?:19|20)\\d\\d(?! ?[a-zA-Z])',
    ),
  },
];

/** A label that says which quantity follows. */
export interface Qualifier {
  name: string;
  pattern: RegExp;
  /** The unit names that it applies to. Without it, `name` is put before any unit's name. */
  unitNames?: string[];
  /** The unit of a number that follows without one. */
  defaultSymbol?: string;
}

const RATED = '(?:(?:rated|nom(?:inal|\\.)?|nema|full load|f\\.?l\\.?) )*';

export const QUALIFIERS: Qualifier[] = [
  {
    name: 'Efficiency',
    pattern: matchWord(`${RATED}eff(?:iciency|\\.)?|η|eta`),
    unitNames: ['Percentage'],
    defaultSymbol: '%',
  },
  {
    name: 'Impedance',
    pattern: matchWord('impedance(?: voltage)?|imp\\.|u[kz]|ucc|% ?I?Z'),
    unitNames: ['Percentage'],
    defaultSymbol: '%',
  },
  {
    name: 'Ambient temperature',
    pattern: matchWord('(?:max\\.? )?(?:t\\.? ?)?amb(?:ient|\\.)?(?: temp(?:erature|\\.)?)?|ta'),
    unitNames: ['Temperature'],
  },
  {
    name: 'Temperature rise',
    pattern: matchWord('(?:temp(?:erature|\\.)? )?rise|Δt'),
    unitNames: ['Temperature'],
  },
  { name: 'Max temperature', pattern: matchWord('t ?max\\.?'), unitNames: ['Temperature'] },
  { name: 'Max pressure', pattern: matchWord('p ?max\\.?|mawp'), unitNames: ['Pressure'] },
  { name: 'Max flow', pattern: matchWord('q ?max\\.?'), unitNames: ['Flow'] },
  { name: 'Min flow', pattern: matchWord('q ?min\\.?'), unitNames: ['Flow'] },
  {
    name: 'Flow',
    pattern: matchWord(`${RATED}(?:flow(?: rate)?|capacity)|q[n3](?![\\d.,])|q`),
    unitNames: ['Flow'],
  },
  { name: 'Max head', pattern: matchWord('h ?max\\.?|max\\.? head'), unitNames: ['Length'] },
  { name: 'Min head', pattern: matchWord('h ?min\\.?|min\\.? head'), unitNames: ['Length'] },
  {
    name: 'Head',
    pattern: matchWord('(?:Total |TOTAL )?(?:[Hh]ead|HEAD)|TDH|H(?!\\.P)', ''),
    unitNames: ['Length'],
  },
  { name: 'NPSH', pattern: matchWord('npshr?'), unitNames: ['Length'] },
  {
    name: 'Impeller diameter',
    pattern: matchWord('impeller(?: dia(?:meter|\\.)?)?|imp\\.? dia\\.?'),
    unitNames: ['Length'],
  },
  { name: 'Altitude', pattern: matchWord('alt(?:itude|\\.)?'), unitNames: ['Length'] },
  { name: 'Input power', pattern: matchWord('P1(?!\\d)', ''), unitNames: ['Power'] },
  { name: 'Output power', pattern: matchWord('P2(?!\\d)', ''), unitNames: ['Power'] },
  { name: 'Impulse level', pattern: matchWord('bil'), unitNames: ['Voltage'] },
  { name: 'Oil', pattern: matchWord('oil(?: (?:mass|weight|volume))?|(?:mass|weight) of oil') },
  { name: 'Total', pattern: matchWord('total(?: (?:mass|weight))?') },
  { name: 'Primary', pattern: matchWord('primary|prim?\\.?') },
  { name: 'Secondary', pattern: matchWord('secondary|sec\\.?') },
  { name: 'HV', pattern: matchWord('h\\.?v\\.?') },
  { name: 'LV', pattern: matchWord('l\\.?v\\.?') },
  { name: 'Input', pattern: matchWord('input') },
  { name: 'Output', pattern: matchWord('output') },
  {
    name: 'Max',
    pattern: matchWord(
      'max(?:imum|\\.)?(?: (?:working |operating )?(?:pressure|temp(?:erature|\\.)?|current|speed|flow))?',
    ),
  },
];

/** A word or formula symbol that only repeats what the unit after it says. */
export const REDUNDANT_LABEL = new RegExp(
  `^(?:${RATED}(?:power|current|frequency|freq\\.|speed|weight|wt\\.?|mass|pressure|temperature|temp\\.?|torque|rating)|rated|[uipf]n|[uipfn])(?=[ :=]|$)`,
  'i',
);
