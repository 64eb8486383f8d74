import type { ScanResult } from '@/components/scanner';

export const UNKNOWN_CODE_RESULT: ScanResult = { outcome: 'mismatch', message: 'No product has this code' };
