import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import type { Router } from './apiRouter';

/** Metro puts a content hash in the name of every file under these paths. */
const HASHED_FILE_PATH = /^\/(_expo\/static|assets)\//;

const contentSecurityPolicy = {
  defaultSrc: ["'self'"],
  // The barcode decoder is WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web inserts its style sheet at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:', 'https://api.mapbox.com'],
  // Photos and PDFs are fetched with the session token, then shown or printed from memory.
  connectSrc: ["'self'", 'blob:', 'data:'],
  mediaSrc: ["'self'", 'blob:'],
  frameSrc: ['blob:'],
  objectSrc: ['blob:'],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

// Mapbox checks a URL-restricted token against the origin in `Referer`.
const referrerPolicy = 'strict-origin';

/** Serves the web build, and its `index.html` for every path that the app routes itself. */
export function createWebAppRouter(webDirectory: string): Router {
  const router: Router = new Hono();
  router.use(secureHeaders({ contentSecurityPolicy, referrerPolicy }), async (http, next) => {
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
