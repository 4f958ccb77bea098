import { MemoryFileSystem } from '../fakes/MemoryFileSystem';

/** Files in memory, with URIs that a browser can show and download. */
export class BrowserFileSystem extends MemoryFileSystem {
  private readonly objectUrls = new Map<string, string>();

  override getUri(path: string): string {
    const url = this.objectUrls.get(path) ?? URL.createObjectURL(new Blob([this.getBytes(path)]));
    this.objectUrls.set(path, url);
    return url;
  }

  override writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.revokeUri(path);
    return super.writeFile(path, bytes);
  }

  override deletePath(path: string): Promise<void> {
    this.revokeUri(path);
    return super.deletePath(path);
  }

  private revokeUri(path: string): void {
    const url = this.objectUrls.get(path);
    if (url) URL.revokeObjectURL(url);
    this.objectUrls.delete(path);
  }
}
