/** A 1-bit image in the layout of `^GF`: rows of whole bytes, leftmost dot in the highest bit, 1 for black. */
export interface Bitmap {
  width: number;
  height: number;
  bytesPerRow: number;
  bytes: Uint8Array;
}

/** The dots of row `y` from `startX` up to, but not including, `endX`. */
export interface Span {
  y: number;
  startX: number;
  endX: number;
}

export function createBitmap(width: number, height: number): Bitmap {
  const bytesPerRow = Math.ceil(width / 8);
  return { width, height, bytesPerRow, bytes: new Uint8Array(bytesPerRow * height) };
}

/** Sets the dots of `span` that lie inside `bitmap`. */
export function fillSpan({ width, height, bytesPerRow, bytes }: Bitmap, span: Span, isBlack: boolean): void {
  if (span.y < 0 || span.y >= height) return;
  const endX = Math.min(span.endX, width);
  for (let x = Math.max(span.startX, 0); x < endX;) {
    const bitOffset = x % 8;
    const bitCount = Math.min(8 - bitOffset, endX - x);
    const mask = ((1 << bitCount) - 1) << (8 - bitOffset - bitCount);
    const byteIndex = span.y * bytesPerRow + (x >> 3);
    const byte = bytes[byteIndex] ?? 0;
    bytes[byteIndex] = isBlack ? byte | mask : byte & ~mask;
    x += bitCount;
  }
}
