import { z } from 'zod';

import type { ReturnProblemCode } from '@/domain/returns/problems';
import { formatNumber } from '@/lib/format';

import { createDataMessage, type ProblemMessages } from './problemMessages';

export const returnMessages: ProblemMessages<ReturnProblemCode> = {
  return_qty_exceeded: createDataMessage(
    z.object({ maxQty: z.int() }),
    ({ maxQty }) =>
      maxQty > 0 ? `Only ${formatNumber(maxQty)} can be returned` : 'None of these are left to return',
    'This is more than can be returned.',
  ),
};
