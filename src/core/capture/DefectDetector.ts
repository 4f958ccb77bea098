import { computeAngleDeg, computeDistanceM, type Pose } from '../geometry/pose';
import { getPlanPoint } from '../plan/Plan';
import type { FrameRow } from '../recording/frameRows';
import type { FrameClassification } from './CaptureRoute';
import { DefectList, isSameDirection, type CameraView } from './DefectList';
import { isNear } from './LocationIndex';
import { MAX_MEAN_BLUR_DEG, MotionWindow } from './MotionWindow';

const EVALUATION_INTERVAL_US = 250_000;
/** Images further apart share too little of the scene. */
const MAX_KEYFRAME_GAP_M = 2;
/** A phone in the hand of someone who turns on the spot moves on a circle of about this diameter. */
const STATIONARY_DISTANCE_M = 0.8;
/** Turning around at the end of a corridor stays below this. */
const MAX_STATIONARY_ROTATION_DEG = 300;
/** Smaller steps would add up the tremor of a hand. */
const MIN_ROTATION_STEP_DEG = 20;

/** The rotation since the camera arrived at `firstView`. */
interface StationaryRotation {
  firstView: CameraView;
  countedPose: Pose;
  totalDeg: number;
}

/** Finds the locations at which tracking or motion made a capture unusable. */
export class DefectDetector {
  readonly defects = new DefectList();

  private readonly motion = new MotionWindow();
  private segmentIndex = 0;
  private lastView: CameraView | null = null;
  private lastKeyframePose: Pose | null = null;
  /** Where the last keyframe was stored or the last gap was reported. */
  private gapStart: CameraView | null = null;
  private rotation: StationaryRotation | null = null;
  private nextEvaluationUs = 0;

  addFrame(row: FrameRow, classification: FrameClassification, floorIndex: number): void {
    const { timestampUs, segmentIndex } = row;
    if (segmentIndex !== this.segmentIndex) {
      this.segmentIndex = segmentIndex;
      this.rotation = null;
      this.motion.clear();
    }
    this.motion.addFrame(row);

    if (classification.type === 'normal') {
      this.addView(createView(classification.pose, floorIndex, timestampUs));
    } else if (classification.type !== 'not_normal' && this.lastView) {
      this.defects.addDefect(classification.type, this.lastView);
      // That defect also stands for the keyframes that are missing after it.
      this.gapStart = null;
    }
  }

  addKeyframe(row: FrameRow): void {
    this.lastKeyframePose = row.worldFromCamera;
    if (this.gapStart) this.gapStart = this.lastView;
  }

  private addView(view: CameraView): void {
    this.lastView = view;
    this.evaluateKeyframeGap(view);
    if (view.timestampUs < this.nextEvaluationUs) return;
    this.nextEvaluationUs = view.timestampUs + EVALUATION_INTERVAL_US;
    this.evaluateBlur(view);
    this.evaluateRotation(view);
  }

  /** The cause is limited tracking, a failing camera, or a walk into a new area during a pause. */
  private evaluateKeyframeGap(view: CameraView): void {
    this.gapStart ??= view;
    if (computeDistanceM(this.gapStart.pose, view.pose) <= MAX_KEYFRAME_GAP_M) return;
    if (this.defects.listEarlierViews(view).length === 0) {
      this.defects.addDefect('too_few_keyframes', this.gapStart);
    }
    this.gapStart = view;
  }

  private evaluateBlur({ pose, floorIndex, timestampUs }: CameraView): void {
    const { defects, lastKeyframePose } = this;
    const summary = this.motion.summarizeMotion();
    if (!summary) return;
    const view = createView(summary.middlePose, floorIndex, timestampUs);
    if (summary.meanBlurDeg > MAX_MEAN_BLUR_DEG) {
      const hasSharpImages = defects
        .listEarlierViews(view)
        .some((earlierView) => isSameDirection(earlierView, view));
      if (!hasSharpImages) defects.addDefect('blurred_stretch', view);
    } else if (lastKeyframePose && computeDistanceM(lastKeyframePose, pose) <= MAX_KEYFRAME_GAP_M) {
      defects.addUsableView(view);
    }
  }

  private evaluateRotation(view: CameraView): void {
    const { rotation } = this;
    if (!rotation || !isNear(rotation.firstView, view, STATIONARY_DISTANCE_M)) {
      this.rotation = { firstView: view, countedPose: view.pose, totalDeg: 0 };
      return;
    }
    const stepDeg = computeAngleDeg(rotation.countedPose, view.pose);
    if (stepDeg < MIN_ROTATION_STEP_DEG) return;
    rotation.countedPose = view.pose;
    rotation.totalDeg += stepDeg;
    if (rotation.totalDeg > MAX_STATIONARY_ROTATION_DEG) {
      this.defects.addDefect('rotation_without_translation', view);
    }
  }
}

function createView(pose: Pose, floorIndex: number, timestampUs: number): CameraView {
  return { floorIndex, position: getPlanPoint(pose), pose, timestampUs };
}
