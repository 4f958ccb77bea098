import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the server's entry point on a free port. Rejects with its output if it does not start. */
export async function startServerProcess(environment: Record<string, string | undefined>) {
  const defaults = { HOST: undefined, PORT: '0', TRUSTED_PROXIES: undefined };
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { ...process.env, ...defaults, ...environment },
  });
  const closed = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (chunk) => (output += chunk));
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const match = /listening at (http:[^"]+)"/.exec(output);
      if (match) resolve(match[1]);
    });
    closed.then(([exitCode]) => reject(new Error(`Exit code ${exitCode}: ${output}`)));
  });
  return {
    url,
    /** Returns the exit code and everything that the server printed. */
    async stop() {
      child.kill();
      const [exitCode] = await closed;
      return { exitCode, output };
    },
  };
}
