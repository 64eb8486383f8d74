import { once, withTimeout } from 'es-toolkit';

import { fontAssets } from '@/constants/fonts';

import { logError } from './logError';

const TIMEOUT_MS = 12_000;

function loadFont([family, url]: [string, unknown]): Promise<FontFace> {
  const fontFace = new FontFace(family, `url(${JSON.stringify(url)})`);
  document.fonts.add(fontFace);
  return fontFace.load();
}

/** Never rejects. Unlike expo-font, which polls with a timer, it resolves as soon as the fonts have loaded. */
export const loadFonts = once(() =>
  withTimeout(() => Promise.all(Object.entries(fontAssets).map(loadFont)), TIMEOUT_MS).catch(logError),
);
