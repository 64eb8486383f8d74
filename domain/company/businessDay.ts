/** Returns the calendar date (`YYYY-MM-DD`) of `instant` in the company's `timeZone`. */
export function getBusinessDate(instant: Date | string | number, timeZone: string): string {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = format.format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}
