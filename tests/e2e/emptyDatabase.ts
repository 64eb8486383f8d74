import { runUserCommand } from '@/tests/helpers/accounts';
import { createTestDatabase } from '@/tests/helpers/database';
import { startProductionServer } from '@/tests/helpers/productionServer';

import { expect, test as baseTest } from './fixtures';

/** Replaces `company` with a new installation, whose only record is the manager from `user:create`. */
export const test = baseTest.extend({
  company: async ({ serverEnvironment }, use) => {
    const database = await createTestDatabase();
    const server = await startProductionServer(database.url, serverEnvironment);
    const command = 'user:create -- --username maya --name "Maya Okafor" --role manager';
    const managerPassword = await runUserCommand(command, database.url);
    await use({ origin: server.origin, managerPassword });
    await server.stopServer();
    await database.dropDatabase();
    expect(server.errorLogLines, 'errors in the server log').toEqual([]);
  },
});
