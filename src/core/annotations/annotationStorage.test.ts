import { MemorySecretStore } from '../../../dev/fakes/MemorySecretStore';
import { openNodeSqlConnection } from '../../../dev/node/openNodeSqlConnection';
import { setUpHttpsServer, type TestResponse } from '../../../test/support/httpsServer';
import {
  createAnnotationEntries,
  createAnnotationEntry,
  createPickedFile,
} from '../../../test/support/localization/annotationFiles';
import {
  createProfileInput,
  TEST_APP_KEY,
  TEST_APP_SECRET,
} from '../../../test/support/localization/providerResponders';
import { openDatabase } from '../database/openDatabase';
import { IDENTITY_POSE } from '../geometry/pose';
import { createLocalizationService } from '../localization/providers/registry';
import type { MapTarget } from '../profiles/Profile';
import type { ProfileStores } from '../profiles/profileStorage';
import { saveProfile } from '../profiles/saveProfile';
import {
  addAnnotation,
  deleteAnnotation,
  importAnnotations,
  listAnnotations,
  refreshAnnotations,
} from './annotationStorage';

const server = setUpHttpsServer();
const [DOOR, LIFT, STAIRS] = ['door', 'lift', 'stairs'].map((id) => createAnnotationEntry(id));

let toolkit: ProfileStores;
let target: MapTarget;

beforeEach(async () => {
  const database = await openDatabase(openNodeSqlConnection(':memory:'));
  toolkit = { database, secretStore: new MemorySecretStore() };
  const maps = [
    { mapId: 'MAP_LOBBY', displayName: '', annotationsUrl: `${server.url}/lobby.json` },
    { mapId: 'MAP_ROOF', displayName: '' },
  ];
  const profile = await saveProfile(toolkit, {
    ...createProfileInput('multiset', server.url),
    maps,
  });
  target = { profile, map: profile.maps[0] };
});

async function listIds(mapRefId = target.map.id) {
  return (await listAnnotations(toolkit, mapRefId)).map(({ id }) => id);
}

function importEntries(entries: unknown[], mapRefId = target.map.id) {
  return importAnnotations(toolkit, mapRefId, createPickedFile(entries));
}

function refreshWithResponse(response: TestResponse, map = target.map) {
  server.respond = () => response;
  return refreshAnnotations({ ...toolkit, createLocalizationService }, { ...target, map });
}

function removeAnnotationsUrl() {
  const maps = [{ ...target.map, annotationsUrl: null }];
  return saveProfile(toolkit, { ...target.profile, appSecret: TEST_APP_SECRET, maps });
}

describe('refresh', () => {
  test('replaces the previous download', async () => {
    await refreshWithResponse({ body: [DOOR] });
    await refreshWithResponse({ body: [LIFT] });
    expect(await listAnnotations(toolkit, target.map.id)).toEqual([{ ...LIFT, source: 'url' }]);
  });

  test('keeps imported and placed annotations', async () => {
    await importEntries([DOOR]);
    const { id } = await addAnnotation(toolkit, target.map.id, 'Desk', IDENTITY_POSE);
    await refreshWithResponse({ body: [LIFT] });
    expect(await listIds()).toEqual([id, 'door', 'lift']);
  });

  test('does not overwrite an imported annotation with the same ID', async () => {
    await importEntries([DOOR]);
    await refreshWithResponse({ body: [{ ...DOOR, label: 'Other door' }] });
    expect(await listAnnotations(toolkit, target.map.id)).toEqual([{ ...DOOR, source: 'file' }]);
  });

  test('sends no credentials, even to the host of the endpoint', async () => {
    await refreshWithResponse({ body: [] });
    expect(server.requests.map(({ path }) => path)).toEqual(['/lobby.json']);
    const credentialPattern = new RegExp(`authorization|${TEST_APP_KEY}|${TEST_APP_SECRET}`);
    expect(JSON.stringify(server.requests[0].headers)).not.toMatch(credentialPattern);
  });

  test('sends no request for a map without a URL', async () => {
    await refreshWithResponse({ body: [DOOR] }, target.profile.maps[1]);
    expect(server.requests).toEqual([]);
  });

  test.each([
    ['a 403', { status: 403, body: [] }, 'HTTP 403'],
    ['a captive portal', { body: '<html>Sign in</html>' }, 'not valid JSON'],
    ['an invalid entry', { body: [LIFT, { ...STAIRS, label: null }] }, 'Entry 2: label'],
    ['more than 5 MB', { body: `[${' '.repeat(5e6)}]` }, 'larger than 5.0 MB'],
  ])('keeps the cache after %s', async (_name, response, expectedMessage) => {
    await refreshWithResponse({ body: [DOOR] });
    await expect(refreshWithResponse(response)).rejects.toThrow(expectedMessage);
    expect(await listIds()).toEqual(['door']);
  });

  test('discards a download from a URL that the map no longer has', async () => {
    await removeAnnotationsUrl();
    await refreshWithResponse({ body: [DOOR] });
    expect(await listIds()).toEqual([]);
  });
});

test('removing the URL deletes only the downloaded annotations', async () => {
  await refreshWithResponse({ body: [DOOR] });
  await importEntries([LIFT]);
  await removeAnnotationsUrl();
  expect(await listIds()).toEqual(['lift']);
});

describe('import', () => {
  test('adds to an earlier import', async () => {
    await importEntries([LIFT]);
    await importEntries([DOOR]);
    expect(await listIds()).toEqual(['lift', 'door']);
  });

  test('replaces an annotation with the same ID', async () => {
    await importEntries([DOOR]);
    await importEntries([{ ...DOOR, label: 'Gate' }]);
    expect(await listAnnotations(toolkit, target.map.id)).toMatchObject([{ label: 'Gate' }]);
  });

  test('counts added and replaced annotations', async () => {
    await importEntries([DOOR]);
    expect(await importEntries([DOOR, LIFT, STAIRS])).toEqual({ addedCount: 2, replacedCount: 1 });
  });

  test('stores quotes, markup and SQL in a label as text', async () => {
    const label = `"\\<script>'); DROP TABLE annotations; -- 門🚪`;
    await importEntries([{ ...DOOR, label }]);
    expect(await listAnnotations(toolkit, target.map.id)).toMatchObject([{ label }]);
  });

  test('changes nothing if the last entry is invalid', async () => {
    await expect(importEntries([DOOR, { ...LIFT, position: null }])).rejects.toThrow('Entry 2');
    expect(await listIds()).toEqual([]);
  });

  test('stores 5,000 annotations in the order of the file', async () => {
    const entries = createAnnotationEntries(5000);
    await importEntries(entries);
    expect(await listIds()).toEqual(entries.map(({ id }) => id));
  });

  test('changes nothing if the map would exceed 5,000 annotations', async () => {
    await importEntries([DOOR]);
    await expect(importEntries(createAnnotationEntries(5000))).rejects.toThrow('5001 annotations');
    expect(await listIds()).toEqual(['door']);
  });

  test.each([
    [
      'without reading it',
      { sizeBytes: 5e6 + 1, readBytes: () => Promise.reject(new Error('Read')) },
    ],
    ['whose size was unknown', { sizeBytes: 0, readBytes: async () => new Uint8Array(5e6 + 1) }],
  ])('rejects a file above 5 MB %s', async (_name, file) => {
    await expect(importAnnotations(toolkit, target.map.id, file)).rejects.toThrow('5.0 MB');
  });
});

test('stores a placed annotation with its pose', async () => {
  const { id } = await addAnnotation(toolkit, target.map.id, 'Desk', [1, 2.5, -3, 0, 0.6, 0, 0.8]);
  expect(await listAnnotations(toolkit, target.map.id)).toEqual([
    createAnnotationEntry(id, { label: 'Desk', source: 'device' }),
  ]);
});

test('rejects a placed annotation with a blank label', async () => {
  await expect(addAnnotation(toolkit, target.map.id, ' ', IDENTITY_POSE)).rejects.toThrow(
    'Enter a name.',
  );
});

test('deletes an annotation from one map only', async () => {
  const otherMapRefId = target.profile.maps[1].id;
  await importEntries([DOOR, LIFT]);
  await importEntries([DOOR], otherMapRefId);
  await deleteAnnotation(toolkit, target.map.id, 'door');
  expect([await listIds(), await listIds(otherMapRefId)]).toEqual([['lift'], ['door']]);
});
