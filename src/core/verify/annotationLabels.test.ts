import { createAnnotations } from '../../../test/support/geometry/createAnnotations';
import { REFERENCE_POSE } from '../../../test/support/localization/providerResponders';
import { IDENTITY_POSE } from '../geometry/pose';
import { createPinholeCamera } from '../geometry/projection';
import { projectLabels } from './annotationLabels';

const INTRINSICS = { width: 400, height: 800, fx: 100, fy: 120, cx: 150, cy: 500 };
const CAMERA = createPinholeCamera(IDENTITY_POSE, INTRINSICS);

test('positions a label at the projection of its annotation', () => {
  expect(projectLabels(createAnnotations([[1, 1, -2]]), CAMERA)).toEqual([
    { id: '0', text: 'Label 0', x: 200, y: 440 },
  ]);
});

test('positions a label as seen from the reference pose', () => {
  const camera = createPinholeCamera(REFERENCE_POSE, INTRINSICS);
  const [{ x, y }] = projectLabels(createAnnotations([[1, 1, -5]]), camera);
  // The annotation is at (0.133975, -0.104812, -2.284965) in the camera frame.
  expect([x, y]).toEqual([expect.closeTo(155.863), expect.closeTo(505.504)]);
});

test('omits the label of an annotation that is now behind the camera', () => {
  expect(projectLabels(createAnnotations([[0, 0, 2]]), CAMERA)).toEqual([]);
});
