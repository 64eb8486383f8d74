import type { ScanResult } from '@/components/scanner';
import type { ProductReference } from '@/domain/inventory/schemas';
import { formatNumber } from '@/lib/format';

export const UNKNOWN_CODE_RESULT: ScanResult = { outcome: 'mismatch', message: 'No product has this code' };

export function createUnknownCodeResult(onAddCode: () => void): ScanResult {
  return { ...UNKNOWN_CODE_RESULT, action: { label: 'Add this code', onPress: onAddCode } };
}

export function createAddedResult({ name }: ProductReference, qty: number): ScanResult {
  return { outcome: 'match', message: `+${formatNumber(qty)} ${name}` };
}
