import fc from 'fast-check';

import { containsText } from './containsText';

const SECRET = 'k3y+/~?>= 9f2c';

const encodeBase64 = (text) => Buffer.from(text).toString('base64');

describe.each([
  ['plain', (text) => text],
  ['base64', encodeBase64],
  ['base64url', (text) => Buffer.from(text).toString('base64url')],
  ['URL-encoded', encodeURIComponent],
  ['URL-encoded base64', (text) => encodeURIComponent(encodeBase64(text))],
])('in %s content', (_name, encodeText) => {
  test.each([
    ['finds the text at any offset', SECRET, true],
    ['does not find a text that differs in one character', SECRET.replace('~', '!'), false],
  ])('%s', (_title, text, expectedResult) => {
    fc.assert(
      fc.property(fc.string(), fc.string(), (prefix, suffix) => {
        const bytes = Buffer.from(encodeText(prefix + text + suffix));
        expect(containsText(bytes, SECRET)).toBe(expectedResult);
      }),
    );
  });
});
