import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createAdapters } from '@/server/adapters';
import { createApp } from '@/server/app';
import { readConfig, serverConfigSchema } from '@/server/config';
import { createPool } from '@/server/db/pool';
import type { Router } from '@/server/http/apiRouter';
import { startListener } from '@/server/http/listener';
import { createLogger } from '@/server/logger';
import { measureTraffic } from '@/server/modules/dashboard/traffic';
import { refreshWeather } from '@/server/modules/dashboard/weather';

import { createBarcodeSection } from './console/barcodeSection';
import { createFaultSection, createResetSection, loginSection } from './console/basicSections';
import { createLocationSection } from './console/locationSection';
import { createConsoleRouter } from './console/page';
import { createMarketplaceSection, createWooCommerceSection } from './console/shopSections';
import { createPushSection } from './console/pushSection';
import { createFaultMiddleware, type FaultState } from './faults';
import { fillStandInShops } from './seed/imports';
import { resetDatabase, seedDatabase } from './seed/seedDatabase';
import { startMarketplaceStandIn } from './standIns/marketplace';
import { startWooCommerceStandIn } from './standIns/wooCommerce';
import { startWeatherStandIn } from './standIns/weather';
import { sourceWorkerUrl } from './workerUrl';

interface DevServerOptions {
  databaseUrl: string;
  host: string;
  /** Port 0 selects a free port. */
  apiPort: number;
  marketplacePort: number;
  wooCommercePort?: number;
  /** The origins of Expo's web server. The console links to the first. */
  webOrigins: [string, ...string[]];
  workerUrl?: URL;
}

interface DevServer {
  origin: string;
  close: () => Promise<void>;
}

/** Starts the real API on a seeded database, with the stand-ins behind it and the dev console beside it. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const marketplace = await startMarketplaceStandIn({ port: options.marketplacePort });
  const shop = await startWooCommerceStandIn({ port: options.wooCommercePort });
  const weather = await startWeatherStandIn();
  const defaults = {
    DATABASE_URL: options.databaseUrl,
    SECRET_KEY: 'development-only-secret-key-00000',
    LOG_LEVEL: 'warn',
    WEATHER_URL: weather.url,
    OUTBOUND_ALLOWED_HOSTS: '127.0.0.1',
  };
  const config = { ...readConfig(serverConfigSchema, defaults), DATABASE_URL: options.databaseUrl };
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config, logger);
  const adapters = createAdapters(config, options.workerUrl ?? sourceWorkerUrl);
  const app = await createApp({ config, logger, pool, adapters });

  // The day's work cannot be added once the records that it uses were renamed or sold out.
  await seedDatabase(app.context, { marketplace }).catch((error: unknown) => {
    logger.error({ error }, 'seed failed; reset it in the dev console');
  });
  await fillStandInShops(app.context, marketplace, shop);
  await Promise.all([refreshWeather(app.context), measureTraffic(app.context)]);

  const faultState: FaultState = { mode: 'none', slowDelayMs: 4_000 };
  const locationSection = createLocationSection(pool);
  const pushSection = createPushSection(pool);
  const consoleSections = [
    loginSection,
    createMarketplaceSection(marketplace),
    createWooCommerceSection(shop),
    locationSection,
    pushSection,
    createFaultSection(faultState),
    createBarcodeSection(pool),
    createResetSection(() => resetDatabase(app.context, { marketplace })),
  ];

  const router: Router = new Hono();
  router.use(cors({ origin: options.webOrigins, exposeHeaders: ['*'], maxAge: 600 }));
  router.get('/dev/location', (http) => http.json({ override: locationSection.getOverride() }));
  router.get('/dev/push', pushSection.acceptSocket);
  router.route('/dev', createConsoleRouter(options.webOrigins[0], consoleSections));
  router.use('/api/*', createFaultMiddleware(faultState));
  router.route('/', app.router);
  const listener = await startListener(router, options.host, options.apiPort);

  return {
    origin: `http://${options.host}:${listener.port}`,
    close: async () => {
      await listener.close();
      await app.close();
      await marketplace.close();
      await weather.close();
      await shop.close();
    },
  };
}
