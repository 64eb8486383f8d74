/** The value of a cell under each notation in which the cell is valid. */
export type Readings<Convention extends string> = { convention: Convention; value: string }[];

export function isAmbiguous<Convention extends string>([first, second]: Readings<Convention>): boolean {
  return second !== undefined && first?.value !== second.value;
}

/**
 * Selects the convention for a column's ambiguous cells. A cell that is valid under one convention only
 * is evidence. Unanimous evidence decides; then the user's choice; then, unless the evidence conflicts,
 * the convention that the file's format is known to use.
 */
export function selectConvention<Convention extends string>(
  columnReadings: Readings<Convention>[],
  chosenConvention: Convention | undefined,
  formatConvention: Convention | undefined,
): Convention | undefined {
  const evidence = new Set(
    columnReadings.filter((readings) => readings.length === 1).map(([reading]) => reading?.convention),
  );
  if (evidence.size === 1) return [...evidence][0];
  return chosenConvention ?? (evidence.size === 0 ? formatConvention : undefined);
}
