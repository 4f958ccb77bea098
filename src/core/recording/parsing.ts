import * as v from 'valibot';

import { ArchiveFormatError } from '../archive/ArchiveFormatError';

/** `JSON.parse` turns `1e999` into `Infinity`. */
export const FiniteNumberSchema = v.pipe(v.number(), v.finite());

const JsonTextSchema = v.pipe(v.string(), v.parseJson());

export function parseNumberCell(cell: string | undefined): number {
  const value = cell?.trim() ? Number(cell) : NaN;
  if (!Number.isFinite(value)) throw new ArchiveFormatError(`"${cell ?? ''}" is not a number`);
  return value;
}

export function parseJson<Output>(schema: v.GenericSchema<unknown, Output>, text: string): Output {
  return parseValue(schema, parseValue(JsonTextSchema, text));
}

export function parseValue<Output>(
  schema: v.GenericSchema<unknown, Output>,
  value: unknown,
): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const path = v.getDotPath(issue);
  throw new ArchiveFormatError(path ? `${path}: ${issue.message}` : issue.message);
}

/** Runs `parse`, and prefixes the message of a format error with the result of `getLocation`. */
export function parseWithLocation<Result>(getLocation: () => string, parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    if (!(error instanceof ArchiveFormatError)) throw error;
    throw new ArchiveFormatError(`${getLocation()}: ${error.message}`);
  }
}
