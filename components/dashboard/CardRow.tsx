import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, IconBox, Stack, Text, Touchable } from '@/components/core';
import { radius, sizes, spacing, type IconName, type Tone } from '@/constants';

interface CardRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  value?: string;
  /** Shown under the text. */
  children?: ReactNode;
  onPress: () => void;
}

/** A link inside a Card. Its negative margin aligns it with the card's padding. */
export function CardRow({ title, subtitle, icon, tone, value, children, onPress }: CardRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconBox icon={icon} tone={tone} />
      <Stack gap={children ? 'xs' : 'none'} isFlexible>
        <Text variant="titleSmall">{title}</Text>
        {subtitle ? (
          <Text color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Stack>
      {value ? (
        <Text variant="titleMedium" isTabular>
          {value}
        </Text>
      ) : null}
      <Icon name="chevron-right" size={20} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    margin: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.banner,
  },
});
