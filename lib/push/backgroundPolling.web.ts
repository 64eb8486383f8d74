/** A closed tab runs no code. An open one keeps its socket in the background. */
export function startBackgroundPolling(): Promise<void> {
  return Promise.resolve();
}
