import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ContentWidth, glowGradient, maxFontScales, sizes, spacing } from '@/constants';
import { createThemedStyles, useAppTheme } from '@/hooks/useAppTheme';
import { getMarkerProps } from '@/lib/keyboard/markers';

import { MaxFontScaleContext } from '../display/MaxFontScaleContext';
import { Box } from './Box';
import { ContentWidthContext } from './ContentWidthContext';
import { maxWidthStyles } from './maxWidthStyles';
import { useRefreshControl } from './useRefreshControl';

const GLOW_HEIGHT = 320;

export interface ScreenProps {
  children: ReactNode;
  /** Fixed at the top: a ScreenHeader. */
  header?: ReactNode;
  /** Fixed under the header, inside the screen margin: a SearchBar, segments or filter chips. */
  toolbar?: ReactNode;
  /** Fixed at the bottom, above the keyboard: an ActionBar. */
  footer?: ReactNode;
  width?: ContentWidth;
  hasGlow?: boolean;
  /** False when the content scrolls itself, as PagedList does. The content then gets no padding. */
  isScrollable?: boolean;
  isCentered?: boolean;
  /** False above a TabBar, which already covers the bottom inset. */
  hasBottomInset?: boolean;
  /** Enables pull-to-refresh. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  children,
  header,
  toolbar,
  footer,
  width = 'content',
  hasGlow,
  isScrollable = true,
  isCentered,
  hasBottomInset = true,
  onRefresh,
  scrollRef,
}: ScreenProps): ReactNode {
  const { dark: isDark } = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const columnStyle = [styles.column, maxWidthStyles[width]];
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };

  return (
    <ContentWidthContext value={width}>
      <Box {...getMarkerProps('screen')} style={[styles.screen, insetStyle]}>
        {hasGlow && isDark && (
          <LinearGradient {...glowGradient} style={[styles.glow, { height: GLOW_HEIGHT + insets.top }]} />
        )}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <MaxFontScaleContext value={maxFontScales.fixedBar}>
            <Box style={columnStyle}>
              {header}
              {toolbar ? <Box style={styles.toolbar}>{toolbar}</Box> : null}
            </Box>
          </MaxFontScaleContext>
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[columnStyle, styles.content, isCentered && styles.centered]}
            >
              {children}
            </ScrollView>
          ) : (
            <Box style={[columnStyle, styles.fill]}>{children}</Box>
          )}
          <MaxFontScaleContext value={maxFontScales.fixedBar}>{footer}</MaxFontScaleContext>
        </KeyboardAvoidingView>
      </Box>
    </ContentWidthContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  toolbar: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.xxl,
  },
  centered: { justifyContent: 'center', paddingTop: spacing.xxl },
}));
