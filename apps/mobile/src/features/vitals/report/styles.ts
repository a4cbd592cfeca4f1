import { palettes } from '@/styles/tokens';
import { Html } from './html';

/** Paper is white, whatever the app's scheme. */
export const PAPER = palettes.light;

// Sized for A4. No type is under 8 pt.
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
.small { font-size: 8pt; }
.whole { white-space: nowrap; }
.together, tr { break-inside: avoid; }
.urgent, .danger { color: ${PAPER.danger}; }
.danger { font-weight: 700; background: ${PAPER.dangerTint}; }
table { width: 100%; border-collapse: collapse; }
th { font-weight: 400; }
.summary { font-size: 9.5pt; }
.summary th { width: 42mm; text-align: left; font-weight: 700; color: ${PAPER.primary}; }
.summary th, .summary td, .medicines td { padding: 0.6mm 2mm 0.6mm 0; vertical-align: top; }
.medicines { margin-top: 1mm; font-size: 8.5pt; }
.medicines tr { border-top: 0.4pt solid ${PAPER.border}; }
.medicines td:first-child { width: 54mm; }
.medicines td:last-child { width: 44mm; padding-right: 0; }
.state { padding: 0 1mm; white-space: nowrap; border: 0.5pt solid ${PAPER.text}; border-radius: 1mm; }
.key { padding-top: 2mm; }
.vital { display: flex; gap: 5mm; break-inside: avoid; }
.vital > div { flex: 1; min-width: 0; }
.vital table { margin: 0.5mm 0 1mm; }
.vital th, .vital td { padding: 0 1mm; text-align: right; white-space: nowrap; }
.vital th:first-child { padding: 0; text-align: left; }
.vital tr > :nth-child(3) { background: ${PAPER.primaryTint}; }
.vital p { font-size: 8.5pt; }
figure { flex: none; }
svg { display: block; width: 100%; font-size: 8.25pt; fill: ${PAPER.textSecondary}; }
.legend { display: flex; flex-wrap: wrap; column-gap: 3mm; }
.legend span { display: flex; align-items: center; gap: 0.5mm; }
.legend svg { width: 5.5mm; }
.grid { margin: 1mm 0; font-size: 8pt; overflow-wrap: normal; }
.grid th, .grid td { padding: 0.3mm 0.4mm; text-align: center; border: 0.4pt solid ${PAPER.border}; }
.grid thead th { background: ${PAPER.divider}; color: ${PAPER.text}; }
.grid .caption { padding: 0 0 1mm; text-align: left; border: 0; }
.days tbody tr:nth-child(even) { background: ${PAPER.page}; }
.days .starts { border-left: 0.6pt solid ${PAPER.inputBorder}; }
`);
