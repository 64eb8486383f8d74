import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ChipRow, EmptyState, getRecordKey, PagedList, QueryView } from '@/components/core';
import { LocationFilterChip } from '@/components/locations';
import { ScreenLayout } from '@/components/shell';
import type { Movement } from '@/domain/inventory/schemas';
import { useMovements, useProduct } from '@/hooks/useProducts';

import { MovementRow } from './MovementRow';

function renderMovement(movement: Movement): ReactElement {
  return <MovementRow movement={movement} isCard />;
}

export function MovementHistoryScreen({ id, locationId }: { id: string; locationId?: string }): ReactNode {
  const productQuery = useProduct(id);
  const query = useMovements(id, locationId);
  return (
    <ScreenLayout
      title="Stock history"
      subtitle={productQuery.data?.name}
      backHref={`/product/${id}`}
      isScrollable={false}
      toolbar={
        <ChipRow>
          <LocationFilterChip
            value={locationId}
            onChange={(value) => router.setParams({ locationId: value })}
          />
        </ChipRow>
      }
    >
      <PagedList
        query={query}
        getItemKey={getRecordKey}
        renderItem={renderMovement}
        empty={
          <QueryView query={productQuery}>
            {() => (
              <EmptyState
                icon="history"
                title="No movements yet"
                message="Receipts, dispatches, counts and transfers appear here."
              />
            )}
          </QueryView>
        }
      />
    </ScreenLayout>
  );
}
