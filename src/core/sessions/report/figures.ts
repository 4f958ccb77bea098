import { quantile } from 'simple-statistics';

import { isDrift, type Deviation } from '../../localization/drift';
import { countErrorsByCode, isConclusive } from '../requestResults';
import { RESULT_VALIDITY_MS, type LocalizationRequest, type SessionData } from '../VerifySession';

const CONSISTENCY_THRESHOLDS: Deviation[] = [
  { translationM: 0.25, rotationDeg: 2 },
  { translationM: 0.5, rotationDeg: 5 },
  { translationM: 5, rotationDeg: 10 },
];

/** A figure is null if the session has no data for it. Fractions are from 0 to 1. */
export interface ReportFigures {
  timeToFirstFixMs: number | null;
  localizedTimeFraction: number | null;
  /** The time beyond `RESULT_VALIDITY_MS` after the last conclusive result, or after the start. */
  untestedDurationMs: number;
  latencyP50Ms: number | null;
  latencyP95Ms: number | null;
  /** The fixes that an earlier fix predicts. Consistency and drift are measured on these. */
  comparedFixCount: number;
  consistency: { threshold: Deviation; fraction: number | null }[];
  driftCount: number | null;
  errorCountByCode: Map<string, number>;
}

export function computeFigures({ session, requests }: SessionData): ReportFigures {
  const conclusiveRequests = requests.filter(isConclusive);
  const latenciesMs = conclusiveRequests.map((request) => request.latencyMs);
  const hasResults = conclusiveRequests.length > 0;
  const firstFix = requests.find((request) => request.result === 'localized');
  const deviations = requests.map((request) => request.deviation).filter((value) => value !== null);
  return {
    timeToFirstFixMs: firstFix ? firstFix.elapsedMs + firstFix.latencyMs : null,
    localizedTimeFraction: hasResults
      ? computeFraction(session.localizedDurationMs, session.durationMs)
      : null,
    untestedDurationMs: computeUntestedDurationMs(conclusiveRequests, session.durationMs),
    latencyP50Ms: hasResults ? quantile(latenciesMs, 0.5) : null,
    latencyP95Ms: hasResults ? quantile(latenciesMs, 0.95) : null,
    comparedFixCount: deviations.length,
    consistency: CONSISTENCY_THRESHOLDS.map((threshold) => {
      const withinCount = deviations.filter((deviation) => isWithin(deviation, threshold)).length;
      return { threshold, fraction: computeFraction(withinCount, deviations.length) };
    }),
    driftCount: deviations.length > 0 ? deviations.filter(isDrift).length : null,
    errorCountByCode: countErrorsByCode(requests),
  };
}

function computeUntestedDurationMs(
  conclusiveRequests: LocalizationRequest[],
  durationMs: number,
): number {
  let untestedDurationMs = 0;
  let startMs = 0;
  for (const endMs of [...conclusiveRequests.map((request) => request.elapsedMs), durationMs]) {
    untestedDurationMs += Math.max(0, endMs - startMs - RESULT_VALIDITY_MS);
    startMs = endMs;
  }
  return untestedDurationMs;
}

function computeFraction(part: number, total: number): number | null {
  return total > 0 ? part / total : null;
}

function isWithin(deviation: Deviation, threshold: Deviation): boolean {
  return (
    deviation.translationM <= threshold.translationM &&
    deviation.rotationDeg <= threshold.rotationDeg
  );
}
