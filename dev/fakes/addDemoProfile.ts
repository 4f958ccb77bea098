import type { ServiceConnection } from '../../src/core/localization/LocalizationService';
import type { Profile } from '../../src/core/profiles/Profile';
import type { ProfileStores } from '../../src/core/profiles/profileStorage';
import { writeProfile } from '../../src/core/profiles/writeProfile';
import { FAKE_APP_SECRET } from './FakeLocalizationService';

const DEMO_CONNECTION: ServiceConnection = {
  provider: 'multiset',
  endpoint: 'https://demo.invalid/v1',
  appKey: 'demo-client',
  appSecret: FAKE_APP_SECRET,
};

const DEMO_MAP = {
  mapId: 'MAP_DEMO00000001',
  displayName: 'Sample room',
  annotationsUrl: 'https://demo.invalid/annotations.json',
};

/** Stores a tested profile that `FakeLocalizationService` accepts. */
export function addDemoProfile(toolkit: ProfileStores): Promise<Profile> {
  // Unlike `saveProfile`, this imports no HTTP client, which fails to load under `node --jitless`.
  return writeProfile(toolkit, { ...DEMO_CONNECTION, name: 'Demo', maps: [DEMO_MAP] }, [
    { connection: DEMO_CONNECTION, result: 'ok', testedAt: new Date().toISOString() },
  ]);
}
