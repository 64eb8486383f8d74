/** Records a failure that the app recovers from and that the user cannot act on. */
export function logError(error: unknown): void {
  console.warn(error);
}
