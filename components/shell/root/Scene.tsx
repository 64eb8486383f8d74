import type { ReactElement, ReactNode } from 'react';

import { ScreenActivityProvider } from '@/context/ScreenActivityProvider';

export type NavigatorLayout = (props: {
  state: { routes: readonly { key: string }[] };
  descriptors: Record<string, { render: () => ReactNode }>;
}) => ReactElement;

/** Returns a navigator's `layout`. Phones keep the navigator's own view, which also renders its tab bar. */
export function createNavigatorLayout(_tabBar?: ReactNode): NavigatorLayout | undefined {
  return undefined;
}

/** The native navigators detach an inactive screen themselves. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  return <ScreenActivityProvider>{children}</ScreenActivityProvider>;
}
