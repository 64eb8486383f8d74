import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';

import { SERVER_TIME_HEADER } from '@/domain/api/headers';

import { createApiClient } from './createApiClient';

const endpoint = {
  name: 'packOrder',
  method: 'POST',
  path: '/orders/{id}',
  permission: 'orders.pack',
  response: z.object({ qty: z.int() }),
};
const request = { params: { id: 'a/b' }, query: { search: 'x y' }, body: { boxCount: 2 } };
const apiHeaders = { [SERVER_TIME_HEADER]: '1800000000000' };

/** Answers every request with one reply. A null `status` never answers. */
async function setUpClient({ status = 200, body = { qty: 1 }, headers = apiHeaders } = {}) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    requests.push({ url: incoming.url, headers: incoming.headers, body: await text(incoming) });
    if (status !== null)
      response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const callbacks = { getToken: vi.fn(() => 'token-1'), onUnauthorized: vi.fn(), onReply: vi.fn() };
  const client = createApiClient({ baseUrl: `http://127.0.0.1:${server.address().port}/api`, ...callbacks });
  return { client, requests, ...callbacks };
}

function createProblemReply(status, code, headers = {}) {
  return { status, body: { status, code, detail: code }, headers: { ...apiHeaders, ...headers } };
}

it('sends the token and idempotency key as headers, and reports the server time', async () => {
  const { client, requests, onReply } = await setUpClient();
  expect(
    await client.bindEndpoints({ endpoint }).endpoint.send(request, { idempotencyKey: 'key-1' }),
  ).toEqual({ qty: 1 });
  expect(requests).toMatchObject([
    {
      url: '/api/orders/a%2Fb?search=x+y',
      headers: {
        authorization: 'Bearer token-1',
        'idempotency-key': 'key-1',
        'content-type': 'application/json',
      },
      body: '{"boxCount":2}',
    },
  ]);
  expect(onReply.mock.calls).toMatchObject([[{ serverTimeMs: 1_800_000_000_000 }]]);
});

it.each([
  ['foreign_reply', { headers: {}, body: '<html>Guest Wi-Fi</html>' }],
  ['foreign_reply', { ...createProblemReply(401, 'unauthenticated'), headers: {} }],
  ['invalid_reply', { body: { qty: 'many' } }],
])('fails with %s and keeps the session', async (failure, reply) => {
  const { client, onUnauthorized } = await setUpClient(reply);
  await expect(client.send(endpoint, request)).rejects.toMatchObject({ failure });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('reports a malformed id as not_found without sending a request', async () => {
  const { client, requests } = await setUpClient();
  await expect(
    client.send({ ...endpoint, params: z.object({ id: z.uuid() }) }, request),
  ).rejects.toMatchObject({
    problem: { status: 404, code: 'not_found' },
  });
  expect(requests).toEqual([]);
});

it('times out', async () => {
  const { client } = await setUpClient({ status: null });
  await expect(client.send(endpoint, request, { timeoutMs: 50 })).rejects.toMatchObject({
    failure: 'timeout',
  });
});

it('rejects with the problem and its Retry-After', async () => {
  const { client } = await setUpClient(createProblemReply(429, 'throttled', { 'retry-after': '7' }));
  await expect(client.send(endpoint, request)).rejects.toMatchObject({
    problem: { code: 'throttled' },
    retryAfterMs: 7_000,
  });
});

it.each([
  [401, 'unauthenticated', 1],
  [403, 'deactivated', 1],
  [401, 'invalid_credentials', 0],
  [403, 'permission_denied', 0],
])('calls onUnauthorized for %i %s %i times', async (status, code, expectedCallCount) => {
  const { client, onUnauthorized } = await setUpClient(createProblemReply(status, code));
  await expect(client.send(endpoint, request)).rejects.toThrow(code);
  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
});

it("ignores a 401 for an earlier session's token", async () => {
  const { client, getToken, onUnauthorized } = await setUpClient(createProblemReply(401, 'unauthenticated'));
  const reply = client.send(endpoint, request);
  getToken.mockReturnValue('token-2');
  await expect(reply).rejects.toThrow('unauthenticated');
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('uploads a file with its fields, and refuses an oversized one without a request', async () => {
  const { client, requests } = await setUpClient();
  const uploadEndpoint = { ...endpoint, upload: { maxBytes: 10 } };
  const file = { name: 'orders.csv', byteCount: 3, content: new Blob(['a,b']) };
  const onUploadProgress = vi.fn();
  await client.send(uploadEndpoint, { ...request, file }, { onUploadProgress });
  await expect(client.send(uploadEndpoint, { ...request, file: { ...file, byteCount: 11 } })).rejects.toThrow(
    'payload_too_large',
  );

  expect(requests).toHaveLength(1);
  const form = await new Response(requests[0].body, { headers: requests[0].headers }).formData();
  expect([form.get('boxCount'), form.get('file').name, await form.get('file').text()]).toEqual([
    '2',
    'orders.csv',
    'a,b',
  ]);
  expect(onUploadProgress).toHaveBeenLastCalledWith(1);
});

it('reads a file reply, and a problem from a file endpoint', async () => {
  const fileEndpoint = { ...endpoint, response: { contentType: 'application/pdf' } };
  const success = await setUpClient({
    body: '%PDF',
    headers: { ...apiHeaders, 'content-disposition': 'inline; filename="label.pdf"' },
  });
  expect(await success.client.send(fileEndpoint, request)).toEqual({
    name: 'label.pdf',
    contentType: 'application/pdf',
    bytes: new TextEncoder().encode('%PDF'),
  });

  const failure = await setUpClient(createProblemReply(404, 'not_found'));
  await expect(failure.client.send(fileEndpoint, request)).rejects.toThrow('not_found');
});
