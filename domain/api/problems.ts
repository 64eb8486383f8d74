import { z } from 'zod';

import { authProblemStatuses } from '@/domain/auth/problems';
import { deliveryProblemStatuses } from '@/domain/deliveries/problems';
import { dispatchProblemStatuses } from '@/domain/dispatch/problems';
import { importProblemStatuses } from '@/domain/imports/problems';
import { inventoryProblemStatuses } from '@/domain/inventory/problems';
import { orderProblemStatuses } from '@/domain/orders/problems';
import { pickingProblemStatuses } from '@/domain/picking/problems';
import { planningProblemStatuses } from '@/domain/planning/problems';
import { purchasingProblemStatuses } from '@/domain/purchasing/problems';
import { returnProblemStatuses } from '@/domain/returns/problems';
import { stocktakeProblemStatuses } from '@/domain/stocktakes/problems';

const generalProblemStatuses = {
  not_found: 404,
  duplicate_value: 409,
  invalid_transition: 409,
  stale_version: 409,
  payload_too_large: 413,
  invalid_input: 422,
  idempotency_key_reused: 422,
  update_required: 426,
  throttled: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
export type GeneralProblemCode = keyof typeof generalProblemStatuses;

/** The HTTP status of every problem code. */
export const problemStatuses = {
  ...generalProblemStatuses,
  ...authProblemStatuses,
  ...deliveryProblemStatuses,
  ...dispatchProblemStatuses,
  ...importProblemStatuses,
  ...inventoryProblemStatuses,
  ...orderProblemStatuses,
  ...pickingProblemStatuses,
  ...planningProblemStatuses,
  ...purchasingProblemStatuses,
  ...returnProblemStatuses,
  ...stocktakeProblemStatuses,
};
export type ProblemCode = keyof typeof problemStatuses;

/** `field` is a dotted path into the request, such as `lines.0.qty`. */
const fieldErrorSchema = z.object({ field: z.string(), code: z.string(), detail: z.string() });
export type FieldError = z.infer<typeof fieldErrorSchema>;

/** An RFC 9457 problem document. `code` is a plain string because a newer server can add codes. */
export const problemSchema = z.object({
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(fieldErrorSchema).optional(),
  /** The values that the app needs to word its message. */
  data: z.record(z.string(), z.unknown()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** The result of a failed domain rule. A screen displays it; the server replies with it as a problem. */
export interface Violation extends Omit<Problem, 'status'> {
  code: ProblemCode;
}

/** Checks an edit's optimistic concurrency token against the stored record. */
export function validateVersion(record: { id: string; version: number }, version: number): Violation | null {
  if (record.version === version) return null;
  return {
    code: 'stale_version',
    detail: `version ${version} differs from current version ${record.version} of record ${record.id}`,
  };
}
