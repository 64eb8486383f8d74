import { createHmac } from 'node:crypto';

import type { MiddlewareHandler } from 'hono';

import { throwRestError } from './replies';

const MAX_CLOCK_SKEW_SECONDS = 15 * 60;

export interface ShopCredentials {
  consumerKey: string;
  consumerSecret: string;
}

function encodeRfc3986(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

function rejectRequest(message: string): never {
  throwRestError(401, 'woocommerce_rest_authentication_error', message);
}

/**
 * Verifies one-legged OAuth 1.0a, the only scheme that WooCommerce accepts over HTTP. It does not use the
 * client's OAuth library, so that it checks that library's output.
 */
export function createOAuthMiddleware({ consumerKey, consumerSecret }: ShopCredentials): MiddlewareHandler {
  const usedNonces = new Set<string>();
  return (context, next) => {
    const { oauth_signature: signature, ...parameters } = context.req.query();
    if (parameters.oauth_consumer_key !== consumerKey) rejectRequest('unknown oauth_consumer_key');

    const { origin, pathname } = new URL(context.req.url);
    const parameterText = Object.entries(parameters)
      .sort(([leftName], [rightName]) => (leftName < rightName ? -1 : 1))
      .map((pair) => pair.map(encodeRfc3986).join('='))
      .join('&');
    const baseText = [context.req.method, origin + pathname, parameterText].map(encodeRfc3986).join('&');
    const algorithm = parameters.oauth_signature_method === 'HMAC-SHA256' ? 'sha256' : 'sha1';
    if (signature !== createHmac(algorithm, `${consumerSecret}&`).update(baseText).digest('base64')) {
      rejectRequest('oauth_signature does not match');
    }

    const { oauth_nonce: nonce, oauth_timestamp: timestamp = '0' } = parameters;
    if (Math.abs(Number(timestamp) - Date.now() / 1000) > MAX_CLOCK_SKEW_SECONDS)
      rejectRequest('expired oauth_timestamp');
    if (!nonce || usedNonces.has(nonce)) rejectRequest('missing or repeated oauth_nonce');
    usedNonces.add(nonce);
    return next();
  };
}
