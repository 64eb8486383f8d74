import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { durationsMs, radius, sizes, spacing, type Tone } from '@/constants';
import { createThemedStyles, useAppTheme } from '@/hooks/useAppTheme';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import type { ToastAction } from '@/lib/toast';

import { Button } from '../actions/Button';
import { IconButton } from '../actions/IconButton';
import { IconBox } from '../display/IconBox';
import { Text } from '../display/Text';
import { ToastLayer } from './ToastLayer';
import { toneIcons } from './toneIcons';

type ToastParams = ToastConfigParams<{ action?: ToastAction } | undefined>;

function ToastCard({
  tone,
  text1: title,
  text2: message,
  props,
  isVisible,
  hide,
}: ToastParams & { tone: Tone }): ReactNode {
  const { tones } = useAppTheme();
  const { isPhone } = useBreakpoints();
  const styles = useStyles();
  if (!isVisible) return null;

  const action = props?.action;
  const hasIcon = !(action && isPhone);
  return (
    <View style={styles.margin}>
      <View
        role={tone === 'danger' ? 'alert' : 'status'}
        style={[styles.card, { borderColor: tones[tone].text }]}
      >
        {hasIcon && <IconBox icon={toneIcons[tone]} tone={tone} size="small" />}
        <View style={[styles.content, hasIcon && styles.afterIcon]}>
          <View style={styles.text}>
            <Text variant="titleSmall">{title}</Text>
            {message ? <Text color="subtle">{message}</Text> : null}
          </View>
          {action && (
            <Button
              variant="text"
              isCompact
              label={action.label}
              style={styles.action}
              onPress={() => {
                hide();
                action.onPress();
              }}
            />
          )}
        </View>
        <IconButton icon="close" label="Dismiss message" onPress={hide} />
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: (params: ToastParams) => <ToastCard {...params} tone="success" />,
  info: (params: ToastParams) => <ToastCard {...params} tone="info" />,
  warning: (params: ToastParams) => <ToastCard {...params} tone="warning" />,
  error: (params: ToastParams) => <ToastCard {...params} tone="danger" />,
};

/** Renders what `showToast` shows. Of several hosts, the one that mounted last is used. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ToastLayer>
      <Toast config={toastConfig} topOffset={insets.top + spacing.md} visibilityTime={durationsMs.toast} />
    </ToastLayer>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  margin: { width: '100%', maxWidth: 520, paddingHorizontal: sizes.screenMargin, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radius.tile,
    borderWidth,
    backgroundColor: colors.elevation.level3,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  afterIcon: { paddingLeft: spacing.md },
  // The action wraps below a text that would be narrower than this basis.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: spacing.md },
  action: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.sm },
}));
