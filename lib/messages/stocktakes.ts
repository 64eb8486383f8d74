import { z } from 'zod';

import type { StocktakeProblemCode } from '@/domain/stocktakes/problems';

import { createDataMessage, type ProblemMessages } from './problemMessages';

export const stocktakeMessages: ProblemMessages<StocktakeProblemCode> = {
  stocktake_changed: 'New counts or stock changes have arrived. Check the figures again, then post.',
  stocktake_closed: createDataMessage(
    z.object({ number: z.string(), status: z.string() }),
    ({ number, status }) => `${number} has already been ${status}.`,
    'This stocktake is already finished.',
  ),
  stocktake_empty: 'No product is kept in those bins at this location.',
  stocktake_overlap: createDataMessage(
    z.object({ number: z.string() }),
    ({ number }) => `${number} is already counting here. Join it, finish it first, or choose other bins.`,
    'Another stocktake is already counting here.',
  ),
};
