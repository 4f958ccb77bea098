import fc from 'fast-check';
import Papa from 'papaparse';
import { parse } from 'parse5';

import { renderReportCsv } from '../../../src/core/sessions/export/renderReportCsv';
import { renderReportHtml } from '../../../src/core/sessions/export/renderReportHtml';
import { deleteReport, shareReportAsCsv } from '../../../src/core/sessions/export/shareReport';
import { loadReport } from '../../../src/core/sessions/report/SessionReport';
import { openToolkit } from '../../../src/core/Toolkit';
import { createTestServices } from '../../support/createTestServices';
import {
  createFix,
  createTestReport,
  FIRST_FIX,
  HTML_OPTIONS,
  NOT_FOUND,
  storeSession,
  TIMEOUT,
} from '../../support/sessions/storedSessions';

jest.useFakeTimers();

const REQUESTS = [FIRST_FIX, NOT_FOUND, TIMEOUT, createFix(0.75, 1)];

/** A report with `text` in every field that a user, a recording or a service controls. */
async function createReportWithText(text: string) {
  const report = await createTestReport({
    mapName: text,
    requests: [FIRST_FIX, NOT_FOUND, { result: text }],
    checkpoints: [{ name: text, timeToFixMs: null }],
  });
  const fields = { mapId: text, endpoint: text, sourceItemName: text, deviceModel: text };
  return { ...report, session: { ...report.session, ...fields } };
}

function listNodes(node) {
  return [node, ...(node.childNodes ?? []).flatMap(listNodes)];
}

function parseHtml(report) {
  const nodes = listNodes(parse(renderReportHtml(report, HTML_OPTIONS)));
  return {
    tagNames: nodes.flatMap((node) => node.tagName ?? []),
    attributeNames: nodes.flatMap((node) => node.attrs ?? []).map(({ name }) => name),
    texts: nodes.flatMap((node) => node.value ?? []),
  };
}

async function parseCsv(report) {
  const { data } = Papa.parse(await renderReportCsv(report), {
    header: true,
    skipEmptyLines: true,
  });
  const selectRows = (rowType) => data.filter((row) => row.row_type === rowType);
  return {
    cells: data.flatMap(Object.values),
    summary: Object.fromEntries(selectRows('summary').map((row) => [row.name, row.value])),
    checkpoints: selectRows('checkpoint'),
    requests: selectRows('request'),
  };
}

describe('the HTML file', () => {
  test.each(['<script>', '</title><b>', '" onload="x', '&lt;'])(
    'keeps %s as text',
    async (text) => {
      const expected = parseHtml(await createReportWithText('plain'));
      const actual = parseHtml(await createReportWithText(text));
      expect(actual.tagNames).toEqual(expected.tagNames);
      expect(actual.attributeNames).toEqual(expected.attributeNames);
      expect(actual.texts).toEqual(expected.texts.map((value) => value.replaceAll('plain', text)));
    },
  );

  test('has no script and refers to no other file', async () => {
    const html = renderReportHtml(await createTestReport({ requests: REQUESTS }), HTML_OPTIONS);
    expect(html).not.toMatch(/<script|<link|src=|href=|url\(|@import/);
  });

  test('has the plan', async () => {
    const { tagNames } = parseHtml(await createTestReport({ requests: REQUESTS }));
    expect(tagNames).toContain('svg');
  });

  test('has the verdict, the findings and the figures in that order', async () => {
    const { texts } = parseHtml(await createTestReport({ requests: REQUESTS }));
    expect(texts.join('|')).toMatch(
      /Localized, with 2 problems.*Drift of 0.75 m.*Latency p50\|400 ms/s,
    );
  });
});

describe('the CSV file', () => {
  test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1+1', '=1+1\n2'])(
    'keeps the formula %j as text',
    async (formula) => {
      const { cells } = await parseCsv(await createReportWithText(formula));
      expect(cells.filter((cell) => cell.includes(formula))).toEqual(Array(7).fill(`'${formula}`));
    },
  );

  test('keeps any other name unchanged', async () => {
    const report = await createTestReport();
    const names = fc.string({ unit: 'binary' }).map((suffix) => `<script>,"ö\n${suffix}`);
    await fc.assert(
      fc.asyncProperty(names, async (mapName) => {
        const { summary } = await parseCsv({ ...report, session: { ...report.session, mapName } });
        expect(summary.map_name).toBe(mapName);
      }),
    );
  });

  test('starts with a byte order mark', async () => {
    expect(await renderReportCsv(await createTestReport())).toMatch(/^\uFEFFrow_type,/);
  });

  test('has a row per request, with negative coordinates as numbers', async () => {
    const { requests } = await parseCsv(await createTestReport({ requests: REQUESTS }));
    expect(requests).toMatchObject([
      { elapsed_s: '0', result: 'localized', world_z: '0', map_x: '-0.5', deviation_m: '' },
      { elapsed_s: '2', result: 'not_found', world_z: '-1', map_x: '', latency_ms: '400' },
      { elapsed_s: '4', result: 'error', world_z: '-2', error_code: 'timeout' },
      { elapsed_s: '6', result: 'localized', deviation_m: '0.75', is_drift: 'true' },
    ]);
  });

  test('has a row per checkpoint', async () => {
    const report = await createTestReport({ checkpoints: [{ name: 'Door', timeToFixMs: 500 }] });
    expect((await parseCsv(report)).checkpoints).toMatchObject([
      { name: 'Door', result: 'passed', elapsed_s: '1.5', time_to_fix_ms: '500', world_z: '-1' },
    ]);
  });

  test('has the figures of the report', async () => {
    const requests = [...REQUESTS, createFix(0, 6)];
    const { summary } = await parseCsv(await createTestReport({ requests }));
    expect(summary).toMatchObject({
      duration_s: '8',
      time_to_first_fix_ms: '400',
      localized_time_fraction: '0.25',
      untested_s: '0',
      not_found_count: '1',
      error_count: '1',
      'consistency_0.5m_5deg': '0',
      consistency_5m_10deg: '1',
      drift_count: '1',
    });
  });
});

describe('a shared file', () => {
  async function shareSession(mapName: string) {
    const services = createTestServices();
    const toolkit = await openToolkit(services);
    const sessionId = await storeSession(toolkit, { mapName });
    await shareReportAsCsv(toolkit, await loadReport(toolkit, sessionId));
    return { toolkit, sessionId, fileName: services.shareSheet.sharedFiles[0].fileName };
  }

  test('is named after the words of the map name and the start time', async () => {
    jest.setSystemTime(new Date(2027, 2, 4, 15, 6, 7));
    const { fileName } = await shareSession('../Halle 3: Süd/東');
    expect(fileName).toBe('Report Halle 3 Süd 東 2027-03-04 15-06-07.csv');
  });

  test('has a name of at most 255 bytes', async () => {
    const { fileName } = await shareSession('𠮷'.repeat(200));
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });

  test('is deleted with its report', async () => {
    const { toolkit, sessionId } = await shareSession('Lobby');
    expect(await toolkit.cacheFiles.listDirectory('reports')).toHaveLength(1);
    await deleteReport(toolkit, sessionId);
    expect(await toolkit.cacheFiles.listDirectory('reports')).toEqual([]);
  });
});
