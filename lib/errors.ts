import type { Problem } from '@/domain/api/problems';

/** The API refused or failed a request with a problem document. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly problem: Problem;
  readonly retryAfterMs: number | null;

  constructor(problem: Problem, retryAfterMs: number | null = null) {
    super(`status ${problem.status}, code ${problem.code}: ${problem.detail}`);
    this.problem = problem;
    this.retryAfterMs = retryAfterMs;
  }
}

/**
 * `foreign_reply` came from a proxy or a captive portal instead of the API.
 * `invalid_reply` came from the API but does not match the endpoint's schema.
 */
export type TransportFailure = 'offline' | 'timeout' | 'unreachable' | 'foreign_reply' | 'invalid_reply';

/** A request ended with no usable reply, so a write may or may not have taken effect. */
export class TransportError extends Error {
  override readonly name = 'TransportError';
  readonly failure: TransportFailure;

  constructor(failure: TransportFailure, options?: ErrorOptions) {
    super(`request failed: ${failure}`, options);
    this.failure = failure;
  }
}

/** A value could not be written to device storage. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
}

/** Returns the problem document of an `ApiError`, and null for any other value. */
export function getProblem(error: unknown): Problem | null {
  return error instanceof ApiError ? error.problem : null;
}

/** Whether the server refuses the session itself, whatever the request. */
export function isSessionProblem(problem: Problem): boolean {
  return ['unauthenticated', 'deactivated', 'password_change_required', 'enrollment_required'].includes(
    problem.code,
  );
}

/** Whether the record no longer exists for this user, which makes a cached copy of it invalid. */
export function isAccessError(error: unknown): boolean {
  const code = getProblem(error)?.code;
  return code === 'not_found' || code === 'permission_denied';
}
