import { Html } from '../vitals/report/html';
import { PAPER } from '../vitals/report/styles';

// Sizes are in em, so that a longer list of medicines shrinks as a whole.
export const CHART_STYLES = new Html(`
@page { size: A4; margin: 12mm; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { print-color-adjust: exact; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
    font-family: Helvetica, Arial, Roboto, 'PingFang TC', 'Noto Sans CJK TC', sans-serif;
    line-height: 1.2;
    color: ${PAPER.text};
    overflow-wrap: anywhere;
}
header { display: flex; justify-content: space-between; align-items: end; gap: 6mm; margin-bottom: 3mm; font-size: 9pt; }
header > :last-child { flex: none; text-align: right; }
h1 { font-size: 18pt; }
h2 { font-size: 13pt; color: ${PAPER.primary}; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { break-inside: avoid; }
th, td { padding: 0.3em 0.15em; border: 0.6pt solid ${PAPER.inputBorder}; text-align: center; }
thead th { background: ${PAPER.text}; color: ${PAPER.card}; font-size: 1.1em; }
thead th:first-child { width: 32%; }
tbody th { font-weight: 400; text-align: left; padding-inline: 0.4em; }
td.due { background: ${PAPER.primaryTint}; }
td p + p { margin-top: 0.25em; padding-top: 0.25em; border-top: 0.4pt dotted ${PAPER.inputBorder}; }
td b { font-size: 1.5em; }
td small { display: inline-block; font-size: 0.8em; }
td .when { display: block; font-weight: 700; font-size: 0.8em; }
td[colspan] .when { display: inline; font-size: 1em; }
.medicine { display: flex; align-items: center; gap: 0.4em; }
.medicine svg { flex: none; width: 2.8em; height: 2.8em; }
.medicine p { font-size: 0.85em; }
.medicine .name { font-size: 1.05em; font-weight: 700; }
footer { margin-top: 2.5mm; font-size: 8pt; }
`);
