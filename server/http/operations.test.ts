import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createTestDatabase } from '@/tests/helpers/database';
import { createHttpClient } from '@/tests/helpers/httpClient';
import { createTestOrder, waitUntil } from '@/tests/helpers/records';
import { setUpTestCompany, startApiInstance } from '@/tests/helpers/server';

const METRICS_TOKEN = 'm'.repeat(32);

const company = await setUpTestCompany({ METRICS_TOKEN });
const { anonymous, manager, office, pool } = company;

test('metrics need their own token, and count requests by endpoint', async () => {
  for (const client of [anonymous, manager])
    expect((await client.sendRequest('GET', '/metrics')).status).toBe(401);
  await office.get('/orders');
  const metricsText = String(await createHttpClient(company, METRICS_TOKEN).get('/metrics'));
  expect(metricsText).toContain(
    'loadbay_request_duration_seconds_count{endpoint="listOrders",status="200"} 1',
  );
  expect(metricsText).toContain('loadbay_failed_jobs 0');
});

test.each([
  ['gzip, br', 'gzip'],
  ['identity', null],
])(
  'with Accept-Encoding %s, a large reply has Content-Encoding %s',
  async (acceptEncoding, expectedEncoding) => {
    const reply = await anonymous.sendRequest('GET', '/openapi.json', {
      headers: { 'accept-encoding': acceptEncoding },
    });
    expect(reply.headers.get('content-encoding')).toBe(expectedEncoding);
    expect(reply.body.openapi).toBe('3.1.0');
  },
);

test('generated files are rate-limited per user, and other requests are not', async () => {
  const labelPath = `/labels?orderIds=${(await createTestOrder(company, { status: 'labelled' })).id}`;
  await office.get(labelPath);
  await pool.query(`update rate_limits set points = 600 where key like 'file_request%'`);
  await expect(office.get(labelPath)).rejects.toMatchObject({ status: 429, code: 'throttled' });
  expect((await office.sendRequest('GET', '/orders')).status).toBe(200);
  expect((await manager.sendRequest('GET', labelPath)).status).toBe(200);
});

test.each([
  ['prune_sessions', 'sessions', '31 days'],
  ['prune_idempotency_keys', 'idempotency_keys', '91 days'],
])('%s deletes only the expired rows of %s', async (jobName, table, age) => {
  const client = await company.createUserClient('office', jobName);
  for (const { post } of [client, office])
    await post('/todos', { text: 'Refuel' }, { idempotencyKey: randomUUID() });
  await pool.query(`update ${table} set created_at = now() - $1::interval where user_id = $2`, [
    age,
    client.user.id,
  ]);

  await company.context.jobHandlers.get(jobName).run(company.context, {});
  const userIds = (await pool.query(`select user_id from ${table}`)).rows.map((row) => row.user_id);
  expect(userIds).toContain(office.user.id);
  expect(userIds).not.toContain(client.user.id);
});

async function findJob(key: string) {
  return (await pool.query('select locked_by, attempts from graphile_worker.jobs where key = $1', [key]))
    .rows[0];
}

test("a killed instance's job is run again, and a running instance's job stays locked", async () => {
  const lockHolder = await pool.connect();
  await lockHolder.query('begin; lock table known_devices');
  await pool.query(`
    select graphile_worker.add_job('prune_sessions', job_key => 'running');
    select graphile_worker.add_job('prune_idempotency_keys', job_key => 'abandoned');
    update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now() where key = 'abandoned'`);
  const poolId = await waitUntil(async () => (await findJob('running')).locked_by);

  await company.context.jobHandlers.get('unlock_abandoned_jobs').run(company.context, {});
  await waitUntil(async () => !(await findJob('abandoned')));
  const runningJob = await findJob('running');
  lockHolder.release(true);
  expect(runningJob).toEqual({ locked_by: poolId, attempts: 1 });
});

test('jobs resume after the connection is lost, twice, while a result is being stored', async () => {
  await pool.query(`
    create sequence completion_count;
    create function terminate_connection() returns trigger language plpgsql as $$ begin
      if nextval('completion_count') <= 2 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return old;
    end $$;
    create trigger terminate_connection before delete on graphile_worker._private_jobs
      for each row when (old.key = 'interrupted') execute function terminate_connection();
    select graphile_worker.add_job('prune_sessions', job_key => 'interrupted')`);
  await waitUntil(async () => !(await findJob('interrupted')));
  expect((await pool.query('select last_value from completion_count')).rows).toEqual([{ last_value: '3' }]);
});

test('shutdown waits for a request in progress', async () => {
  const { id } = await createTestOrder(company);
  const instance = await startApiInstance(company.databaseUrl);
  const lockHolder = await pool.connect();
  await lockHolder.query(`begin; select from orders where id = '${id}' for update`);
  const replyPromise = createHttpClient(instance, office.token).post(`/orders/${id}/confirm`);
  await waitUntil(
    async () =>
      (
        await pool.query(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        )
      ).rowCount,
  );

  const stopPromise = instance.stopInstance();
  await lockHolder.query('commit');
  lockHolder.release();
  expect(await replyPromise).toMatchObject({ status: 'confirmed' });
  await stopPromise;
});

test('instances that start together on an empty database all become healthy', async ({ onTestFinished }) => {
  const database = await createTestDatabase();
  onTestFinished(database.dropDatabase);
  for (const instance of await Promise.all(range(3).map(() => startApiInstance(database.url)))) {
    expect(await createHttpClient(instance).get('/health')).toEqual({ status: 'ok' });
    await instance.stopInstance();
  }
});
