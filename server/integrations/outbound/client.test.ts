import { inspect } from 'node:util';
import { gzipSync } from 'node:zlib';

import { describe, expect, onTestFinished, test } from 'vitest';

import { startLoopbackServer } from '@/dev/standIns/loopbackServer';

import { createOutboundClient } from './client';

async function startMock(handleRequest = () => new Response('ok')) {
  const requests = [];
  const server = await startLoopbackServer((request) => {
    requests.push(request);
    return handleRequest(request);
  });
  onTestFinished(server.close);
  return { url: server.url, requests };
}

function sendRequest(request, allowedHosts = ['127.0.0.1']) {
  return createOutboundClient({ allowedHosts }).sendRequest({
    timeoutMs: 30_000,
    maxBytes: 1_000,
    ...request,
  });
}

async function getProblem(promise) {
  return (await promise.catch((error) => error)).problem;
}

describe('address filter', () => {
  test.each(['127.0.0.1', 'localhost'])('refuses %s without connecting', async (host) => {
    const mock = await startMock();
    const problem = await getProblem(sendRequest({ url: mock.url.replace('127.0.0.1', host) }, []));
    expect(problem).toEqual({ code: 'address_not_allowed', host });
    expect(mock.requests).toHaveLength(0);
  });

  test('connects to an allowed host', async () => {
    const mock = await startMock();
    expect((await sendRequest({ url: mock.url })).body.toString()).toBe('ok');
  });

  test('refuses a redirect from an allowed host to a host that is not allowed', async () => {
    const target = await startMock();
    const mock = await startMock(() => Response.redirect(target.url.replace('127.0.0.1', 'localhost')));
    const problem = await getProblem(sendRequest({ url: mock.url, canFollowRedirects: true }));
    expect(problem).toEqual({ code: 'address_not_allowed', host: 'localhost' });
    expect(target.requests).toHaveLength(0);
  });

  test.each(['orders.csv', 'data:text/csv,a'])('refuses the URL %s', async (url) => {
    expect(await getProblem(sendRequest({ url }))).toMatchObject({ code: 'invalid_url' });
  });
});

describe('redirects', () => {
  test.each([
    { headers: { Authorization: 'Bearer secret' } },
    { auth: { username: 'u', password: 'secret' } },
  ])('withholds %j from another origin', async (authentication) => {
    const target = await startMock();
    const mock = await startMock(() => Response.redirect(target.url));
    await sendRequest({ url: mock.url, canFollowRedirects: true, ...authentication });
    expect(mock.requests[0].headers.has('authorization')).toBe(true);
    expect(target.requests[0].headers.has('authorization')).toBe(false);
  });

  test('reports only the origin of a redirect that it does not follow', async () => {
    const target = await startMock();
    const mock = await startMock(() => Response.redirect(`${target.url}/path?token=secret`));
    expect(await getProblem(sendRequest({ url: mock.url }))).toMatchObject({
      code: 'redirected',
      targetOrigin: target.url,
    });
  });
});

describe('limits', () => {
  test('times out on a body that never ends', async () => {
    const body = new ReadableStream({ start: (controller) => controller.enqueue(Buffer.from('a')) });
    const mock = await startMock(() => new Response(body));
    expect(await getProblem(sendRequest({ url: mock.url, timeoutMs: 200 }))).toMatchObject({
      code: 'timeout',
      timeoutMs: 200,
    });
  });

  test('applies the size limit after decompression', async () => {
    const mock = await startMock(
      () => new Response(gzipSync('a'.repeat(100_000)), { headers: { 'Content-Encoding': 'gzip' } }),
    );
    expect(await getProblem(sendRequest({ url: mock.url }))).toMatchObject({
      code: 'reply_too_large',
      maxBytes: 1_000,
    });
  });
});

test.each([
  [() => new Response('', { status: 401 }), { code: 'unauthorized', status: 401 }],
  [
    () => new Response('', { status: 429, headers: { 'Retry-After': '7' } }),
    { code: 'throttled', retryAfterMs: 7_000 },
  ],
  [() => new Response('secret', { status: 502 }), { code: 'http_error', status: 502 }],
  [() => new Response('\n<!DOCTYPE html><p>Sign in</p>'), { code: 'html_reply' }],
  [
    (request) => Response.redirect(request.url),
    { code: 'unreachable', errorCode: 'ERR_FR_TOO_MANY_REDIRECTS' },
  ],
])('reports failure %# without credentials', async (handleRequest, expectedProblem) => {
  const mock = await startMock(handleRequest);
  const error = await sendRequest({
    url: `${mock.url}/secret?token=secret`,
    auth: { username: 'user', password: 'secret' },
    canFollowRedirects: true,
  }).catch((thrown) => thrown);
  expect(error.problem).toMatchObject(expectedProblem);
  expect(inspect(error, { depth: null })).not.toContain('secret');
});
