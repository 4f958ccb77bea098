import { createPortraitPose, createWalk } from '../../support/createWalk';
import { expectNumbersClose } from '../../support/geometry/expectGeometry';
import { captureWalk, startCapture } from './startCapture';

const COORDINATES_PER_FRUSTUM = 8 * 4 * 9;

async function listKeyframeTimesS(walk) {
  const { archive } = await captureWalk(walk);
  return archive.imageTimestampsUs.map((timestampUs) => timestampUs / 1e6);
}

async function expectKeyframeIntervals(walk, minIntervalS: number, maxIntervalS: number) {
  const timesS = await listKeyframeTimesS(walk);
  const intervalsS = timesS.slice(1).map((timeS, index) => timeS - timesS[index]);
  expect(intervalsS.length).toBeGreaterThan(5);
  expect(Math.min(...intervalsS)).toBeGreaterThanOrEqual(minIntervalS);
  expect(Math.max(...intervalsS)).toBeLessThanOrEqual(maxIntervalS);
}

test('a walk at 0.25 m/s stores a keyframe every 0.25 m', async () => {
  await expectKeyframeIntervals([{ durationS: 12, to: [0, 0, -3] }], 1, 1.1);
});

test('a turn at 10°/s stores a keyframe every 10°', async () => {
  await expectKeyframeIntervals([{ durationS: 12, yawDeg: 120 }], 1, 1.1);
});

test('a speed of 3 m/s stores at most three keyframes a second', async () => {
  await expectKeyframeIntervals([{ durationS: 4, to: [0, 0, -12] }], 1 / 3, 0.41);
});

test('increasing blur delays a keyframe by at most 0.15 m', async () => {
  const walk = createWalk(6, (timeS) => ({ exposureUs: Math.round(50 * 3 ** timeS) }));
  await expectKeyframeIntervals(walk, 0.6, 0.8);
});

test('jitter of 2 cm and 2° adds no keyframe after the first', async () => {
  const walk = createWalk(20, (timeS) => ({
    worldFromCamera: createPortraitPose(
      [0.02 * Math.sin(9 * timeS), 0, 0],
      2 * Math.sin(7 * timeS),
    ),
  }));
  expect(await listKeyframeTimesS(walk)).toHaveLength(1);
});

test('the sharper of nearby frames becomes the keyframe', async () => {
  const isSharp = (timeS: number) => Math.round(timeS * 30) % 5 < 2;
  const walk = createWalk(8, (timeS) => ({ exposureUs: isSharp(timeS) ? 4000 : 30_000 }));
  const [, ...laterTimesS] = await listKeyframeTimesS(walk);
  expect(new Set(laterTimesS.map(isSharp))).toEqual(new Set([true]));
});

test('a frame without normal tracking is never a keyframe', async () => {
  const isNormal = (timeS: number) => Math.round(timeS * 30) % 7 < 4;
  const walk = createWalk(10, (timeS) => ({
    trackingStatus: isNormal(timeS) ? 'normal' : 'excessive_motion',
  }));
  expect(new Set((await listKeyframeTimesS(walk)).map(isNormal))).toEqual(new Set([true]));
});

test('a pause requests no image', async () => {
  const { session, services, advanceTo } = await startCapture(createWalk(6));
  await advanceTo(2);
  session.pause();
  const captureImage = jest.spyOn(services.arDevice, 'captureImage');
  await advanceTo(6);
  expect(captureImage).not.toHaveBeenCalled();
});

test('a failed image request is repeated at the next frame', async () => {
  const { services, finishCapture } = await startCapture(createWalk(1));
  jest.spyOn(services.arDevice, 'captureImage').mockRejectedValueOnce(new Error('Failed'));
  expect((await finishCapture()).archive.imageTimestampsUs[0]).toBe(66_667);
});

test('an image that arrives 200 ms after its frame is stored', async () => {
  const { services, finishCapture } = await startCapture(createWalk(5));
  const captureImage = services.arDevice.captureImage.bind(services.arDevice);
  services.arDevice.captureImage = async () => {
    const image = await captureImage();
    return new Promise((resolve) => setTimeout(resolve, 200, image));
  };
  expect((await finishCapture()).stats.keyframeCount).toBe(9);
});

test('the overlay has one frustum for each stored keyframe', async () => {
  const { services, advanceTo, finishCapture } = await startCapture(createWalk(15));
  await advanceTo(15);
  const positions = [...services.arDevice.meshes]
    .filter(([meshId]) => meshId.startsWith('frustums'))
    .flatMap(([, mesh]) => mesh.positions);
  const { archive } = await finishCapture();
  expect(positions.length / COORDINATES_PER_FRUSTUM).toBe(archive.imageTimestampsUs.length);
});

test('a frustum opens along the view direction', async () => {
  const walk = createWalk(1, () => ({ worldFromCamera: createPortraitPose([5, 0, 0], -90) }));
  const { services, advanceTo } = await startCapture(walk);
  await advanceTo(1);
  const { positions } = services.arDevice.meshes.get('frustums-0');
  const xValuesM = positions.filter((_, index) => index % 3 === 0);
  expectNumbersClose([Math.min(...xValuesM), Math.max(...xValuesM)], [5, 5.1], 2);
});

test('Stop removes the overlay', async () => {
  const { services, finishCapture } = await startCapture(createWalk(3));
  await finishCapture();
  expect(services.arDevice.meshes.size).toBe(0);
});
