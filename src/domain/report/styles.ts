import { PAGE_MARGIN_PT, type PaperSize } from './paper';

export const REPORT_COLORS = {
  text: '#171717',
  secondary: '#525252',
  rule: '#d4d4d4',
  fill: '#f5f5f5',
  accent: '#166534',
  warning: '#92400e',
  danger: '#b91c1c',
  dangerFill: '#fef2f2',
};

const FONT_FAMILY = "-apple-system, Inter, Roboto, 'Helvetica Neue', Arial, sans-serif";

/** Escapes all but letters and digits, so that no text can end the string or the style element. */
const toCssString = (text: string): string =>
  `"${text.replace(/[^A-Za-z0-9]/gu, (character) => `\\${character.codePointAt(0)?.toString(16)} `)}"`;

const { text, secondary, rule, fill, accent, warning, danger, dangerFill } = REPORT_COLORS;

// iOS takes its margins from the print options, and only iOS knows -webkit-touch-callout.
const buildPageRule = (paperSize: PaperSize, footerText: string): string => `
@supports not (-webkit-touch-callout: none) {
  @page {
    size: ${paperSize};
    margin: ${PAGE_MARGIN_PT}pt;
    @bottom-left { content: ${toCssString(footerText)}; font: 7.5pt ${FONT_FAMILY}; color: ${secondary}; }
    @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 7.5pt ${FONT_FAMILY}; color: ${secondary}; white-space: nowrap; }
  }
}`;

const CONTENT_RULES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 9pt/1.4 ${FONT_FAMILY};
  color: ${text};
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
@media screen { body { max-width: 595pt; margin: auto; padding: ${PAGE_MARGIN_PT}pt; } }

h1 { font-size: 22pt; line-height: 1.15; letter-spacing: -0.3pt; margin: 3pt 0 12pt; }
h2 { font-size: 13pt; margin: 20pt 0 7pt; break-after: avoid; }
h3 { font-size: 11pt; }
h1, h3, .typed { white-space: pre-wrap; }
small, .secondary { color: ${secondary}; }
small { font-size: 7.5pt; font-weight: 400; }
.together, .lead, tbody { break-inside: avoid; }
.lead { break-after: avoid; }
.line { display: block; }
.footnote { padding: 4pt 5pt 0; color: ${secondary}; font-size: 7.5pt; break-before: avoid; }
.danger { color: ${danger}; font-weight: 600; }
.warning { color: ${warning}; font-weight: 600; }

header { border-top: 3pt solid ${accent}; padding-top: 12pt; }
.kicker { color: ${accent}; font-size: 8pt; font-weight: 700; letter-spacing: 1pt; text-transform: uppercase; }
.facts { display: flex; flex-wrap: wrap; border-top: 0.5pt solid ${rule}; }
.facts div { width: 33.3%; padding: 7pt 10pt 0 0; }
dt { color: ${secondary}; font-size: 7.5pt; }
.facts dd { font-weight: 600; }

.totals { display: flex; gap: 6pt; margin-bottom: 10pt; }
.totals div { flex: 1; padding: 7pt 10pt; border-radius: 4pt; background: ${fill}; }
.totals dd { font-size: 17pt; font-weight: 700; line-height: 1.2; }
.totals .danger { background: ${dangerFill}; }
.totals .danger dt { color: ${danger}; }

table { width: 100%; border-collapse: collapse; }
table + table, .footnote + table { margin-top: 10pt; }
th, td { padding: 2.25pt 5pt; line-height: 1.3; text-align: left; vertical-align: baseline; }
th { color: ${secondary}; font-size: 7.5pt; font-weight: 600; vertical-align: bottom; overflow-wrap: normal; }
thead { border-bottom: 0.75pt solid ${text}; break-inside: avoid; break-after: avoid; }
tbody { border-bottom: 0.5pt solid ${rule}; }
tbody.exceeded { background: ${dangerFill}; }
.number { text-align: right; font-variant-numeric: tabular-nums; overflow-wrap: normal; }
.compact { width: 1%; white-space: nowrap; }
.name-column { width: 26%; }
.status-column { width: 19%; }
.numbers { width: 20%; }
.limit { overflow-wrap: normal; }
.nowrap { white-space: nowrap; }
.main { font-weight: 700; }
.index-column { width: 5%; }
.time-column { width: 19%; }
.value-column { width: 13%; }
.remarks { padding-left: 16pt; }
td.remarks, .continuation td { font-size: 8pt; }
.continuation td { padding-top: 0; }

.group + .group { margin-top: 17pt; }
.group-heading { display: flex; justify-content: space-between; align-items: baseline; }
.group-heading > span { margin-left: 12pt; white-space: nowrap; }
.lead + table { margin-top: 4pt; }
.chart { display: block; width: 100%; margin-top: 4pt; }

.photos { display: flex; }
figure { width: 32%; padding-bottom: 10pt; }
figure + figure { margin-left: 2%; }
figure img, .no-photo { display: block; width: 100%; height: 122pt; object-fit: contain; background: ${fill}; }
.no-photo { line-height: 122pt; text-align: center; }
figcaption { padding-top: 3pt; font-size: 8pt; }

.notice { padding: 8pt 10pt; border-left: 2.5pt solid ${accent}; background: ${fill}; }
`;

export const buildStyleSheet = (paperSize: PaperSize, footerText: string): string =>
  buildPageRule(paperSize, footerText) + CONTENT_RULES;
