import type { ReactNode } from 'react';

import { Row, Stack, Text } from '@/components/core';
import type { ContentLine } from '@/domain/orders/boxContents';
import { formatNumber } from '@/lib/format';

const MAX_SUMMARY_ITEM_COUNT = 3;

/** One line of text for a checklist. It is empty when the contents are unknown. */
export function summarizeContents(items: readonly ContentLine[] = []): string {
  const summary = items
    .slice(0, MAX_SUMMARY_ITEM_COUNT)
    .map(({ name, qty }) => `${formatNumber(qty)}\u00a0×\u00a0${name}`)
    .join(' · ');
  const otherCount = items.length - MAX_SUMMARY_ITEM_COUNT;
  return otherCount > 0 ? `${summary} · ${formatNumber(otherCount)} more` : summary;
}

/** Renders nothing when the contents are unknown. */
export function BoxContents({ items = [] }: { items: readonly ContentLine[] | undefined }): ReactNode {
  if (items.length === 0) return null;
  return (
    <Stack gap="xs">
      {items.map(({ productId, name, qty }) => (
        <Row key={productId} align="start" gap="md">
          <Stack isFlexible>
            <Text color="subtle">{name}</Text>
          </Stack>
          <Text color="subtle" weight="semiBold" isTabular>{`× ${formatNumber(qty)}`}</Text>
        </Row>
      ))}
    </Stack>
  );
}
