import { readFileSync } from 'node:fs';
import * as v from 'valibot';

import { CaptureSession } from '../../src/core/capture/CaptureSession';
import { PROVIDER_IDS } from '../../src/core/localization/providers/registry';
import type { Profile } from '../../src/core/profiles/Profile';
import { saveProfile } from '../../src/core/profiles/saveProfile';
import { parseJson, parseWithLocation } from '../../src/core/recording/parsing';
import type { Recorder } from '../../src/core/recording/Recorder';
import { RecordSession } from '../../src/core/recording/RecordSession';
import { decodeUtf8 } from '../../src/core/text/utf8';
import type { Toolkit } from '../../src/core/Toolkit';
import { Verifier } from '../../src/core/verify/Verifier';
import { addDemoProfile } from '../fakes/addDemoProfile';
import type { ToolCommand } from './parseCommand';

const ProfileFileSchema = v.object({
  provider: v.picklist(PROVIDER_IDS),
  endpoint: v.string(),
  appKey: v.optional(v.string(), ''),
  appSecret: v.optional(v.string(), ''),
  mapId: v.pipe(v.union([v.string(), v.number()]), v.transform(String)),
});

export interface RunningTool {
  recorder: Recorder;
  /** Resolves when no localization request is in flight. */
  waitForRequest?(): Promise<void>;
  stop(): Promise<unknown>;
}

/** Does what the tool's screen does when the user starts it. The AR session must be open. */
export async function startTool(toolkit: Toolkit, command: ToolCommand): Promise<RunningTool> {
  if (command.name === 'verify') return startVerify(toolkit, command.profile);
  const session =
    command.name === 'capture' ? new CaptureSession(toolkit) : new RecordSession(toolkit);
  await session.start();
  return session;
}

async function startVerify(toolkit: Toolkit, profilePath?: string): Promise<RunningTool> {
  const profile = await (profilePath
    ? importProfile(toolkit, profilePath)
    : addDemoProfile(toolkit));
  const verifier = await Verifier.create(toolkit, profile.maps[0].id);
  verifier.start();
  await verifier.annotations.refresh();
  await verifier.startRecording();
  return {
    recorder: verifier.recorder,
    waitForRequest: () => verifier.waitForRequest(),
    stop: () => verifier.finish(),
  };
}

function importProfile(toolkit: Toolkit, profilePath: string): Promise<Profile> {
  const text = decodeUtf8(readFileSync(profilePath));
  const { mapId, ...connection } = parseWithLocation(
    () => profilePath,
    () => parseJson(ProfileFileSchema, text),
  );
  const maps = [{ mapId, displayName: mapId }];
  return saveProfile(toolkit, { ...connection, name: 'Simulation', maps });
}
