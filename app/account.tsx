import type { ReactNode } from 'react';

import { AccountScreen } from '@/components/account';

export default function AccountRoute(): ReactNode {
  return <AccountScreen />;
}
