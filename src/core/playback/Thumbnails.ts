import { ArchiveFormatError } from '../archive/ArchiveFormatError';
import { readLocalHeader } from '../archive/zipHeaders';
import { FileCache } from '../files/FileCache';
import type { FileSystem } from '../files/FileSystem';
import type { Item } from '../library/Item';
import { parseImageEntryName } from '../recording/entryNames';
import type { Services } from '../Services';

const CACHE_DIRECTORY = 'thumbnails';
const MAX_CACHED_IMAGE_COUNT = 100;

/** Relative to the cache directory. */
export function getThumbnailPath(itemId: string): string {
  return `${CACHE_DIRECTORY}/${itemId}.jpg`;
}

/** The first camera image of each item, as a cache file in sensor orientation. */
export class Thumbnails {
  private readonly cache: FileCache;

  constructor(private readonly services: Pick<Services, 'files' | 'cacheFiles'>) {
    this.cache = new FileCache(services.cacheFiles, CACHE_DIRECTORY, MAX_CACHED_IMAGE_COUNT);
  }

  getUri({ id, filePath }: Item): Promise<string> {
    return this.cache.getUri(getThumbnailPath(id), () =>
      readFirstImage(this.services.files, filePath),
    );
  }
}

/** Follows the local headers, because the central directory of a long recording is megabytes. */
async function readFirstImage(files: FileSystem, archivePath: string): Promise<Uint8Array> {
  const file = await files.openForRead(archivePath);
  try {
    let entry = await readLocalHeader(file, 0);
    while (entry && parseImageEntryName(entry.name) === null) {
      entry = await readLocalHeader(file, entry.dataOffset + entry.sizeBytes);
    }
    if (!entry || entry.dataOffset + entry.sizeBytes > file.sizeBytes) {
      throw new ArchiveFormatError('The archive has no complete camera image');
    }
    return await file.read(entry.dataOffset, entry.sizeBytes);
  } finally {
    await file.close();
  }
}
