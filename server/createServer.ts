import rateLimit from '@fastify/rate-limit';
import { fastify, LogController, type FastifyError, type FastifyInstance } from 'fastify';

import { registerLogRoutes } from './logRoutes';
import { LogStore } from './LogStore';

/** A batch of the longest entries that the schema allows takes about 210 kB. */
const MAX_BODY_BYTES = 256_000;
const MAX_ADDRESS_REQUESTS_PER_MINUTE = 600;
const REQUEST_TIMEOUT_MS = 30_000;
const RETENTION_INTERVAL_MS = 60 * 60 * 1000;

interface ServerOptions {
  databaseUrl: string;
  /** The addresses whose `X-Forwarded-For` header is used. By default there is none. */
  trustedProxies?: string;
}

export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const server = fastify({
    logger: true,
    // Request lines would record the phones' addresses.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies,
  });

  // The other properties of a pg error hold row values and connection parameters.
  const logError = (error: Error): void => server.log.error(error.stack);
  const store = new LogStore(options.databaseUrl, logError);

  server.setErrorHandler((error: FastifyError, _request, reply) => {
    const { statusCode = 500, message } = error;
    if (statusCode < 500) return reply.code(statusCode).send({ message });
    logError(error);
    return reply.code(503).send({ message: 'The service is unavailable; retry later' });
  });

  // As a hook of the whole server, the limit also counts requests that lack a token.
  await server.register(rateLimit, { global: false, timeWindow: '1 minute' });
  server.addHook('onRequest', server.rateLimit({ max: MAX_ADDRESS_REQUESTS_PER_MINUTE }));

  await server.register(registerLogRoutes, { store });
  server.get('/health', async () => {
    await store.checkConnection();
    return { status: 'ok' };
  });

  await store.deleteExpiredEntries();
  const retentionTimer = setInterval(
    () => store.deleteExpiredEntries().catch(logError),
    RETENTION_INTERVAL_MS,
  );
  server.addHook('onClose', async () => {
    clearInterval(retentionTimer);
    await store.close();
  });
  return server;
}
