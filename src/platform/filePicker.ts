import { File } from 'expo-file-system';

import type { FilePicker } from '../core/files/FilePicker';

export const filePicker: FilePicker = {
  async pickFile() {
    // No type filter: providers label CSV and JSON files inconsistently.
    const { result: file } = await File.pickFileAsync({ multipleFiles: false });
    return file && { sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
