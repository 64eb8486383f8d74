// A phone runs one instance of the app, so nothing else shares its storage.

export function watchExternalWrites(_listener: (key: string) => void): void {}

export function runExclusive(_lockName: string, task: () => Promise<void>): Promise<void> {
  return task();
}

export function openTabChannel<Message>(
  _channelName: string,
  _listener: (message: Message) => void,
): (message: Message) => void {
  return () => {};
}
