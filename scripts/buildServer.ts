import { cp, rm } from 'node:fs/promises';

import { build } from 'esbuild';

const outputDirectory = 'dist/server';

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
  // pdfkit and argon2 load files relative to their own packages.
  packages: 'external',
});
await cp('server/db/migrations', `${outputDirectory}/migrations`, { recursive: true });
