import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxFontScales, radius, sizes } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

import type { OverlayProps } from './ModalLayer';
import { MaxFontScaleContext } from '../display/MaxFontScaleContext';
import { GestureRoot } from '../gestures/GestureRoot';
import { OverlayContext } from './OverlayContext';
import { OverlayLayer } from './OverlayLayer';
import { useFocusRestore } from './useFocusRestore';

/** A modal layer that traps focus, avoids the keyboard, and closes on Escape, Android back or the backdrop. */
export function Overlay({
  title,
  onClose,
  children,
  isDimmed = true,
}: OverlayProps & { isDimmed?: boolean }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useFocusRestore();
  return (
    <OverlayLayer title={title} onClose={onClose}>
      <GestureRoot style={[styles.root, isDimmed && styles.dimmed, { paddingTop: insets.top }]}>
        {/* A responder, because the focus trap would focus a Pressable and Enter would then close the overlay. */}
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.layer}>
          <View style={styles.layer}>
            <OverlayContext value>
              {/* An overlay that a fixed bar renders must not inherit the bar's limit. */}
              <MaxFontScaleContext value={maxFontScales.content}>{children}</MaxFontScaleContext>
            </OverlayContext>
          </View>
        </KeyboardAvoidingView>
      </GestureRoot>
    </OverlayLayer>
  );
}

/** An overlay's surface. It takes the initial focus. */
export function Panel({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const styles = useStyles();
  return (
    <View tabIndex={-1} style={[styles.panel, style]}>
      {children}
    </View>
  );
}

export function CenteredPanel({ maxWidth, children }: { maxWidth: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.layer, styles.center]}>
      <Panel style={[styles.centeredPanel, { maxWidth }]}>{children}</Panel>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  root: { flex: 1 },
  dimmed: { backgroundColor: colors.backdrop },
  layer: { flex: 1, pointerEvents: 'box-none' },
  center: { alignItems: 'center', justifyContent: 'center', padding: sizes.screenMargin },
  centeredPanel: { width: '100%', maxHeight: '92%' },
  panel: {
    overflow: 'hidden',
    borderRadius: radius.panel,
    borderWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.elevation.level2,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
