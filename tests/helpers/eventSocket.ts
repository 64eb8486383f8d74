import { once } from 'node:events';

import { WebSocket } from 'ws';

import type { ApiTarget } from './httpClient';

/** Opens the event socket and sends `firstMessage`. Resolves once the server has answered or closed it. */
export async function openTestSocket({ apiUrl }: ApiTarget, firstMessage: object | string) {
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
  const connection = { socket, isReady: false, eventBatches: [], notifications: [], closeCode: null };
  socket.on('message', (data) => {
    const message = JSON.parse(String(data));
    if (message.type === 'ready')
      Object.assign(connection, { isReady: true, missedTypes: message.entityTypes });
    if (message.type === 'changes') connection.eventBatches.push(message.events);
    if (message.type === 'notifications') connection.notifications.push(...message.notifications);
  });
  socket.on('close', (code) => (connection.closeCode = code));
  await once(socket, 'open');
  socket.send(typeof firstMessage === 'string' ? firstMessage : JSON.stringify(firstMessage));
  // A change event can precede `ready`.
  const closePromise = once(socket, 'close');
  while (!connection.isReady && connection.closeCode === null)
    await Promise.race([once(socket, 'message'), closePromise]);
  return connection;
}
