import { useState, type ReactNode } from 'react';

import { ActionBar, Button, RadioGroup, Section, Sheet, Text, type Option } from '@/components/core';
import type { PostStocktake } from '@/domain/stocktakes/requests';
import type { Stocktake } from '@/domain/stocktakes/schemas';
import { usePostStocktake } from '@/hooks/stocktakes/useStocktakes';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { getProblem } from '@/lib/errors';
import { formatCount, formatNumber } from '@/lib/format';
import { getErrorMessage } from '@/lib/messages';
import { showToast } from '@/lib/toast';

import type { LineViewName } from './lineViews';
import { VarianceTotals } from './StocktakeSummary';
import { formatProgress } from './stocktakeTexts';

type UncountedAction = PostStocktake['uncountedAction'];

interface PostSheetProps {
  /** The reply to the review. */
  stocktake: Stocktake;
  isReviewing: boolean;
  onStale: () => void;
  onShowLines: (viewName: LineViewName) => void;
  onClose: () => void;
}

export function PostSheet({
  stocktake,
  isReviewing,
  onStale,
  onShowLines,
  onClose,
}: PostSheetProps): ReactNode {
  const { id, number, version, totals } = stocktake;
  const { uncountedLineCount, zeroableLineCount, zeroableValue } = totals;
  const postStocktake = usePostStocktake();
  const formatMoney = useMoneyFormatter();
  const [chosenAction, setChosenAction] = useState<UncountedAction | null>(null);
  const uncountedAction = zeroableLineCount > 0 ? chosenAction : 'keep';

  const options: Option<UncountedAction>[] = [
    { value: 'keep', label: 'Leave as they are', description: "Their stock won't change" },
    {
      value: 'zero',
      label: 'Set to zero',
      description: `${formatCount(zeroableLineCount, 'product')}: ${formatMoney(zeroableValue)} at cost`,
    },
  ];

  function handleError(error: unknown): void {
    if (getProblem(error)?.code === 'stocktake_changed') onStale();
  }

  async function submitPosting(): Promise<void> {
    if (!uncountedAction) return;
    const request = { params: { id }, body: { version, uncountedAction } };
    if (!(await postStocktake.submit(request, { onError: handleError }))) return;
    showToast({ title: `${number} posted` });
    onShowLines('variances');
  }

  return (
    <Sheet
      isOpen
      title={`Review ${number}`}
      subtitle={formatProgress(stocktake)}
      onClose={onClose}
      footer={
        <ActionBar
          hint={uncountedAction ? null : 'Decide on the products not counted'}
          errorMessage={postStocktake.error && getErrorMessage(postStocktake.error)}
        >
          <Button
            label="Post to stock"
            isDisabled={!uncountedAction}
            isLoading={postStocktake.isPending || isReviewing}
            onPress={() => void submitPosting()}
          />
        </ActionBar>
      }
    >
      <Section
        title="Differences"
        variant="padded"
        action={{
          label: 'View',
          'aria-label': 'View the differences',
          onPress: () => onShowLines('variances'),
        }}
      >
        <VarianceTotals totals={totals} />
      </Section>
      {uncountedLineCount > 0 && (
        <Section
          title={`${formatNumber(uncountedLineCount)} not counted`}
          variant="plain"
          action={{
            label: 'View',
            'aria-label': 'View the products not counted',
            onPress: () => onShowLines('uncounted'),
          }}
          caption={
            zeroableLineCount < uncountedLineCount
              ? 'A product is left as it is if none is expected, it awaits a recount, or its stock moved during the stocktake.'
              : undefined
          }
        >
          {zeroableLineCount > 0 && (
            <RadioGroup
              label="Products not counted"
              isLabelHidden
              options={options}
              value={chosenAction}
              onChange={setChosenAction}
            />
          )}
        </Section>
      )}
      <Text color="subtle">
        {"Check that everyone has saved their counts and shows Synced. Posting can't be undone."}
      </Text>
    </Sheet>
  );
}
