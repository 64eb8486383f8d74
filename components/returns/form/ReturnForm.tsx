import { Redirect } from 'expo-router';
import { useMemo, useRef, useState, type ReactNode } from 'react';

import { UnsavedChangesGuard } from '@/components/shell';
import type { Order } from '@/domain/orders/schemas';
import { createOrderEntries } from '@/domain/returns/entries';
import type { CustomerReturn } from '@/domain/returns/schemas';
import { NO_ENTRY_CHANGES, useReturnEntries, type EntryListRef } from '@/hooks/returns/useReturnEntries';
import { useReturnSubmission } from '@/hooks/returns/useReturnSubmission';

import { getReturnHref } from '../returnAppearance';
import { ItemsStep } from './ItemsStep';
import { NothingToReturn } from './NothingToReturn';
import { ReasonStep } from './ReasonStep';

interface ReturnFormProps {
  order: Order;
  /** The order's existing returns. */
  returns: readonly CustomerReturn[];
  onChangeOrder: () => void;
}

export function ReturnForm({ order, returns, onChangeOrder }: ReturnFormProps): ReactNode {
  const listRef: EntryListRef = useRef(null);
  const [changes, setChanges] = useState(NO_ENTRY_CHANGES);
  const editor = useReturnEntries(
    useMemo(() => createOrderEntries(order.lines, returns), [order.lines, returns]),
    { value: changes, update: setChanges },
    listRef,
  );
  const submission = useReturnSubmission(order.id, editor.lines);
  const [step, setStep] = useState<'items' | 'reason'>('items');

  function showItemsStep(): void {
    submission.form.clearErrors('root');
    setStep('items');
  }

  if (submission.savedReturn) return <Redirect href={getReturnHref(submission.savedReturn.id)} />;

  const hasReturnableUnits = order.status === 'delivered' && editor.entries.some((entry) => entry.maxQty > 0);
  if (!hasReturnableUnits && step === 'items')
    return <NothingToReturn order={order} onChangeOrder={onChangeOrder} />;
  return (
    <>
      {step === 'items' ? (
        <ItemsStep
          order={order}
          returns={returns}
          editor={editor}
          listRef={listRef}
          onBack={onChangeOrder}
          onNext={() => setStep('reason')}
        />
      ) : (
        <ReasonStep order={order} lines={editor.lines} submission={submission} onBack={showItemsStep} />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={editor.isEdited} />
    </>
  );
}
