// Arithmetic on calendar dates (`YYYY-MM-DD`). It runs in UTC, where every day has the same length.

const DAY_MS = 86_400_000;

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns a negative number when `to` is before `from`. */
export function getDayDifference(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
