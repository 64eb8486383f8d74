import { sumBy } from 'es-toolkit';

export function sumQty(lines: readonly { qty: number }[]): number {
  return sumBy(lines, (line) => line.qty);
}

/** Sums `qty` per value of the property `key`, in order of first occurrence. */
export function sumQtyByKey<Line extends { qty: number }, Key extends keyof Line>(
  lines: readonly Line[],
  key: Key,
): Map<Line[Key], number> {
  const sums = new Map<Line[Key], number>();
  for (const line of lines) sums.set(line[key], (sums.get(line[key]) ?? 0) + line.qty);
  return sums;
}
