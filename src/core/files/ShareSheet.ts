export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: 'application/zip' | 'text/html' | 'text/csv';
}

export interface ShareSheet {
  /** Resolves when the sheet closes. The operating system does not report cancellation. */
  shareFile(file: SharedFile): Promise<void>;
}
