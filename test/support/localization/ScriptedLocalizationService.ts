import { FAKE_MAP_FROM_WORLD } from '../../../dev/fakes/FakeLocalizationService';
import type { Annotation } from '../../../src/core/annotations/Annotation';
import { composePoses, transformPoint, type Vector3 } from '../../../src/core/geometry/pose';
import {
  LocalizationError,
  type LocalizationQuery,
  type LocalizationService,
} from '../../../src/core/localization/LocalizationService';

/** `result` is `localized`, `not_found` or an error code. */
export type ResponseScript = (
  requestIndex: number,
) => { result?: string; latencyMs?: number } | undefined;

export const respondNotFound: ResponseScript = () => ({ result: 'not_found' });

export function createAnnotationInWorld(label: string, positionInWorld: Vector3): Annotation {
  const [x, y, z] = transformPoint(FAKE_MAP_FROM_WORLD, positionInWorld);
  return { id: label, label, position: { x, y, z }, rotation: { x: 0, y: 0, z: 0, w: 1 } };
}

/**
 * Responds as `script` says, by default with a fix after 200 ms. The true path of `createWalk` has
 * x = 0, so the service corrects any other x of a query as an error of the tracker.
 */
export class ScriptedLocalizationService implements LocalizationService {
  readonly imageFormat = 'jpeg';
  /** Unix times. */
  readonly requestTimesMs: number[] = [];
  annotations = [createAnnotationInWorld('Exit door', [0, 0, -100])];
  /** While it is set, fetching annotations fails with it. */
  annotationError: Error | null = null;

  constructor(public script: ResponseScript = () => undefined) {}

  async getToken() {
    return { value: 'scripted-token', expiresAtMs: null };
  }

  async localize(_token, { worldFromCamera }: LocalizationQuery) {
    const { result = 'localized', latencyMs = 200 } = this.script(this.requestTimesMs.length) ?? {};
    this.requestTimesMs.push(Date.now());
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (result === 'not_found') return { status: result };
    if (result !== 'localized') throw new LocalizationError(result, `Scripted error ${result}`);
    const trueWorldFromCamera = [0, ...worldFromCamera.slice(1)];
    return {
      status: result,
      mapFromCamera: composePoses(FAKE_MAP_FROM_WORLD, trueWorldFromCamera),
    };
  }

  async fetchAnnotations() {
    if (this.annotationError) throw this.annotationError;
    return this.annotations;
  }
}
