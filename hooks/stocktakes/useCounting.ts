import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { createProductMatcher } from '@/domain/barcodes/productMatcher';
import type { ProductReference } from '@/domain/inventory/schemas';
import type { AddCounts } from '@/domain/stocktakes/requests';
import { applyCorrection } from '@/domain/stocktakes/rules';
import type { Stocktake, StocktakeCount } from '@/domain/stocktakes/schemas';
import { useScanList, type ScanListDraft } from '@/hooks/inventory/useScanList';
import { useOutboxCommand, usePendingCommands } from '@/hooks/useOutbox';
import { useCurrentUser } from '@/hooks/useSession';
import { scanListSchema, type ScanList } from '@/lib/inventory/scanList';
import { announceOutcome } from '@/store/announceOutcome';
import { stocktakeCommands } from '@/store/commands/stocktakes';
import { getDraftValue, useDraftStore } from '@/store/drafts';

const DRAFT_KEY_PREFIX = 'stocktake:';

interface PendingCounts {
  hasQueuedCounts: boolean;
  /** Applies the queued commands to a product's saved counts. Returns `counts` itself when none concerns it. */
  applyQueuedCounts: (product: ProductReference, counts?: StocktakeCount[]) => StocktakeCount[];
}

/** Each function resolves to whether its command was stored. */
interface CountCommands {
  addCounts: (body: AddCounts, draft?: { key: string }) => Promise<boolean>;
  correctCount: (product: ProductReference, qty: number | null) => Promise<boolean>;
}

/** The user's scans that are not yet added to the stocktake. */
export function useCountDraft(stocktakeId: string): ScanListDraft {
  return useScanList(DRAFT_KEY_PREFIX + stocktakeId);
}

/** The user's non-empty count drafts, also of closed stocktakes. */
export function useCountDrafts(): { stocktakeId: string; list: ScanList }[] {
  return Object.entries(useDraftStore()).flatMap(([key, draft]) => {
    const list = key.startsWith(DRAFT_KEY_PREFIX) ? getDraftValue(draft, scanListSchema) : null;
    return list?.lines.length ? { stocktakeId: key.slice(DRAFT_KEY_PREFIX.length), list } : [];
  });
}

function listQueuedQuantities(
  product: ProductReference,
  { lines, unresolvedScans = [] }: AddCounts,
): number[] {
  return [
    ...lines.flatMap((line) => (line.productId === product.id ? line.qty : [])),
    ...unresolvedScans.flatMap((scan) => {
      const match = createProductMatcher([product])(scan);
      return match ? match.qty * scan.scanCount : [];
    }),
  ];
}

export function usePendingCounts(stocktakeId: string): PendingCounts {
  const { id: userId, name: userName } = useCurrentUser();
  const additions = usePendingCommands(stocktakeCommands.addStocktakeCounts);
  const corrections = usePendingCommands(stocktakeCommands.correctStocktakeCount);
  const commands = useMemo(
    () =>
      sortBy([...additions, ...corrections], ['sequence']).filter(
        ({ request }) => request.params.id === stocktakeId,
      ),
    [additions, corrections, stocktakeId],
  );

  function applyQueuedCounts(
    product: ProductReference,
    savedCounts: StocktakeCount[] = [],
  ): StocktakeCount[] {
    return commands.reduce((counts, { request: { params, body }, createdAt: occurredAt }) => {
      if ('qty' in body) {
        const isCorrected = 'productId' in params && params.productId === product.id;
        return isCorrected ? applyCorrection(counts, userId, body.qty) : counts;
      }
      const quantities = listQueuedQuantities(product, body);
      if (quantities.length === 0) return counts;
      return [
        ...counts,
        ...quantities.map((qty) => ({ userId, userName, qty, occurredAt, isVoided: false })),
      ];
    }, savedCounts);
  }

  return { hasQueuedCounts: commands.length > 0, applyQueuedCounts };
}

export function useCountCommands({ id, number }: Stocktake): CountCommands {
  const enqueueCounts = useOutboxCommand(stocktakeCommands.addStocktakeCounts);
  const enqueueCorrection = useOutboxCommand(stocktakeCommands.correctStocktakeCount);
  const link = `/stocktake/${id}`;
  return {
    async addCounts(body, draft) {
      const item = await enqueueCounts(
        { params: { id }, body },
        { title: `Count for ${number}`, link, draft },
      );
      if (item) announceOutcome(item.id, 'Count');
      return item !== null;
    },
    async correctCount(product, qty) {
      const title = `Corrected count of ${product.name} for ${number}`;
      const item = await enqueueCorrection(
        { params: { id, productId: product.id }, body: { qty } },
        { title, link },
      );
      if (item) announceOutcome(item.id, 'Correction');
      return item !== null;
    },
  };
}
