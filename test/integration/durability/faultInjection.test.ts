import { listAllItems } from '../../support/recording/libraryItems';
import { launchApp, openRecorder } from '../../support/recording/openRecorder';
import { readArchive } from '../../support/recording/readArchive';
import { createFaultyServices, FAULT_TYPES } from './createFaultyServices';
import { listItemPaths } from './itemPaths';
import { SHORT_WALK, TOOL_SCRIPTS } from './toolScripts';

const TOOLS = Object.entries(TOOL_SCRIPTS);
const MIN_CASE_COUNT = 1000;
const MIN_CASES_PER_TEST = MIN_CASE_COUNT / (TOOLS.length * FAULT_TYPES.length);

/** The archive that `runTool` gives without a fault. */
async function recordReference(runTool) {
  const app = await openRecorder(createFaultyServices(SHORT_WALK));
  const recorder = await runTool(app);
  return app.readItemArchive(await recorder.stop());
}

function countStoredFrames(files, finalFrameCount) {
  // Journals are truncated only after the archive is complete.
  const truncatedPaths = files.truncateFile.mock.calls.map(([path]) => path);
  if (truncatedPaths.some((path) => path.includes('/journals/'))) return finalFrameCount;
  const findPath = (suffix) => files.listFilePaths().find((path) => path.endsWith(suffix));
  const countLines = (path) => files.getBytes(path).filter((byte) => byte === 0x0a).length;
  const [headerPath, framesPath] = ['/journals/header', '/journals/frames'].map(findPath);
  // Before the first sync, a power loss can take the header, without which no row is usable.
  if (headerPath && framesPath) return countLines(headerPath) === 0 ? 0 : countLines(framesPath);
  // The journals are created before the archive, and deleted after it is complete.
  return findPath('.zip') ? finalFrameCount : 0;
}

async function recordAndFinalize(services, runTool, scheduleFault) {
  const app = await openRecorder(services);
  scheduleFault();
  // Start rejects if the fault precedes the first frame.
  await Promise.allSettled([runTool(app).then((recorder) => recorder.stop())]);
}

async function recoverAtLaunch(services, runTool, scheduleFault) {
  await runTool(await openRecorder(services));
  scheduleFault();
  await launchApp(services);
}

/** The archive must be the start of `reference`, up to the last frame that reached the disk. */
function checkArchive(archive, reference, frameCount, faultType) {
  const frameTimestampsUs = reference.frameTimestampsUs.slice(0, frameCount);
  const hasFrame = (timestampUs) => frameTimestampsUs.includes(timestampUs);
  // An image is written before its row, so only a power loss keeps the row and loses the image.
  const maxImageCount = faultType === 'power_loss' ? archive.imageTimestampsUs.length : Infinity;
  const imageTimestampsUs = reference.imageTimestampsUs.filter(hasFrame).slice(0, maxImageCount);
  const events = reference.events.filter((event) => hasFrame(event.timestampUs));
  expect(archive).toMatchObject({
    frameTimestampsUs,
    imageTimestampsUs,
    queryTimestampsUs: archive.queryTimestampsUs.filter(hasFrame),
    events: events.slice(0, archive.events.length),
    manifest: {
      frameCount,
      imageCount: imageTimestampsUs.length,
      durationUs: frameTimestampsUs.at(-1),
    },
  });
  expect(listDamagedEntries(archive, reference)).toEqual([]);
}

function listDamagedEntries(archive, reference) {
  return [...reference.entries.keys()].filter((name) => {
    const bytes = archive.entries.get(name);
    const referenceBytes = reference.entries.get(name);
    if (/\.(jpg|png)$/.test(name)) return bytes !== undefined && !bytes.equals(referenceBytes);
    if (!bytes) return true;
    const text = bytes.toString();
    if (name.endsWith('.json')) return typeof JSON.parse(text) !== 'object';
    const hasWholeLines = text === '' || text.endsWith('\n');
    return !hasWholeLines || !referenceBytes.toString().startsWith(text);
  });
}

/** Returns whether the phase has a write at `writeIndex`. */
async function runCase({ runTool, runPhase, reference, faultType }, writeIndex) {
  const services = createFaultyServices(SHORT_WALK);
  const { files } = services;
  jest.spyOn(files, 'truncateFile');
  let frameCount;
  await runPhase(services, runTool, () => {
    // Recovery starts from stored frames, and a recording from none.
    const finalFrameCount = countStoredFrames(files, 0) || reference.manifest.frameCount;
    files.scheduleFault(faultType, writeIndex, () => {
      frameCount = countStoredFrames(files, finalFrameCount);
    });
  });
  if (!files.hasFailed) return false;

  files.clearFault();
  const items = await listAllItems(await launchApp(services));
  const itemPaths = listItemPaths(files);
  expect(items.map((item) => item.state)).toEqual(frameCount === 0 ? [] : ['saved']);
  expect(itemPaths).toEqual(items.map((item) => item.filePath));
  for (const { filePath } of items) {
    checkArchive(await readArchive(files.getBytes(filePath)), reference, frameCount, faultType);
  }
  return true;
}

/** Returns the number of cases. */
async function failEachWrite(scenario) {
  let writeIndex = 0;
  try {
    while (await runCase(scenario, writeIndex)) writeIndex++;
  } catch (cause) {
    throw new Error(`${scenario.runPhase.name} failed at writeIndex ${writeIndex}`, { cause });
  }
  return writeIndex;
}

describe.each(TOOLS)('%s', (_, runTool) => {
  test.each(FAULT_TYPES)('keeps every stored frame after %s at any write', async (faultType) => {
    const scenario = { runTool, faultType, reference: await recordReference(runTool) };
    const recordingCaseCount = await failEachWrite({ ...scenario, runPhase: recordAndFinalize });
    const recoveryCaseCount = await failEachWrite({ ...scenario, runPhase: recoverAtLaunch });
    expect(scenario.reference.imageTimestampsUs.length).toBeGreaterThan(1);
    expect(recoveryCaseCount).toBeGreaterThan(10);
    expect(recordingCaseCount + recoveryCaseCount).toBeGreaterThanOrEqual(MIN_CASES_PER_TEST);
  });
});
