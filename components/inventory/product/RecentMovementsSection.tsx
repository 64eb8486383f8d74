import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryView, Section } from '@/components/core';
import { useRecentMovements } from '@/hooks/useProducts';

import { MovementRow } from './MovementRow';

export function RecentMovementsSection({ productId }: { productId: string }): ReactNode {
  return (
    <QueryView query={useRecentMovements(productId)} sectionTitle="History">
      {({ items }) => (
        <Section
          title="History"
          action={
            items.length > 0
              ? { label: 'See all', onPress: () => router.push(`/product/${productId}/history`) }
              : undefined
          }
          caption={items.length === 0 ? 'Every change to its stock will be listed here.' : undefined}
        >
          {items.map((movement) => (
            <MovementRow key={movement.id} movement={movement} />
          ))}
        </Section>
      )}
    </QueryView>
  );
}
