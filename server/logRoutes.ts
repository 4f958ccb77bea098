import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createHash } from 'node:crypto';
import * as v from 'valibot';

import {
  LogBatchSchema,
  LOGS_PATH,
  type DeletionResponse,
  type UploadResponse,
} from '../src/core/logging/uploadProtocol';
import type { LogStore } from './LogStore';

const AUTHORIZATION_PATTERN = /^Bearer [\w.~+/=-]{32,256}$/i;
/** Enough for a phone to send its full queue at once. */
const MAX_INSTALLATION_REQUESTS_PER_MINUTE = 60;

/** A Fastify plugin. Its hook applies to these routes only. */
export async function registerLogRoutes(
  server: FastifyInstance,
  { store }: { store: LogStore },
): Promise<void> {
  const checkRateLimit = server.createRateLimit({
    max: MAX_INSTALLATION_REQUESTS_PER_MINUTE,
    keyGenerator: getInstallationHash,
  });

  server.addHook('onRequest', async (request, reply) => {
    if (!AUTHORIZATION_PATTERN.test(request.headers.authorization ?? '')) {
      return reply
        .code(401)
        .header('www-authenticate', 'Bearer')
        .send({ message: 'Authorization must hold a bearer token of 32 to 256 characters' });
    }
    const limit = await checkRateLimit(request);
    if (!limit.isAllowed && limit.isExceeded) {
      return reply
        .code(429)
        .header('retry-after', limit.ttlInSeconds)
        .send({ message: `An installation may send ${limit.max} requests a minute` });
    }
    return undefined;
  });

  server.post(LOGS_PATH, async (request, reply): Promise<UploadResponse> => {
    const batch = v.safeParse(LogBatchSchema, request.body, { abortEarly: true });
    if (!batch.success) return reply.code(400).send({ message: v.summarize(batch.issues) });
    await store.insertEntries(getInstallationHash(request), batch.output.entries);
    return { receivedCount: batch.output.entries.length };
  });

  server.delete(LOGS_PATH, async (request): Promise<DeletionResponse> => {
    return { deletedCount: await store.deleteEntries(getInstallationHash(request)) };
  });
}

/** Tokens are random, so the hash needs neither a salt nor key stretching. */
function getInstallationHash(request: FastifyRequest): string {
  const [, token] = String(request.headers.authorization).split(' ');
  return createHash('sha256').update(token).digest('hex');
}
