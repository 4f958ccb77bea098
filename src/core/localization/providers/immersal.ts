import { quat, vec3 } from 'gl-matrix';
import * as v from 'valibot';

import { concatBytes } from '../../concatBytes';
import {
  createPose,
  rotateVector,
  type Pose,
  type Quaternion,
  type Vector3,
} from '../../geometry/pose';
import { appendUrlPath } from '../../network/httpsUrl';
import { encodeUtf8 } from '../../text/utf8';
import {
  createUnauthorizedError,
  LocalizationError,
  type ServiceConnection,
} from '../LocalizationService';
import { CoordinateSchema } from '../poseSchemas';
import { parseResponse, requestJson, type JsonResponse } from './jsonResponse';
import type { Provider, ProviderAdapter } from './Provider';
import {
  createImageRejectedError,
  createInvalidResponseError,
  createUnknownMapError,
} from './providerErrors';

const AXIS_TOLERANCE = 0.01;

const StatusSchema = v.object({ error: v.string() });
const ResultSchema = v.object({ success: v.boolean() });
const PoseSchema = v.object({
  ...v.entriesFromList(['px', 'py', 'pz'], CoordinateSchema),
  ...v.entriesFromList(['r00', 'r01', 'r02', 'r10', 'r11', 'r12', 'r20', 'r21', 'r22'], v.number()),
});

export const immersal: Provider = {
  label: 'Immersal',
  defaultEndpoint: 'https://api.immersal.com',
  fields: {
    endpoint: { label: 'Endpoint' },
    appSecret: {
      label: 'Developer token',
      hint: 'From the Developer Portal. Not your password, and not a map’s access token.',
    },
    mapId: {
      label: 'Map ID',
      pattern: /^\d{1,15}$/,
      hint: 'Use the map’s number, in the digits 0 to 9.',
      inputMode: 'numeric',
    },
  },
  createAdapter,
};

function createAdapter({ endpoint, appSecret }: ServiceConnection): ProviderAdapter {
  return {
    imageFormat: 'png',

    // The secret is the token, so this request only checks it.
    async getToken(signal) {
      const url = appendUrlPath(endpoint, '/status');
      assertNoError(await requestJson({ method: 'POST', url, body: { token: appSecret }, signal }));
      return { value: appSecret, expiresAtMs: null };
    },

    async localize(token, { mapId, imageBytes, intrinsics }, signal) {
      const { fx, fy, cx: ox, cy: oy } = intrinsics;
      const parameters = { token: token.value, mapIds: [{ id: Number(mapId) }], fx, fy, ox, oy };
      // The binary variant avoids base64-encoding a PNG of about 1 MB in JavaScript.
      const response = await requestJson({
        method: 'POST',
        url: appendUrlPath(endpoint, '/localize'),
        headers: { 'Content-Type': 'application/octet-stream' },
        body: concatBytes([encodeUtf8(JSON.stringify(parameters)), Uint8Array.of(0), imageBytes]),
        signal,
      });
      assertNoError(response);
      if (!parseResponse(ResultSchema, response).success) return { status: 'not_found' };
      return { status: 'localized', mapFromCamera: parsePose(response) };
    },
  };
}

/** Immersal documents its error strings but not their HTTP statuses. */
function assertNoError(response: JsonResponse): void {
  const error = v.is(StatusSchema, response.body) ? response.body.error : null;
  if (error === 'auth') throw createUnauthorizedError();
  if (error === 'map count') throw createUnknownMapError();
  if (error === 'image') throw createImageRejectedError();
  if (parseResponse(StatusSchema, response).error !== 'none') {
    throw new LocalizationError('service_error', 'The service reported an error. Try again later.');
  }
}

/** The matrix has OpenCV camera axes, whose y and z are opposite to the app's. */
function parsePose(response: JsonResponse): Pose {
  const { px, py, pz, ...matrix } = parseResponse(PoseSchema, response);
  const xAxis: Vector3 = [matrix.r00, matrix.r10, matrix.r20];
  const yAxis: Vector3 = [-matrix.r01, -matrix.r11, -matrix.r21];
  const zAxis: Vector3 = [-matrix.r02, -matrix.r12, -matrix.r22];
  const rotation = quat.fromMat3([0, 0, 0, 1], [...xAxis, ...yAxis, ...zAxis]) as Quaternion;
  const mapFromCamera = createPose([px, py, pz], rotation);

  // Every matrix converts to some quaternion, but only a rotation matrix converts back.
  const axisError = Math.max(
    vec3.distance(xAxis, rotateVector(mapFromCamera, [1, 0, 0])),
    vec3.distance(yAxis, rotateVector(mapFromCamera, [0, 1, 0])),
    vec3.distance(zAxis, rotateVector(mapFromCamera, [0, 0, 1])),
  );
  if (axisError <= AXIS_TOLERANCE) return mapFromCamera;
  throw createInvalidResponseError('rotation');
}
