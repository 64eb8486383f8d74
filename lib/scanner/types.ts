import type { Scan } from '@/domain/barcodes/scan';

export type ScanOutcome = 'match' | 'duplicate' | 'mismatch';

export interface ScanResult {
  outcome: ScanOutcome;
  /** A heading above `message`, such as the running count. */
  title?: string;
  /** For an instruction that is read at arm's length. */
  isTitleLarge?: boolean;
  message: string;
  /** Offered beside the message, such as "Link barcode". */
  action?: { label: string; onPress: () => void };
}

/** A thrown error is shown as a mismatch, in the words of `getErrorMessage`. */
export type ScanHandler = (scan: Scan) => ScanResult | Promise<ScanResult>;

export type BinScanHandler = (binCode: string) => ReturnType<ScanHandler>;
