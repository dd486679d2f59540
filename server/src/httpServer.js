import { createServer } from 'node:http';

/**
 * Node's `close()` waits for connections that are in use, and a proxy can reuse one indefinitely.
 * After `disableKeepAlive()`, each connection closes with its next response.
 */
export function createHttpServer(app) {
  const openResponses = new Set();
  let isKeepAliveEnabled = true;

  function closeAfterResponse(response) {
    if (!response.headersSent) {
      response.setHeader('Connection', 'close');
    }
  }

  const httpServer = createServer((request, response) => {
    if (isKeepAliveEnabled) {
      openResponses.add(response);
      response.once('close', () => openResponses.delete(response));
    } else {
      closeAfterResponse(response);
    }
    app(request, response);
  });

  function disableKeepAlive() {
    isKeepAliveEnabled = false;
    openResponses.forEach(closeAfterResponse);
  }
  return { httpServer, disableKeepAlive };
}
