import type { PathCommand } from 'fontkit';

import type { Point } from '../kit/canvas';
import { type Bitmap, createBitmap, fillSpan, type Span } from './bitmap';

/** `x` and `y` are the offset of `mask` from the glyph's origin, in dots, with y pointing down. */
export interface GlyphImage extends Point {
  mask: Bitmap;
}

const SEGMENTS_PER_CURVE = 6;

/** Evaluates one coordinate of a Bézier curve of any degree at `t`, by De Casteljau's algorithm. */
function evaluateBezier([first = 0, ...rest]: readonly number[], t: number): number {
  if (rest.length === 0) return first;
  return evaluateBezier(
    rest.map((value, index) => (rest[index - 1] ?? first) * (1 - t) + value * t),
    t,
  );
}

/** Approximates each contour by a polygon. */
export function flattenOutline(commands: readonly PathCommand[]): Point[][] {
  const polygons: Point[][] = [];
  let point = { x: 0, y: 0 };
  for (const { command, args } of commands) {
    if (command === 'closePath') continue;
    if (command === 'moveTo') polygons.push([]);
    const xValues = [point.x, ...args.filter((_, index) => index % 2 === 0)];
    const yValues = [point.y, ...args.filter((_, index) => index % 2 === 1)];
    const segmentCount = args.length > 2 ? SEGMENTS_PER_CURVE : 1;
    for (let step = 1; step <= segmentCount; step += 1) {
      const t = step / segmentCount;
      point = { x: evaluateBezier(xValues, t), y: evaluateBezier(yValues, t) };
      polygons.at(-1)?.push(point);
    }
  }
  return polygons;
}

function createGlyphImage(spans: readonly Span[]): GlyphImage {
  const x = Math.min(0, ...spans.map((span) => span.startX));
  const y = spans[0]?.y ?? 0;
  const mask = createBitmap(
    Math.max(0, ...spans.map((span) => span.endX)) - x,
    (spans.at(-1)?.y ?? -1) + 1 - y,
  );
  for (const span of spans)
    fillSpan(mask, { y: span.y - y, startX: span.startX - x, endX: span.endX - x }, true);
  return { x, y, mask };
}

/**
 * Scan-converts a flattened outline with the non-zero winding rule. `scale` is in dots per font unit.
 * A thin stroke keeps a width of one dot.
 */
export function rasterizeOutline(polygons: readonly Point[][], scale: number): GlyphImage {
  const crossings: (Point & { direction: number })[] = [];
  for (const polygon of polygons) {
    const vertices = polygon.map(({ x, y }) => ({ x: x * scale, y: -y * scale }));
    vertices.forEach((end, index) => {
      const start = vertices.at(index - 1) ?? end;
      const endRow = Math.round(Math.max(start.y, end.y));
      for (let y = Math.round(Math.min(start.y, end.y)); y < endRow; y += 1) {
        const x = start.x + ((y + 0.5 - start.y) / (end.y - start.y)) * (end.x - start.x);
        crossings.push({ x, y, direction: Math.sign(end.y - start.y) });
      }
    });
  }

  const spans: Span[] = [];
  let windingNumber = 0;
  let startX = 0;
  for (const { x, y, direction } of crossings.sort((left, right) => left.y - right.y || left.x - right.x)) {
    if (windingNumber === 0) startX = Math.round(x);
    windingNumber += direction;
    if (windingNumber === 0) spans.push({ y, startX, endX: Math.max(Math.round(x), startX + 1) });
  }
  return createGlyphImage(spans);
}
