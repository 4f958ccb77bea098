import type { FileSystem } from '../files/FileSystem';
import { encodeUtf8 } from '../text/utf8';
import { foldCase } from './itemName';

// An item's directory holds one archive and, until that is finalized, the journal directory.

export const ITEMS_DIRECTORY = 'items';

const JOURNAL_DIRECTORY_NAME = 'journals';
const MAX_FILE_NAME_LENGTH = 255;

export function getItemDirectory(itemId: string): string {
  return `${ITEMS_DIRECTORY}/${itemId}`;
}

export function getJournalDirectory(itemId: string): string {
  return `${getItemDirectory(itemId)}/${JOURNAL_DIRECTORY_NAME}`;
}

/** The archive has the item's name, because the share sheet passes on the file's own name. */
export function getArchivePath(itemId: string, itemName: string): string {
  const codePoints = [...itemName];
  while (isFileNameTooLong(`${codePoints.join('')}.zip`)) codePoints.pop();
  return `${getItemDirectory(itemId)}/${codePoints.join('')}.zip`;
}

/** Truncates first, because freeing 90 MB in `deletePath` would block the JavaScript thread. */
export async function deleteJournals(files: FileSystem, itemId: string): Promise<void> {
  const directory = getJournalDirectory(itemId);
  for (const name of await files.listDirectory(directory)) {
    await files.truncateFile(`${directory}/${name}`, 0);
  }
  await files.deletePath(directory);
}

/** Moves the item's archive, under whichever name it has, if there is one. */
export async function moveArchive(
  files: FileSystem,
  itemId: string,
  destinationPath: string,
): Promise<void> {
  const directory = getItemDirectory(itemId);
  const fileNames = await files.listDirectory(directory);
  const fileName = fileNames.find((name) => /\.(zip|moving)$/.test(name));
  if (!fileName) return;
  let sourcePath = `${directory}/${fileName}`;
  if (sourcePath === destinationPath) return;
  // A file system that ignores case would report that the destination exists.
  if (foldCase(sourcePath) === foldCase(destinationPath)) {
    const temporaryPath = `${directory}/archive.moving`;
    await files.moveFile(sourcePath, temporaryPath);
    sourcePath = temporaryPath;
  }
  await files.moveFile(sourcePath, destinationPath);
}

/** Android counts UTF-8 bytes, and iOS counts the UTF-16 units of the decomposed name. */
function isFileNameTooLong(fileName: string): boolean {
  const length = Math.max(encodeUtf8(fileName).length, fileName.normalize('NFD').length);
  return length > MAX_FILE_NAME_LENGTH;
}
