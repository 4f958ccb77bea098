import escapeHtml from 'escape-html';

import { formatDateTime } from '../../text/format';
import type { SessionReport } from '../report/SessionReport';
import {
  describeKeyFigures,
  describePlan,
  describeUnlistedFindings,
  listDetailTables,
  type ReportTable,
} from '../report/tables';
import { describeVerdict, listCaveats, type Statement } from '../report/verdict';
import { renderPlanHtml } from './renderPlanHtml';
import { renderReportStylesheet, type ReportColors } from './reportStylesheet';

export interface HtmlOptions {
  appName: string;
  providerLabel: string;
  colors: ReportColors;
}

/** One file without a script or an external resource. */
export function renderReportHtml(report: SessionReport, options: HtmlOptions): string {
  const mapName = escapeHtml(report.session.mapName);
  const subtitle = `${options.providerLabel} · ${formatDateTime(report.session.startedAt)}`;
  const caveats = listCaveats(report.session).map((caveat) => renderStatement(caveat, 'caveat'));
  const plans = report.plans.map((reportPlan) =>
    renderSection('Plan', renderPlanHtml(reportPlan.plan, describePlan(report, reportPlan))),
  );
  const tables = listDetailTables(report, options.providerLabel).map(renderTable);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>Localization report: ${mapName}</title>
<style>${renderReportStylesheet(options.colors)}</style>
</head>
<body>
<header>
<p class="label">Localization report · ${escapeHtml(options.appName)}</p>
<h1>${mapName}</h1>
<p>${escapeHtml(subtitle)}</p>
</header>
<main>
${renderStatement(describeVerdict(report), 'verdict')}
${caveats.join('\n')}
<div class="columns">${plans.join('\n')}${renderFindings(report)}</div>
${renderKeyFigures(describeKeyFigures(report))}
<div class="columns">${tables.join('\n')}</div>
</main>
</body>
</html>
`;
}

function renderStatement({ tone, title, message }: Statement, className: string): string {
  const content = `<strong>${escapeHtml(title)}.</strong> ${escapeHtml(message)}`;
  return `<p class="statement ${className}" style="--tone:var(--${tone})">${content}</p>`;
}

function renderFindings(report: SessionReport): string {
  const items = report.findings.listed.map(
    ({ title, detail }, index) =>
      `<li><b>${index + 1}</b><div><strong>${escapeHtml(title)}</strong>${renderNote(detail)}</div></li>`,
  );
  if (items.length === 0) return '';
  const list = `<ol class="findings">${items.join('\n')}</ol>`;
  return renderSection('Where it fails', list, describeUnlistedFindings(report));
}

function renderKeyFigures({ title, rows, note }: ReportTable): string {
  const cells = rows.map(
    ({ label, value }) => `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`,
  );
  return renderSection(title, `<dl>${cells.join('\n')}</dl>`, note);
}

function renderTable({ title, rows, note }: ReportTable): string {
  const tableRows = rows.map(
    ({ label, value }) =>
      `<tr><th scope="row">${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
  );
  return renderSection(title, `<table>${tableRows.join('\n')}</table>`, note);
}

function renderSection(title: string, contentHtml: string, note?: string): string {
  return `<section><h2>${escapeHtml(title)}</h2>\n${contentHtml}${renderNote(note)}</section>`;
}

function renderNote(note: string | undefined): string {
  return note === undefined ? '' : `<p class="note">${escapeHtml(note)}</p>`;
}
