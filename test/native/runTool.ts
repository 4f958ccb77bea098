import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/field-ar');

/** Returns the standard output of a program on PATH, and throws with its output if it fails. */
export function runTool(
  command: string,
  commandArguments: string[],
  { cwd = PROJECT_DIRECTORY, input = '' } = {},
) {
  const { error, status, stdout, stderr } = spawnSync(command, commandArguments, {
    cwd,
    input,
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (error) throw new Error(`Cannot run ${command}; see docs/phone-builds.md: ${error.message}`);
  if (status !== 0) throw new Error(`${command} exited with status ${status}\n${stdout}${stderr}`);
  return stdout;
}
