import { computeDistanceM, type Pose } from '../geometry/pose';
import type { ArFrame } from '../tracking/ArDevice';
import { isTracked } from '../tracking/frameTracking';
import { SegmentCounter } from '../tracking/segments';
import type { PathPoint } from './VerifySession';

const POINT_SPACING_M = 0.25;

/** Selects the camera positions that are stored as the path of one run. */
export class PathSampler {
  private readonly segmentCounter = new SegmentCounter();
  private lastSample: { segmentIndex: number; worldFromCamera: Pose } | null = null;

  constructor(private readonly runIndex: number) {}

  addPause(): void {
    this.segmentCounter.addPause();
  }

  /** Takes every frame of the run. Returns null for a frame that adds no point. */
  sampleFrame(frame: ArFrame): PathPoint | null {
    const segmentIndex = this.segmentCounter.addFrame(frame);
    const { worldFromCamera } = frame;
    if (!worldFromCamera || !isTracked(frame)) return null;
    const isNearLastSample =
      this.lastSample?.segmentIndex === segmentIndex &&
      computeDistanceM(this.lastSample.worldFromCamera, worldFromCamera) < POINT_SPACING_M;
    if (isNearLastSample) return null;
    this.lastSample = { segmentIndex, worldFromCamera };
    const [xM, yM, zM] = worldFromCamera;
    return { runIndex: this.runIndex, segmentIndex, xM, yM, zM };
  }
}
