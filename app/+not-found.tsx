import type { ReactNode } from 'react';

import { NotFoundState } from '@/components/core';
import { ScreenLayout } from '@/components/shell';

export default function NotFoundRoute(): ReactNode {
  return (
    <ScreenLayout title="Page not found">
      <NotFoundState title="There's nothing here" />
    </ScreenLayout>
  );
}
