import { ofetch } from 'ofetch';
import * as v from 'valibot';

import { concatBytes } from '../concatBytes';
import { formatBytes } from '../text/format';
import { HttpsUrlSchema } from './httpsUrl';
import { RequestError } from './RequestError';
import { runWithTimeout, type TimeoutOptions } from './runWithTimeout';

const DEFAULT_MAX_RESPONSE_BYTES = 1e6;

export interface HttpsRequest extends TimeoutOptions {
  method: 'GET' | 'POST' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  /** An object is sent as JSON. */
  body?: Uint8Array | Record<string, unknown>;
  /** @default 1e6 */
  maxResponseBytes?: number;
}

export interface HttpsResponse {
  status: number;
  bodyBytes: Uint8Array;
}

/**
 * The app's only HTTP client. It sends no cookie, follows no redirect and never retries,
 * and its timeout includes the response body. It resolves for 4xx and 5xx statuses too, and rejects
 * only with a `RequestError`.
 */
export async function sendHttpsRequest(request: HttpsRequest): Promise<HttpsResponse> {
  const url = v.safeParse(HttpsUrlSchema, request.url);
  if (!url.success) throw new RequestError('invalid_url', url.issues[0].message);
  try {
    return await runWithTimeout(
      (signal) => fetchResponse({ ...request, url: new URL(url.output).href, signal }),
      request,
    );
  } catch (error) {
    if (error instanceof RequestError) throw error;
    // The cause is omitted, because fetch errors quote the URL and header values.
    throw new RequestError(
      'network',
      'No secure connection to the server. Check the network and the address.',
    );
  }
}

async function fetchResponse(request: HttpsRequest): Promise<HttpsResponse> {
  const { url, method, headers, body, signal } = request;
  const response = await ofetch.raw(url, {
    method,
    // The phone's HTTP cache would answer with old files, and keep URLs and tokens on disk.
    headers: { ...headers, 'Cache-Control': 'no-cache, no-store' },
    body,
    signal,
    credentials: 'omit',
    redirect: 'manual',
    retry: false,
    ignoreResponseError: true,
    responseType: 'stream',
  });
  if (response.status >= 300 && response.status < 400) {
    throw new RequestError(
      'redirect',
      'The address redirects to another one. Use the final address, or sign in to the Wi-Fi network.',
    );
  }
  const maxBytes = request.maxResponseBytes ?? DEFAULT_MAX_RESPONSE_BYTES;
  const chunks = response.body ? await readChunks(response.body, maxBytes) : [];
  return { status: response.status, bodyBytes: concatBytes(chunks) };
}

async function readChunks(
  stream: ReadableStream<Uint8Array>,
  maxBytes: number,
): Promise<Uint8Array[]> {
  const reader = stream.getReader();
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    sizeBytes += result.value.length;
    if (sizeBytes > maxBytes) {
      const message = `The server’s answer is larger than ${formatBytes(maxBytes)}.`;
      throw new RequestError('response_too_large', message);
    }
    chunks.push(result.value);
  }
  return chunks;
}
