import { createRequire } from 'node:module';

import { decodeBarcodes } from './pdf';

// Vitest would transform the package's 8 MB ES module on every run.
const { ready } = createRequire(import.meta.url)('zpl-renderer-js');

/** Returns a PNG per label of `zplBytes`, drawn by an independent ZPL interpreter at one pixel per dot. */
async function rasterizeZplLabels(zplBytes) {
  const zpl = Buffer.from(zplBytes).toString();
  const [, width, height] = zpl.match(/\^PW(\d+)\^LL(\d+)/);
  const dotsPerMm = 8;
  const { api } = await ready;
  const images = await api.zplToBase64MultipleAsync(zpl, width / dotsPerMm, height / dotsPerMm, dotsPerMm);
  return images.map((image) => Buffer.from(image, 'base64'));
}

/** Returns the barcodes of each label as `{ format, text }`. */
export async function decodeZplBarcodes(zplBytes) {
  return Promise.all((await rasterizeZplLabels(zplBytes)).map(decodeBarcodes));
}
