import { palettes } from '@/styles/tokens';
import { Html } from './html';

/** Paper is white, whatever the app's scheme. */
export const PAPER = palettes.light;

// Sized for A4, so that 90 days of all five vitals fit on two pages.
export const REPORT_STYLES = new Html(`
@page { size: A4; margin: 12mm; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { print-color-adjust: exact; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
    font: 9pt/1.3 Helvetica, Arial, Roboto, 'PingFang TC', 'Noto Sans CJK TC', sans-serif;
    font-variant-numeric: tabular-nums;
    color: ${PAPER.text};
    overflow-wrap: anywhere;
}
h1 { font-size: 15pt; }
h2 { font-size: 10.5pt; break-after: avoid; }
section h2 { color: ${PAPER.primary}; }
h2 small { color: ${PAPER.text}; font-size: 9pt; font-weight: 400; margin-left: 1.5mm; }
header { display: flex; justify-content: space-between; align-items: end; gap: 6mm; padding-bottom: 2mm; border-bottom: 1.5pt solid ${PAPER.primary}; }
header > :last-child { text-align: right; }
section { padding: 2mm 0; border-bottom: 0.5pt solid ${PAPER.border}; }
section:last-child { border: 0; }
.quiet, h2 .quiet, th { color: ${PAPER.textSecondary}; }
.small { font-size: 7.5pt; }
.danger { color: ${PAPER.danger}; font-weight: 700; }
td.danger { background: ${PAPER.dangerTint}; }
td.outside { background: ${PAPER.warningTint}; }
ul { list-style: none; }
li { break-inside: avoid; }
.columns { columns: 2; column-gap: 6mm; font-size: 8.5pt; }
.columns li { display: flex; justify-content: space-between; gap: 2mm; padding-top: 0.5mm; }
.columns li > :last-child { flex: none; }
table { width: 100%; border-collapse: collapse; }
th, td { text-align: right; white-space: nowrap; }
th { font-weight: 400; }
th:first-child { text-align: left; }
tr { break-inside: avoid; }
.vital { display: flex; gap: 6mm; break-inside: avoid; }
.vital > * { flex: 1; min-width: 0; }
.vital table { margin: 0.5mm 0 1mm; table-layout: fixed; }
.vital tr > :nth-child(n + 2) { padding-right: 1.5mm; }
.vital tr > :nth-child(3) { background: ${PAPER.primaryTint}; }
.vital p { font-size: 8.5pt; }
svg { display: block; width: 100%; font-size: 10px; fill: ${PAPER.textSecondary}; }
.legend { display: flex; flex-wrap: wrap; justify-content: flex-end; column-gap: 2mm; font-size: 7.5pt; }
.daily { break-inside: avoid; }
.days { display: flex; align-items: start; gap: 2mm; margin: 1mm 0; }
.days td { white-space: normal; overflow-wrap: normal; }
.days th, .days td { text-align: center; padding: 0.3mm 0.2mm; border: 0.4pt solid ${PAPER.border}; }
.days thead th { white-space: normal; background: ${PAPER.divider}; color: ${PAPER.text}; }
.days tbody tr:nth-child(even) { background: ${PAPER.page}; }
.days .starts { border-left: 0.6pt solid ${PAPER.inputBorder}; }
.days.halves { font-size: 8pt; }
.days.halves.crowded { font-size: 6.5pt; }
.days sup { font-size: 80%; line-height: 0; }
.days small { margin-left: 0.3mm; font-size: 85%; color: ${PAPER.textSecondary}; }
`);
