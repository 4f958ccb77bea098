import * as v from 'valibot';

import { createMemoryEntry, type EntrySource } from '../archive/ZipWriter';
import { CaptureStatsSchema } from '../capture/CaptureStats';
import type { Services } from '../Services';
import { encodeUtf8 } from '../text/utf8';
import { ENTRY_NAMES } from './entryNames';
import { FiniteNumberSchema } from './parsing';
import { StreamGapSchema } from './streamGaps';

export const FORMAT_VERSION = 1;

const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const PixelCountSchema = v.pipe(CountSchema, v.minValue(1));

export const ManifestSchema = v.object({
  formatVersion: v.literal(
    FORMAT_VERSION,
    (issue) => `Unsupported version ${issue.received}; expected ${FORMAT_VERSION}`,
  ),
  id: v.string(),
  type: v.picklist(['sim_recording', 'diagnostic_recording', 'map_capture']),
  startedAt: v.pipe(v.string(), v.isoTimestamp()),
  durationUs: CountSchema,
  stopReason: v.picklist([
    'user',
    'background',
    'interruption',
    'low_storage',
    'duration_limit',
    'error',
    'recovered',
  ]),
  simulated: v.boolean(),
  app: v.object({ name: v.string(), version: v.string() }),
  device: v.object({ model: v.string(), os: v.string(), tracker: v.string() }),
  camera: v.object({
    width: PixelCountSchema,
    height: PixelCountSchema,
    imageRotationDeg: v.picklist([0, 90, 180, 270]),
  }),
  frameCount: CountSchema,
  imageCount: CountSchema,
  droppedImageCount: CountSchema,
  location: v.nullable(v.object({ lat: FiniteNumberSchema, lng: FiniteNumberSchema })),
  // Derived figures. A stream or finding that a later release adds must not block the streams.
  streamGaps: v.fallback(v.optional(v.array(StreamGapSchema)), undefined),
  captureStats: v.fallback(v.optional(CaptureStatsSchema), undefined),
});

export type Manifest = v.InferOutput<typeof ManifestSchema>;
export type StopReason = Manifest['stopReason'];
export type RecordingType = Manifest['type'];

/** What is known at the first frame. It is journaled, so that recovery can write the manifest. */
export const RecordingHeaderSchema = v.object({
  ...v.pick(ManifestSchema, ['type', 'startedAt', 'simulated', 'app', 'device', 'camera']).entries,
  /** The timestamp from which every frame should have an image. Null if none has to. */
  imagesExpectedFromUs: v.nullable(v.number()),
});

export type RecordingHeader = v.InferOutput<typeof RecordingHeaderSchema>;
export type OriginServices = Pick<Services, 'isSimulated' | 'appInfo' | 'deviceInfo'>;

export function describeOrigin(
  services: OriginServices,
): Pick<Manifest, 'simulated' | 'app' | 'device'> {
  return { simulated: services.isSimulated, app: services.appInfo, device: services.deviceInfo };
}

/** `manifest` is that of a recording or of a diagnostic dump. */
export function createManifestEntry(manifest: object): EntrySource {
  const text = `${JSON.stringify(manifest, null, 2)}\n`;
  return createMemoryEntry(ENTRY_NAMES.manifest, [encodeUtf8(text)]);
}
