import { formatCount } from '../../text/format';
import type { SessionEndReason, VerifySession } from '../VerifySession';
import { formatElapsedTime, formatPercentage } from './formatValues';
import type { SessionReport } from './SessionReport';

/** A full pass allows no more untested time than either limit. */
const MAX_UNTESTED_FRACTION = 0.1;
const MAX_UNTESTED_MS = 60_000;

const MIN_REPORTED_UNTESTED_MS = 1000;

export interface Statement {
  tone: 'primary' | 'success' | 'warning' | 'danger';
  title: string;
  message: string;
}

export const SIMULATION_CAVEAT: Statement = {
  tone: 'warning',
  title: 'Simulated camera or service',
  message: 'This is not evidence of a real site.',
};

const INCOMPLETE_CAUSES: Record<Exclude<SessionEndReason, 'completed'>, string> = {
  canceled: 'The test was stopped before its last image.',
  unauthorized: 'The test stopped because the service rejected the credentials.',
  repeated_errors: 'The test stopped after repeated errors.',
  internal_error: 'The test stopped because the recording could not be read.',
};

/** Whether the site localizes. Errors count neither for nor against the map. */
export function describeVerdict(report: SessionReport): Statement {
  const { localizedCount, notFoundCount, errorCount } = report.session;
  if (localizedCount + notFoundCount === 0) {
    const message =
      errorCount === 0
        ? 'No request was answered. Localization needs a connection and normal tracking.'
        : 'Every request ended in an error, so this says nothing about the map.';
    return { tone: 'primary', title: 'No result', message };
  }
  const answeredRequests = formatCount(localizedCount + notFoundCount, 'answered request');
  const localizedTime = formatPercentage(report.figures.localizedTimeFraction);
  const sentences = [
    `${localizedCount} of ${answeredRequests} gave a fix.`,
    localizedCount === 0 && 'Check that the map ID belongs to this site.',
    localizedCount > 0 && `Fixes confirm localization for ${localizedTime} of the time.`,
    localizedCount > 0 && describeFindingCounts(report),
    describeUntestedTime(report),
  ];
  return { ...gradeSession(report), message: sentences.filter(Boolean).join(' ') };
}

/** What a reader must know before relying on the verdict. */
export function listCaveats({ isSimulated, endReason }: VerifySession): Statement[] {
  const caveats = isSimulated ? [SIMULATION_CAVEAT] : [];
  if (endReason !== 'completed') {
    const cause = endReason ? INCOMPLETE_CAUSES[endReason] : 'The session did not end normally.';
    const message = `${cause} This report covers only the part before that.`;
    caveats.push({ tone: 'warning', title: 'Incomplete', message });
  }
  return caveats;
}

function gradeSession({ session, figures, findings }: SessionReport): Omit<Statement, 'message'> {
  const { localizedCount, notFoundCount, errorCount, durationMs } = session;
  const { untestedDurationMs } = figures;
  const testedDurationMs = durationMs - untestedDurationMs;
  if (localizedCount === 0) return { tone: 'danger', title: 'Did not localize' };
  // Verify sends five times as many requests while it has no fix, so counts alone would be unfair.
  if (notFoundCount > localizedCount && session.localizedDurationMs < testedDurationMs / 2) {
    return { tone: 'danger', title: 'Mostly did not localize' };
  }
  if (findings.totalCount > 0) {
    const title = `Localized, with ${formatCount(findings.totalCount, 'problem')}`;
    return { tone: 'warning', title };
  }
  if (figures.comparedFixCount === 0 || errorCount > localizedCount) {
    return { tone: 'primary', title: 'Localized, but too little data to judge' };
  }
  if (session.endReason !== 'completed') {
    return { tone: 'primary', title: 'Localized, but ended early' };
  }
  if (untestedDurationMs > Math.min(MAX_UNTESTED_FRACTION * durationMs, MAX_UNTESTED_MS)) {
    return { tone: 'primary', title: 'Localized, but only partly tested' };
  }
  return { tone: 'success', title: 'Localized wherever it was tested' };
}

function describeUntestedTime({ session, figures }: SessionReport): string {
  if (figures.untestedDurationMs < MIN_REPORTED_UNTESTED_MS) return '';
  const untestedTime = formatElapsedTime(figures.untestedDurationMs);
  return `Not tested: ${untestedTime} of ${formatElapsedTime(session.durationMs)}.`;
}

function describeFindingCounts({ figures, findings }: SessionReport): string {
  const { gapCount, jumpCount, failedCheckpointCount } = findings;
  const driftCount = figures.driftCount ?? 0;
  const counts = [
    gapCount > 0 && `not found on ${formatCount(gapCount, 'part')} of the walk`,
    driftCount > 0 && formatCount(driftCount, 'drift event'),
    jumpCount > driftCount && formatCount(jumpCount - driftCount, 'orientation jump'),
    failedCheckpointCount > 0 && formatCount(failedCheckpointCount, 'failed checkpoint'),
  ].filter(Boolean);
  return counts.length > 0 ? `Problems: ${counts.join(', ')}.` : '';
}
