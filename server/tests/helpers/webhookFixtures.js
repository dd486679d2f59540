import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { readData } from './apiClient.js';

/**
 * Starts a receiver on a loopback address. It records `requests`, and answers each with the result
 * of `receiver.getStatus`.
 */
export async function listenForWebhooks({ host = '127.0.0.1', responseHeaders } = {}) {
  const receiver = { requests: [], getStatus: () => 204 };
  const server = createServer(async (request, response) => {
    const body = await text(request);
    const payload = JSON.parse(body);
    receiver.requests.push({ headers: request.headers, body, payload });
    response.writeHead(await receiver.getStatus(payload), responseHeaders).end();
  });
  await once(server.listen(0, host).unref(), 'listening');

  const { port } = server.address();
  const closeServer = () => server.close().closeAllConnections();
  return Object.assign(receiver, { port, url: `http://${host}:${port}/events`, closeServer });
}

/** Like listenForWebhooks, until the test ends. */
export async function startReceiver(options) {
  const receiver = await listenForWebhooks(options);
  onTestFinished(receiver.closeServer);
  return receiver;
}

/** The endpoint is deleted when the test ends, so that no retry outlives its receiver. */
export async function createEndpointFixture({ http }, url, eventTypes = ['leads.created']) {
  const endpoint = await readData(http.post('/webhook-endpoints').send({ url, eventTypes }));
  onTestFinished(async () => {
    await http.delete(`/webhook-endpoints/${endpoint.id}`);
  });
  return endpoint;
}

export function listDeliveries(admin, endpoint, query) {
  return admin.getData(`/webhook-endpoints/${endpoint.id}/deliveries`, query);
}

export function sendTestEvent({ http }, endpoint) {
  return readData(http.post(`/webhook-endpoints/${endpoint.id}/test`));
}
