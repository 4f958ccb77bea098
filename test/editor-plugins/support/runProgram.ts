import { spawnSync } from 'node:child_process';

const TIMEOUT_MS = 300_000;

/** Returns the JSON objects that the program printed, one a line. Throws if it reports an error. */
export function runProgram<Output>([program, ...programArguments]: string[]): Output[] {
  const { error, status, stdout, stderr } = spawnSync(program, programArguments, {
    encoding: 'utf8',
    timeout: TIMEOUT_MS,
  });
  if (error) throw new Error(`Cannot run ${program}; see docs/editor-replay.md`, { cause: error });
  // Godot logs a script error and still exits with status 0.
  if (status !== 0 || stderr.includes('ERROR:')) {
    throw new Error(`${program} reported an error (exit status ${status}):\n${stderr}${stdout}`);
  }
  const jsonLines = stdout.split('\n').filter((line) => line.startsWith('{'));
  return jsonLines.map((line) => JSON.parse(line));
}
