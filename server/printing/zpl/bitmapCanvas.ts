import { memoize, sumBy } from 'es-toolkit';
import type { Font, Glyph, GlyphRun } from 'fontkit';

import { type Canvas, POINTS_PER_INCH, type Rectangle } from '../kit/canvas';
import { type Bitmap, createBitmap, fillMask, fillSpan } from './bitmap';
import { flattenOutline, rasterizeOutline } from './rasterizeOutline';

export interface BitmapCanvas extends Canvas {
  /** Returns the current page, whose memory the next page reuses. */
  getBitmap: () => Bitmap;
}

/** Shapes word by word, as pdfkit does. `width` is in ems. */
function shapeText(font: Font, text: string): { words: GlyphRun[]; width: number } {
  const words = text.split(/(?<= )/).map((word) => font.layout(word));
  return { words, width: sumBy(words, (word) => word.advanceWidth) / font.unitsPerEm };
}

/**
 * Draws into a 1-bit image at the printer's resolution. ZPL's text fields are not used, because a printer
 * silently omits the characters that its resident fonts lack, and those fonts differ between models.
 */
export function createBitmapCanvas(dpi: number): BitmapCanvas {
  const dotSize = POINTS_PER_INCH / dpi;
  const getShaper = memoize((font: Font) => memoize((text: string) => shapeText(font, text)));
  const getOutline = memoize((glyph: Glyph) => flattenOutline(glyph.path.commands));
  const getRasterizer = memoize((scale: number) =>
    memoize((glyph: Glyph) => rasterizeOutline(getOutline(glyph), scale)),
  );
  let page = { width: 0, height: 0 };
  let bitmap = createBitmap(0, 0);

  function roundToDots(length: number): number {
    return Math.round(length / dotSize);
  }

  function fillRectangle({ x, y, width, height }: Rectangle): void {
    const span = { y: roundToDots(y), startX: roundToDots(x), endX: roundToDots(x + width) };
    fillSpan(bitmap, span, true, roundToDots(y + height) - span.y);
  }

  return {
    dotSize,
    getPage: () => page,
    getBitmap: () => bitmap,
    addPage({ width, height }) {
      if (width === page.width && height === page.height) bitmap.bytes.fill(0);
      else bitmap = createBitmap(roundToDots(width), roundToDots(height));
      page = { width, height };
    },
    measureRun: ({ font, text }, fontSize) => getShaper(font)(text).width * fontSize,
    drawRun(run, fontSize, origin, color) {
      const unitSize = fontSize / run.font.unitsPerEm;
      const rasterizeGlyph = getRasterizer(unitSize / dotSize);
      let penX = origin.x;
      for (const { glyphs, positions } of getShaper(run.font)(run.text).words) {
        glyphs.forEach((glyph, index) => {
          const { xOffset = 0, yOffset = 0, xAdvance = 0 } = positions[index] ?? {};
          const image = rasterizeGlyph(glyph);
          const x = roundToDots(penX + xOffset * unitSize) + image.x;
          const y = roundToDots(origin.y - yOffset * unitSize) + image.y;
          fillMask(bitmap, image.mask, x, y, color !== 'white');
          penX += xAdvance * unitSize;
        });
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
