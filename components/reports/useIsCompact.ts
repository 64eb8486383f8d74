import { useWindowDimensions } from 'react-native';

import { useBreakpoints } from '@/hooks/useBreakpoints';

/** Below this window width, the detail pane is too narrow for four figures in a row. */
export const MIN_WIDE_DESKTOP_WIDTH = 1_340;

export function useIsCompact(): boolean {
  const { isPhone, isDesktop, hasLargeText } = useBreakpoints();
  const { width } = useWindowDimensions();
  return isPhone || hasLargeText || (isDesktop && width < MIN_WIDE_DESKTOP_WIDTH);
}
