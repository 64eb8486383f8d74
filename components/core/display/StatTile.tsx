import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type IconName, radius, spacing, type TextVariant, type Tone } from '@/constants';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { type DateInput, formatNumber } from '@/lib/format';

import { Box } from '../layout/Box';
import { Card } from './Card';
import { IconBox } from './IconBox';
import { LastUpdated } from './LastUpdated';
import { Text } from './Text';

/** Returns the largest variant at which the value fits on one line of a TileGrid cell. */
function getValueVariant(characterCount: number, isDesktop: boolean): TextVariant {
  if (characterCount <= (isDesktop ? 11 : 7)) return 'headlineMedium';
  return characterCount <= (isDesktop ? 16 : 10) ? 'titleLarge' : 'titleMedium';
}

interface StatTileProps {
  label: string;
  value: string | number;
  icon: IconName;
  tone?: Tone;
  caption?: string;
  updatedAt?: DateInput | null;
  /** Names the outside page that `onPress` opens. */
  linkText?: string;
  onPress?: () => void;
}

export function StatTile({
  label,
  value,
  icon,
  tone,
  caption,
  updatedAt,
  linkText,
  onPress,
}: StatTileProps): ReactNode {
  const { isDesktop } = useBreakpoints();
  const valueText = typeof value === 'number' ? formatNumber(value) : value;
  return (
    <Card aria-label={onPress ? undefined : label} onPress={onPress} style={styles.tile}>
      <Box style={styles.header}>
        <Text variant="labelSmall" color="muted" style={styles.label}>
          {label}
        </Text>
        <IconBox icon={icon} tone={tone} size="small" />
      </Box>
      <Box style={styles.body}>
        <Text variant={getValueVariant(valueText.length, isDesktop)} weight="bold">
          {valueText}
        </Text>
        {caption ? <Text color="subtle">{caption}</Text> : null}
        {linkText ? (
          <Text variant="bodySmall" color="link">
            {linkText}
          </Text>
        ) : null}
      </Box>
      {updatedAt ? <LastUpdated at={updatedAt} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.sm, minHeight: 112, padding: 14, borderRadius: radius.tile },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1, letterSpacing: 0.6 },
  body: { flexGrow: 1 },
});
