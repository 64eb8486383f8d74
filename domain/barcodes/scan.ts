export interface Scan {
  text: string;
  /** The camera's name for the symbology, such as `ean13`. Absent for keyboard input. */
  symbology?: string;
}

export const GROUP_SEPARATOR = '\u001d';

/** An AIM symbology identifier, which a hardware scanner may send before the data. */
const AIM_PREFIX_PATTERN = /^(?:\][A-Za-z][0-9A-Za-z])+/;

function isFramingCharacter(character: string): boolean {
  return character <= ' ' || character.trim() === '';
}

function trimFraming(text: string): string {
  let startIndex = 0;
  let endIndex = text.length;
  while (startIndex < endIndex && isFramingCharacter(text.charAt(startIndex))) startIndex += 1;
  while (endIndex > startIndex && isFramingCharacter(text.charAt(endIndex - 1))) endIndex -= 1;
  return text.slice(startIndex, endIndex);
}

export function getAimPrefix(text: string): string | undefined {
  return AIM_PREFIX_PATTERN.exec(trimFraming(text))?.[0];
}

/** Removes the AIM prefix, outer whitespace and control characters, and NUL, which PostgreSQL rejects. */
export function cleanScanText(text: string): string {
  return trimFraming(trimFraming(text.replaceAll('\u0000', '')).replace(AIM_PREFIX_PATTERN, ''));
}
