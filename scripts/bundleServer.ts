import { existsSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';

import { build, type Plugin } from 'esbuild';

import serverPackage from '@/server/package.json';

/**
 * Loading these packages' hundreds of modules one by one would delay the start of the server and of each worker
 * thread. Their extensions are bundled too, so that they use the same copy.
 */
const BUNDLED_PACKAGES = [
  '@asteasolutions/zod-to-openapi',
  '@hono/node-server',
  'drizzle-orm',
  'es-toolkit',
  'hono',
  'jsbarcode',
  'uuid',
  'zod',
];

/** The bundle cannot resolve a package that npm installed under `server/` because of a version conflict. */
function isBundledPackage(packageName: string): boolean {
  return BUNDLED_PACKAGES.includes(packageName) || existsSync(`server/node_modules/${packageName}`);
}

export async function bundleServer(
  outputDirectory: string,
  plugins: Plugin[] = [],
  extraEntryPoints: Record<string, string> = {},
): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: {
      main: 'server/main.ts',
      startServer: 'server/startServer.ts',
      worker: 'server/workers/worker.ts',
      ...extraEntryPoints,
    },
    outdir: outputDirectory,
    tsconfig: 'server/tsconfig.json',
    bundle: true,
    splitting: true,
    sourcemap: true,
    platform: 'node',
    mainFields: ['module', 'main'],
    target: 'node20',
    format: 'esm',
    plugins,
    // pdfkit and argon2 load files relative to their own packages.
    external: Object.keys(serverPackage.dependencies).filter((name) => !isBundledPackage(name)),
  });
  await cp('server/db/migrations', `${outputDirectory}/migrations`, { recursive: true });
}
