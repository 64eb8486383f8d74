import { z } from 'zod';

import type { PurchasingProblemCode } from '@/domain/purchasing/problems';
import { formatCount, formatNumber } from '@/lib/format';

import { createDataMessage, type ProblemMessages } from './problemMessages';

const OVER_RECEIPT_MESSAGE = 'This is more than was ordered.';
const MAX_NAMED_LINE_COUNT = 3;

const overReceiptSchema = z.object({
  lines: z.array(z.object({ name: z.string(), qtyOrdered: z.number(), qtyTotal: z.number() })),
});

function formatOverReceipt({ lines }: z.infer<typeof overReceiptSchema>): string {
  const lineTexts = lines
    .slice(0, MAX_NAMED_LINE_COUNT)
    .map(
      ({ name, qtyOrdered, qtyTotal }) =>
        `${name}: ${formatNumber(qtyTotal)} received in all, ${formatNumber(qtyOrdered)} ordered.`,
    );
  const otherLineCount = lines.length - lineTexts.length;
  if (otherLineCount > 0) lineTexts.push(`And ${formatCount(otherLineCount, 'other product')}.`);
  return [OVER_RECEIPT_MESSAGE, ...lineTexts].join('\n');
}

export const purchasingMessages: ProblemMessages<PurchasingProblemCode> = {
  over_receipt: createDataMessage(overReceiptSchema, formatOverReceipt, OVER_RECEIPT_MESSAGE),
  qty_below_received: createDataMessage(
    z.object({ name: z.string(), qtyReceived: z.number() }),
    ({ name, qtyReceived }) =>
      `${formatNumber(qtyReceived)} already received, so ${name} can't go below that.`,
    'That is less than has already been received.',
  ),
  reversal_qty_exceeded: createDataMessage(
    z.object({ maxQty: z.number().positive() }),
    ({ maxQty }) => `At most ${formatNumber(maxQty)} can be reversed.`,
    'This has already been reversed.',
  ),
};
