import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expectNumbersClose } from '../../support/geometry/expectGeometry';
import { createTestPath } from '../support/testDirectory';
import { inspectImage } from '../support/testImages';
import { writeTestArchive } from '../support/testRecording';
import { createGodotProject, runHeadless, runWithRenderer } from './godotProject';

const EXAMPLE_SCENE = 'addons/ar_replay/example/example.tscn';
const EMPTY_SCENE = 'addons/driver/empty.tscn';

const projectDirectory = createTestPath('project');
let archivePath: string;

beforeAll(async () => {
  createGodotProject(projectDirectory);
  archivePath = await writeTestArchive();
});

/** Opens the test recording in the editor's panel and returns the state after `commands`. */
function operatePanel(commands: string[], scene = EXAMPLE_SCENE, runGodot = runHeadless) {
  const options = ['--editor', `res://${scene}`, '--quit-after', '2000', '--'];
  return runGodot(projectDirectory, [...options, `open=${archivePath}`, ...commands]).at(-1);
}

describe('the panel', () => {
  test('shows why a recording cannot be opened', async () => {
    const path = await writeTestArchive({ manifest: { formatVersion: 2 } });
    expect(operatePanel([`open=${path}`]).status).toMatch('Unsupported formatVersion 2');
  });

  test('shows the state at the scrubbed time', () => {
    expect(operatePanel(['Timeline=0.7'])).toMatchObject({
      time: '0:02.03 / 0:02.90',
      status: expect.stringContaining('Tracking: relocalizing\nMap root: hidden, not tracking'),
    });
  });

  test('previews the image at the scrubbed time', async () => {
    const path = createTestPath('preview.png');
    operatePanel(['Timeline=0.5', `render=${path}`], EXAMPLE_SCENE, runWithRenderer);
    expect((await inspectImage(path)).timestampUs).toBe(1_400_000);
  });

  test('steps in both directions', () => {
    const state = operatePanel(['press=Next', 'press=Next', 'press=Previous']);
    expect(state.time).toBe('0:00.20 / 0:02.90');
  });

  test('plays with the chosen loop and speed', () => {
    const state = operatePanel(['check=Loop', 'Speed=2', 'press=Play']);
    expect(state).toMatchObject({ isPlaying: true, loop: true, speed: 2 });
  });

  test('pauses on a second press', () => {
    expect(operatePanel(['check=Loop', 'press=Play', 'press=Play']).isPlaying).toBe(false);
  });

  test('moves the selected content in front of the camera', () => {
    const state = operatePanel(['Timeline=0.5', 'select=Cube', 'press=Move']);
    expectNumbersClose(state.cubeInCamera, [0, 0, -2]);
  });

  test('lets a move be undone', () => {
    const { cubeInCamera } = operatePanel(['Timeline=0.5']);
    const state = operatePanel(['Timeline=0.5', 'select=Cube', 'press=Move', 'undo']);
    expectNumbersClose(state.cubeInCamera, cubeInCamera);
  });

  test('adds a replay, a camera and a map root to a scene that has none', () => {
    expect(operatePanel([], EMPTY_SCENE).nodeNames).toEqual([
      'ArReplay',
      'ReplayCamera',
      'MapRoot',
    ]);
  });
});

test('the example scene plays a recording without a script error', () => {
  const example = readFileSync(join(projectDirectory, EXAMPLE_SCENE), 'utf8');
  const property = `archive_path = ${JSON.stringify(archivePath)}`;
  const scene = example.replace(/^\[node name="ArReplay".*$/m, `$&\n${property}`);
  writeFileSync(join(projectDirectory, 'opened.tscn'), scene);
  const options = ['res://opened.tscn', '--fixed-fps', '10', '--quit-after', '40'];

  expect(scene).toContain(property);
  expect(() => runHeadless(projectDirectory, options)).not.toThrow();
});
