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

/** Sets the dots of `span` that lie inside `bitmap`, in `rowCount` consecutive rows. */
export function fillSpan(
  { width, height, bytesPerRow, bytes }: Bitmap,
  span: Span,
  isBlack: boolean,
  rowCount = 1,
): void {
  const endX = Math.min(span.endX, width);
  const startIndex = Math.max(span.y, 0) * bytesPerRow;
  const endIndex = Math.min(span.y + rowCount, height) * bytesPerRow;
  for (let x = Math.max(span.startX, 0); x < endX;) {
    const bitOffset = x & 7;
    const bitCount = Math.min(8 - bitOffset, endX - x);
    const mask = ((1 << bitCount) - 1) << (8 - bitOffset - bitCount);
    for (let byteIndex = startIndex + (x >> 3); byteIndex < endIndex; byteIndex += bytesPerRow) {
      const byte = bytes[byteIndex] ?? 0;
      bytes[byteIndex] = isBlack ? byte | mask : byte & ~mask;
    }
    x += bitCount;
  }
}

/** Sets the dots that are set in `mask`, whose top left corner is at `x`, `y`. It must fit `bitmap`'s width. */
export function fillMask(
  { bytesPerRow, bytes }: Bitmap,
  mask: Bitmap,
  x: number,
  y: number,
  isBlack: boolean,
): void {
  for (let row = 0, maskIndex = 0; row < mask.height; row += 1) {
    let byteIndex = (y + row) * bytesPerRow + (x >> 3);
    for (let column = 0, bits = 0; column <= mask.bytesPerRow; column += 1, byteIndex += 1) {
      bits = (bits << 8) | (column < mask.bytesPerRow ? (mask.bytes[maskIndex++] ?? 0) : 0);
      const byte = bytes[byteIndex] ?? 0;
      bytes[byteIndex] = isBlack ? byte | (bits >> (x & 7)) : byte & ~(bits >> (x & 7));
    }
  }
}
