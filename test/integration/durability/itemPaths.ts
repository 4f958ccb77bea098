import type { MemoryFileSystem } from '../../../dev/fakes/MemoryFileSystem';

export function isItemPath(path: string) {
  return path.startsWith('items');
}

export function listItemPaths(files: MemoryFileSystem) {
  return files.listFilePaths().filter(isItemPath);
}
