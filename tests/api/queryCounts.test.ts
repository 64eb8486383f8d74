import { sumBy } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { hasArrayField, isBulkWrite, readEndpoints, writeEndpoints } from '@/bench/api/routes/endpoints';
import { createReadRequest } from '@/bench/api/routes/readCases';
import { createSampler } from '@/bench/api/routes/recordSamples';
import { writeCases } from '@/bench/api/routes/writes';
import { createFixtures } from '@/bench/api/routes/writes/fixtures';
import { sendWrite } from '@/bench/api/routes/writes/requests';
import { createDatasetSize, loadDataset } from '@/bench/dataset';
import { verifyInvariants } from '@/server/db/invariants';
import { invariants } from '@/server/modules';
import { createTestCompany, signInTestCompany } from '@/tests/helpers/company';
import { createTestDatabase } from '@/tests/helpers/database';
import { getTestDate } from '@/tests/helpers/deliveries';
import { createHttpClient } from '@/tests/helpers/httpClient';
import { STAND_IN_ENVIRONMENT } from '@/tests/helpers/imports';
import { startQueryCounter } from '@/tests/helpers/queryCounter';
import { startApiInstance } from '@/tests/helpers/server';

import { listOperations } from './operations';

const SMALL_ROW_COUNT = 2;
const LARGE_ROW_COUNT = 5;

const database = await createTestDatabase();
// The load alters every table, so no instance runs meanwhile.
const firstInstance = await startApiInstance(database.url);
await loadDataset(
  await createTestCompany(firstInstance, firstInstance.context.pool).finally(firstInstance.stopInstance),
  { ...createDatasetSize(2_000), locationCount: 3, openOrderCount: 200 },
);
const { context, stopInstance, ...target } = await startApiInstance(database.url, STAND_IN_ENVIRONMENT);
const company = await signInTestCompany(target, context.pool);
const fixtures = await createFixtures(company, LARGE_ROW_COUNT);
await company.pool.query('update incidents set closed_at = null');
await company.manager.get(`/reports/orders?from=${getTestDate()}&to=${getTestDate()}`);
const counter = await startQueryCounter(context);

afterAll(async () => {
  await counter.stopCounter();
  await stopInstance();
  await database.dropDatabase();
});

function countRows(reply: object): number {
  return sumBy(Object.values(reply).filter(Array.isArray), (rows) => rows.length);
}

/** The expected counts are in the snapshot file. After an intended change, run this file with `--update`. */
function expectConstantCount(smallCaseStatements, largeCaseStatements) {
  const listing = largeCaseStatements.map(({ text }) => text.trim().slice(0, 80)).join('\n');
  expect(largeCaseStatements.length, listing).toBe(smallCaseStatements.length);
  expect(largeCaseStatements.length).toMatchSnapshot();
}

async function recordRead(endpoint, rowCount: number) {
  const { role, path } = await createReadRequest(
    endpoint,
    createSampler(company.pool, 1),
    { pageSize: rowCount },
    rowCount,
  );
  return counter.recordStatements(() => createHttpClient(counter, company[role].token).get(path));
}

test('the generated company passes db:verify', async () => {
  const results = await verifyInvariants(context.db, invariants);
  expect(results.filter(({ records }) => records.length > 0)).toEqual([]);
});

test('the benchmark has a request for every operation of the OpenAPI document', async () => {
  const sampler = createSampler(company.pool, 1);
  const readNames = await Promise.all(
    readEndpoints.map((endpoint) => createReadRequest(endpoint, sampler).then(() => endpoint.name)),
  );
  const operationNames = (await listOperations(company)).map((operation) => operation.operationId);
  expect([...readNames, ...Object.keys(writeCases)].sort()).toEqual(operationNames.sort());
});

describe('list', () => {
  const listEndpoints = readEndpoints.filter(
    ({ name, response, query }) =>
      // It lists no records, and only its first request in a quarter hour reads the time zones.
      name !== 'getCompanyOptions' &&
      (hasArrayField(response, 'output') || response.contentType === 'text/csv' || hasArrayField(query)),
  );
  test.for(listEndpoints.map((endpoint) => [endpoint.name, endpoint]))('%s', async ([, endpoint]) => {
    const smallCase = await recordRead(endpoint, 1);
    const largeCase = await recordRead(endpoint, 20);
    if (endpoint.query?.shape.cursor)
      expect(countRows(largeCase.reply)).toBeGreaterThan(countRows(smallCase.reply));
    expectConstantCount(smallCase.statements, largeCase.statements);
  });
});

describe('bulk', () => {
  async function recordWrite(name: string, rowCount: number) {
    const input = await writeCases[name](fixtures, rowCount);
    const target = { ...counter, manager: company.manager };
    return (
      await counter.recordStatements(() => sendWrite(target, name, input)).finally(fixtures.runCleanups)
    ).statements;
  }

  // The first file of a format also creates its connection.
  beforeAll(async () => void (await recordWrite('importOrderFileByFormat', 1)));

  test.for(writeEndpoints.filter(isBulkWrite).map(({ name }) => name))('%s', async (name) => {
    expectConstantCount(await recordWrite(name, SMALL_ROW_COUNT), await recordWrite(name, LARGE_ROW_COUNT));
  });
});
