import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards each loopback connection to the next of `listTargetPorts()`, in round-robin order. */
export async function startTcpProxy(listTargetPorts) {
  const clientSockets = new Set();
  let connectionCount = 0;
  let refusedCount = 0;
  let isBlocked = false;

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (isBlocked) {
      refusedCount += 1;
      clientSocket.destroy();
      return;
    }

    const ports = listTargetPorts();
    connectionCount += 1;
    const port = ports[connectionCount % ports.length];
    const targetSocket = connect({ host: '127.0.0.1', port, noDelay: true });
    clientSockets.add(clientSocket);
    pipeline(clientSocket, targetSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  return {
    port: server.address().port,
    getRefusedCount: () => refusedCount,

    /** Closes the open connections and refuses new ones. */
    blockConnections() {
      isBlocked = true;
      refusedCount = 0;
      clientSockets.forEach((socket) => socket.destroy());
    },

    allowConnections() {
      isBlocked = false;
    },
  };
}
