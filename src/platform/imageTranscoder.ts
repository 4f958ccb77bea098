import { File } from 'expo-file-system';
import { SaveFormat, type ImageManipulator, type ImageResult } from 'expo-image-manipulator';
import { v4 as createUuid } from 'uuid';

import type { FileSystem } from '../core/files/FileSystem';
import type { ImageTranscoder, TranscodeOptions } from '../core/localization/ImageTranscoder';

const INPUT_DIRECTORY = 'transcoder';

/** expo-image-manipulator reads and writes only files. Both are deleted before a call settles. */
export function createImageTranscoder(
  manipulator: typeof ImageManipulator,
  cacheFiles: FileSystem,
): ImageTranscoder {
  return {
    async transcodeImage(jpegBytes, options) {
      const inputPath = `${INPUT_DIRECTORY}/${createUuid()}.jpg`;
      await cacheFiles.createDirectory(INPUT_DIRECTORY);
      try {
        await cacheFiles.writeFile(inputPath, jpegBytes);
        const inputUri = cacheFiles.getUri(inputPath);
        const { uri, width, height } = await transcodeFile(manipulator, inputUri, options);
        return { bytes: await readAndDeleteFile(new File(uri)), width, height };
      } finally {
        await cacheFiles.deletePath(inputPath);
      }
    },
  };
}

async function transcodeFile(
  manipulator: typeof ImageManipulator,
  inputUri: string,
  { rotationDeg, size, format, jpegQuality }: TranscodeOptions,
): Promise<ImageResult> {
  // The context and the image each hold a bitmap, which garbage collection would free too late.
  const context = manipulator.manipulate(inputUri);
  try {
    context.rotate(rotationDeg).resize({ width: size.width, height: size.height });
    const image = await context.renderAsync();
    const saveFormat = format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
    return await image
      .saveAsync({ format: saveFormat, compress: jpegQuality })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

function readAndDeleteFile(file: File): Promise<Uint8Array> {
  return file.bytes().finally(() => file.delete());
}
