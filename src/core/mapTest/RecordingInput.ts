import { UserFacingError } from '../errors';
import type { Pose } from '../geometry/pose';
import type { Item } from '../library/Item';
import type { FrameRow } from '../recording/frameRows';
import { RecordingReader } from '../recording/RecordingReader';
import { visitItems } from '../sessions/report/lists';
import { TimeSlice } from '../TimeSlice';
import type { Toolkit } from '../Toolkit';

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
    const frames = await reader.readFrames(signal);
    const queryFrames = await selectQueryFrames(frames, reader.imageTimestampsUs);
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

/** In each interval, the first frame that has an image and normal tracking. */
async function selectQueryFrames(
  frames: FrameRow[],
  imageTimestampsUs: readonly number[],
): Promise<QueryFrame[]> {
  const frameByInterval = new Map<number, QueryFrame>();
  let imageIndex = 0;
  await visitItems(frames, new TimeSlice(), (frame) => {
    const { timestampUs, trackingStatus, worldFromCamera } = frame;
    while (imageTimestampsUs[imageIndex] < timestampUs) imageIndex++;
    const hasImage = imageTimestampsUs[imageIndex] === timestampUs;
    if (!hasImage || trackingStatus !== 'normal' || !worldFromCamera) return;
    const intervalIndex = Math.floor(timestampUs / (QUERY_INTERVAL_S * 1e6));
    if (frameByInterval.has(intervalIndex)) return;
    frameByInterval.set(intervalIndex, { ...frame, worldFromCamera });
  });
  return [...frameByInterval.values()];
}
