import { useCallback, useMemo, useState } from 'react';

import { groupBySupplier, type SupplierGroup } from '@/domain/purchasing/reorder';
import type { ReorderSuggestion } from '@/domain/purchasing/schemas';

/** `qtyOrdered` is NaN while its text is not a valid quantity. */
export type PlannedLine = ReorderSuggestion & { qtyOrdered: number; isSelected: boolean };
type LineChanges = Partial<Pick<PlannedLine, 'qtyOrdered' | 'isSelected' | 'supplier'>>;
export type UpdatePlannedLines = (lines: readonly PlannedLine[], changes: LineChanges) => void;

interface ReorderPlan {
  groups: SupplierGroup<PlannedLine>[];
  selectedLines: (PlannedLine & { supplier: string })[];
  hasChanges: boolean;
  updateLines: UpdatePlannedLines;
}

/** The buyer's changes on top of `suggestions`. They are kept when the suggestions are refetched. */
export function useReorderPlan(
  locationId: string,
  suggestions: readonly ReorderSuggestion[] | undefined,
): ReorderPlan {
  const [changesByKey, setChangesByKey] = useState<Record<string, LineChanges>>({});

  const updateLines = useCallback<UpdatePlannedLines>(
    (lines, changes) => {
      const keys = lines.map((line) => `${locationId}:${line.productId}`);
      setChangesByKey((previous) => ({
        ...previous,
        ...Object.fromEntries(keys.map((key) => [key, { ...previous[key], ...changes }])),
      }));
    },
    [locationId],
  );

  return useMemo(() => {
    const lines = (suggestions ?? []).map((suggestion) => ({
      ...suggestion,
      qtyOrdered: suggestion.qtySuggested,
      isSelected: suggestion.supplier !== null,
      ...changesByKey[`${locationId}:${suggestion.productId}`],
    }));
    return {
      groups: groupBySupplier(lines),
      selectedLines: lines.flatMap(({ supplier, ...line }) =>
        line.isSelected && supplier ? { ...line, supplier } : [],
      ),
      hasChanges: Object.keys(changesByKey).length > 0,
      updateLines,
    };
  }, [locationId, suggestions, changesByKey, updateLines]);
}
