import { createTestServices } from '../../support/createTestServices';
import { createWalk } from '../../support/createWalk';
import { openRecorder, RECORD_OPTIONS } from '../../support/recording/openRecorder';

const WALK = createWalk(10);

const isOutsideGap = ({ timestampUs }) => timestampUs <= 1e6 || timestampUs >= 2e6;

async function listStreamGaps(changes, options = RECORD_OPTIONS) {
  const { library, recordItem } = await openRecorder(createTestServices({ ...WALK, ...changes }));
  const item = await recordItem(10, options);
  return (await library.getItemStats(item.id)).streamGaps;
}

test.each(['frames', 'accelerometer', 'gyroscope'])('reports a gap in the %s', async (stream) => {
  const gaps = await listStreamGaps({ [stream]: WALK[stream].filter(isOutsideGap) });
  expect(gaps).toContainEqual({ stream, startUs: 1e6, durationUs: 1e6 });
});

test('reports a gap in the images', async () => {
  const readImage = async (timestampUs) =>
    isOutsideGap({ timestampUs }) ? WALK.readImage(timestampUs) : null;
  expect(await listStreamGaps({ readImage })).toEqual([
    { stream: 'images', startUs: 1e6, durationUs: 1e6 },
  ]);
});

test('reports a sensor without any sample as one gap', async () => {
  expect(await listStreamGaps({ gyroscope: [] })).toEqual([
    { stream: 'gyroscope', startUs: 0, durationUs: 10e6 },
  ]);
});

test('reports no image gap where images are stored only on request', async () => {
  expect(await listStreamGaps({}, { type: 'map_capture', imageMode: 'on_request' })).toEqual([]);
});

test('keeps the 20 longest gaps of a stream', async () => {
  const gyroscope = WALK.gyroscope.filter(
    ({ timestampUs }) => timestampUs % (timestampUs < 9e6 ? 200_000 : 1e6) === 0,
  );
  const durationsUs = (await listStreamGaps({ gyroscope })).map((gap) => gap.durationUs);
  expect(durationsUs).toEqual([...Array(19).fill(200_000), 1e6]);
});
