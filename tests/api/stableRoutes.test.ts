import { difference } from 'es-toolkit';
import { expect, test } from 'vitest';

import { setUpTestCompany } from '@/tests/helpers/server';

import { listOperations } from './operations';

const LIST_FIELDS = 'search? pageSize? cursor?';

/** The routes and request fields that scripts rely on. `?` marks a field that must stay optional. */
const fieldsByOperation = {
  'GET /health': '',
  'POST /auth/login': 'username password code?',
  'GET /users': LIST_FIELDS,
  'POST /users': 'username password name role homeLocationId',
  'PATCH /users/{id}': 'active?',
  'POST /locations': 'name address lat lng type',
  'POST /products': 'sku name unitPrice reorderPoint barcode?',
  'GET /products/{id}': '',
  'GET /products/lookup': 'code',
  'PUT /products/{id}/locations/{locationId}': 'reorderPoint? binCode?',
  'GET /inventory': `${LIST_FIELDS} isLowStock? locationId?`,
  'POST /stock/counts': 'locationId lines occurredAt?',
  'GET /customers': LIST_FIELDS,
  'POST /customers': 'name email? phone? defaultAddress',
  'POST /orders': 'customerId channel fulfillmentMethod fulfillmentLocationId shipAddress lat? lng? lines',
  'GET /orders': `${LIST_FIELDS} channel? status? createdFrom? createdTo?`,
  'GET /orders/{id}': '',
  'POST /orders/{id}/confirm': 'allowBackorder?',
  'POST /orders/{id}/pack': 'boxCount?',
  'POST /orders/{id}/label': 'trackingNo?',
  'POST /orders/{id}/cancel': 'reason',
  'POST /orders/{id}/deliver': '',
  'POST /connections': 'code name type channel fulfillmentMethod fulfillmentLocationId url? credentials?',
  'POST /orders/import': '',
  'POST /connections/{id}/files': 'file',
  'POST /imports/products': 'file dryRun?',
  'POST /imports/customers': 'file dryRun?',
  'POST /imports/stock': 'file dryRun?',
  'POST /imports/purchase-orders': 'file dryRun?',
  'POST /dispatch/confirm': 'orderId boxMarks trackingNo occurredAt?',
  'POST /pick-lists': 'locationId orderIds',
  'POST /purchase-orders': 'supplier locationId expectedDate lines',
  'POST /receipts': 'poId locationId lines confirmOverReceipt? occurredAt?',
  'POST /returns': 'orderId reason lines',
  'POST /returns/{id}/checkin': 'locationId occurredAt?',
  'POST /routes': 'date locationId driverId orderIds',
  'POST /routes/{id}/optimize': '',
  'POST /routes/{id}/publish': '',
  'POST /routes/{id}/start': 'occurredAt?',
  'POST /stops/{id}/checkin': 'lat? lng? accuracyM? note? occurredAt?',
  'POST /stops/{id}/signature': 'recipientName svgPath occurredAt?',
  'POST /stops/{id}/fail': 'reason occurredAt?',
  'GET /dashboard': '',
  'GET /todos': '',
  'POST /todos': 'id? text',
  'PATCH /todos/{id}': 'done',
  'DELETE /todos/{id}': '',
  'POST /devices': 'token platform',
  'GET /notifications': LIST_FIELDS,
  'GET /incidents': LIST_FIELDS,
};

const operations = await listOperations(await setUpTestCompany());

test.each(Object.entries(fieldsByOperation))(
  '%s accepts "%s" and requires nothing else',
  (label, fieldList) => {
    const { parameters = [], requestBody } = operations.find((operation) => operation.label === label);
    const queryParameters = parameters.filter((parameter) => parameter.in === 'query');
    const { properties = {}, required = [] } = Object.values(requestBody?.content ?? {})[0]?.schema ?? {};
    const acceptedFields = [...queryParameters.map(({ name }) => name), ...Object.keys(properties)];
    const requiredFields = [
      ...queryParameters.flatMap((parameter) => (parameter.required ? parameter.name : [])),
      ...required,
    ];

    expect(difference(fieldList.match(/\w+/g) ?? [], acceptedFields)).toEqual([]);
    expect(difference(requiredFields, fieldList.split(' '))).toEqual([]);
  },
);

test('no route deletes an operational record', () => {
  const deletablePaths = operations.flatMap(({ method, path }) => (method === 'DELETE' ? path : []));
  expect(deletablePaths.sort()).toEqual(['/products/{id}/image', '/sku-mappings/{id}', '/todos/{id}']);
});
