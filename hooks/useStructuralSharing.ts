import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

function createValueSharer<Value>(): (value: Value) => Value {
  let previousValue: Value | undefined;
  return (value) => (previousValue = replaceEqualDeep(previousValue, value));
}

/** Returns an equal of the JSON `value`, in which every unchanged part has its identity of the previous render. */
export function useStructuralSharing<Value>(value: Value): Value {
  const [shareValue] = useState(createValueSharer<Value>);
  return useMemo(() => shareValue(value), [shareValue, value]);
}
