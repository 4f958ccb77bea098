import { CaptureSession } from '../../../src/core/capture/CaptureSession';
import { ITEM_TYPES } from '../../../src/core/library/Item';
import { RecordSession } from '../../../src/core/recording/RecordSession';
import type { Toolkit } from '../../../src/core/Toolkit';

/** Runs a tool without its screen, under fake timers. */
async function addItem(toolkit: Toolkit, session, name: string, durationS: number) {
  await toolkit.arSession.open('720p');
  await session.start();
  await jest.advanceTimersByTimeAsync(durationS * 1000);
  const item = await session.stop();
  await toolkit.arSession.close();
  return toolkit.library.renameItem(item.id, name);
}

export function addRecording(toolkit: Toolkit, name: string, durationS = 1) {
  return addItem(toolkit, new RecordSession(toolkit), name, durationS);
}

export function addCapture(toolkit: Toolkit, name: string, durationS = 3) {
  return addItem(toolkit, new CaptureSession(toolkit), name, durationS);
}

export function listAllItems({ library }: Pick<Toolkit, 'library'>) {
  return library.listItems({ types: ITEM_TYPES, limit: 1000, offset: 0 });
}

export async function listItemNames(toolkit: Toolkit) {
  return (await listAllItems(toolkit)).map((item) => item.name);
}
