import type { PurchasingProblemCode } from '@/domain/purchasing/problems';

import type { ProblemMessages } from './problemMessages';

export const purchasingMessages: ProblemMessages<PurchasingProblemCode> = {
  over_receipt: 'This is more than was ordered.',
};
