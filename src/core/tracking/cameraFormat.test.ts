import { selectSessionOptions } from './cameraFormat';

function createFormat(width, height, framesPerSecond = 60) {
  return { width, height, framesPerSecond, imageRotationDeg: 90 };
}

const FORMATS = [createFormat(1920, 1440), createFormat(1920, 1080), createFormat(1280, 720)];

test.each([
  ['720p', 2],
  ['1080p', 1],
])('selects the smallest format that covers %s', (resolution, expectedIndex) => {
  expect(selectSessionOptions(FORMATS, resolution).formatIndex).toBe(expectedIndex);
});

test('selects the largest format if all are too small', () => {
  const formats = [createFormat(640, 480), createFormat(1280, 720)];
  expect(selectSessionOptions(formats, '1080p').formatIndex).toBe(1);
});

test('takes every second frame of a 60 fps format', () => {
  expect(selectSessionOptions(FORMATS, '720p').frameStride).toBe(2);
});

test('prefers a 30 fps format of the same size', () => {
  const formats = [...FORMATS, createFormat(1280, 720, 30)];
  expect(selectSessionOptions(formats, '720p')).toEqual({ formatIndex: 3, frameStride: 1 });
});
