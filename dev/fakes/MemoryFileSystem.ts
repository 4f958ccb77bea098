import type { AppendableFile, FileSystem, ReadableFile } from '../../src/core/files/FileSystem';

/** `buffer` has spare capacity after `sizeBytes`, so that an append does not copy the file. */
interface MemoryFile {
  buffer: Uint8Array<ArrayBuffer>;
  sizeBytes: number;
}

/** A file system in memory that refuses what a phone's refuses. */
export class MemoryFileSystem implements FileSystem {
  freeBytes = 32e9;

  private readonly files = new Map<string, MemoryFile>();
  private readonly directories = new Set<string>(['']);

  async openForAppend(path: string): Promise<AppendableFile> {
    if (!this.files.has(path)) await this.writeFile(path, new Uint8Array());
    const file = this.getFile(path);
    let isOpen = true;
    return {
      async append(bytes) {
        if (!isOpen) throw createFileError('EBADF', path);
        const endOffset = file.sizeBytes + bytes.length;
        if (endOffset > file.buffer.length) {
          const largerBuffer = new Uint8Array(Math.ceil(endOffset * 1.5));
          largerBuffer.set(file.buffer);
          file.buffer = largerBuffer;
        }
        file.buffer.set(bytes, file.sizeBytes);
        file.sizeBytes = endOffset;
      },
      async sync() {},
      async close() {
        isOpen = false;
      },
    };
  }

  async openForRead(path: string): Promise<ReadableFile> {
    const bytes = this.getBytes(path);
    return {
      sizeBytes: bytes.length,
      read: async (offset, length) => bytes.slice(offset, offset + length),
      async close() {},
    };
  }

  async readFile(path: string): Promise<Uint8Array> {
    return this.getBytes(path).slice();
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.addFile(path, { buffer: new Uint8Array(bytes), sizeBytes: bytes.length });
  }

  async truncateFile(path: string, sizeBytes: number): Promise<void> {
    const file = this.getFile(path);
    file.sizeBytes = Math.min(file.sizeBytes, sizeBytes);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    if (this.files.has(destinationPath)) throw createFileError('EEXIST', destinationPath);
    this.addFile(destinationPath, this.getFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async getFileSize(path: string): Promise<number | null> {
    return this.files.get(path)?.sizeBytes ?? null;
  }

  async createDirectory(path: string): Promise<void> {
    for (let ancestor = path; ancestor !== ''; ancestor = getParentPath(ancestor)) {
      this.directories.add(ancestor);
    }
  }

  async listDirectory(path: string): Promise<string[]> {
    return [...this.directories, ...this.files.keys()]
      .filter((entryPath) => entryPath !== '' && getParentPath(entryPath) === path)
      .map((entryPath) => entryPath.slice(entryPath.lastIndexOf('/') + 1));
  }

  async deletePath(path: string): Promise<void> {
    if (this.files.delete(path)) return;
    for (const entries of [this.files, this.directories]) {
      for (const entryPath of entries.keys()) {
        if (entryPath === path || entryPath.startsWith(`${path}/`)) entries.delete(entryPath);
      }
    }
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  getUri(path: string): string {
    return `memory:///${path}`;
  }

  /** The paths of all files, at any depth. */
  listFilePaths(): string[] {
    return [...this.files.keys()];
  }

  /** A view of the file's content, not a copy. */
  getBytes(path: string): Uint8Array<ArrayBuffer> {
    const file = this.getFile(path);
    return file.buffer.subarray(0, file.sizeBytes);
  }

  private getFile(path: string): MemoryFile {
    const file = this.files.get(path);
    if (!file) throw createFileError('ENOENT', path);
    return file;
  }

  private addFile(path: string, file: MemoryFile): void {
    if (!this.directories.has(getParentPath(path))) throw createFileError('ENOENT', path);
    this.files.set(path, file);
  }
}

function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

function createFileError(code: string, path: string): Error {
  return Object.assign(new Error(`${code}: ${path}`), { code });
}
