import { createHmac } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { attempt, mapValues } from 'es-toolkit';
import OAuth from 'oauth-1.0a';
import type { z } from 'zod';

import {
  parseHttpUrl,
  type OutboundClient,
  type OutboundReply,
  type OutboundRequest,
} from '@/server/integrations/outbound/client';
import { OutboundError } from '@/server/integrations/outbound/errors';

const DEFAULT_TIMEOUT_MS = 30_000;
const MAX_REPLY_BYTES = 20 * 1024 * 1024;
const MAX_THROTTLED_RETRY_COUNT = 3;
const DEFAULT_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 10_000;

export interface WooCommerceShop {
  /** The shop's home page. */
  url: string;
  consumerKey: string;
  consumerSecret: string;
  timeoutMs?: number;
}

export type Query = Record<string, string | number>;

interface RestRequest extends Pick<OutboundRequest, 'method' | 'body'> {
  path: string;
  query?: Query;
}

export interface RestApi {
  sendRequest: <Data>(
    request: RestRequest,
    schema: z.ZodType<Data>,
  ) => Promise<{ data: Data; headers: OutboundReply['headers'] }>;
  createReplyError: () => OutboundError;
}

/** Creates the authenticated transport to a shop's REST API, version 3. */
export function createRestApi(outboundClient: OutboundClient, shop: WooCommerceShop): RestApi {
  const { origin, pathname, protocol, host } = parseHttpUrl(shop.url);
  const baseUrl = `${origin}${pathname.replace(/\/(?:(?:wp-json|wp-admin)(?:\/.*)?)?$/, '')}/wp-json/wc/v3`;
  const oauth = new OAuth({
    consumer: { key: shop.consumerKey, secret: shop.consumerSecret },
    signature_method: 'HMAC-SHA256',
    hash_function: (text, key) => createHmac('sha256', key).update(text).digest('base64'),
  });
  // WooCommerce accepts Basic authentication over HTTPS only, and OAuth over both protocols.
  let canUseBasicAuth = protocol === 'https:';

  function sendAuthenticated({
    method = 'GET',
    path,
    query = {},
    body,
  }: RestRequest): Promise<OutboundReply> {
    const url = baseUrl + path;
    const signature = canUseBasicAuth ? {} : oauth.authorize({ url, method, data: query });
    const searchParams = new URLSearchParams(mapValues({ ...query, ...signature }, String));
    return outboundClient.sendRequest({
      method,
      url: `${url}?${searchParams.toString()}`,
      headers: { Accept: 'application/json', 'Cache-Control': 'no-cache' },
      auth: canUseBasicAuth ? { username: shop.consumerKey, password: shop.consumerSecret } : undefined,
      body,
      timeoutMs: shop.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      maxBytes: MAX_REPLY_BYTES,
    });
  }

  /** Repeats only requests that the shop rejected without processing, so a write is never applied twice. */
  async function sendWithRetries(request: RestRequest, retryCount = 0): Promise<OutboundReply> {
    const isBasicAuth = canUseBasicAuth;
    try {
      return await sendAuthenticated(request);
    } catch (error) {
      const problem = error instanceof OutboundError ? error.problem : null;
      if (problem?.code === 'unauthorized' && isBasicAuth) {
        // Some web servers drop the Authorization header.
        canUseBasicAuth = false;
        return sendWithRetries(request, retryCount);
      }
      if (problem?.code !== 'throttled' || retryCount === MAX_THROTTLED_RETRY_COUNT) throw error;
      const delayMs = problem.retryAfterMs ?? DEFAULT_RETRY_DELAY_MS * 2 ** retryCount;
      if (delayMs > MAX_RETRY_DELAY_MS) throw error;
      await sleep(delayMs);
      return sendWithRetries(request, retryCount + 1);
    }
  }

  function createReplyError(): OutboundError {
    return new OutboundError({ code: 'unexpected_reply', host });
  }

  return {
    createReplyError,
    async sendRequest(request, schema) {
      const { body, headers } = await sendWithRetries(request);
      // `trim` also removes the byte order mark that a plugin's PHP file can prepend to the reply.
      const [, json] = attempt((): unknown => JSON.parse(body.toString().trim()));
      const result = schema.safeParse(json);
      if (!result.success) throw createReplyError();
      return { data: result.data, headers };
    },
  };
}
