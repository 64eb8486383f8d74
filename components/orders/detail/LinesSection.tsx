import { compact, pick } from 'es-toolkit';
import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { Button, DetailRow, ListRow, Row, Section, StatusChip, Text } from '@/components/core';
import type { StatusAppearance } from '@/constants';
import { sumLineValues } from '@/domain/common/money';
import { sumQty } from '@/domain/common/quantities';
import type { Order, OrderLine } from '@/domain/orders/schemas';
import { formatCount, formatMoney, formatNumber } from '@/lib/format';

import type { OrderControls } from './useOrderActions';

const COLLAPSED_LINE_COUNT = 20;
/** Later lines are below the fold, and are mounted after the first paint. */
const FIRST_PAINT_LINE_COUNT = 7;

function getLineStatus(
  { status }: Order,
  { productId, qty, qtyReserved }: OrderLine,
): StatusAppearance | null {
  if (!productId) return { label: 'Unknown SKU', tone: 'warning', icon: 'flag' };
  if (status !== 'confirmed') return null;
  if (qtyReserved === qty) return { label: 'Reserved', tone: 'success', icon: 'check' };
  const label = compact([
    qtyReserved > 0 && `${formatNumber(qtyReserved)} reserved`,
    `${formatNumber(qty - qtyReserved)} short`,
  ]).join(', ');
  return { label, tone: 'warning', icon: 'hourglass-empty' };
}

function LineRow({ order, line }: { order: Order; line: OrderLine }): ReactNode {
  const status = getLineStatus(order, line);
  return (
    <ListRow
      title={line.name || (line.sku ?? 'Unnamed item')}
      subtitle={line.sku}
      trailing={
        <Text variant="titleLarge" isTabular>
          × {formatNumber(line.qty)}
        </Text>
      }
      onPress={line.productId ? () => router.push(`/product/${line.productId}`) : undefined}
    >
      <Row justify="between" canWrap>
        <Text color="subtle" isTabular>
          {formatMoney(sumLineValues([line]), order.currency)}
          {line.qty > 1 && (
            <Text color="muted">{` · ${formatMoney(line.unitPrice, order.currency)} each`}</Text>
          )}
        </Text>
        {status && <StatusChip {...status} />}
      </Row>
    </ListRow>
  );
}

export function LinesSection({ order, controls }: { order: Order; controls: OrderControls }): ReactNode {
  const { lines, total, amountDue, currency } = order;
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedLineCount = useDeferredValue(COLLAPSED_LINE_COUNT, FIRST_PAINT_LINE_COUNT);
  const shownLines = isExpanded ? lines : lines.slice(0, collapsedLineCount);
  const scanAction = controls.findAction('scan_to_pack');
  return (
    <Section title="Items" action={scanAction && pick(scanAction, ['label', 'icon', 'onPress'])}>
      {shownLines.map((line) => (
        <LineRow key={line.id} order={order} line={line} />
      ))}
      {!isExpanded && lines.length > COLLAPSED_LINE_COUNT && (
        <Button
          variant="text"
          label={`Show all ${formatCount(lines.length, 'line')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <DetailRow
        isTotal
        label={`Total, ${formatCount(sumQty(lines), 'unit')}`}
        value={formatMoney(total, currency)}
      />
      {amountDue && Number(amountDue) > 0 ? (
        <DetailRow label="To collect" color="warning" value={formatMoney(amountDue, currency)} />
      ) : null}
    </Section>
  );
}
