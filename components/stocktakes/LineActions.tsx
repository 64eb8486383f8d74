import { useState, type ReactNode } from 'react';

import { ConfirmDialog, ListRow, Section } from '@/components/core';
import type { LineDecision } from '@/domain/stocktakes/requests';
import { sumCounts } from '@/domain/stocktakes/rules';
import type { Stocktake, StocktakeCount, StocktakeLine } from '@/domain/stocktakes/schemas';
import { useCountCommands } from '@/hooks/stocktakes/useCounting';
import { useDecideLine } from '@/hooks/stocktakes/useStocktakes';
import { useCurrentUser } from '@/hooks/useSession';

import type { CountMode } from './CountEntrySheet';

interface LineActionsProps {
  stocktake: Stocktake;
  line: StocktakeLine;
  counts: StocktakeCount[];
  onCount: (mode: CountMode) => void;
  onDone: () => void;
}

export function LineActions({ stocktake, line, counts, onCount, onDone }: LineActionsProps): ReactNode {
  const { addCounts } = useCountCommands(stocktake);
  const decideLine = useDecideLine();
  const [isConfirmingRecount, setIsConfirmingRecount] = useState(false);
  const productId = line.product.id;
  const isCounted = sumCounts(counts) !== null;
  const hasOwnCount = sumCounts(counts, useCurrentUser().id) !== null;
  const isSkipped = line.status === 'skipped';

  async function saveDecision(decision: LineDecision): Promise<void> {
    if (await decideLine.submit({ params: { id: stocktake.id, productId }, body: { decision } })) onDone();
  }

  async function saveZeroCount(): Promise<void> {
    if (await addCounts({ lines: [{ productId, qty: 0 }] })) onDone();
  }

  return (
    <>
      <Section>
        <ListRow
          icon="add"
          title={isCounted ? 'Add more that I found' : 'Enter a count'}
          onPress={() => onCount('add')}
        />
        {hasOwnCount && <ListRow icon="edit" title="Correct my count" onPress={() => onCount('correct')} />}
        {isCounted ? (
          <ListRow
            icon="replay"
            title="Recount"
            subtitle="Sets every count of it aside"
            isDisabled={decideLine.isPending}
            onPress={() => setIsConfirmingRecount(true)}
          />
        ) : (
          <ListRow
            icon="exposure-zero"
            title="Set to zero"
            subtitle="There is none on the shelf"
            onPress={() => void saveZeroCount()}
          />
        )}
        <ListRow
          icon={isSkipped ? 'playlist-add-check' : 'block'}
          title={isSkipped ? 'Include in this stocktake' : 'Leave as is'}
          subtitle={isSkipped ? 'Its count will replace its stock' : "Its stock won't change"}
          isDisabled={decideLine.isPending}
          onPress={() => void saveDecision(isSkipped ? 'include' : 'skip')}
        />
      </Section>
      <ConfirmDialog
        isOpen={isConfirmingRecount}
        icon="replay"
        title="Count it again?"
        message="Everyone's counts of this product are set aside, so count it wherever it is kept."
        confirmLabel="Recount"
        isLoading={decideLine.isPending}
        onConfirm={() => void saveDecision('recount')}
        onClose={() => setIsConfirmingRecount(false)}
      />
    </>
  );
}
