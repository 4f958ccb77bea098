import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { View } from 'react-native';

import { openToolkit, type Toolkit } from '../../src/core/Toolkit';
import { AppRuntimeProvider } from '../../src/ui/AppRuntime';
import { createTestServices, type TestServices } from './createTestServices';

/** Long enough for a query to reload and for a tool's figures to be sampled. */
const SETTLE_TIME_MS = 300;
const RENDER_INTERVAL_MS = 100;

interface RenderOptions {
  services?: TestServices;
  /** Stores data before the first screen is shown. */
  prepareData?: (toolkit: Toolkit) => Promise<unknown>;
  /** Called after each React commit. */
  onCommit?: () => void;
}

/** Launches the real screens and router at Home, under fake timers. */
export async function renderApp({
  services = createTestServices(),
  prepareData,
  onCommit = () => {},
}: RenderOptions = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const toolkit = await openToolkit(services);
  await prepareData?.(toolkit);
  const runtime = { toolkit, ArPreview: View };
  renderRouter('./src/app', {
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onCommit}>
        <AppRuntimeProvider runtime={runtime}>{children}</AppRuntimeProvider>
      </Profiler>
    ),
  });
  await advanceTime(SETTLE_TIME_MS);
  return { services, toolkit };
}

/** Advances in steps, because React renders and runs effects only when an `act` scope ends. */
export async function advanceTime(durationMs: number) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= RENDER_INTERVAL_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, RENDER_INTERVAL_MS)));
  }
}

export async function openRoute(path: string) {
  await act(async () => router.push(path));
  await advanceTime(SETTLE_TIME_MS);
}

/** Acts as the system's back button does. */
export async function navigateBack() {
  await act(async () => router.back());
  await advanceTime(SETTLE_TIME_MS);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SETTLE_TIME_MS);
}

/** Both presses arrive before the screen renders again. */
export async function pressControlTwice(name: string) {
  const control = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime(SETTLE_TIME_MS);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(SETTLE_TIME_MS);
}
