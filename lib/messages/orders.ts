import { shortageDataSchema } from '@/domain/orders/allocation';
import type { OrderProblemCode } from '@/domain/orders/problems';

import { createDataMessage, type ProblemMessages } from './problemMessages';

export const orderMessages: ProblemMessages<OrderProblemCode> = {
  contents_mismatch: "What's in the boxes doesn't match the order. It may have just been changed.",
  insufficient_stock: createDataMessage(
    shortageDataSchema,
    ({ shortages }) => {
      const details = shortages.map(
        ({ name, sku, qtyRequired, qtyAvailable }) =>
          `${name} (${sku}, ${qtyRequired} needed, ${qtyAvailable} available)`,
      );
      return `Not enough stock: ${details.join('; ')}.`;
    },
    'Not enough stock.',
  ),
  needs_review: 'This order needs review by the office first.',
};
