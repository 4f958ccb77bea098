import * as fs from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { AppendableFile, FileSystem, ReadableFile } from '../../src/core/files/FileSystem';

/** Reads and writes block, as those of expo-file-system do, so that benchmarks count their time. */
export class NodeFileSystem implements FileSystem {
  constructor(private readonly rootDirectory: string) {}

  async openForAppend(path: string): Promise<AppendableFile> {
    const handle = await fs.promises.open(this.resolvePath(path), 'a');
    return {
      append: async (bytes) => fs.appendFileSync(handle.fd, bytes),
      sync: () => handle.sync(),
      close: () => handle.close(),
    };
  }

  async openForRead(path: string): Promise<ReadableFile> {
    const descriptor = fs.openSync(this.resolvePath(path), 'r');
    return {
      sizeBytes: fs.fstatSync(descriptor).size,
      async read(offset, length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
      },
      close: async () => fs.closeSync(descriptor),
    };
  }

  async readFile(path: string): Promise<Uint8Array> {
    return new Uint8Array(fs.readFileSync(this.resolvePath(path)));
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    fs.writeFileSync(this.resolvePath(path), bytes);
  }

  async truncateFile(path: string, sizeBytes: number): Promise<void> {
    await fs.promises.truncate(this.resolvePath(path), sizeBytes);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    fs.renameSync(this.resolvePath(sourcePath), this.resolvePath(destinationPath));
  }

  async getFileSize(path: string): Promise<number | null> {
    return fs.statSync(this.resolvePath(path), { throwIfNoEntry: false })?.size ?? null;
  }

  async createDirectory(path: string): Promise<void> {
    fs.mkdirSync(this.resolvePath(path), { recursive: true });
  }

  async listDirectory(path: string): Promise<string[]> {
    return fs.existsSync(this.resolvePath(path)) ? fs.readdirSync(this.resolvePath(path)) : [];
  }

  async deletePath(path: string): Promise<void> {
    fs.rmSync(this.resolvePath(path), { recursive: true, force: true });
  }

  async getFreeBytes(): Promise<number> {
    const { bavail, bsize } = fs.statfsSync(this.rootDirectory);
    return bavail * bsize;
  }

  getUri(path: string): string {
    return pathToFileURL(this.resolvePath(path)).href;
  }

  private resolvePath(path: string): string {
    return join(this.rootDirectory, path);
  }
}
