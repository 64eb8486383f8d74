import type { ReactNode } from 'react';
import { z } from 'zod';

import { Button, FormNumberField, FormSheet } from '@/components/core';
import { nonNegativeQtySchema } from '@/domain/common/schemas';
import { sumCounts } from '@/domain/stocktakes/rules';
import type { Stocktake, StocktakeCount, StocktakeLine } from '@/domain/stocktakes/schemas';
import { useCountCommands } from '@/hooks/stocktakes/useCounting';
import { useCurrentUser } from '@/hooks/useSession';
import { useZodForm } from '@/hooks/useZodForm';

import { formatCounters } from './stocktakeTexts';

export type CountMode = 'add' | 'correct';

const countFormSchema = z.object({ qty: nonNegativeQtySchema });

const CORRECTION_HINT = 'All that you found when you counted. To count the shelf as it is now, use Recount.';

interface CountEntrySheetProps {
  stocktake: Stocktake;
  line: StocktakeLine;
  counts: StocktakeCount[];
  mode: CountMode;
  onClose: () => void;
}

export function CountEntrySheet({
  stocktake,
  line: { product },
  counts,
  mode,
  onClose,
}: CountEntrySheetProps): ReactNode {
  const userId = useCurrentUser().id;
  const { addCounts, correctCount } = useCountCommands(stocktake);
  const isCorrection = mode === 'correct';
  const form = useZodForm(countFormSchema, {
    qty: isCorrection ? (sumCounts(counts, userId) ?? 0) : undefined,
  });
  const counterText = formatCounters(counts, userId);
  const additionHint = counterText
    ? `This adds to ${counterText}.`
    : 'Picked and packed units are added for you.';

  const handleSubmit = form.handleSubmit(async ({ qty }) => {
    const isStored = await (isCorrection
      ? correctCount(product, qty)
      : addCounts({ lines: [{ productId: product.id, qty }] }));
    if (isStored) onClose();
  });

  async function withdrawCount(): Promise<void> {
    if (await correctCount(product, null)) onClose();
  }

  return (
    <FormSheet
      control={form.control}
      title={isCorrection ? 'Correct my count' : 'Count'}
      subtitle={product.name}
      submitLabel="Save count"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormNumberField
        control={form.control}
        name="qty"
        label="Units found"
        hint={isCorrection ? CORRECTION_HINT : additionHint}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void handleSubmit()}
      />
      {isCorrection && (
        <Button variant="secondary" isCompact label="Remove my count" onPress={() => void withdrawCount()} />
      )}
    </FormSheet>
  );
}
