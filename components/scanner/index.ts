export type { BinScanHandler, ScanHandler, ScanResult } from '@/lib/scanner/types';

export { CameraToggleButton } from './CameraToggleButton';
export { HardwareScannerInput } from './HardwareScannerInput';
export { ScanDraftMenu } from './ScanDraftMenu';
export { ScannerViewfinder } from './ScannerViewfinder';
