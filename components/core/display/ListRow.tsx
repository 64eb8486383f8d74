import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { DISABLED_OPACITY, type IconName, radius, sizes, spacing, type Tone } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

import { Touchable, type TouchableProps } from '../actions/Touchable';
import { Box } from '../layout/Box';
import { Icon } from './Icon';
import { IconBox } from './IconBox';
import { Text } from './Text';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'onLongPress' | 'testID'
> {
  title: string;
  /** Each text of an array is truncated to one line. */
  subtitle?: string | string[] | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon box, for example with an Avatar. */
  leading?: ReactNode;
  value?: string | number;
  /** Replaces the chevron. It must not be pressable when the row has `onPress`: use `action`. */
  trailing?: ReactNode;
  /** A control beside the row's pressable area. */
  action?: ReactNode;
  /** Shown under the title and subtitle, at the row's full width. */
  children?: ReactNode;
  /** Gives the row its own border and fill, for use outside a Section. */
  isCard?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  action,
  children,
  isCard,
  isSelected,
  isDisabled,
  onPress,
  onLongPress,
  ...viewProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const hasChevron = onPress !== undefined && trailing === undefined && !action;
  // Only a card has a border that can show the selection.
  const titleColor = isSelected && !isCard ? 'accent' : 'default';
  const frameStyle = [isCard && styles.card, isSelected && styles.selected];
  const rowStyle = [styles.row, action ? styles.fill : frameStyle];
  const content = (
    <>
      <Box style={styles.summary}>
        {leading ?? (icon && <IconBox icon={icon} tone={isDisabled ? 'neutral' : tone} />)}
        <Box style={styles.text}>
          <Text
            variant="titleMedium"
            weight="semiBold"
            color={titleColor}
            style={isDisabled && styles.disabled}
          >
            {title}
          </Text>
          {compact([subtitle].flat()).map((text, index) => (
            <Text key={index} color="muted" numberOfLines={Array.isArray(subtitle) ? 1 : undefined}>
              {text}
            </Text>
          ))}
        </Box>
        {value !== undefined && (
          <Text variant="titleSmall" color="subtle" align="right" isTabular style={styles.value}>
            {value}
          </Text>
        )}
        {isDisabled && trailing ? <Box style={styles.disabled}>{trailing}</Box> : trailing}
        {hasChevron && <Icon name="chevron-right" size={20} color="muted" />}
      </Box>
      {children}
    </>
  );
  const row = onPress ? (
    <Touchable
      {...viewProps}
      aria-current={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  ) : (
    <Box {...viewProps} style={rowStyle}>
      {content}
    </Box>
  );

  if (!action) return row;
  return (
    <Box style={[styles.actionRow, frameStyle]}>
      {row}
      {action}
    </Box>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth, hasLargeText }) => ({
  // With large text, a wide trailing element moves under the title instead of breaking its words.
  summary: {
    flexDirection: 'row',
    flexWrap: hasLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  row: {
    justifyContent: 'center',
    gap: 10,
    minHeight: sizes.row,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  card: {
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.elevation.level1,
  },
  selected: { borderColor: colors.secondary, backgroundColor: colors.selection },
  disabled: { opacity: DISABLED_OPACITY },
  actionRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  fill: { flex: 1 },
  text: { flex: 1, gap: 2, minWidth: hasLargeText ? '60%' : 0 },
  value: { maxWidth: hasLargeText ? '100%' : '45%' },
}));
