import { screen } from 'expo-router/testing-library';

import { createDiagnosticDump } from '../../src/core/diagnostics/createDiagnosticDump';
import { createTestServices } from '../support/createTestServices';
import { addCapture, addRecording, listAllItems } from '../support/recording/libraryItems';
import { navigateBack, pressControl, pressControlTwice, renderApp } from '../support/renderApp';
import { openRecord, recordForDuration, saveWithName } from '../support/screens/recordFlow';

async function openDetail(prepareData = (toolkit) => addRecording(toolkit, 'hall a', 2)) {
  const app = await renderApp({ prepareData });
  await pressControl(/^Library/);
  await pressControl(/^hall a/);
  return app;
}

test('shows the location of a tagged item', async () => {
  await openDetail(async (toolkit) => {
    await toolkit.settings.setValue('locationTagging', true);
    return addRecording(toolkit, 'hall a');
  });
  expect(screen.getByLabelText('Location: 47.37690, 8.54170')).toBeOnTheScreen();
});

test('shows the statistics of a capture', async () => {
  await openDetail((toolkit) => addCapture(toolkit, 'hall a'));
  expect(screen.getByLabelText('Quality: Good')).toBeOnTheScreen();
});

test('shows the reason and the ticket of a dump', async () => {
  await openDetail(async (toolkit) => {
    const form = { reason: 'Labels drift', ticketReference: 'SUP-17' };
    const { id } = await createDiagnosticDump(toolkit, form);
    return toolkit.library.renameItem(id, 'hall a');
  });
  expect(screen.getByText('Labels drift')).toBeOnTheScreen();
  expect(screen.getByLabelText('Support ticket: SUP-17')).toBeOnTheScreen();
});

describe('rename', () => {
  test('changes the name in Library', async () => {
    await openDetail();
    await pressControl('Rename');
    await saveWithName('hall b');
    await navigateBack();
    expect(screen.getByRole('button', { name: /^hall b/ })).toBeOnTheScreen();
  });

  test('changes the name of the exported file', async () => {
    const { services } = await openDetail();
    await pressControl('Rename');
    await saveWithName('hall b');
    await pressControl('Export');
    expect(services.shareSheet.sharedFiles).toMatchObject([{ fileName: 'hall b.zip' }]);
  });
});

describe('export', () => {
  test('shows progress until the share sheet closes', async () => {
    const { services } = await openDetail();
    services.shareSheet.shareFile = () => new Promise(() => {});
    await pressControl('Export');
    expect(screen.getByRole('button', { name: 'Exporting…' })).toBeBusy();
  });

  test('opens one share sheet if Export is pressed twice', async () => {
    const { services } = await openDetail();
    await pressControlTwice('Export');
    expect(services.shareSheet.sharedFiles).toHaveLength(1);
  });

  test('can be repeated', async () => {
    const { services } = await openDetail();
    await pressControl('Export');
    await pressControl('Export again');
    expect(services.shareSheet.sharedFiles).toHaveLength(2);
  });

  test('shows the state Failed if the share sheet fails', async () => {
    const { services } = await openDetail();
    services.shareSheet.error = new Error('No receiver');
    await pressControl('Export');
    expect(screen.getByText('Failed')).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const { services } = await openDetail();
    services.shareSheet.error = new Error('No receiver');
    await pressControl('Export');
    services.shareSheet.error = null;
    await pressControl('Retry export');
    expect(screen.getByText('Exported')).toBeOnTheScreen();
  });
});

describe('a recording whose save has failed', () => {
  async function openUnsavedRecording() {
    const services = createTestServices();
    jest.spyOn(services.files, 'openForRead').mockRejectedValueOnce(new Error('EIO'));
    await openRecord(services);
    await recordForDuration(2);
    await navigateBack();
    await pressControl(/^Library/);
    await pressControl(/^Recording 2/);
  }

  test('is shown as not saved', async () => {
    await openUnsavedRecording();
    expect(screen.getByText('This recording isn’t saved yet')).toBeOnTheScreen();
  });

  test('is saved by an export', async () => {
    await openUnsavedRecording();
    await pressControl('Retry export');
    expect(screen.getByLabelText('Duration: 0:02')).toBeOnTheScreen();
  });
});

test('explains why an item in use is not deleted', async () => {
  const { toolkit } = await openDetail();
  const [item] = await listAllItems(toolkit);
  toolkit.library.lockItem(item.id);
  await pressControl('Delete item');
  await pressControl('Delete');
  expect(screen.getByText(/in use can’t be deleted/)).toBeOnTheScreen();
});
