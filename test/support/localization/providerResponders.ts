import type { Pose } from '../../../src/core/geometry/pose';
import type { ProviderId } from '../../../src/core/localization/providers/registry';
import type { ReceivedRequest, Responder, TestResponse } from '../httpsServer';

export const TEST_APP_KEY = 'client-7d41';
export const TEST_APP_SECRET = 'secret-c0a81f3e';
const TEST_ACCESS_TOKEN = 'token-95be27d0';

export const TEST_MAP_ORIGIN = { latitudeDeg: 47, longitudeDeg: 8, heightM: 400 };

/** The camera that every fix below encodes: turned 30° to the left and pitched 10° down. */
export const REFERENCE_POSE: Pose = [2, 1.5, -3, -0.084186, 0.257834, 0.022558, 0.96225];

export const MULTISET_FIX = {
  poseFound: true,
  position: { x: 2, y: 1.5, z: -3 },
  rotation: { x: -0.084186, y: 0.257834, z: 0.022558, w: 0.96225 },
};

// prettier-ignore
export const IMMERSAL_FIX = {
  error: 'none', success: true,
  px: 2, py: 1.5, pz: -3,
  r00: 0.866025, r01: 0.086824, r02: -0.492404,
  r10: 0, r11: -0.984808, r12: -0.173648,
  r20: -0.5, r21: 0.150384, r22: -0.852869,
};

/** For a map without a geographic reference. */
export const OPENVPS_FIX = {
  geopose: { position: { lat: 0, lon: 0, h: 0 }, quaternion: { x: 0, y: 0, z: 0, w: 1 } },
  geoposes: [],
  poses: [
    {
      pose: {
        t: { x: 4, y: -3, z: 6 },
        q: { x: -0.084186, y: -0.257834, z: -0.022558, w: 0.96225 },
      },
      frame_ref: {
        coord_convention: 'CV',
        has_coord_scale: true,
        coord_scale: { target_unit: 'SI_METER', scale_factor: 0.5 },
      },
    },
  ],
};

const UNKNOWN_PATH_RESPONSE = { status: 404, body: { detail: 'Not Found' } };

// Rejections quote the credentials that they received, so that tests can detect a leak.

const respondAsMultiSet: Responder = ({ path, headers }) => {
  const [scheme, value = ''] = (headers.authorization ?? '').split(' ');
  if (path === '/v1/m2m/token') {
    const credentials = Buffer.from(value, 'base64').toString();
    if (scheme !== 'Basic' || credentials !== `${TEST_APP_KEY}:${TEST_APP_SECRET}`) {
      return { status: 404, body: { message: `Invalid client id or secret ${credentials}` } };
    }
    const expiresOn = new Date(Date.now() + 30 * 60_000).toISOString();
    return { body: { token: TEST_ACCESS_TOKEN, expiresOn } };
  }
  if (path !== '/v1/vps/map/query-form') return UNKNOWN_PATH_RESPONSE;
  if (scheme === 'Bearer' && value === TEST_ACCESS_TOKEN) return { body: MULTISET_FIX };
  return { status: 401, body: { message: `Token ${value} has expired` } };
};

const respondAsImmersal: Responder = ({ path, body }) => {
  if (path !== '/status' && path !== '/localize') return UNKNOWN_PATH_RESPONSE;
  const { token } = JSON.parse(body.toString().split('\0')[0]);
  if (token !== TEST_APP_SECRET) return { status: 400, body: { error: 'auth', token } };
  return { body: path === '/status' ? { error: 'none' } : IMMERSAL_FIX };
};

const respondAsOpenVps: Responder = ({ method, path }) => {
  if (path !== '/localize/geopose') return UNKNOWN_PATH_RESPONSE;
  return { body: method === 'GET' ? { STATUS: 'running' } : OPENVPS_FIX };
};

/** Each accepts the credentials of `createProfileInput` and localizes at `REFERENCE_POSE`. */
export const PROVIDER_RESPONDERS: Record<ProviderId, Responder> = {
  multiset: respondAsMultiSet,
  immersal: respondAsImmersal,
  geopose: respondAsOpenVps,
};

const PROFILE_VALUES = {
  multiset: { path: '/v1', appKey: TEST_APP_KEY, appSecret: TEST_APP_SECRET, mapId: 'MAP_LOBBY' },
  immersal: { path: '', appKey: '', appSecret: TEST_APP_SECRET, mapId: '1234' },
  geopose: { path: '/localize/geopose', appKey: '', appSecret: '', mapId: 'lobby' },
};

/** A valid argument of both `saveProfile` and `createLocalizationService`. */
export function createProfileInput(provider: ProviderId, serverUrl = 'https://service.invalid') {
  const { path, mapId, ...credentials } = PROFILE_VALUES[provider];
  return {
    name: 'Head office',
    provider,
    endpoint: serverUrl + path,
    ...credentials,
    maps: [{ mapId, displayName: 'Lobby', annotationsUrl: null as string | null }],
  };
}

export function isLocalizationQuery({ method, path }: ReceivedRequest) {
  return method === 'POST' && /query|localize/.test(path);
}

/** Issues tokens as the provider does, and sends `response` to every localization query. */
export function createQueryResponder(provider: ProviderId, response: TestResponse): Responder {
  return (request) =>
    isLocalizationQuery(request) ? response : PROVIDER_RESPONDERS[provider](request);
}
