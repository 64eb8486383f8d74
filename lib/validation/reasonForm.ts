import { compact } from 'es-toolkit';
import { z } from 'zod';

import { createTextSchema } from '@/domain/common/schemas';

const OTHER_REASON = 'Other';

/** Leaves room for the chosen reason within the limit of `reasonSchema`. */
const MAX_DETAILS_LENGTH = 450;

/** A reason chosen from a list, with details that "Other" requires. */
export const reasonFormSchema = z
  .object({ reason: z.string().min(1), details: createTextSchema(MAX_DETAILS_LENGTH) })
  .refine(({ reason, details }) => reason !== OTHER_REASON || details !== '', {
    path: ['details'],
    params: { code: 'required' },
  });

export function createReasonOptions(reasons: readonly string[]): { value: string; label: string }[] {
  return [...reasons, OTHER_REASON].map((reason) => ({ value: reason, label: reason }));
}

export function getDetailsLabel(reason: string): string {
  return reason === OTHER_REASON ? 'Details' : 'Details (optional)';
}

export function formatReason({ reason, details }: z.infer<typeof reasonFormSchema>): string {
  return compact([reason !== OTHER_REASON && reason, details]).join(': ');
}
