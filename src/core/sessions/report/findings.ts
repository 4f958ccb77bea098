import { computeDistanceM, computeViewDirection } from '../../geometry/pose';
import { isDrift } from '../../localization/drift';
import { formatCount } from '../../text/format';
import { hasPoseJump, isConclusive, type ComparedFix } from '../requestResults';
import type { Checkpoint, LocalizationRequest, SessionData } from '../VerifySession';
import { formatElapsedTime, formatTimeRange } from './formatValues';
import { getMiddleItem, groupConsecutive, selectLargest } from './lists';

/** Per kind. More would hide the plan under their callouts. */
const MAX_LISTED_COUNT = 8;
const MAX_NEARBY_DISTANCE_M = 3;
/** The view direction at 45° below the horizon, as of a phone that is lowered for typing. */
const MAX_DOWNWARD_VIEW_Y = -Math.SQRT1_2;

export type WalkLocation = Pick<Checkpoint, 'runIndex' | 'elapsedMs' | 'worldFromCamera'>;

/** A position at which the site did not work. */
export interface ReportFinding {
  kind: 'not_found' | 'drift' | 'checkpoint';
  title: string;
  detail: string;
  location: WalkLocation;
}

export interface ReportFindings {
  /** The worst of each kind, in time order. The plan numbers them from 1. */
  listed: ReportFinding[];
  totalCount: number;
  /** Sequences of `not_found` results without a fix between them. */
  gapCount: number;
  /** Fixes that contradict the previous fix in position or in orientation. */
  jumpCount: number;
  failedCheckpointCount: number;
}

export function selectFindings({ requests, checkpoints }: SessionData): ReportFindings {
  const gaps = groupConsecutive(
    requests.filter(isConclusive),
    (previous, next) => previous.result === next.result && previous.runIndex === next.runIndex,
  ).filter((group) => group[0].result === 'not_found');
  const jumps = requests.filter(hasPoseJump);
  const failedCheckpoints = checkpoints.filter((checkpoint) => checkpoint.result === 'failed');

  const longestGaps = selectLargest(gaps, MAX_LISTED_COUNT, (gap) => gap.length);
  const largestJumps = selectLargest(jumps, MAX_LISTED_COUNT, (fix) => fix.deviation.translationM);
  const listed = [
    ...longestGaps.map((gap) => createGapFinding(gap, checkpoints)),
    ...largestJumps.map((fix) => createJumpFinding(fix, checkpoints)),
    ...failedCheckpoints.slice(0, MAX_LISTED_COUNT).map(createCheckpointFinding),
  ];
  return {
    listed: listed.sort((first, second) => first.location.elapsedMs - second.location.elapsedMs),
    totalCount: gaps.length + jumps.length + failedCheckpoints.length,
    gapCount: gaps.length,
    jumpCount: jumps.length,
    failedCheckpointCount: failedCheckpoints.length,
  };
}

function createGapFinding(gap: LocalizationRequest[], checkpoints: Checkpoint[]): ReportFinding {
  const location = getMiddleItem(gap);
  const cause = gap.every(isCameraPointingDown) ? ', with the camera pointing down' : '';
  return {
    kind: 'not_found',
    title: `Not found${describeNearbyCheckpoint(location, checkpoints)}`,
    detail: `${formatTimeRange(gap)}, ${formatCount(gap.length, 'request')}${cause}`,
    location,
  };
}

function isCameraPointingDown({ worldFromCamera }: LocalizationRequest): boolean {
  return worldFromCamera !== null && computeViewDirection(worldFromCamera)[1] < MAX_DOWNWARD_VIEW_Y;
}

function createJumpFinding(fix: ComparedFix, checkpoints: Checkpoint[]): ReportFinding {
  const { deviation } = fix;
  const jump = isDrift(deviation)
    ? `Drift of ${deviation.translationM.toFixed(2)} m`
    : `Orientation jump of ${Math.round(deviation.rotationDeg)}°`;
  return {
    kind: 'drift',
    title: jump + describeNearbyCheckpoint(fix, checkpoints),
    detail: `At ${formatElapsedTime(fix.elapsedMs)}`,
    location: fix,
  };
}

function createCheckpointFinding(checkpoint: Checkpoint): ReportFinding {
  return {
    kind: 'checkpoint',
    title: `Checkpoint “${checkpoint.name}” failed`,
    detail: `At ${formatElapsedTime(checkpoint.elapsedMs)}`,
    location: checkpoint,
  };
}

/** Checkpoint names are the only place names that a session has. Empty if none is near. */
function describeNearbyCheckpoint(location: WalkLocation, checkpoints: Checkpoint[]): string {
  let description = '';
  let minDistanceM = MAX_NEARBY_DISTANCE_M;
  for (const { name, runIndex, worldFromCamera } of checkpoints) {
    if (runIndex !== location.runIndex || !worldFromCamera || !location.worldFromCamera) continue;
    const distanceM = computeDistanceM(worldFromCamera, location.worldFromCamera);
    if (distanceM > minDistanceM) continue;
    minDistanceM = distanceM;
    description = ` near “${name}”`;
  }
  return description;
}
