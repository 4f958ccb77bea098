import { UserFacingError } from '../errors';
import type { Item } from './Item';
import { tryUpdateItem, type LibraryServices } from './itemOperations';

/** Shares a finalized archive, and stores the outcome as the item's state. */
export async function exportArchive(services: LibraryServices, item: Item): Promise<void> {
  await tryUpdateItem(services, item.id, { state: 'exporting', pendingOperation: 'reconcile' });
  let state: Item['state'] = 'failed';
  try {
    await shareItemFile(services, item);
    state = 'exported';
  } finally {
    await tryUpdateItem(services, item.id, { state, pendingOperation: null });
  }
}

export async function shareItemFile(
  { files, shareSheet }: LibraryServices,
  { filePath }: Item,
): Promise<void> {
  if ((await files.getFileSize(filePath)) === null) {
    throw new UserFacingError('This item’s file is missing from the phone.');
  }
  await shareSheet.shareFile({
    uri: files.getUri(filePath),
    fileName: filePath.slice(filePath.lastIndexOf('/') + 1),
    mimeType: 'application/zip',
  });
}
