import { v4 as createUuid } from 'uuid';

import { deleteAnnotationsFromSource } from '../annotations/annotationStorage';
import type { SqlExecutor } from '../database/Database';
import { UserFacingError } from '../errors';
import { findConnectionTest, getStoredConnectionTest, type ConnectionTest } from './connectionTest';
import type { MapRef, Profile } from './Profile';
import type { ValidProfileInput } from './profileSchema';
import { getProfile, type ProfileStores } from './profileStorage';

type MapInput = ValidProfileInput['maps'][number];

/**
 * Creates or updates a profile. It is `untested` unless one of `tests`, newest first, or else its
 * stored test was made with the connection in `input`.
 */
export async function writeProfile(
  toolkit: ProfileStores,
  input: ValidProfileInput,
  tests: ConnectionTest[],
): Promise<Profile> {
  const { id = createUuid(), name, provider, endpoint, appKey, appSecret, maps } = input;
  const storedProfile = input.id === undefined ? null : await getProfile(toolkit, id);
  const storedTest = storedProfile && (await getStoredConnectionTest(toolkit, storedProfile));
  const test = findConnectionTest([...tests, storedTest], input);
  const { testedAt, result } = test ?? { testedAt: null, result: 'untested' };

  await toolkit.database.runTransaction(async (transaction) => {
    await transaction.execute(
      `INSERT INTO profiles
         (id, name, provider, endpoint, appKey, createdAt, lastTestedAt, lastTestResult)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET
         name = excluded.name, provider = excluded.provider, endpoint = excluded.endpoint,
         appKey = excluded.appKey, lastTestedAt = excluded.lastTestedAt,
         lastTestResult = excluded.lastTestResult`,
      [id, name, provider, endpoint, appKey, new Date().toISOString(), testedAt, result],
    );
    for (const storedMap of storedProfile?.maps ?? []) {
      const editedMap = maps.find((map) => map.id === storedMap.id);
      if (editedMap && editedMap.mapId !== storedMap.mapId) {
        await assertMapIdCanChange(transaction, storedMap);
      }
      await deleteOutdatedMapData(transaction, storedMap, editedMap);
    }
    for (const map of maps) await writeMap(transaction, id, map);
    // The secret comes last and inside the transaction, so that its failure rolls the rest back.
    if (appSecret === '') await toolkit.secretStore.deleteSecret(id);
    else await toolkit.secretStore.setSecret(id, appSecret);
  });
  return getProfile(toolkit, id);
}

function writeMap(transaction: SqlExecutor, profileId: string, map: MapInput): Promise<void> {
  const { id = createUuid(), mapId, displayName, annotationsUrl } = map;
  return transaction.execute(
    `INSERT INTO mapRefs (id, profileId, mapId, displayName, annotationsUrl) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       mapId = excluded.mapId, displayName = excluded.displayName,
       annotationsUrl = excluded.annotationsUrl`,
    [id, profileId, mapId, displayName || mapId, annotationsUrl],
  );
}

/** Another map has another frame, in which placed annotations would look like localization faults. */
async function assertMapIdCanChange(transaction: SqlExecutor, map: MapRef): Promise<void> {
  // The frame of a georeferenced map depends only on its origin.
  if (map.origin) return;
  const placedAnnotations = await transaction.query(
    "SELECT 1 FROM annotations WHERE mapRefId = ? AND source = 'device' LIMIT 1",
    [map.id],
  );
  if (placedAnnotations.length === 0) return;
  throw new UserFacingError(
    `The annotations that you placed on “${map.displayName}” fit only the map ID ${map.mapId}. ` +
      'Add the new ID as another map, or delete them first.',
  );
}

async function deleteOutdatedMapData(
  transaction: SqlExecutor,
  { id, mapId, annotationsUrl }: MapRef,
  editedMap: MapInput | undefined,
): Promise<void> {
  if (!editedMap) {
    await transaction.execute('DELETE FROM mapRefs WHERE id = ?', [id]);
    return;
  }
  if (editedMap.annotationsUrl !== annotationsUrl) {
    await deleteAnnotationsFromSource({ database: transaction }, id, 'url');
  }
  if (editedMap.mapId !== mapId) {
    // Annotations are relative to the origin, so a new origin would move them.
    await transaction.execute(
      `UPDATE mapRefs SET originJson = NULL
       WHERE id = ? AND NOT EXISTS (SELECT 1 FROM annotations WHERE mapRefId = mapRefs.id)`,
      [id],
    );
  }
}
