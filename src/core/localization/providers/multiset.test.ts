import { expectPosesClose } from '../../../../test/support/geometry/expectGeometry';
import { setUpHttpsServer, type TestResponse } from '../../../../test/support/httpsServer';
import {
  localizeTestImage,
  TEST_IMAGE_BYTES,
} from '../../../../test/support/localization/localizeTestImage';
import {
  createProfileInput,
  createQueryResponder,
  MULTISET_FIX,
  REFERENCE_POSE,
} from '../../../../test/support/localization/providerResponders';
import { multiset } from './multiset';

const server = setUpHttpsServer();

function localizeWithResponse(response: TestResponse, mapId = 'MAP_LOBBY') {
  server.respond = createQueryResponder('multiset', response);
  return localizeTestImage('multiset', server.url, { mapId });
}

async function getSentForm(mapId?: string) {
  await localizeWithResponse({ body: MULTISET_FIX }, mapId);
  const { body, headers } = server.requests[1];
  return Object.fromEntries(await new Response(body, { headers }).formData());
}

test('returns the token with its expiry time', async () => {
  server.respond = () => ({ body: { token: 'abc', expiresOn: '2026-01-01T00:30:00.000Z' } });
  const adapter = multiset.createAdapter(createProfileInput('multiset', server.url));
  expect(await adapter.getToken(new AbortController().signal)).toEqual({
    value: 'abc',
    expiresAtMs: Date.UTC(2026, 0, 1, 0, 30),
  });
});

test('sends the map code, the intrinsics and the handedness as form fields', async () => {
  expect(await getSentForm()).toEqual({
    mapCode: 'MAP_LOBBY',
    width: '720',
    height: '960',
    fx: '750',
    fy: '751',
    px: '365',
    py: '475',
    isRightHanded: 'true',
    queryImage: expect.anything(),
  });
});

test('sends the image bytes unchanged', async () => {
  const { queryImage } = await getSentForm();
  expect(new Uint8Array(await queryImage.arrayBuffer())).toEqual(TEST_IMAGE_BYTES);
});

test('sends the code of a map set as mapSetCode', async () => {
  const { mapCode, mapSetCode } = await getSentForm('MSET_CAMPUS');
  expect([mapCode, mapSetCode]).toEqual([undefined, 'MSET_CAMPUS']);
});

test('returns the reference pose', async () => {
  expectPosesClose(
    (await localizeWithResponse({ body: MULTISET_FIX })).mapFromCamera,
    REFERENCE_POSE,
  );
});

test('reports poseFound: false as not_found', async () => {
  expect(await localizeWithResponse({ body: { poseFound: false } })).toEqual({
    status: 'not_found',
  });
});

test.each([
  [401, 'unauthorized'],
  [403, 'http_403'],
  [404, 'http_404'],
])('reports a %i response to a query as %s', async (status, code) => {
  await expect(localizeWithResponse({ status, body: { message: 'No' } })).rejects.toMatchObject({
    code,
  });
});

test.each([
  ['an infinite coordinate', JSON.stringify(MULTISET_FIX).replace('1.5', '1e999')],
  ['a null coordinate', { ...MULTISET_FIX, position: { x: null, y: 0, z: 0 } }],
  ['a zero quaternion', { ...MULTISET_FIX, rotation: { x: 0, y: 0, z: 0, w: 0 } }],
  ['no pose', { poseFound: true }],
])('rejects a fix with %s', async (_name, body) => {
  await expect(localizeWithResponse({ body })).rejects.toMatchObject({ code: 'invalid_response' });
});
