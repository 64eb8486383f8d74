import type { Font } from 'fontkit';

import { type FontName, loadFont } from './fontFiles';
import { addSimpleLayout } from './simpleLayout';

/** Text of one font and one direction. */
export interface TextRun {
  text: string;
  font: Font;
}

export const MISSING_GLYPH_MARKER = '□';

const CJK_FONT_NAMES = ['chinese', 'japanese', 'korean'] as const;

const regularFont = addSimpleLayout(loadFont('regular'));
const boldFont = addSimpleLayout(loadFont('bold'));

/** The distance from the top of a line to its baseline, relative to the font size. */
export const ASCENT_RATIO = regularFont.ascent / regularFont.unitsPerEm;

function hasPrimaryGlyph(codePoint: number): boolean {
  return regularFont.hasGlyphForCodePoint(codePoint) && boldFont.hasGlyphForCodePoint(codePoint);
}

/** Han characters have regional forms; kana or Hangul in `text` identifies the language. */
function selectCjkFontName(text: string): FontName {
  if (/[\p{Script=Hiragana}\p{Script=Katakana}]/u.test(text)) return 'japanese';
  return /\p{Script=Hangul}/u.test(text) ? 'korean' : 'chinese';
}

function findCjkFont(codePoint: number, preferredName: FontName): Font | undefined {
  const fontName = [preferredName, ...CJK_FONT_NAMES].find((name) =>
    loadFont(name).hasGlyphForCodePoint(codePoint),
  );
  return fontName && loadFont(fontName);
}

/** Removes invisible characters, and replaces each one that the fonts lack with `MISSING_GLYPH_MARKER`. */
export function convertToPrintableText(text: string): string {
  if (/^[!-~]+(?:[ \n][!-~]+)*$/.test(text)) return text;
  const cjkFontName = selectCjkFontName(text);
  return text
    .normalize('NFC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, (whitespace) => (/[\r\n]/.test(whitespace) ? '\n' : ' '))
    .trim()
    .replace(/[^\n -~]/gu, (character) => {
      const codePoint = character.codePointAt(0) ?? 0;
      const hasGlyph = hasPrimaryGlyph(codePoint) || findCjkFont(codePoint, cjkFontName);
      return hasGlyph ? character : MISSING_GLYPH_MARKER;
    });
}

/** Splits printable `text` wherever the font changes. */
export function splitIntoFontRuns(text: string, isBold = false): TextRun[] {
  const primaryFont = isBold ? boldFont : regularFont;
  if (/^[ -~]+$/.test(text)) return [{ text, font: primaryFont }];
  const cjkFontName = selectCjkFontName(text);
  const runs: TextRun[] = [];
  for (const character of text) {
    const codePoint = character.codePointAt(0) ?? 0;
    const font = hasPrimaryGlyph(codePoint)
      ? primaryFont
      : (findCjkFont(codePoint, cjkFontName) ?? primaryFont);
    const lastRun = runs.at(-1);
    if (lastRun?.font === font) lastRun.text += character;
    else runs.push({ text: character, font });
  }
  return runs;
}
