import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { intersection, mapValues } from 'es-toolkit';
import { create as createFont } from 'fontkit';

const FONT_NAMES = { regular: 'DejaVuSans', bold: 'DejaVuSans-Bold' };

export const fontFiles = mapValues(FONT_NAMES, (fontName) =>
  readFileSync(createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${fontName}.ttf`)),
);

function getCodePoints(weight: keyof typeof FONT_NAMES): number[] {
  const font = createFont(fontFiles[weight]);
  return 'characterSet' in font ? font.characterSet : [];
}

const printableCodePoints = new Set(intersection(getCodePoints('regular'), getCodePoints('bold')));

export const MISSING_GLYPH_MARKER = '□';

/** Removes invisible characters, and replaces each one that the fonts lack with `MISSING_GLYPH_MARKER`. */
export function convertToPrintableText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, (whitespace) => (/[\r\n]/.test(whitespace) ? '\n' : ' '))
    .trim()
    .replace(/[^\n -~]/gu, (character) =>
      printableCodePoints.has(character.codePointAt(0) ?? 0) ? character : MISSING_GLYPH_MARKER,
    );
}
