import { basename, dirname } from 'node:path';
import { crc32 } from 'node:zlib';

import type { Annotation } from '../../src/core/annotations/Annotation';
import {
  completeZipFile,
  createMemoryEntry,
  type EntrySource,
} from '../../src/core/archive/ZipWriter';
import { ENTRY_NAMES, formatImageEntryName } from '../../src/core/recording/entryNames';
import type { RecordingEvent } from '../../src/core/recording/events';
import { formatFrameRow, FRAME_HEADER } from '../../src/core/recording/frameRows';
import { formatImuRow, IMU_HEADER, IMU_SENSORS } from '../../src/core/recording/imuRows';
import { encodeLines } from '../../src/core/recording/journals';
import {
  createManifestEntry,
  describeOrigin,
  FORMAT_VERSION,
  type Manifest,
} from '../../src/core/recording/manifest';
import type { ArFrame, ImuSample } from '../../src/core/tracking/ArDevice';
import { SegmentCounter } from '../../src/core/tracking/segments';
import { createFakeDeviceServices } from '../fakes/fakeDeviceServices';
import { NodeFileSystem } from '../node/NodeFileSystem';

/** Timestamps are on the recording's clock, so the first frame is at 0. */
export interface ArchiveContent {
  camera: Manifest['camera'];
  /** A frame without a `segmentIndex` gets the one that the recorder would give it. */
  frames: readonly (ArFrame & { segmentIndex?: number })[];
  images: readonly { timestampUs: number; jpegBytes: Uint8Array }[];
  accelerometer?: readonly ImuSample[];
  gyroscope?: readonly ImuSample[];
  events?: readonly RecordingEvent[];
  annotations?: readonly Annotation[];
  manifest?: Partial<Manifest>;
}

/** Creates or replaces an archive with the app's writer. Equal content gives equal bytes. */
export async function writeArchive(outputPath: string, content: ArchiveContent): Promise<void> {
  const { frames, images, events = [], annotations } = content;
  const manifest = createManifest(content);
  const segmentCounter = new SegmentCounter();
  const frameLines = frames.map((frame) =>
    formatFrameRow({ segmentIndex: segmentCounter.addFrame(frame), ...frame }),
  );
  const eventLines = events.map((event) => JSON.stringify(event));
  const entries = [
    ...images.map(({ timestampUs, jpegBytes }) =>
      createMemoryEntry(formatImageEntryName(timestampUs), [jpegBytes]),
    ),
    createTextEntry(ENTRY_NAMES.frames, [FRAME_HEADER, ...frameLines]),
    ...IMU_SENSORS.map((sensor) => {
      const samples = content[sensor] ?? [];
      return createTextEntry(ENTRY_NAMES[sensor], [IMU_HEADER, ...samples.map(formatImuRow)]);
    }),
    createTextEntry(ENTRY_NAMES.events, eventLines),
    createManifestEntry(manifest),
  ];
  if (annotations) {
    entries.push(createTextEntry(ENTRY_NAMES.annotations, [JSON.stringify(annotations)]));
  }

  const files = new NodeFileSystem(dirname(outputPath));
  await files.createDirectory('');
  await completeZipFile({ files, computeCrc32: crc32 }, basename(outputPath), {
    entries,
    modifiedAt: new Date(manifest.startedAt),
  });
}

function createManifest({ camera, frames, images, manifest }: ArchiveContent): Manifest {
  return {
    formatVersion: FORMAT_VERSION,
    id: '00000000-0000-4000-8000-000000000000',
    type: 'sim_recording',
    startedAt: '2027-01-01T00:00:00.000Z',
    durationUs: frames.at(-1)?.timestampUs ?? 0,
    stopReason: 'user',
    ...describeOrigin(createFakeDeviceServices()),
    camera,
    frameCount: frames.length,
    imageCount: images.length,
    droppedImageCount: 0,
    location: null,
    ...manifest,
  };
}

function createTextEntry(name: string, lines: readonly string[]): EntrySource {
  return createMemoryEntry(name, [encodeLines(lines)]);
}
