import type { ReplayEngine } from './ReplayEngine';
import {
  ANNOTATION_LABEL,
  createTestContent,
  DURATION_US,
  writeTestArchive,
} from './testRecording';

export function definePlaybackTests(engine: ReplayEngine) {
  async function runPlayback(commands: string[], overrides = {}) {
    return engine.runCommands([`open=${await writeTestArchive(overrides)}`, ...commands]);
  }

  async function getFinalState(commands: string[], overrides = {}) {
    return (await runPlayback(commands, overrides)).at(-1);
  }

  /** Returns the arguments of each `eventName` that `commands` emit. */
  async function collectEvents(eventName: string, commands: string[]) {
    const [, ...states] = await runPlayback(commands);
    const events = states.flatMap((state) => state.events);
    return events.filter(([name]) => name === eventName).map(([, ...values]) => values);
  }

  describe('clock', () => {
    test.each([
      ['advances by the elapsed time', ['play', 'advance=0.25', 'advance=0.5'], 750_000],
      ['scales the elapsed time by the speed', ['speed=4', 'play', 'advance=0.25'], 1_000_000],
      ['does not advance while paused', ['play', 'advance=0.25', 'pause', 'advance=1'], 250_000],
      ['keeps the remainder when it loops', ['loop=true', 'play', 'advance=3'], 100_000],
      ['restarts when played at the end', ['play', 'advance=3', 'play'], 0],
      ['clamps a seek before the start', ['seek=500000', 'seek=-1'], 0],
      ['clamps a seek after the end', ['seek=9000000000'], DURATION_US],
      ['steps to the next image', ['seek=450000', 'step=1'], 600_000],
      ['steps to the previous image', ['seek=450000', 'step=-1'], 200_000],
      ['ignores a step after the last image', ['seek=2850000', 'step=1'], 2_850_000],
    ])('%s', async (_, commands, expectedTimeUs) => {
      expect((await getFinalState(commands)).timeUs).toBe(expectedTimeUs);
    });

    test('pauses at the end', async () => {
      const state = await getFinalState(['play', 'advance=3']);
      expect(state).toMatchObject({ timeUs: DURATION_US, isPlaying: false });
    });

    test('pauses on a step', async () => {
      expect((await getFinalState(['play', 'step=1'])).isPlaying).toBe(false);
    });

    test('steps by frames in a recording without images', async () => {
      expect((await getFinalState(['step=1'], { images: [] })).frameTimestampUs).toBe(100_000);
    });

    test('displays the first image before its timestamp', async () => {
      const images = (await createTestContent()).images.slice(2);
      expect((await getFinalState([], { images })).frameTimestampUs).toBe(400_000);
    });

    test('does not loop a recording of one frame', async () => {
      const frames = (await createTestContent()).frames.slice(0, 1);
      const overrides = { frames, images: [], events: [] };
      const state = await getFinalState(['loop=true', 'play', 'advance=1'], overrides);
      expect(state).toMatchObject({ error: '', isPlaying: false });
    });

    test('ignores the controls while no recording is open', () => {
      const states = engine.runCommands(['seek=5', 'step=1', 'play', 'advance=1']);
      expect(states.at(-1)).toMatchObject({ timeUs: 0, isPlaying: false });
    });
  });

  describe('events', () => {
    test('reports each tracking change, also between images', async () => {
      const statuses = await collectEvents('tracking', ['play', 'advance=3']);
      expect(statuses.flat()).toEqual(['excessive_motion', 'normal', 'relocalizing', 'normal']);
    });

    test('reports only the resulting tracking status of a seek', async () => {
      expect(await collectEvents('tracking', ['seek=2100000'])).toEqual([['relocalizing']]);
    });

    test('keeps the tracking status of a seek that a handler makes', async () => {
      const statuses = await collectEvents('tracking', ['seek_on_frame=2100000', 'step=1']);
      expect(statuses).toEqual([['relocalizing']]);
    });

    test('reports a frame only when the image changes', async () => {
      const commands = ['play', 'advance=0.125', 'advance=0.125', 'advance=0.125'];
      expect(await collectEvents('frame', commands)).toEqual([[200_000]]);
    });

    test('reports every localization result', async () => {
      expect(await collectEvents('localization', ['play', 'advance=3'])).toEqual([
        [100_000, 'localized', ''],
        [600_000, 'not_found', ''],
        [900_000, 'error', 'timeout'],
        [1_300_000, 'localized', ''],
      ]);
    });

    test('withholds a localization result until its response time', async () => {
      expect(await collectEvents('localization', ['play', 'advance=0.24'])).toEqual([]);
    });

    test('reports each accelerometer sample once', async () => {
      expect(await collectEvents('accelerometer', ['play', 'advance=0.1', 'advance=0.1'])).toEqual([
        [0, 0, 9.75, -0.5],
        [100_000, 1, 9.75, -0.5],
        [200_000, 2, 9.75, -0.5],
      ]);
    });

    test('reports the gyroscope samples of a forward step', async () => {
      expect(await collectEvents('gyroscope', ['step=1'])).toEqual([[30_000, 0.25, -1.5, 2]]);
    });

    test('omits the samples that a seek skips', async () => {
      expect(await collectEvents('gyroscope', ['seek=40000', 'play', 'advance=1'])).toEqual([]);
    });

    test('repeats the samples in each loop', async () => {
      expect(await collectEvents('gyroscope', ['loop=true', 'play', 'advance=3'])).toHaveLength(2);
    });

    test('reports the end once', async () => {
      expect(await collectEvents('finished', ['play', 'advance=3', 'advance=3'])).toHaveLength(1);
    });
  });

  describe('map root', () => {
    test.each([
      ['is hidden before the first response', 249_999, false],
      ['is shown from the first response', 250_000, true],
      ['stays shown after a failed query', 1_100_000, true],
      ['is hidden while not tracking', 2_000_000, false],
    ])('%s', async (_, timeUs, expected) => {
      expect((await getFinalState(['seek=2800000', `seek=${timeUs}`])).isMapVisible).toBe(expected);
    });

    test('is hidden in a diagnostic recording without queries', async () => {
      expect((await getFinalState(['seek=400000'], { events: [] })).isMapVisible).toBe(false);
    });

    test('is shown in a recording that was made without a map', async () => {
      const state = await getFinalState([], { manifest: { type: 'sim_recording' }, events: [] });
      expect(state).toMatchObject({ error: '', isMapVisible: true });
    });
  });

  test('keeps quotes and other scripts in an annotation label', async () => {
    expect((await getFinalState([])).labels).toEqual([ANNOTATION_LABEL]);
  });
}
