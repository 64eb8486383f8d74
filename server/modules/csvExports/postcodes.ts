/** These formats cannot be mistaken for a house number. */
const DISTINCT_FORMATS = [
  String.raw`[A-Z]{1,2}\d[A-Z\d]? ?\d[ABD-HJLNP-UW-Z]{2}`, // United Kingdom
  String.raw`[A-Z]\d[A-Z] ?\d[A-Z]\d`, // Canada
  String.raw`[A-Z]\d[\dW] ?[A-Z][A-Z\d]{3}(?<=\d[A-Z]{0,2})`, // Ireland
  String.raw`\d{5}-\d{3,4}`, // United States, Brazil
];
const NUMERIC_FORMAT = String.raw`(\d{4} ?[A-Z]{2}|\d{2,4}-\d{3,4}|\d{3} \d{2}|\d{4,6})`;

const DISTINCT_PATTERN = new RegExp(String.raw`\b(?:${DISTINCT_FORMATS.join('|')})\b`, 'gi');
/** As in `NSW 2000`. */
const TRAILING_PATTERN = new RegExp(`(?:^| )${NUMERIC_FORMAT}$`);
/** As in `10115 Berlin`. */
const LEADING_PATTERN = new RegExp(String.raw`^${NUMERIC_FORMAT} \D+$`);
const STREET_LINE_PATTERN =
  /\b(?:apartment|apt|box|building|flat|floor|room|suite|ste|unit)\b\W*\d|\b(?:avenue|ave|boulevard|blvd|court|drive|dr|highway|hwy|lane|parkway|place|road|rd|street|st|way)\.?(?: [NSEW]{1,2})?$/i;
/** The town, the region and the country. */
const LOCALITY_PART_COUNT = 3;

/** Returns the postcode in a free-text address, or null if it has none in a known format. */
export function findPostcode(address: string): string | null {
  const distinctPostcode = address.match(DISTINCT_PATTERN)?.at(-1);
  if (distinctPostcode) return distinctPostcode.toUpperCase();
  const localityParts = address
    .split(/[,\n]/)
    .slice(1)
    .slice(-LOCALITY_PART_COUNT)
    .map((part) => part.trim())
    .filter((part) => !STREET_LINE_PATTERN.test(part));
  const postcodes = localityParts.flatMap(
    (part) => (TRAILING_PATTERN.exec(part) ?? LEADING_PATTERN.exec(part))?.[1] ?? [],
  );
  return postcodes.at(-1) ?? null;
}
