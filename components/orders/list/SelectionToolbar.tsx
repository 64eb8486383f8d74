import type { ReactNode } from 'react';

import { Button, IconButton, Row, Stack, Text } from '@/components/core';
import { MAX_BULK_ORDER_COUNT } from '@/domain/orders/requests';

import type { OrderSelection } from './useOrderSelection';

interface SelectionToolbarProps {
  selection: OrderSelection;
  /** Set while the list has further pages, which the select button does not cover. */
  loadedCount?: number;
}

export function SelectionToolbar({ selection, loadedCount }: SelectionToolbarProps): ReactNode {
  const checkedCount = selection.checkedIds?.size ?? 0;
  return (
    <Row gap="md">
      <IconButton
        variant="secondary"
        icon="close"
        label="Stop selecting"
        shortcut="dismiss"
        onPress={selection.endSelection}
      />
      <Stack isFlexible>
        <Text aria-live="polite" variant="titleMedium" color="accent">
          {checkedCount} selected{checkedCount === MAX_BULK_ORDER_COUNT && ', the most at once'}
        </Text>
      </Stack>
      <Button
        variant="secondary"
        isCompact
        label={loadedCount ? `Select first ${Math.min(loadedCount, MAX_BULK_ORDER_COUNT)}` : 'Select all'}
        onPress={selection.selectLoadedOrders}
      />
    </Row>
  );
}
