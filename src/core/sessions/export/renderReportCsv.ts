import Papa from 'papaparse';

import type { Pose } from '../../geometry/pose';
import { isDrift } from '../../localization/drift';
import { TimeSlice } from '../../TimeSlice';
import { visitItems } from '../report/lists';
import type { SessionReport } from '../report/SessionReport';
import { describeVerdict } from '../report/verdict';
import type { Checkpoint, LocalizationRequest } from '../VerifySession';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** Papa Parse's own pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const WORLD_POSITION_COLUMNS = ['world_x', 'world_y', 'world_z'] as const;
const MAP_POSITION_COLUMNS = ['map_x', 'map_y', 'map_z'] as const;
const MAP_POSE_COLUMNS = [...MAP_POSITION_COLUMNS, 'map_qx', 'map_qy', 'map_qz', 'map_qw'] as const;
const COLUMNS = [
  'row_type',
  'name',
  'value',
  'elapsed_s',
  'result',
  'time_to_fix_ms',
  'sent_at',
  'latency_ms',
  'error_code',
  'deviation_m',
  'deviation_deg',
  'is_drift',
  'run_index',
  ...WORLD_POSITION_COLUMNS,
  ...MAP_POSE_COLUMNS,
] as const;

type Column = (typeof COLUMNS)[number];
type Cell = string | number | boolean | null | undefined;
type Row = Partial<Record<Column, Cell>>;

/** One table: the summary, then a row per checkpoint, then a row per request. */
export async function renderReportCsv(report: SessionReport): Promise<string> {
  const leadingRows = [...listSummaryRows(report), ...report.checkpoints.map(createCheckpointRow)];
  const lines = [COLUMNS.join(','), ...leadingRows.map(formatRow)];
  await visitItems(report.requests, new TimeSlice(), (request) => {
    lines.push(formatRow(createRequestRow(request)));
  });
  return BYTE_ORDER_MARK + lines.join(LINE_END) + LINE_END;
}

/** Numbers are passed as numbers, so that a minus sign is not escaped as a formula. */
function formatRow(row: Row): string {
  const cells = COLUMNS.map((column) => {
    const cell = row[column];
    return typeof cell === 'number' ? Math.round(cell * 1e6) / 1e6 : cell;
  });
  return Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN });
}

function listSummaryRows(report: SessionReport): Row[] {
  const { session, figures } = report;
  const consistencyEntries = figures.consistency.map(({ threshold, fraction }) => [
    `consistency_${threshold.translationM}m_${threshold.rotationDeg}deg`,
    fraction,
  ]);
  const summary: Record<string, Cell> = {
    verdict: describeVerdict(report).title,
    is_simulated: session.isSimulated,
    is_complete: session.endReason === 'completed',
    map_name: session.mapName,
    map_id: session.mapId,
    provider: session.provider,
    endpoint: session.endpoint,
    recording: session.sourceItemName,
    device_model: session.deviceModel,
    device_os: session.deviceOs,
    app_version: session.appVersion,
    started_at: session.startedAt,
    duration_s: session.durationMs / 1000,
    time_to_first_fix_ms: figures.timeToFirstFixMs,
    localized_time_fraction: figures.localizedTimeFraction,
    untested_s: figures.untestedDurationMs / 1000,
    localized_count: session.localizedCount,
    not_found_count: session.notFoundCount,
    error_count: session.errorCount,
    latency_p50_ms: figures.latencyP50Ms,
    latency_p95_ms: figures.latencyP95Ms,
    compared_fix_count: figures.comparedFixCount,
    ...Object.fromEntries(consistencyEntries),
    drift_count: figures.driftCount,
  };
  return Object.entries(summary).map(([name, value]) => ({ row_type: 'summary', name, value }));
}

function createCheckpointRow(checkpoint: Checkpoint): Row {
  return {
    row_type: 'checkpoint',
    name: checkpoint.name,
    elapsed_s: checkpoint.elapsedMs / 1000,
    result: checkpoint.result,
    time_to_fix_ms: checkpoint.timeToFixMs,
    run_index: checkpoint.runIndex,
    ...createPoseCells(WORLD_POSITION_COLUMNS, checkpoint.worldFromCamera),
  };
}

function createRequestRow(request: LocalizationRequest): Row {
  const { deviation } = request;
  return {
    row_type: 'request',
    elapsed_s: request.elapsedMs / 1000,
    result: request.result,
    sent_at: request.sentAt,
    latency_ms: request.latencyMs,
    error_code: request.errorCode,
    deviation_m: deviation?.translationM,
    deviation_deg: deviation?.rotationDeg,
    is_drift: deviation && isDrift(deviation),
    run_index: request.runIndex,
    ...createPoseCells(WORLD_POSITION_COLUMNS, request.worldFromCamera),
    ...createPoseCells(MAP_POSE_COLUMNS, request.mapFromCamera),
  };
}

function createPoseCells(columns: readonly Column[], pose: Pose | null): Row {
  return Object.fromEntries(columns.map((column, index) => [column, pose?.[index]]));
}
