import { verifyInvariants } from '@/server/db/invariants';
import { createDatabase } from '@/server/db/pool';
import { invariants } from '@/server/modules';

import { runDatabaseProgram } from './program';

await runDatabaseProgram(async (pool) => {
  for (const { description, records } of await verifyInvariants(createDatabase(pool), invariants)) {
    if (records.length === 0) {
      console.log(`ok    ${description}`);
    } else {
      console.log(`FAIL  ${description}: ${records.join(', ')}`);
      process.exitCode = 1;
    }
  }
});
