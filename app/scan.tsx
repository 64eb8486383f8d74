import type { ReactNode } from 'react';

import { ScanScreen } from '@/components/scans';

export default function ScanRoute(): ReactNode {
  return <ScanScreen />;
}
