import { once } from 'node:events';
import type { IncomingHttpHeaders, OutgoingHttpHeaders } from 'node:http';
import { createServer, type Server } from 'node:https';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { Agent } from 'undici';

const LOOPBACK_ADDRESS = '127.0.0.1';
const IP_ADDRESS_NAME_TYPE = 7;

export interface ReceivedRequest {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface TestResponse {
  /** @default 200 */
  status?: number;
  headers?: OutgoingHttpHeaders;
  /** A string is sent unchanged, and any other value as JSON. */
  body?: unknown;
  /** Sends the headers and `body`, but never ends the response. */
  isStalled?: boolean;
}

export type Responder = (request: ReceivedRequest) => TestResponse | Promise<TestResponse>;

const respondWith404: Responder = () => ({ status: 404, body: {} });

/**
 * Runs a loopback HTTPS server for the enclosing test file or `describe` block, and makes `fetch`
 * trust its certificate and no other. `requests` and `respond` are reset before each test.
 */
export function setUpHttpsServer({ isTrusted = true } = {}) {
  const testServer = { url: '', requests: [] as ReceivedRequest[], respond: respondWith404 };
  const originalFetch = globalThis.fetch;
  let server: Server;
  let dispatcher: Agent;

  beforeAll(async () => {
    const { private: key, cert } = await generateCertificate();
    server = createServer({ key, cert }, async (incoming, outgoing) => {
      const { method = '', url: path = '', headers } = incoming;
      const request = { method, path, headers, body: await buffer(incoming) };
      testServer.requests.push(request);
      const response = await testServer.respond(request);
      const { status = 200, body = '' } = response;
      outgoing.writeHead(status, { 'Content-Type': 'application/json', ...response.headers });
      outgoing.write(typeof body === 'string' ? body : JSON.stringify(body));
      if (!response.isStalled) outgoing.end();
    });
    await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
    testServer.url = `https://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
    dispatcher = new Agent({ connect: { ca: isTrusted ? [cert] : [] } });
    globalThis.fetch = (url, options) => originalFetch(url, { ...options, dispatcher });
  });

  beforeEach(() => {
    testServer.requests = [];
    testServer.respond = respondWith404;
  });

  afterAll(async () => {
    globalThis.fetch = originalFetch;
    await dispatcher.destroy();
    server.closeAllConnections();
    await once(server.close(), 'close');
  });

  return testServer;
}

function generateCertificate() {
  const altNames = [{ type: IP_ADDRESS_NAME_TYPE, ip: LOOPBACK_ADDRESS } as const];
  return generate([{ name: 'commonName', value: LOOPBACK_ADDRESS }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames }],
  });
}
