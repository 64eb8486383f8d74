import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ProgressBar, Row, Stack, Text } from '@/components/core';
import type { Order } from '@/domain/orders/schemas';
import { usePackDraft } from '@/hooks/packing/usePackDraft';
import { formatCount, formatNumber } from '@/lib/format';
import { getPackLines } from '@/lib/packing/packDraft';
import type { Tote } from '@/lib/packing/totes';

export function PackProgress({ order, tote }: { order: Order; tote: Tote | undefined }): ReactNode {
  const draft = usePackDraft(order);
  const lines = getPackLines(order, draft);
  const qtyOrdered = sumBy(lines, (line) => line.qtyOrdered);
  const qtyPacked = sumBy(lines, (line) => Math.min(line.qtyPacked, line.qtyOrdered));
  const boxName = `Box ${draft.boxIndex + 1}`;
  return (
    <Stack gap="sm">
      <Row align="baseline" justify="between" canWrap>
        <Text variant="headlineSmall" color="accent" isTabular>
          {tote ? `Tote ${tote.toteNumber}` : boxName}
          {tote && draft.boxCount > 1 ? (
            <Text variant="titleMedium" color="subtle">{` · ${boxName}`}</Text>
          ) : null}
        </Text>
        <Text variant="titleMedium" color={qtyPacked === qtyOrdered ? 'success' : 'default'} isTabular>
          {`${formatNumber(qtyPacked)} of ${formatCount(qtyOrdered, 'unit')}`}
        </Text>
      </Row>
      <ProgressBar label="Packing progress" value={qtyPacked} max={qtyOrdered} />
    </Stack>
  );
}
