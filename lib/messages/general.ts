import { z } from 'zod';

import type { GeneralProblemCode } from '@/domain/api/problems';

import { formatPackagingEvents } from './dispatch';
import { createDataMessage, type ProblemMessages } from './problemMessages';

export const generalMessages: ProblemMessages<GeneralProblemCode> = {
  not_found: 'This record could not be found.',
  duplicate_value: 'That value is already in use.',
  invalid_transition: createDataMessage(
    z.looseObject({ entityType: z.string(), status: z.string() }),
    ({ entityType, status, ...data }) =>
      formatPackagingEvents(data) ??
      `This can't be done because the ${entityType} is ${status}.`.replaceAll('_', ' '),
    "This can't be done at this stage.",
  ),
  stale_version: 'Someone else changed this while you were editing. Check their changes and try again.',
  payload_too_large: createDataMessage(
    z.object({ maxBytes: z.number() }),
    ({ maxBytes }) => `That is too large to send. The limit is about ${Math.round(maxBytes / 2 ** 20)} MB.`,
    'That is too large to send.',
  ),
  invalid_input: "Some details aren't valid. Check them and try again.",
  idempotency_key_reused: 'This was already saved with different details.',
  update_required: 'This version of Loadbay is too old. Update it to continue.',
  throttled: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: 'Something went wrong on the server. Wait a moment and try again.',
  service_unavailable: 'The server is unavailable at the moment. Try again shortly.',
};
