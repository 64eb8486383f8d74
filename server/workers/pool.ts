import { availableParallelism } from 'node:os';
import { MessageChannel } from 'node:worker_threads';

import { clamp, limitAsync } from 'es-toolkit';
import { Piscina } from 'piscina';

import type { ProgressListener, TaskInput, TaskName, TaskOutput } from './tasks';
import type { TaskMessage } from './worker';

const IDLE_TIMEOUT_MS = 60_000;
/** A quarter of Node's default, which a thread that parses a large file fills completely. */
const YOUNG_GENERATION_MB = 12;

interface RunTaskOptions {
  /** Aborting terminates the task's thread, and `runTask` rejects with an `AbortError`. */
  signal?: AbortSignal;
  onProgress?: ProgressListener;
  /** Buffers of the input that move to the thread instead of being copied. They become empty for the caller. */
  transferList?: ArrayBuffer[];
}

export interface WorkerPool {
  runTask: <Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    options?: RunTaskOptions,
  ) => Promise<TaskOutput<Name>>;
  /** Terminates every thread and rejects unfinished tasks. */
  close: () => Promise<void>;
}

/** Runs CPU-bound tasks off the event loop. `workerUrl` locates the compiled `worker.ts`. */
export function createWorkerPool({ workerUrl }: { workerUrl: URL }): WorkerPool {
  // At least two threads, so that one long task does not block every short one.
  const maxThreads = clamp(availableParallelism() - 1, 2, 4);
  const piscina = new Piscina({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
  });
  // Tasks wait here, because piscina starts no thread for its own queue after its last thread was aborted.
  const runOnThread = limitAsync(piscina.run.bind(piscina), maxThreads);

  async function runTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    { signal, onProgress, transferList = [] }: RunTaskOptions = {},
  ): Promise<TaskOutput<Name>> {
    const { port1: listenerPort, port2: progressPort } = new MessageChannel();
    if (onProgress) listenerPort.on('message', onProgress);
    const message: TaskMessage<Name> = { name, input, progressPort };
    try {
      return (await runOnThread(message, {
        signal,
        transferList: [progressPort, ...transferList],
      })) as TaskOutput<Name>;
    } finally {
      listenerPort.close();
    }
  }

  return { runTask, close: () => piscina.destroy() };
}
