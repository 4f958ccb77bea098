import fc from 'fast-check';

import { poseArbitrary } from '../../../test/support/geometry/arbitraries';
import {
  createAnnotationEntries,
  createAnnotationEntry,
  encodeJson,
} from '../../../test/support/localization/annotationFiles';
import { UserFacingError } from '../errors';
import { encodeUtf8 } from '../text/utf8';
import { parseAnnotations } from './parseAnnotations';

/** Parses a file whose second entry has `overrides`, and returns that entry. */
async function parseSecondEntry(overrides: Record<string, unknown>) {
  const entries = [createAnnotationEntry('a'), createAnnotationEntry('b', overrides)];
  return (await parseAnnotations(encodeJson(entries)))[1];
}

test('preserves any pose', async () => {
  await fc.assert(
    fc.asyncProperty(poseArbitrary, async ([tx, ty, tz, x, y, z, w]) => {
      const pose = { position: { x: tx, y: ty, z: tz }, rotation: { x, y, z, w } };
      expect(await parseSecondEntry(pose)).toMatchObject(pose);
    }),
  );
});

test('accepts a byte order mark', async () => {
  const entries = createAnnotationEntries(1);
  expect(await parseAnnotations(encodeUtf8(`\ufeff${JSON.stringify(entries)}`))).toEqual(entries);
});

test('preserves multibyte labels throughout a file of 5,000 entries', async () => {
  const label = '会議室🚪'.repeat(20);
  const entries = createAnnotationEntries(5000).map((entry) => ({ ...entry, label }));
  expect(await parseAnnotations(encodeJson(entries))).toEqual(entries);
});

test.each([undefined, null])('reads the rotation %s as the identity', async (rotation) => {
  expect((await parseSecondEntry({ rotation })).rotation).toEqual({ x: 0, y: 0, z: 0, w: 1 });
});

test('reads an integer ID and label as text', async () => {
  expect(await parseSecondEntry({ id: 7, label: 101 })).toMatchObject({ id: '7', label: '101' });
});

test('trims and normalizes a label', async () => {
  expect((await parseSecondEntry({ label: ' Cafe\u0301 ' })).label).toBe('Caf\u00e9');
});

test('replaces line breaks and control characters in a label with one space', async () => {
  const { label } = await parseSecondEntry({ label: 'Main\r\nvalve\t12\0' });
  expect(label).toBe('Main valve 12');
});

test('accepts blank lines after the list', async () => {
  expect(await parseAnnotations(encodeUtf8(`[]${'\r\n'.repeat(5000)}`))).toEqual([]);
});

test('drops unknown fields', async () => {
  expect(await parseSecondEntry({ source: 'device' })).toEqual(createAnnotationEntry('b'));
});

test.each([
  ['Entry 2: id is missing.', { id: undefined }],
  ['Entry 2: id is the same as in entry 1.', { id: 'a' }],
  ['Entry 2: label must be text of 1 to 200 characters.', { label: ' ' }],
  ['Entry 2: id must be text of 1 to 200 characters.', { id: 'a'.repeat(201) }],
  ['Entry 2: position must be an object with x, y and z.', { position: '1, 2, 3' }],
  ['Entry 2: position.z is missing.', { position: { x: 1, y: 2 } }],
  ['Entry 2: position.x must be a number without quotes.', { position: { x: '1,5', y: 2, z: 3 } }],
  ['Entry 2: geoOrigin.lat must be from -90 to 90.', { geoOrigin: { lat: 139, lon: 35, h: 0 } }],
  ['Entry 2: position.y is too far from the map’s origin.', { position: { x: 1, y: 1e99, z: 3 } }],
  [
    'Entry 2: rotation must be a quaternion of length 1.',
    { rotation: { x: 0, y: 90, z: 0, w: 0 } },
  ],
])('reports "%s"', async (expectedMessage, overrides) => {
  await expect(parseSecondEntry(overrides)).rejects.toThrow(expectedMessage);
});

test.each([
  ['an empty file', encodeUtf8(''), 'empty or cut off'],
  ['a truncated file', encodeJson(createAnnotationEntries(2)).slice(0, -1), 'empty or cut off'],
  ['a second list', encodeUtf8('[]\n[]'), 'not valid JSON'],
  ['NaN', encodeUtf8('[\n{\n"x": NaN\n}\n]'), 'not valid JSON near line 3'],
  ['UTF-16 text', Buffer.from('\ufeff[]', 'utf16le'), 'must be UTF-8'],
  ['HTML', encodeUtf8('<html></html>'), 'not valid JSON'],
  ['Latin-1 text', Buffer.from('[{"label": "Café"}]', 'latin1'), 'must be UTF-8'],
  ['an object', encodeJson({ annotations: [] }), 'must hold one list'],
  ['a null entry', encodeJson([null]), 'Entry 1 must be an object'],
  ['deep nesting', encodeUtf8('['.repeat(1e5) + ']'.repeat(1e5)), 'Entry 1: id is missing'],
  ['5,001 entries', encodeJson(createAnnotationEntries(5001)), 'more than 5000 entries'],
])('rejects %s with the cause', async (_name, fileBytes, expectedMessage) => {
  await expect(parseAnnotations(fileBytes)).rejects.toThrow(expectedMessage);
});

test('rejects an arbitrary JSON entry with an error for users', async () => {
  await fc.assert(
    fc.asyncProperty(fc.jsonValue(), async (entry) => {
      await expect(parseAnnotations(encodeJson([entry]))).rejects.toBeInstanceOf(UserFacingError);
    }),
  );
});
