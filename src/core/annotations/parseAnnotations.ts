import { JSONParser, TokenType } from '@streamparser/json';
import * as v from 'valibot';

import { UserFacingError } from '../errors';
import { LINE_FEED } from '../text/utf8';
import { TimeSlice } from '../TimeSlice';
import { AnnotationSchema, MAX_ANNOTATION_COUNT, type Annotation } from './Annotation';

const CHUNK_SIZE_BYTES = 2048;

/** Rejects with a `UserFacingError` that names the first invalid entry and its field. */
export async function parseAnnotations(fileBytes: Uint8Array): Promise<Annotation[]> {
  const annotations: Annotation[] = [];
  const entryNumberById = new Map<string, number>();
  await parseJsonArray(fileBytes, (entry) => {
    const entryNumber = annotations.length + 1;
    if (entryNumber > MAX_ANNOTATION_COUNT) {
      throw new UserFacingError(
        `The annotations file has more than ${MAX_ANNOTATION_COUNT} entries.`,
      );
    }
    const annotation = parseEntry(entry, entryNumber);
    const earlierNumber = entryNumberById.get(annotation.id);
    if (earlierNumber !== undefined) {
      throw new UserFacingError(
        `Entry ${entryNumber}: id is the same as in entry ${earlierNumber}.`,
      );
    }
    entryNumberById.set(annotation.id, entryNumber);
    annotations.push(annotation);
  });
  return annotations;
}

/** Parses in chunks, because a download is parsed while the camera runs. */
async function parseJsonArray(
  fileBytes: Uint8Array,
  onEntry: (entry: unknown) => void,
): Promise<void> {
  const timeSlice = new TimeSlice();
  const parser = new JSONParser({ paths: ['$.*'], keepStack: false });
  let lastTokenOffset: number | null = null;
  parser.onValue = ({ value }) => onEntry(value);
  parser.onToken = ({ token, offset }) => {
    if (lastTokenOffset === null && token !== TokenType.LEFT_BRACKET) {
      throw new UserFacingError('The annotations file must hold one list: [ { … }, { … } ].');
    }
    lastTokenOffset = offset;
  };
  try {
    for (let offset = 0; offset < fileBytes.length; offset += CHUNK_SIZE_BYTES) {
      parser.write(fileBytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
      await timeSlice.yieldIfExpired();
    }
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    const lineNumber = countLines(fileBytes.subarray(0, lastTokenOffset ?? 0));
    // The cause is omitted, because it quotes the file.
    throw new UserFacingError(
      `The annotations file is not valid JSON near line ${lineNumber}. It must be UTF-8 text without comments, trailing commas or NaN.`,
    );
  }
  if (!parser.isEnded) throw new UserFacingError('The annotations file is empty or cut off.');
}

function countLines(bytes: Uint8Array): number {
  let lineCount = 1;
  let offset = bytes.indexOf(LINE_FEED);
  while (offset !== -1) {
    lineCount++;
    offset = bytes.indexOf(LINE_FEED, offset + 1);
  }
  return lineCount;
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
