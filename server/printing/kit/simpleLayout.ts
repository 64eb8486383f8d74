import { memoize, sumBy } from 'es-toolkit';
import type { Font, GlyphRun } from 'fontkit';

type TextLayout = Pick<GlyphRun, 'glyphs' | 'positions' | 'advanceWidth'>;

/** Latin, Greek, Cyrillic and common punctuation, without combining marks: one glyph per character. */
const SIMPLE_TEXT_PATTERN = /^[ -\u024f\u0370-\u0482\u2010-\u2027€]*$/;

class SimpleLayout implements TextLayout {
  readonly positions: GlyphRun['positions'];

  constructor(readonly glyphs: GlyphRun['glyphs']) {
    this.positions = glyphs.map((glyph) => ({
      xAdvance: glyph.advanceWidth,
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    }));
  }

  /** Computed on access, as in `GlyphRun`, because pdfkit scales `positions` in place. */
  get advanceWidth(): number {
    return sumBy(this.positions, (position) => position.xAdvance);
  }
}

/** Returns `font` with a `layout` that skips OpenType shaping, and so kerning, for text that needs none. */
export function addSimpleLayout(font: Font): Font {
  const getGlyph = memoize((character: string) => font.glyphForCodePoint(character.charCodeAt(0)));

  function layOutText(text: string): TextLayout {
    if (!SIMPLE_TEXT_PATTERN.test(text)) return font.layout(text);
    const glyphs = Array.from(text, (character) => getGlyph(character));
    return new SimpleLayout(glyphs);
  }

  return Object.assign(Object.create(font) as Font, { layout: layOutText });
}
