import { countMapTestRequests } from '../../../src/core/mapTest/RecordingInput';
import { RecordSession } from '../../../src/core/recording/RecordSession';
import { loadReport } from '../../../src/core/sessions/report/SessionReport';
import { getSession, listRequests } from '../../../src/core/sessions/sessionStorage';
import { createPortraitPose, createWalk } from '../../support/createWalk';
import { setUpMapTest } from '../../support/sessions/setUpMapTest';
import { listMarkerPositions } from '../../support/sessions/storedSessions';

const LATENCY_MS = 200;

async function addPausedRecording(toolkit) {
  const session = new RecordSession(toolkit);
  await toolkit.arSession.open('720p');
  await session.start();
  await jest.advanceTimersByTimeAsync(3000);
  session.recorder.pause();
  await jest.advanceTimersByTimeAsync(5000);
  session.recorder.resume();
  await jest.advanceTimersByTimeAsync(3000);
  return session.stop();
}

describe('the images of a map test', () => {
  test('are one per 2 s of recording time', async () => {
    const { service, runTest } = await setUpMapTest();
    const localize = jest.spyOn(service, 'localize');
    await runTest();
    const images = localize.mock.calls.map(([, query]) =>
      Buffer.from(query.imageBytes.slice(2, -2)),
    );
    expect(images.map(String)).toEqual([0, 2, 4, 6, 8, 10].map((timeS) => `image ${timeS * 1e6}`));
  });

  test('are counted without a request', async () => {
    const { toolkit, service, item } = await setUpMapTest();
    expect(await countMapTestRequests(toolkit, item.id)).toBe(6);
    expect(service.requestTimesMs).toEqual([]);
  });

  test('have normal tracking', async () => {
    const source = createWalk(7, (timeS) =>
      timeS > 1 && timeS < 4.5 ? { trackingStatus: 'excessive_motion' } : undefined,
    );
    const { toolkit, runTest } = await setUpMapTest(source);
    const requests = await listRequests(toolkit, await runTest());
    expect(requests.map(({ frameTimestampUs }) => frameTimestampUs / 1e6)).toEqual([0, 4.5, 6]);
  });
});

describe('the report of a map test', () => {
  describe('whose first image is not found', () => {
    let report;

    beforeAll(async () => {
      const { toolkit, runTest } = await setUpMapTest();
      report = await loadReport(toolkit, await runTest(['not_found']));
    });

    test('names the recording', () => {
      expect(report.session.sourceItemName).toBe('Walk');
    });

    test('is complete', () => {
      expect(report.session.endReason).toBe('completed');
    });

    test('has its first fix at the response to the second image', () => {
      expect(report.figures.timeToFirstFixMs).toBe(2000 + LATENCY_MS);
    });

    test('is localized for 9 of 11 s', () => {
      expect(report.figures.localizedTimeFraction).toBeCloseTo(9 / 11, 5);
    });

    test('has no drift in four compared fixes', () => {
      expect(report.figures).toMatchObject({ comparedFixCount: 4, driftCount: 0 });
    });
  });

  test('marks each result where its image was taken', async () => {
    const { toolkit, runTest } = await setUpMapTest();
    const report = await loadReport(toolkit, await runTest(['localized', 'http_500', 'not_found']));
    expect(listMarkerPositions(report.plans[0].plan, 'error')).toEqual([[0, -1]]);
    expect(listMarkerPositions(report.plans[0].plan, 'not_found')).toEqual([[0, -2]]);
  });

  test('counts a tracker jump that the next fix confirms as drift', async () => {
    const source = createWalk(7, (timeS) => ({
      worldFromCamera: createPortraitPose([timeS < 3 ? 0 : 1.5, 0, -0.5 * timeS]),
    }));
    const { toolkit, runTest } = await setUpMapTest(source);
    const { findings } = await loadReport(toolkit, await runTest());
    expect(findings.listed).toMatchObject([{ title: 'Drift of 1.50 m', detail: 'At 0:04' }]);
  });

  test('excludes the time for which the recording was paused', async () => {
    const { toolkit, runTest } = await setUpMapTest(createWalk(11), addPausedRecording);
    const session = await getSession(toolkit, await runTest());
    expect(session.durationMs / 1000).toBeCloseTo(6, 0);
  });

  test('outlives the recording', async () => {
    const { toolkit, item, runTest } = await setUpMapTest();
    const sessionId = await runTest();
    await toolkit.library.deleteItems([item.id]);
    expect((await loadReport(toolkit, sessionId)).requests).toHaveLength(6);
  });
});

describe('a running map test', () => {
  test('reports its progress by result', async () => {
    const { startTest } = await setUpMapTest();
    const { mapTest } = startTest(['not_found']);
    await jest.advanceTimersByTimeAsync(3.5 * LATENCY_MS);
    const { resultCounts } = mapTest.getSnapshot();
    expect(resultCounts).toEqual({ localized: 2, not_found: 1, error: 0 });
  });

  test('prevents the deletion of its recording', async () => {
    const { toolkit, item, startTest } = await setUpMapTest();
    startTest();
    await jest.advanceTimersByTimeAsync(LATENCY_MS);
    await expect(toolkit.library.deleteItems([item.id])).rejects.toThrow('in use');
  });

  test('keeps the screen awake until it ends', async () => {
    const { services, startTest } = await setUpMapTest();
    const { waitForSessionId } = startTest();
    await jest.advanceTimersByTimeAsync(LATENCY_MS);
    expect(services.setKeepAwake.mock.calls).toEqual([[true]]);
    await waitForSessionId();
    expect(services.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });
});

describe('a cancellation during the third request', () => {
  async function runCanceledTest() {
    const { toolkit, service, startTest } = await setUpMapTest();
    const { mapTest, waitForSessionId } = startTest();
    await jest.advanceTimersByTimeAsync(2.5 * LATENCY_MS);
    mapTest.cancel();
    return { service, session: await getSession(toolkit, await waitForSessionId()) };
  }

  test('prevents further requests', async () => {
    const { service } = await runCanceledTest();
    expect(service.requestTimesMs).toHaveLength(3);
  });

  test('ends the session with the first two results', async () => {
    const { session } = await runCanceledTest();
    expect(session).toMatchObject({ endReason: 'canceled', localizedCount: 2, errorCount: 0 });
  });
});

describe('a lost connection', () => {
  async function startTestAndDisconnect() {
    const setup = await setUpMapTest();
    const runningTest = setup.startTest(['localized', 'network']);
    await jest.advanceTimersByTimeAsync(1.5 * LATENCY_MS);
    setup.services.network.setValue(false);
    await jest.advanceTimersByTimeAsync(60_000);
    return { ...setup, ...runningTest };
  }

  test('suspends the test', async () => {
    const { service } = await startTestAndDisconnect();
    expect(service.requestTimesMs).toHaveLength(2);
  });

  test('leaves no image without a result after a reconnection', async () => {
    const { toolkit, services, waitForSessionId } = await startTestAndDisconnect();
    services.network.setValue(true);
    const session = await getSession(toolkit, await waitForSessionId());
    expect(session).toMatchObject({ endReason: 'completed', localizedCount: 6, errorCount: 0 });
  });

  test('does not prevent a cancellation', async () => {
    const { toolkit, mapTest, waitForSessionId } = await startTestAndDisconnect();
    mapTest.cancel();
    expect((await getSession(toolkit, await waitForSessionId())).endReason).toBe('canceled');
  });
});

describe('a minute in the background', () => {
  /** The second request is in flight at the change of state, and ends with `result` 5 s later. */
  async function runInterruptedTest(result) {
    const { toolkit, services, service, startTest } = await setUpMapTest();
    const { waitForSessionId } = startTest();
    service.script = (index) => (index === 1 ? { result, latencyMs: 5000 } : undefined);
    await jest.advanceTimersByTimeAsync(1.5 * LATENCY_MS);
    services.appLifecycle.setValue('background');
    await jest.advanceTimersByTimeAsync(60_000);
    services.appLifecycle.setValue('active');
    return loadReport(toolkit, await waitForSessionId());
  }

  test('leaves no image without a result', async () => {
    const { session } = await runInterruptedTest('network');
    expect(session).toMatchObject({ endReason: 'completed', localizedCount: 6, errorCount: 0 });
  });

  test('does not count as latency', async () => {
    const { figures } = await runInterruptedTest('localized');
    expect(figures.latencyP95Ms).toBe(LATENCY_MS);
  });
});

describe('a clock that is set back by an hour', () => {
  async function runTestWithClockChange(changeAtMs, results?) {
    const { toolkit, startTest } = await setUpMapTest();
    const { waitForSessionId } = startTest(results);
    await jest.advanceTimersByTimeAsync(changeAtMs);
    jest.setSystemTime(Date.now() - 3_600_000);
    return listRequests(toolkit, await waitForSessionId());
  }

  test('does not change the latency of a request', async () => {
    const [request] = await runTestWithClockChange(LATENCY_MS / 2);
    expect(request.latencyMs).toBe(LATENCY_MS);
  });

  test('does not extend a back-off', async () => {
    expect(await runTestWithClockChange(1000, ['http_503'])).toHaveLength(6);
  });
});

describe('a map test that fails', () => {
  test('backs off by 2, 4, 8, 16 and 30 s', async () => {
    const { service, runTest } = await setUpMapTest(createWalk(15));
    await runTest(Array(8).fill('http_429'));
    const timesMs = service.requestTimesMs;
    const delaysMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index] - LATENCY_MS);
    expect(delaysMs.map((delayMs) => Math.round(delayMs / 1000))).toEqual([2, 4, 8, 16, 30]);
  });

  test('stops after six consecutive errors', async () => {
    const { toolkit, runTest } = await setUpMapTest(createWalk(15));
    const session = await getSession(toolkit, await runTest(Array(8).fill('http_429')));
    expect(session).toMatchObject({ endReason: 'repeated_errors', errorCount: 6 });
  });

  test('stops when the credentials are rejected', async () => {
    const { toolkit, runTest } = await setUpMapTest();
    const session = await getSession(toolkit, await runTest(Array(6).fill('unauthorized')));
    expect(session).toMatchObject({ endReason: 'unauthorized', errorCount: 1 });
  });
});

describe('a map test of a damaged recording', () => {
  async function runTestOfDamagedRecording() {
    const { toolkit, services, item, runTest } = await setUpMapTest();
    await services.files.truncateFile(item.filePath, 100);
    return { toolkit, services, item, error: await runTest().catch((error) => error) };
  }

  test('rejects with an ArchiveFormatError', async () => {
    const { error } = await runTestOfDamagedRecording();
    expect(error.name).toBe('ArchiveFormatError');
  });

  test('unlocks the recording', async () => {
    const { toolkit, item } = await runTestOfDamagedRecording();
    await toolkit.library.deleteItems([item.id]);
    expect(await toolkit.library.countItems()).toBe(0);
  });

  test('turns keep-awake off', async () => {
    const { services } = await runTestOfDamagedRecording();
    expect(services.setKeepAwake).toHaveBeenLastCalledWith(false);
  });
});
