import { createFrame, createPortraitPose } from '../../../test/support/createWalk';
import { isDiscontinuity, SegmentCounter } from './segments';

function createFrameAt(timeS, xM) {
  return createFrame(timeS, { worldFromCamera: createPortraitPose([xM, 0, 0]) });
}

function numberSegments(trackingStatuses) {
  const counter = new SegmentCounter();
  return trackingStatuses.map((trackingStatus, index) =>
    counter.addFrame(createFrame(index / 30, { trackingStatus })),
  );
}

test.each([
  { stepM: 0.2, intervalS: 0.033, expected: true },
  { stepM: 0.15, intervalS: 0.033, expected: false },
  { stepM: 0.04, intervalS: 0.001, expected: false },
])('a step of $stepM m in $intervalS s is a discontinuity: $expected', (step) => {
  const frame = createFrameAt(step.intervalS, step.stepM);
  expect(isDiscontinuity(createFrameAt(0, 0), frame)).toBe(step.expected);
});

test('starts a segment when tracking returns after a loss', () => {
  expect(numberSegments(['normal', 'relocalizing', 'unavailable', 'normal', 'normal'])).toEqual([
    0, 0, 0, 1, 1,
  ]);
});

test('starts no segment after the initialization', () => {
  expect(numberSegments(['initializing', 'normal'])).toEqual([0, 0]);
});

test('starts no segment after limited tracking', () => {
  expect(numberSegments(['normal', 'excessive_motion', 'normal'])).toEqual([0, 0, 0]);
});

test('starts a segment at a discontinuity', () => {
  const counter = new SegmentCounter();
  counter.addFrame(createFrameAt(0, 0));
  expect(counter.addFrame(createFrameAt(0.033, 1))).toBe(1);
});

test('starts a segment after a pause', () => {
  const counter = new SegmentCounter();
  counter.addFrame(createFrameAt(0, 0));
  counter.addPause();
  expect(counter.addFrame(createFrameAt(5, 0))).toBe(1);
});
