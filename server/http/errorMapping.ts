import { DrizzleQueryError } from 'drizzle-orm';
import { camelCase } from 'es-toolkit';
import pg from 'pg';

import type { Problem } from '@/domain/api/problems';

import {
  createDuplicateError,
  createInputError,
  createUnknownReferenceError,
  ProblemError,
} from './problems';

/** Connection exception, insufficient resources, operator intervention, lock timeout, read-only standby. */
const UNAVAILABLE_SQL_STATE = /^(08|53|57|55P03|25006)/;

/** pg reports a lost or unobtainable connection as a plain `Error`. */
const CONNECTION_FAILURE =
  /ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|Connection terminated|trying to connect|not queryable/;

const unavailableError = new ProblemError({
  code: 'service_unavailable',
  detail: 'the database is unavailable',
});
const internalError = new ProblemError({
  code: 'internal_error',
  detail: 'unexpected error; the server log has its cause under the x-request-id of this reply',
});

function mapDatabaseError({ code = '', detail = '', message }: pg.DatabaseError): ProblemError {
  // The detail of a constraint violation is `Key (column)=(value) …` or `Key (upper(column))=(value) …`.
  const [, column = 'body', value = ''] = /(\w+)\)+=\((.*)\)/s.exec(detail) ?? [];
  if (code === '23505') return createDuplicateError(camelCase(column), value);
  if (code === '23503') return createUnknownReferenceError(camelCase(column), value);
  if (code.startsWith('22'))
    return createInputError([{ field: 'body', code: 'invalid_value', detail: message }]);
  return UNAVAILABLE_SQL_STATE.test(code) ? unavailableError : internalError;
}

/** Converts anything that a handler throws to a problem document. */
export function convertToProblem(thrown: unknown): Problem {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  if (error instanceof ProblemError) return error.problem;
  if (error instanceof pg.DatabaseError) return mapDatabaseError(error).problem;
  const isConnectionFailure =
    error instanceof Error && CONNECTION_FAILURE.test('code' in error ? String(error.code) : error.message);
  return (isConnectionFailure ? unavailableError : internalError).problem;
}
