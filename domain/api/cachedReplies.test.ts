import { expect, test } from 'vitest';

import { accountSecuritySchema } from '@/domain/auth/accountSchemas';
import { inventoryItemSchema } from '@/domain/inventory/schemas';

const inventoryItem = {
  id: 'product-id',
  sku: 'MUG-1',
  name: 'Mug',
  unitPrice: '4.50',
  unitCost: null,
  supplier: null,
  imageUrl: null,
  onHand: 3,
  reserved: 1,
  available: 2,
  isLowStock: false,
  lowStockLocationIds: [],
};
const accountSecurity = {
  hasAuthenticator: false,
  isCodeRequired: false,
  recoveryCodeCount: 0,
  sessions: [],
};

test.each([
  ['inventory item', inventoryItemSchema, inventoryItem],
  ['account security', accountSecuritySchema, accountSecurity],
])('the %s that version 0.1.0 cached still matches its schema', (_name, schema, cachedReply) => {
  expect(schema.parse(cachedReply)).toMatchObject(cachedReply);
});
