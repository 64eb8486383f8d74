import type { ReactNode } from 'react';

import { SettingsScreen } from '@/components/settings';

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen />;
}
