import { memoize, sumBy, zip } from 'es-toolkit';
import type { Font, Glyph, GlyphRun } from 'fontkit';

import { type Canvas, POINTS_PER_INCH, type Rectangle } from '../kit/canvas';
import type { TextRun } from '../kit/fonts';
import { type Bitmap, createBitmap, fillSpan } from './bitmap';
import { rasterizeOutline } from './rasterizeOutline';

export interface BitmapCanvas extends Canvas {
  /** Returns the current page. */
  getBitmap: () => Bitmap;
}

/**
 * Draws into a 1-bit image at the printer's resolution. ZPL's text fields are not used, because a printer
 * silently omits the characters that its resident fonts lack, and those fonts differ between models.
 */
export function createBitmapCanvas(dpi: number): BitmapCanvas {
  const dotSize = POINTS_PER_INCH / dpi;
  const getShaper = memoize((font: Font) => memoize((word: string) => font.layout(word)));
  const getRasterizer = memoize((glyph: Glyph) =>
    memoize((scale: number) => rasterizeOutline(glyph.path.commands, scale)),
  );
  let page = { width: 0, height: 0 };
  let bitmap = createBitmap(0, 0);

  function roundToDots(length: number): number {
    return Math.round(length / dotSize);
  }

  function shapeWords({ text, font }: TextRun): GlyphRun[] {
    return text.split(/(?<= )/).map((word) => getShaper(font)(word));
  }

  function fillRectangle({ x, y, width, height }: Rectangle): void {
    const [startX, endX, endY] = [roundToDots(x), roundToDots(x + width), roundToDots(y + height)];
    for (let row = roundToDots(y); row < endY; row += 1) fillSpan(bitmap, { y: row, startX, endX }, true);
  }

  return {
    dotSize,
    getPage: () => page,
    getBitmap: () => bitmap,
    addPage({ width, height }) {
      page = { width, height };
      bitmap = createBitmap(roundToDots(width), roundToDots(height));
    },
    measureRun: (run, fontSize) =>
      (sumBy(shapeWords(run), (word) => word.advanceWidth) * fontSize) / run.font.unitsPerEm,
    drawRun(run, fontSize, origin, color) {
      const unitSize = fontSize / run.font.unitsPerEm;
      let penX = origin.x;
      for (const word of shapeWords(run)) {
        for (const [glyph, { xOffset, yOffset, xAdvance }] of zip(word.glyphs, word.positions)) {
          const x = roundToDots(penX + xOffset * unitSize);
          const baselineY = roundToDots(origin.y - yOffset * unitSize);
          for (const { y, startX, endX } of getRasterizer(glyph)(unitSize / dotSize))
            fillSpan(bitmap, { y: baselineY + y, startX: x + startX, endX: x + endX }, color !== 'white');
          penX += xAdvance * unitSize;
        }
      }
    },
    drawBox({ x, y, width, height }, { lineWidth, isFilled }) {
      const border = roundToDots(lineWidth) * dotSize;
      const outline = {
        x: x - border / 2,
        y: y - border / 2,
        width: width + border,
        height: height + border,
      };
      if (isFilled) return fillRectangle(outline);
      for (const offset of [0, height]) fillRectangle({ ...outline, y: outline.y + offset, height: border });
      for (const offset of [0, width]) fillRectangle({ ...outline, x: outline.x + offset, width: border });
    },
    fillModules(bars, { x, y, width, height }) {
      for (const bar of bars) {
        fillRectangle({
          x: x + bar.x * width,
          y: y + bar.y * height,
          width: bar.width * width,
          height: bar.height * height,
        });
      }
    },
  };
}
