import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

async function findFreePort() {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs `npm run dev`. Rejects with its output if it exits before it listens. */
export async function startDevServer() {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn('npm', ['run', 'dev', '--', '--localhost', '--port', `${port}`], {
    detached: true,
    env: {
      ...process.env,
      NODE_ENV: 'development',
      JEST_WORKER_ID: undefined,
      BROWSER: 'none',
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  const closed = once(child, 'close');
  let output = '';
  await new Promise((resolve, reject) => {
    child.stderr.on('data', (chunk) => (output += chunk));
    child.stdout.on('data', (chunk) => {
      output += chunk;
      if (output.includes(url)) resolve(undefined);
    });
    closed.then(() => reject(new Error(`npm run dev exited:\n${output}`)));
  });
  return {
    url,
    async stop() {
      // The negative ID addresses the process group, which includes Metro.
      process.kill(-child.pid);
      await closed;
    },
  };
}
