import type { Leg } from '../../support/createRouteWalk';
import { startCapture } from './startCapture';

const WALK: Leg = { durationS: 3, to: [0, 0, -2] };
const LOSS: Leg = { durationS: 0.2, trackingStatus: 'relocalizing' };

async function getHintAt(timeS: number, legs: Leg[], thermalState = 'nominal') {
  const { session, services, advanceTo } = await startCapture(legs);
  services.arDevice.thermalState = thermalState;
  await advanceTo(timeS);
  return session.getSnapshot().hint;
}

test.each([
  ['walking at 1 m/s, with a 1/60 s exposure', null, { to: [0, 0, -3], exposureUs: 16_667 }],
  ['standing still', null, {}],
  ['turning while walking', null, { to: [0, 0, -2], yawDeg: 90 }],
  ['walking at 1.2 m/s', 'excessive_motion', { to: [0, 0, -3.6] }],
  [
    'turning while walking, with a 1/30 s exposure',
    'excessive_motion',
    { to: [0, 0, -2], yawDeg: 90, exposureUs: 33_333 },
  ],
  ['motion that limits tracking', 'excessive_motion', { trackingStatus: 'excessive_motion' }],
  ['turning on the spot', 'rotation_without_translation', { yawDeg: 90 }],
  ['darkness', 'insufficient_light', { trackingStatus: 'insufficient_light' }],
  ['a blank wall', 'insufficient_features', { trackingStatus: 'insufficient_features' }],
  ['a tracker that has not started', 'initializing', { trackingStatus: 'initializing' }],
])('the hint for %s is %s', async (_, expectedHint, leg) => {
  expect(await getHintAt(3, [{ durationS: 3, ...leg }])).toBe(expectedHint);
});

test('limited tracking for 0.2 s gives no hint', async () => {
  const legs: Leg[] = [WALK, { durationS: 0.2, trackingStatus: 'insufficient_features' }];
  expect(await getHintAt(3.2, legs)).toBeNull();
});

test('a hint stays for 2 s', async () => {
  const legs = [WALK, LOSS, { durationS: 3 }];
  expect(await getHintAt(4.9, legs)).toBe('tracking_lost');
  expect(await getHintAt(5.2, legs)).toBeNull();
});

test('a tracking loss replaces another hint at once', async () => {
  const legs: Leg[] = [{ durationS: 0.5, trackingStatus: 'insufficient_light' }, LOSS];
  expect(await getHintAt(0.6, legs)).toBe('tracking_lost');
});

test.each([
  ['fair', null],
  ['serious', 'overheating'],
  ['critical', 'overheating'],
])('the hint for the thermal state %s is %s', async (thermalState, expectedHint) => {
  expect(await getHintAt(3, [WALK], thermalState)).toBe(expectedHint);
});

test('overheating does not hide another hint', async () => {
  expect(await getHintAt(3, [{ durationS: 3, to: [0, 0, -5] }], 'serious')).toBe(
    'excessive_motion',
  );
});

test('fast walking during a pause gives no hint', async () => {
  const capture = await startCapture([WALK, { durationS: 4, to: [0, 0, -10] }]);
  await capture.pauseBetween(3, 7);
  expect(capture.session.getSnapshot().hint).toBeNull();
});

test.each([
  ['one tracking loss', 1, [WALK, { ...LOSS, durationS: 5 }]],
  ['two losses 3 s apart', 2, [WALK, LOSS, { durationS: 3 }, LOSS]],
  ['two losses within one hint', 1, [WALK, LOSS, { durationS: 0.2 }, LOSS]],
  ['limited tracking', 0, [WALK, { durationS: 3, trackingStatus: 'insufficient_light' }]],
  ['initialization', 0, [{ durationS: 1, trackingStatus: 'initializing' }, WALK]],
])('the haptic pulse count for %s is %i', async (_, expectedCount, legs) => {
  const { services, finishCapture } = await startCapture(legs);
  await finishCapture();
  expect(services.playWarningHaptic).toHaveBeenCalledTimes(expectedCount);
});
