import type { UseQueryResult } from '@tanstack/react-query';
import type { Href } from 'expo-router';

import { binApi } from '@/apis/inventory';
import type { Page } from '@/domain/api/pagination';
import type { AssignBin, Bin } from '@/domain/inventory/binEndpoints';
import { MAX_BIN_LABEL_COUNT } from '@/domain/printing/schemas';
import { useApiQuery, useListQuery, type ListQueryResult } from '@/hooks/useApiQuery';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useOutboxCommand, usePendingCommands } from '@/hooks/useOutbox';
import { usePermission } from '@/hooks/useSession';
import type { BinScanHandler } from '@/lib/scanner/types';
import { binCommands } from '@/store/commands/bins';

export function useBins(locationId: string | null, search: string): ListQueryResult<Bin> {
  return useListQuery(binApi.listBins, locationId ? { query: { locationId, search } } : null);
}

/** As many of the bins of `useBins` as one batch of labels holds. */
export function useLabelBins(locationId: string | null, search: string): UseQueryResult<Page<Bin>> {
  return useApiQuery(
    binApi.listBins,
    locationId ? { query: { locationId, search, pageSize: MAX_BIN_LABEL_COUNT } } : null,
  );
}

/** Returns a function that queues an assignment, and resolves to whether it was stored. */
export function useAssignBin(): (body: AssignBin, productName: string) => Promise<boolean> {
  const enqueueAssignment = useOutboxCommand(binCommands.assignBin);
  return async (body, productName) => {
    const link = body.productId && `/product/${body.productId}`;
    return (await enqueueAssignment({ body }, { title: `Bin for ${productName}`, link })) !== null;
  };
}

/** Returns a function that applies the queued assignments to a product's saved bin. */
export function useBinResolver(): (
  productId: string,
  locationId: string,
  savedBinCode: string | null | undefined,
) => string | null {
  const commands = usePendingCommands(binCommands.assignBin);
  return (productId, locationId, savedBinCode = null) =>
    commands.reduce(
      (binCode, { request: { body } }) =>
        body.productId === productId && body.locationId === locationId ? body.binCode : binCode,
      savedBinCode,
    );
}

export function getBinHref(binCode: string, locationId: string | null): Href {
  return { pathname: '/inventory', params: { binCode, locationId: locationId ?? undefined } };
}

/** Returns a handler that lists a scanned bin's products at the user's location, if their role may see them. */
export function useBinOpener(onOpen: (href: Href) => void): BinScanHandler | undefined {
  const { defaultLocationId } = useDefaultLocation();
  if (!usePermission('inventory.read')) return undefined;
  return (binCode) => {
    onOpen(getBinHref(binCode, defaultLocationId));
    return { outcome: 'match', message: `Bin ${binCode}` };
  };
}
