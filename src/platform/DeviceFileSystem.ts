import { Directory, File, FileMode, type FileHandle } from 'expo-file-system';

import type { FileUtilitiesModule } from '../../modules/field-ar';
import type { AppendableFile, FileSystem, ReadableFile } from '../core/files/FileSystem';

export class DeviceFileSystem implements FileSystem {
  constructor(
    private readonly rootUri: string,
    private readonly fileUtilities: FileUtilitiesModule,
  ) {}

  async openForAppend(path: string): Promise<AppendableFile> {
    const handle = this.openForWrite(path, FileMode.Append);
    return {
      async append(bytes) {
        // `FileMode.Append` seeks only when opening, so a later truncation would leave a gap.
        handle.offset = handle.size;
        handle.writeBytes(bytes);
      },
      sync: () => this.fileUtilities.syncFile(this.getUri(path)),
      close: async () => handle.close(),
    };
  }

  async openForRead(path: string): Promise<ReadableFile> {
    const file = this.getFile(path);
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  }

  async readFile(path: string): Promise<Uint8Array> {
    return this.getFile(path).bytes();
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    // On Android, `File.write` does not report a partial write to a full disk; a handle does.
    const handle = this.openForWrite(path, FileMode.Truncate);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  }

  truncateFile(path: string, sizeBytes: number): Promise<void> {
    return this.fileUtilities.truncateFile(this.getUri(path), sizeBytes);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.getFile(sourcePath).move(this.getFile(destinationPath));
  }

  async getFileSize(path: string): Promise<number | null> {
    const file = this.getFile(path);
    return file.exists ? file.size : null;
  }

  async createDirectory(path: string): Promise<void> {
    this.getDirectory(path).create({ intermediates: true, idempotent: true });
  }

  async listDirectory(path: string): Promise<string[]> {
    const directory = this.getDirectory(path);
    // iOS decomposes file names, while item names and stored paths are in NFC.
    return directory.exists ? directory.list().map((entry) => entry.name.normalize('NFC')) : [];
  }

  async deletePath(path: string): Promise<void> {
    const directory = this.getDirectory(path);
    const entry = directory.exists ? directory : this.getFile(path);
    if (entry.exists) entry.delete();
  }

  getFreeBytes(): Promise<number> {
    return this.fileUtilities.getFreeBytes(this.rootUri);
  }

  getUri(path: string): string {
    // `Paths.join` leaves `[`, `]`, `^` and `|` unencoded, which Android rejects.
    return [this.rootUri.replace(/\/$/, ''), ...path.split('/').map(encodeURIComponent)].join('/');
  }

  private getFile(path: string): File {
    return new File(this.getUri(path));
  }

  private getDirectory(path: string): Directory {
    return new Directory(this.getUri(path));
  }

  private openForWrite(path: string, mode: FileMode): FileHandle {
    const file = this.getFile(path);
    // iOS opens only existing files, in every mode.
    if (!file.exists) file.create();
    return file.open(mode);
  }
}
