import fc from 'fast-check';
import * as v from 'valibot';

import { createProfileInput } from '../../../test/support/localization/providerResponders';
import { PROVIDER_IDS, PROVIDERS, type ProviderId } from '../localization/providers/registry';
import { ProfileSchema } from './profileSchema';

function parseProfile(provider: ProviderId, overrides = {}, mapOverrides = {}) {
  const input = createProfileInput(provider);
  const maps = [{ ...input.maps[0], ...mapOverrides }];
  return v.parse(ProfileSchema, { ...input, maps, ...overrides });
}

test('removes whitespace and invisible marks around pasted values', () => {
  const unit = fc.constantFrom(' ', '\t', '\r\n', '\u00a0', '\u200b', '\u202a', '\ufeff');
  fc.assert(
    fc.property(fc.constantFrom(...PROVIDER_IDS), fc.string({ unit }), (provider, padding) => {
      const input = createProfileInput(provider);
      const [endpoint, appKey, appSecret, mapId] = [
        input.endpoint,
        input.appKey,
        input.appSecret,
        input.maps[0].mapId,
      ].map((value) => padding + value + padding);
      const mapOverrides = { mapId, annotationsUrl: padding };
      expect(parseProfile(provider, { endpoint, appKey, appSecret }, mapOverrides)).toEqual(input);
    }),
  );
});

test('discards the credentials that a provider does not use', () => {
  expect(parseProfile('geopose', { appKey: 'key', appSecret: 'secret' })).toMatchObject({
    appKey: '',
    appSecret: '',
  });
});

test.each([
  ['a blank name', { name: ' ' }, 'Profile name is required.'],
  ['a name of 65 characters', { name: 'a'.repeat(65) }, 'at most 64'],
  ['no key', { appKey: '' }, 'Client ID is required.'],
  ['no secret', { appSecret: '' }, 'Client secret is required.'],
  ['an oversized secret', { appSecret: 'a'.repeat(2001) }, 'Client secret is too long.'],
  ['an HTTP endpoint', { endpoint: 'http://service.invalid' }, 'starts with https://'],
  ['no map', { maps: [] }, 'at least one map'],
  ['an unknown provider', { provider: 'other' }, 'must be one of multiset'],
])('rejects a profile with %s', (_name, overrides, expectedMessage) => {
  expect(() => parseProfile('multiset', overrides)).toThrow(expectedMessage);
});

test.each([
  ['multiset', '1234'],
  ['multiset', 'map_lobby'],
  ['multiset', 'MAP_A\r\nB'],
  ['immersal', 'MAP_LOBBY'],
  ['immersal', '12.5'],
  ['immersal', '9007199254740993'],
  ['geopose', 'main lobby'],
  ['geopose', '大堂'],
])('explains the %s rule for the map ID %j', (provider, mapId) => {
  expect(() => parseProfile(provider, {}, { mapId })).toThrow(
    PROVIDERS[provider].fields.mapId.hint,
  );
});

test('rejects an HTTP annotations URL', () => {
  const annotationsUrl = 'http://files.invalid/a.json';
  expect(() => parseProfile('multiset', {}, { annotationsUrl })).toThrow('starts with https://');
});
