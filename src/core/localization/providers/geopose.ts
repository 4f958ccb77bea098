import { fromByteArray as encodeBase64 } from 'base64-js';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';

import { composePoses, createPose, type Pose } from '../../geometry/pose';
import { computeMapFromLocal, LOCAL_FROM_ENU } from '../geodeticFrames';
import {
  LocalizationError,
  type AccessToken,
  type GeodeticPosition,
  type LocalizationQuery,
  type LocalizationResponse,
  type ServiceConnection,
} from '../LocalizationService';
import {
  convertToPose,
  CoordinateSchema,
  GeodeticPositionSchema,
  PositionSchema,
  RotationSchema,
} from '../poseSchemas';
import { parseResponse, requestJson, type JsonResponse } from './jsonResponse';
import type { Provider, ProviderAdapter } from './Provider';
import { createImageRejectedError, createUnknownMapError } from './providerErrors';

const MEDIA_TYPE = 'application/vnd.oscp+json;version=2.0';
const OPENVPS_PATH = '/localize/geopose';
const SENSOR_ID = 'camera0';
const METHOD_NOT_ALLOWED = 405;
const EMPTY_TOKEN: AccessToken = { value: '', expiresAtMs: null };

/** FLU is forward, left, up: the camera axes of a GeoPose. */
const FLU_FROM_CAMERA = createPose([0, 0, 0], [0.5, -0.5, -0.5, 0.5]);
/** Converts between OpenCV axes and the app's, in either direction. */
const HALF_TURN_ABOUT_X = createPose([0, 0, 0], [1, 0, 0, 0]);

const StatusSchema = v.object({ STATUS: v.optional(v.string()) });
const ErrorSchema = v.object({ ERROR: v.string() });
const GeoPoseSchema = v.object({
  geopose: v.object({ position: GeodeticPositionSchema, quaternion: RotationSchema }),
});
const ReconstructionPoseSchema = v.object({
  poses: v.tuple([
    v.object({
      pose: v.object({ t: PositionSchema, q: RotationSchema }),
      frame_ref: v.object({
        coord_convention: v.literal('CV'),
        has_coord_scale: v.literal(true),
        coord_scale: v.object({
          target_unit: v.literal('SI_METER'),
          scale_factor: v.pipe(CoordinateSchema, v.gtValue(0)),
        }),
      }),
    }),
  ]),
});

export const geopose: Provider = {
  label: 'GeoPose',
  defaultEndpoint: '',
  fields: {
    endpoint: {
      label: 'Endpoint',
      hint: `The full localization address. For OpenVPS it ends in ${OPENVPS_PATH}.`,
    },
    mapId: {
      label: 'Map ID',
      // The ID is sent in a header, so it is limited to visible ASCII characters.
      pattern: /^[!-~]+$/,
      hint: 'Use the OpenVPS map ID: letters A to Z, digits and punctuation, without spaces.',
      inputMode: 'text',
    },
  },
  createAdapter,
};

function createAdapter({ endpoint }: ServiceConnection): ProviderAdapter {
  return {
    imageFormat: 'jpeg',

    // The protocol has no credentials, so this request only checks the endpoint.
    async getToken(signal) {
      const response = await requestJson({ method: 'GET', url: endpoint, signal });
      // OpenVPS responds to GET, but the protocol does not require it.
      if (response.status === METHOD_NOT_ALLOWED) return EMPTY_TOKEN;
      // The root of an OpenVPS server also responds with 200, and names the path to use.
      if (parseResponse(StatusSchema, response).STATUS?.includes(OPENVPS_PATH)) {
        throw new LocalizationError('wrong_endpoint', `Add ${OPENVPS_PATH} to the endpoint.`);
      }
      return EMPTY_TOKEN;
    },

    async localize(_token, query, signal) {
      const response = await requestJson({
        method: 'POST',
        url: endpoint,
        headers: { Accept: MEDIA_TYPE, 'X-OpenVPS-Map-Id': query.mapId },
        body: createRequestBody(query),
        signal,
      });
      const errorText = v.is(ErrorSchema, response.body) ? response.body.ERROR : '';
      if (errorText.startsWith('Could not localize')) return { status: 'not_found' };
      if (errorText.startsWith('Could not decode image')) throw createImageRejectedError();
      if (/^(There is no map|No map is loaded)/.test(errorText)) throw createUnknownMapError();
      return parseFix(response, query.mapOrigin);
    },
  };
}

function createRequestBody({ imageBytes, intrinsics }: LocalizationQuery): Record<string, unknown> {
  const { width, height, fx, fy, cx, cy } = intrinsics;
  const timestamp = Date.now();
  const cameraReading = {
    timestamp,
    sensorId: SENSOR_ID,
    sequenceNumber: 0,
    privacy: {
      dataRetention: [],
      dataAcceptableUse: [],
      dataSanitizationApplied: [],
      dataSanitizationRequested: [],
    },
    imageFormat: 'JPG',
    size: [width, height],
    imageBytes: encodeBase64(imageBytes),
    imageOrientation: { mirrored: false, rotation: 0 },
    params: { model: 'PINHOLE', modelParams: [fx, fy, cx, cy] },
  };
  return {
    id: createUuid(),
    timestamp,
    type: 'geopose',
    sensors: [{ id: SENSOR_ID, type: 'camera' }],
    sensorReadings: { cameraReadings: [cameraReading] },
  };
}

function parseFix(
  response: JsonResponse,
  storedOrigin: GeodeticPosition | null,
): LocalizationResponse {
  const { position, quaternion } = parseResponse(GeoPoseSchema, response).geopose;
  // OpenVPS sends this placeholder for a map without a geographic reference.
  if (position.latitudeDeg === 0 && position.longitudeDeg === 0 && position.heightM === 0) {
    return { status: 'localized', mapFromCamera: parseReconstructionPose(response) };
  }
  const mapOrigin = storedOrigin ?? position;
  const mapFromEnu = composePoses(computeMapFromLocal(mapOrigin, position), LOCAL_FROM_ENU);
  const enuFromFlu = convertToPose({ x: 0, y: 0, z: 0 }, quaternion);
  const enuFromCamera = composePoses(enuFromFlu, FLU_FROM_CAMERA);
  return { status: 'localized', mapFromCamera: composePoses(mapFromEnu, enuFromCamera), mapOrigin };
}

/** The pose is in map units, and both the reconstruction and the camera have OpenCV axes. */
function parseReconstructionPose(response: JsonResponse): Pose {
  const [{ pose, frame_ref: frame }] = parseResponse(ReconstructionPoseSchema, response).poses;
  const scale = frame.coord_scale.scale_factor;
  const positionM = { x: pose.t.x * scale, y: pose.t.y * scale, z: pose.t.z * scale };
  const mapFromOpenCvCamera = composePoses(HALF_TURN_ABOUT_X, convertToPose(positionM, pose.q));
  return composePoses(mapFromOpenCvCamera, HALF_TURN_ABOUT_X);
}
