import type { Vector3 } from '../../src/core/geometry/pose';
import type { ArFrame } from '../../src/core/tracking/ArDevice';
import { createPortraitPose, createWalk } from './createWalk';

/** Uniform motion. Position and yaw keep their values unless the leg names new ones. */
export interface Leg extends Partial<Pick<ArFrame, 'trackingStatus' | 'exposureUs'>> {
  durationS: number;
  to?: Vector3;
  yawDeg?: number;
}

/** A walk that starts at the origin, looking along -Z. A leg includes its last frame. */
export function createRouteWalk(legs: Leg[]) {
  const overrides: Partial<ArFrame>[] = [{ trackingStatus: legs[0].trackingStatus ?? 'normal' }];
  let start = [0, 0, 0, 0];
  for (const { durationS, to = start.slice(0, 3), yawDeg = start[3], ...fields } of legs) {
    const end = [...to, yawDeg];
    const frameCount = Math.round(durationS * 30);
    for (let index = 1; index <= frameCount; index++) {
      const [x, y, z, yaw] = start.map(
        (value, axis) => value + ((end[axis] - value) * index) / frameCount,
      );
      overrides.push({ ...fields, worldFromCamera: createPortraitPose([x, y, z], yaw) });
    }
    start = end;
  }
  return createWalk((overrides.length - 1) / 30, (timeS) => overrides[Math.round(timeS * 30)]);
}

/** Parallel lanes 3 m apart, in alternating directions, at 0.8 m/s. */
export function listLaneLegs(laneCount: number, lengthM: number): Leg[] {
  return Array.from({ length: laneCount }, (_, index): Leg[] => {
    const endZM = index % 2 === 0 ? -lengthM : 0;
    return [
      { durationS: lengthM / 0.8, to: [3 * index, 0, endZM] },
      { durationS: 5, to: [3 * index + 3, 0, endZM], yawDeg: index % 2 === 0 ? -180 : 0 },
    ];
  })
    .flat()
    .slice(0, -1);
}
