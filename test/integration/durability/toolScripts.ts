import { CaptureSession } from '../../../src/core/capture/CaptureSession';
import { PreTriggerBuffer } from '../../../src/core/recording/PreTriggerBuffer';
import { createWalk } from '../../support/createWalk';
import { RECORD_OPTIONS } from '../../support/recording/openRecorder';

/** Long enough for one periodic sync. */
const DURATION_S = 2.4;

const FULL_RATE_WALK = createWalk(DURATION_S);

/** A frame every 0.4 s keeps the number of writes small. */
export const SHORT_WALK = {
  ...FULL_RATE_WALK,
  frames: FULL_RATE_WALK.frames.filter((_, index) => index % 12 === 0),
  accelerometer: FULL_RATE_WALK.accelerometer.filter((_, index) => index % 10 === 0),
  gyroscope: FULL_RATE_WALK.gyroscope.filter((_, index) => index % 10 === 0),
};

const ANNOTATION = {
  id: 'a-1',
  label: 'Tür 3',
  position: { x: 1, y: 2, z: 3 },
  rotation: { x: 0, y: 0, z: 0, w: 1 },
};

function completeRequest(destination, timestampUs) {
  destination.addQueryImage({ timestampUs, format: 'png', bytes: Uint8Array.of(1, 2, 3) });
  destination.addEvent({ timestampUs, type: 'drift', translationM: 0.8, rotationDeg: 1 });
}

/** Each records `SHORT_WALK` in the result of `openRecorder`, and returns the running recorder. */
export const TOOL_SCRIPTS = {
  async record({ recorder, advanceTo }) {
    await recorder.start(RECORD_OPTIONS);
    await advanceTo(DURATION_S);
    return recorder;
  },

  async capture({ toolkit, advanceTo }) {
    const session = new CaptureSession(toolkit);
    await session.start();
    await advanceTo(1.1);
    session.pause();
    await advanceTo(1.3);
    session.resume();
    await advanceTo(DURATION_S);
    return session.recorder;
  },

  async diagnostic({ toolkit, recorder, advanceTo }) {
    const preTrigger = new PreTriggerBuffer(toolkit.arSession);
    preTrigger.start();
    await advanceTo(0.9);
    completeRequest(preTrigger, 400_000);
    const options = { type: 'diagnostic_recording', annotations: [ANNOTATION], preTrigger };
    await recorder.start({ ...RECORD_OPTIONS, ...options });
    await advanceTo(1.9);
    completeRequest(recorder, 1_200_000);
    await advanceTo(DURATION_S);
    return recorder;
  },
};
