import * as v from 'valibot';

import { UserFacingError } from '../errors';
import { TimeSlice } from '../TimeSlice';
import { AnnotationSchema, MAX_ANNOTATION_COUNT, type Annotation } from './Annotation';

const DECODE_CHUNK_BYTES = 16_384;

const FileSchema = v.pipe(
  v.string(),
  v.parseJson(undefined, 'The annotations file is not valid JSON.'),
  v.array(v.unknown(), 'The annotations file must hold one list: [ { … }, { … } ].'),
  v.maxLength(
    MAX_ANNOTATION_COUNT,
    ({ received }) =>
      `The annotations file has ${received} entries. The limit is ${MAX_ANNOTATION_COUNT}.`,
  ),
);

/** Rejects with a `UserFacingError` that names the first invalid entry and its field. */
export async function parseAnnotations(fileBytes: Uint8Array): Promise<Annotation[]> {
  const timeSlice = new TimeSlice();
  const entries = v.safeParse(FileSchema, await decodeFile(fileBytes, timeSlice));
  if (!entries.success) throw new UserFacingError(entries.issues[0].message);

  const annotations: Annotation[] = [];
  const entryNumberById = new Map<string, number>();
  for (const entry of entries.output) {
    await timeSlice.yieldIfExpired();
    const entryNumber = annotations.length + 1;
    const annotation = parseEntry(entry, entryNumber);
    const earlierNumber = entryNumberById.get(annotation.id);
    if (earlierNumber !== undefined) {
      throw new UserFacingError(
        `Entry ${entryNumber}: id is the same as in entry ${earlierNumber}.`,
      );
    }
    entryNumberById.set(annotation.id, entryNumber);
    annotations.push(annotation);
  }
  return annotations;
}

/** Decodes in chunks, because Expo implements `TextDecoder` in JavaScript. */
async function decodeFile(fileBytes: Uint8Array, timeSlice: TimeSlice): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  try {
    for (let offset = 0; offset < fileBytes.length; offset += DECODE_CHUNK_BYTES) {
      const chunk = fileBytes.subarray(offset, offset + DECODE_CHUNK_BYTES);
      text += decoder.decode(chunk, { stream: true });
      await timeSlice.yieldIfExpired();
    }
    return text + decoder.decode();
  } catch (cause) {
    throw new UserFacingError('The annotations file is not UTF-8 text. Save it as JSON in UTF-8.', {
      cause,
    });
  }
}

function parseEntry(entry: unknown, entryNumber: number): Annotation {
  const { success, output, issues } = v.safeParse(AnnotationSchema, entry, { abortEarly: true });
  if (success) return output;
  const [issue] = issues;
  const fieldPath = v.getDotPath(issue);
  const subject = fieldPath ? `Entry ${entryNumber}: ${fieldPath}` : `Entry ${entryNumber}`;
  const problem = issue.input === undefined ? 'is missing' : issue.message;
  throw new UserFacingError(`${subject} ${problem}.`);
}
