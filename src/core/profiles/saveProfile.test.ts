import { MemorySecretStore } from '../../../dev/fakes/MemorySecretStore';
import { openNodeSqlConnection } from '../../../dev/node/openNodeSqlConnection';
import {
  createProfileInput,
  TEST_APP_SECRET,
  TEST_MAP_ORIGIN,
} from '../../../test/support/localization/providerResponders';
import { addAnnotation, listAnnotations } from '../annotations/annotationStorage';
import { openDatabase } from '../database/openDatabase';
import { IDENTITY_POSE } from '../geometry/pose';
import type { Profile } from './Profile';
import {
  deleteProfile,
  getConnection,
  getMapTarget,
  listProfiles,
  setMapOrigin,
  type ProfileStores,
} from './profileStorage';
import { saveProfile } from './saveProfile';

const INPUT = createProfileInput('multiset');
const PASSED_TEST = { connection: INPUT, result: 'ok', testedAt: '2027-01-07T10:00:00.000Z' };

let toolkit: ProfileStores;
let profile: Profile;

beforeEach(async () => {
  const database = await openDatabase(openNodeSqlConnection(':memory:'));
  toolkit = { database, secretStore: new MemorySecretStore() };
  profile = await saveProfile(toolkit, INPUT, [PASSED_TEST]);
});

function editProfile(changes: object) {
  return saveProfile(toolkit, { ...profile, appSecret: TEST_APP_SECRET, ...changes });
}

async function editMap(changes: object) {
  return (await editProfile({ maps: [{ ...profile.maps[0], ...changes }] })).maps[0];
}

test('stores nothing for invalid input', async () => {
  await expect(editProfile({ endpoint: 'http://service.invalid' })).rejects.toThrow('https://');
  expect(await listProfiles(toolkit)).toEqual([profile]);
});

test('keeps the order of profiles after an edit', async () => {
  await saveProfile(toolkit, { ...INPUT, name: 'Second' });
  await editProfile({ name: 'Zurich' });
  expect((await listProfiles(toolkit)).map(({ name }) => name)).toEqual(['Zurich', 'Second']);
});

describe('secret', () => {
  test('is part of the stored connection', async () => {
    expect((await getConnection(toolkit, profile)).appSecret).toBe(TEST_APP_SECRET);
  });

  test('is not in the database', async () => {
    const rows = await toolkit.database.query('SELECT * FROM profiles');
    expect(JSON.stringify(rows)).not.toContain(TEST_APP_SECRET);
  });

  test('is deleted when the new provider needs none', async () => {
    await editProfile({ provider: 'geopose' });
    expect(await toolkit.secretStore.getSecret(profile.id)).toBeNull();
  });

  test('rolls the edit back when it cannot be stored', async () => {
    jest.spyOn(toolkit.secretStore, 'setSecret').mockRejectedValue(new Error('Keychain locked'));
    await expect(editProfile({ name: 'Renamed', appSecret: 'new' })).rejects.toThrow('locked');
    expect(await listProfiles(toolkit)).toEqual([profile]);
  });
});

describe('test result', () => {
  test('is stored with its time', () => {
    expect(profile).toMatchObject({ lastTestResult: 'ok', lastTestedAt: PASSED_TEST.testedAt });
  });

  test('is ignored if it belongs to other values', async () => {
    const saved = await saveProfile(toolkit, { ...INPUT, appSecret: 'other' }, [PASSED_TEST]);
    expect(saved.lastTestResult).toBe('untested');
  });

  test.each([
    { appKey: 'other' },
    { appSecret: 'other' },
    { endpoint: 'https://other.invalid' },
    { provider: 'geopose' },
  ])('is reset by the edit %j', async (changes) => {
    expect(await editProfile(changes)).toMatchObject({
      lastTestResult: 'untested',
      lastTestedAt: null,
    });
  });

  test('survives a rename', async () => {
    expect((await editProfile({ name: 'Renamed' })).lastTestResult).toBe('ok');
  });

  test('is replaced by a newer test', async () => {
    const failedTest = { ...PASSED_TEST, result: 'failed' };
    const saved = await saveProfile(toolkit, { ...INPUT, id: profile.id }, [failedTest]);
    expect(saved.lastTestResult).toBe('failed');
  });
});

describe('map', () => {
  const addDoor = () => addAnnotation(toolkit, profile.maps[0].id, 'Door', IDENTITY_POSE);

  test('is named after its ID if it has no display name', async () => {
    expect((await editMap({ displayName: ' ' })).displayName).toBe('MAP_LOBBY');
  });

  test('keeps its annotations when it is renamed', async () => {
    const door = await addDoor();
    const map = await editMap({ displayName: 'New lobby' });
    expect(await listAnnotations(toolkit, map.id)).toEqual([door]);
  });

  test('cannot change its ID while it has annotations that were placed in its frame', async () => {
    await addDoor();
    await expect(editMap({ mapId: 'MAP_REBUILT' })).rejects.toThrow('as another map');
  });

  test('is deleted when the input omits it', async () => {
    await editProfile({ maps: [{ mapId: 'MAP_ROOF', displayName: '' }] });
    await expect(getMapTarget(toolkit, profile.maps[0].id)).rejects.toThrow('removed');
  });

  test('keeps its first origin', async () => {
    await setMapOrigin(toolkit, profile.maps[0].id, TEST_MAP_ORIGIN);
    await setMapOrigin(toolkit, profile.maps[0].id, { ...TEST_MAP_ORIGIN, heightM: 0 });
    expect((await editMap({ displayName: 'Renamed' })).origin).toEqual(TEST_MAP_ORIGIN);
  });

  test('loses its origin when its ID changes', async () => {
    await setMapOrigin(toolkit, profile.maps[0].id, TEST_MAP_ORIGIN);
    expect((await editMap({ mapId: 'MAP_OTHER' })).origin).toBeNull();
  });

  test('keeps an origin that annotations refer to when its ID changes', async () => {
    await setMapOrigin(toolkit, profile.maps[0].id, TEST_MAP_ORIGIN);
    await addDoor();
    expect((await editMap({ mapId: 'MAP_REBUILT' })).origin).toEqual(TEST_MAP_ORIGIN);
  });
});

describe('deletion', () => {
  test('removes the secret', async () => {
    await deleteProfile(toolkit, profile.id);
    expect(await toolkit.secretStore.getSecret(profile.id)).toBeNull();
  });

  test('removes the annotations of the profile’s maps', async () => {
    await addAnnotation(toolkit, profile.maps[0].id, 'Door', IDENTITY_POSE);
    await deleteProfile(toolkit, profile.id);
    expect(await listAnnotations(toolkit, profile.maps[0].id)).toEqual([]);
  });

  test('keeps other profiles', async () => {
    const otherProfile = await saveProfile(toolkit, createProfileInput('immersal'));
    await deleteProfile(toolkit, profile.id);
    expect(await listProfiles(toolkit)).toEqual([otherProfile]);
  });

  test('keeps the profile when its secret cannot be deleted', async () => {
    jest.spyOn(toolkit.secretStore, 'deleteSecret').mockRejectedValue(new Error('Keychain locked'));
    await expect(deleteProfile(toolkit, profile.id)).rejects.toThrow('locked');
    expect(await listProfiles(toolkit)).toEqual([profile]);
  });
});
