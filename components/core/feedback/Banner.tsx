import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type IconName, radius, sizes, spacing, type Tone } from '@/constants';

import { Touchable } from '../actions/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { useToneFillStyles } from '../display/toneStyles';
import { Box } from '../layout/Box';
import { toneIcons } from './toneIcons';

interface BannerProps {
  message: string;
  title?: string;
  isTitleLarge?: boolean;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  isTitleLarge,
  tone = 'info',
  icon = toneIcons[tone],
  action,
  style,
}: BannerProps): ReactNode {
  const fillStyles = useToneFillStyles();
  return (
    <Box
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, fillStyles[tone], style]}
    >
      <Box style={styles.content}>
        <Icon name={icon} size={20} color={tone} />
        <Box style={styles.text}>
          {title ? (
            <Text variant={isTitleLarge ? 'headlineSmall' : 'titleSmall'} color={tone}>
              {title}
            </Text>
          ) : null}
          <Text color={title ? 'default' : tone} weight={title ? 'regular' : 'medium'}>
            {message}
          </Text>
        </Box>
      </Box>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="labelLarge" color={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.control,
  },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: 14,
  },
  text: { flex: 1, gap: 2 },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
