import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@/constants';

const LARGE_FONT_SCALE = 1.5;

interface ResponsiveLayout {
  isNarrow: boolean;
  isPhone: boolean;
  /** The window is wide enough for the navigation rail and for list and detail side by side. */
  isDesktop: boolean;
  /** The system font is so large that side-by-side content must stack. */
  hasLargeText: boolean;
}

export function useBreakpoints(): ResponsiveLayout {
  const { width, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < breakpoints.narrow,
    isPhone: width < breakpoints.tablet,
    isDesktop: width >= breakpoints.desktop,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
