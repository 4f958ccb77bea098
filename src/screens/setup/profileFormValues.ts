import type { UseFormReturn } from 'react-hook-form';

import type { ServiceConnection } from '../../core/localization/LocalizationService';
import {
  PROVIDER_IDS,
  PROVIDERS,
  type ProviderId,
} from '../../core/localization/providers/registry';
import { getStoredConnectionTest, type ConnectionTest } from '../../core/profiles/connectionTest';
import type { ProfileInput, ValidProfileInput } from '../../core/profiles/profileSchema';
import { getConnection, getProfile, type ProfileStores } from '../../core/profiles/profileStorage';

export type ProfileFormState = UseFormReturn<ProfileInput, unknown, ValidProfileInput>;

export interface InitialProfileForm {
  values: ProfileInput;
  storedTest: ConnectionTest | null;
}

export const EMPTY_MAP = { mapId: '', displayName: '', annotationsUrl: '' };

export function createDefaultConnection(provider: ProviderId): ServiceConnection {
  return { provider, endpoint: PROVIDERS[provider].defaultEndpoint, appKey: '', appSecret: '' };
}

/** `profileId` is `new` for a profile that does not exist yet. */
export async function loadProfileForm(
  toolkit: ProfileStores,
  profileId: string,
): Promise<InitialProfileForm> {
  if (profileId === 'new') {
    const connection = createDefaultConnection(PROVIDER_IDS[0]);
    return { values: { name: '', ...connection, maps: [EMPTY_MAP] }, storedTest: null };
  }
  const profile = await getProfile(toolkit, profileId);
  const connection = await getConnection(toolkit, profile);
  const maps = profile.maps.map(({ id, mapId, displayName, annotationsUrl }) => ({
    id,
    mapId,
    // A name that was derived from the map ID must follow an edit of that ID.
    displayName: displayName === mapId ? '' : displayName,
    annotationsUrl: annotationsUrl ?? '',
  }));
  return {
    values: { id: profile.id, name: profile.name, ...connection, maps },
    storedTest: await getStoredConnectionTest(toolkit, profile),
  };
}
