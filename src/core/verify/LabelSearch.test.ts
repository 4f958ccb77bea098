import fc from 'fast-check';

import { pointArbitrary, poseArbitrary } from '../../../test/support/geometry/arbitraries';
import { createAnnotations } from '../../../test/support/geometry/createAnnotations';
import { expectNumbersClose } from '../../../test/support/geometry/expectGeometry';
import { computeDistanceM } from '../geometry/pose';
import { createPinholeCamera } from '../geometry/projection';
import { AnnotationCluster } from './AnnotationCluster';
import { selectLabeledAnnotations } from './LabelSearch';

function isInView(camera, [x, y, z]) {
  const point = camera.projectPoint({ x, y, z });
  return point !== null && point.x >= 0 && point.x <= 400 && point.y >= 0 && point.y <= 800;
}

test.each([
  ['a building', 1],
  ['one floor', 0.05],
])('a search of %s finds the same annotations as projecting all', (_shape, heightScale) => {
  const pointsArbitrary = fc.array(pointArbitrary, { maxLength: 1500, size: 'max' });
  const focalLengthArbitrary = fc.constantFrom(100, 600, 3000);
  fc.assert(
    fc.property(poseArbitrary, pointsArbitrary, focalLengthArbitrary, (pose, cubePoints, fx) => {
      const camera = createPinholeCamera(pose, {
        width: 400,
        height: 800,
        fx,
        fy: 1.2 * fx,
        cx: 150,
        cy: 500,
      });
      const measureDistanceM = (point) => computeDistanceM(pose, point);
      const points = cubePoints
        .map(([x, y, z]) => [x, pose[1] + y * heightScale, z])
        .filter((point) => measureDistanceM(point) > 0.01);
      const expectedDistancesM = points
        .filter((point) => isInView(camera, point))
        .map(measureDistanceM)
        .sort((first, second) => first - second)
        .slice(0, 30);
      const rootCluster = new AnnotationCluster(createAnnotations(points));

      const selection = selectLabeledAnnotations(rootCluster, camera);

      expectNumbersClose(
        selection.map(({ position }) => measureDistanceM(Object.values(position))),
        expectedDistancesM,
      );
    }),
    { numRuns: 60 },
  );
});
