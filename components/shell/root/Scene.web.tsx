import { useIsFocused } from 'expo-router';
import { type CSSProperties, Fragment, type ReactNode, use } from 'react';

import { ScreenActivityProvider, ScreenPreloadContext } from '@/context/ScreenActivityProvider';
import { useHasBeenFocused } from '@/hooks/useHasBeenFocused';

import type { NavigatorLayout } from './Scene';

const containerStyle: CSSProperties = { position: 'relative', zIndex: 0, flex: 1 };

const shownStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};

const hiddenStyle: CSSProperties = { ...shownStyle, zIndex: -1, contentVisibility: 'hidden' };

/**
 * Returns a navigator's `layout`, which replaces its view with the bare scenes. That view wraps each scene for a
 * header and a transition, which the app does not use, and renders the wrappers three times per navigation.
 */
export function createNavigatorLayout(tabBar?: ReactNode): NavigatorLayout {
  return function renderLayout({ state, descriptors }) {
    return (
      <>
        <div style={containerStyle}>
          {state.routes.map(({ key }) => (
            <Fragment key={key}>{descriptors[key]?.render()}</Fragment>
          ))}
        </div>
        {tabBar}
      </>
    );
  };
}

/** The browser would otherwise compute a preloaded tab's styles and layout on its first visit. */
function forceLayout(scene: HTMLDivElement | null): void {
  scene?.firstElementChild?.getBoundingClientRect();
}

/**
 * Hides a covered screen or an inactive tab, which would otherwise be painted and focusable.
 * `content-visibility` keeps its layout and scroll offsets for the next visit.
 */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const isPreloaded = !useHasBeenFocused() && !use(ScreenPreloadContext);
  return (
    <div
      ref={isPreloaded ? forceLayout : undefined}
      aria-hidden={!isFocused || undefined}
      style={isFocused ? shownStyle : hiddenStyle}
    >
      <ScreenActivityProvider>{children}</ScreenActivityProvider>
    </div>
  );
}
