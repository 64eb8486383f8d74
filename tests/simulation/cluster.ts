import { pull, range } from 'es-toolkit';
import pg from 'pg';

import { createTestDatabase } from '../helpers/database';
import { NODE_ARGUMENTS } from '../helpers/nodeArguments';
import { startProductionServer } from '../helpers/productionServer';

const INSTANCE_COUNT = 2;
const APPLICATION_NAME = 'loadbay_simulation';

type Instance = Awaited<ReturnType<typeof startProductionServer>>;

/** A temporary database, and API instances on it that run as child processes. */
export async function createCluster(buildDirectory: string) {
  const database = await createTestDatabase();
  const pool = new pg.Pool({ connectionString: database.url, application_name: APPLICATION_NAME, max: 2 });
  const instances: Instance[] = [];
  const errorLogs: string[][] = [];
  const failures: string[] = [];
  let restart = Promise.resolve();
  // `pool.end` resolves before its connections have closed, so dropping the database can terminate one.
  pool.on('error', (error) => pool.ending || failures.push(String(error)));

  async function startInstance() {
    const instance = await startProductionServer(database.url, {}, buildDirectory, NODE_ARGUMENTS);
    instances.push(instance);
    errorLogs.push(instance.errorLogLines);
    void instance.exitPromise.then(([exitCode]) => {
      if (instances.includes(instance)) failures.push(`an API instance crashed with exitCode ${exitCode}`);
    });
  }

  return {
    pool,
    instances,
    failures,
    startInstances: () => Promise.all(range(INSTANCE_COUNT).map(startInstance)),
    isRestarting: () => instances.length < INSTANCE_COUNT,
    findErrorLog: (requestId: string) => errorLogs.flat().find((line) => line.includes(requestId)),
    killInstance(instance: Instance) {
      pull(instances, [instance]);
      restart = instance
        .stopServer('SIGKILL')
        .then(startInstance)
        .catch((error) => void failures.push(`restart failed: ${error}`));
    },
    terminateConnections: () =>
      pool.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and usename = current_user and application_name <> $1`,
        [APPLICATION_NAME],
      ),
    expireSessions: (userId: string) =>
      pool.query(`update sessions set created_at = now() - interval '1 year' where user_id = $1`, [userId]),
    async stopCluster() {
      await restart;
      await Promise.all(instances.splice(0).map((instance) => instance.stopServer()));
      await pool.end();
      await database.dropDatabase();
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof createCluster>>;
