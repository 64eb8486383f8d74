import { sql } from 'drizzle-orm';
import { attempt } from 'es-toolkit';
import { JPG } from 'image-size/types/jpg';

import { isStopOpen, OPEN_STOP_STATUSES, validateStatus } from '@/domain/deliveries/rules';
import type { StopPhoto } from '@/domain/deliveries/schemas';
import type { UserTransaction } from '@/server/db/transaction';
import { assertNoViolation, createInputError } from '@/server/http/problems';

import { lockStop } from './locks';
import { stopPhotos } from './tables';

const MAX_JPEG_HEADER_BYTES = 256 * 1024;

function isJpeg(bytes: Uint8Array): boolean {
  // The parser calls `slice` in a loop, which copies a Uint8Array but not a Buffer.
  const header = Buffer.from(bytes.subarray(0, MAX_JPEG_HEADER_BYTES));
  const [, size] = attempt(() => JPG.validate(header) && JPG.calculate(header));
  return Boolean(size && size.width > 0 && size.height > 0);
}

/**
 * Also accepts a photo for a stop that was removed or reassigned, so that the proof is complete if a manager
 * applies the visit. The photo of a closed stop cannot be replaced.
 */
export async function saveStopPhoto(
  tx: UserTransaction,
  stopId: string,
  bytes: Uint8Array,
): Promise<StopPhoto> {
  if (!isJpeg(bytes)) {
    throw createInputError([{ field: 'file', code: 'invalid_format', detail: 'expected a JPEG image' }]);
  }
  const stop = await lockStop(tx, stopId);
  const takenAt = tx.occurredAt;
  const { rowCount } = await tx.db
    .insert(stopPhotos)
    .values({ stopId, takenBy: tx.actor.id, takenAt, bytes })
    .onConflictDoUpdate({
      target: [stopPhotos.stopId, stopPhotos.takenBy],
      set: { takenAt, bytes: sql`excluded.bytes` },
      setWhere: sql`${isStopOpen(stop)}`,
    });
  if (rowCount === 0) assertNoViolation(validateStatus('stop', stop, OPEN_STOP_STATUSES));
  return { stopId, takenAt };
}
