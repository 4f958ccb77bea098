import { v4 as createUuid } from 'uuid';

import { completeZipFile, createMemoryEntry } from '../archive/ZipWriter';
import { createManifestEntry, describeOrigin, FORMAT_VERSION } from '../recording/manifest';
import type { Item } from './Item';
import { getItemDirectory } from './itemFiles';
import {
  commitArchive,
  createItem,
  deleteItem,
  requireItem,
  type LibraryServices,
} from './itemOperations';

export interface DumpContent {
  /** Entry names are ASCII. `manifest.json` is added. */
  entries: readonly { name: string; bytes: Uint8Array }[];
  sessionId?: string | null;
}

export async function createDump(services: LibraryServices, content: DumpContent): Promise<Item> {
  const id = createUuid();
  const type = 'diagnostic_dump';
  const sessionId = content.sessionId ?? null;
  // A dump can be made again, so launch recovery deletes an incomplete one.
  const item = await createItem(services, { id, type, state: 'saving', sessionId }, 'delete');
  try {
    await services.files.createDirectory(getItemDirectory(id));
    const manifest = {
      formatVersion: FORMAT_VERSION,
      id,
      type,
      startedAt: item.createdAt,
      ...describeOrigin(services),
      location: (await requireItem(services, id)).location,
    };
    await completeZipFile(services, item.filePath, {
      entries: [
        createManifestEntry(manifest),
        ...content.entries.map(({ name, bytes }) => createMemoryEntry(name, [bytes])),
      ],
      modifiedAt: new Date(item.createdAt),
    });
    return await commitArchive(services, item, item.name, {
      state: 'saved',
      pendingOperation: null,
    });
  } catch (error) {
    await Promise.allSettled([deleteItem(services, id)]);
    throw error;
  }
}
