import DataLoader from 'dataloader';

import type { Database } from './pool';

/**
 * Defines an operation whose calls within one event loop iteration share a run of `runBatch`, which returns a
 * result per input. It starts after all of those calls and nothing is cached, so no result is stale.
 */
export function defineBatchedOperation<Input, Result>(
  runBatch: (db: Database, inputs: readonly Input[]) => Promise<Result[]>,
): (db: Database, input: Input) => Promise<Result> {
  const loadersByDatabase = new WeakMap<Database, DataLoader<Input, Result>>();
  return (db, input) => {
    const loader =
      loadersByDatabase.get(db) ??
      new DataLoader<Input, Result>((inputs) => runBatch(db, inputs), {
        cache: false,
        batchScheduleFn: setImmediate,
      });
    loadersByDatabase.set(db, loader);
    return loader.load(input);
  };
}
