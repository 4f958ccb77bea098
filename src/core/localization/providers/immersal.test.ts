import fc from 'fast-check';

import { poseArbitrary } from '../../../../test/support/geometry/arbitraries';
import { expectPosesClose } from '../../../../test/support/geometry/expectGeometry';
import { setUpHttpsServer } from '../../../../test/support/httpsServer';
import {
  localizeTestImage,
  TEST_IMAGE_BYTES,
} from '../../../../test/support/localization/localizeTestImage';
import {
  createQueryResponder,
  IMMERSAL_FIX,
  REFERENCE_POSE,
  TEST_APP_SECRET,
} from '../../../../test/support/localization/providerResponders';
import { rotateVector } from '../../geometry/pose';

const server = setUpHttpsServer();

function localizeWithResponse(body: unknown, status = 200) {
  server.respond = createQueryResponder('immersal', { status, body });
  return localizeTestImage('immersal', server.url);
}

function createMatrixFields(columns: (readonly number[])[]) {
  return Object.fromEntries(
    columns.flatMap((values, column) => values.map((value, row) => [`r${row}${column}`, value])),
  );
}

test('sends the parameters, a zero byte and the image', async () => {
  await localizeWithResponse(IMMERSAL_FIX);
  const { body } = server.requests[1];
  const separatorIndex = body.indexOf(0);
  expect(JSON.parse(body.toString('utf8', 0, separatorIndex))).toEqual({
    token: TEST_APP_SECRET,
    mapIds: [{ id: 1234 }],
    fx: 750,
    fy: 751,
    ox: 365,
    oy: 475,
  });
  expect(Uint8Array.from(body.subarray(separatorIndex + 1))).toEqual(TEST_IMAGE_BYTES);
});

test('converts the matrix to the reference pose', async () => {
  expectPosesClose((await localizeWithResponse(IMMERSAL_FIX)).mapFromCamera, REFERENCE_POSE);
});

test('recovers any pose from its right, down and forward axes', async () => {
  await fc.assert(
    fc.asyncProperty(poseArbitrary, async (pose) => {
      const [px, py, pz] = pose;
      const right = rotateVector(pose, [1, 0, 0]);
      const down = rotateVector(pose, [0, -1, 0]);
      const forward = rotateVector(pose, [0, 0, -1]);
      const fix = { ...IMMERSAL_FIX, px, py, pz, ...createMatrixFields([right, down, forward]) };
      expectPosesClose((await localizeWithResponse(fix)).mapFromCamera, pose);
    }),
    { numRuns: 30 },
  );
});

test('reports success: false as not_found although the pose fields are present', async () => {
  expect(await localizeWithResponse({ ...IMMERSAL_FIX, success: false })).toEqual({
    status: 'not_found',
  });
});

test.each([
  ['auth', 200, 'unauthorized'],
  ['auth', 400, 'unauthorized'],
  ['map count', 400, 'unknown_map'],
  ['image', 400, 'image_rejected'],
  ['query', 200, 'service_error'],
])('reports the error "%s" with status %i as %s', async (error, status, code) => {
  await expect(localizeWithResponse({ error }, status)).rejects.toMatchObject({ code });
});

test.each([
  ['an infinite coordinate', JSON.stringify(IMMERSAL_FIX).replace('1.5', '1e999')],
  ['an infinite matrix element', JSON.stringify(IMMERSAL_FIX).replace('0.866025', '1e999')],
  ['a zero matrix', { ...IMMERSAL_FIX, ...createMatrixFields(Array(3).fill([0, 0, 0])) }],
  ['a reflection', { ...IMMERSAL_FIX, r00: -IMMERSAL_FIX.r00, r20: -IMMERSAL_FIX.r20 }],
])('rejects a fix with %s', async (_name, body) => {
  await expect(localizeWithResponse(body)).rejects.toMatchObject({ code: 'invalid_response' });
});
