import type { ReturnProblemCode } from '@/domain/returns/problems';

import type { ProblemMessages } from './problemMessages';

export const returnMessages: ProblemMessages<ReturnProblemCode> = {
  return_qty_exceeded: 'This is more than can be returned.',
};
