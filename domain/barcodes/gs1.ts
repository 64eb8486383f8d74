import { attempt } from 'es-toolkit';
import { type Gs1Element, parseBarcode as parseElementString } from 'gs1-barcode-parser-mod';

import { getGtinReadings, hasGs1CheckDigit } from './gtin';
import { cleanScanText, getAimPrefix, GROUP_SEPARATOR, type Scan } from './scan';

interface Gs1Attributes {
  lot?: string;
  serial?: string;
  /** `YYYY-MM-DD`. */
  expiry?: string;
  /** The number of trade items in a logistic unit (AI 37). */
  count?: number;
}

export type Gs1Barcode =
  /** `alternateValue` is the other reading of eight digits that are valid as both EAN-8 and UPC-E. */
  | ({ kind: 'gtin'; value: string; alternateValue?: string } & Gs1Attributes)
  | ({ kind: 'sscc'; value: string; contentGtin?: string } & Gs1Attributes)
  | { kind: 'invalid' };

const INVALID_BARCODE: Gs1Barcode = { kind: 'invalid' };
const GS1_AIM_PREFIXES = new Set([']C1', ']d2', ']Q3', ']e0']);
const RETAIL_SYMBOLOGIES = new Set(['ean13', 'ean8', 'upc_a', 'upc_e']);
const SYMBOLOGY_BY_AIM_PREFIX: Record<string, string> = { ']E0': 'ean13', ']E4': 'ean8' };
const LEADING_KEY_PATTERN = /^(?:00\d{18}|0[12]\d{14})/;
const DIGITAL_LINK_PATTERN = /^https?:\/\/[^?#]+?\/01\/(\d{8}|\d{12,14})(?=$|[/?#])([^#]*)/i;
const DIGITAL_LINK_ATTRIBUTE_PATTERN = /\/(\d{2,4})\/([^/?]+)|[?&](17)=(\d{6})/g;

function createGs1Barcode(elements: readonly Gs1Element[]): Gs1Barcode | null {
  const elementsByAi = new Map(elements.map((element) => [element.ai, element]));
  const [sscc, gtin, contentGtin] = ['00', '01', '02'].map((ai) => elementsByAi.get(ai)?.raw);
  const countText = contentGtin && !gtin ? elementsByAi.get('37')?.raw : undefined;
  if ([sscc, gtin, contentGtin].some((key) => key !== undefined && !hasGs1CheckDigit(key))) {
    return INVALID_BARCODE;
  }
  if (countText !== undefined && !/^(?!0+$)\d{1,8}$/.test(countText)) return INVALID_BARCODE;

  const attributes: Gs1Attributes = {
    lot: elementsByAi.get('10')?.raw,
    serial: elementsByAi.get('21')?.raw,
    expiry: elementsByAi.get('17')?.isoDate,
    count: countText === undefined ? undefined : Number(countText),
  };
  const tradeItemGtin = gtin ?? contentGtin;
  if (sscc) return { kind: 'sscc', value: sscc, contentGtin: tradeItemGtin, ...attributes };
  return tradeItemGtin ? { kind: 'gtin', value: tradeItemGtin, ...attributes } : null;
}

function parseGs1Data(elementString: string): Gs1Barcode | null {
  const [, parsed] = attempt(() => parseElementString(elementString));
  if (parsed) return createGs1Barcode(parsed.parsedCodeItems);
  // An unknown or malformed later element does not change which product a leading AI 01 identifies.
  const gtin = /^01(\d{14})/.exec(elementString)?.[1];
  return gtin && hasGs1CheckDigit(gtin) ? { kind: 'gtin', value: gtin } : INVALID_BARCODE;
}

function convertDigitalLink(text: string): string | null {
  const [, gtin, suffix = ''] = DIGITAL_LINK_PATTERN.exec(text) ?? [];
  if (!gtin) return null;
  const attributeElements = [...suffix.matchAll(DIGITAL_LINK_ATTRIBUTE_PATTERN)].map((match) => {
    const encodedElement = match.slice(1).join('');
    return attempt(() => decodeURIComponent(encodedElement))[1] ?? encodedElement;
  });
  return [`01${gtin.padStart(14, '0')}`, ...attributeElements].join(GROUP_SEPARATOR);
}

/** Parses a GTIN in any form, or an SSCC. Returns null when the scan holds neither. */
export function parseGs1Barcode(scan: Scan): Gs1Barcode | null {
  const text = cleanScanText(scan.text);
  const aimPrefix = getAimPrefix(scan.text) ?? '';
  const symbology = SYMBOLOGY_BY_AIM_PREFIX[aimPrefix] ?? scan.symbology ?? '';

  const [value, alternateValue] = getGtinReadings(text.replaceAll(' ', ''), symbology);
  if (value && !GS1_AIM_PREFIXES.has(aimPrefix)) return { kind: 'gtin', value, alternateValue };
  if (RETAIL_SYMBOLOGIES.has(symbology)) return INVALID_BARCODE;
  if (GS1_AIM_PREFIXES.has(aimPrefix) || scan.text.startsWith(GROUP_SEPARATOR)) return parseGs1Data(text);
  if (/^\(\d{2,4}\)/.test(text)) return parseGs1Data(text.replaceAll(' ', ''));

  const digitalLinkData = convertDigitalLink(text);
  if (digitalLinkData) return parseGs1Data(digitalLinkData);

  // Nothing declares the remaining texts to be GS1 data, so a parse failure means some other code.
  if (!LEADING_KEY_PATTERN.test(text) && !text.includes(GROUP_SEPARATOR)) return null;
  const barcode = parseGs1Data(text);
  return barcode?.kind === 'invalid' ? null : barcode;
}
