import { ArchiveFormatError } from '../archive/ArchiveFormatError';
import { ZipIndex } from '../archive/ZipIndex';
import type { ArchiveServices } from '../archive/ZipWriter';
import { CaptureExtension } from '../capture/CaptureExtension';
import type { Item } from '../library/Item';
import { TimeSlice } from '../TimeSlice';
import type { ImuBatch } from '../tracking/ArDevice';
import { parseEvent, type RecordingEvent } from './events';
import type { RecordingContent } from './finalizeArchive';
import { checkFrameOrder, parseFrameRow } from './frameRows';
import { MAX_UNSYNCED_BYTES, scanImageEntries, type ImageEntry } from './imageEntries';
import { parseImuRow } from './imuRows';
import { createJournalSource, getJournalPath, replayJournal, type JournalName } from './journals';
import { RecordingHeaderSchema } from './manifest';
import { parseJson } from './parsing';
import { RecordingSummary } from './RecordingSummary';

const IMU_BATCH_SIZE = 100;
/** The pre-trigger content and a few seconds more: all that can be written ahead of its rows. */
const MAX_UNSYNCED_DURATION_US = 40e6;

/** `replayJournal` for the journals of one item. */
type JournalReader = (name: JournalName, handleLine: (line: string) => void) => Promise<number>;

/**
 * Rebuilds from the files what the recorder had in memory, without changing them. Each file counts
 * up to its first record that is torn or has no frame row. Returns null if no frame was written.
 */
export async function recoverContent(
  services: ArchiveServices,
  item: Item,
): Promise<RecordingContent | null> {
  const { files } = services;
  if ((await files.getFileSize(item.filePath)) === null) return null;
  const timeSlice = new TimeSlice();
  const readJournal: JournalReader = async (name, handleLine) => {
    const path = getJournalPath(item.id, name);
    if ((await files.getFileSize(path)) === null) {
      throw new ArchiveFormatError(`The journal ${name} is missing`);
    }
    return replayJournal(createJournalSource(files, path), timeSlice, handleLine);
  };

  const { entries, imagesEndOffset } = await scanImageEntries(services, item.filePath, timeSlice);
  const streams = await replayStreams(readJournal, entries);
  const index = new ZipIndex();
  for (const entry of entries) {
    if (!streams || entry.timestampUs > streams.summary.lastFrameUs) break;
    index.addEntry(entry.zipEntry);
    await timeSlice.yieldIfExpired();
  }
  checkDiscardedImages(entries.slice(index.entryCount), imagesEndOffset - index.endOffset);
  return streams && { ...streams, index };
}

/** Refuses a loss that no crash explains, because finalization deletes the discarded images. */
function checkDiscardedImages(entries: ImageEntry[], sizeBytes: number): void {
  const durationUs = (entries.at(-1)?.timestampUs ?? 0) - (entries.at(0)?.timestampUs ?? 0);
  if (sizeBytes <= MAX_UNSYNCED_BYTES && durationUs <= MAX_UNSYNCED_DURATION_US) return;
  throw new ArchiveFormatError(
    `Recovery would discard ${sizeBytes} bytes of images that span ${durationUs} us`,
  );
}

async function replayStreams(
  readJournal: JournalReader,
  entries: ImageEntry[],
): Promise<Omit<RecordingContent, 'index'> | null> {
  const headerLines: string[] = [];
  await readJournal('header', (line) => headerLines.push(line));
  if (headerLines.length === 0) return null;
  // A complete line that is invalid is damage, not a torn write, so its error keeps the files.
  const header = parseJson(RecordingHeaderSchema, headerLines[0]);
  const extension = header.type === 'map_capture' ? new CaptureExtension() : undefined;
  const summary = new RecordingSummary(header, extension);

  const framesSizeBytes = await replayFrames(readJournal, summary, entries);
  if (summary.frameCount === 0) return null;
  const journalSizesBytes = {
    frames: framesSizeBytes,
    accelerometer: await replayImuSamples(readJournal, summary, 'accelerometer'),
    gyroscope: await replayImuSamples(readJournal, summary, 'gyroscope'),
    events: (await readEvents(readJournal, summary.lastFrameUs)).sizeBytes,
  };
  return { summary, journalSizesBytes };
}

/** Passes the frames, pauses and images to `summary`. Returns the valid size of the journal. */
async function replayFrames(
  readJournal: JournalReader,
  summary: RecordingSummary,
  entries: ImageEntry[],
): Promise<number> {
  const { events } = await readEvents(readJournal, Infinity);
  const resumeTimestampsUs = new Set(
    events.filter((event) => event.type === 'resume').map((event) => event.timestampUs),
  );
  let entryIndex = 0;
  return readJournal('frames', (line) => {
    const row = parseFrameRow(line.split(','), summary.header.camera);
    checkFrameOrder(row, summary.frameCount > 0 ? summary.lastFrameUs : null);
    if (resumeTimestampsUs.has(row.timestampUs)) summary.addResume(row.timestampUs);
    summary.addFrame(row);
    while (entryIndex < entries.length && entries[entryIndex].timestampUs <= row.timestampUs) {
      if (entries[entryIndex].isCameraImage) summary.addImage(row);
      entryIndex++;
    }
  });
}

async function readEvents(
  readJournal: JournalReader,
  lastFrameUs: number,
): Promise<{ events: RecordingEvent[]; sizeBytes: number }> {
  const events: RecordingEvent[] = [];
  const sizeBytes = await readJournal('events', (line) => {
    const event = parseEvent(line);
    if (!event || event.timestampUs > lastFrameUs) {
      throw new ArchiveFormatError('The event is unknown or has no frame row');
    }
    events.push(event);
  });
  return { events, sizeBytes };
}

async function replayImuSamples(
  readJournal: JournalReader,
  summary: RecordingSummary,
  sensor: keyof ImuBatch,
): Promise<number> {
  let batch: ImuBatch = { accelerometer: [], gyroscope: [] };
  const sizeBytes = await readJournal(sensor, (line) => {
    batch[sensor].push(parseImuRow(line.split(',')));
    if (batch[sensor].length < IMU_BATCH_SIZE) return;
    summary.addImuSamples(batch);
    batch = { accelerometer: [], gyroscope: [] };
  });
  summary.addImuSamples(batch);
  return sizeBytes;
}
