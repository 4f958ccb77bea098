import { RecordingReader } from '../recording/RecordingReader';
import { TimeSlice } from '../TimeSlice';
import type { Toolkit } from '../Toolkit';
import { CaptureRoute } from './CaptureRoute';
import type { SiteCoverage } from './SiteCoverage';

/** Rebuilds the coverage of a stored capture from the frames in its archive. */
export async function readSiteCoverage(
  toolkit: Pick<Toolkit, 'files' | 'computeCrc32'>,
  archivePath: string,
  signal?: AbortSignal,
): Promise<SiteCoverage> {
  const reader = await RecordingReader.open(toolkit, archivePath);
  const rows = await reader.readFrames(signal).finally(() => reader.close());
  const route = new CaptureRoute();
  const timeSlice = new TimeSlice();
  for (const row of rows) {
    if (signal?.aborted) throw new Error('readSiteCoverage was aborted');
    route.addFrame(row);
    await timeSlice.yieldIfExpired();
  }
  return route.coverage;
}
