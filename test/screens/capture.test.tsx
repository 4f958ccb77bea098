import { act, screen } from 'expo-router/testing-library';

import { createRouteWalk, type Leg } from '../support/createRouteWalk';
import { createTestServices } from '../support/createTestServices';
import { listItemNames } from '../support/recording/libraryItems';
import {
  advanceTime,
  navigateBack,
  pressControl,
  pressControlTwice,
  renderApp,
} from '../support/renderApp';
import { saveWithName } from '../support/screens/recordFlow';

const CORRIDOR: Leg[] = [{ durationS: 30, to: [0, 0, -27] }];

async function openCapture(legs = CORRIDOR) {
  const app = await renderApp({ services: createTestServices(createRouteWalk(legs)) });
  await pressControl('Capture');
  return app;
}

async function captureForDuration(durationS: number, legs = CORRIDOR) {
  const app = await openCapture(legs);
  await pressControl('Start');
  await advanceTime(durationS * 1000);
  return app;
}

describe('a running capture', () => {
  test('shows its figures and the plan of the surroundings', async () => {
    await captureForDuration(3);
    expect(screen.getByLabelText('Quality: Good')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time: 0:03')).toBeOnTheScreen();
    expect(screen.getByLabelText('Keyframes: 9')).toBeOnTheScreen();
    expect(screen.getByText(/^30% · 1\d m²$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Plan of your surroundings')).toBeOnTheScreen();
  });

  test('expands the plan', async () => {
    await captureForDuration(1);
    await pressControl('Plan');
    expect(screen.getByLabelText(/^Floor plan, \d+ m² covered$/)).toBeOnTheScreen();
  });

  test('collapses the plan', async () => {
    await captureForDuration(1);
    await pressControl('Plan');
    await pressControl('Camera');
    expect(screen.queryByLabelText(/^Floor plan/)).toBeNull();
  });

  test('shows the speed hint at 1.5 m/s', async () => {
    await captureForDuration(2, [{ durationS: 10, to: [0, 0, -15] }]);
    expect(screen.getByRole('alert')).toHaveTextContent('Move slower');
  });

  test('shows a tracking loss', async () => {
    await captureForDuration(2, [
      { durationS: 1 },
      { durationS: 9, trackingStatus: 'relocalizing' },
    ]);
    expect(screen.getByRole('alert')).toHaveTextContent('Tracking lost – return to last area');
  });
});

describe('Pause', () => {
  test('lists the findings with their remedies', async () => {
    await captureForDuration(6);
    await pressControl('Pause');
    expect(screen.getByText('2 findings to check')).toBeOnTheScreen();
    expect(screen.getByText(/m walked in one direction only$/)).toBeOnTheScreen();
    expect(screen.getByText(/^It ends 6 m from the start point/)).toBeOnTheScreen();
  });

  test('confirms that there are no findings', async () => {
    await captureForDuration(6, [
      { durationS: 3, to: [0, 0, -2] },
      { durationS: 4, to: [0, 0, 0] },
    ]);
    await pressControl('Pause');
    expect(screen.getByText('No findings')).toBeOnTheScreen();
  });

  test('stops the time until Resume', async () => {
    await captureForDuration(1);
    await pressControl('Pause');
    await advanceTime(2000);
    expect(screen.getByText('Paused at 0:01')).toBeOnTheScreen();
    await pressControl('Resume');
    await advanceTime(800);
    expect(screen.getByLabelText('Time: 0:02')).toBeOnTheScreen();
  });
});

describe('Stop', () => {
  test('shows the summary with the figures, the plan and the findings', async () => {
    await captureForDuration(6);
    await pressControl('Stop');
    await advanceTime(300);
    expect(screen.getByLabelText('Duration: 0:06')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Path length: 5\.\d m$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Coverage: 32%')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Floor plan, 2\d m² covered$/)).toBeOnTheScreen();
    expect(screen.getByText('Route not closed')).toBeOnTheScreen();
  });

  test('releases the camera', async () => {
    const { services } = await captureForDuration(1);
    await pressControl('Stop');
    expect(services.arDevice.isRunning).toBe(false);
  });

  test('leads from a pause through the summary and the Save sheet to the Library', async () => {
    await captureForDuration(1);
    await pressControl('Pause');
    await pressControl('Stop');
    await pressControl('Continue');
    await saveWithName('floor 2');
    expect(screen.getByRole('button', { name: /^floor 2/ })).toHaveTextContent(/Saved/);
  });

  test('opens one Save sheet if Continue is pressed twice', async () => {
    await captureForDuration(1);
    await pressControl('Stop');
    await pressControlTwice('Continue');
    await pressControl('Close');
    await navigateBack();
    expect(screen).toHavePathname('/');
  });

  test('keeps the capture if the user leaves the summary', async () => {
    const { toolkit } = await captureForDuration(1);
    await pressControl('Stop');
    await navigateBack();
    expect(await listItemNames(toolkit)).toEqual([expect.stringMatching(/^Capture [\d -]+$/)]);
  });

  test('gives each floor its own plan', async () => {
    await captureForDuration(4, [{ durationS: 5, to: [0, -4, -2] }]);
    await pressControl('Stop');
    await advanceTime(300);
    expect(screen.getByText(/^Start floor · \d+ m²$/)).toBeOnTheScreen();
    await pressControl('Floor below');
    expect(screen.getByText(/^Floor −1 · \d+ m²$/)).toBeOnTheScreen();
  });
});

describe('back navigation', () => {
  test('leaves at once before Start', async () => {
    await openCapture();
    await navigateBack();
    expect(screen).toHavePathname('/');
  });

  test('continues the capture if the user cancels', async () => {
    await captureForDuration(1);
    await navigateBack();
    await pressControl('Keep recording');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('shows the summary if the user confirms', async () => {
    await captureForDuration(1);
    await navigateBack();
    await pressControl('Stop and save');
    expect(screen).toHaveSegments(['capture', '[itemId]']);
  });
});

describe('backgrounding', () => {
  async function interruptCapture() {
    const app = await captureForDuration(1);
    await act(async () => app.services.appLifecycle.setValue('background'));
    await advanceTime(500);
    return app;
  }

  test('saves a partial capture', async () => {
    const { toolkit } = await interruptCapture();
    expect(await listItemNames(toolkit)).toEqual([expect.stringMatching(/ partial$/)]);
  });

  test('shows the stop reason', async () => {
    await interruptCapture();
    expect(screen.getByText('Stopped when the app went to the background')).toBeOnTheScreen();
  });
});

describe('low storage', () => {
  test('prevents Start below 500 MB', async () => {
    const { services, toolkit } = await openCapture();
    services.files.freeBytes = 499e6;
    await pressControl('Start');
    expect(screen.getByText(/^Not enough storage/)).toBeOnTheScreen();
    expect(await listItemNames(toolkit)).toEqual([]);
  });

  test('gives a warning in the last minutes', async () => {
    const { services } = await captureForDuration(1);
    services.files.freeBytes = 201e6;
    await advanceTime(1500);
    expect(screen.getByText(/^Storage is almost full/)).toBeOnTheScreen();
  });

  test('stops and saves at 200 MB, with a notice', async () => {
    const { services } = await captureForDuration(1);
    services.files.freeBytes = 200e6;
    await advanceTime(1500);
    expect(screen.getByText('Stopped because storage was almost full')).toBeOnTheScreen();
  });
});
