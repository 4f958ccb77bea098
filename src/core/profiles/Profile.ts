import type { GeodeticPosition, ServiceConnection } from '../localization/LocalizationService';

/** `failed` means that the service rejected the credentials. No other error is a result. */
export type ConnectionTestResult = 'ok' | 'failed';

/** A map of a provider. `id` is the app's identifier and `mapId` is the provider's. */
export interface MapRef {
  id: string;
  profileId: string;
  mapId: string;
  displayName: string;
  annotationsUrl: string | null;
  /** The position of the first fix on a georeferenced map. Null before it, and for other maps. */
  origin: GeodeticPosition | null;
}

/** An account at a provider. Its secret is in the secret store, and never in this object. */
export interface Profile extends Omit<ServiceConnection, 'appSecret'> {
  id: string;
  name: string;
  createdAt: string;
  lastTestedAt: string | null;
  lastTestResult: ConnectionTestResult | 'untested';
  maps: MapRef[];
}

export interface MapTarget {
  profile: Profile;
  map: MapRef;
}
