import { UserFacingError } from '../errors';
import type { Pose } from '../geometry/pose';
import type { Item } from '../library/Item';
import type { FrameRow } from '../recording/frameRows';
import { RecordingReader } from '../recording/RecordingReader';
import type { Toolkit } from '../Toolkit';
import { getNormalPose } from '../tracking/frameTracking';

export const QUERY_INTERVAL_S = 2;

export type QueryFrame = FrameRow & { worldFromCamera: Pose };

export interface RecordingInput {
  item: Item;
  reader: RecordingReader;
  frames: FrameRow[];
  /** The same for every test of the recording, which makes its reports comparable. */
  queryFrames: QueryFrame[];
}

type Dependencies = Pick<Toolkit, 'library' | 'files' | 'computeCrc32'>;

/** The item cannot be deleted, and its archive is open, until `processInput` has settled. */
export async function processRecording<Result>(
  toolkit: Dependencies,
  itemId: string,
  processInput: (input: RecordingInput) => Result | Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const unlockItem = toolkit.library.lockItem(itemId);
  let reader: RecordingReader | undefined;
  try {
    const item = await toolkit.library.getItem(itemId);
    if (!item) throw new UserFacingError('This recording has been deleted.');
    reader = await RecordingReader.open(toolkit, item.filePath);
    const { frames, queryFrames } = await readInputFrames(reader, signal);
    return await processInput({ item, reader, frames, queryFrames });
  } finally {
    unlockItem();
    await reader?.close();
  }
}

export function countMapTestRequests(
  toolkit: Dependencies,
  itemId: string,
  signal?: AbortSignal,
): Promise<number> {
  return processRecording(toolkit, itemId, ({ queryFrames }) => queryFrames.length, signal);
}

/** The query frame of each interval is its first frame with an image and normal tracking. */
async function readInputFrames(
  reader: RecordingReader,
  signal?: AbortSignal,
): Promise<Pick<RecordingInput, 'frames' | 'queryFrames'>> {
  const frames: FrameRow[] = [];
  const frameByInterval = new Map<number, QueryFrame>();
  await reader.visitFrames((frame, hasImage) => {
    frames.push(frame);
    const worldFromCamera = getNormalPose(frame);
    if (!hasImage || !worldFromCamera) return;
    const intervalIndex = Math.floor(frame.timestampUs / (QUERY_INTERVAL_S * 1e6));
    if (frameByInterval.has(intervalIndex)) return;
    frameByInterval.set(intervalIndex, { ...frame, worldFromCamera });
  }, signal);
  return { frames, queryFrames: [...frameByInterval.values()] };
}
