import { migrateDatabase } from '@/server/db/migrate';

import { runDatabaseProgram } from './program';

await runDatabaseProgram(async (pool) => {
  await migrateDatabase(pool);
  console.log('The database schema is up to date.');
});
