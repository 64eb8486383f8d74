import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import type { Router } from './apiRouter';

/** Metro puts a content hash in the name of every file under these paths. */
const HASHED_FILE_PATH = /^\/(_expo\/static|assets)\//;

/** Serves the web build, and its `index.html` for every path that the app routes itself. */
export function createWebAppRouter(webDirectory: string): Router {
  const router: Router = new Hono();
  router.use(secureHeaders(), async (http, next) => {
    await next();
    const isImmutable = http.res.ok && HASHED_FILE_PATH.test(http.req.path);
    http.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  router.get(
    '*',
    serveStatic({ root: webDirectory, precompressed: true }),
    async (http, next) => (HASHED_FILE_PATH.test(http.req.path) ? http.notFound() : next()),
    serveStatic({ root: webDirectory, path: 'index.html' }),
  );
  return router;
}
