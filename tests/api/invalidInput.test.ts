import { randomUUID } from 'node:crypto';

import { set } from 'es-toolkit/compat';
import { beforeEach, expect, test } from 'vitest';

import { createTestOrder } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

import { createSample, listFields } from './jsonSchemaSamples';
import { listOperations } from './operations';

const EXTREME_STRINGS = [
  '',
  'a\u0000b',
  '\ud800',
  `'";--\\%`,
  'é'.repeat(6_000),
  '0000-01-01',
  '0000-01-01T00:00:00Z',
];
const EXTREME_NUMBERS = [-1, 0, 1.5, 2 ** 31, 2 ** 53 - 1, 1e300];
const extremeValuesByType = {
  string: [...EXTREME_STRINGS, randomUUID()],
  integer: EXTREME_NUMBERS,
  number: EXTREME_NUMBERS,
  array: [[]],
};

const company = await setUpTestCompany();
const { manager, location } = company;
const operations = await listOperations(company);
const order = await createTestOrder(company);
const { productId } = order.lines[0];
const idsByField = {
  productId,
  orderId: order.id,
  customerId: order.customerId,
  locationId: location.id,
  fulfillmentLocationId: location.id,
  driverId: company.driver.user.id,
};
const idsByResource = {
  orders: order.id,
  products: productId,
  customers: order.customerId,
  locations: location.id,
};

// Together, the cases request more files than one user may in a minute.
beforeEach(() => company.pool.query('delete from rate_limits'));

function buildPath({ path, tags }) {
  return path.replace(/\{(\w+)\}/g, (_, name) => idsByField[name] ?? idsByResource[tags[0]] ?? randomUUID());
}

function getBodySchema(operation) {
  return operation.requestBody?.content['application/json']?.schema;
}

function listParameters(operation, parameterLocation: string) {
  return (operation.parameters ?? []).filter((parameter) => parameter.in === parameterLocation);
}

test.each(operations.filter(getBodySchema))(
  '$label names each mistyped field and survives extreme values',
  async (operation) => {
    const bodySchema = getBodySchema(operation);
    function sendField(path: string, value: unknown) {
      const body = set(createSample(bodySchema, idsByField), path, value);
      return manager.sendRequest(operation.method, buildPath(operation), { body });
    }

    expect((await manager.sendRequest(operation.method, buildPath(operation), { body: [] })).status).toBe(
      422,
    );
    for (const { path, type } of listFields(bodySchema).filter((field) => field.type)) {
      const { body: problem } = await sendField(path, type === 'object' ? 7 : {});
      expect(problem, path).toMatchObject({
        status: 422,
        errors: expect.arrayContaining([expect.objectContaining({ field: path })]),
      });

      for (const value of [null, ...(extremeValuesByType[type] ?? [])]) {
        const { status } = await sendField(path, value);
        expect(status, `${path} = ${JSON.stringify(value).slice(0, 40)}`).toBeLessThan(500);
      }
    }
  },
);

test.each(operations.filter((operation) => listParameters(operation, 'query').length > 0))(
  '$label survives extreme query values',
  async (operation) => {
    const parameters = listParameters(operation, 'query');
    const requiredQuery = Object.fromEntries(
      parameters
        .filter(({ required }) => required)
        .map(({ name, schema }) => [name, createSample(schema, idsByField, name)]),
    );
    for (const { name } of parameters) {
      for (const value of [...EXTREME_STRINGS, -1, 2 ** 53 - 1, 'WyJhIiwiYiJd']) {
        const query = new URLSearchParams({ ...requiredQuery, [name]: String(value).slice(0, 1_000) });
        const { status } = await manager.sendRequest(operation.method, `${buildPath(operation)}?${query}`);
        expect(status, `${name} = ${JSON.stringify(value).slice(0, 40)}`).toBeLessThan(500);
      }
    }
  },
);

test.each(operations.filter((operation) => operation.path.includes('{id}')))(
  '$label names a malformed id',
  async (operation) => {
    const { body } = await manager.sendRequest(
      operation.method,
      buildPath({ ...operation, path: operation.path.replace('{id}', '12') }),
    );
    expect(body).toMatchObject({ status: 422, errors: [{ field: 'id' }] });
  },
);

test('a body that is not JSON gets 422, and one over the size limit 413', async () => {
  const headers = { authorization: `Bearer ${manager.token}` };
  expect(
    (await fetch(`${company.apiUrl}/customers`, { method: 'POST', headers, body: '{"name":' })).status,
  ).toBe(422);
  await expect(manager.post('/customers', { name: 'a'.repeat(1_100_000) })).rejects.toMatchObject({
    status: 413,
  });
});

test('an unknown reference and a duplicate value each name their field', async () => {
  await expect(createTestOrder(company, { customerId: randomUUID() })).rejects.toMatchObject({
    status: 422,
    errors: [{ field: 'customerId' }],
  });
  const product = { sku: 'dup-1', name: 'Duplicate', unitPrice: '1', reorderPoint: 0 };
  await manager.post('/products', product);
  await expect(manager.post('/products', { ...product, sku: ' DUP-1 ' })).rejects.toMatchObject({
    status: 409,
    errors: [{ field: 'sku' }],
  });
});
