import type { PlanColor } from '../../plan/planStyles';

export type ReportColors = Record<
  PlanColor | 'header' | 'onHeader' | 'background' | 'rule',
  string
>;

const RULES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  --mono: 'IBM Plex Mono', ui-monospace, Menlo, Consolas, monospace;
  max-width: 56rem; margin: auto; background: var(--background); color: var(--text);
  font: 1rem/1.4 'IBM Plex Sans', system-ui, sans-serif; overflow-wrap: anywhere;
}
header, .plan {
  --grid: color-mix(in srgb, currentColor 8%, transparent);
  background-image: linear-gradient(var(--grid) 1px, transparent 1px),
    linear-gradient(90deg, var(--grid) 1px, transparent 1px);
  background-size: 16px 16px;
}
header { padding: 1.5rem 1rem; background-color: var(--header); color: var(--onHeader); }
h1 { font-size: 1.75rem; line-height: 1.25; }
h2, .label, dt { font: 500 0.72rem/1.5 var(--mono); letter-spacing: 0.05em; text-transform: uppercase; }
h2, dt, th, .note, .legend { color: var(--secondary); }
main, section, figure, .columns { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; }
main, .columns { gap: 1rem; }
main { padding: 1rem; }
section, figure { gap: 0.5rem; }
section, figure, tr, li, .statement { break-inside: avoid; }
.note, .legend, th { font-size: 0.875rem; font-weight: 400; }
.statement { padding: 0.75rem; border: 1px solid var(--tone); background: var(--surface); }
.statement strong { color: var(--tone); }
.verdict { border-width: 2px; }
.verdict strong { display: block; font-size: 1.375rem; }
.plan { width: 100%; border: 1px solid var(--rule); background-color: var(--surface); font-family: var(--mono); }
path { stroke-linecap: round; stroke-linejoin: round; }
.legend, .legend li { display: flex; flex-wrap: wrap; align-items: center; }
.legend { column-gap: 0.75rem; }
.findings li { display: flex; align-items: center; gap: 0.75rem; margin-top: -1px; }
.findings b { flex: none; min-width: 1.5rem; background: var(--text); color: var(--surface); font: 500 0.8rem/1.5rem var(--mono); text-align: center; }
.findings li, dl div, tr { border: 1px solid var(--rule); background: var(--surface); }
.findings li, dl div, th, td { padding: 0.45rem 0.75rem; }
dl { display: grid; grid-template-columns: repeat(2, 1fr); padding-left: 1px; }
dl div { margin: -1px 0 0 -1px; }
dd { font: 500 1.2rem/1.4 var(--mono); }
table { width: 100%; border-collapse: collapse; }
th { min-width: 7rem; text-align: left; vertical-align: top; }
td { min-width: 9.5rem; font: 500 0.82rem/1.5 var(--mono); text-align: right; }
@media (min-width: 640px), print {
  .columns { grid-template-columns: repeat(2, minmax(0, 1fr)); }
  dl { grid-template-columns: repeat(3, 1fr); }
}
@page { margin: 14mm; }
@media print {
  html { font-size: 9.5pt; }
  body { max-width: none; background: none; }
  header, .plan { background-image: none; }
  main { padding: 1rem 0 0; }
}
`;

/** Fonts are named but not embedded, which keeps the file small enough for a chat message. */
export function renderReportStylesheet(colors: ReportColors): string {
  const variables = Object.entries(colors).map(([name, value]) => `--${name}: ${value};`);
  return `:root { ${variables.join(' ')} }${RULES}`;
}
