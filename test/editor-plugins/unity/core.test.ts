import { join } from 'node:path';

import { expectNumbersClose } from '../../support/geometry/expectGeometry';
import { defineArchiveTests } from '../support/archiveTests';
import { definePlaybackTests } from '../support/playbackTests';
import type { ReplayEngine } from '../support/ReplayEngine';
import { runProgram } from '../support/runProgram';
import { createTestPath } from '../support/testDirectory';
import { inspectImage, LANDMARK_COLOR } from '../support/testImages';
import { createTestContent, writeTestArchive } from '../support/testRecording';
import { defineViewTests } from '../support/viewTests';
import { listPackagePaths } from './unityPackage';

const driverPath = createTestPath('CoreDriver.exe');

/** Locates the texture's landmark on the projected quad, as a renderer would. */
async function composeView(state) {
  const { quadTopLeft, quadTopRight, quadBottomLeft, marker, annotation } = state;
  const { size, timestampUs, locateColor } = await inspectImage(state.texturePath);
  const [u, v] = locateColor(LANDMARK_COLOR).map((value, axis) => value / size[axis]);
  const landmark = quadTopLeft.map(
    (origin, axis) =>
      origin + u * (quadTopRight[axis] - origin) + v * (quadBottomLeft[axis] - origin),
  );
  return { size: state.viewportSize, imageTimestampUs: timestampUs, marker, annotation, landmark };
}

const unityCore: ReplayEngine = {
  runCommands: (commands) => runProgram(['mono', driverPath, ...commands]),
  renderViews(commands, timesUs) {
    const captures = timesUs.flatMap((timeUs) => [
      `seek=${timeUs}`,
      `render=${createTestPath('texture.jpg')}`,
    ]);
    const allCommands = [...commands, ...captures];
    const states = unityCore.runCommands(allCommands);
    const renderedStates = states.filter((_, index) => allCommands[index].startsWith('render='));
    return Promise.all(renderedStates.map(composeView));
  },
};

beforeAll(() => {
  const options = ['-langversion:7', '-warn:4', '-warnaserror', `-out:${driverPath}`];
  const references = ['-r:System.Numerics', '-r:System.Runtime.Serialization'];
  const sources = [...listPackagePaths('.cs', 'Runtime/Core'), join(__dirname, 'CoreDriver.cs')];
  runProgram(['mcs', ...options, ...references, ...sources]);
});

defineViewTests(unityCore);
definePlaybackTests(unityCore);
defineArchiveTests(unityCore);

test("lists the trajectory's tracked poses in Unity's axes", async () => {
  const [first, second] = (await createTestContent()).frames;
  const frames = [
    { ...first, trackingStatus: 'initializing', worldFromCamera: null },
    { ...second, worldFromCamera: [1, 2, 3, 2 / 9, 4 / 9, 5 / 9, 6 / 9] },
  ];
  const path = await writeTestArchive({ frames, images: [], events: [] });

  const [, { trajectory }] = runProgram(['mono', driverPath, `open=${path}`, 'trajectory']);

  expectNumbersClose(trajectory.flat(), [1, 2, -3, -2 / 9, -4 / 9, 5 / 9, 6 / 9]);
});
