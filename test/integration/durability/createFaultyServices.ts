import * as fc from 'fast-check';

import { MemoryFileSystem } from '../../../dev/fakes/MemoryFileSystem';
import type { ReplaySource } from '../../../dev/replay/ReplaySource';
import { createTestServices } from '../../support/createTestServices';
import { isItemPath, listItemPaths } from './itemPaths';

/**
 * - `crash`: the process ends before the write.
 * - `torn_write`: the process ends during the write.
 * - `power_loss`: the same, and each file loses part of what was appended since its last sync.
 * - `enospc`: the write is torn, and every later one that needs space fails.
 * - `enospc_once`: the write is torn, and later ones succeed.
 */
export const FAULT_TYPES = ['crash', 'torn_write', 'power_loss', 'enospc', 'enospc_once'] as const;

type FaultType = (typeof FAULT_TYPES)[number];

/** Fails at a chosen write to the items' files or to the database. */
class FaultyFileSystem extends MemoryFileSystem {
  /** Whether the scheduled fault has occurred. */
  hasFailed = false;

  private fault: { type: FaultType; writeIndex: number; onFault?(): void } | null = null;
  private writeCount = 0;
  private seed = 0;
  private readonly syncedSizesBytes = new Map<string, number>();

  /** `onFault` runs when the files are in the state that the fault leaves. */
  scheduleFault(type: FaultType, writeIndex: number, onFault?: () => void) {
    this.fault = { type, writeIndex, onFault };
    this.hasFailed = false;
    this.writeCount = 0;
    this.seed = writeIndex * 1000;
  }

  clearFault() {
    this.fault = null;
  }

  /** Throws if this write fails. `writePart` does the part that a torn write completes. */
  checkWrite({ needsSpace = true, writePart = () => {} } = {}) {
    const { fault } = this;
    if (!fault) return;
    const isDiskFault = fault.type.startsWith('enospc');
    if (isDiskFault && !needsSpace) return;
    if (this.hasFailed && fault.type === 'enospc_once') return;
    if (!this.hasFailed) {
      if (this.writeCount++ < fault.writeIndex) return;
      this.hasFailed = true;
      if (fault.type !== 'crash') writePart();
      if (fault.type === 'power_loss') this.damageUnsyncedBytes();
      fault.onFault?.();
    }
    const code = isDiskFault ? 'ENOSPC' : 'PROCESS_ENDED';
    throw Object.assign(new Error(code), { code });
  }

  override async openForAppend(path: string) {
    if (!isItemPath(path)) return super.openForAppend(path);
    this.checkWrite();
    const file = await super.openForAppend(path);
    return {
      close: file.close,
      append: async (bytes) => {
        const writePart = () => file.append(bytes.subarray(0, this.getRandomInteger(bytes.length)));
        this.checkWrite({ writePart });
        await file.append(bytes);
      },
      sync: async () => {
        this.checkWrite();
        this.syncedSizesBytes.set(path, this.getBytes(path).length);
      },
    };
  }

  override async truncateFile(path: string, sizeBytes: number) {
    if (isItemPath(path)) this.checkWrite({ needsSpace: false });
    this.syncedSizesBytes.set(path, Math.min(this.syncedSizesBytes.get(path) ?? 0, sizeBytes));
    await super.truncateFile(path, sizeBytes);
  }

  override async moveFile(sourcePath: string, destinationPath: string) {
    if (isItemPath(sourcePath)) this.checkWrite({ needsSpace: false });
    this.syncedSizesBytes.set(destinationPath, this.syncedSizesBytes.get(sourcePath) ?? 0);
    await super.moveFile(sourcePath, destinationPath);
  }

  override async createDirectory(path: string) {
    if (isItemPath(path)) this.checkWrite();
    await super.createDirectory(path);
  }

  override async deletePath(path: string) {
    const writePart = () => this.deleteRandomFiles(path);
    if (isItemPath(path)) this.checkWrite({ needsSpace: false, writePart });
    await super.deletePath(path);
  }

  private deleteRandomFiles(directory: string) {
    for (const path of this.listFilePaths()) {
      if (path.startsWith(directory) && this.getRandomInteger(2) === 0) void super.deletePath(path);
    }
  }

  /** A file system can lose the size of a file, or keep the size and lose the data. */
  private damageUnsyncedBytes() {
    for (const path of listItemPaths(this)) {
      const bytes = this.getBytes(path);
      const syncedBytes = this.syncedSizesBytes.get(path) ?? 0;
      const intactBytes = syncedBytes + this.getRandomInteger(bytes.length - syncedBytes + 1);
      if (this.getRandomInteger(2) === 0) void super.truncateFile(path, intactBytes);
      else bytes.fill(0, intactBytes);
    }
  }

  /** A seeded integer from 0 up to, but not including, `limit`. */
  private getRandomInteger(limit: number) {
    const arbitrary = fc.noBias(fc.nat(Math.max(0, limit - 1)));
    return fc.sample(arbitrary, { seed: this.seed++, numRuns: 1 })[0];
  }
}

export function createFaultyServices(source?: ReplaySource) {
  const services = createTestServices(source);
  const files = new FaultyFileSystem();
  const execute = async (sql, parameters) => {
    files.checkWrite();
    await services.sqlConnection.execute(sql, parameters);
  };
  return { ...services, files, sqlConnection: { ...services.sqlConnection, execute } };
}
