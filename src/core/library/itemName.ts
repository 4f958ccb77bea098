import dayjs from 'dayjs';
import * as v from 'valibot';

import type { ItemType } from './Item';

const MAX_NAME_LENGTH = 64;
const NUMBER_SUFFIX_PATTERN = / \(\d+\)$/;
const FORBIDDEN_CHARACTER_PATTERN = /[^\p{L}\p{M}\p{Nd}\p{Nl} _-]/u;

const DEFAULT_NAME_PREFIXES: Record<ItemType, string> = {
  sim_recording: 'Recording',
  map_capture: 'Capture',
  diagnostic_recording: 'Diagnostic',
  diagnostic_dump: 'Dump',
};

/** Normalizes and validates a typed name. Lengths are in code points. */
export const ItemNameSchema = v.pipe(
  v.string(),
  v.transform(normalizeTypedText),
  v.nonEmpty('Enter a name.'),
  v.check(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters.`,
  ),
  v.check(
    (name) => findForbiddenCharacter(name) === undefined,
    ({ input }) =>
      `Use only letters, digits, spaces, dashes and underscores. ${describeForbiddenCharacter(input)}`,
  ),
);

/** Keyboards also insert no-break and ideographic spaces. */
export function normalizeTypedText(text: string): string {
  return text.trim().replace(/\s/g, ' ').normalize('NFC');
}

/** The type and the local time, such as `Recording 2027-01-07 14-05-09`. */
export function createDefaultName(type: ItemType, createdAt: string): string {
  return `${DEFAULT_NAME_PREFIXES[type]} ${dayjs(createdAt).format('YYYY-MM-DD HH-mm-ss')}`;
}

export function createPartialName(name: string): string {
  return replaceSuffix(name, ' partial');
}

/** Returns `name` if it is free, or else its base with the lowest free ` (n)`. */
export async function createUniqueName(
  name: string,
  isNameTaken: (name: string) => Promise<boolean>,
): Promise<string> {
  let candidate = name;
  for (let number = 2; await isNameTaken(candidate); number++) {
    candidate = replaceSuffix(name, ` (${number})`);
  }
  return candidate;
}

/**
 * The form in which names are compared and searched, since SQLite folds only ASCII. Upper case
 * unifies ß with ss and ς with σ, and all Turkish forms of i become I.
 */
export function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase().normalize('NFC').replaceAll('İ', 'I');
}

/** Removes a trailing ` (n)`, and shortens the rest so that `suffix` fits. */
function replaceSuffix(name: string, suffix: string): string {
  const codePoints = [...name.replace(NUMBER_SUFFIX_PATTERN, '')];
  const base = codePoints.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
  return base.trimEnd() + suffix;
}

function findForbiddenCharacter(name: string): string | undefined {
  return FORBIDDEN_CHARACTER_PATTERN.exec(name.replace(NUMBER_SUFFIX_PATTERN, ''))?.[0];
}

function describeForbiddenCharacter(name: string): string {
  const character = findForbiddenCharacter(name) ?? '';
  return /[\p{Cc}\p{Cf}]/u.test(character)
    ? 'This name has an invisible character.'
    : `Remove “${character}”.`;
}
