import { defineArchiveTests } from '../support/archiveTests';
import { definePlaybackTests } from '../support/playbackTests';
import type { ReplayEngine } from '../support/ReplayEngine';
import { createTestPath } from '../support/testDirectory';
import { inspectImage, LANDMARK_COLOR } from '../support/testImages';
import { createTestContent, DURATION_US, writeTestArchive } from '../support/testRecording';
import { defineViewTests } from '../support/viewTests';
import { createGodotProject, runHeadless, runWithRenderer } from './godotProject';

const MARKER_COLOR = [255, 0, 255];
const ANNOTATION_COLOR = [255, 255, 0];
const TRAJECTORY_COLOR = [0, 255, 255];
// A script error aborts the driver before it quits, so the frame count is limited.
const DRIVER_OPTIONS = ['--quit-after', '500', '--script', 'addons/driver/scene_driver.gd', '--'];

const projectDirectory = createTestPath('project');

function captureScreenshots(commands: string[], timesUs: number[]) {
  const paths = timesUs.map(() => createTestPath('screenshot.png'));
  const captures = timesUs.flatMap((timeUs, index) => [`seek=${timeUs}`, `render=${paths[index]}`]);
  runWithRenderer(projectDirectory, [...DRIVER_OPTIONS, ...commands, ...captures]);
  return Promise.all(paths.map(inspectImage));
}

const godot: ReplayEngine = {
  runCommands: (commands) => runHeadless(projectDirectory, [...DRIVER_OPTIONS, ...commands]),
  async renderViews(commands, timesUs) {
    const screenshots = await captureScreenshots(commands, timesUs);
    return screenshots.map(({ size, timestampUs, locateColor }) => ({
      size,
      imageTimestampUs: timestampUs,
      marker: locateColor(MARKER_COLOR),
      annotation: locateColor(ANNOTATION_COLOR),
      landmark: locateColor(LANDMARK_COLOR),
    }));
  },
};

beforeAll(() => createGodotProject(projectDirectory));

defineViewTests(godot);
definePlaybackTests(godot);
defineArchiveTests(godot);

test('plays to the end with autoplay in a running scene', async () => {
  const path = await writeTestArchive();
  const commands = ['autoplay=true', 'speed=8', `open=${path}`, 'process_until=finished'];
  expect(godot.runCommands(commands).at(-1).timeUs).toBe(DURATION_US);
});

describe('trajectory', () => {
  /** Looks from the origin at a step of 2 m that crosses the optical axis at a depth of 4 m. */
  async function locateStep(segmentIndices: number[]) {
    const { frames: baseFrames } = await createTestContent();
    const positions = [
      [0, 0, 0],
      [-1, 0, -4],
      [1, 0, -4],
    ];
    const frames = positions.map((position, index) => ({
      ...baseFrames[index],
      segmentIndex: segmentIndices[index],
      worldFromCamera: [...position, 0, 0, 0, 1],
    }));
    const path = await writeTestArchive({ frames, images: [], events: [] });
    const [screenshot] = await captureScreenshots([`open=${path}`, 'show_trajectory=true'], [0]);
    return screenshot.locateColor(TRAJECTORY_COLOR);
  }

  test('joins the positions of a segment', async () => {
    const { cx, cy } = (await createTestContent()).frames[0].intrinsics;
    const [x, y] = await locateStep([0, 1, 1]);
    expect(Math.hypot(x - cx, y - cy)).toBeLessThan(1);
  });

  test('has a gap between segments', async () => {
    expect(await locateStep([0, 1, 2])).toBeNull();
  });
});
