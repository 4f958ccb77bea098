import type { ReplaySource } from '../../../dev/replay/ReplaySource';
import { CaptureSession } from '../../../src/core/capture/CaptureSession';
import { createRouteWalk, type Leg } from '../../support/createRouteWalk';
import { createTestServices } from '../../support/createTestServices';
import { openRecorder } from '../../support/recording/openRecorder';

/** A capture that starts at the first frame of `walk`, under fake timers. */
export async function startCapture(walk: Leg[] | ReplaySource) {
  const source = Array.isArray(walk) ? createRouteWalk(walk) : walk;
  const app = await openRecorder(createTestServices(source));
  const session = new CaptureSession(app.toolkit);
  await session.start();
  return {
    ...app,
    session,
    async pauseBetween(startS: number, endS: number) {
      await app.advanceTo(startS);
      session.pause();
      await app.advanceTo(endS);
      session.resume();
    },
    /** Stops after the last frame. */
    async finishCapture() {
      await app.advanceTo(source.frames.at(-1).timestampUs / 1e6);
      const item = await session.stop();
      const archive = await app.readItemArchive(item);
      return { item, archive, stats: archive.manifest.captureStats };
    },
  };
}

export async function captureWalk(walk: Leg[] | ReplaySource) {
  return (await startCapture(walk)).finishCapture();
}
