import { writeFileSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { addDemoProfile } from '../../dev/fakes/addDemoProfile';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const MEASURED_DURATION_S = 12;
/** Shorter than a frame, because React merges the updates of one step into one commit. */
const STEP_MS = 20;

/** The label layer of Verify never receives a layout event here, so it has no labels to commit. */
const CONTROLS_BY_TOOL = {
  Record: ['Record', 'Start'],
  Capture: ['Capture', 'Start'],
  Verify: [/^Verify/, /Sample room/, 'Continue', 'Start diagnostic recording'],
};

const peakRates = {};

// `npm run bench` prints these figures.
afterAll(() => {
  const outputPath = process.env.COMMIT_RATES_PATH;
  if (outputPath) writeFileSync(outputPath, JSON.stringify(peakRates));
});

async function countCommitsPerSecond(controls) {
  const onCommit = jest.fn();
  await renderApp({ prepareData: addDemoProfile, onCommit });
  for (const control of controls) await pressControl(control);
  const commitCounts = [];
  for (let second = 0; second < MEASURED_DURATION_S; second++) {
    onCommit.mockClear();
    for (let timeMs = 0; timeMs < 1000; timeMs += STEP_MS) await advanceTime(STEP_MS);
    commitCounts.push(onCommit.mock.calls.length);
  }
  return commitCounts;
}

test.each(Object.entries(CONTROLS_BY_TOOL))(
  '%s commits at most five times a second while it records',
  async (toolName, controls) => {
    peakRates[toolName] = Math.max(...(await countCommitsPerSecond(controls)));
    expect(screen.getByRole('button', { name: /^Stop/ })).toBeOnTheScreen();
    expect(peakRates[toolName]).toBeGreaterThan(0);
    expect(peakRates[toolName]).toBeLessThanOrEqual(5);
  },
);
