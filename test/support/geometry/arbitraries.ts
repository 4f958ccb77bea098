import fc from 'fast-check';

import { createPose } from '../../../src/core/geometry/pose';

const createRangeArbitrary = (limit: number) =>
  fc.integer({ min: -1e6, max: 1e6 }).map((value) => (value / 1e6) * limit);

const coordinateM = createRangeArbitrary(50);
const component = createRangeArbitrary(1);

export const pointArbitrary = fc.tuple(coordinateM, coordinateM, coordinateM);

const rotationArbitrary = fc
  .tuple(component, component, component, component)
  .filter((rotation) => Math.hypot(...rotation) > 0.1);

export const poseArbitrary = fc
  .tuple(pointArbitrary, rotationArbitrary)
  .map(([position, rotation]) => createPose(position, rotation));

const sortedCoordinatesArbitrary = pointArbitrary.map((coordinatesM) =>
  [...coordinatesM].sort((first, second) => first - second),
);

export const pointInBoxArbitrary = fc
  .tuple(sortedCoordinatesArbitrary, sortedCoordinatesArbitrary, sortedCoordinatesArbitrary)
  .map(([x, y, z]) => {
    const [min, point, max] = [0, 1, 2].map((rank) => ({ x: x[rank], y: y[rank], z: z[rank] }));
    return { point, box: { min, max } };
  });
