import { shortageDataSchema, type ShortageData } from '@/domain/orders/allocation';
import type { LineHint } from '@/domain/orders/schemas';
import { getProblem } from '@/lib/errors';

export type ProductShortage = ShortageData['shortages'][number];

/** Returns the shortages of an `insufficient_stock` error, and undefined for any other error. */
export function findShortages(error: unknown): ProductShortage[] | undefined {
  return shortageDataSchema.safeParse(getProblem(error)?.data).data?.shortages;
}

export function getAvailableAt(hint: LineHint, locationId: string): number {
  return Math.max(0, hint.availability.find((level) => level.locationId === locationId)?.available ?? 0);
}
