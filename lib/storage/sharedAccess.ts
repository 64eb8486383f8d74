// A phone runs one instance of the app, so nothing else shares its storage.

export function watchExternalWrites(_listener: (key: string) => void): void {}

export function runExclusive(_lockName: string, task: () => Promise<void>): Promise<void> {
  return task();
}
