import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Checkbox, Row, Stack, Text } from '@/components/core';
import { spacing } from '@/constants';
import { sumLineCosts } from '@/domain/purchasing/purchaseOrders';
import type { SupplierGroup } from '@/domain/purchasing/reorder';
import type { PlannedLine, UpdatePlannedLines } from '@/hooks/purchasing/useReorderPlan';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { formatPartOfWhole, joinDetails } from '@/lib/format';

interface SupplierHeadingProps extends SupplierGroup<PlannedLine> {
  onChange: UpdatePlannedLines;
  onChooseSupplier: (lines: PlannedLine[]) => void;
}

export function SupplierHeading({
  supplier,
  lines,
  onChange,
  onChooseSupplier,
}: SupplierHeadingProps): ReactNode {
  const formatAmount = useMoneyFormatter();
  const selectedLines = lines.filter((line) => line.isSelected);
  const totalCost = sumLineCosts(selectedLines.filter((line) => !Number.isNaN(line.qtyOrdered)));
  return (
    <Row style={styles.heading}>
      <Stack gap="none" isFlexible>
        <Text role="heading" aria-level={2} variant="titleMedium" color="accent">
          {supplier ?? 'No supplier yet'}
        </Text>
        <Text color="muted" isTabular>
          {joinDetails([
            `${formatPartOfWhole(selectedLines.length, lines.length)} selected`,
            totalCost && formatAmount(totalCost),
          ])}
        </Text>
      </Stack>
      {supplier !== null && (
        <Checkbox
          isLabelHidden
          label={`Order everything from ${supplier}`}
          isChecked={selectedLines.length === lines.length}
          onChange={(isSelected) => onChange(lines, { isSelected })}
        />
      )}
      {supplier === null && lines.length > 1 && (
        <Button variant="text" isCompact label="Choose for all" onPress={() => onChooseSupplier(lines)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingLeft: spacing.xs, paddingRight: spacing.lg },
});
