import { expect, onTestFinished, test } from 'vitest';

import { startDevServer } from '@/dev/server';
import { TEST_LOGIN_PASSWORD } from '@/dev/testLogins';
import { signInClient } from '@/tests/helpers/company';
import { createTestDatabase } from '@/tests/helpers/database';
import { getWorkerUrl } from '@/tests/helpers/runResources';

function signInManager({ origin }) {
  return signInClient({ apiUrl: `${origin}/api` }, 'manager', TEST_LOGIN_PASSWORD);
}

test(
  'after a restart, the seeded feed still has three orders of which one is imported',
  { timeout: 120_000 },
  async () => {
    const database = await createTestDatabase();
    onTestFinished(database.dropDatabase);
    const options = {
      databaseUrl: database.url,
      host: '127.0.0.1',
      apiPort: 0,
      webOrigins: ['http://localhost:3000'],
      workerUrl: await getWorkerUrl(),
    };
    const firstServer = await startDevServer({ ...options, marketplacePort: 0 });
    const { items } = await (await signInManager(firstServer)).get('/connections').finally(firstServer.close);

    const feed = items.find((connection) => connection.type === 'feed');
    const server = await startDevServer({ ...options, marketplacePort: Number(new URL(feed.url).port) });
    onTestFinished(server.close);
    expect(await (await signInManager(server)).post('/orders/import')).toMatchObject({
      importedCount: 2,
      skippedCount: 1,
      needsReviewCount: 0,
      errors: [],
    });
  },
);
