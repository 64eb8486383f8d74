import type { DeliveryProblemCode } from '@/domain/deliveries/problems';

import type { ProblemMessages } from './problemMessages';

export const deliveryMessages: ProblemMessages<DeliveryProblemCode> = {
  order_not_dispatched: "This order hasn't been dispatched yet.",
  note_required: 'Add a note to check in from here.',
};
