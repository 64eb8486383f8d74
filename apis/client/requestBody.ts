import type { Endpoint } from '@/domain/api/endpoint';
import { ApiError } from '@/lib/errors';

import type { UntypedRequest } from './types';

/** Returns the JSON value or the multipart form to send. An oversized upload is refused before it starts. */
export function createRequestBody({ upload }: Endpoint, { body, file }: UntypedRequest): unknown {
  if (!upload || !file) return body;
  if (file.byteCount !== null && file.byteCount > upload.maxBytes) {
    throw new ApiError({
      status: 413,
      code: 'payload_too_large',
      detail: `file byteCount ${file.byteCount} exceeds maxBytes ${upload.maxBytes}`,
      data: { maxBytes: upload.maxBytes },
    });
  }

  const form = new FormData();
  const fields = (body ?? {}) as Record<string, string | number | boolean | null | undefined>;
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined && value !== null) form.append(name, String(value));
  }
  // React Native's FormData accepts a file descriptor where the standard takes a Blob.
  if ('uri' in file.content) form.append('file', { ...file.content, name: file.name } as unknown as Blob);
  else form.append('file', file.content, file.name);
  return form;
}
