import { computeAngleDeg, computeDistanceM, type Pose } from '../geometry/pose';
import { computePlanDistanceM, getPlanPoint, type PlanPoint } from '../plan/Plan';
import type { FrameRow } from '../recording/frameRows';
import type { FrameClassification } from './CaptureRoute';
import { DefectList } from './DefectList';
import { MAX_MEAN_BLUR_DEG, MotionWindow } from './MotionWindow';

const EVALUATION_INTERVAL_US = 250_000;
/** Limited tracking stores no keyframe. Images this far apart share too little. */
const MAX_LIMITED_TRACKING_DISTANCE_M = 2;
/** A phone in the hand of someone who turns on the spot moves on a circle of about this diameter. */
const STATIONARY_DISTANCE_M = 0.8;
/** Turning around at the end of a corridor stays below this. */
const MAX_STATIONARY_ROTATION_DEG = 300;
/** Smaller steps would add up the tremor of a hand. */
const MIN_ROTATION_STEP_DEG = 20;

/** The rotation since the camera arrived at `position`. */
interface StationaryRotation {
  position: PlanPoint;
  countedPose: Pose;
  totalDeg: number;
}

/** Finds the locations at which tracking or motion made a capture unusable. */
export class DefectDetector {
  readonly defects = new DefectList();

  private readonly motion = new MotionWindow();
  private lastNormal: { pose: Pose; floorIndex: number; segmentIndex: number } | null = null;
  private wasInterrupted = false;
  private rotation: StationaryRotation | null = null;
  private nextEvaluationUs = 0;

  addFrame(row: FrameRow, classification: FrameClassification, floorIndex: number): void {
    const { lastNormal } = this;
    const isSameSegment = row.segmentIndex === lastNormal?.segmentIndex;
    if (!isSameSegment) this.motion.clear();
    this.motion.addFrame(row);

    if (classification.type !== 'normal') {
      this.wasInterrupted = true;
      if (lastNormal && classification.type !== 'not_normal') {
        this.defects.addDefect(classification.type, lastNormal.pose, lastNormal.floorIndex);
      }
      return;
    }

    const { pose } = classification;
    const wasLimited = this.wasInterrupted && isSameSegment;
    if (wasLimited && computeDistanceM(lastNormal.pose, pose) > MAX_LIMITED_TRACKING_DISTANCE_M) {
      this.defects.addDefect('too_few_keyframes', lastNormal.pose, lastNormal.floorIndex);
    }
    this.wasInterrupted = false;
    this.lastNormal = { pose, floorIndex, segmentIndex: row.segmentIndex };

    if (row.timestampUs >= this.nextEvaluationUs) {
      this.nextEvaluationUs = row.timestampUs + EVALUATION_INTERVAL_US;
      this.evaluateBlur(floorIndex);
      this.evaluateRotation(pose, floorIndex);
    }
  }

  private evaluateBlur(floorIndex: number): void {
    const summary = this.motion.summarizeMotion();
    if (!summary) return;
    if (summary.meanBlurDeg > MAX_MEAN_BLUR_DEG) {
      this.defects.addDefect('blurred_stretch', summary.middlePose, floorIndex);
    } else {
      this.defects.addFaultlessPose(summary.middlePose, floorIndex);
    }
  }

  private evaluateRotation(pose: Pose, floorIndex: number): void {
    const { rotation } = this;
    const position = getPlanPoint(pose);
    if (!rotation || computePlanDistanceM(rotation.position, position) > STATIONARY_DISTANCE_M) {
      this.rotation = { position, countedPose: pose, totalDeg: 0 };
      return;
    }
    const stepDeg = computeAngleDeg(rotation.countedPose, pose);
    if (stepDeg < MIN_ROTATION_STEP_DEG) return;
    rotation.countedPose = pose;
    rotation.totalDeg += stepDeg;
    if (rotation.totalDeg > MAX_STATIONARY_ROTATION_DEG) {
      this.defects.addDefect('rotation_without_translation', pose, floorIndex);
    }
  }
}
