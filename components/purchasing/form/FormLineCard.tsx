import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, FormMoneyField, FormQuantityStepper, IconButton, Row, Stack, Text } from '@/components/core';
import { useCompany } from '@/hooks/useCompany';
import { formatNumber } from '@/lib/format';

import type { FormControl, FormLine } from './formValues';

interface FormLineCardProps extends Pick<FormLine, 'name' | 'sku'> {
  control: FormControl;
  lineIndex: number;
  /** The received units that the line must keep. */
  minQty: number;
  onRemove: (lineIndex: number) => void;
}

export const FormLineCard = memo(function FormLineCard({
  control,
  lineIndex,
  name,
  sku,
  minQty,
  onRemove,
}: FormLineCardProps): ReactNode {
  const currency = useCompany().data?.currency ?? '';
  return (
    <Card isCompact aria-label={name}>
      <Row>
        <Stack gap="none" isFlexible>
          <Text variant="titleMedium" weight="semiBold">
            {name}
          </Text>
          <Text color="muted">{minQty > 0 ? `${sku} · ${formatNumber(minQty)} received` : sku}</Text>
        </Stack>
        {minQty === 0 && (
          <IconButton icon="close" label={`Remove ${name}`} onPress={() => onRemove(lineIndex)} />
        )}
      </Row>
      <Row align="start" justify="between" canWrap>
        <Stack style={styles.quantity}>
          <FormQuantityStepper
            control={control}
            name={`lines.${lineIndex}.qtyOrdered`}
            label="Quantity"
            isLabelHidden={false}
            min={Math.max(1, minQty)}
          />
        </Stack>
        <Stack style={styles.cost}>
          <FormMoneyField
            control={control}
            name={`lines.${lineIndex}.unitCost`}
            label="Unit cost"
            currency={currency}
          />
        </Stack>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  quantity: { maxWidth: '100%' },
  cost: { flexGrow: 1, flexBasis: 120, maxWidth: 200 },
});
