import { hasGs1CheckDigit } from './gtin';

interface CarrierLabelFormat {
  carrier: string;
  /** Group 1 captures the tracking number. */
  pattern: RegExp;
  isValid?: (trackingNo: string, labelText: string) => boolean;
}

/** Returns the ISO 7064 MOD 37,36 character that DPD prints after a number. */
export function getDpdCheckCharacter(text: string): string {
  const product = [...text].reduce(
    (previous, character) => (((previous + parseInt(character, 36)) % 36 || 36) * 2) % 37,
    36,
  );
  return ((37 - product) % 36).toString(36).toUpperCase();
}

function hasDpdCheckCharacter(_trackingNo: string, labelText: string): boolean {
  return labelText.endsWith(getDpdCheckCharacter(labelText.slice(0, -1)));
}

/** No captured number matches any pattern again, which makes extraction idempotent. */
const CARRIER_LABEL_FORMATS: readonly CarrierLabelFormat[] = [
  // 420, a 9-digit or 5-digit ZIP code, then the tracking number.
  { carrier: 'usps', pattern: /^420\d{9}(9[1-5]\d{20})$/, isValid: hasGs1CheckDigit },
  { carrier: 'usps', pattern: /^420\d{5}(9[1-5]\d{20}(?:\d{4})?)$/, isValid: hasGs1CheckDigit },
  // 20 digits of routing data, then the tracking number left-padded to 14 digits.
  { carrier: 'fedex', pattern: /^(?!420)\d{20}00(\d{12})$/ },
  { carrier: 'fedex', pattern: /^96\d{5}(\d{15})$/ },
  // Postcode, parcel number, service and country; the symbol adds %, the printed text a check character.
  { carrier: 'dpd', pattern: /^%[0-9A-Z]{7}(\d{14})\d{6}$/ },
  { carrier: 'dpd', pattern: /^[0-9A-Z]{7}(\d{14})\d{6}[0-9A-Z]$/, isValid: hasDpdCheckCharacter },
  // A numeric check character is kept, because 15 digits can be another carrier's whole number.
  { carrier: 'dpd', pattern: /^(\d{14})[A-Z]$/, isValid: hasDpdCheckCharacter },
];

/** Extracts the tracking number from upper-case `labelText` that wraps it in routing data. */
export function parseCarrierLabel(labelText: string): { carrier: string; trackingNo: string } | null {
  for (const { carrier, pattern, isValid } of CARRIER_LABEL_FORMATS) {
    const trackingNo = pattern.exec(labelText)?.[1];
    if (trackingNo && (isValid?.(trackingNo, labelText) ?? true)) return { carrier, trackingNo };
  }
  return null;
}
