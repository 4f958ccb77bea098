import { loadComparison } from '../../../src/core/mapTest/comparison';
import { setUpMapTest } from '../../support/sessions/setUpMapTest';
import { listMarkerPositions, storeSession } from '../../support/sessions/storedSessions';

/** The second image and its retry are rejected, which ends the test. */
const INCOMPLETE_RESULTS = ['not_found', 'unauthorized', 'unauthorized'];

let setup;

beforeAll(async () => {
  setup = await setUpMapTest();
});

/** The recording has six images. Image `i` was taken at `2 * i` s from z = `-i` m. */
async function compareResults(resultsA: string[], resultsB: string[]) {
  const { toolkit, runTest } = setup;
  return loadComparison(toolkit, await runTest(resultsA), await runTest(resultsB));
}

test('marks the positions that changed result on both plans', async () => {
  const { plans } = await compareResults(
    ['not_found', 'not_found', 'localized', 'localized'],
    ['not_found', 'localized', 'localized', 'not_found'],
  );
  const changedZsM = plans.map((plan) => listMarkerPositions(plan, 'changed').map(([, zM]) => zM));
  expect(changedZsM).toEqual([
    [-1, -3],
    [-1, -3],
  ]);
});

test('shows the results of each test on its own plan', async () => {
  const { plans } = await compareResults(['not_found'], ['localized', 'not_found']);
  expect(listMarkerPositions(plans[0], 'not_found')).toEqual([[0, 0]]);
  expect(listMarkerPositions(plans[1], 'not_found')).toEqual([[0, -1]]);
});

test('lists consecutive changes in one direction together', async () => {
  const { listedChanges } = await compareResults(
    ['localized', 'not_found', 'not_found', 'localized'],
    ['localized', 'localized', 'localized', 'not_found'],
  );
  expect(listedChanges).toEqual([
    { title: 'Only B localized', detail: 'From 0:02 to 0:04, 2 images' },
    { title: 'Only A localized', detail: 'At 0:06, 1 image' },
  ]);
});

test.each([
  [['not_found'], ['not_found'], 'No result changed'],
  [['not_found', 'not_found'], [], 'B localized 2 more images'],
  [[], ['not_found'], 'A localized 1 more image'],
  [['not_found'], ['localized', 'not_found'], 'Equally many fixes, in different places'],
])('the verdict for %j against %j is "%s"', async (resultsA, resultsB, expectedTitle) => {
  expect((await compareResults(resultsA, resultsB)).verdict.title).toBe(expectedTitle);
});

test('the verdict says that the test with more fixes has more drift events', async () => {
  const { toolkit, service, runTest } = setup;
  const sessionIdA = await runTest(['not_found']);
  const falseFix = { status: 'localized', mapFromCamera: [50, 0, 0, 0, 0, 0, 1] };
  jest.spyOn(service, 'localize').mockResolvedValueOnce(falseFix);
  const { verdict } = await loadComparison(toolkit, sessionIdA, await runTest());
  expect(verdict.title).toBe('B localized 1 more image, but has 1 more drift event');
});

test('does not count an error as a change', async () => {
  const { verdict } = await compareResults(['timeout'], ['localized', 'timeout']);
  expect(verdict.title).toBe('No result changed');
  expect(verdict.message).toMatch(/^Of 4 images .* Not compared: 2 images/);
});

test('compares only the images that an incomplete test has sent', async () => {
  const { verdict } = await compareResults([], INCOMPLETE_RESULTS);
  expect(verdict.message).toMatch(/^Of 1 image .* Not compared: 5 images/);
});

test('has a caveat for an incomplete test', async () => {
  const { caveats } = await compareResults([], INCOMPLETE_RESULTS);
  expect(caveats.map(({ title }) => title)).toContain('Test B is incomplete');
});

test('draws the whole path on the plan of an incomplete test', async () => {
  const { plans } = await compareResults(INCOMPLETE_RESULTS, []);
  const [, lastZM] = plans[0].paths[0].at(-1);
  expect(lastZM).toBeLessThan(-5);
});

test('refuses a session that is not a test of the same recording', async () => {
  const { toolkit, runTest } = setup;
  const comparison = loadComparison(toolkit, await runTest(), await storeSession(toolkit));
  await expect(comparison).rejects.toThrow('Only two tests of the same recording');
});
