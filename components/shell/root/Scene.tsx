import type { ReactNode } from 'react';

import { ScreenActivityProvider } from '@/context/ScreenActivityProvider';

export const stackScreenOptions = { headerShown: false };

/** The native navigators detach an inactive screen themselves. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  return <ScreenActivityProvider>{children}</ScreenActivityProvider>;
}
