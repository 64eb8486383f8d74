import { once } from 'node:events';

import { startDevServer } from '@/dev/server';

const server = await startDevServer({
  databaseUrl: process.env.DATABASE_URL,
  host: '127.0.0.1',
  apiPort: 0,
  marketplacePort: 0,
  webOrigins: ['http://localhost:3000'],
  workerUrl: new URL('./worker.js', import.meta.url),
});
process.send(`${server.origin}/api`);
await once(process, 'disconnect');
await server.close();
