import { z } from 'zod';

import type { PickingProblemCode } from '@/domain/picking/problems';
import { UNPICKABLE_CAUSES, type UnpickableCause } from '@/domain/picking/rules';

import { createDataMessage, type ProblemMessages } from './problemMessages';

const causeTexts: Record<UnpickableCause, string> = {
  status: 'is not waiting to be picked. Only confirmed orders can go on a pick list.',
  needs_review: 'needs a review before it can be picked.',
  backordered: 'is waiting for stock. Split it to pick what is here.',
  location: 'ships from another location.',
};

export const pickingMessages: ProblemMessages<PickingProblemCode> = {
  order_not_pickable: createDataMessage(
    z.object({ orderNumber: z.string(), cause: z.enum(UNPICKABLE_CAUSES) }),
    ({ orderNumber, cause }) => `${orderNumber} ${causeTexts[cause]}`,
    "This order can't be picked now.",
  ),
  order_on_pick_list: createDataMessage(
    z.object({ orderNumber: z.string(), pickListNumber: z.string() }),
    ({ orderNumber, pickListNumber }) => `${orderNumber} is already on pick list ${pickListNumber}.`,
    'This order is already on a pick list.',
  ),
  pick_not_short: 'Nothing is missing from this order any more.',
};
