import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create as createFont, type Font } from 'fontkit';

export function readPackageFile(specifier: string): Buffer {
  return readFileSync(createRequire(import.meta.url).resolve(specifier));
}

export function loadFont(specifier: string): Font {
  const font = createFont(readPackageFile(specifier));
  if (!('layout' in font)) throw new Error(`${specifier} is a font collection`);
  return font;
}
