/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/**
 * The task registry. A task is a function `(input, onProgress) => output` whose input and output survive
 * structured cloning. Each is imported on first use, so a thread loads only the libraries that it needs.
 */
const taskLoaders = {};

export type TaskName = keyof typeof taskLoaders;
type RegisteredTask<Name extends TaskName> = Awaited<ReturnType<(typeof taskLoaders)[Name]>>;
export type TaskInput<Name extends TaskName> = Parameters<RegisteredTask<Name>>[0];
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<RegisteredTask<Name>>>;

type Task<Name extends TaskName> = (
  input: TaskInput<Name>,
  onProgress: ProgressListener,
) => TaskOutput<Name> | Promise<TaskOutput<Name>>;

export function loadTask<Name extends TaskName>(name: Name): Promise<Task<Name>> {
  const loaders: { [Key in TaskName]: () => Promise<Task<Key>> } = taskLoaders;
  return loaders[name]();
}
