import { upcE } from 'gtin';

const GTIN_LENGTH = 14;

/** Validates the GS1 modulo 10 check digit, which GTINs, SSCCs and USPS tracking numbers share. */
export function hasGs1CheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return /^\d+$/.test(digits) && weightedSum % 10 === 0;
}

function expandEightDigits(digits: string, symbology: string | undefined): string[] {
  if (!/^[01]/.test(digits)) return [digits];
  // EAN-8 numbers that start with 0 are for in-store use only, so UPC-E is the likelier reading.
  const isUpcEPreferred = symbology === 'upc_e' || (symbology !== 'ean8' && digits.startsWith('0'));
  return isUpcEPreferred ? [upcE.expand(digits), digits] : [digits, upcE.expand(digits)];
}

/**
 * Returns each valid 14-digit reading of a bare EAN, UPC or ITF-14 number, the likeliest first.
 * Only eight digits can have two readings: EAN-8 and UPC-E.
 */
export function getGtinReadings(text: string, symbology?: string): string[] {
  if (!/^(?:\d{8}|\d{12,14})$/.test(text)) return [];
  const readings = text.length === 8 ? expandEightDigits(text, symbology) : [text];
  return readings.filter(hasGs1CheckDigit).map((digits) => digits.padStart(GTIN_LENGTH, '0'));
}
