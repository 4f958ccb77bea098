import dayjs from 'dayjs';

import { DRIFT_THRESHOLD_M } from '../../localization/drift';
import { formatDateTime } from '../../text/format';
import {
  RESULT_VALIDITY_MS,
  CHECKPOINT_TIMEOUT_MS,
  type Checkpoint,
  type VerifySession,
} from '../VerifySession';
import {
  formatElapsedTime,
  formatMilliseconds,
  formatPercentage,
  formatSeconds,
  NO_DATA,
} from './formatValues';
import type { ReportPlan } from './plans';
import type { SessionReport } from './SessionReport';

/** The texts that the report screen, the comparison and the HTML file share. */
export interface ReportTable {
  title: string;
  rows: { label: string; value: string }[];
  note?: string;
}

export function describeKeyFigures({ session, figures }: SessionReport): ReportTable {
  return {
    title: 'Figures',
    rows: [
      { label: 'Time to first fix', value: formatSeconds(figures.timeToFirstFixMs) },
      { label: 'Time localized', value: formatPercentage(figures.localizedTimeFraction) },
      { label: 'Latency p50', value: formatMilliseconds(figures.latencyP50Ms) },
      { label: 'Latency p95', value: formatMilliseconds(figures.latencyP95Ms) },
      { label: 'Drift events', value: String(figures.driftCount ?? NO_DATA) },
      { label: 'Duration', value: formatElapsedTime(session.durationMs) },
    ],
    note:
      'A fix is a position that the service found in the map. Each fix counts as time localized ' +
      `for up to ${RESULT_VALIDITY_MS / 1000} s, unless the next answer is “not found” or contradicts it. Drift is a fix ` +
      `more than ${DRIFT_THRESHOLD_M} m from where tracking expected it; either of them can be wrong.` +
      (figures.driftCount === null ? ' Measuring drift takes two fixes.' : ''),
  };
}

export function describeRequests({ session, figures }: SessionReport): ReportTable {
  const errorCounts = Array.from(figures.errorCountByCode, ([code, count]) => `${count} × ${code}`);
  const errorNote =
    `Errors (${errorCounts.join(', ')}) are requests that got no answer about the map. ` +
    'They are not failures of the map, but can delay the first fix and lower the time localized.';
  const untestedNote =
    `The walk is not tested from ${RESULT_VALIDITY_MS / 1000} s after an answer until the next one. ` +
    'Requests need a connection and normal tracking.';
  const notes = [
    session.errorCount > 0 && errorNote,
    figures.untestedDurationMs > 0 && untestedNote,
  ].filter(Boolean);
  return {
    title: 'Requests',
    rows: [
      { label: 'Localized', value: String(session.localizedCount) },
      { label: 'Not found', value: String(session.notFoundCount) },
      { label: 'Errors', value: String(session.errorCount) },
      { label: 'Time not tested', value: formatElapsedTime(figures.untestedDurationMs) },
    ],
    note: notes.length > 0 ? notes.join(' ') : undefined,
  };
}

export function describeConsistency({ figures }: SessionReport): ReportTable {
  const thresholdRows = figures.consistency.map(({ threshold, fraction }) => ({
    label: `Within ${threshold.translationM} m, ${threshold.rotationDeg}°`,
    value: formatPercentage(fraction),
  }));
  return {
    title: 'Consistency',
    rows: [...thresholdRows, { label: 'Fixes compared', value: String(figures.comparedFixCount) }],
    note:
      'How well each fix agrees with the previous fix and the phone’s tracking since then. ' +
      'This is not accuracy: no position was surveyed.',
  };
}

/** The tables below the key figures. */
export function listDetailTables(report: SessionReport, providerLabel: string): ReportTable[] {
  const tables = [
    describeCheckpoints(report.checkpoints),
    describeRequests(report),
    describeConsistency(report),
    describeSession(report.session, providerLabel),
  ];
  return tables.filter((table) => table.rows.length > 0);
}

/** Undefined if every finding is listed. */
export function describeUnlistedFindings({ findings }: SessionReport): string | undefined {
  const { listed, totalCount } = findings;
  if (listed.length === totalCount) return undefined;
  return `These are the worst ${listed.length} of ${totalCount}. The plan and the CSV have all.`;
}

export function describePlan({ plans }: SessionReport, { runIndices }: ReportPlan): string {
  if (runIndices.length > 1) {
    return `Seen from above. The camera restarted; fixes align these ${runIndices.length} parts.`;
  }
  if (plans.length === 1) return 'Seen from above, with each request’s result.';
  return (
    `Part ${runIndices[0] + 1} of the walk, seen from above. ` +
    'The camera restarted, and no fix relates this part to the others.'
  );
}

function describeCheckpoints(checkpoints: Checkpoint[]): ReportTable {
  const hasInconclusive = checkpoints.some((checkpoint) => checkpoint.result === 'inconclusive');
  return {
    title: 'Checkpoints',
    rows: checkpoints.map((checkpoint) => ({
      label: checkpoint.name,
      value: describeCheckpointResult(checkpoint),
    })),
    note:
      `The time to a new fix at a named spot. No fix in ${CHECKPOINT_TIMEOUT_MS / 1000} s is a failure.` +
      (hasInconclusive ? ' “No answer” means that no request was answered in that time.' : ''),
  };
}

function describeCheckpointResult({ result, timeToFixMs }: Checkpoint): string {
  if (result === 'passed') return `Passed in ${formatSeconds(timeToFixMs)}`;
  return result === 'failed' ? 'Failed' : 'No answer';
}

function describeSession(session: VerifySession, providerLabel: string): ReportTable {
  const { startedAt, sourceItemName } = session;
  const utcOffset = dayjs(startedAt).format('[UTC]Z');
  return {
    title: 'Map and device',
    rows: [
      { label: 'Map', value: session.mapName },
      { label: 'Map ID', value: session.mapId },
      { label: 'Provider', value: providerLabel },
      { label: 'Endpoint', value: session.endpoint },
      { label: 'Tested', value: `${formatDateTime(startedAt)} ${utcOffset}` },
      { label: 'Images from', value: sourceItemName ?? 'Live camera' },
      { label: 'Device', value: `${session.deviceModel}, ${session.deviceOs}` },
      { label: 'App version', value: session.appVersion },
    ],
  };
}
