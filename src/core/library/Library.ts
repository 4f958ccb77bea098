import { Mutex } from 'async-mutex';
import * as v from 'valibot';

import { UserFacingError } from '../errors';
import type { RecordingContent } from '../recording/finalizeArchive';
import type { RecordingType, StopReason } from '../recording/manifest';
import { TimeSlice } from '../TimeSlice';
import { createDump, type DumpContent } from './createDump';
import { exportArchive, shareItemFile } from './exportArchive';
import type { Item, ItemStats } from './Item';
import { ITEMS_DIRECTORY, moveArchive } from './itemFiles';
import { ItemNameSchema } from './itemName';
import {
  commitArchive,
  createItem,
  deleteItem,
  requireItem,
  type LibraryServices,
} from './itemOperations';
import * as itemStorage from './itemStorage';
import { DamagedRecordingError, recoverItem, saveRecording } from './saveRecording';

/** The stored items: a database record and an archive each. */
export class Library {
  /** Serializes the operations that choose a name or change files. */
  private readonly mutex = new Mutex();
  private readonly locks = new Set<{ itemId: string }>();
  private readonly runningExports = new Map<string, Promise<void>>();
  private readonly recoveredItemIds: string[] = [];

  private constructor(private readonly services: LibraryServices) {}

  /** Runs launch recovery. An item that cannot be recovered blocks no other. */
  static async open(services: LibraryServices): Promise<Library> {
    const library = new Library(services);
    for (const itemId of await itemStorage.listItemIds(services.database, 'pending')) {
      if (await library.needsFinalization(itemId)) library.recoveredItemIds.push(itemId);
      await recoverItem(services, itemId).catch((error) =>
        services.logger.logError('item_recovery_failed', error, { itemId }),
      );
    }
    return library;
  }

  /** The recordings that this launch has recovered, or has failed to recover. */
  async listRecoveredItems(): Promise<Item[]> {
    const items = await Promise.all(this.recoveredItemIds.map((id) => this.getItem(id)));
    return items.filter((item) => item !== null);
  }

  listItems(query: itemStorage.ItemQuery): Promise<Item[]> {
    return itemStorage.listItems(this.services.database, query);
  }

  getItem(id: string): Promise<Item | null> {
    return itemStorage.getItem(this.services.database, id);
  }

  getItemStats(id: string): Promise<ItemStats> {
    return itemStorage.getItemStats(this.services.database, id);
  }

  getUsedBytes(): Promise<number> {
    return itemStorage.getItemTotal(this.services.database, 'usedBytes');
  }

  countItems(): Promise<number> {
    return itemStorage.getItemTotal(this.services.database, 'itemCount');
  }

  /** Prevents the item's deletion until the returned function is called. */
  lockItem(itemId: string): () => void {
    const lock = { itemId };
    this.locks.add(lock);
    return () => void this.locks.delete(lock);
  }

  createRecordingItem(id: string, type: RecordingType, sessionId?: string): Promise<Item> {
    const fields = { id, type, state: 'recording', sessionId: sessionId ?? null } as const;
    return this.mutex.runExclusive(() => createItem(this.services, fields, 'finalize'));
  }

  saveRecording(
    id: string,
    stopReason: StopReason,
    content: RecordingContent | null,
  ): Promise<Item | null> {
    return this.mutex.runExclusive(() => saveRecording(this.services, id, stopReason, content));
  }

  createDump(content: DumpContent): Promise<Item> {
    return this.mutex.runExclusive(() => createDump(this.services, content));
  }

  /** The result has the stored name, which has a suffix if `name` was taken. */
  async renameItem(id: string, name: string): Promise<Item> {
    const result = v.safeParse(ItemNameSchema, name);
    if (!result.success) throw new UserFacingError(result.issues[0].message);
    const { services } = this;
    return this.mutex.runExclusive(async () => {
      const item = await requireItem(services, id);
      if (this.runningExports.has(id)) {
        throw new UserFacingError('This item is being exported. Rename it afterwards.');
      }
      if (await this.needsFinalization(id)) {
        throw new UserFacingError('This recording isn’t saved yet. Rename it afterwards.');
      }
      await itemStorage.updateItem(services.database, id, { pendingOperation: 'reconcile' });
      return commitArchive(services, item, result.output, { pendingOperation: null });
    });
  }

  /** Deletes none of the items if one is in use. Accepts items that are already deleted. */
  deleteItems(ids: readonly string[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if ([...this.locks].some((lock) => ids.includes(lock.itemId))) {
        throw new UserFacingError(
          'An item that is in use can’t be deleted. Wait for its recording, export or test to end.',
        );
      }
      const timeSlice = new TimeSlice();
      for (const id of ids) {
        await deleteItem(this.services, id);
        await timeSlice.yieldIfExpired();
      }
    });
  }

  async deleteAllItems(): Promise<void> {
    await this.deleteItems(await itemStorage.listItemIds(this.services.database, 'all'));
    // A power loss during a deletion can leave files that have no record.
    await this.mutex.runExclusive(async () => {
      if ((await this.countItems()) === 0) await this.services.files.deletePath(ITEMS_DIRECTORY);
    });
  }

  /**
   * Passes the archive itself to the share sheet, after completing a save that has failed. A call
   * during an export of the same item joins that export.
   */
  exportItem(id: string): Promise<void> {
    let runningExport = this.runningExports.get(id);
    if (!runningExport) {
      const unlockItem = this.lockItem(id);
      runningExport = this.runExport(id).finally(() => {
        this.runningExports.delete(id);
        unlockItem();
      });
      this.runningExports.set(id, runningExport);
    }
    return runningExport;
  }

  private async runExport(id: string): Promise<void> {
    const { services } = this;
    try {
      await exportArchive(services, await this.mutex.runExclusive(() => this.getFinalizedItem(id)));
    } catch (error) {
      // A damaged recording cannot be finalized, so its images are exported in the unfinished file.
      if (error instanceof DamagedRecordingError) {
        await shareItemFile(services, await requireItem(services, id));
      }
      throw error;
    }
  }

  private async getFinalizedItem(id: string): Promise<Item> {
    if (await this.needsFinalization(id)) {
      // The export holds one lock, and a recorder that still writes the item holds another.
      const lockCount = [...this.locks].filter((lock) => lock.itemId === id).length;
      if (lockCount > 1) throw new UserFacingError('Stop the recording before you export it.');
      await recoverItem(this.services, id);
    }
    const item = await requireItem(this.services, id);
    // A power loss can undo a move that the database has already recorded.
    await moveArchive(this.services.files, id, item.filePath);
    return item;
  }

  async needsFinalization(id: string): Promise<boolean> {
    return (await itemStorage.getPendingOperation(this.services.database, id)) === 'finalize';
  }
}
