import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expoCliPath, expoOfflineEnvironment } from '@/scripts/expoCli';
import { runProgram } from '@/server/cli/program';

import { ensureDatabase, getDevDatabaseUrl } from './database';
import { startDevServer } from './server';

const LOOPBACK_HOST = '127.0.0.1';
const WEB_PORT = 3000;
const API_PORT = 3001;
const MARKETPLACE_PORT = 3002;
const WOOCOMMERCE_PORT = 3003;

await runProgram(async () => {
  const databaseUrl = getDevDatabaseUrl();
  await ensureDatabase(databaseUrl);
  console.log('Migrating and seeding the database…');

  const host = process.env.HOST || LOOPBACK_HOST;
  const isLoopback = host === LOOPBACK_HOST;
  const webUrl = `http://localhost:${WEB_PORT}`;
  const hostWebUrl = `http://${host}:${WEB_PORT}`;
  const server = await startDevServer({
    databaseUrl,
    host,
    apiPort: API_PORT,
    marketplacePort: MARKETPLACE_PORT,
    wooCommercePort: WOOCOMMERCE_PORT,
    webOrigins: [webUrl, hostWebUrl],
  });

  const expoProcess = spawn(
    process.execPath,
    [
      '--dns-result-order=ipv4first',
      expoCliPath,
      'start',
      '--web',
      '--port',
      String(WEB_PORT),
      isLoopback ? '--localhost' : '--lan',
    ],
    {
      cwd: import.meta.dirname,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        ...expoOfflineEnvironment,
        ...(!isLoopback && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
        API_URL: `${server.origin}/api`,
        BROWSER: 'none',
        // EXPO_UNSTABLE_HEADLESS would skip the check of the web dependencies, and log a warning.
        EXPO_NO_WEB_SETUP: '0',
      },
    },
  );
  process.on('exit', () => expoProcess.kill());

  console.log(`
  Web app       ${webUrl}  (once Expo prints "Waiting on"; the first load takes about a minute)
  Test logins   ${server.origin}/dev  (the dev console)
  Phone         ${isLoopback ? "set HOST to this computer's network address" : `${hostWebUrl}  (in a development build)`}
  Ctrl-C stops everything.
`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), once(expoProcess, 'exit')]);
  expoProcess.kill();
  await server.close();
  process.exitCode = expoProcess.exitCode ?? 0;
});
