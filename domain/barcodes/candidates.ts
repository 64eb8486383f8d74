import { compact, uniq, uniqBy } from 'es-toolkit';

import { getDpdCheckCharacter } from './carrierLabels';
import { parseGs1Barcode } from './gs1';
import { compactLabelText, normalizeCode, normalizeTrackingNo } from './normalize';
import type { Scan } from './scan';

export interface ProductCodeCandidate {
  /** A key as `normalizeProductCode` stores it. */
  code: string;
  /** The number of packs with this code that the scan stands for: a GS1 count, else 1. */
  count: number;
}

/** The keys under which a scanned record can be stored. Each list is in order of precedence. */
export interface ScanCandidates {
  /** Compare with upper-case SKUs, box marks and document numbers, before any other candidate. */
  exactCode: string;
  productCodes: ProductCodeCandidate[];
  trackingNos: string[];
}

export function getProductCodeCandidates(scan: Scan): ProductCodeCandidate[] {
  const exactCandidate = { code: normalizeCode(scan.text), count: 1 };
  const barcode = parseGs1Barcode(scan);
  if (!barcode || barcode.kind === 'invalid') return [exactCandidate];
  const gtins = barcode.kind === 'gtin' ? [barcode.value, barcode.alternateValue] : [barcode.contentGtin];
  const gtinCandidates = compact(gtins).map((code) => ({ code, count: barcode.count ?? 1 }));
  return uniqBy([exactCandidate, ...gtinCandidates], (candidate) => candidate.code);
}

function getTrackingNoCandidates(text: string): string[] {
  const trackingNo = normalizeTrackingNo(text);
  const parcelNo = /^(\d{14})\d?$/.exec(trackingNo)?.[1];
  // A DPD parcel number can be stored with or without a numeric check character.
  const dpdForms = parcelNo ? [parcelNo, normalizeTrackingNo(parcelNo + getDpdCheckCharacter(parcelNo))] : [];
  return uniq(
    compact([compactLabelText(text), trackingNo, ...(dpdForms.includes(trackingNo) ? dpdForms : [])]),
  );
}

export function getScanCandidates(scan: Scan): ScanCandidates {
  return {
    exactCode: normalizeCode(scan.text),
    productCodes: getProductCodeCandidates(scan),
    trackingNos: getTrackingNoCandidates(scan.text),
  };
}

/** Tests whether `scannedText` is the label of the shipment that has `trackingNo`. */
export function isTrackingNoMatch(scannedText: string, trackingNo: string): boolean {
  return getTrackingNoCandidates(scannedText).includes(normalizeTrackingNo(trackingNo));
}
