import { inspect } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';

import { startLoopbackServer } from '@/dev/standIns/loopbackServer';

import { createServiceClient } from './client';

function createInfiniteReply() {
  return new Response(new ReadableStream({ start: (controller) => controller.enqueue(Buffer.from('[')) }));
}

function getRequestError(baseUrl, { timeoutMs = 30_000, signal } = {}) {
  return createServiceClient('Service', { baseUrl, timeoutMs })
    .requestJson({ url: 'search', params: { q: 'PrivateAddress' }, signal }, z.array(z.number()))
    .catch((error) => error);
}

async function startMock(handleRequest) {
  const server = await startLoopbackServer(handleRequest);
  onTestFinished(server.close);
  return server.url;
}

test.each([
  ['a server error', () => new Response('Down', { status: 503 }), 'refused'],
  ['a redirect', (request) => Response.redirect(request.url), 'refused'],
  ['a web page', () => new Response('<html></html>'), 'invalid_reply'],
])('classifies %s', async (_, handleRequest, failure) => {
  expect(await getRequestError(await startMock(handleRequest))).toMatchObject({
    name: 'ServiceError',
    failure,
  });
});

test('reports a stopped service without the query', async () => {
  const server = await startLoopbackServer(() => Response.json([]));
  await server.close();
  const error = await getRequestError(server.url);
  expect(error.failure).toBe('unreachable');
  expect(inspect(error, { depth: null })).not.toContain('PrivateAddress');
});

test('times out during the download', async () => {
  const error = await getRequestError(await startMock(createInfiniteReply), { timeoutMs: 100 });
  expect(error).toMatchObject({ failure: 'timeout', message: 'Service did not reply within 100 ms.' });
});

test("rejects with the reason of the caller's signal", async () => {
  const controller = new AbortController();
  const baseUrl = await startMock(() => {
    controller.abort();
    return createInfiniteReply();
  });
  expect(await getRequestError(baseUrl, { signal: controller.signal })).toBe(controller.signal.reason);
});
