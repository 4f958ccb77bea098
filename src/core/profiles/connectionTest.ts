import { isUnauthorizedError, type ServiceConnection } from '../localization/LocalizationService';
import { runWithTimeout } from '../network/runWithTimeout';
import type { Toolkit } from '../Toolkit';
import type { Profile, ConnectionTestResult } from './Profile';
import { getConnection, getProfile, setTestResult, type ProfileStores } from './profileStorage';

/** A result holds only for the `connection` that produced it. */
export interface ConnectionTest {
  connection: ServiceConnection;
  result: ConnectionTestResult;
  testedAt: string;
}

export function isSameConnection(first: ServiceConnection, second: ServiceConnection): boolean {
  return (
    first.provider === second.provider &&
    first.endpoint === second.endpoint &&
    first.appKey === second.appKey &&
    first.appSecret === second.appSecret
  );
}

/** Rejects if the service neither accepts nor rejects the credentials, as when it is unreachable. */
export async function testConnection(
  toolkit: Pick<Toolkit, 'createLocalizationService'>,
  connection: ServiceConnection,
): Promise<ConnectionTest> {
  const service = toolkit.createLocalizationService(connection);
  const testedAt = new Date().toISOString();
  try {
    await runWithTimeout((signal) => service.getToken(signal));
    return { connection, result: 'ok', testedAt };
  } catch (error) {
    if (!isUnauthorizedError(error)) throw error;
    return { connection, result: 'failed', testedAt };
  }
}

/** Does nothing if the profile's stored connection differs from the tested one. */
export async function storeConnectionTest(
  toolkit: ProfileStores,
  profileId: string,
  { connection, result, testedAt }: ConnectionTest,
): Promise<void> {
  const storedConnection = await getConnection(toolkit, await getProfile(toolkit, profileId));
  if (isSameConnection(storedConnection, connection)) {
    await setTestResult(toolkit, profileId, result, testedAt);
  }
}

/** Resolves to null for an untested profile. */
export async function getStoredConnectionTest(
  toolkit: ProfileStores,
  profile: Profile,
): Promise<ConnectionTest | null> {
  const { lastTestResult: result, lastTestedAt: testedAt } = profile;
  if (result === 'untested' || testedAt === null) return null;
  return { connection: await getConnection(toolkit, profile), result, testedAt };
}

/** The first of `tests` that was made with `connection`. */
export function findConnectionTest(
  tests: (ConnectionTest | null)[],
  connection: ServiceConnection,
): ConnectionTest | null {
  return tests.find((test) => test && isSameConnection(test.connection, connection)) ?? null;
}
