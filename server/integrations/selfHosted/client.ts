import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

const MAX_REPLY_BYTES = 20_000_000;

type ServiceFailure = 'unreachable' | 'timeout' | 'refused' | 'invalid_reply';
type ServiceRequest = Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data'> & {
  signal?: AbortSignal;
};

/** A failed request. It has no `cause`, because the underlying error holds the URL and customers' addresses. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';

  constructor(
    message: string,
    readonly failure: ServiceFailure,
    /** The body of an HTTP 400 reply, in which the service describes what it refused. */
    readonly refusalBody?: unknown,
  ) {
    super(message);
  }
}

export interface ServiceOptions {
  baseUrl: string;
  /** Limits each request, including the download. */
  timeoutMs?: number;
}

export interface ServiceClient {
  /** Throws `ServiceError`, or the reason of the request's `signal` if that aborts. */
  requestJson: <Reply>(request: ServiceRequest, replySchema: z.ZodType<Reply>) => Promise<Reply>;
}

/** A JSON client for a service at an address that the operator configured. It contacts no other host. */
export function createServiceClient(
  serviceName: string,
  { baseUrl, timeoutMs }: Required<ServiceOptions>,
): ServiceClient {
  const http = axios.create({
    adapter: 'http',
    baseURL: baseUrl,
    proxy: false,
    maxRedirects: 0,
    maxContentLength: MAX_REPLY_BYTES,
    validateStatus: null,
    headers: { 'User-Agent': 'Loadbay' },
  });

  async function requestJson<Reply>(
    { signal, ...request }: ServiceRequest,
    replySchema: z.ZodType<Reply>,
  ): Promise<Reply> {
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const { status, data } = await http
      .request<unknown>({
        ...request,
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      })
      .catch((error: unknown) => {
        signal?.throwIfAborted();
        if (timeoutSignal.aborted)
          throw new ServiceError(`${serviceName} did not reply within ${timeoutMs} ms.`, 'timeout');
        if (!isAxiosError(error)) throw error;
        throw new ServiceError(`The connection to ${serviceName} failed: ${error.code}.`, 'unreachable');
      });
    if (status !== 200) {
      throw new ServiceError(
        `${serviceName} replied with HTTP ${status}.`,
        'refused',
        status === 400 ? data : undefined,
      );
    }
    const reply = replySchema.safeParse(data);
    if (reply.success) return reply.data;
    throw new ServiceError(
      `${serviceName} sent an invalid reply: ${z.prettifyError(reply.error).slice(0, 300)}`,
      'invalid_reply',
    );
  }

  return { requestJson };
}
