import { getSession } from '../../../src/core/sessions/sessionStorage';
import {
  createDriftingWalk,
  createJumpingWalk,
  createWalkWithStatus,
} from '../../support/faultyWalks';
import { startVerifier } from '../../support/sessions/startVerifier';

const INTERRUPTED_WALKS = [
  ['a tracking loss', createWalkWithStatus('relocalizing', 1, 1.2)],
  ['a discontinuity', createJumpingWalk(1, 0.3)],
];

describe('states', () => {
  test('moves from idle through requesting to localized', async () => {
    const { advanceTo, getState } = await startVerifier();
    const states = [getState()];
    for (const timeS of [0.1, 0.5]) {
      await advanceTo(timeS);
      states.push(getState());
    }
    expect(states).toEqual(['idle', 'requesting', 'localized']);
  });

  test.each(['not_found', 'http_500'])('fails after %s', async (result) => {
    const { advanceTo, getState } = await startVerifier({ script: () => ({ result }) });
    await advanceTo(1);
    expect(getState()).toBe('failed');
  });

  test.each(INTERRUPTED_WALKS)('returns to requesting after %s', async (_name, source) => {
    const { advanceTo, getState } = await startVerifier({ source });
    await advanceTo(1.5);
    expect(getState()).toBe('requesting');
  });

  test('stays localized while tracking is limited', async () => {
    const { advanceTo, getState } = await startVerifier({
      source: createWalkWithStatus('excessive_motion', 1, 3),
    });
    await advanceTo(2);
    expect(getState()).toBe('localized');
  });

  test('reports the age of the last fix', async () => {
    const { verifier, advanceTo } = await startVerifier();
    await advanceTo(17.5);
    expect(verifier.getSnapshot().fixAgeS).toBe(7);
  });

  test('discards the fix when the camera restarts', async () => {
    const { verifier, advanceTo, restartCamera } = await startVerifier();
    await advanceTo(1);
    restartCamera();
    expect(verifier.getSnapshot()).toMatchObject({
      localizationState: 'requesting',
      fixAgeS: null,
    });
  });

  test('stores the time that it was localized', async () => {
    const { verifier, toolkit, advanceTo } = await startVerifier({
      script: () => ({ latencyMs: 3000 }),
    });
    await advanceTo(8);
    await verifier.finish();
    const session = await getSession(toolkit, verifier.sessionId);
    expect(session.localizedDurationMs / 1000).toBeCloseTo(5, 0);
  });
});

describe('a response to an earlier query frame', () => {
  const script = () => ({ latencyMs: 3000 });

  test.each(INTERRUPTED_WALKS)('is listed but gives no fix after %s', async (_name, source) => {
    const { verifier, advanceTo } = await startVerifier({ source, script });
    await advanceTo(4);
    expect(verifier.getSnapshot()).toMatchObject({
      requests: [{ result: 'localized' }],
      localizationState: 'requesting',
      fixAgeS: null,
    });
  });

  test('is ignored after a camera restart', async () => {
    const { verifier, advanceTo, restartCamera } = await startVerifier({ script });
    await advanceTo(2);
    restartCamera();
    await advanceTo(4);
    expect(verifier.getSnapshot()).toMatchObject({ requests: [], fixAgeS: null });
  });
});

describe('drift', () => {
  test('is reported with its distance', async () => {
    const { verifier, advanceTo } = await startVerifier({ source: createDriftingWalk(0.51) });
    await advanceTo(11);
    expect(verifier.getSnapshot().notice).toEqual({
      type: 'drift',
      translationM: expect.closeTo(0.51),
    });
  });

  test('is not reported below 0.5 m', async () => {
    const { verifier, advanceTo } = await startVerifier({ source: createDriftingWalk(0.49) });
    await advanceTo(11);
    expect(verifier.getSnapshot().notice).toBeNull();
  });

  test('is not caused by walking, between requests or during one', async () => {
    const { verifier, advanceTo } = await startVerifier({
      script: (index) => ({ latencyMs: index === 0 ? 200 : 4000 }),
    });
    await advanceTo(15);
    expect(verifier.getSnapshot().requests[0].deviation.translationM).toBeCloseTo(0);
  });

  test('is checked again after 2 s', async () => {
    const { advanceTo, listRequestTimesS } = await startVerifier({
      source: createDriftingWalk(0.8),
    });
    await advanceTo(23);
    expect(listRequestTimesS()).toEqual([0, 10, 12, 22]);
  });

  test('warns once, because each fix replaces the previous one', async () => {
    const { services, advanceTo } = await startVerifier({ source: createDriftingWalk(0.8) });
    await advanceTo(35);
    expect(services.playWarningHaptic).toHaveBeenCalledTimes(1);
  });

  test('includes a tracker jump that the next fix confirms', async () => {
    const { verifier, advanceTo } = await startVerifier({ source: createJumpingWalk(3, 1.5) });
    await advanceTo(4);
    expect(verifier.getSnapshot().notice).toEqual({
      type: 'drift',
      translationM: expect.closeTo(1.5),
    });
  });

  test('is not measured across a camera restart', async () => {
    const { verifier, advanceTo, restartCamera } = await startVerifier();
    await advanceTo(1);
    restartCamera();
    await advanceTo(2);
    expect(verifier.getSnapshot().requests).toMatchObject([
      { deviation: null },
      { deviation: null },
    ]);
  });

  test('has no notice once a camera restart has emptied the pre-trigger buffer', async () => {
    const { verifier, advanceTo, restartCamera } = await startVerifier({
      source: createDriftingWalk(0.8),
    });
    await advanceTo(11);
    restartCamera();
    expect(verifier.getSnapshot().notice).toBeNull();
  });

  test('has a notice that expires after 15 s', async () => {
    const { verifier, advanceTo } = await startVerifier({ source: createDriftingWalk(0.8) });
    await advanceTo(25);
    expect(verifier.getSnapshot().notice).not.toBeNull();
    await advanceTo(26);
    expect(verifier.getSnapshot().notice).toBeNull();
  });
});
