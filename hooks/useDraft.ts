import { useMemo } from 'react';
import type { z } from 'zod';

import { deleteDraft, getDraftValue, saveDraft, useDraftStore } from '@/store/drafts';

export interface Draft<Value> {
  key: string;
  value: Value;
  /** Returns the latest value, which is newer than `value` between an update and the next render. */
  getValue: () => Value;
  update: (getNextValue: (value: Value) => Value) => void;
  clear: () => void;
}

/**
 * The signed-in user's unfinished work under `key`, such as `receipt:<poId>`, kept across restarts.
 * `initialValue` applies while nothing is stored, or when the stored value does not match `schema`.
 */
export function useDraft<Value>(
  key: string,
  schema: z.ZodType<Value>,
  initialValue: NoInfer<Value>,
): Draft<Value> {
  const storedValue = useDraftStore((drafts) => getDraftValue(drafts[key], schema));
  const actions = useMemo(() => {
    function getValue(): Value {
      return getDraftValue(useDraftStore.getState()[key], schema) ?? initialValue;
    }
    return {
      getValue,
      update: (getNextValue: (value: Value) => Value) => saveDraft(key, getNextValue(getValue())),
      clear: () => deleteDraft(key),
    };
  }, [key, schema, initialValue]);
  return { key, value: storedValue ?? initialValue, ...actions };
}
