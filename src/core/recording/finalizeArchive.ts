import * as v from 'valibot';

import type { ZipIndex } from '../archive/ZipIndex';
import {
  completeZipFile,
  createMemoryEntry,
  type ArchiveServices,
  type EntrySource,
} from '../archive/ZipWriter';
import type { FileSystem } from '../files/FileSystem';
import type { Item } from '../library/Item';
import { encodeUtf8 } from '../text/utf8';
import { TimeSlice } from '../TimeSlice';
import { ENTRY_NAMES } from './entryNames';
import { FRAME_HEADER } from './frameRows';
import { IMU_HEADER } from './imuRows';
import { createJournalSource, encodeLines, getJournalPath, replayJournal } from './journals';
import { createManifestEntry, FORMAT_VERSION, type Manifest, type StopReason } from './manifest';
import { parseJson } from './parsing';
import type { RecordingSummary } from './RecordingSummary';

/** The journals that become entries unchanged, each after its header lines. */
const COPIED_JOURNALS = [
  { name: 'frames', headerLines: [FRAME_HEADER] },
  { name: 'accelerometer', headerLines: [IMU_HEADER] },
  { name: 'gyroscope', headerLines: [IMU_HEADER] },
  { name: 'events', headerLines: [] },
] as const;

const JsonObjectSchema = v.object({});

/** The valid part of an unfinished recording's files. */
export interface StoredStreams {
  index: ZipIndex;
  journalSizesBytes: Record<(typeof COPIED_JOURNALS)[number]['name'], number>;
}

export interface RecordingContent extends StoredStreams {
  summary: RecordingSummary;
}

/**
 * Appends the small entries and the central directory to the images at `item.filePath`. It copies
 * no image and changes no journal, so it can be repeated after any failure.
 */
export async function finalizeArchive(
  services: ArchiveServices,
  item: Item,
  { summary, index, journalSizesBytes }: RecordingContent,
  stopReason: StopReason,
): Promise<Manifest> {
  const { files } = services;
  const { type, startedAt, simulated, app, device, camera } = summary.header;
  const extensionResult = await summary.extension?.finish();
  const manifest: Manifest = {
    formatVersion: FORMAT_VERSION,
    id: item.id,
    type,
    startedAt,
    durationUs: summary.lastFrameUs,
    stopReason,
    simulated,
    app,
    device,
    camera,
    frameCount: summary.frameCount,
    imageCount: summary.imageCount,
    droppedImageCount: summary.missingImageCount,
    location: item.location,
    streamGaps: summary.listStreamGaps(),
    captureStats: extensionResult?.captureStats,
  };

  const entries = COPIED_JOURNALS.map(({ name, headerLines }): EntrySource => {
    const path = getJournalPath(item.id, name);
    const journalSource = createJournalSource(files, path, journalSizesBytes[name]);
    return {
      name: ENTRY_NAMES[name],
      async source(handleChunk) {
        await handleChunk(encodeLines(headerLines));
        await journalSource(handleChunk);
      },
    };
  });
  if (type === 'diagnostic_recording') entries.push(await createAnnotationsEntry(files, item.id));
  for (const { name, chunks } of extensionResult?.entries ?? []) {
    entries.push(createMemoryEntry(name, chunks));
  }
  entries.push(createManifestEntry(manifest));

  const modifiedAt = new Date(item.createdAt);
  await completeZipFile(services, item.filePath, { index, entries, modifiedAt });
  return manifest;
}

async function createAnnotationsEntry(files: FileSystem, itemId: string): Promise<EntrySource> {
  const source = createJournalSource(files, getJournalPath(itemId, 'annotations'));
  const validLines: string[] = [];
  await replayJournal(source, new TimeSlice(), (line) => {
    parseJson(JsonObjectSchema, line);
    validLines.push(line);
  });
  return createMemoryEntry(ENTRY_NAMES.annotations, [encodeUtf8(`[${validLines.join(',\n')}]\n`)]);
}
