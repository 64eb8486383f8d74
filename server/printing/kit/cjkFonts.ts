import { memoize, range } from 'es-toolkit';
import type { Font } from 'fontkit';

import { loadFont, readPackageFile } from './fontFiles';

/** Simplified Chinese, Traditional Chinese, Japanese and Korean, in fallback order. */
const REGIONS = ['sc', 'tc', 'jp', 'kr'] as const;
type Region = (typeof REGIONS)[number];

/** Also used for bold text: heavier strokes merge at 203 dpi. */
const FONT_WEIGHT = 500;

/** Maps each code point to one of the font's subset files, which hold a few hundred glyphs each. */
const loadSubsetIndex = memoize((region: Region): Map<number, string> => {
  const json = readPackageFile(`@fontsource-variable/noto-sans-${region}/unicode.json`).toString();
  return new Map(
    Object.entries(JSON.parse(json) as Record<string, string>).flatMap(([subsetName, unicodeRanges]) => {
      const fileName = `noto-sans-${region}-${subsetName.replace(/[[\]]/g, '')}-wght-normal.woff2`;
      const specifier = `@fontsource-variable/noto-sans-${region}/files/${fileName}`;
      return [...unicodeRanges.matchAll(/U\+(\w+)(?:-(\w+))?/g)]
        .flatMap(([, first = '', last = first]) => range(parseInt(first, 16), parseInt(last, 16) + 1))
        .map((codePoint) => [codePoint, specifier] as const);
    }),
  );
});

const loadSubset = memoize((specifier: string) => loadFont(specifier).getVariation({ wght: FONT_WEIGHT }));

/** Han characters have regional forms; kana or Hangul in `line` identifies the language. */
function detectRegion(line: string): Region {
  if (/[\p{Script=Hiragana}\p{Script=Katakana}]/u.test(line)) return 'jp';
  return /\p{Script=Hangul}/u.test(line) ? 'kr' : 'sc';
}

/** Returns the Noto Sans subset with a glyph for `codePoint`, which occurs in `line`. Loads it on first use. */
export function findCjkFont(codePoint: number, line = ''): Font | undefined {
  for (const region of [detectRegion(line), ...REGIONS]) {
    const specifier = loadSubsetIndex(region).get(codePoint);
    const font = specifier === undefined ? undefined : loadSubset(specifier);
    if (font?.hasGlyphForCodePoint(codePoint)) return font;
  }
  return undefined;
}
