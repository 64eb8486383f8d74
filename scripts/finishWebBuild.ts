import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { generateSW } from 'workbox-build';

const COMPRESSIBLE_FILE_NAME = /\.(css|html|js|ttf|wasm)$/;
/** Higher levels take many times as long for a few percent. */
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 7 } };

/** public/preload.js decodes the fonts that these links name. */
async function addFontPreloadLinks(webDirectory: string): Promise<void> {
  const links = (await readdir(webDirectory, { recursive: true }))
    .filter((name) => name.endsWith('.ttf'))
    .map((name) => `<link rel="preload" as="font" href="/${name.replaceAll(path.sep, '/')}" crossorigin />`);
  const pagePath = path.join(webDirectory, 'index.html');
  const html = await readFile(pagePath, 'utf8');
  await writeFile(pagePath, html.replace('</body>', `${links.join('\n')}\n</body>`));
}

async function writeServiceWorker(webDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(webDirectory, 'sw.js'),
    globDirectory: webDirectory,
    globPatterns: ['**/*'],
    // The default omits `assets/node_modules`, which holds the icon fonts and the barcode decoder.
    globIgnores: ['metadata.json', '**/*.map'],
    maximumFileSizeToCacheInBytes: 20 * 2 ** 20,
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`precache manifest is incomplete: ${warnings.join('; ')}`);
}

async function compressFile(filePath: string): Promise<void> {
  const bytes = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(zlib.brotliCompress)(bytes, BROTLI_OPTIONS));
  await writeFile(`${filePath}.gz`, await promisify(zlib.gzip)(bytes));
}

/** Adds font preloads, the service worker that precaches every file, and compressed copies for the server. */
export async function finishWebBuild(webDirectory: string): Promise<void> {
  await addFontPreloadLinks(webDirectory);
  await writeServiceWorker(webDirectory);
  const fileNames = await readdir(webDirectory, { recursive: true });
  await Promise.all(
    fileNames
      .filter((name) => COMPRESSIBLE_FILE_NAME.test(name))
      .map((name) => compressFile(path.join(webDirectory, name))),
  );
}
