import type { ReplaySource } from '../../dev/replay/ReplaySource';
import { rotateCameraPose } from '../../src/core/geometry/imageRotation';
import { createPose, createRotation, type Pose, type Vector3 } from '../../src/core/geometry/pose';
import type { ArFrame } from '../../src/core/tracking/ArDevice';

export const TEST_INTRINSICS = { width: 1280, height: 720, fx: 1000, fy: 1000, cx: 642, cy: 357 };

/** The camera of a level phone in portrait. At a yaw of 0 it looks along -Z; yaw turns it left. */
export function createPortraitPose(position: Vector3, yawDeg = 0): Pose {
  return rotateCameraPose(createPose(position, createRotation([0, 1, 0], yawDeg)), -90);
}

export function createFrame(timeS: number, overrides: Partial<ArFrame> = {}): ArFrame {
  return {
    timestampUs: Math.round(timeS * 1e6),
    trackingStatus: 'normal',
    worldFromCamera: createPortraitPose([0, 0, -0.5 * timeS]),
    intrinsics: TEST_INTRINSICS,
    exposureUs: 8000,
    ...overrides,
  };
}

/**
 * A walk along -Z at 0.5 m/s, with 30 frames and 100 IMU samples a second. `overrideFrame` changes
 * single frames. Every frame has a distinct image, which has JPEG markers but cannot be decoded.
 */
export function createWalk(
  durationS: number,
  overrideFrame: (timeS: number) => Partial<ArFrame> | undefined = () => undefined,
): ReplaySource {
  const listTimesS = (rateHz: number) =>
    Array.from({ length: Math.round(durationS * rateHz) + 1 }, (_, index) => index / rateHz);
  const createSamples = (y: number) =>
    listTimesS(100).map((timeS) => ({ timestampUs: Math.round(timeS * 1e6), x: 0, y, z: 0 }));
  return {
    camera: { width: TEST_INTRINSICS.width, height: TEST_INTRINSICS.height, imageRotationDeg: 90 },
    frames: listTimesS(30).map((timeS) => createFrame(timeS, overrideFrame(timeS))),
    accelerometer: createSamples(9.81),
    gyroscope: createSamples(0),
    readImage: async (timestampUs) =>
      Uint8Array.of(0xff, 0xd8, ...new TextEncoder().encode(`image ${timestampUs}`), 0xff, 0xd9),
  };
}
