interface RequestOptions {
  /** JSON, or `FormData` for an upload. */
  body?: unknown;
  idempotencyKey?: string;
  headers?: Record<string, string>;
}

export interface ApiTarget {
  /** Ends in `/api`. */
  apiUrl: string;
  /** Called with every successful JSON reply. */
  assertReply?: (method: string, path: string, body: unknown) => void;
}

/**
 * Calls the API by literal path, as an outside script would. `sendRequest` returns any reply. The HTTP
 * method shortcuts return the body, and reject with the problem document's fields unless it is a 2xx.
 */
export function createHttpClient({ apiUrl, assertReply }: ApiTarget, token?: string) {
  async function sendRequest(
    method: string,
    path: string,
    { body, idempotencyKey, headers }: RequestOptions = {},
  ) {
    const isJsonRequest = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      body: isJsonRequest ? JSON.stringify(body) : body,
      headers: {
        ...(isJsonRequest && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
        ...headers,
      },
    });
    const isJsonReply = response.headers.get('content-type')?.includes('json');
    const replyBody = isJsonReply ? await response.json() : Buffer.from(await response.arrayBuffer());
    if (response.ok && isJsonReply) assertReply?.(method, path, replyBody);
    return { status: response.status, headers: response.headers, body: replyBody };
  }

  function bindMethod(method: string) {
    return async (path: string, body?: unknown, options?: RequestOptions) => {
      const reply = await sendRequest(method, path, { body, ...options });
      if (reply.status < 300) return reply.body;
      throw Object.assign(new Error(`${method} ${path}: ${reply.status} ${reply.body.detail}`), reply.body);
    };
  }

  return {
    sendRequest,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

export function createUploadForm(fileName: string, content: string | Uint8Array, fields: object = {}) {
  const form = new FormData();
  form.set('file', new Blob([content]), fileName);
  for (const [name, value] of Object.entries(fields)) form.set(name, String(value));
  return form;
}
