import type { ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

import { Touchable } from '../actions/Touchable';
import { Box } from '../layout/Box';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  title?: string;
  /** Shown opposite `title`. */
  trailing?: ReactNode;
  footer?: ReactNode;
  /** A smaller radius, padding and gap, for the items of a list. */
  isCompact?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
  onPressIn?: () => void;
  onLongPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  title,
  trailing,
  footer,
  isCompact,
  isSelected,
  onPress,
  onPressIn,
  onLongPress,
  'aria-label': accessibleName,
  style,
  testID,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, isCompact && styles.compact, isSelected && styles.selected, style];
  const content = (
    <>
      {title ? (
        <Box style={styles.header}>
          <Text role="heading" aria-level={2} variant="labelSmall" color="muted" style={styles.title}>
            {title}
          </Text>
          {trailing}
        </Box>
      ) : null}
      {children}
      {footer ? <Box style={styles.footer}>{footer}</Box> : null}
    </>
  );

  if (onPress) {
    return (
      <Touchable
        aria-label={accessibleName}
        aria-current={isSelected}
        onPress={onPress}
        onPressIn={onPressIn}
        onLongPress={onLongPress}
        style={cardStyle}
        testID={testID}
      >
        {content}
      </Touchable>
    );
  }
  const groupName = accessibleName ?? title;
  return (
    <Box role={groupName ? 'group' : undefined} aria-label={groupName} style={cardStyle} testID={testID}>
      {content}
    </Box>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.card,
    borderWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.elevation.level1,
  },
  compact: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.panel,
    // A rounded clip on every row slows down each frame of a browser's scroll.
    ...(Platform.OS === 'web' && { overflow: 'visible' }),
  },
  selected: { borderColor: colors.secondary, backgroundColor: colors.selection },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  footer: { paddingTop: spacing.md, borderTopWidth: borderWidth, borderColor: colors.outlineVariant },
}));
