import dayjs from 'dayjs';

import { encodeUtf8 } from '../../text/utf8';
import type { Toolkit } from '../../Toolkit';
import type { SessionReport } from '../report/SessionReport';
import { deleteSession } from '../sessionStorage';
import type { VerifySession } from '../VerifySession';
import { renderReportCsv } from './renderReportCsv';
import { renderReportHtml, type HtmlOptions } from './renderReportHtml';

/** In code points. It keeps a file name within 255 bytes. */
const MAX_MAP_NAME_LENGTH = 48;

type Dependencies = Pick<Toolkit, 'database' | 'cacheFiles' | 'shareSheet'>;

export async function shareReportAsHtml(
  toolkit: Dependencies,
  report: SessionReport,
  options: HtmlOptions,
): Promise<void> {
  await shareText(toolkit, report.session, 'html', renderReportHtml(report, options));
}

export async function shareReportAsCsv(
  toolkit: Dependencies,
  report: SessionReport,
): Promise<void> {
  await shareText(toolkit, report.session, 'csv', await renderReportCsv(report));
}

/** Deletes the session and the files that were shared from it. */
export async function deleteReport(toolkit: Dependencies, sessionId: string): Promise<void> {
  await toolkit.cacheFiles.deletePath(getCacheDirectory(sessionId));
  await deleteSession(toolkit, sessionId);
}

/** The file stays in the cache, because a receiving app may read it after the sheet has closed. */
async function shareText(
  { cacheFiles, shareSheet }: Dependencies,
  session: VerifySession,
  extension: 'html' | 'csv',
  text: string,
): Promise<void> {
  const directory = getCacheDirectory(session.id);
  const fileName = `${createFileStem(session)}.${extension}`;
  const path = `${directory}/${fileName}`;
  await cacheFiles.createDirectory(directory);
  await cacheFiles.writeFile(path, encodeUtf8(text));
  const uri = cacheFiles.getUri(path);
  await shareSheet.shareFile({ uri, fileName, mimeType: `text/${extension}` });
}

function getCacheDirectory(sessionId: string): string {
  return `reports/${sessionId}`;
}

function createFileStem({ mapName, startedAt }: VerifySession): string {
  const shortName = [...mapName].slice(0, MAX_MAP_NAME_LENGTH).join('');
  const words = shortName.match(/[\p{L}\p{M}\p{Nd}_-]+/gu) ?? [];
  return ['Report', ...words, dayjs(startedAt).format('YYYY-MM-DD HH-mm-ss')].join(' ');
}
