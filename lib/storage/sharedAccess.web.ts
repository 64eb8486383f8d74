/** Calls `listener` with each storage key that another browser tab writes or removes. */
export function watchExternalWrites(listener: (key: string) => void): void {
  window.addEventListener('storage', ({ key }) => {
    if (key !== null) listener(key);
  });
}

/** Runs `task` in one browser tab at a time. Plain-HTTP origins have no Web Locks and run it at once. */
export async function runExclusive(lockName: string, task: () => Promise<void>): Promise<void> {
  await (window.isSecureContext ? navigator.locks.request(lockName, task) : task());
}

/** Calls `listener` with the messages of other browser tabs, and returns a function that sends them one. */
export function openTabChannel<Message>(
  channelName: string,
  listener: (message: Message) => void,
): (message: Message) => void {
  const channel = new BroadcastChannel(channelName);
  channel.onmessage = ({ data }: MessageEvent<Message>) => listener(data);
  return (message) => channel.postMessage(message);
}
