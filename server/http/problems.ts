import { problemStatuses, type FieldError, type Problem, type Violation } from '@/domain/api/problems';

/** Rolls back the transaction and becomes the reply's problem document. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(violation: Violation) {
    super(violation.detail);
    this.problem = { status: problemStatuses[violation.code], ...violation };
  }
}

export function assertNoViolation(violation: Violation | null): void {
  if (violation) throw new ProblemError(violation);
}

/** Returns `record`, or throws `not_found` when the query for `recordType` and `id` gave none. */
export function requireRecord<Row>(record: Row | null | undefined, recordType: string, id: string): Row {
  if (record !== null && record !== undefined) return record;
  throw new ProblemError({ code: 'not_found', detail: `${recordType} ${id} does not exist` });
}

export function createInputError(errors: FieldError[]): ProblemError {
  const detail = errors.map((error) => `${error.field}: ${error.detail}`).join('; ');
  return new ProblemError({ code: 'invalid_input', detail, errors });
}

export function createUnknownReferenceError(field: string, id: string): ProblemError {
  return createInputError([{ field, code: 'unknown_reference', detail: `no record has id ${id}` }]);
}

export function createDuplicateError(field: string, value: string): ProblemError {
  const detail = `${field} ${value} is already in use`;
  return new ProblemError({
    code: 'duplicate_value',
    detail,
    errors: [{ field, code: 'duplicate_value', detail }],
  });
}
