import { listProfiles } from '../../../src/core/profiles/profileStorage';
import { listRequests } from '../../../src/core/sessions/sessionStorage';
import { createWalk } from '../../support/createWalk';
import { createWalkWithStatus } from '../../support/faultyWalks';
import { respondNotFound } from '../../support/localization/ScriptedLocalizationService';
import { startVerifier } from '../../support/sessions/startVerifier';

describe('intervals', () => {
  test('sends a request every 2 s until it is localized', async () => {
    const { advanceTo, listRequestTimesS } = await startVerifier({ script: respondNotFound });
    await advanceTo(7);
    expect(listRequestTimesS()).toEqual([0, 2, 4, 6]);
  });

  test('sends a request every 10 s once it is localized', async () => {
    const { advanceTo, listRequestTimesS } = await startVerifier();
    await advanceTo(25);
    expect(listRequestTimesS()).toEqual([0, 10, 20]);
  });

  test('keeps one request in flight', async () => {
    const { advanceTo, listRequestTimesS } = await startVerifier({
      script: () => ({ result: 'not_found', latencyMs: 5000 }),
    });
    await advanceTo(12);
    expect(listRequestTimesS()).toEqual([0, 5, 10]);
  });
});

describe('errors', () => {
  test('backs off by 2, 4, 8, 16 and then 30 s', async () => {
    const { advanceTo, listRequestTimesS } = await startVerifier({
      source: createWalk(95),
      script: () => ({ result: 'http_503', latencyMs: 1 }),
    });
    await advanceTo(95);
    expect(listRequestTimesS()).toEqual([0, 2, 6, 14, 30, 60, 90]);
  });

  test('ends the back-off at a result that is not an error', async () => {
    const { advanceTo, listRequestTimesS } = await startVerifier({
      script: (index) => ({ result: index < 2 ? 'http_429' : 'not_found', latencyMs: 1 }),
    });
    await advanceTo(11);
    expect(listRequestTimesS()).toEqual([0, 2, 6, 8, 10]);
  });

  test('replaces the 10 s interval with the back-off', async () => {
    const { advanceTo, listRequestTimesS } = await startVerifier({
      script: (index) => (index === 1 ? { result: 'http_500' } : undefined),
    });
    await advanceTo(15);
    expect(listRequestTimesS()).toEqual([0, 10, 12]);
  });

  test('logs a request without a response in 8 s as a timeout', async () => {
    const { verifier, advanceTo } = await startVerifier({ script: () => ({ latencyMs: 9000 }) });
    await advanceTo(9.5);
    expect(verifier.getSnapshot().requests).toMatchObject([
      { result: 'error', errorCode: 'timeout', latencyMs: 8000 },
    ]);
  });

  test('counts the back-off from the timeout', async () => {
    const { advanceTo, listRequestTimesS } = await startVerifier({
      script: () => ({ latencyMs: 9000 }),
    });
    await advanceTo(11);
    expect(listRequestTimesS()).toEqual([0, 10]);
  });

  test('retries with a back-off if the camera cannot supply an image', async () => {
    const { services, advanceTo, listRequestTimesS } = await startVerifier();
    const captureImage = jest.spyOn(services.arDevice, 'captureImage');
    captureImage.mockRejectedValue(new Error('Encoding failed'));
    await advanceTo(1);
    captureImage.mockRestore();
    await advanceTo(3);
    expect(listRequestTimesS()).toEqual([2]);
  });
});

describe('rejected credentials', () => {
  const script = () => ({ result: 'unauthorized' });

  test('stop the requests after one retry', async () => {
    const { advanceTo, listRequestTimesS } = await startVerifier({ script });
    await advanceTo(40);
    expect(listRequestTimesS()).toEqual([0, 0]);
  });

  test('mark the profile as failed', async () => {
    const { toolkit, advanceTo } = await startVerifier({ script });
    await advanceTo(1);
    expect(await listProfiles(toolkit)).toMatchObject([{ lastTestResult: 'failed' }]);
  });
});

describe('preconditions', () => {
  test('sends the first request when the phone goes online', async () => {
    const { services, advanceTo, listRequestTimesS } = await startVerifier({ isOnline: false });
    await advanceTo(5);
    services.network.setValue(true);
    await advanceTo(6);
    expect(listRequestTimesS()).toEqual([5]);
  });

  test.each(['initializing', 'excessive_motion'])(
    'sends no request while tracking is %s',
    async (status) => {
      const { advanceTo, listRequestTimesS } = await startVerifier({
        source: createWalkWithStatus(status, 0, 5),
      });
      await advanceTo(6);
      expect(listRequestTimesS()).toEqual([5]);
    },
  );

  test('does not send an image whose own frame has limited tracking', async () => {
    const { advanceTo, listRequestTimesS } = await startVerifier({
      source: createWalkWithStatus('excessive_motion', 0.01, 1),
    });
    await advanceTo(2);
    expect(listRequestTimesS()).toEqual([1]);
  });
});

describe('request history', () => {
  const runSessionWith55Requests = async () => {
    const session = await startVerifier({ source: createWalk(110), script: respondNotFound });
    await session.advanceTo(109.5);
    return session;
  };

  test('shows the last 50 requests, newest first', async () => {
    const { verifier } = await runSessionWith55Requests();
    const timesS = verifier
      .getSnapshot()
      .requests.map((request) => Math.round(request.elapsedMs / 1000));
    expect(timesS).toEqual(Array.from({ length: 50 }, (_, index) => 108 - 2 * index));
  });

  test('stores every request', async () => {
    const { verifier, toolkit } = await runSessionWith55Requests();
    expect(await listRequests(toolkit, verifier.sessionId)).toHaveLength(55);
  });

  test('stores the device pose of the query frame, not of the response', async () => {
    const { verifier, toolkit, advanceTo } = await startVerifier({
      script: () => ({ latencyMs: 4000 }),
    });
    await advanceTo(5);
    const [request] = await listRequests(toolkit, verifier.sessionId);
    expect(request.worldFromCamera[2]).toBeCloseTo(0, 1);
  });

  test('ignores a response that arrives after the session has ended', async () => {
    const { verifier, toolkit, advanceTo } = await startVerifier({
      script: () => ({ latencyMs: 2000 }),
    });
    await advanceTo(1);
    await verifier.finish();
    await advanceTo(15);
    expect(await listRequests(toolkit, verifier.sessionId)).toEqual([]);
  });
});
