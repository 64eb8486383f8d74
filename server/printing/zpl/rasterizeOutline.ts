import type { PathCommand } from 'fontkit';

import type { Point } from '../kit/canvas';
import type { Span } from './bitmap';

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
function flattenOutline(commands: readonly PathCommand[]): Point[][] {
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

/**
 * Scan-converts a glyph outline with the non-zero winding rule. `scale` is in dots per font unit, and the
 * spans are relative to the glyph's origin, with y pointing down. A thin stroke keeps a width of one dot.
 */
export function rasterizeOutline(commands: readonly PathCommand[], scale: number): Span[] {
  const crossings: (Point & { direction: number })[] = [];
  for (const polygon of flattenOutline(commands)) {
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
  return spans;
}
