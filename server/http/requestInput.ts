import { createHash, createHmac } from 'node:crypto';

import { attempt, attemptAsync } from 'es-toolkit';
import type { HonoRequest } from 'hono';
import { z } from 'zod';

import type { Endpoint } from '@/domain/api/endpoint';
import { IDEMPOTENCY_KEY_HEADER } from '@/domain/api/headers';

import type { IdempotencyClaim } from './idempotency';
import { createInputError } from './problems';
import type { RouteRequest, UploadedFile } from './route';

const MAX_FIELD_ERROR_COUNT = 50;
const idempotencyKeySchema = z.string().min(1).max(200).optional();

interface RequestBody {
  fields: unknown;
  /** The text that identifies the body in the idempotency hash. */
  text: string;
  file?: UploadedFile;
}

/** Returns the validated `value`, or throws `invalid_input` naming each field. `partName` names the root. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown, partName: string): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createInputError(
    result.error.issues.slice(0, MAX_FIELD_ERROR_COUNT).map((issue) => ({
      field: issue.path.join('.') || partName,
      code: issue.code === 'custom' ? String(issue.params?.code ?? 'invalid_value') : issue.code,
      detail: issue.message,
    })),
  );
}

async function readJsonBody(request: HonoRequest): Promise<RequestBody> {
  const text = await request.text();
  const [error, fields] = attempt((): unknown => (text === '' ? {} : JSON.parse(text)));
  if (error) throw createInputError([{ field: 'body', code: 'invalid_format', detail: 'not valid JSON' }]);
  return { fields, text };
}

async function readMultipartBody(request: HonoRequest): Promise<RequestBody> {
  // `request.parseBody` would retain two more copies of the file until the reply is sent.
  const [, form] = await attemptAsync((): Promise<unknown> => request.raw.formData());
  // The global `FormData` type is React Native's, which is not iterable.
  const { file, ...fields } = Object.fromEntries((form ?? []) as Iterable<[string, unknown]>);
  if (!(file instanceof File)) {
    throw createInputError([
      { field: 'file', code: 'required', detail: 'expected a multipart/form-data file' },
    ]);
  }
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { fields, text: JSON.stringify(fields), file: { name: file.name, bytes } };
}

function createIdempotencyClaim(
  request: HonoRequest,
  body: RequestBody,
  hmacKey: string | null,
): IdempotencyClaim | null {
  const key = parseInput(idempotencyKeySchema, request.header(IDEMPOTENCY_KEY_HEADER), 'Idempotency-Key');
  if (key === undefined) return null;
  const hash = hmacKey ? createHmac('sha256', hmacKey) : createHash('sha256');
  hash.update(`${request.method} ${request.path}\n${body.text}`);
  return { key, requestHash: hash.update(body.file?.bytes ?? '').digest('base64url') };
}

/** Reads and validates the parts of `request` that `endpoint` declares. */
export async function readRequestInput(
  endpoint: Endpoint,
  request: HonoRequest,
  secretKey: string,
): Promise<Pick<RouteRequest, 'input' | 'idempotency'>> {
  const params = endpoint.params && parseInput(endpoint.params, request.param(), 'params');
  const query = endpoint.query && parseInput(endpoint.query, request.query(), 'query');
  if (endpoint.method === 'GET') return { input: { params, query }, idempotency: null };

  const requestBody = await (endpoint.upload ? readMultipartBody(request) : readJsonBody(request));
  const body = endpoint.body && parseInput(endpoint.body, requestBody.fields, 'body');
  return {
    input: { params, query, body, file: requestBody.file },
    idempotency: createIdempotencyClaim(request, requestBody, endpoint.hasSecret ? secretKey : null),
  };
}
