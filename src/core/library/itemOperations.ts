import type { ArchiveServices } from '../archive/ZipWriter';
import { UserFacingError } from '../errors';
import { getThumbnailPath } from '../playback/Thumbnails';
import type { OriginServices } from '../recording/manifest';
import { clearDeletionFlag } from '../settings/deletionFlag';
import type { Toolkit } from '../Toolkit';
import type { Item } from './Item';
import { deleteJournals, getArchivePath, getItemDirectory, moveArchive } from './itemFiles';
import { createDefaultName } from './itemName';
import {
  deleteItemRecord,
  findUniqueName,
  getItem,
  insertItem,
  updateItem,
  type ItemChanges,
} from './itemStorage';

/** A location that arrives later can be far from where the item was started. */
const MAX_LOCATION_DELAY_MS = 5 * 60_000;

export type LibraryServices = ArchiveServices &
  OriginServices &
  Pick<
    Toolkit,
    'database' | 'settings' | 'logger' | 'locationProvider' | 'shareSheet' | 'cacheFiles'
  >;

/** Inserts an item under its default name, before it has any file. */
export async function createItem(
  services: LibraryServices,
  fields: Pick<Item, 'id' | 'type' | 'state' | 'sessionId'>,
  pendingOperation: 'finalize' | 'delete',
): Promise<Item> {
  const { database, logger } = services;
  const createdAt = new Date().toISOString();
  const name = await findUniqueName(database, fields, createDefaultName(fields.type, createdAt));
  const item: Item = {
    ...fields,
    name,
    createdAt,
    durationS: 0,
    sizeBytes: 0,
    filePath: getArchivePath(fields.id, name),
    location: null,
    stopReason: null,
    thumbnailRotationDeg: null,
  };
  await clearDeletionFlag(database);
  await insertItem(database, item, pendingOperation);
  tagLocation(services, item.id).catch((error) => logger.logError('location_failed', error));
  return item;
}

export async function requireItem({ database }: LibraryServices, id: string): Promise<Item> {
  const item = await getItem(database, id);
  if (!item) throw new UserFacingError('This item has been deleted.');
  return item;
}

/**
 * Moves the archive to a unique form of `requestedName`, then stores that name together with
 * `changes`. The item must have a pending operation, so that a launch undoes an interrupted move.
 */
export async function commitArchive(
  services: LibraryServices,
  item: Item,
  requestedName: string,
  changes: ItemChanges,
): Promise<Item> {
  const { database, files } = services;
  const name = await findUniqueName(database, item, requestedName);
  const filePath = getArchivePath(item.id, name);
  try {
    await moveArchive(files, item.id, filePath);
    const sizeBytes = (await files.getFileSize(filePath)) ?? 0;
    await updateItem(database, item.id, { ...changes, name, filePath, sizeBytes });
  } catch (error) {
    await moveArchive(files, item.id, item.filePath);
    throw error;
  }
  return requireItem(services, item.id);
}

/** Completes the pending operation `reconcile`. */
export async function reconcileItem(
  { database, files }: LibraryServices,
  item: Item,
): Promise<void> {
  await moveArchive(files, item.id, item.filePath);
  await deleteJournals(files, item.id);
  const state = item.state === 'exporting' ? 'saved' : item.state;
  await updateItem(database, item.id, { state, pendingOperation: null });
}

export async function deleteItem(services: LibraryServices, id: string): Promise<void> {
  await tryUpdateItem(services, id, { pendingOperation: 'delete' });
  await services.files.deletePath(getItemDirectory(id));
  await services.cacheFiles.deletePath(getThumbnailPath(id));
  await deleteItemRecord(services.database, id);
}

/**
 * Logs a failure instead of rejecting. A full disk refuses database writes, which must not prevent
 * a save, an export, or the deletion that frees the disk.
 */
export function tryUpdateItem(
  { database, logger }: LibraryServices,
  id: string,
  changes: ItemChanges,
): Promise<void> {
  return updateItem(database, id, changes).catch((error) =>
    logger.logError('item_update_failed', error, { itemId: id }),
  );
}

/** This is not awaited, so the manifest has the location only if it arrives before the save. */
async function tagLocation(
  { database, settings, locationProvider }: LibraryServices,
  id: string,
): Promise<void> {
  if (!settings.values.locationTagging) return;
  const deadlineMs = Date.now() + MAX_LOCATION_DELAY_MS;
  const location = await locationProvider.getLocation();
  if (location && settings.values.locationTagging && Date.now() <= deadlineMs) {
    await updateItem(database, id, { location });
  }
}
