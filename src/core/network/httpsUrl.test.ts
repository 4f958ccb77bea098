import fc from 'fast-check';
import * as v from 'valibot';

import { appendUrlPath, HttpsUrlSchema } from './httpsUrl';

test.each(['https://host.invalid:8443/a?b=c', 'HTTPS://HOST.invalid', 'https://host.invalid/a@b'])(
  'accepts %s',
  (url) => {
    expect(v.parse(HttpsUrlSchema, url)).toBe(url);
  },
);

test.each([
  ['', 'starts with https://'],
  ['host.invalid', 'starts with https://'],
  ['http://host.invalid', 'starts with https://'],
  ['https://', 'not a valid address'],
  ['https://host.invalid:port', 'not a valid address'],
  ['https://host.invalid/a b', 'Remove the spaces'],
  ['https://user@host.invalid', 'Remove the user name'],
  ['https://:password@host.invalid', 'Remove the user name'],
])('rejects "%s" with the cause', (url, expectedMessage) => {
  expect(() => v.parse(HttpsUrlSchema, url)).toThrow(expectedMessage);
});

test('accepts only HTTPS URLs without credentials', () => {
  fc.assert(
    fc.property(fc.webUrl({ authoritySettings: { withUserInfo: true } }), (url) => {
      fc.pre(v.is(HttpsUrlSchema, url));
      expect(new URL(url)).toMatchObject({ protocol: 'https:', username: '', password: '' });
    }),
  );
});

test.each([
  ['https://host.invalid', 'https://host.invalid/token'],
  ['https://host.invalid/v1/', 'https://host.invalid/v1/token'],
  ['https://host.invalid/v1?region=eu', 'https://host.invalid/v1/token?region=eu'],
])('appends a path to %s', (baseUrl, expectedUrl) => {
  expect(appendUrlPath(baseUrl, '/token')).toBe(expectedUrl);
});
