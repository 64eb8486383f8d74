declare module 'gs1-barcode-parser-mod' {
  export interface Gs1Element {
    ai: string;
    raw: string;
    /** `YYYY-MM-DD` for a date element, else empty. */
    isoDate: string;
  }

  /** Throws a string when `barcode` is not a well-formed element string. */
  export function parseBarcode(barcode: string): { parsedCodeItems: Gs1Element[] };
}
