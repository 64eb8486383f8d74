import { once } from 'node:events';
import { get } from 'node:http';

import { delay } from 'es-toolkit';
import { Hono } from 'hono';
import { expect, test } from 'vitest';

import { startListener } from './listener';

test('closing waits for a handler whose client has disconnected', async () => {
  const controller = new AbortController();
  let isHandlerFinished = false;
  const router = new Hono().get('/', async (http) => {
    controller.abort();
    await delay(300);
    isHandlerFinished = true;
    return http.text('');
  });
  const listener = await startListener(router, '127.0.0.1', 0);

  await once(get(`http://127.0.0.1:${listener.port}`, { signal: controller.signal }), 'error');
  await listener.close();
  expect(isHandlerFinished).toBe(true);
});
