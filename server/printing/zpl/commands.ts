import { constants, deflateSync } from 'node:zlib';

import crc16xmodem from 'crc/crc16xmodem';
import { range } from 'es-toolkit';

import type { Bitmap } from './bitmap';

/** The largest byte count that `^GF` accepts. */
const MAX_GRAPHIC_BYTE_COUNT = 99_999;

/** Z64 is zlib, then Base64, then a CRC of the Base64 text. Its alphabet has neither `^` nor `~`. */
function encodeZ64(bytes: Uint8Array): string {
  const base64Text = deflateSync(bytes, { level: constants.Z_BEST_SPEED }).toString('base64');
  return `:Z64:${base64Text}:${crc16xmodem(base64Text).toString(16).toUpperCase().padStart(4, '0')}`;
}

/** Returns the commands that set the label's size and draw `bitmap`, in as many bands as `^GF` requires. */
export function formatBitmapCommands({ width, height, bytesPerRow, bytes }: Bitmap): string {
  const bandHeight = Math.floor(MAX_GRAPHIC_BYTE_COUNT / bytesPerRow);
  const fields = range(0, height, bandHeight).map((y) => {
    const band = bytes.subarray(y * bytesPerRow, (y + bandHeight) * bytesPerRow);
    return `^FO0,${y}^GFA,${band.length},${band.length},${bytesPerRow},${encodeZ64(band)}^FS`;
  });
  return [`^PW${width}^LL${height}^LH0,0`, ...fields].join('\n');
}

export function formatLabel(commands: string, copyCount: number): string {
  return `^XA\n${commands}\n^PQ${copyCount}\n^XZ\n`;
}
