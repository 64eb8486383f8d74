import { AxiosError, create as createAxiosInstance, isAxiosError, isCancel } from 'axios';
import { mapValues, once } from 'es-toolkit';

import { buildEndpointUrl, type Endpoint } from '@/domain/api/endpoint';
import {
  API_VERSION,
  API_VERSION_HEADER,
  IDEMPOTENCY_KEY_HEADER,
  SERVER_TIME_HEADER,
} from '@/domain/api/headers';
import type { Problem } from '@/domain/api/problems';
import { ApiError, isSessionProblem, TransportError } from '@/lib/errors';

import { createApiError, getHeader, type HttpResponse, isFileResponse, readReply } from './replies';
import { createRequestBody } from './requestBody';
import type { BoundEndpoint, RequestOptions, UntypedRequest } from './types';

const JSON_TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 5 * 60_000;

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  /** Called when the server refuses the current token: the session expired or the user was deactivated. */
  onUnauthorized: (problem: Problem) => void;
  /** Called for every reply from the API, whatever its status. */
  onReply?: (reply: { status: number; serverTimeMs: number; roundTripMs: number }) => void;
  /** Called when a request gets no reply from the API. */
  onUnreachable?: () => void;
}

type BoundEndpoints<Endpoints extends Record<string, Endpoint>> = {
  [Name in keyof Endpoints]: BoundEndpoint<Endpoints[Name]>;
};

interface ApiClient {
  /** Resolves to the validated reply. Rejects with `ApiError` or `TransportError`. */
  send: (endpoint: Endpoint, request: UntypedRequest, options?: RequestOptions) => Promise<unknown>;
  /** Adds a typed `send` to each endpoint definition. */
  bindEndpoints: <Endpoints extends Record<string, Endpoint>>(
    endpoints: Endpoints,
  ) => BoundEndpoints<Endpoints>;
}

/** A malformed id, as in a mistyped link, identifies no record. */
function assertValidParams(endpoint: Endpoint, { params }: UntypedRequest): void {
  if (!endpoint.params || endpoint.params.safeParse(params).success) return;
  const detail = `params ${JSON.stringify(params)} are invalid for ${endpoint.path}`;
  throw new ApiError({ status: 404, code: 'not_found', detail });
}

export function createApiClient(clientOptions: ApiClientOptions): ApiClient {
  const { baseUrl, getToken, onUnauthorized, onReply, onUnreachable } = clientOptions;
  // Created by the first request, so that the web build evaluates axios after the first paint.
  const getHttpClient = once(() =>
    createAxiosInstance({
      baseURL: baseUrl,
      // The session is a bearer token, and axios would otherwise read the cookies for each request.
      withXSRFToken: false,
      validateStatus: () => true,
      transformResponse: (body: unknown) => body,
      transitional: { clarifyTimeoutError: true },
    }),
  );

  function throwTransportError(cause: unknown): never {
    if (isCancel(cause)) throw cause;
    onUnreachable?.();
    const isTimeout = isAxiosError(cause) && cause.code === AxiosError.ETIMEDOUT;
    throw new TransportError(isTimeout ? 'timeout' : 'unreachable', { cause });
  }

  async function sendRequest(
    endpoint: Endpoint,
    request: UntypedRequest,
    options: RequestOptions = {},
  ): Promise<unknown> {
    assertValidParams(endpoint, request);
    const { idempotencyKey, onUploadProgress } = options;
    const token = endpoint.permission === 'public' ? null : (options.token ?? getToken());
    const hasFileReply = isFileResponse(endpoint.response);
    const startedAtMs = Date.now();
    const response: HttpResponse = await getHttpClient()
      .request<string | ArrayBuffer>({
        method: endpoint.method,
        url: buildEndpointUrl(endpoint, request),
        data: createRequestBody(endpoint, request),
        headers: {
          [API_VERSION_HEADER]: API_VERSION,
          ...options.headers,
          ...(token && { authorization: `Bearer ${token}` }),
          ...(idempotencyKey && { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey }),
          // Without it, axios on React Native labels the form as URL-encoded.
          ...(endpoint.upload && { 'content-type': 'multipart/form-data' }),
        },
        responseType: hasFileReply ? 'arraybuffer' : 'text',
        timeout: options.timeoutMs ?? (hasFileReply || endpoint.upload ? FILE_TIMEOUT_MS : JSON_TIMEOUT_MS),
        signal: options.signal,
        onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
      })
      .catch(throwTransportError);

    const serverTimeMs = Number(getHeader(response, SERVER_TIME_HEADER));
    if (!serverTimeMs) {
      onUnreachable?.();
      throw new TransportError('foreign_reply');
    }
    onReply?.({ status: response.status, serverTimeMs, roundTripMs: Date.now() - startedAtMs });
    if (response.status < 300) return readReply(endpoint, response);

    const error = createApiError(response);
    // A late reply to an earlier session's request must not end the current session.
    if (token !== null && token === getToken() && isSessionProblem(error.problem))
      onUnauthorized(error.problem);
    throw error;
  }

  function bindEndpoints<Endpoints extends Record<string, Endpoint>>(
    endpoints: Endpoints,
  ): BoundEndpoints<Endpoints>;
  function bindEndpoints(endpoints: Record<string, Endpoint>): Record<string, Endpoint> {
    return mapValues(endpoints, (endpoint) => ({
      ...endpoint,
      send: (request: UntypedRequest, options?: RequestOptions) => sendRequest(endpoint, request, options),
    }));
  }

  return { send: sendRequest, bindEndpoints };
}
