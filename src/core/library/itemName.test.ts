import * as fc from 'fast-check';
import * as v from 'valibot';

import { ITEM_TYPES } from './Item';
import { getArchivePath } from './itemFiles';
import {
  createDefaultName,
  createPartialName,
  createUniqueName,
  foldCase,
  ItemNameSchema,
} from './itemName';

const parseName = (text) => v.parse(ItemNameSchema, text);
const isAccepted = (text) => v.safeParse(ItemNameSchema, text).success;
const findFreeName = (name, takenNames) =>
  createUniqueName(name, async (candidate) => takenNames.includes(candidate));

const characterArbitrary = fc.constantFrom(...'aZ7 _-ßéİıςЖ東𠮷ك٣कि\u0301');
const nameArbitrary = fc
  .string({ unit: characterArbitrary, minLength: 1, maxLength: 64, size: 'max' })
  .filter(isAccepted)
  .map(parseName);

describe('ItemNameSchema', () => {
  test.each(['a', 'lobby-drift_2', 'hall a (12)', '東京駅', 'हिन्दी', 'قاعة ٣', '𠮷'.repeat(64)])(
    'accepts "%s"',
    (name) => expect(parseName(name)).toBe(name),
  );

  test.each([
    ['surrounding spaces and a byte order mark', '\ufeff hall a\n', 'hall a'],
    ['a decomposed letter', 'cafe\u0301', 'caf\u00e9'],
    ['a no-break space', 'hall\u00a0a', 'hall a'],
  ])('normalizes %s', (_, text, expectedName) => {
    expect(parseName(text)).toBe(expectedName);
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['a'.repeat(65), 'Use at most 64 characters.'],
    ['hall/a', 'Remove “/”.'],
    ['14:05', 'Remove “:”.'],
    ['hall 🏛', 'Remove “🏛”.'],
    ['hall (a)', 'Remove “(”.'],
    ['hall (2) (3)', 'Remove “(”.'],
    ['hall\u202ea', 'This name has an invisible character.'],
  ])('rejects %j', (text, expectedMessage) => {
    expect(() => parseName(text)).toThrow(expectedMessage);
  });

  test('leaves its own output unchanged', () => {
    fc.assert(fc.property(nameArbitrary, (name) => parseName(name) === name));
  });

  test('accepts only names that give one file name of at most 255 bytes', () => {
    const acceptedText = fc.oneof(nameArbitrary, fc.string({ maxLength: 3 }).filter(isAccepted));
    fc.assert(
      fc.property(acceptedText, (text) => {
        const fileName = getArchivePath('id', parseName(text)).replace('items/id/', '');
        expect(fileName).toMatch(/^[^/\\.:]+\.zip$/);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      }),
    );
  });
});

describe('createUniqueName', () => {
  test('keeps a free name', async () => {
    expect(await findFreeName('hall a (7)', ['hall a'])).toBe('hall a (7)');
  });

  test('uses the lowest free number', async () => {
    expect(await findFreeName('hall', ['hall', 'hall (2)', 'hall (4)'])).toBe('hall (3)');
  });

  test('replaces the number of a taken name', async () => {
    expect(await findFreeName('hall (2)', ['hall (2)'])).toBe('hall (3)');
  });

  test('shortens the base to stay within 64 code points', async () => {
    const name = '𠮷'.repeat(64);
    expect(await findFreeName(name, [name])).toBe(`${'𠮷'.repeat(60)} (2)`);
  });

  test('gives distinct valid names to any number of duplicates', () =>
    fc.assert(
      fc.asyncProperty(nameArbitrary, fc.integer({ min: 2, max: 12 }), async (name, count) => {
        const names = [];
        while (names.length < count) names.push(await findFreeName(name, names));
        expect([...new Set(names.map(parseName))]).toEqual(names);
      }),
    ));
});

test('foldCase gives the same form to a name in any letter case', () => {
  fc.assert(
    fc.property(nameArbitrary, (name) => {
      expect(foldCase(name.toUpperCase())).toBe(foldCase(name));
      expect(foldCase(name.toLowerCase())).toBe(foldCase(name));
    }),
  );
});

test('createPartialName gives a valid name that ends in " partial"', () => {
  fc.assert(
    fc.property(nameArbitrary, (name) => parseName(createPartialName(name)).endsWith(' partial')),
  );
});

test.each(ITEM_TYPES)('the default name of a %s is valid and has the local time', (type) => {
  const name = createDefaultName(type, new Date(2027, 0, 7, 14, 5, 9).toISOString());
  expect(parseName(name)).toMatch(/^[A-Z][a-z]+ 2027-01-07 14-05-09$/);
});
