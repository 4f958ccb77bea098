import {
  computeUprightRotationDeg,
  rotateCameraPose,
  type ImageRotationDeg,
} from '../geometry/imageRotation';
import type { Pose } from '../geometry/pose';
import { RequestError } from '../network/RequestError';
import { runWithTimeout } from '../network/runWithTimeout';
import { storeConnectionTest } from '../profiles/connectionTest';
import type { MapRef, MapTarget, ConnectionTestResult } from '../profiles/Profile';
import { getConnection, setMapOrigin } from '../profiles/profileStorage';
import type { RequestResult } from '../sessions/VerifySession';
import type { Toolkit } from '../Toolkit';
import type { CapturedImage } from '../tracking/ArDevice';
import { createQueryImage, type QueryImage } from './createQueryImage';
import type { ImageFormat } from './ImageTranscoder';
import {
  isUnauthorizedError,
  type AccessToken,
  type LocalizationQuery,
  type LocalizationResponse,
  type LocalizationService,
  type ServiceConnection,
} from './LocalizationService';

const TOKEN_RENEWAL_MARGIN_MS = 60_000;

export interface LocalizationAttempt {
  sentAt: string;
  /** Includes a token request and the retry after a rejected token, but not image encoding. */
  latencyMs: number;
  result: RequestResult;
  /** `unauthorized` if the credentials were rejected, and `canceled` if the caller aborted. */
  errorCode: string | null;
  errorMessage: string | null;
  /** Refers to the unrotated camera frame of the captured image. */
  mapFromCamera: Pose | null;
  /** The image as it was sent. Null if it could not be encoded. */
  queryImage: { format: ImageFormat; bytes: Uint8Array } | null;
}

type Outcome = Pick<LocalizationAttempt, 'result' | 'errorCode' | 'errorMessage' | 'mapFromCamera'>;

type Dependencies = Pick<
  Toolkit,
  'database' | 'secretStore' | 'imageTranscoder' | 'createLocalizationService' | 'logger'
>;

/** Localizes camera images against one map, one at a time. */
export class MapLocalizer {
  private readonly service: LocalizationService;
  private token: AccessToken | null = null;
  private storedTestResult: ConnectionTestResult | null = null;

  private constructor(
    private readonly toolkit: Dependencies,
    private readonly connection: ServiceConnection,
    private map: MapRef,
  ) {
    this.service = toolkit.createLocalizationService(connection);
  }

  static async create(toolkit: Dependencies, { profile, map }: MapTarget): Promise<MapLocalizer> {
    return new MapLocalizer(toolkit, await getConnection(toolkit, profile), map);
  }

  get mapOrigin(): MapRef['origin'] {
    return this.map.origin;
  }

  /** The frame of `image` must have a pose. Never rejects: a failure is an `error` result. */
  async localizeImage(
    image: CapturedImage,
    portraitRotationDeg: ImageRotationDeg,
    signal?: AbortSignal,
  ): Promise<LocalizationAttempt> {
    const attempt = await this.attemptLocalization(image, portraitRotationDeg, signal);
    const { result, errorCode, latencyMs } = attempt;
    if (errorCode === 'canceled') return attempt;

    const { provider } = this.connection;
    this.toolkit.logger.logEvent('localization_request', {
      provider,
      result,
      errorCode,
      latencyMs,
    });
    if (result !== 'error') await this.storeTestResult('ok');
    if (errorCode === 'unauthorized') await this.storeTestResult('failed');
    return attempt;
  }

  private async attemptLocalization(
    image: CapturedImage,
    portraitRotationDeg: ImageRotationDeg,
    signal?: AbortSignal,
  ): Promise<LocalizationAttempt> {
    const format = this.service.imageFormat;
    const rotationDeg = computeUprightRotationDeg(image.frame.worldFromCamera, portraitRotationDeg);
    let queryImage: QueryImage | null = null;
    // A monotonic clock, because the system clock can be set during a request.
    let startMs = performance.now();
    let outcome: Outcome;
    try {
      queryImage = await createQueryImage(this.toolkit.imageTranscoder, image, rotationDeg, format);
      startMs = performance.now();
      const mapFromUprightCamera = await this.requestPose(queryImage, signal);
      outcome = {
        result: mapFromUprightCamera ? 'localized' : 'not_found',
        errorCode: null,
        errorMessage: null,
        mapFromCamera: mapFromUprightCamera && rotateCameraPose(mapFromUprightCamera, -rotationDeg),
      };
    } catch (error) {
      const { code, message } = this.classifyError(error);
      outcome = { result: 'error', errorCode: code, errorMessage: message, mapFromCamera: null };
    }
    const latencyMs = Math.round(performance.now() - startMs);
    return {
      ...outcome,
      sentAt: new Date(Date.now() - latencyMs).toISOString(),
      latencyMs,
      queryImage: queryImage && { format, bytes: queryImage.imageBytes },
    };
  }

  /** Resolves to null if the service does not find the image in the map. */
  private async requestPose(queryImage: QueryImage, signal?: AbortSignal): Promise<Pose | null> {
    const query = { ...queryImage, mapId: this.map.mapId, mapOrigin: this.map.origin };
    const response = await runWithTimeout((taskSignal) => this.sendQuery(query, taskSignal), {
      signal,
    });
    if (response.status === 'not_found') return null;
    if (response.mapOrigin && !this.map.origin) {
      await setMapOrigin(this.toolkit, this.map.id, response.mapOrigin);
      this.map = { ...this.map, origin: response.mapOrigin };
    }
    return response.mapFromCamera;
  }

  /** A token can be revoked before it expires, so its rejection is retried once with a new one. */
  private async sendQuery(
    query: LocalizationQuery,
    signal: AbortSignal,
  ): Promise<LocalizationResponse> {
    const token = await this.getToken(signal);
    try {
      return await this.service.localize(token, query, signal);
    } catch (error) {
      if (!isUnauthorizedError(error)) throw error;
      this.token = null;
      return this.service.localize(await this.getToken(signal), query, signal);
    }
  }

  private async getToken(signal: AbortSignal): Promise<AccessToken> {
    if (!this.token || isExpiring(this.token)) this.token = await this.service.getToken(signal);
    return this.token;
  }

  private classifyError(error: unknown): RequestError {
    if (error instanceof RequestError) return error;
    this.toolkit.logger.logError('localization_internal_error', error);
    return new RequestError('internal', 'The phone could not process this request.');
  }

  private async storeTestResult(result: ConnectionTestResult): Promise<void> {
    if (result === this.storedTestResult) return;
    const test = { connection: this.connection, result, testedAt: new Date().toISOString() };
    try {
      await storeConnectionTest(this.toolkit, this.map.profileId, test);
      this.storedTestResult = result;
    } catch (error) {
      this.toolkit.logger.logError('test_result_not_stored', error);
    }
  }
}

function isExpiring({ expiresAtMs }: AccessToken): boolean {
  return expiresAtMs !== null && Date.now() >= expiresAtMs - TOKEN_RENEWAL_MARGIN_MS;
}
