import { createCapturePlan } from '../../../src/core/capture/createCapturePlan';
import type { Leg } from '../../support/createRouteWalk';
import { startCapture } from './startCapture';

const LOSS: Leg = { durationS: 2, trackingStatus: 'relocalizing' };

/** The interruption lasts from Z = -4 to Z = -5. */
const listInterruptedLegs = (interruption: Leg): Leg[] => [
  { durationS: 5, to: [0, 0, -4] },
  { ...interruption, to: [0, 0, -5] },
  { durationS: 5, to: [0, 0, -9] },
];

function createPlan(session, floorIndex = 0) {
  const { coverage, findings, defectLocations, worldFromCamera } = session.getSnapshot();
  return createCapturePlan(coverage, {
    floorIndex,
    findings: findings ?? [],
    defectLocations,
    worldFromCamera,
  });
}

const listFindingMarkers = (session) =>
  createPlan(session).markers.filter((marker) => marker.kind === 'finding');

describe.each([
  ['a tracking loss', LOSS, false],
  ['a discontinuity', { durationS: 1 / 30 }, false],
  ['a pause', { durationS: 2 }, true],
])('across %s', (_, interruption, isPause) => {
  async function walkInterruptedRoute() {
    const capture = await startCapture(listInterruptedLegs(interruption));
    if (isPause) await capture.pauseBetween(5, 7);
    await capture.advanceTo(12);
    return capture;
  }

  test('the plan has no line', async () => {
    const { paths } = createPlan((await walkInterruptedRoute()).session);
    const rangesM = paths.map((path) =>
      [path[0], path.at(-1)].map(([, zM]) => Math.round(Math.abs(zM))),
    );
    expect(rangesM).toEqual([
      [0, 4],
      [5, 9],
    ]);
  });

  test('the overlay has no line', async () => {
    const { services } = await walkInterruptedRoute();
    const { positions } = services.arDevice.meshes.get('trajectory-0');
    const triangleLengthsM = Array.from({ length: positions.length / 9 }, (_, index) => {
      const zValuesM = [2, 5, 8].map((offset) => positions[9 * index + offset]);
      return Math.max(...zValuesM) - Math.min(...zValuesM);
    });
    expect(Math.max(...triangleLengthsM)).toBeCloseTo(0.2, 1);
  });
});

test('the start and the camera appear only on their own floors', async () => {
  const { session, advanceTo } = await startCapture([{ durationS: 8, to: [0, 3, -5] }]);
  await advanceTo(8);
  expect(createPlan(session, 0)).toMatchObject({
    markers: [{ kind: 'start' }],
    worldFromCamera: null,
  });
  expect(createPlan(session, 1)).toMatchObject({ markers: [], worldFromCamera: expect.any(Array) });
});

test('a defect is marked until the second pass, without a pause', async () => {
  const legs: Leg[] = [...listInterruptedLegs(LOSS), { durationS: 12, to: [0, 0, 0] }];
  const { session, advanceTo } = await startCapture(legs);
  await advanceTo(12);
  expect(listFindingMarkers(session)).toMatchObject([{ position: [0, -4] }]);
  await advanceTo(24);
  expect(listFindingMarkers(session)).toEqual([]);
});

test('a pause numbers the markers in the order of the findings', async () => {
  const { session, advanceTo } = await startCapture([{ durationS: 10, to: [0, 0, -8] }, LOSS]);
  await advanceTo(12);
  session.pause();
  expect(listFindingMarkers(session).filter((marker) => marker.label)).toMatchObject([
    { label: '1', position: [0, -8] },
    { label: '2', position: [0, expect.closeTo(-4, 0)] },
    { label: '3', position: [0, expect.closeTo(0)] },
  ]);
});
