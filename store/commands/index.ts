import type { UntypedOutboxCommand } from '@/lib/outbox/defineOutboxCommand';

import { binCommands } from './bins';
import { deliveryCommands } from './deliveries';
import { dispatchCommands } from './dispatch';
import { inventoryCommands } from './inventory';
import { pickingCommands } from './picking';
import { purchasingCommands } from './purchasing';
import { returnCommands } from './returns';
import { stocktakeCommands } from './stocktakes';
import { todoCommands } from './todos';

/** Every command that the outbox can send. Queued items refer to one by its endpoint's name. */
export const outboxCommands = Object.values<UntypedOutboxCommand>({
  ...binCommands,
  ...deliveryCommands,
  ...dispatchCommands,
  ...inventoryCommands,
  ...pickingCommands,
  ...purchasingCommands,
  ...returnCommands,
  ...stocktakeCommands,
  ...todoCommands,
});
