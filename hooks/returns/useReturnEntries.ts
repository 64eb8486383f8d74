import { useCallback, useMemo, useState, type RefObject } from 'react';
import { z } from 'zod';

import { convertEntriesToLines, type ReturnEntry, type ReturnEntryValues } from '@/domain/returns/entries';
import { validateReturnQty } from '@/domain/returns/rules';
import { returnConditionSchema, type ReturnLineInput } from '@/domain/returns/schemas';
import { formatNumber } from '@/lib/format';
import type { ListHandle } from '@/lib/listHandle';
import { getProblemMessage } from '@/lib/messages';

import type { Draft } from '../useDraft';

/** JSON stores the NaN of an invalid quantity as null. */
const storedQtySchema = z
  .int()
  .or(z.null().transform(() => NaN))
  .optional();

export const entryChangesSchema = z.record(
  z.string(),
  z.object({
    qty: storedQtySchema,
    damagedQty: storedQtySchema,
    condition: returnConditionSchema.or(z.literal('mixed')).optional(),
  }),
);

/** By product id. */
type EntryChanges = z.infer<typeof entryChangesSchema>;

export const NO_ENTRY_CHANGES: EntryChanges = {};

export interface ValidatedEntry extends ReturnEntry {
  qtyError?: string;
  damagedQtyError?: string;
}

export type EntryListRef = RefObject<ListHandle | null>;

export interface ReturnEntryEditor {
  entries: ValidatedEntry[];
  lines: ReturnLineInput[];
  isEdited: boolean;
  isValid: boolean;
  updateEntry: (productId: string, changes: Partial<ReturnEntryValues>) => void;
  /** Shows every error and scrolls to the first. Returns true when there is none. */
  validateEntries: () => boolean;
}

function getQtyError({ qty, maxQty }: ReturnEntry): string | undefined {
  const violation = validateReturnQty(qty, maxQty);
  return violation ? getProblemMessage(violation) : undefined;
}

function getDamagedQtyError({ qty, condition, damagedQty }: ReturnEntry): string | undefined {
  if (condition !== 'mixed' || !qty || damagedQty <= qty) return undefined;
  return `Only ${formatNumber(qty)} came back`;
}

/** Applies the user's changes on top of `baseEntries`, whose limits follow the server. */
export function useReturnEntries(
  baseEntries: readonly ReturnEntry[],
  { value: changesByProductId, update: updateChanges }: Pick<Draft<EntryChanges>, 'value' | 'update'>,
  listRef: EntryListRef,
): ReturnEntryEditor {
  const [isSubmitAttempted, setIsSubmitAttempted] = useState(false);

  const entries = useMemo(
    () =>
      baseEntries.map((baseEntry): ValidatedEntry => {
        const entry = { ...baseEntry, ...changesByProductId[baseEntry.productId] };
        return { ...entry, qtyError: getQtyError(entry), damagedQtyError: getDamagedQtyError(entry) };
      }),
    [baseEntries, changesByProductId],
  );
  const updateEntry = useCallback<ReturnEntryEditor['updateEntry']>(
    (productId, changes) =>
      updateChanges((current) => ({
        ...current,
        [productId]: { ...current[productId], ...changes },
      })),
    [updateChanges],
  );

  const isEmpty = entries.every((entry) => entry.qty === 0);
  const invalidIndex = entries.findIndex((entry) =>
    isEmpty ? entry.maxQty > 0 : (entry.qtyError ?? entry.damagedQtyError),
  );
  const isValid = !isEmpty && invalidIndex < 0;

  function addEmptyError(entry: ValidatedEntry, index: number): ValidatedEntry {
    const qtyError = entries.length > 1 ? 'Enter 1 or more for at least one item' : 'Enter 1 or more';
    return index === invalidIndex ? { ...entry, qtyError } : entry;
  }

  return {
    entries: isEmpty && isSubmitAttempted ? entries.map(addEmptyError) : entries,
    lines: convertEntriesToLines(entries),
    isEdited: Object.keys(changesByProductId).length > 0,
    isValid,
    updateEntry,
    validateEntries() {
      setIsSubmitAttempted(true);
      if (invalidIndex >= 0) void listRef.current?.scrollToRow(invalidIndex);
      return isValid;
    },
  };
}
