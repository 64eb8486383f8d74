import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Gives successive loopback servers one origin. */
export async function startPortForwarder() {
  const sockets = new Set<Socket>();
  let targetPort: number | undefined;
  const server = createServer({ noDelay: true }, (socket) => {
    if (!targetPort) return socket.destroy();
    sockets.add(socket);
    const targetSocket = connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
    // An error on either socket destroys both.
    pipeline(socket, targetSocket, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    connectTarget(origin: string) {
      targetPort = Number(new URL(origin).port);
    },
    disconnectTarget() {
      targetPort = undefined;
      for (const socket of sockets) socket.destroy();
    },
    stopForwarder: () => once(server.close(), 'close'),
  };
}

export type PortForwarder = Awaited<ReturnType<typeof startPortForwarder>>;
