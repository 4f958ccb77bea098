import { fromByteArray as encodeBase64 } from 'base64-js';
import * as v from 'valibot';

import { encodeMultipartForm } from '../../network/encodeMultipartForm';
import { appendUrlPath } from '../../network/httpsUrl';
import { encodeUtf8 } from '../../text/utf8';
import { createUnauthorizedError, type ServiceConnection } from '../LocalizationService';
import { convertToPose, PositionSchema, RotationSchema } from '../poseSchemas';
import { parseResponse, requestJson } from './jsonResponse';
import type { Provider, ProviderAdapter } from './Provider';

/** The token endpoint responds to a wrong secret with 404. */
const REJECTED_CREDENTIAL_STATUSES = [400, 401, 403, 404];

const ErrorSchema = v.union([v.object({ message: v.string() }), v.object({ error: v.string() })]);
const TokenSchema = v.object({
  token: v.pipe(v.string(), v.nonEmpty()),
  expiresOn: v.pipe(v.string(), v.transform(Date.parse), v.finite()),
});
const ResultSchema = v.object({ poseFound: v.boolean() });
const PoseSchema = v.object({ position: PositionSchema, rotation: RotationSchema });

export const multiset: Provider = {
  label: 'MultiSet',
  defaultEndpoint: 'https://api.multiset.ai/v1',
  fields: {
    endpoint: { label: 'Endpoint' },
    appKey: { label: 'Client ID' },
    appSecret: { label: 'Client secret', hint: 'The credential needs the Query scope.' },
    mapId: {
      label: 'Map ID',
      pattern: /^(MAP|MSET)_[\w-]+$/,
      hint: 'Use the code that starts with MAP_ or MSET_, in capitals.',
      inputMode: 'text',
    },
  },
  createAdapter,
};

function createAdapter({ endpoint, appKey, appSecret }: ServiceConnection): ProviderAdapter {
  return {
    imageFormat: 'jpeg',

    async getToken(signal) {
      const response = await requestJson({
        method: 'POST',
        url: appendUrlPath(endpoint, '/m2m/token'),
        headers: { Authorization: `Basic ${encodeBase64(encodeUtf8(`${appKey}:${appSecret}`))}` },
        body: {},
        signal,
      });
      const isServiceError = v.is(ErrorSchema, response.body);
      if (isServiceError && REJECTED_CREDENTIAL_STATUSES.includes(response.status)) {
        throw createUnauthorizedError();
      }
      const { token, expiresOn } = parseResponse(TokenSchema, response);
      return { value: token, expiresAtMs: expiresOn };
    },

    async localize(token, { mapId, imageBytes, intrinsics }, signal) {
      const { width, height, fx, fy, cx, cy } = intrinsics;
      const mapFieldName = mapId.startsWith('MSET_') ? 'mapSetCode' : 'mapCode';
      const { contentType, body } = encodeMultipartForm(
        { [mapFieldName]: mapId, width, height, fx, fy, px: cx, py: cy, isRightHanded: 'true' },
        { fieldName: 'queryImage', fileName: 'query.jpg', type: 'image/jpeg', bytes: imageBytes },
      );
      const response = await requestJson({
        method: 'POST',
        url: appendUrlPath(endpoint, '/vps/map/query-form'),
        headers: { Authorization: `Bearer ${token.value}`, 'Content-Type': contentType },
        body,
        signal,
      });
      if (response.status === 401) throw createUnauthorizedError();
      if (!parseResponse(ResultSchema, response).poseFound) return { status: 'not_found' };
      // With isRightHanded, the map frame and the camera frame are those of the app.
      const { position, rotation } = parseResponse(PoseSchema, response);
      return { status: 'localized', mapFromCamera: convertToPose(position, rotation) };
    },
  };
}
