import { join } from 'node:path';
import sharp from 'sharp';

import { rotateCameraPose } from '../../src/core/geometry/imageRotation';
import { resizeIntrinsics, type Intrinsics } from '../../src/core/geometry/intrinsics';
import type { Pose, Vector3 } from '../../src/core/geometry/pose';
import type { ArFrame, ImuSample } from '../../src/core/tracking/ArDevice';
import { writeArchive } from '../archive/writeArchive';
import { renderRoom } from './renderRoom';
import {
  computeAngularVelocity,
  computeSpecificForce,
  computeTrackingStatus,
  computeWorldFromDevice,
  WALK_DURATION_S,
} from './walk';

const INTRINSICS: Intrinsics = { width: 800, height: 450, fx: 550, fy: 550, cx: 400, cy: 225 };
/** Larger than the stored image, which removes aliasing. */
const RENDER_SIZE = { width: 1120, height: 630 };
const IMAGE_ROTATION_DEG = 90;
/** With this rate and compression, the archive has less than 6 MB. */
const FRAME_RATE_HZ = 10;
const JPEG_OPTIONS = { quality: 52, trellisQuantisation: true, quantisationTable: 3 };
const IMU_RATE_HZ = 100;

function listTimestampsUs(rateHz: number): number[] {
  return Array.from({ length: WALK_DURATION_S * rateHz }, (_, index) => (index * 1e6) / rateHz);
}

function computeWorldFromCamera(timestampUs: number): Pose {
  return rotateCameraPose(computeWorldFromDevice(timestampUs / 1e6), -IMAGE_ROTATION_DEG);
}

function createFrame(timestampUs: number): ArFrame {
  const trackingStatus = computeTrackingStatus(timestampUs / 1e6);
  return {
    timestampUs,
    trackingStatus,
    worldFromCamera: trackingStatus === 'relocalizing' ? null : computeWorldFromCamera(timestampUs),
    intrinsics: INTRINSICS,
    exposureUs: 8000,
  };
}

function createImuSamples(computeValue: (timeS: number) => Vector3): ImuSample[] {
  return listTimestampsUs(IMU_RATE_HZ).map((timestampUs) => {
    const [x, y, z] = computeValue(timestampUs / 1e6);
    return { timestampUs, x, y, z };
  });
}

function renderJpeg(timestampUs: number): Promise<Uint8Array> {
  const renderIntrinsics = resizeIntrinsics(INTRINSICS, RENDER_SIZE);
  const pixels = renderRoom(computeWorldFromCamera(timestampUs), renderIntrinsics);
  return sharp(pixels, { raw: { ...RENDER_SIZE, channels: 3 } })
    .resize(INTRINSICS.width, INTRINSICS.height)
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}

async function generateSample(): Promise<void> {
  const frames = listTimestampsUs(FRAME_RATE_HZ).map(createFrame);
  const images = [];
  for (const { timestampUs } of frames) {
    images.push({ timestampUs, jpegBytes: await renderJpeg(timestampUs) });
    process.stderr.write(`\rRendered ${images.length} of ${frames.length} images`);
  }
  const { width, height } = INTRINSICS;
  const outputPath = join(__dirname, 'room.zip');
  await writeArchive(outputPath, {
    camera: { width, height, imageRotationDeg: IMAGE_ROTATION_DEG },
    frames,
    images,
    accelerometer: createImuSamples(computeSpecificForce),
    gyroscope: createImuSamples(computeAngularVelocity),
  });
  process.stderr.write(`\nWrote ${outputPath}\n`);
}

void generateSample();
