import { composePoses, invertPose, type Pose } from '../../geometry/pose';
import { computeMapFromWorld, type LocalizationFix } from '../../localization/drift';
import type { LocalizationRequest } from '../VerifySession';

/** The displacement of a point at a distance of 6 m. */
const ERROR_M_PER_DEG = 0.1;

/**
 * Returns `planFromWorld` for each run that has a fix. The map frame only relates the runs: it need
 * not be aligned with gravity, so the plan frame is the world frame of the first of them.
 */
export function alignRuns(requests: LocalizationRequest[]): Map<number, Pose> {
  const planFromWorldByRun = new Map<number, Pose>();
  let planFromMap: Pose | null = null;
  for (const [runIndex, fix] of selectFixByRun(requests)) {
    const mapFromWorld = computeMapFromWorld(fix);
    planFromMap ??= invertPose(mapFromWorld);
    planFromWorldByRun.set(runIndex, composePoses(planFromMap, mapFromWorld));
  }
  return planFromWorldByRun;
}

/** Prefers the fix that agrees best with its predecessor, because a false fix would move the run. */
function selectFixByRun(requests: LocalizationRequest[]): Map<number, LocalizationFix> {
  const fixByRun = new Map<number, LocalizationFix & { errorM: number }>();
  for (const { runIndex, worldFromCamera, mapFromCamera, deviation } of requests) {
    if (!worldFromCamera || !mapFromCamera) continue;
    const errorM = deviation
      ? deviation.translationM + deviation.rotationDeg * ERROR_M_PER_DEG
      : Infinity;
    const bestFix = fixByRun.get(runIndex);
    if (bestFix && bestFix.errorM <= errorM) continue;
    fixByRun.set(runIndex, { worldFromCamera, mapFromCamera, errorM });
  }
  return fixByRun;
}
