// Fills the empty database at `DATABASE_URL` with the sample company of `npm run dev`.
// It runs through `forkBundledScript`, because Playwright's loader cannot import the server's source.
import { seedDatabase } from '@/dev/seed/seedDatabase';
import { startMarketplaceStandIn } from '@/dev/standIns/marketplace';
import { createAdapters } from '@/server/adapters';
import { createApp } from '@/server/app';
import { serverConfigSchema } from '@/server/config';
import { createPool } from '@/server/db/pool';
import { createLogger } from '@/server/logger';

const config = serverConfigSchema.parse({
  DATABASE_URL: process.env.DATABASE_URL,
  SECRET_KEY: 'k'.repeat(32),
  OUTBOUND_ALLOWED_HOSTS: '127.0.0.1',
});
const logger = createLogger('error');
const adapters = createAdapters(config, new URL('./worker.js', import.meta.url));
const app = await createApp({ config, logger, pool: createPool(config, logger), adapters });
const marketplace = await startMarketplaceStandIn({ port: 0 });
await seedDatabase(app.context, { marketplace });
await app.close();
await marketplace.close();
