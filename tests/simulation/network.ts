import { once } from 'node:events';
import { createServer, request as createRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { attemptAsync } from 'es-toolkit';

import { IDEMPOTENCY_KEY_HEADER } from '@/domain/api/headers';
import { MAX_FAILURE_COUNT } from '@/lib/outbox/retryPolicy';

import type { DeviceContext } from './device';

const MAX_LATE_DELIVERY_MS = 300_000;
const MAX_SLOW_DELIVERY_MS = 30;

async function readBody(message: IncomingMessage) {
  return Buffer.concat(await message.toArray());
}

/** A loopback proxy between one device and the API instances, which injects the network and server faults. */
export async function startNetwork({ cluster, clock, random, pendingWork, drawFault }: DeviceContext) {
  const link = { hasSignal: true };
  let remainingGatewayErrorCount = 0;

  async function sendUpstream({ method, url, headers }: IncomingMessage, body: Buffer) {
    const instance = random.drawItem(cluster.instances);
    const upstream = createRequest(instance.origin + url, { method, headers });
    const reply = await new Promise<IncomingMessage>((resolve, reject) => {
      upstream.on('response', resolve).on('error', reject).end(body);
    });
    if (reply.statusCode === 500)
      cluster.failures.push(
        `${method} ${url}: status 500 ${cluster.findErrorLog(reply.headers['x-request-id'])}`,
      );
    const replyBody = await readBody(reply);
    // These two interrupt the other devices' requests. An instance that is starting needs its database.
    if (!cluster.isRestarting() && drawFault('terminatedConnections')) {
      await cluster.terminateConnections();
    } else if (!cluster.isRestarting() && headers[IDEMPOTENCY_KEY_HEADER] && drawFault('killedServer')) {
      cluster.killInstance(random.drawItem(cluster.instances));
    }
    return { status: reply.statusCode, headers: reply.headers, body: replyBody };
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const body = await readBody(request);
    async function forwardRequest() {
      const [, reply] = await pendingWork.trackPromise(attemptAsync(() => sendUpstream(request, body)));
      return reply;
    }

    if (!link.hasSignal || drawFault('droppedRequest')) return response.destroy();
    if (drawFault('captivePortal'))
      return response.writeHead(random.drawItem([200, 401, 403, 511])).end('<h1>Guest Wi-Fi</h1>');
    if (drawFault('lateRequest')) {
      clock.startTimer(() => void forwardRequest(), random.drawIndex(MAX_LATE_DELIVERY_MS));
      return response.destroy();
    }
    // To-dos are exempt, so that any rejected to-do proves that commands were sent out of order.
    if (request.headers[IDEMPOTENCY_KEY_HEADER] && !request.url.startsWith('/api/todos')) {
      if (drawFault('repeatedGatewayError')) remainingGatewayErrorCount = MAX_FAILURE_COUNT + 2;
      if (remainingGatewayErrorCount > 0) {
        remainingGatewayErrorCount -= 1;
        if (random.drawBoolean(0.1)) await forwardRequest();
        return response.writeHead(504).end();
      }
    }

    if (drawFault('slowRequest')) await waitForTimeout(random.drawIndex(MAX_SLOW_DELIVERY_MS));
    if (drawFault('duplicatedRequest')) void forwardRequest();
    const reply = await forwardRequest();
    if (!reply) return response.writeHead(502).end();
    if (drawFault('lostReply')) return response.destroy();
    response.writeHead(reply.status, reply.headers);
    if (!drawFault('truncatedReply')) return response.end(reply.body);
    return response.write(reply.body.subarray(0, reply.body.length >> 1), () => response.destroy());
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error) => response.destroy(error));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    link,
    apiUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/api`,
    stopNetwork: () => server.close().closeAllConnections(),
  };
}
