import { UserFacingError } from '../errors';
import { getPlanPoint, type Plan, type PlanMarker } from '../plan/Plan';
import { formatTimeRange } from '../sessions/report/formatValues';
import { getMiddleItem, groupConsecutive, selectLargest } from '../sessions/report/lists';
import { loadReport, type SessionReport } from '../sessions/report/SessionReport';
import { SIMULATION_CAVEAT, type Statement } from '../sessions/report/verdict';
import { isConclusive } from '../sessions/requestResults';
import type { LocalizationRequest, VerifySession } from '../sessions/VerifySession';
import { formatCount } from '../text/format';
import { TimeSlice } from '../TimeSlice';
import type { Toolkit } from '../Toolkit';

const MAX_LISTED_CHANGE_COUNT = 20;

export const TEST_NAMES = ['A', 'B'] as const;

type TestName = (typeof TEST_NAMES)[number];
type CountByTest = Record<TestName, number>;

/** Two map tests of one recording. */
export interface Comparison {
  reports: [a: SessionReport, b: SessionReport];
  /** Each test's results, with the changed positions marked and numbered. */
  plans: [a: Plan, b: Plan];
  verdict: Statement;
  caveats: Statement[];
  /** The longest sequences of images whose result changed in one direction, in time order. */
  listedChanges: { title: string; detail: string }[];
  changeCount: number;
}

/** An image that has a conclusive result in both tests. */
interface RequestPair extends Pick<LocalizationRequest, 'elapsedMs' | 'worldFromCamera'> {
  /** The only test that localized the image. Null if the results are equal. */
  localizedOnlyIn: TestName | null;
}

export async function loadComparison(
  toolkit: Pick<Toolkit, 'database'>,
  sessionIdA: string,
  sessionIdB: string,
): Promise<Comparison> {
  const timeSlice = new TimeSlice();
  const reportA = await loadReport(toolkit, sessionIdA, timeSlice);
  const reportB = await loadReport(toolkit, sessionIdB, timeSlice);
  await timeSlice.yieldIfExpired();
  const { sourceItemId } = reportA.session;
  if (sourceItemId === null || sourceItemId !== reportB.session.sourceItemId) {
    throw new UserFacingError('Only two tests of the same recording can be compared.');
  }
  const pairs = pairRequests(
    reportA.requests.filter(isConclusive),
    reportB.requests.filter(isConclusive),
  );
  const changes = groupConsecutive(
    pairs,
    (previous, next) => previous.localizedOnlyIn === next.localizedOnlyIn,
  ).filter((group) => group[0].localizedOnlyIn !== null);
  const longestChanges = selectLargest(changes, MAX_LISTED_CHANGE_COUNT, (change) => change.length);
  const unpairedCount = Math.max(reportA.requests.length, reportB.requests.length) - pairs.length;
  const driftCounts = { A: reportA.figures.driftCount ?? 0, B: reportB.figures.driftCount ?? 0 };
  return {
    reports: [reportA, reportB],
    plans: createComparisonPlans(reportA, reportB, listChangeMarkers(changes, longestChanges)),
    verdict: describePairs(pairs, unpairedCount, driftCounts),
    caveats: listComparisonCaveats([reportA.session, reportB.session]),
    listedChanges: longestChanges.map((change) => ({
      title: `Only ${change[0].localizedOnlyIn} localized`,
      detail: `${formatTimeRange(change)}, ${formatCount(change.length, 'image')}`,
    })),
    changeCount: changes.length,
  };
}

function pairRequests(
  requestsA: LocalizationRequest[],
  requestsB: LocalizationRequest[],
): RequestPair[] {
  const resultsA = new Map(requestsA.map((request) => [request.frameTimestampUs, request.result]));
  const pairs: RequestPair[] = [];
  for (const { frameTimestampUs, result: resultB, elapsedMs, worldFromCamera } of requestsB) {
    const resultA = resultsA.get(frameTimestampUs);
    if (resultA === undefined) continue;
    const localizedTest = resultA === 'localized' ? 'A' : 'B';
    const localizedOnlyIn = resultA === resultB ? null : localizedTest;
    pairs.push({ elapsedMs, worldFromCamera, localizedOnlyIn });
  }
  return pairs;
}

function listChangeMarkers(
  changes: RequestPair[][],
  numberedChanges: RequestPair[][],
): PlanMarker[] {
  return [
    ...numberedChanges.flatMap((change, index) => markPair(getMiddleItem(change), `${index + 1}`)),
    ...changes.flat().flatMap((pair) => markPair(pair)),
  ];
}

function markPair({ worldFromCamera }: RequestPair, label?: string): PlanMarker[] {
  if (!worldFromCamera) return [];
  return [{ kind: 'changed', position: getPlanPoint(worldFromCamera), label }];
}

/** Both plans have the longer path, so their scale is the same even if a test is incomplete. */
function createComparisonPlans(
  reportA: SessionReport,
  reportB: SessionReport,
  changeMarkers: PlanMarker[],
): Comparison['plans'] {
  const longerReport = reportA.requests.length > reportB.requests.length ? reportA : reportB;
  const { paths } = getPlan(longerReport);
  return [
    { paths, markers: [...changeMarkers, ...listUnlabeledMarkers(reportA)] },
    { paths, markers: [...changeMarkers, ...listUnlabeledMarkers(reportB)] },
  ];
}

function listUnlabeledMarkers(report: SessionReport): PlanMarker[] {
  return getPlan(report).markers.filter((marker) => marker.label === undefined);
}

/** A recording has one world frame, so its report has at most one plan. */
function getPlan(report: SessionReport): Plan {
  return report.plans.at(0)?.plan ?? { paths: [], markers: [] };
}

function listComparisonCaveats(sessions: VerifySession[]): Statement[] {
  const caveats = sessions.some((session) => session.isSimulated) ? [SIMULATION_CAVEAT] : [];
  sessions.forEach(({ endReason }, index) => {
    if (endReason === 'completed') return;
    const message = 'Its figures cover only a part of the recording.';
    caveats.push({ tone: 'warning', title: `Test ${TEST_NAMES[index]} is incomplete`, message });
  });
  return caveats;
}

function describePairs(
  pairs: RequestPair[],
  unpairedCount: number,
  driftCounts: CountByTest,
): Statement {
  if (pairs.length === 0) {
    const message = 'No image was answered in both tests.';
    return { tone: 'warning', title: 'Nothing to compare', message };
  }
  const onlyACount = pairs.filter((pair) => pair.localizedOnlyIn === 'A').length;
  const onlyBCount = pairs.filter((pair) => pair.localizedOnlyIn === 'B').length;
  const changes =
    onlyACount + onlyBCount === 0
      ? 'none has a different result'
      : `${onlyACount} localized only in A and ${onlyBCount} only in B`;
  const counts = `Of ${formatCount(pairs.length, 'image')} answered in both tests, ${changes}.`;
  const exclusion = ` Not compared: ${formatCount(unpairedCount, 'image')} with an error or not sent in one test.`;
  return {
    tone: 'primary',
    title: describeDifference(onlyACount, onlyBCount, driftCounts),
    message: unpairedCount > 0 ? counts + exclusion : counts,
  };
}

function describeDifference(
  onlyACount: number,
  onlyBCount: number,
  driftCounts: CountByTest,
): string {
  if (onlyACount === onlyBCount) {
    return onlyACount === 0 ? 'No result changed' : 'Equally many fixes, in different places';
  }
  const difference = formatCount(Math.abs(onlyBCount - onlyACount), 'more image');
  const testName = onlyBCount > onlyACount ? 'B' : 'A';
  const title = `${testName} localized ${difference}`;
  // A service that returns wrong poses also localizes more images.
  const extraDriftCount = driftCounts[testName] - Math.min(driftCounts.A, driftCounts.B);
  if (extraDriftCount === 0) return title;
  return `${title}, but has ${formatCount(extraDriftCount, 'more drift event')}`;
}
