/**
 * A diagnostic recording of 2.9 s, with a frame every 0.1 s and an image every 0.2 s:
 *
 *   0.1 s  a query that localizes, with its response at 0.25 s
 *   0.6 s  a query that gives not_found, with its response at 0.75 s
 *   0.7 s  one frame of excessive motion
 *   0.9 s  a query that fails, with its response at 1.05 s
 *   1.3 s  a query that moves the map, with its response at 1.45 s
 *   2.0 s  two frames without tracking
 */
import { writeArchive, type ArchiveContent } from '../../../dev/archive/writeArchive';
import {
  rotateCameraPose,
  rotateSize,
  type ImageRotationDeg,
} from '../../../src/core/geometry/imageRotation';
import {
  composePoses,
  createPose,
  createRotation,
  invertPose,
  transformPoint,
  type Vector3,
} from '../../../src/core/geometry/pose';
import { createViewCamera } from '../../../src/core/geometry/projection';
import type { ArFrame } from '../../../src/core/tracking/ArDevice';
import type { Pixel, RenderedView } from './ReplayEngine';
import { createTestPath } from './testDirectory';
import { createTestImage } from './testImages';

export const DURATION_US = 2_900_000;
export const MARKER_IN_MAP: Vector3 = [8.2, 1.3, -6.4];
export const ANNOTATION_LABEL = 'Tür "入口"';

const FRAME_INTERVAL_US = 100_000;
const IMAGE_SIZE = { width: 640, height: 480 };
const STATUS_BY_FRAME_INDEX = { 7: 'excessive_motion', 20: 'relocalizing', 21: 'relocalizing' };
const FIRST_MAP_FROM_WORLD = createPose([10, 1, -4], createRotation([0, 1, 0], 40));
const SECOND_MAP_FROM_WORLD = createPose([10.3, 1.1, -4.1], [0.02, 0.37, -0.03, 0.93]);
const SECOND_RESPONSE_TIME_US = 1_450_000;
const ANNOTATION_IN_MAP: Vector3 = [7.8, 0.4, -6.1];
const LANDMARK_IN_WORLD: Vector3 = [0.7, 0.8, -3];

/** `uprightRotationDeg` is the rotation that makes the images upright, which is 90 in portrait. */
export async function createTestContent(
  uprightRotationDeg: ImageRotationDeg = 90,
): Promise<ArchiveContent> {
  const frames = Array.from({ length: 30 }, (_, index) => createFrame(index, uprightRotationDeg));
  const images = frames
    .filter((_, index) => index % 2 === 0)
    .map(async (frame) => {
      const { timestampUs, worldFromCamera } = frame;
      const landmark: Pixel = worldFromCamera ? projectToView(frame, 0, LANDMARK_IN_WORLD) : [0, 0];
      return { timestampUs, jpegBytes: await createTestImage(IMAGE_SIZE, timestampUs, landmark) };
    });
  const [x, y, z] = ANNOTATION_IN_MAP;
  const rotation = { x: 0, y: 0, z: 0, w: 1 };
  return {
    manifest: { type: 'diagnostic_recording' },
    camera: { ...IMAGE_SIZE, imageRotationDeg: 90 },
    frames,
    images: await Promise.all(images),
    accelerometer: frames.map(({ timestampUs }, index) => ({
      timestampUs,
      x: index,
      y: 9.75,
      z: -0.5,
    })),
    gyroscope: [{ timestampUs: 30_000, x: 0.25, y: -1.5, z: 2 }],
    annotations: [{ id: 'door', label: ANNOTATION_LABEL, position: { x, y, z }, rotation }],
    events: [
      createLocalizationEvent(frames[1], 'localized', FIRST_MAP_FROM_WORLD),
      { timestampUs: 400_000, type: 'marker' },
      createLocalizationEvent(frames[6], 'not_found'),
      createLocalizationEvent(frames[9], 'error'),
      createLocalizationEvent(frames[13], 'localized', SECOND_MAP_FROM_WORLD),
    ],
  };
}

/** Writes the portrait recording with `overrides` and returns the archive's path. */
export async function writeTestArchive(overrides: Partial<ArchiveContent> = {}) {
  const path = createTestPath('Halle Süd.zip');
  await writeArchive(path, { ...(await createTestContent()), ...overrides });
  return path;
}

/** The view at `timeUs` according to the app's own projection. */
export function computeExpectedView(
  timeUs: number,
  uprightRotationDeg: ImageRotationDeg,
): RenderedView {
  const frame = createFrame(2 * Math.floor(timeUs / (2 * FRAME_INTERVAL_US)), uprightRotationDeg);
  const worldFromMap = invertPose(
    timeUs < SECOND_RESPONSE_TIME_US ? FIRST_MAP_FROM_WORLD : SECOND_MAP_FROM_WORLD,
  );
  const { width, height } = rotateSize(IMAGE_SIZE, uprightRotationDeg);
  return {
    size: [width, height],
    imageTimestampUs: frame.timestampUs,
    marker: projectToView(frame, uprightRotationDeg, transformPoint(worldFromMap, MARKER_IN_MAP)),
    annotation: projectToView(
      frame,
      uprightRotationDeg,
      transformPoint(worldFromMap, ANNOTATION_IN_MAP),
    ),
    landmark: projectToView(frame, uprightRotationDeg, LANDMARK_IN_WORLD),
  };
}

/** Pose and intrinsics change by several pixels a frame, so using another frame's is detected. */
function createFrame(index: number, uprightRotationDeg: ImageRotationDeg): ArFrame {
  const trackingStatus = STATUS_BY_FRAME_INDEX[index] ?? 'normal';
  const worldFromDisplay = createPose(
    [index * 0.015 - 0.1, index * 0.01, index * -0.01],
    createRotation([0.6, 0.64, 0.48], 3 - index * 0.3),
  );
  return {
    timestampUs: index * FRAME_INTERVAL_US,
    trackingStatus,
    worldFromCamera:
      trackingStatus === 'relocalizing'
        ? null
        : rotateCameraPose(worldFromDisplay, -uprightRotationDeg),
    intrinsics: {
      ...IMAGE_SIZE,
      fx: 420 + 4 * index,
      fy: 420 + 4 * index,
      cx: 335 + index,
      cy: 218,
    },
    exposureUs: null,
  };
}

function createLocalizationEvent(frame: ArFrame, result, mapFromWorld = null) {
  return {
    timestampUs: frame.timestampUs,
    type: 'localization' as const,
    result,
    latencyMs: 150,
    errorCode: result === 'error' ? 'timeout' : null,
    mapId: 'hall',
    mapFromCamera: mapFromWorld && composePoses(mapFromWorld, frame.worldFromCamera),
  };
}

function projectToView(frame: ArFrame, rotationDeg: ImageRotationDeg, [x, y, z]: Vector3): Pixel {
  const viewSize = rotateSize(IMAGE_SIZE, rotationDeg);
  const camera = createViewCamera(frame.worldFromCamera, frame.intrinsics, rotationDeg, viewSize);
  const pixel = camera.projectPoint({ x, y, z });
  return [pixel.x, pixel.y];
}
