import type { InventoryProblemCode } from '@/domain/inventory/problems';

import type { ProblemMessages } from './problemMessages';

export const inventoryMessages: ProblemMessages<InventoryProblemCode> = {
  product_archived: 'This product is archived.',
};
