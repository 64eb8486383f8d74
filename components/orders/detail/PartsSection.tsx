import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow, Section, StatusChip } from '@/components/core';
import { statuses } from '@/constants';
import type { Order } from '@/domain/orders/schemas';

import { getOrderHref } from '../orderLinks';

export function PartsSection({ parts, isPane }: { parts: Order['parts']; isPane?: boolean }): ReactNode {
  if (parts.length === 0) return null;
  return (
    <Section title="Other parts of this order">
      {parts.map(({ id, number, status, isBackordered }) => (
        <ListRow
          key={id}
          icon="call-split"
          title={number}
          subtitle={isBackordered ? 'Backordered' : null}
          trailing={<StatusChip {...statuses.order[status]} />}
          onPress={() => (isPane ? router.setParams({ selected: id }) : router.push(getOrderHref(id)))}
        />
      ))}
    </Section>
  );
}
