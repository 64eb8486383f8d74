import { type RefObject, useLayoutEffect, useRef } from 'react';

/** Returns a ref to the `value` of the last committed render. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const valueRef = useRef(value);
  useLayoutEffect(() => {
    valueRef.current = value;
  });
  return valueRef;
}
