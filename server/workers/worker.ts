import type { MessagePort } from 'node:worker_threads';

import { loadTask, type TaskInput, type TaskName, type TaskOutput } from './tasks';

export interface TaskMessage<Name extends TaskName> {
  name: Name;
  input: TaskInput<Name>;
  progressPort: MessagePort;
}

/** The entry point of a worker thread; piscina calls the default export. */
export default async function executeTask<Name extends TaskName>({
  name,
  input,
  progressPort,
}: TaskMessage<Name>): Promise<TaskOutput<Name>> {
  const task = await loadTask(name);
  return task(input, (fraction) => progressPort.postMessage(fraction));
}
