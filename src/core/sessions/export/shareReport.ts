import dayjs from 'dayjs';

import { encodeUtf8 } from '../../text/utf8';
import type { Toolkit } from '../../Toolkit';
import type { SessionReport } from '../report/SessionReport';
import { deleteSession, listRequests } from '../sessionStorage';
import type { VerifySession } from '../VerifySession';
import { renderReportCsv } from './renderReportCsv';
import { renderReportHtml, type HtmlOptions } from './renderReportHtml';

/** Holds one numbered directory per shared file. */
const REPORT_CACHE_DIRECTORY = 'reports';
/** More than one, because a receiving app may read its file after the share sheet has closed. */
const MAX_CACHED_FILE_COUNT = 4;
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
  const requests = await listRequests(toolkit, report.session.id);
  await shareText(toolkit, report.session, 'csv', await renderReportCsv(report, requests));
}

/** Deletes the session, and the cached files, any of which may be a copy of its report. */
export async function deleteReport(toolkit: Dependencies, sessionId: string): Promise<void> {
  await toolkit.cacheFiles.deletePath(REPORT_CACHE_DIRECTORY);
  await deleteSession(toolkit, sessionId);
}

async function shareText(
  { cacheFiles, shareSheet }: Dependencies,
  session: VerifySession,
  extension: 'html' | 'csv',
  text: string,
): Promise<void> {
  const fileName = `${createFileStem(session)}.${extension}`;
  const path = `${await createCacheDirectory(cacheFiles)}/${fileName}`;
  await cacheFiles.writeFile(path, encodeUtf8(text));
  const uri = cacheFiles.getUri(path);
  await shareSheet.shareFile({ uri, fileName, mimeType: `text/${extension}` });
}

/** Deletes the oldest directories to make room for the new one. */
async function createCacheDirectory(cacheFiles: Dependencies['cacheFiles']): Promise<string> {
  const names = await cacheFiles.listDirectory(REPORT_CACHE_DIRECTORY);
  const descendingNumbers = names.map(Number).sort((first, second) => second - first);
  for (const number of descendingNumbers.slice(MAX_CACHED_FILE_COUNT - 1)) {
    await cacheFiles.deletePath(`${REPORT_CACHE_DIRECTORY}/${number}`);
  }
  const directory = `${REPORT_CACHE_DIRECTORY}/${(descendingNumbers.at(0) ?? 0) + 1}`;
  await cacheFiles.createDirectory(directory);
  return directory;
}

function createFileStem({ mapName, startedAt }: VerifySession): string {
  const shortName = [...mapName].slice(0, MAX_MAP_NAME_LENGTH).join('');
  const words = shortName.match(/[\p{L}\p{M}\p{Nd}_-]+/gu) ?? [];
  return ['Report', ...words, dayjs(startedAt).format('YYYY-MM-DD HH-mm-ss')].join(' ');
}
