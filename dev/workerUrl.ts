/** The `workerUrl` for `createWorkerPool` when the server runs from its TypeScript source. */
export const sourceWorkerUrl = new URL('./workerBootstrap.mjs', import.meta.url);
