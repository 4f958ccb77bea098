import { Mutex } from 'async-mutex';

import type { FileSystem } from './FileSystem';

/** A directory that keeps only its most recently used files. */
export class FileCache {
  /** Least recently used first. Null until the directory has been listed. */
  private paths: Set<string> | null = null;
  private readonly mutex = new Mutex();

  constructor(
    private readonly files: FileSystem,
    private readonly directory: string,
    private readonly maxFileCount: number,
  ) {}

  /** Calls `createBytes` unless the file exists. `path` must be in the cache's directory. */
  getUri(path: string, createBytes: () => Promise<Uint8Array>): Promise<string> {
    return this.mutex.runExclusive(async () => {
      await this.markAsUsed(path);
      if (!(await this.files.getFileSize(path))) {
        const bytes = await createBytes();
        await this.files.createDirectory(this.directory);
        await this.files.writeFile(path, bytes);
      }
      return this.files.getUri(path);
    });
  }

  clear(): Promise<void> {
    return this.mutex.runExclusive(() => this.files.deletePath(this.directory));
  }

  private async markAsUsed(path: string): Promise<void> {
    const { files, directory } = this;
    this.paths ??= new Set(
      (await files.listDirectory(directory)).map((name) => `${directory}/${name}`),
    );
    this.paths.delete(path);
    this.paths.add(path);
    for (const oldestPath of this.paths) {
      if (this.paths.size <= this.maxFileCount) return;
      this.paths.delete(oldestPath);
      await files.deletePath(oldestPath);
    }
  }
}
