import type { ImageRotationDeg } from '../../src/core/geometry/imageRotation';
import type { ArFrame, ImuSample } from '../../src/core/tracking/ArDevice';

/** What `ReplayArDevice` plays. Every array is ordered by time, and the first frame is at 0. */
export interface ReplaySource {
  camera: { width: number; height: number; imageRotationDeg: ImageRotationDeg };
  frames: readonly ArFrame[];
  accelerometer: readonly ImuSample[];
  gyroscope: readonly ImuSample[];
  /** Resolves to null if the frame at `timestampUs` has no image. */
  readImage(timestampUs: number): Promise<Uint8Array | null>;
}

export const EMPTY_REPLAY_SOURCE: ReplaySource = {
  camera: { width: 1280, height: 720, imageRotationDeg: 90 },
  frames: [],
  accelerometer: [],
  gyroscope: [],
  readImage: async () => null,
};
