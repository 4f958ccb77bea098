import { ArchiveFormatError } from '../archive/ArchiveFormatError';
import { UserFacingError } from '../errors';
import { finalizeArchive, type RecordingContent } from '../recording/finalizeArchive';
import type { StopReason } from '../recording/manifest';
import { recoverContent } from '../recording/recoverContent';
import type { Item } from './Item';
import { moveArchive } from './itemFiles';
import { createPartialName } from './itemName';
import {
  commitArchive,
  deleteItem,
  reconcileItem,
  requireItem,
  tryUpdateItem,
  type LibraryServices,
} from './itemOperations';
import { getPendingOperation } from './itemStorage';

/** A failed save that no retry can complete. */
export class DamagedRecordingError extends UserFacingError {}

/**
 * Finalizes a recording's archive and marks its item as saved. Without `content`, it recovers the
 * content from the files, and deletes the item and returns null if they hold no frame. After a
 * failure the item is `failed` and has all of its files, so the call can be repeated.
 */
export async function saveRecording(
  services: LibraryServices,
  id: string,
  stopReason: StopReason,
  content: RecordingContent | null,
): Promise<Item | null> {
  const { files, logger } = services;
  const item = await requireItem(services, id);
  await tryUpdateItem(services, id, { state: 'saving', stopReason });
  try {
    await moveArchive(files, id, item.filePath);
    const validContent = content ?? (await recoverContent(services, item));
    if (validContent) return await finalizeItem(services, item, stopReason, validContent);
  } catch (error) {
    // The log gets the cause, and the caller gets the remedy.
    logger.logError('recording_save_failed', error, { itemId: id });
    const sizeBytes = (await files.getFileSize(item.filePath)) ?? 0;
    await tryUpdateItem(services, id, { state: 'failed', stopReason, sizeBytes });
    if (error instanceof ArchiveFormatError) {
      throw new DamagedRecordingError(
        'This recording is damaged and couldn’t be completed. Its export is an unfinished ZIP ' +
          'file, from which a ZIP repair tool can extract the images.',
      );
    }
    throw new UserFacingError(
      'The recording couldn’t be saved yet, but its data is kept. Free up some storage, then ' +
        'open it in the Library and try again.',
    );
  }
  await deleteItem(services, id);
  return null;
}

/** Completes whatever a crash or a failure has left pending for the item. */
export async function recoverItem(services: LibraryServices, id: string): Promise<void> {
  const item = await requireItem(services, id);
  const operation = await getPendingOperation(services.database, id);
  if (operation === 'delete') await deleteItem(services, id);
  if (operation === 'reconcile') await reconcileItem(services, item);
  if (operation === 'finalize') {
    // A failed save has lost no data, so its recording keeps the reason for which it stopped.
    const knownReason = item.state === 'failed' ? item.stopReason : null;
    await saveRecording(services, id, knownReason ?? 'recovered', null);
  }
}

async function finalizeItem(
  services: LibraryServices,
  item: Item,
  stopReason: StopReason,
  content: RecordingContent,
): Promise<Item> {
  const { logger } = services;
  const { captureStats, streamGaps } = await finalizeArchive(services, item, content, stopReason);
  const name = stopReason === 'user' ? item.name : createPartialName(item.name);
  const savedItem = await commitArchive(services, item, name, {
    state: 'saved',
    stopReason,
    durationS: content.summary.getDurationS(),
    thumbnailRotationDeg: content.summary.firstImageRotationDeg,
    stats: { captureStats: captureStats ?? null, streamGaps: streamGaps ?? [] },
    pendingOperation: 'reconcile',
  });
  const { id: itemId, type: itemType, sizeBytes } = savedItem;
  logger.logEvent('recording_saved', { itemId, itemType, stopReason, sizeBytes });
  await reconcileItem(services, savedItem).catch((error) =>
    logger.logError('journal_cleanup_failed', error, { itemId }),
  );
  return savedItem;
}
