import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryView } from '@/components/core';
import { UNKNOWN_CODE_RESULT } from '@/lib/scanner/scanResults';
import { ScreenLayout } from '@/components/shell';
import { useToastScanner } from '@/hooks/scanner/useToastScanner';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useIncomingStock, useProduct } from '@/hooks/useProducts';
import { lookUpProduct } from '@/store/productLookup';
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
  const { data } = query;

  useToastScanner(
    async (scan) => {
      const match = await lookUpProduct(scan);
      if (!match) return UNKNOWN_CODE_RESULT;
      router.setParams({ id: match.product.id });
      return { outcome: 'match', message: match.product.name };
    },
    { isEnabled: !isPane },
  );

  return (
    <ScreenLayout
      title={data?.sku ?? 'Product'}
      backHref="/inventory"
      isPane={isPane}
      offlineUpdatedAt={query.offlineUpdatedAt}
      actions={data && <ProductMenu product={data} locationId={locationId} />}
      footer={data && <ProductActionBar product={data} locationId={locationId} />}
      onRefresh={() => invalidateEntityTypes(['product'])}
    >
      <QueryView query={query}>
        {(product) => (
          <>
            <ProductSummaryCard isQueued={query.isQueued} product={product} incoming={incoming} />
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
