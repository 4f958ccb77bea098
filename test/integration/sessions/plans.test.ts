import { composePoses, createPose, createRotation } from '../../../src/core/geometry/pose';
import { loadReport } from '../../../src/core/sessions/report/SessionReport';
import { openToolkit } from '../../../src/core/Toolkit';
import { createTestServices } from '../../support/createTestServices';
import { createFrame } from '../../support/createWalk';
import {
  CONSISTENT_FIX,
  createAttempt,
  createSessionWriter,
  createTestReport,
  FIRST_FIX,
  listMarkerPositions,
  NOT_FOUND,
  TIMEOUT,
} from '../../support/sessions/storedSessions';

jest.useFakeTimers();

const NEW_WORLD_FROM_WORLD = createPose([7, 0, 3], createRotation([0, 1, 0], 90));

/** A fix at z = 0, a camera restart in another world frame, then `requests` from z = -5 m on. */
async function createPlansWithRestart(requests) {
  const toolkit = await openToolkit(createTestServices());
  const writer = await createSessionWriter(toolkit);
  function addRequest(request, trueFrame, worldFromCamera) {
    const frame = { ...trueFrame, worldFromCamera };
    writer.addFrame(frame, 'requesting');
    writer.addRequest(createAttempt(request, trueFrame), frame, null);
  }
  addRequest(FIRST_FIX, createFrame(0), createFrame(0).worldFromCamera);
  writer.addCameraStop();
  for (const [index, request] of requests.entries()) {
    const frame = createFrame(10 + 2 * index);
    addRequest(request, frame, composePoses(NEW_WORLD_FROM_WORLD, frame.worldFromCamera));
  }
  await writer.finish();
  return (await loadReport(toolkit, writer.sessionId)).plans;
}

test('marks each request at its device position by result', async () => {
  const requests = [FIRST_FIX, NOT_FOUND, TIMEOUT];
  const [{ plan }] = (await createTestReport({ requests })).plans;
  expect(listMarkerPositions(plan, 'localized')).toEqual([[0, 0]]);
  expect(listMarkerPositions(plan, 'not_found')).toEqual([[0, -1]]);
  expect(listMarkerPositions(plan, 'error')).toEqual([[0, -2]]);
});

test('numbers a gap at its middle request', async () => {
  const requests = [FIRST_FIX, NOT_FOUND, NOT_FOUND, NOT_FOUND, CONSISTENT_FIX];
  const [{ plan }] = (await createTestReport({ requests })).plans;
  expect(plan.markers.find(({ label }) => label === '1').position[1]).toBeCloseTo(-2);
});

test('aligns the runs before and after a camera restart by their fixes', async () => {
  const plans = await createPlansWithRestart([FIRST_FIX, NOT_FOUND]);
  expect(plans).toHaveLength(1);
  expect(listMarkerPositions(plans[0].plan, 'not_found')).toEqual([[0, -6]]);
});

test('draws no line across a camera restart', async () => {
  const [{ plan }] = await createPlansWithRestart([FIRST_FIX, NOT_FOUND]);
  expect(plan.paths.map((path) => path.length)).toEqual([1, 2]);
});

test('gives a run without a fix its own plan', async () => {
  const plans = await createPlansWithRestart([NOT_FOUND]);
  expect(plans.map(({ runIndices }) => runIndices)).toEqual([[0], [1]]);
});
