import { inspect } from 'node:util';

import { setUpHttpsServer } from '../../../test/support/httpsServer';
import { decodeUtf8 } from '../text/utf8';
import { sendHttpsRequest, type HttpsRequest } from './sendHttpsRequest';

describe('a trusted server', () => {
  const server = setUpHttpsServer();
  const sendRequest = (request: Partial<HttpsRequest> = {}) =>
    sendHttpsRequest({ method: 'GET', url: server.url, ...request });

  test('returns the body of an error status', async () => {
    server.respond = () => ({ status: 400, body: 'Straße' });
    const { status, bodyBytes } = await sendRequest();
    expect([status, decodeUtf8(bodyBytes)]).toEqual([400, 'Straße']);
  });

  test('accepts a response without a body', async () => {
    server.respond = () => ({ status: 204 });
    expect((await sendRequest({ method: 'DELETE' })).bodyBytes).toHaveLength(0);
  });

  test('sends an object as JSON', async () => {
    await sendRequest({ method: 'POST', body: { count: 1 } });
    const [{ headers, body }] = server.requests;
    expect([headers['content-type'], body.toString()]).toEqual(['application/json', '{"count":1}']);
  });

  test('forbids the HTTP cache to store a response', async () => {
    await sendRequest();
    expect(server.requests[0].headers['cache-control']).toContain('no-store');
  });

  test('does not retry after a server error', async () => {
    server.respond = () => ({ status: 503 });
    await sendRequest();
    expect(server.requests).toHaveLength(1);
  });

  test.each([
    ['plain HTTP', 'http://'],
    ['credentials', 'https://user:password@'],
  ])('refuses a URL with %s', async (_name, prefix) => {
    const url = server.url.replace('https://', prefix);
    await expect(sendRequest({ url })).rejects.toMatchObject({ code: 'invalid_url' });
  });

  test.each([301, 302, 307, 308])('does not follow a %i redirect', async (status) => {
    server.respond = () => ({ status, headers: { Location: `${server.url}/other` } });
    await expect(sendRequest()).rejects.toMatchObject({ code: 'redirect' });
    expect(server.requests).toHaveLength(1);
  });

  test('times out when the body stalls', async () => {
    server.respond = () => ({ body: '{"partial":', isStalled: true });
    await expect(sendRequest({ timeoutMs: 300 })).rejects.toMatchObject({ code: 'timeout' });
  });

  test('is canceled by an abort during the request', async () => {
    const controller = new AbortController();
    server.respond = () => {
      controller.abort();
      return { isStalled: true };
    };
    const { signal } = controller;
    await expect(sendRequest({ signal })).rejects.toMatchObject({ code: 'canceled' });
  });

  test('is canceled by a signal that is already aborted', async () => {
    const signal = AbortSignal.abort();
    await expect(sendRequest({ signal })).rejects.toMatchObject({ code: 'canceled' });
  });

  test('accepts a body of exactly the size limit', async () => {
    server.respond = () => ({ body: 'a'.repeat(100_000) });
    expect((await sendRequest({ maxResponseBytes: 100_000 })).bodyBytes).toHaveLength(100_000);
  });

  test('rejects an oversized body without waiting for its end', async () => {
    server.respond = () => ({ body: 'a'.repeat(100_001), isStalled: true });
    await expect(sendRequest({ maxResponseBytes: 100_000 })).rejects.toMatchObject({
      code: 'response_too_large',
    });
  });
});

describe('a server with an untrusted certificate', () => {
  const server = setUpHttpsServer({ isTrusted: false });

  test('receives no request', async () => {
    const request = sendHttpsRequest({ method: 'GET', url: server.url });
    await expect(request).rejects.toMatchObject({ code: 'network' });
    expect(server.requests).toEqual([]);
  });

  test('causes an error that does not quote the URL', async () => {
    const request = sendHttpsRequest({ method: 'GET', url: `${server.url}/?key=signed-key` });
    expect(inspect(await request.catch((error) => error))).not.toContain('signed-key');
  });
});
