import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { noop } from 'es-toolkit';

/** Forwards loopback connections to `targetPort`, and simulates a failover of that server. */
export async function startDatabaseProxy(targetPort) {
  const connections = new Set();
  let isSilent = false;

  const server = createServer({ noDelay: true, allowHalfOpen: true }, (clientSocket) => {
    clientSocket.on('error', noop);
    if (!isSilent) {
      const targetSocket = connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
      clientSocket.pipe(targetSocket.on('error', noop)).pipe(clientSocket);
      connections.add({ clientSocket, targetSocket });
    }
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  return {
    port: server.address().port,

    /** Ends the server's sessions. Their clients, and new ones, stay connected and get no byte. */
    silenceConnections() {
      isSilent = true;
      for (const { clientSocket, targetSocket } of connections) {
        clientSocket.unpipe();
        targetSocket.unpipe().destroy();
      }
      connections.clear();
    },

    /** The silenced connections stay silent. */
    forwardNewConnections() {
      isSilent = false;
    },
  };
}
