import { listCheckpoints } from '../../../src/core/sessions/sessionStorage';
import {
  createDriftingWalk,
  createJumpingWalk,
  createWalkWithStatus,
} from '../../support/faultyWalks';
import { respondNotFound } from '../../support/localization/ScriptedLocalizationService';
import { startVerifier } from '../../support/sessions/startVerifier';

/** Starts the checkpoint "Lobby" at 1 s, after the session's first request has been sent. */
async function startCheckpoint(options = {}) {
  const session = await startVerifier(options);
  const { verifier, toolkit, advanceTo } = session;
  await advanceTo(1);
  verifier.startCheckpoint('Lobby');
  const readCheckpointsAt = async (timeS) => {
    await advanceTo(timeS);
    return listCheckpoints(toolkit, verifier.sessionId);
  };
  return { ...session, readCheckpointsAt };
}

test('discards the current fix', async () => {
  const { verifier } = await startCheckpoint();
  expect(verifier.getSnapshot()).toMatchObject({ localizationState: 'requesting', fixAgeS: null });
});

test('passes with the time to the new fix', async () => {
  const { readCheckpointsAt } = await startCheckpoint({ script: () => ({ latencyMs: 700 }) });
  // The request starts at the next frame, and the frame after that supplies the image.
  expect(await readCheckpointsAt(3)).toMatchObject([
    { name: 'Lobby', result: 'passed', timeToFixMs: expect.closeTo(750, -2) },
  ]);
});

test('reports drift if its fix contradicts the discarded one', async () => {
  const { verifier, advanceTo } = await startVerifier({ source: createDriftingWalk(3) });
  await advanceTo(9);
  verifier.startCheckpoint('Lobby');
  await advanceTo(10);
  expect(verifier.getSnapshot().notice).toEqual({ type: 'drift', translationM: expect.closeTo(3) });
});

test('is stored with the position at which it started', async () => {
  const { readCheckpointsAt } = await startCheckpoint({ script: respondNotFound });
  const [checkpoint] = await readCheckpointsAt(12);
  expect(checkpoint.worldFromCamera[2]).toBeCloseTo(-0.5);
});

test('fails after 10 s without a fix', async () => {
  const { readCheckpointsAt } = await startCheckpoint({ script: respondNotFound });
  expect(await readCheckpointsAt(10.9)).toEqual([]);
  expect(await readCheckpointsAt(11.1)).toMatchObject([{ result: 'failed', timeToFixMs: null }]);
});

test('does not pass on a fix that was requested before it started', async () => {
  const { readCheckpointsAt } = await startCheckpoint({
    script: (index) => (index === 0 ? { latencyMs: 2000 } : { result: 'not_found' }),
  });
  expect(await readCheckpointsAt(13)).toMatchObject([{ result: 'failed' }]);
});

test('does not count the wait for an earlier request', async () => {
  const { readCheckpointsAt } = await startCheckpoint({
    script: (index) => ({ latencyMs: index === 0 ? 4000 : 700 }),
  });
  expect(await readCheckpointsAt(10)).toMatchObject([{ timeToFixMs: expect.closeTo(750, -2) }]);
});

test('counts the time of its own request that a tracker jump invalidates', async () => {
  const { readCheckpointsAt } = await startCheckpoint({
    source: createJumpingWalk(1.5, 0.3),
    script: (index) => ({ latencyMs: index === 1 ? 3000 : 200 }),
  });
  expect(await readCheckpointsAt(6)).toMatchObject([{ timeToFixMs: expect.closeTo(3300, -3) }]);
});

test.each([
  ['passes', 1, { type: 'checkpoint_completed', checkpoint: { result: 'passed' } }],
  ['is interrupted', 3, { type: 'checkpoint_interrupted', reason: 'moved' }],
])('%s on a fix from %i m away', async (_name, distanceM, expectedNotice) => {
  // Request 1 is sent at the checkpoint, and the walk covers 1 m between requests.
  const { verifier, advanceTo } = await startCheckpoint({
    script: (index) => ({ result: index === 1 + distanceM ? 'localized' : 'not_found' }),
  });
  await advanceTo(8);
  expect(verifier.getSnapshot().notice).toMatchObject(expectedNotice);
});

test('does not fail if its only not_found results are from more than 2 m away', async () => {
  const { readCheckpointsAt } = await startCheckpoint({
    source: createWalkWithStatus('excessive_motion', 1, 7),
    script: respondNotFound,
  });
  expect(await readCheckpointsAt(12)).toEqual([]);
});

test('cannot start without a camera pose', async () => {
  const { verifier, restartCamera } = await startVerifier();
  restartCamera();
  expect(() => verifier.startCheckpoint('Lobby')).toThrow('Wait until the phone is tracking.');
});

test('does not wait for a back-off', async () => {
  const { verifier, advanceTo, service } = await startVerifier({
    script: () => ({ result: 'http_503' }),
  });
  await advanceTo(35);
  service.script = () => undefined;
  verifier.startCheckpoint('Lobby');
  await advanceTo(36);
  expect(verifier.getSnapshot().notice.checkpoint.result).toBe('passed');
});

test('is inconclusive if the service only returns errors', async () => {
  const { readCheckpointsAt } = await startCheckpoint({ script: () => ({ result: 'http_503' }) });
  expect(await readCheckpointsAt(12)).toMatchObject([{ result: 'inconclusive' }]);
});

test('is inconclusive if tracking allows no request', async () => {
  const { readCheckpointsAt } = await startCheckpoint({
    source: createWalkWithStatus('insufficient_light', 1, 20),
    script: respondNotFound,
  });
  expect(await readCheckpointsAt(12)).toMatchObject([{ result: 'inconclusive' }]);
});

describe.each([
  ['offline', ({ services }) => services.network.setValue(false)],
  ['camera_stopped', ({ restartCamera }) => restartCamera()],
  ['credentials_rejected', ({ service }) => (service.script = () => ({ result: 'unauthorized' }))],
])('interrupted with the reason %s', (reason, interruptCheckpoint) => {
  test('is not stored', async () => {
    const session = await startCheckpoint({ script: respondNotFound });
    await session.advanceTo(2);
    interruptCheckpoint(session);
    expect(await session.readCheckpointsAt(20)).toEqual([]);
  });

  test('has a notice with the reason', async () => {
    const session = await startCheckpoint({ script: respondNotFound });
    interruptCheckpoint(session);
    await session.advanceTo(2);
    expect(session.verifier.getSnapshot().notice).toEqual({
      type: 'checkpoint_interrupted',
      name: 'Lobby',
      reason,
    });
  });
});
