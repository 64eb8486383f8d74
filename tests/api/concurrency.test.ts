import { limitAsync, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { verifyInvariants } from '@/server/db/invariants';
import { invariants } from '@/server/modules';
import { TEST_WAREHOUSE } from '@/tests/helpers/company';
import { createTestCustomer, createTestProduct } from '@/tests/helpers/records';
import { setUpTestCompany } from '@/tests/helpers/server';

import { createRandomOperations } from './randomOperations';

const SEED = Number(process.env.PROPERTY_SEED ?? 20_270_107);
const CONCURRENCY = 8;
const MIN_ROUND_COUNT = 4;
const MAX_ROUND_COUNT = 30;

/** These take an order forward. They are chosen more often, so that orders reach the later statuses. */
const FREQUENT_OPERATIONS = [
  'createOrder',
  'confirmOrder',
  'createPickList',
  'packOrder',
  'labelOrders',
  'dispatchOrder',
  'createRoute',
  'checkInStop',
  'signStop',
];

const company = await setUpTestCompany();
const store = await company.manager.post('/locations', { ...TEST_WAREHOUSE, name: 'Store', type: 'store' });
const products = await Promise.all(
  range(3).map(() => createTestProduct(company, { onHand: 12, reorderPoint: 5 })),
);
const operations = createRandomOperations(company, {
  productIds: products.map((product) => product.id),
  locationIds: [company.location.id, store.id],
  customerId: (await createTestCustomer(company)).id,
});

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(operations).map((name) => ({
      arbitrary: fc.constant(name),
      weight: FREQUENT_OPERATIONS.includes(name) ? 4 : 1,
    })),
  ),
  inputs: fc.array(fc.nat(999), { minLength: 3, maxLength: 3 }),
});

test(
  'random concurrent operations cause no deadlock, no 500 and no broken invariant',
  { timeout: 240_000 },
  async () => {
    const uncoveredOperations = new Set(Object.keys(operations));
    const runStep = limitAsync(async ({ name, inputs }) => {
      const reply = await operations[name](inputs);
      if (!reply) return;
      // A deadlock is not retried, so it would be a 500 here.
      expect(reply.status, `${name}: ${reply.body.detail}`).toBeOneOf([200, 404, 409, 422]);
      if (reply.status === 200) uncoveredOperations.delete(name);
    }, CONCURRENCY);

    // Which operations find a target depends on timing, so rounds continue until each has succeeded.
    const roundArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 250, maxLength: 250 }));
    for (const [roundIndex, steps] of fc
      .sample(roundArbitrary, { seed: SEED, numRuns: MAX_ROUND_COUNT })
      .entries()) {
      if (roundIndex >= MIN_ROUND_COUNT && uncoveredOperations.size === 0) break;
      await Promise.all(steps.map(runStep));
      const results = await verifyInvariants(company.context.db, invariants);
      expect(results.filter((result) => result.records.length > 0)).toEqual([]);
    }

    expect([...uncoveredOperations]).toEqual([]);
    const failedJobs = await company.pool.query(
      'select task_identifier from graphile_worker.jobs where last_error is not null',
    );
    expect(failedJobs.rows).toEqual([]);
  },
);
