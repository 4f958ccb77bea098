import fc from 'fast-check';

import { IDENTITY_POSE } from './pose';
import { createPinholeCamera, createViewCamera } from './projection';

const intrinsics = { width: 1920, height: 1440, fx: 1500, fy: 1500, cx: 950, cy: 710 };
const sensorCamera = createPinholeCamera(IDENTITY_POSE, intrinsics);

test('projects a point that is up and right of the axis', () => {
  expect(sensorCamera.projectPoint({ x: 0.3, y: 0.2, z: -2 })).toEqual({
    x: 1175,
    y: 560,
    depthM: 2,
  });
});

test('does not project a point behind the camera', () => {
  expect(sensorCamera.projectPoint({ x: 0, y: 0, z: 2 })).toBeNull();
});

test('a portrait view shows a sensor pixel rotated clockwise about the image center', () => {
  const viewCamera = createViewCamera(IDENTITY_POSE, intrinsics, 90, { width: 390, height: 844 });
  const scale = 844 / 1920;
  const offsetM = fc.integer({ min: -5, max: 5 });
  fc.assert(
    fc.property(offsetM, offsetM, fc.integer({ min: -20, max: -1 }), (x, y, z) => {
      const pixel = sensorCamera.projectPoint({ x, y, z });
      expect(viewCamera.projectPoint({ x, y, z })).toMatchObject({
        x: expect.closeTo(195 + (720 - pixel.y) * scale),
        y: expect.closeTo(422 + (pixel.x - 960) * scale),
      });
    }),
  );
});
