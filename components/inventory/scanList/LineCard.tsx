import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  IconButton,
  QuantityStepper,
  Row,
  Stack,
  Text,
  type QuantityStepperProps,
} from '@/components/core';
import { spacing } from '@/constants';
import type { ScanListActions } from '@/hooks/inventory/useScanList';
import type { ScanListLine } from '@/lib/inventory/scanList';

import { getLineName } from './scanListTexts';

export interface LineCardProps extends Pick<QuantityStepperProps, 'min' | 'max' | 'total' | 'errorMessage'> {
  line: ScanListLine;
  actions: ScanListActions;
  leading: ReactNode;
  subtitle: string;
  canRemove?: boolean;
  /** Shown beside the quantity. */
  children?: ReactNode;
}

export function LineCard({
  line,
  actions,
  leading,
  subtitle,
  canRemove = true,
  errorMessage,
  children,
  ...stepperProps
}: LineCardProps): ReactNode {
  const name = getLineName(line);
  return (
    <Card isCompact aria-label={name}>
      <Row gap="md">
        {leading}
        <Stack gap="none" isFlexible>
          <Text variant="titleMedium" weight="semiBold">
            {name}
          </Text>
          <Text color="muted">{subtitle}</Text>
        </Stack>
        {canRemove && (
          <Stack style={styles.removeButton}>
            <IconButton icon="close" label={`Remove ${name}`} onPress={() => actions.removeLine(line.key)} />
          </Stack>
        )}
      </Row>
      <Row canWrap gap="md">
        <Stack style={styles.quantity}>
          {/* The key discards the typed text when the list recycles this row for another line. */}
          <QuantityStepper
            {...stepperProps}
            key={line.key}
            label={`Quantity of ${name}`}
            value={line.qty}
            errorMessage={line.hasInvalidQty ? 'Enter this quantity again' : errorMessage}
            onChange={(qty) => actions.setQty(line.key, qty)}
            onInvalidText={() => actions.markQtyInvalid(line.key)}
          />
        </Stack>
        {children && !line.hasInvalidQty ? (
          <Stack gap="none" align="end" style={styles.note}>
            {children}
          </Stack>
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  removeButton: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginRight: -spacing.sm },
  quantity: { maxWidth: '100%' },
  note: { flexGrow: 1, flexBasis: 100 },
});
