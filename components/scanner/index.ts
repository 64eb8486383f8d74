export type { ScanHandler, ScanResult } from '@/lib/scanner/types';

export { HardwareScannerInput } from './HardwareScannerInput';
export { ScannerViewfinder } from './ScannerViewfinder';
