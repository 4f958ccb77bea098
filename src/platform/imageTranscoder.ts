import { File } from 'expo-file-system';
import {
  SaveFormat,
  type ImageManipulator,
  type ImageManipulatorContext,
  type ImageResult,
} from 'expo-image-manipulator';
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
  const context = manipulator
    .manipulate(inputUri)
    .rotate(rotationDeg)
    .resize({ width: size.width, height: size.height });
  if (format === 'jpeg') return saveImage(context, SaveFormat.JPEG, jpegQuality);

  // On iOS, rotating and resizing add an alpha channel, which Immersal does not document.
  // An image that is decoded from a JPEG and saved unchanged has none.
  const { uri: opaqueUri } = await saveImage(context, SaveFormat.JPEG, 1);
  try {
    return await saveImage(manipulator.manipulate(opaqueUri), SaveFormat.PNG, 1);
  } finally {
    new File(opaqueUri).delete();
  }
}

/** Releases `context` and its image, whose bitmaps garbage collection would free too late. */
async function saveImage(
  context: ImageManipulatorContext,
  format: SaveFormat,
  quality: number,
): Promise<ImageResult> {
  try {
    const image = await context.renderAsync();
    return await image.saveAsync({ format, compress: quality }).finally(() => image.release());
  } finally {
    context.release();
  }
}

function readAndDeleteFile(file: File): Promise<Uint8Array> {
  return file.bytes().finally(() => file.delete());
}
