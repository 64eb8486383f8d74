import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { memoize } from 'es-toolkit';
import { create as createFont, type Font } from 'fontkit';

const require = createRequire(import.meta.url);

/** Noto Sans Medium also serves as bold, because heavier strokes of Han characters merge at 203 dpi. */
const FONT_PATHS = {
  regular: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
  bold: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
  chinese: join(require.resolve('@embedpdf/fonts-sc'), '../../fonts/NotoSansHans-Medium.otf'),
  japanese: join(require.resolve('@embedpdf/fonts-jp'), '../../fonts/NotoSansJP-Medium.otf'),
  korean: join(require.resolve('@embedpdf/fonts-kr'), '../../fonts/NotoSansKR-Medium.otf'),
};

export type FontName = keyof typeof FONT_PATHS;

/** Reads a font on first use. A thread's documents share it, so that its layout tables are parsed once. */
export const loadFont = memoize((name: FontName): Font => {
  const font = createFont(readFileSync(FONT_PATHS[name]));
  if (!('layout' in font)) throw new Error(`${FONT_PATHS[name]} is a font collection`);
  return font;
});
