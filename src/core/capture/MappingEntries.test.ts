import fc from 'fast-check';
import { mat4, vec3 } from 'gl-matrix';

import { createFrame, TEST_INTRINSICS } from '../../../test/support/createWalk';
import { poseArbitrary } from '../../../test/support/geometry/arbitraries';
import { expectNumbersClose } from '../../../test/support/geometry/expectGeometry';
import { transformPoint, type Pose } from '../geometry/pose';
import { MappingEntries } from './MappingEntries';

/** 4 m in front of the camera, to the right of its axis and above it. */
const POINT_IN_CAMERA = [1, 0.5, -4] as const;
const EXPECTED_PIXEL = [TEST_INTRINSICS.cx + 250, TEST_INTRINSICS.cy - 125];

function createEntryTexts(frames, keyframes = frames): Record<string, string> {
  const entries = new MappingEntries();
  frames.forEach((frame) => entries.addFrame(frame));
  keyframes.forEach((frame) => entries.addKeyframe(frame));
  return Object.fromEntries(
    entries.listEntries().map(({ name, chunks }) => [name, Buffer.concat(chunks).toString()]),
  );
}

const listDataLines = (text: string) => text.split('\n').filter((line) => !line.startsWith('#'));
const parseFirstRow = (text: string) => listDataLines(text)[0].split(' ').map(Number);

/** `projectPoint` reads the entries as the consuming tool does. */
function expectReprojection(projectPoint: (texts, pointInWorld) => number[]) {
  fc.assert(
    fc.property(poseArbitrary, (worldFromCamera) => {
      const texts = createEntryTexts([createFrame(0, { worldFromCamera })]);
      const pixel = projectPoint(texts, transformPoint(worldFromCamera, POINT_IN_CAMERA));
      expectNumbersClose(pixel, EXPECTED_PIXEL, 1);
    }),
  );
}

describe('COLMAP model', () => {
  test('projects a world point to its pixel', () => {
    expectReprojection((texts, pointInWorld) => {
      const [fx, fy, cx, cy] = parseFirstRow(texts['sparse/0/cameras.txt']).slice(4);
      const [, qw, qx, qy, qz, tx, ty, tz] = parseFirstRow(texts['sparse/0/images.txt']);
      const rotated = vec3.transformQuat([], pointInWorld, [qx, qy, qz, qw]);
      const [x, y, z] = vec3.add([], rotated, [tx, ty, tz]);
      return [cx + (fx * x) / z, cy + (fy * y) / z];
    });
  });

  test('has one camera for each image', () => {
    const refocusedFrame = createFrame(1, { intrinsics: { ...TEST_INTRINSICS, fx: 1003.5 } });
    const texts = createEntryTexts([createFrame(0), refocusedFrame]);
    expect(listDataLines(texts['sparse/0/cameras.txt'])).toEqual([
      '1 PINHOLE 1280 720 1000 1000 642 357',
      '2 PINHOLE 1280 720 1003.5 1000 642 357',
      '',
    ]);
  });

  test('numbers the images from 1 and follows each with an empty line', () => {
    expect(createEntryTexts([createFrame(0), createFrame(1)])['sparse/0/images.txt']).toMatch(
      /\n1( \S+){7} 1 000000000000\.jpg\n\n2( \S+){7} 2 000001000000\.jpg\n\n$/,
    );
  });

  test('has an empty points3D.txt', () => {
    expect(createEntryTexts([createFrame(0)])['sparse/0/points3D.txt']).toBe('');
  });
});

describe('transforms.json', () => {
  test('projects a point of the Z-up world to its pixel', () => {
    expectReprojection((texts, [xM, yM, zM]) => {
      const [frame] = JSON.parse(texts['transforms.json']).frames;
      const cameraFromWorld = mat4.invert([], mat4.transpose([], frame.transform_matrix.flat()));
      const [x, y, z] = vec3.transformMat4([], [xM, -zM, yM], cameraFromWorld);
      return [frame.cx + (frame.fl_x * x) / -z, frame.cy - (frame.fl_y * y) / -z];
    });
  });

  test('has no top-level intrinsics and disables reorientation', () => {
    expect(JSON.parse(createEntryTexts([])['transforms.json'])).toEqual({
      camera_model: 'OPENCV',
      orientation_override: 'none',
      frames: [],
    });
  });

  test('is complete when it spans several chunks', () => {
    const frames = Array.from({ length: 500 }, (_, index) => createFrame(index));
    expect(JSON.parse(createEntryTexts(frames)['transforms.json']).frames).toHaveLength(500);
  });
});

describe('trajectory.tum', () => {
  test('is world from camera, with OpenCV camera axes', () => {
    const { fx, fy, cx, cy } = TEST_INTRINSICS;
    expectReprojection((texts, pointInWorld) => {
      const row = parseFirstRow(texts['trajectory.tum']);
      const worldFromCamera = mat4.fromRotationTranslation([], row.slice(4), row.slice(1, 4));
      const [x, y, z] = vec3.transformMat4([], pointInWorld, mat4.invert([], worldFromCamera));
      return [cx + (fx * x) / z, cy + (fy * y) / z];
    });
  });

  test('has one row, in seconds, for each frame with normal tracking', () => {
    const worldFromCamera: Pose = [1, 2, 3, 0, 0, 0, 1];
    const frames = [
      createFrame(1, { trackingStatus: 'excessive_motion' }),
      createFrame(1.5, { worldFromCamera }),
    ];
    expect(listDataLines(createEntryTexts(frames, [])['trajectory.tum'])).toEqual([
      '1.500000 1.000000 2.000000 3.000000 1.000000 0.000000 0.000000 0.000000',
      '',
    ]);
  });
});
