import type { ReactNode } from 'react';

import { LastUpdated, QueryView, StatusChip } from '@/components/core';
import { ARCHIVED_STATUS } from '@/components/inventory/stockTexts';
import { ScreenLayout } from '@/components/shell';
import { statuses } from '@/constants';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useIncomingStock, useProduct } from '@/hooks/useProducts';
import { invalidateEntityTypes } from '@/store/queryCache';

import { BarcodesSection } from './BarcodesSection';
import { IncomingSection } from './IncomingSection';
import { LocationStockSection } from './LocationStockSection';
import { ProductActionBar } from './ProductActionBar';
import { ProductDetailsSection } from './ProductDetailsSection';
import { ProductMenu } from './ProductMenu';
import { ProductSummaryCard } from './ProductSummaryCard';
import { RecentMovementsSection } from './RecentMovementsSection';

interface ProductScreenProps {
  id: string;
  /** The location that the user is working on, when it is not their default one. */
  locationId?: string;
  isPane?: boolean;
}

export function ProductScreen({ id, locationId, isPane }: ProductScreenProps): ReactNode {
  const query = useProduct(id);
  const incoming = useIncomingStock(id).data?.items;
  const { defaultLocationId } = useDefaultLocation();
  const formatAmount = useMoneyFormatter();
  const isOnline = useIsOnline();
  const { data } = query;

  return (
    <ScreenLayout
      title={data?.name ?? 'Product'}
      subtitle={data && `${data.sku} · ${formatAmount(data.unitPrice)}`}
      backHref="/inventory"
      isPane={isPane}
      status={
        <>
          {Boolean(data?.archivedAt) && <StatusChip {...ARCHIVED_STATUS} />}
          {query.isQueued && <StatusChip {...statuses.flag.queued} />}
        </>
      }
      actions={data && <ProductMenu product={data} locationId={locationId} />}
      footer={data && <ProductActionBar product={data} locationId={locationId} />}
      onRefresh={() => invalidateEntityTypes(['product'])}
    >
      <QueryView query={query}>
        {(product) => (
          <>
            {!isOnline && <LastUpdated at={query.dataUpdatedAt} />}
            <ProductSummaryCard product={product} incoming={incoming} />
            <LocationStockSection
              product={product}
              incoming={incoming}
              ownLocationId={locationId ?? defaultLocationId}
            />
            <IncomingSection incoming={incoming} />
            <ProductDetailsSection product={product} />
            <BarcodesSection product={product} />
            <RecentMovementsSection productId={id} />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
