import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../core/files/ShareSheet';

/** The receiving app takes the file's name from `uri`; `fileName` is the title of the sheet. */
export const shareSheet: ShareSheet = {
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
};
