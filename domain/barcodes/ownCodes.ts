import { normalizeCode } from './normalize';

export type OwnCodeType = 'order' | 'pick_list' | 'box' | 'label' | 'purchase_order' | 'transfer' | 'return';

const OWN_CODE_PATTERNS: readonly (readonly [OwnCodeType, RegExp])[] = [
  ['order', /^SO-\d{4,}$/],
  ['pick_list', /^PL-\d{4,}$/],
  ['box', /^BX-\d{7,}$/],
  ['label', /^LB\d{10}$/],
  ['purchase_order', /^PO-\d{4,}$/],
  ['transfer', /^TR-\d{4,}$/],
  ['return', /^RT-\d{4,}$/],
];

/** Returns the record type whose number format `text` has. A SKU can have the same format. */
export function getOwnCodeType(text: string): OwnCodeType | null {
  const code = normalizeCode(text);
  return OWN_CODE_PATTERNS.find(([, pattern]) => pattern.test(code))?.[0] ?? null;
}
