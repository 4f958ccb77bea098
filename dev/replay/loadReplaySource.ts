import type { RecordingReader } from '../../src/core/recording/RecordingReader';
import type { ReplaySource } from './ReplaySource';

/** `reader` must stay open while the source is played. */
export async function loadReplaySource(reader: RecordingReader): Promise<ReplaySource> {
  const rows = await reader.readFrames();
  return {
    camera: reader.manifest.camera,
    frames: rows.map(({ segmentIndex: _, ...frame }) => frame),
    accelerometer: await reader.readImuSamples('accelerometer'),
    gyroscope: await reader.readImuSamples('gyroscope'),
    readImage: (timestampUs) => reader.readImage(timestampUs),
  };
}
