import { useIsFocused } from 'expo-router';
import type { CSSProperties, ReactNode } from 'react';

import { ScreenActivityProvider } from '@/context/ScreenActivityProvider';

/** Any other presentation sets `display: none` on the covered screen, whose list then measures every row again. */
export const stackScreenOptions = { headerShown: false, presentation: 'transparentModal' } as const;

const sceneStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};

/**
 * Hides a covered screen or an inactive tab, which would otherwise be painted and focusable.
 * `content-visibility` keeps its layout and scroll offsets for the next visit.
 */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div style={{ ...sceneStyle, contentVisibility }}>
      <ScreenActivityProvider>{children}</ScreenActivityProvider>
    </div>
  );
}
