import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack, Text } from '@/components/core';
import { formatNumber } from '@/lib/format';

/** Labelled quantities side by side. They wrap instead of truncating. */
export function StockFigures({ figures }: { figures: Record<string, number | undefined> }): ReactNode {
  return (
    <Row canWrap align="start">
      {Object.entries(figures).map(([label, qty]) => (
        <Stack key={label} role="group" aria-label={label} gap="none" style={styles.figure}>
          <Text variant="bodySmall" color="muted">
            {label}
          </Text>
          <Text variant="titleMedium" color={qty ? (qty < 0 ? 'danger' : 'default') : 'muted'} isTabular>
            {qty === undefined ? '–' : formatNumber(qty)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
