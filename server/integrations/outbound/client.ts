import axios, { isAxiosError, isCancel } from 'axios';
import { mapValues } from 'es-toolkit';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent';

import type { ConnectionProblem } from '@/domain/imports/sourceErrors';

import { OutboundError } from './errors';

const MAX_REDIRECT_COUNT = 5;

export interface OutboundRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT';
  headers?: Record<string, string>;
  auth?: { username: string; password: string };
  /** Sent as JSON. */
  body?: unknown;
  /** Limits the whole exchange, including redirects and the download. */
  timeoutMs: number;
  /** Limits the reply's body after decompression. */
  maxBytes: number;
  canFollowRedirects?: boolean;
}

export interface OutboundReply {
  status: number;
  /** Keyed by lower-case name. */
  headers: Partial<Record<string, string>>;
  body: Buffer;
}

export interface OutboundClient {
  /** Resolves with a 2xx reply that is not a web page, and otherwise throws `OutboundError`. */
  sendRequest: (request: OutboundRequest) => Promise<OutboundReply>;
}

/** Throws `OutboundError` unless `url` is an absolute HTTP or HTTPS URL. */
export function parseHttpUrl(url: string): URL {
  const parsedUrl = URL.canParse(url) ? new URL(url) : null;
  if (parsedUrl?.protocol === 'http:' || parsedUrl?.protocol === 'https:') return parsedUrl;
  throw new OutboundError({ code: 'invalid_url', host: parsedUrl?.host ?? '' });
}

/** The agents apply the filter to the resolved address of each connection, so redirects are covered too. */
function createAgentOptions(allowedHosts: readonly string[]): RequestFilteringAgentOptions {
  const allowedNames = new Set(allowedHosts.map((host) => host.trim().toLowerCase()));
  return {
    // The built-in check has no exception by host name, so `filter` replaces it.
    allowPrivateIPAddress: true,
    filter(address, { host = address, range }) {
      if (range === 'unicast' || allowedNames.has(host)) return true;
      throw new OutboundError({ code: 'address_not_allowed', host });
    },
  };
}

function getTransportProblem(
  error: unknown,
  host: string,
  { timeoutMs, maxBytes }: OutboundRequest,
): ConnectionProblem {
  const cause = isAxiosError(error) ? error.cause : error;
  if (cause instanceof OutboundError) return cause.problem;
  if (isAxiosError(error) && error.message.startsWith('maxContentLength'))
    return { code: 'reply_too_large', host, maxBytes };
  const errorCode = isAxiosError(error) ? (error.code ?? null) : null;
  return isCancel(error) ? { code: 'timeout', host, timeoutMs } : { code: 'unreachable', host, errorCode };
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header = ''): number | null {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? null : Math.max(delayMs, 0);
}

function getReplyProblem(
  { status, headers, body }: OutboundReply,
  { host, href }: URL,
): ConnectionProblem | null {
  if (status === 401 || status === 403) return { code: 'unauthorized', host, status };
  if (status === 429)
    return { code: 'throttled', host, retryAfterMs: parseRetryAfterMs(headers['retry-after']) };
  if (status >= 400) return { code: 'http_error', host, status };
  if (status >= 300) {
    const { location } = headers;
    const targetOrigin = location && URL.canParse(location, href) ? new URL(location, href).origin : null;
    return { code: 'redirected', host, targetOrigin };
  }
  // Sign-in and maintenance pages often have status 200, and PHP labels any output as text/html.
  const isWebPage = /^\s*<(?:!doctype html|!--|html|head|body|br|div|script)/i.test(
    body.toString('utf8', 0, 200),
  );
  return isWebPage ? { code: 'html_reply', host } : null;
}

/**
 * Creates the HTTP client for URLs that users enter. It connects to public addresses only, except for
 * `allowedHosts`: host names or IP addresses as they appear in the URL, without a port.
 */
export function createOutboundClient({ allowedHosts }: { allowedHosts: readonly string[] }): OutboundClient {
  const agentOptions = createAgentOptions(allowedHosts);
  const http = axios.create({
    adapter: 'http',
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    // Through a proxy, the agents would check the proxy's address instead of the destination's.
    proxy: false,
    responseType: 'arraybuffer',
    validateStatus: null,
    headers: { 'User-Agent': 'Loadbay' },
  });

  async function sendRequest(request: OutboundRequest): Promise<OutboundReply> {
    const url = parseHttpUrl(request.url);
    const response = await http
      .request<Buffer>({
        url: url.href,
        method: request.method,
        headers: request.headers,
        auth: request.auth,
        data: request.body,
        signal: AbortSignal.timeout(request.timeoutMs),
        maxContentLength: request.maxBytes,
        maxRedirects: request.canFollowRedirects ? MAX_REDIRECT_COUNT : 0,
      })
      .catch((error: unknown) => {
        throw new OutboundError(getTransportProblem(error, url.host, request));
      });

    const headers = mapValues(response.headers, String);
    const reply = { status: response.status, headers, body: response.data };
    const problem = getReplyProblem(reply, url);
    if (problem) throw new OutboundError(problem);
    return reply;
  }

  return { sendRequest };
}
