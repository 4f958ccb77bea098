import { computeDistanceM, type Pose } from '../geometry/pose';
import type { FrameRow } from '../recording/frameRows';
import { getNormalPose } from '../tracking/frameTracking';
import { isDiscontinuity, isTrackingLoss } from '../tracking/segments';
import type { CaptureQuality, CaptureStats } from './CaptureStats';
import { SiteCoverage } from './SiteCoverage';

/** Shorter steps would add the tracker's jitter to the path length. */
const MIN_STEP_M = 0.1;
const MIN_GOOD_NORMAL_FRACTION = 0.9;
const MIN_FAIR_NORMAL_FRACTION = 0.7;
const GOOD_SPEED_LIMIT_M_PER_S = 1;

/** How a frame counts. Only a `normal` frame adds length, time and cells. */
export type FrameClassification =
  { type: 'normal'; pose: Pose } | { type: 'tracking_loss' | 'pose_discontinuity' | 'not_normal' };

export type RouteFigures = Omit<CaptureStats, 'keyframeCount' | 'findings'>;

/** Accumulates the figures and the coverage of a capture from its frames. */
export class CaptureRoute {
  readonly coverage = new SiteCoverage();

  private previousRow: FrameRow | null = null;
  /** Where the path length last grew. Null after a pause or a frame that is not normal. */
  private countedPose: Pose | null = null;
  private pathLengthM = 0;
  private normalDurationUs = 0;
  private frameCount = 0;
  private normalFrameCount = 0;
  private trackingLossCount = 0;

  addFrame(row: FrameRow): FrameClassification {
    const previous = this.previousRow;
    const classification = classifyFrame(previous, row);
    if (!previous && classification.type !== 'normal') return classification;
    this.previousRow = row;
    this.frameCount++;
    if (classification.type === 'tracking_loss') this.trackingLossCount++;
    if (classification.type !== 'normal' || row.segmentIndex !== previous?.segmentIndex) {
      this.countedPose = null;
      this.coverage.endPath();
    } else if (this.countedPose) {
      this.normalDurationUs += row.timestampUs - previous.timestampUs;
    }
    if (classification.type === 'normal') this.addNormalPose(classification.pose);
    return classification;
  }

  getFigures(): RouteFigures {
    return {
      pathLengthM: Number(this.pathLengthM.toFixed(2)),
      coveragePct: Number(this.coverage.computeCoveragePct().toFixed(1)),
      quality: this.computeQuality(),
      frameCount: this.frameCount,
      trackingLossCount: this.trackingLossCount,
      coveredAreaM2: this.coverage.computeCoveredAreaM2(),
    };
  }

  private addNormalPose(pose: Pose): void {
    this.normalFrameCount++;
    this.countedPose ??= pose;
    const stepM = computeDistanceM(this.countedPose, pose);
    if (stepM >= MIN_STEP_M) {
      this.pathLengthM += stepM;
      this.countedPose = pose;
    }
    this.coverage.addPose(pose, this.pathLengthM);
  }

  private computeQuality(): CaptureQuality {
    const normalFraction = this.frameCount > 0 ? this.normalFrameCount / this.frameCount : 0;
    const durationS = this.normalDurationUs / 1e6;
    const speedMPerS = durationS > 0 ? this.pathLengthM / durationS : 0;
    if (normalFraction < MIN_FAIR_NORMAL_FRACTION) return 'poor';
    if (normalFraction < MIN_GOOD_NORMAL_FRACTION) return 'fair';
    return speedMPerS < GOOD_SPEED_LIMIT_M_PER_S ? 'good' : 'fair';
  }
}

function classifyFrame(previous: FrameRow | null, row: FrameRow): FrameClassification {
  if (previous && isDiscontinuity(previous, row)) return { type: 'pose_discontinuity' };
  // An untracked frame starts a segment only after a pause, so that loss occurred while paused.
  if (previous?.segmentIndex === row.segmentIndex && isTrackingLoss(previous, row)) {
    return { type: 'tracking_loss' };
  }
  const pose = getNormalPose(row);
  return pose ? { type: 'normal', pose } : { type: 'not_normal' };
}
