import type { UntypedOutboxCommand } from '@/lib/outbox/defineOutboxCommand';

import { deliveryCommands } from './deliveries';
import { dispatchCommands } from './dispatch';
import { inventoryCommands } from './inventory';
import { pickingCommands } from './picking';
import { purchasingCommands } from './purchasing';
import { returnCommands } from './returns';
import { todoCommands } from './todos';

/** Every command that the outbox can send. Queued items refer to one by its endpoint's name. */
export const outboxCommands = Object.values<UntypedOutboxCommand>({
  ...deliveryCommands,
  ...dispatchCommands,
  ...inventoryCommands,
  ...pickingCommands,
  ...purchasingCommands,
  ...returnCommands,
  ...todoCommands,
});
