export interface AppendableFile {
  /** Await each call before the next. A failed call may have written a prefix of `bytes`. */
  append(bytes: Uint8Array): Promise<void>;
  /** Resolves when the appended bytes would survive a power loss. */
  sync(): Promise<void>;
  close(): Promise<void>;
}

export interface ReadableFile {
  /** The size when the file was opened. */
  readonly sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** The files under one root directory. Paths are relative to the root and separated by `/`. */
export interface FileSystem {
  /** Creates the file if necessary. Its directory must exist. */
  openForAppend(path: string): Promise<AppendableFile>;
  openForRead(path: string): Promise<ReadableFile>;
  readFile(path: string): Promise<Uint8Array>;
  /** Creates or replaces the file, not atomically. Its directory must exist. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  truncateFile(path: string, sizeBytes: number): Promise<void>;
  /** Atomic. `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Returns null if there is no such file. */
  getFileSize(path: string): Promise<number | null>;
  /** Creates missing parents too, and accepts an existing directory. */
  createDirectory(path: string): Promise<void>;
  /** The names of a directory's entries, or none if it does not exist. `''` is the root. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file, or a directory with its contents. Accepts a path that does not exist. */
  deletePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** A URI of an existing file, for image views and the share sheet. */
  getUri(path: string): string;
}
