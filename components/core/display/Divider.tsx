import type { ReactNode } from 'react';
import { Divider as PaperDivider } from 'react-native-paper';

export function Divider(): ReactNode {
  return <PaperDivider bold />;
}
