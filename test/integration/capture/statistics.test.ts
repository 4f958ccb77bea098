import { listLaneLegs, type Leg } from '../../support/createRouteWalk';
import { createPortraitPose, createWalk } from '../../support/createWalk';
import { captureWalk, startCapture } from './startCapture';

const computeStats = async (walk) => (await captureWalk(walk)).stats;

describe('path length', () => {
  test('is measured in three dimensions', async () => {
    const stats = await computeStats([{ durationS: 10, to: [0, 3, -4] }]);
    expect(stats.pathLengthM).toBeCloseTo(5, 0);
  });

  test('ignores jitter below 0.1 m', async () => {
    const walk = createWalk(10, (timeS) => ({
      worldFromCamera: createPortraitPose([0.04 * Math.sin(20 * timeS), 0, 0]),
    }));
    expect((await computeStats(walk)).pathLengthM).toBe(0);
  });

  test.each([
    ['a discontinuity', { durationS: 1 / 30 }],
    ['limited tracking', { durationS: 5, trackingStatus: 'insufficient_light' }],
    ['a tracking loss', { durationS: 5, trackingStatus: 'relocalizing' }],
  ])('excludes %s', async (_, interruption) => {
    const stats = await computeStats([
      { durationS: 4, to: [0, 0, -2] },
      { ...interruption, to: [0, 0, -7] },
      { durationS: 4, to: [0, 0, -9] },
    ]);
    expect(stats.pathLengthM).toBeCloseTo(4, 0);
  });
});

test('paused time adds no length, frame or duration', async () => {
  const capture = await startCapture(createWalk(12));
  await capture.pauseBetween(2, 10);
  const { stats, item } = await capture.finishCapture();
  expect(stats).toMatchObject({ pathLengthM: expect.closeTo(2, 0), frameCount: 121 });
  expect(item.durationS).toBeCloseTo(4, 1);
});

test('the figures begin at the first normal frame', async () => {
  const stats = await computeStats([
    { durationS: 5, trackingStatus: 'initializing' },
    { durationS: 2, to: [0, 0, -1] },
  ]);
  expect(stats).toMatchObject({ frameCount: 60, trackingLossCount: 0, quality: 'good' });
});

describe('tracking loss count', () => {
  test.each([
    [['relocalizing', 'normal', 'unavailable', 'normal', 'initializing'], 3],
    [['relocalizing', 'unavailable', 'initializing'], 1],
    [['excessive_motion', 'relocalizing'], 1],
    [['excessive_motion', 'insufficient_features', 'insufficient_light'], 0],
  ])('after %j is %i', async (statuses, expectedCount) => {
    const legs = ['normal', ...statuses].map((trackingStatus) => ({
      durationS: 1,
      trackingStatus,
    }));
    expect((await computeStats(legs)).trackingLossCount).toBe(expectedCount);
  });

  test('excludes a loss that began during a pause', async () => {
    const capture = await startCapture([
      { durationS: 3 },
      { durationS: 3, trackingStatus: 'relocalizing' },
    ]);
    await capture.pauseBetween(2, 4);
    expect((await capture.finishCapture()).stats.trackingLossCount).toBe(0);
  });
});

describe('quality', () => {
  test.each([
    [90, 0.9, 'good'],
    [90, 1.1, 'fair'],
    [89, 0.5, 'fair'],
    [70, 0.5, 'fair'],
    [69, 0.5, 'poor'],
  ])('with %i % normal frames at %d m/s is %s', async (normalPct, speedMPerS, expectedQuality) => {
    const walk = createWalk(99 / 30, (timeS) => ({
      trackingStatus: Math.round(timeS * 30) < normalPct ? 'normal' : 'insufficient_features',
      worldFromCamera: createPortraitPose([0, 0, -speedMPerS * timeS]),
    }));
    expect((await computeStats(walk)).quality).toBe(expectedQuality);
  });

  test('is poor without a normal frame', async () => {
    const stats = await computeStats([{ durationS: 2, trackingStatus: 'initializing' }]);
    expect(stats).toMatchObject({ quality: 'poor', frameCount: 0, coveragePct: 0 });
  });

  test('counts a discontinuity as a frame that is not normal', async () => {
    const stats = await computeStats([{ durationS: 1 }, { durationS: 1, to: [0, 0, -9] }]);
    expect(stats.quality).toBe('poor');
  });
});

describe('coverage', () => {
  test('of one cell counts its four neighbors as the frontier', async () => {
    expect((await computeStats([{ durationS: 1 }])).coveragePct).toBe(20);
  });

  test('of a row of 9 cells has a frontier of 20', async () => {
    const stats = await computeStats([{ durationS: 8, to: [4.4, 0, 0] }]);
    expect(stats.coveragePct).toBeCloseTo((100 * 9) / 29, 1);
  });

  test('has the area within 1.5 m of the path', async () => {
    const { coveredAreaM2 } = await computeStats([{ durationS: 25, to: [0, 0, -20] }]);
    expect(coveredAreaM2 / (20 * 3 + Math.PI * 1.5 ** 2)).toBeCloseTo(1, 1);
  });

  test('of a whole floor has twice the area of half the floor', async () => {
    const half = await computeStats(listLaneLegs(2, 12));
    const whole = await computeStats(listLaneLegs(4, 12));
    expect(whole.coveredAreaM2 / half.coveredAreaM2).toBeCloseTo(2, 1);
  });

  test('counts the same position on two floors twice', async () => {
    const oneFloor = await computeStats([{ durationS: 6 }]);
    const twoFloors = await computeStats([{ durationS: 6, to: [0, 3, 0] }]);
    expect(twoFloors.coveredAreaM2).toBe(2 * oneFloor.coveredAreaM2);
  });
});

test.each([
  [[1.9], 0],
  [[2.1], 1],
  [[2.1, 1.1], 1],
  [[2.1, 0.9], 0],
  [[-5.1], -2],
])('the floor index after the heights %j is %i', async (heightsM, expectedFloorIndex) => {
  const legs = heightsM.map((heightM): Leg => ({ durationS: 3, to: [0, heightM, 0] }));
  const { session, advanceTo } = await startCapture(legs);
  await advanceTo(6);
  expect(session.getSnapshot().coverage.floorIndex).toBe(expectedFloorIndex);
});
