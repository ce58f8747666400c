import { LIGHT_THEME } from '../../theme/colors';

const { onSurface, onSurfaceVariant, onFill, outline, divider, tones } = LIGHT_THEME;
const ZEBRA_COLOR = '#F7F7FB';

/** System fonts, so that the renderer falls back to the device's own font for any other script. */
export const REPORT_FONT_FAMILY = "'Helvetica Neue', Roboto, Arial, sans-serif";

// Nothing is sized to fill a page, because iOS prints CSS lengths at a slightly different scale than Android.
// Entries are blocks with floats, since WebKit cuts through lines of text when a table row or flex item spans pages.
export const REPORT_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 10pt/1.35 ${REPORT_FONT_FAMILY}; font-variant-ligatures: no-common-ligatures; color: ${onSurface}; overflow-wrap: anywhere; }
h1 { font-size: 18pt; line-height: 1.2; }
h2 { font-size: 12pt; margin-bottom: 3pt; break-after: avoid; }
h3 { font-size: 10pt; break-after: avoid; }
section + section { margin-top: 18pt; }
.note { font-size: 8.5pt; color: ${onSurfaceVariant}; }
h2 + .note { margin-bottom: 7pt; break-after: avoid; }
.overline { font-size: 7.5pt; font-weight: bold; letter-spacing: 0.2pt; text-transform: uppercase; color: ${onSurfaceVariant}; }
.typed { white-space: pre-wrap; unicode-bidi: plaintext; }
.digest { font: 7.5pt/1.6 Menlo, 'Liberation Mono', monospace; white-space: nowrap; color: ${onSurfaceVariant}; }

table { width: 100%; border-collapse: collapse; font-size: 9pt; }
tr { break-inside: avoid; }
th, td { padding: 3.5pt 6pt; text-align: left; vertical-align: top; }
thead th, .entry-header { background: ${tones.brand.foreground}; color: ${onFill}; font-size: 8.5pt; font-weight: bold; }
.zebra tbody tr:nth-child(even), .entry:nth-of-type(even) { background: ${ZEBRA_COLOR}; }
.zebra td { border-bottom: 0.5pt solid ${divider}; }
.narrow, .number { width: 1%; white-space: nowrap; }
.number { text-align: right; padding-left: 12pt; font-variant-numeric: tabular-nums; }
.total td { font-weight: bold; border-top: 1.5pt solid ${onSurface}; }

.entry-header, .entry { padding: 7pt 6pt 7pt 132pt; }
.entry-header { padding-top: 3.5pt; padding-bottom: 3.5pt; break-after: avoid; }
.entry { border-bottom: 0.5pt solid ${outline}; break-inside: avoid; }
.entry.long { break-inside: auto; }
.entry::after { content: ''; display: block; clear: both; }
.entry-number { float: left; width: 32pt; margin-left: -126pt; font-weight: bold; white-space: nowrap; }
.entry-time { float: left; width: 90pt; margin-left: -95pt; }
.entry .entry-time { font-size: 9pt; line-height: 13.5pt; }
.entry-time .note { font-size: 7.5pt; white-space: nowrap; }
.entry .overline { float: right; margin-left: 8pt; line-height: 13.5pt; }
.choices { margin-top: 2pt; font-size: 9pt; }
.choices > span { display: inline-block; max-width: 100%; margin-right: 9pt; vertical-align: top; }
.label { font-size: 9pt; color: ${onSurfaceVariant}; }
.passage { margin-top: 3pt; }
.provenance { margin-top: 4pt; font-size: 8pt; color: ${onSurfaceVariant}; break-before: avoid; }
.provenance span { display: inline-block; }
.version { margin-top: 5pt; padding-left: 7pt; border-left: 1.5pt solid ${outline}; font-size: 9pt; }
.attachment { display: inline-block; width: 49%; margin-top: 5pt; padding-right: 6pt; vertical-align: top; font-size: 8.5pt; break-inside: avoid; }
.attachment p { overflow: hidden; }
.thumbnail { float: left; width: 54pt; height: 54pt; margin-right: 6pt; border: 0.5pt solid ${outline}; border-radius: 3pt; }
div.thumbnail { line-height: 53pt; text-align: center; font-weight: bold; color: ${onSurfaceVariant}; background: ${tones.neutral.container}; }

.masthead { display: flex; justify-content: space-between; gap: 18pt; padding-bottom: 8pt; border-bottom: 1.5pt solid ${onSurface}; }
.case { max-width: 48%; text-align: right; }
.family { display: flex; gap: 6pt; padding: 6pt 0; border-bottom: 0.5pt solid ${outline}; font-size: 11pt; font-weight: bold; }
.family > div { flex: 1; }
.facts { margin: 5pt 0 10pt; }
.facts th, .facts td { padding: 1pt 0; }
.facts th { width: 50pt; font-weight: normal; color: ${onSurfaceVariant}; }
.tiles, .breakdowns { display: flex; flex-wrap: wrap; gap: 6pt; }
.tile { flex: 1 1 30%; padding: 6pt 9pt; border: 0.5pt solid ${outline}; border-top: 2pt solid ${tones.brand.foreground}; border-radius: 3pt; }
.quartered .tile { flex-basis: 22%; }
.halved .tile { flex-basis: 40%; }
.paired { display: grid; grid: auto auto / auto-flow 1fr; }
.first-single .tile:first-child { grid-row: span 2; }
.tile h3 { font-size: 8.5pt; }
.tile b { font-size: 15pt; }
.headlines td { padding-top: 1.75pt; padding-bottom: 1.25pt; }
.headlines tr:has(.topic) td { border-top: 1.5pt solid ${outline}; }
.figure-label { width: 28%; }
.track { display: inline-block; width: 44pt; height: 5pt; margin-left: 4pt; background: ${divider}; }
.track span { display: block; height: 100%; background: ${tones.brand.foreground}; }
.breakdowns > :only-child .track { width: 200pt; }
.breakdowns .text .note { display: block; font-size: 7.5pt; }
.breakdowns { gap: 8pt 14pt; align-items: flex-start; margin-top: 8pt; }
.breakdowns > div { flex: 1 1 45%; }
.breakdowns .text { min-width: 110pt; }
.breakdowns td { padding-top: 1.75pt; padding-bottom: 1.75pt; font-size: 8.5pt; }
.chart { margin-top: 12pt; break-inside: avoid; }
.chart > svg { display: block; width: 100%; height: auto; margin-top: 4pt; }
.legend { display: inline-block; margin-left: 10pt; font-size: 8.5pt; font-weight: normal; }
.legend svg { width: 9pt; height: 9pt; vertical-align: -1.5pt; }
.about { margin-top: 10pt; padding-top: 6pt; border-top: 0.5pt solid ${outline}; font-size: 8pt; color: ${onSurfaceVariant}; break-inside: avoid; }
`;
