import * as v from 'valibot';

import { ZipReader } from '../archive/ZipReader';
import type { ArchiveServices } from '../archive/ZipWriter';
import { parseJson } from '../recording/parsing';
import { decodeUtf8 } from '../text/utf8';

export const REASON_ENTRY_NAME = 'reason.json';
const MAX_REASON_BYTES = 100_000;

const DumpReasonSchema = v.object({ reason: v.string(), ticketReference: v.nullable(v.string()) });

/** Reads what the user entered when the dump at `archivePath` was created. */
export async function readDumpReason(
  { files, computeCrc32 }: ArchiveServices,
  archivePath: string,
): Promise<v.InferOutput<typeof DumpReasonSchema>> {
  const file = await files.openForRead(archivePath);
  try {
    const zip = await ZipReader.open(file, computeCrc32);
    const bytes = await zip.readEntry(REASON_ENTRY_NAME, MAX_REASON_BYTES);
    return parseJson(DumpReasonSchema, decodeUtf8(bytes));
  } finally {
    await file.close();
  }
}
