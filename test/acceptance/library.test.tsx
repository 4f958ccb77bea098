import { screen } from 'expo-router/testing-library';

import { addCapture, addRecording } from '../support/recording/libraryItems';
import { navigateBack, pressControl, renderApp } from '../support/renderApp';

test('Export passes the archive of a capture to the share sheet', async () => {
  const { services } = await renderApp({
    prepareData: (toolkit) => addCapture(toolkit, 'floor 2'),
  });
  await pressControl(/^Library/);
  await pressControl(/^floor 2/);
  await pressControl('Export');

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { fileName: 'floor 2.zip', mimeType: 'application/zip' },
  ]);
  expect(screen.getByText('Exported')).toBeOnTheScreen();
});

test('a confirmed deletion removes the item and frees its storage', async () => {
  await renderApp({ prepareData: (toolkit) => addRecording(toolkit, 'hall a') });
  await pressControl('Settings');
  expect(screen.getByLabelText(/^Used: [1-9]/)).toBeOnTheScreen();
  await navigateBack();

  await pressControl(/^Library/);
  await pressControl(/^hall a/);
  await pressControl('Delete item');
  await pressControl('Delete');
  expect(screen.getByText('No items yet – use a tool to create one')).toBeOnTheScreen();

  await navigateBack();
  await pressControl('Settings');
  expect(screen.getByLabelText('Used: 0 kB')).toBeOnTheScreen();
});
