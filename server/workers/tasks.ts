import { printingTaskLoaders } from '@/server/printing/tasks';

/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/**
 * The task registry. A task is a function `(input, onProgress) => output` whose input and output survive
 * structured cloning. Each is imported on first use, so a thread loads only the libraries that it needs.
 */
const taskLoaders = {
  solveRoute: async () => (await import('@/server/solver/solveRoute')).solveRoute,
  planFleet: async () => (await import('@/server/solver/planFleet')).planFleet,
  ...printingTaskLoaders,
  readOrderFile: async () => (await import('@/server/integrations/orderFiles/task')).runOrderFileTask,
  readSpreadsheet: async () => (await import('@/server/integrations/spreadsheets/task')).readSpreadsheet,
};

export type TaskName = keyof typeof taskLoaders;
type TaskSignatures = {
  [Name in TaskName]: Awaited<ReturnType<(typeof taskLoaders)[Name]>> extends (
    input: infer Input,
    onProgress: ProgressListener,
  ) => infer Output
    ? { input: Input; output: Awaited<Output> }
    : never;
};
export type TaskInput<Name extends TaskName> = TaskSignatures[Name]['input'];
export type TaskOutput<Name extends TaskName> = TaskSignatures[Name]['output'];

type Task<Name extends TaskName> = (
  input: TaskInput<Name>,
  onProgress: ProgressListener,
) => TaskOutput<Name> | Promise<TaskOutput<Name>>;

export function loadTask<Name extends TaskName>(name: Name): Promise<Task<Name>> {
  const loaders: { [Key in TaskName]: () => Promise<Task<Key>> } = taskLoaders;
  return loaders[name]();
}
