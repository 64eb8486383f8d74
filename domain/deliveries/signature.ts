import { chunk } from 'es-toolkit';
import parseSvgPath from 'svgpath';
import { z } from 'zod';

export const MAX_SVG_PATH_LENGTH = 50_000;
const MIN_STROKE_LENGTH = 10;
const MAX_COORDINATE = 100_000;
const MARGIN_FRACTION = 0.06;
const PATH_DATA_PATTERN = /^[MLHVCSQTAZ\d\s,.e+-]*$/i;

/** A signature cropped to its strokes, in a box of `width` × `height`. */
export interface SignatureDrawing {
  svgPath: string;
  width: number;
  height: number;
}

/** Returns null unless `svgPath` is valid path data with more than a tap's length of stroke. */
export function parseSignature(svgPath: string): SignatureDrawing | null {
  if (svgPath.length > MAX_SVG_PATH_LENGTH || !PATH_DATA_PATTERN.test(svgPath)) return null;
  const path = parseSvgPath(svgPath).abs().unarc().unshort();
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  let strokeLength = 0;

  // A curve is measured along its control polygon, which also encloses it.
  path.iterate(([command, ...values], _index, startX, startY) => {
    const coordinates = command === 'V' ? [startX, ...values] : values;
    let previous = { x: startX, y: startY };
    for (const [x = startX, y = startY] of chunk<number>(coordinates, 2)) {
      if (command !== 'M') strokeLength += Math.hypot(x - previous.x, y - previous.y);
      previous = { x, y };
      bounds.left = Math.min(bounds.left, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.right = Math.max(bounds.right, x);
      bounds.bottom = Math.max(bounds.bottom, y);
    }
  });
  const isInRange = Object.values(bounds).every((coordinate) => Math.abs(coordinate) <= MAX_COORDINATE);
  if (path.err || !isInRange || strokeLength < MIN_STROKE_LENGTH) return null;

  const width = bounds.right - bounds.left;
  const height = bounds.bottom - bounds.top;
  const margin = Math.max(width, height) * MARGIN_FRACTION;
  return {
    svgPath: path
      .translate(margin - bounds.left, margin - bounds.top)
      .round(1)
      .toString(),
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

export const svgPathSchema = z
  .string()
  .max(MAX_SVG_PATH_LENGTH, { abort: true })
  .refine((svgPath) => parseSignature(svgPath) !== null, {
    message: `expected SVG path data with a stroke of at least ${MIN_STROKE_LENGTH} units`,
    params: { code: 'signature_required' },
  });
