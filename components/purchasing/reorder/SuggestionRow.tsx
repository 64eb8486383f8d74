import type { ReactNode } from 'react';

import { Button, Card, Checkbox, QuantityStepper, Row, Stack, StatusChip, Text } from '@/components/core';
import { statuses, type StatusAppearance } from '@/constants';
import { SALES_PERIOD_DAYS } from '@/domain/purchasing/reorder';
import type { ReorderReason } from '@/domain/purchasing/schemas';
import type { PlannedLine, UpdatePlannedLines } from '@/hooks/purchasing/useReorderPlan';
import { formatNumber, joinDetails } from '@/lib/format';

interface SuggestionRowProps {
  line: PlannedLine;
  onChange: UpdatePlannedLines;
  onChooseSupplier: (lines: PlannedLine[]) => void;
}

function describeReasons({ qtyBackordered, qtySold }: PlannedLine): Record<ReorderReason, StatusAppearance> {
  return {
    backorder: {
      icon: 'hourglass-top',
      tone: 'danger',
      label: `${formatNumber(qtyBackordered)} on backorder`,
    },
    low_stock: statuses.flag.lowStock,
    recent_sales: {
      icon: 'trending-up',
      tone: 'info',
      label: `${formatNumber(qtySold)} sold in ${SALES_PERIOD_DAYS} days`,
    },
  };
}

export function SuggestionRow({ line, onChange, onChooseSupplier }: SuggestionRowProps): ReactNode {
  const { name, supplier, isSelected, qtyOrdered } = line;
  const appearancesByReason = describeReasons(line);
  const stockText = joinDetails([
    `${formatNumber(line.available)} available`,
    `reorder at ${formatNumber(line.reorderPoint)}`,
    line.qtyIncoming > 0 && `${formatNumber(line.qtyIncoming)} incoming`,
  ]);

  return (
    <Card isCompact aria-label={name}>
      <Row align="start">
        <Stack gap="none" isFlexible>
          <Text variant="titleMedium" weight="semiBold">
            {name}
          </Text>
          <Text color="muted" isTabular>
            {line.sku}
          </Text>
          <Text color="subtle" isTabular>
            {stockText}
          </Text>
        </Stack>
        {supplier !== null && (
          <Checkbox
            isLabelHidden
            label={`Order ${name}`}
            isChecked={isSelected}
            onChange={(isChecked) => onChange([line], { isSelected: isChecked })}
          />
        )}
      </Row>
      <Row canWrap gap="xs">
        {line.reasons.map((reason) => (
          <StatusChip key={reason} {...appearancesByReason[reason]} />
        ))}
      </Row>
      {supplier === null && (
        <Button
          variant="outlined"
          isCompact
          label="Choose supplier"
          onPress={() => onChooseSupplier([line])}
        />
      )}
      {isSelected && (
        <Row align="start">
          <Stack isFlexible>
            <QuantityStepper
              key={line.productId}
              label={`Quantity of ${name}`}
              min={1}
              value={qtyOrdered}
              errorMessage={Number.isNaN(qtyOrdered) ? 'Enter this quantity again' : undefined}
              onChange={(qty) => onChange([line], { qtyOrdered: qty })}
              onInvalidText={() => onChange([line], { qtyOrdered: NaN })}
            />
          </Stack>
          <Button
            variant="text"
            isCompact
            label="Supplier"
            aria-label={`Change supplier of ${name}`}
            onPress={() => onChooseSupplier([line])}
          />
        </Row>
      )}
    </Card>
  );
}
