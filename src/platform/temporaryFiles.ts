import { Directory, Paths } from 'expo-file-system';

/** The output of expo-image-manipulator, and React Native's HTTP cache on Android. */
const CACHE_DIRECTORY_NAMES = ['ImageManipulator', 'http-cache'];
/** The iOS file picker copies each picked file to `tmp/<bundle ID>-Inbox`. */
const PICKER_DIRECTORY_SUFFIX = '-Inbox';

/** Keeps the other entries of both directories, such as the fonts that the app is using. */
export async function deleteTemporaryFiles(): Promise<void> {
  deleteEntries(Paths.cache, (name) => CACHE_DIRECTORY_NAMES.includes(name));
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  deleteEntries(temporaryDirectory, (name) => name.endsWith(PICKER_DIRECTORY_SUFFIX));
}

function deleteEntries(directory: Directory, isMatch: (name: string) => boolean): void {
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    if (isMatch(entry.name)) entry.delete();
  }
}
