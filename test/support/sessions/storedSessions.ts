import { addDemoProfile } from '../../../dev/fakes/addDemoProfile';
import { FAKE_MAP_FROM_WORLD } from '../../../dev/fakes/FakeLocalizationService';
import { composePoses } from '../../../src/core/geometry/pose';
import type { Deviation } from '../../../src/core/localization/drift';
import { listProfiles } from '../../../src/core/profiles/profileStorage';
import { loadReport } from '../../../src/core/sessions/report/SessionReport';
import { SessionWriter } from '../../../src/core/sessions/SessionWriter';
import { openToolkit } from '../../../src/core/Toolkit';
import { createTestServices } from '../createTestServices';
import { createFrame } from '../createWalk';

/** `result` is `localized`, `not_found` or an error code. */
interface RequestOptions {
  result?: string;
  latencyMs?: number;
  deviation?: Deviation;
}

interface SessionOptions {
  mapName?: string;
  requests?: RequestOptions[];
  /** They are measured where the last request was sent. */
  checkpoints?: { name: string; timeToFixMs: number | null }[];
}

export const HTML_OPTIONS = { appName: 'Toolkit', providerLabel: 'MultiSet', colors: {} };

export const FIRST_FIX = { result: 'localized' };
export const NOT_FOUND = { result: 'not_found' };
export const TIMEOUT = { result: 'timeout' };
export const CONSISTENT_FIX = createFix(0.01, 0.1);

export function createFix(translationM: number, rotationDeg: number) {
  return { result: 'localized', deviation: { translationM, rotationDeg } };
}

export function createAttempt({ result = 'localized', latencyMs = 400 }: RequestOptions, frame) {
  const isError = result !== 'localized' && result !== 'not_found';
  return {
    sentAt: new Date().toISOString(),
    latencyMs,
    result: isError ? 'error' : result,
    errorCode: isError ? result : null,
    mapFromCamera:
      result === 'localized' ? composePoses(FAKE_MAP_FROM_WORLD, frame.worldFromCamera) : null,
  };
}

/** Uses the first profile, and adds the demo profile if there is none. */
export async function createSessionWriter(toolkit, mapName = 'Sample room') {
  const profile = (await listProfiles(toolkit)).at(0) ?? (await addDemoProfile(toolkit));
  const map = { ...profile.maps[0], displayName: mapName };
  return SessionWriter.create(toolkit, { target: { profile, map } });
}

/** Stores an ended session and returns its ID. Request `i` is sent at `2 * i` s from z = `-i` m. */
export async function storeSession(toolkit, options: SessionOptions = {}) {
  const { mapName, requests = [FIRST_FIX, CONSISTENT_FIX], checkpoints = [] } = options;
  const writer = await createSessionWriter(toolkit, mapName);
  let frame = createFrame(0);
  for (const [index, request] of requests.entries()) {
    frame = createFrame(2 * index);
    const attempt = createAttempt(request, frame);
    writer.addFrame(frame, attempt.mapFromCamera ? 'localized' : 'failed');
    writer.addRequest(attempt, frame, request.deviation ?? null);
  }
  for (const checkpoint of checkpoints) {
    writer.addCheckpoint({ ...checkpoint, worldFromCamera: frame.worldFromCamera });
  }
  await writer.finish();
  return writer.sessionId;
}

/** The report of a session that is stored in a fresh installation. */
export async function createTestReport(options: SessionOptions = {}) {
  const toolkit = await openToolkit(createTestServices());
  return loadReport(toolkit, await storeSession(toolkit, options));
}

/** The positions of a plan's markers of one kind, without callouts, rounded to 0.1 m. */
export function listMarkerPositions(plan, kind: string) {
  return plan.markers
    .filter((marker) => marker.kind === kind && marker.label === undefined)
    .map((marker) => marker.position.map((valueM) => Math.round(valueM * 10) / 10 || 0));
}
