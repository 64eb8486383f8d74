import { cp, rm } from 'node:fs/promises';

import { build, type Plugin } from 'esbuild';

import serverPackage from '@/server/package.json';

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
    // es-toolkit alone is bundled: loading its hundreds of modules would delay each new worker thread.
    external: Object.keys(serverPackage.dependencies).filter((name) => name !== 'es-toolkit'),
  });
  await cp('server/db/migrations', `${outputDirectory}/migrations`, { recursive: true });
}
