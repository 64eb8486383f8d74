import { maxBy } from 'es-toolkit';
import { createStore } from 'zustand';

export interface PriorityRegistry<Value> {
  /** Returns the function that removes the entry. */
  registerEntry: (value: Value, priority: number) => () => void;
  getTopValue: () => Value | undefined;
  subscribe: (listener: () => void) => () => void;
}

let lastPriority = 0;

/** Call during the first render: a child then outranks its parent, and a sheet the screen under it. */
export function allocatePriority(): number {
  lastPriority += 1;
  return lastPriority;
}

export function createPriorityRegistry<Value>(): PriorityRegistry<Value> {
  const store = createStore<{ entries: { value: Value; priority: number }[] }>(() => ({ entries: [] }));

  function registerEntry(value: Value, priority: number): () => void {
    const entry = { value, priority };
    store.setState(({ entries }) => ({ entries: [...entries, entry] }));
    return () => store.setState(({ entries }) => ({ entries: entries.filter((other) => other !== entry) }));
  }

  return {
    registerEntry,
    getTopValue: () => maxBy(store.getState().entries, (entry) => entry.priority)?.value,
    subscribe: store.subscribe,
  };
}
