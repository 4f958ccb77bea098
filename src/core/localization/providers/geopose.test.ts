import {
  expectNumbersClose,
  expectPosesClose,
} from '../../../../test/support/geometry/expectGeometry';
import { setUpHttpsServer, type TestResponse } from '../../../../test/support/httpsServer';
import {
  localizeTestImage,
  TEST_IMAGE_BYTES,
} from '../../../../test/support/localization/localizeTestImage';
import {
  createQueryResponder,
  OPENVPS_FIX,
  REFERENCE_POSE,
  TEST_MAP_ORIGIN,
} from '../../../../test/support/localization/providerResponders';
import { createPose, getPosition, getRotation } from '../../geometry/pose';
import type { GeodeticPosition } from '../LocalizationService';

/** 2 m east, 3 m north and 1.5 m above `TEST_MAP_ORIGIN`. */
const GEOPOSE = {
  position: { lat: 47.000026984, lon: 8.000026295, h: 401.5 },
  quaternion: { x: -0.075479, y: 0.043578, z: 0.86273, w: 0.498097 },
};

const server = setUpHttpsServer();

function localizeWithResponse(response: TestResponse, mapOrigin: GeodeticPosition | null = null) {
  server.respond = createQueryResponder('geopose', response);
  return localizeTestImage('geopose', server.url, { mapOrigin });
}

test('selects the protocol version and the map with headers', async () => {
  await localizeWithResponse({ body: OPENVPS_FIX });
  expect(server.requests[1].headers).toMatchObject({
    accept: 'application/vnd.oscp+json;version=2.0',
    'x-openvps-map-id': 'lobby',
  });
});

test('sends the image and its intrinsics as one camera reading', async () => {
  await localizeWithResponse({ body: OPENVPS_FIX });
  expect(
    JSON.parse(server.requests[1].body.toString()).sensorReadings.cameraReadings,
  ).toMatchObject([
    {
      imageFormat: 'JPG',
      size: [720, 960],
      imageBytes: Buffer.from(TEST_IMAGE_BYTES).toString('base64'),
      params: { model: 'PINHOLE', modelParams: [750, 751, 365, 475] },
      privacy: { dataRetention: [] },
    },
  ]);
});

test('converts a GeoPose to the reference pose, relative to the stored origin', async () => {
  const { mapFromCamera } = await localizeWithResponse(
    { body: { geopose: GEOPOSE } },
    TEST_MAP_ORIGIN,
  );
  expectPosesClose(mapFromCamera, REFERENCE_POSE);
});

test('makes the first fix the origin of a georeferenced map', async () => {
  const { mapOrigin } = await localizeWithResponse({ body: { geopose: GEOPOSE } });
  expect(mapOrigin).toEqual({
    latitudeDeg: 47.000026984,
    longitudeDeg: 8.000026295,
    heightM: 401.5,
  });
});

test('positions the first fix of a georeferenced map at its origin', async () => {
  const { mapFromCamera } = await localizeWithResponse({ body: { geopose: GEOPOSE } });
  expectPosesClose(mapFromCamera, createPose([0, 0, 0], getRotation(REFERENCE_POSE)));
});

test('measures the distance to an origin across the antimeridian', async () => {
  const geopose = { ...GEOPOSE, position: { lat: 0, lon: -179.99999, h: 0 } };
  const origin = { latitudeDeg: 0, longitudeDeg: 179.99999, heightM: 0 };
  const { mapFromCamera } = await localizeWithResponse({ body: { geopose } }, origin);
  // One degree of the equator is 111,319.49 m.
  expectNumbersClose(getPosition(mapFromCamera), [2.22639, 0, 0]);
});

test('converts the pose in a map without a geographic reference to the reference pose', async () => {
  expectPosesClose(
    (await localizeWithResponse({ body: OPENVPS_FIX })).mapFromCamera,
    REFERENCE_POSE,
  );
});

test('does not make the placeholder GeoPose an origin', async () => {
  expect(await localizeWithResponse({ body: OPENVPS_FIX })).not.toHaveProperty('mapOrigin');
});

test('reports the 404 of a failed localization as not_found', async () => {
  const response = { status: 404, body: { ERROR: 'Could not localize request 1' } };
  expect(await localizeWithResponse(response)).toEqual({ status: 'not_found' });
});

test.each([
  [404, { detail: 'Not Found' }, 'http_404'],
  [401, { message: 'Unauthorized' }, 'http_401'],
  [400, { ERROR: 'Could not decode image' }, 'image_rejected'],
  [500, { ERROR: 'There is no map with id lobby' }, 'unknown_map'],
  [500, { ERROR: 'No map is loaded.' }, 'unknown_map'],
])('reports %i with %j as %s', async (status, body, code) => {
  await expect(localizeWithResponse({ status, body })).rejects.toMatchObject({ code });
});

test('rejects the root of an OpenVPS server as the endpoint', async () => {
  server.respond = () => ({ body: { STATUS: 'Running. Use the /localize/geopose endpoint' } });
  await expect(localizeTestImage('geopose', server.url)).rejects.toMatchObject({
    code: 'wrong_endpoint',
  });
});

test.each([
  ['only the placeholder', { geopose: OPENVPS_FIX.geopose, poses: [] }],
  ['an infinite height', JSON.stringify({ geopose: GEOPOSE }).replace('401.5', '1e999')],
  ['a latitude of 91°', { geopose: { ...GEOPOSE, position: { lat: 91, lon: 8, h: 0 } } }],
  ['a zero quaternion', { geopose: { ...GEOPOSE, quaternion: { x: 0, y: 0, z: 0, w: 0 } } }],
  ['a scale of 0', JSON.stringify(OPENVPS_FIX).replace('0.5', '0')],
  ['an unknown scale', JSON.stringify(OPENVPS_FIX).replace('true', 'false')],
  ['other camera axes', JSON.stringify(OPENVPS_FIX).replace('CV', 'ENU')],
])('rejects a fix with %s', async (_name, body) => {
  await expect(localizeWithResponse({ body })).rejects.toMatchObject({ code: 'invalid_response' });
});
