import { UserFacingError } from '../errors';
import type { GeodeticPosition, ServiceConnection } from '../localization/LocalizationService';
import type { Toolkit } from '../Toolkit';
import type { MapRef, MapTarget, Profile, ConnectionTestResult } from './Profile';

/** A profile's secret is stored under the profile's ID. */
export type ProfileStores = Pick<Toolkit, 'database' | 'secretStore'>;

type MapRefRow = Omit<MapRef, 'origin'> & { originJson: string | null };

/** Profiles and their maps are in the order of their creation. */
export async function listProfiles({ database }: Pick<Toolkit, 'database'>): Promise<Profile[]> {
  const rows = await database.query<Omit<Profile, 'maps'>>('SELECT * FROM profiles ORDER BY rowid');
  const mapRows = await database.query<MapRefRow>('SELECT * FROM mapRefs ORDER BY rowid');
  const maps = mapRows.map(({ originJson, ...map }) => ({
    ...map,
    origin: originJson === null ? null : (JSON.parse(originJson) as GeodeticPosition),
  }));
  return rows.map((row) => ({ ...row, maps: maps.filter((map) => map.profileId === row.id) }));
}

export async function getProfile(
  toolkit: Pick<Toolkit, 'database'>,
  profileId: string,
): Promise<Profile> {
  const profile = (await listProfiles(toolkit)).find(({ id }) => id === profileId);
  if (!profile) throw new UserFacingError('This profile was deleted.');
  return profile;
}

export async function getMapTarget(
  toolkit: Pick<Toolkit, 'database'>,
  mapRefId: string,
): Promise<MapTarget> {
  for (const profile of await listProfiles(toolkit)) {
    const map = profile.maps.find(({ id }) => id === mapRefId);
    if (map) return { profile, map };
  }
  throw new UserFacingError('This map was removed from its profile.');
}

export async function getConnection(
  { secretStore }: Pick<Toolkit, 'secretStore'>,
  { id, provider, endpoint, appKey }: Profile,
): Promise<ServiceConnection> {
  return { provider, endpoint, appKey, appSecret: (await secretStore.getSecret(id)) ?? '' };
}

export function setTestResult(
  { database }: Pick<Toolkit, 'database'>,
  profileId: string,
  result: ConnectionTestResult,
  testedAt: string,
): Promise<void> {
  return database.execute('UPDATE profiles SET lastTestResult = ?, lastTestedAt = ? WHERE id = ?', [
    result,
    testedAt,
    profileId,
  ]);
}

export function setMapOrigin(
  { database }: Pick<Toolkit, 'database'>,
  mapRefId: string,
  origin: GeodeticPosition,
): Promise<void> {
  return database.execute('UPDATE mapRefs SET originJson = ? WHERE id = ? AND originJson IS NULL', [
    JSON.stringify(origin),
    mapRefId,
  ]);
}

/** Also deletes its secret, maps and annotations. If the secret store fails, nothing is deleted. */
export function deleteProfile(
  { database, secretStore }: ProfileStores,
  profileId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute('DELETE FROM profiles WHERE id = ?', [profileId]);
    await secretStore.deleteSecret(profileId);
  });
}
