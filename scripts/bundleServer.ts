import { existsSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';

import { build, type Plugin } from 'esbuild';

import serverPackage from '@/server/package.json';

/**
 * The bundle cannot resolve a package that npm installed under `server/` because of a version conflict.
 * Loading the hundreds of modules of es-toolkit would delay each new worker thread.
 */
function isBundledPackage(packageName: string): boolean {
  return existsSync(`server/node_modules/${packageName}`) || packageName === 'es-toolkit';
}

export async function bundleServer(outputDirectory: string, plugins: Plugin[] = []): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: { main: 'server/main.ts', worker: 'server/workers/worker.ts' },
    outdir: outputDirectory,
    tsconfig: 'server/tsconfig.json',
    bundle: true,
    splitting: true,
    sourcemap: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    plugins,
    // pdfkit and argon2 load files relative to their own packages.
    external: Object.keys(serverPackage.dependencies).filter((name) => !isBundledPackage(name)),
  });
  await cp('server/db/migrations', `${outputDirectory}/migrations`, { recursive: true });
}
