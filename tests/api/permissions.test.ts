import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { setUpTestCompany } from '@/tests/helpers/server';

import { listOperations } from './operations';

const ROLES = ['warehouse', 'driver', 'office', 'manager'];
const PUBLIC_OPERATIONS = ['GET /health', 'POST /auth/login'];

const company = await setUpTestCompany();
const operations = await listOperations(company);

/** Written independently of the permission table, so that a wrong entry there fails a test. */
const expectedRolesByOperation = {
  'GET /dashboard': ROLES,
  'GET /notifications': ROLES,
  'POST /devices': ROLES,
  'POST /todos': ROLES,
  'GET /incidents': ['office', 'manager'],
  'POST /incidents/{id}/close': ['office', 'manager'],
  'GET /users': ['manager'],
  'GET /users/{id}/security': ['manager'],
  'POST /users/{id}/end-sessions': ['manager'],
  'POST /users/end-sessions': ['manager'],
  'POST /users/{id}/reset-code': ['manager'],
  'PATCH /company': ['manager'],
  'GET /audit-log': ['manager'],
  'POST /auth/password': ROLES,
  'POST /locations': ['manager'],
  'GET /customers': ['office', 'manager'],
  'POST /customers': ['office', 'manager'],
  'GET /returns': ['warehouse', 'manager'],
  'POST /returns': ['warehouse', 'manager'],
  'POST /returns/{id}/checkin': ['warehouse', 'manager'],
  'GET /inventory': ['warehouse', 'office', 'manager'],
  'POST /products': ['office', 'manager'],
  'GET /products/lookup': ['warehouse', 'office', 'manager'],
  'PATCH /products/{id}': ['office', 'manager'],
  'POST /products/{id}/barcodes': ['warehouse', 'manager'],
  'POST /stock/adjustments': ['warehouse', 'manager'],
  'POST /stock/counter-sales': ['warehouse', 'office', 'manager'],
  'POST /transfers': ['warehouse', 'manager'],
  'POST /stocktakes/{id}/post': ['warehouse', 'manager'],
  'POST /stock/counts': ['warehouse', 'manager'],
  'GET /purchase-orders': ['warehouse', 'office', 'manager'],
  'POST /purchase-orders': ['office', 'manager'],
  'PATCH /purchase-orders/{id}': ['office', 'manager'],
  'POST /reorder': ['office', 'manager'],
  'POST /receipts': ['warehouse', 'manager'],
  'POST /receipts/{id}/reverse': ['warehouse', 'manager'],
  'POST /dispatch/confirm': ['warehouse', 'manager'],
  'POST /orders/{id}/restock': ['warehouse', 'manager'],
  'POST /orders/{id}/lost': ['manager'],
  'GET /labels': ['warehouse', 'office', 'manager'],
  'GET /scans/lookup': ROLES,
  'GET /orders': ['warehouse', 'office', 'manager'],
  'GET /orders/{id}': ['warehouse', 'office', 'manager'],
  'GET /connections': ['manager'],
  'POST /connections': ['manager'],
  'POST /connections/{id}/files': ['office', 'manager'],
  'POST /imports/products': ['office', 'manager'],
  'POST /imports/customers': ['office', 'manager'],
  'POST /imports/stock': ['manager'],
  'POST /imports/purchase-orders': ['office', 'manager'],
  'POST /imports/tracking-numbers': ['warehouse', 'office', 'manager'],
  'GET /exports/orders': ['warehouse', 'office', 'manager'],
  'GET /exports/customers': ['office', 'manager'],
  'GET /exports/invoice-lines': ['office', 'manager'],
  'GET /exports/returns': ['warehouse', 'manager'],
  'POST /orders/import': ['office', 'manager'],
  'POST /sku-mappings': ['office', 'manager'],
  'POST /orders': ['office', 'manager'],
  'POST /orders/{id}/confirm': ['office', 'manager'],
  'POST /orders/{id}/pack': ['warehouse', 'office', 'manager'],
  'POST /orders/{id}/label': ['warehouse', 'office', 'manager'],
  'POST /orders/{id}/cancel': ['office', 'manager'],
  'POST /orders/{id}/deliver': ['office', 'manager'],
  'GET /orders/{id}/proof': ['warehouse', 'office', 'manager'],
  'GET /routes/{id}': ['driver', 'manager'],
  'POST /routes': ['manager'],
  'POST /routes/{id}/optimize': ['manager'],
  'GET /unplanned-orders': ['manager'],
  'GET /unplanned-orders/markers': ['manager'],
  'PUT /orders/{id}/position': ['manager'],
  'PUT /estimate-settings': ['manager'],
  'POST /day-plans': ['manager'],
  'GET /map-settings': ROLES,
  'PATCH /routes/{id}': ['manager'],
  'POST /routes/{id}/publish': ['manager'],
  'POST /routes/{id}/start': ['driver', 'manager'],
  'POST /stops/{id}/remove': ['manager'],
  'POST /stops/{id}/checkin': ['driver', 'manager'],
  'POST /stops/{id}/signature': ['driver', 'manager'],
  'POST /stops/{id}/fail': ['driver', 'manager'],
  'PATCH /orders/{id}': ['office', 'manager'],
  'POST /orders/{id}/split': ['warehouse', 'office', 'manager'],
  'POST /orders/{id}/unpack': ['warehouse', 'office', 'manager'],
  'POST /orders/bulk-confirm': ['office', 'manager'],
  'POST /orders/bulk-pack': ['warehouse', 'office', 'manager'],
  'POST /orders/bulk-label': ['warehouse', 'office', 'manager'],
  'POST /orders/bulk-deliver': ['office', 'manager'],
};

function getDocumentedRoles({ description }) {
  return ROLES.filter((role) => description.includes(role));
}

test('only sign-in and the health check are public', () => {
  const publicOperations = operations.filter((operation) => operation.security.length === 0);
  expect(publicOperations.map((operation) => operation.label).sort()).toEqual(PUBLIC_OPERATIONS);
});

test('operation ids are unique', () => {
  expect(new Set(operations.map((operation) => operation.operationId)).size).toBe(operations.length);
});

test('the main routes permit the expected roles', () => {
  const rolesByOperation = Object.fromEntries(
    operations.map((operation) => [operation.label, getDocumentedRoles(operation)]),
  );
  expect(rolesByOperation).toMatchObject(expectedRolesByOperation);
});

// Sign-out ends the sessions that the other cases use, so it runs last.
const protectedOperations = operations
  .filter((operation) => !PUBLIC_OPERATIONS.includes(operation.label))
  .sort((left, right) => Number(left.operationId === 'signOut') - Number(right.operationId === 'signOut'));

test.each(protectedOperations)('$label needs a session and admits exactly its roles', async (operation) => {
  const path = operation.path.replace(/\{\w+\}/g, () => randomUUID());
  expect((await company.anonymous.sendRequest(operation.method, path)).status).toBe(401);

  const admittedRoles: string[] = [];
  for (const role of ROLES) {
    const { status } = await company[role].sendRequest(operation.method, path);
    expect([200, 403, 404, 409, 422]).toContain(status);
    if (status !== 403) admittedRoles.push(role);
  }
  expect(admittedRoles).toEqual(getDocumentedRoles(operation));
});
