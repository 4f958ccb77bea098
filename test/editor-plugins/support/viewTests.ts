import type { Pixel, RenderedView, ReplayEngine } from './ReplayEngine';
import {
  computeExpectedView,
  createTestContent,
  MARKER_IN_MAP,
  writeTestArchive,
} from './testRecording';

/** Out of order, on and between images, and on both sides of the second fix's response. */
const SEEK_TIMES_US = [2_800_000, 400_000, 1_450_000, 1_449_999, 2_350_000, 250_000, 1_100_000];

function computeDistancePx([firstX, firstY]: Pixel, [secondX, secondY]: Pixel) {
  return Math.hypot(firstX - secondX, firstY - secondY);
}

export function defineViewTests(engine: ReplayEngine) {
  async function renderContent(content, timesUs: number[], commands: string[] = []) {
    const path = await writeTestArchive(content);
    return engine.renderViews([`open=${path}`, `marker=${MARKER_IN_MAP}`, ...commands], timesUs);
  }

  describe.each([
    ['portrait', 90],
    ['landscape', 0],
    ['reverse landscape', 180],
    ['reverse portrait', 270],
  ] as const)('after out-of-order seeks in a %s recording', (_, uprightRotationDeg) => {
    const expectedViews = SEEK_TIMES_US.map((timeUs) =>
      computeExpectedView(timeUs, uprightRotationDeg),
    );
    let views: RenderedView[];

    beforeAll(async () => {
      views = await renderContent(await createTestContent(uprightRotationDeg), SEEK_TIMES_US);
    });

    test('shows the requested image', () => {
      expect(views).toMatchObject(
        expectedViews.map(({ imageTimestampUs }) => ({ imageTimestampUs })),
      );
    });

    test('reports the size of the upright image', () => {
      expect(views[0].size).toEqual(expectedViews[0].size);
    });

    test.each(['marker', 'annotation', 'landmark'])(
      "shows the %s within 1 px of the app's projection",
      (subject) => {
        const errorsPx = expectedViews.map((expected, index) =>
          computeDistancePx(views[index][subject], expected[subject]),
        );
        expect(Math.max(...errorsPx)).toBeLessThan(1);
      },
    );
  });

  test('centers image and content in a larger and wider viewport', async () => {
    const [view] = await renderContent({}, [400_000], ['viewport=1160,1280']);

    const expected = computeExpectedView(400_000, 90);
    for (const subject of ['marker', 'landmark']) {
      const [x, y] = expected[subject];
      expect(computeDistancePx(view[subject], [2 * x + 100, 2 * y])).toBeLessThan(1);
    }
  });

  test('assumes portrait when the camera faces the floor', async () => {
    const content = await createTestContent(0);
    const worldFromCamera = [0, 0, 0, -Math.SQRT1_2, 0, 0, Math.SQRT1_2];
    const frames = content.frames.map((frame) => ({ ...frame, worldFromCamera }));

    const [view] = await renderContent({ ...content, frames }, [400_000]);

    expect(view.size).toEqual([480, 640]);
  });
}
