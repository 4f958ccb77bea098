import { fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { addRecording } from '../support/recording/libraryItems';
import {
  advanceTime,
  navigateBack,
  openRoute,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { openVerify } from '../support/screens/openVerify';
import { saveWithName } from '../support/screens/recordFlow';

async function openPlayback(changeArchive = async (_files, _path) => {}) {
  const app = await renderApp({
    prepareData: async (toolkit) => {
      const { filePath } = await addRecording(toolkit, 'hall a', 3);
      await changeArchive(toolkit.files, filePath);
    },
  });
  await pressControl(/^Library/);
  await pressControl(/^hall a/);
  return app;
}

const decodedImages = new WeakSet();

/** Does what a native image view does, once, when it has decoded its file. */
async function finishImageDecoding() {
  const images = screen.getAllByTestId('playback-image', { includeHiddenElements: true });
  const image = images.at(-1);
  if (!decodedImages.has(image)) fireEvent(image, 'loadEnd');
  decodedImages.add(image);
  await advanceTime(100);
}

async function scrubToFraction(fraction: number) {
  const slider = screen.getByLabelText('Position');
  fireEvent(slider, 'valueChange', fraction * slider.props.maximumValue);
  await advanceTime(100);
}

function getVisibleImageUri() {
  return screen.getByTestId('playback-image').props.source.uri;
}

function getLabelTransform(text: string) {
  let element = screen.getByText(text);
  while (!StyleSheet.flatten(element.props.style)?.transform) element = element.parent;
  return StyleSheet.flatten(element.props.style).transform;
}

test('shows a portrait recording upright', async () => {
  await openPlayback();
  expect(screen.getByTestId('playback-image')).toHaveStyle({ transform: [{ rotate: '90deg' }] });
});

test('steps forward and back', async () => {
  await openPlayback();
  await pressControl('Next image');
  await pressControl('Next image');
  await pressControl('Previous image');
  expect(screen.getByLabelText(/^Image 2 of/)).toBeOnTheScreen();
});

test('plays in real time', async () => {
  await openPlayback();
  await pressControl('Play');
  await advanceTime(1700);
  expect(screen.getByLabelText(/^Image 6[01] of/)).toBeOnTheScreen();
});

test('pauses at the last image', async () => {
  await openPlayback();
  await pressControl('Play');
  await advanceTime(3000);
  expect(screen.getByLabelText(/^Image (\d+) of \1$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('shows the image at the slider’s position once it is decoded', async () => {
  await openPlayback();
  await scrubToFraction(0.67);
  expect(getVisibleImageUri()).toMatch(/-0\.jpg$/);
  await finishImageDecoding();
  expect(getVisibleImageUri()).toMatch(/-2000000\.jpg$/);
});

test('returns to the visible image after a step back during a decode', async () => {
  await openPlayback();
  await finishImageDecoding();
  await pressControl('Next image');
  await pressControl('Previous image');
  await finishImageDecoding();
  await finishImageDecoding();
  expect(getVisibleImageUri()).toMatch(/-0\.jpg$/);
});

test('keeps at most 16 images in the cache', async () => {
  const { services } = await openPlayback();
  await pressControl('Play');
  await advanceTime(2000);
  expect(await services.cacheFiles.listDirectory('playback')).toHaveLength(16);
});

test('empties the cache when Detail closes', async () => {
  const { services } = await openPlayback();
  await pressControl('Play');
  await navigateBack();
  expect(await services.cacheFiles.listDirectory('playback')).toEqual([]);
});

test('still offers Export if the archive cannot be played', async () => {
  await openPlayback((files, path) => files.truncateFile(path, 1000));
  expect(screen.getByText('This item can’t be played')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();
});

describe('a diagnostic recording', () => {
  async function openDiagnosticPlayback() {
    await openVerify();
    await pressControl('Start diagnostic recording');
    await advanceTime(1000);
    await pressControl('Mark this moment');
    await pressControl(/^Stop/);
    await saveWithName('fault');
    await openRoute('/library');
    await pressControl(/^fault/);
  }

  test('seeks to a selected event', async () => {
    await openDiagnosticPlayback();
    await pressControl(/Marker$/);
    await finishImageDecoding();
    expect(getVisibleImageUri()).toMatch(/-3[01]\d{5}\.jpg$/);
  });

  test('labels the annotations that were in view', async () => {
    await openDiagnosticPlayback();
    await scrubToFraction(0.6);
    await finishImageDecoding();
    expect(screen.getByText('Site plan')).toBeOnTheScreen();
    expect(screen.queryByText('Exit door')).toBeNull();
  });

  test('moves a label only when the next image is decoded', async () => {
    await openDiagnosticPlayback();
    const firstTransform = getLabelTransform('Site plan');
    await scrubToFraction(0.6);
    expect(getLabelTransform('Site plan')).toEqual(firstTransform);
    await finishImageDecoding();
    expect(getLabelTransform('Site plan')).not.toEqual(firstTransform);
  });
});
