import type { Font } from 'fontkit';

import { findCjkFont } from './cjkFonts';
import { loadFont } from './fontFiles';

/** Text of one font and one direction. */
export interface TextRun {
  text: string;
  font: Font;
}

export const MISSING_GLYPH_MARKER = '□';

// Every document of a thread shares these objects, so that their layout tables are parsed once.
const regularFont = loadFont('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');
const boldFont = loadFont('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf');

/** The distance from the top of a line to its baseline, relative to the font size. */
export const ASCENT_RATIO = regularFont.ascent / regularFont.unitsPerEm;

function hasPrimaryGlyph(codePoint: number): boolean {
  return regularFont.hasGlyphForCodePoint(codePoint) && boldFont.hasGlyphForCodePoint(codePoint);
}

/** Removes invisible characters, and replaces each one that the fonts lack with `MISSING_GLYPH_MARKER`. */
export function convertToPrintableText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, (whitespace) => (/[\r\n]/.test(whitespace) ? '\n' : ' '))
    .trim()
    .replace(/[^\n -~]/gu, (character) => {
      const codePoint = character.codePointAt(0) ?? 0;
      return hasPrimaryGlyph(codePoint) || findCjkFont(codePoint) ? character : MISSING_GLYPH_MARKER;
    });
}

/** Splits printable `text` wherever the font changes. */
export function splitIntoFontRuns(text: string, isBold = false): TextRun[] {
  const primaryFont = isBold ? boldFont : regularFont;
  if (/^[ -~]+$/.test(text)) return [{ text, font: primaryFont }];
  const runs: TextRun[] = [];
  for (const character of text) {
    const codePoint = character.codePointAt(0) ?? 0;
    const font = hasPrimaryGlyph(codePoint) ? primaryFont : (findCjkFont(codePoint, text) ?? primaryFont);
    const lastRun = runs.at(-1);
    if (lastRun?.font === font) lastRun.text += character;
    else runs.push({ text: character, font });
  }
  return runs;
}
