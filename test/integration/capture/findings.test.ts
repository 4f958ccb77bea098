import { createRouteWalk, type Leg } from '../../support/createRouteWalk';
import { captureWalk, startCapture } from './startCapture';

const walkTo = (zM: number, durationS: number): Leg => ({ durationS, to: [0, 0, zM] });
const turnTo = (yawDeg: number): Leg => ({ durationS: 4, yawDeg });
const createLocation = (zM: number) => ({ floorIndex: 0, position: [0, expect.closeTo(zM, 0)] });

const OUT_AND_BACK = [walkTo(-12, 15), turnTo(180), walkTo(0, 15)];
/** The fault is 4 m from the start of a corridor that is 12 m long. */
const createFaultyPass = (fault: Leg) => [walkTo(-4, 5), fault, walkTo(-12, 10)];
const BLUR: Leg = { ...walkTo(-8, 5), exposureUs: 80_000 };
const FAULT_BY_TYPE: Record<string, Leg> = {
  tracking_loss: { durationS: 1, trackingStatus: 'relocalizing' },
  pose_discontinuity: walkTo(-5, 1 / 30),
  rotation_without_translation: { durationS: 10, yawDeg: 360 },
  too_few_keyframes: { ...walkTo(-7, 4), trackingStatus: 'insufficient_light' },
};

const listFindings = async (walk) => (await captureWalk(walk)).stats.findings;
const listTypes = (findings) => findings.map((finding) => finding.type);
const getFinding = async (type: string, walk) =>
  (await listFindings(walk)).find((finding) => finding.type === type);

test('a corridor that is walked out and back has no finding', async () => {
  expect(await listFindings(OUT_AND_BACK)).toEqual([]);
});

describe.each(Object.entries(FAULT_BY_TYPE))('%s', (type, fault) => {
  test('is reported once, at its position', async () => {
    expect(await listFindings(createFaultyPass(fault))).toMatchObject([
      { type, locationCount: 1, locations: [createLocation(-4)] },
      { type: 'one_direction_only' },
      { type: 'route_not_closed' },
    ]);
  });

  test('is removed by a second pass', async () => {
    expect(await listFindings([...createFaultyPass(fault), turnTo(180), walkTo(0, 15)])).toEqual(
      [],
    );
  });
});

describe('a second pass', () => {
  const { tracking_loss: loss } = FAULT_BY_TYPE;

  test('requires that the camera left the position', async () => {
    expect(
      await getFinding('tracking_loss', [walkTo(-4, 5), loss, { durationS: 20 }]),
    ).toBeDefined();
  });

  test('requires the same floor', async () => {
    const upperPass: Leg[] = [
      { durationS: 5, to: [0, 3, -12] },
      { durationS: 15, to: [0, 3, 0] },
    ];
    expect(
      await getFinding('tracking_loss', [...createFaultyPass(loss), ...upperPass]),
    ).toBeDefined();
  });

  test('requires keyframes', async () => {
    const capture = await startCapture([...createFaultyPass(loss), turnTo(180), walkTo(0, 15)]);
    await capture.advanceTo(20);
    jest.spyOn(capture.services.arDevice, 'captureImage').mockRejectedValue(new Error('Failed'));
    expect(listTypes((await capture.finishCapture()).stats.findings)).toContain('tracking_loss');
  });
});

describe('blurred_stretch', () => {
  const BLURRED_OUT_AND_BACK = [...createFaultyPass(BLUR), turnTo(180), walkTo(0, 15)];

  test('is reported within the stretch', async () => {
    const { locations } = await getFinding('blurred_stretch', createFaultyPass(BLUR));
    expect(locations).toEqual([createLocation(-4.6)]);
  });

  test('remains after a sharp pass in the opposite direction', async () => {
    expect(listTypes(await listFindings(BLURRED_OUT_AND_BACK))).toEqual(['blurred_stretch']);
  });

  test('is removed by a sharp pass in the same direction', async () => {
    const legs = [...BLURRED_OUT_AND_BACK, turnTo(0), walkTo(-12, 15)];
    expect(await getFinding('blurred_stretch', legs)).toBeUndefined();
  });

  test('is not reported where an earlier pass has sharp images', async () => {
    const legs = [...OUT_AND_BACK, turnTo(0), ...createFaultyPass(BLUR)];
    expect(await getFinding('blurred_stretch', legs)).toBeUndefined();
  });
});

describe('too_few_keyframes', () => {
  test('has no location if the whole capture is too short', async () => {
    expect(await listFindings([walkTo(-1, 3)])).toEqual([
      { type: 'too_few_keyframes', locationCount: 0, locations: [] },
    ]);
  });

  test('is reported where the camera stopped delivering images', async () => {
    const walk = createRouteWalk([walkTo(-12, 15)]);
    const readImage = async (timestampUs) =>
      timestampUs < 10e6 ? walk.readImage(timestampUs) : null;
    const { locations } = await getFinding('too_few_keyframes', { ...walk, readImage });
    expect(locations).toEqual([createLocation(-8)]);
  });

  test('is reported at a pause that ends in a new area', async () => {
    const capture = await startCapture([walkTo(-12, 15)]);
    await capture.pauseBetween(5, 10);
    const [finding] = (await capture.finishCapture()).stats.findings;
    expect(finding).toMatchObject({ type: 'too_few_keyframes', locations: [createLocation(-4)] });
  });

  test('is not reported at a pause that ends in a captured area', async () => {
    const capture = await startCapture(OUT_AND_BACK);
    await capture.pauseBetween(15, 30);
    const { findings } = (await capture.finishCapture()).stats;
    expect(listTypes(findings)).not.toContain('too_few_keyframes');
  });
});

test('a turn during a pause does not count as rotation without translation', async () => {
  const capture = await startCapture([walkTo(-4, 5), turnTo(180), turnTo(350), { durationS: 1 }]);
  await capture.pauseBetween(9, 13);
  const { findings } = (await capture.finishCapture()).stats;
  expect(listTypes(findings)).not.toContain('rotation_without_translation');
});

describe('one_direction_only', () => {
  test('has the length and the middle of the stretch', async () => {
    expect(await getFinding('one_direction_only', [walkTo(-12, 15)])).toMatchObject({
      lengthM: 12,
      locations: [createLocation(-6)],
    });
  });

  async function pauseAtCorridorEnd() {
    const capture = await startCapture(OUT_AND_BACK);
    await capture.advanceTo(15);
    capture.session.pause();
    return capture;
  }

  test('is reported at a pause', async () => {
    const { session } = await pauseAtCorridorEnd();
    expect(listTypes(session.getSnapshot().findings)).toContain('one_direction_only');
  });

  test('is removed by walking back after the pause', async () => {
    const { session, finishCapture } = await pauseAtCorridorEnd();
    session.resume();
    expect((await finishCapture()).stats.findings).toEqual([]);
  });

  test('remains after walking backward without turning', async () => {
    const findings = await listFindings([walkTo(-12, 15), walkTo(0, 15)]);
    expect(listTypes(findings)).toEqual(['one_direction_only']);
  });
});

describe('route_not_closed', () => {
  test('has the distance to the start and marks the start', async () => {
    expect(await getFinding('route_not_closed', [walkTo(-12, 15)])).toMatchObject({
      distanceM: 12,
      locations: [createLocation(0)],
    });
  });

  test('is reported on the floor above the start', async () => {
    expect(await getFinding('route_not_closed', [{ durationS: 5, to: [0, 2.8, 0] }])).toBeDefined();
  });

  test('is not reported if a long route passes its start shortly before the end', async () => {
    const legs = [walkTo(-40, 40), turnTo(180), walkTo(5, 45)];
    expect(await getFinding('route_not_closed', legs)).toBeUndefined();
  });
});

describe('missing_imu_data', () => {
  test.each(['accelerometer', 'gyroscope'])(
    'has the duration of a gap in the %s',
    async (sensor) => {
      const walk = createRouteWalk([walkTo(-8, 10)]);
      const samples = walk[sensor].filter(
        ({ timestampUs }) => timestampUs < 3e6 || timestampUs > 7e6,
      );
      expect((await getFinding('missing_imu_data', { ...walk, [sensor]: samples })).durationS).toBe(
        4,
      );
    },
  );

  test('is not reported for a pause', async () => {
    const capture = await startCapture([{ durationS: 10 }]);
    await capture.pauseBetween(3.01, 7.95);
    const { findings } = (await capture.finishCapture()).stats;
    expect(listTypes(findings)).not.toContain('missing_imu_data');
  });
});
