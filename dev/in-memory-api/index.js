import { once } from 'node:events';
import express from 'express';
import { createAccountRouter } from './accountRouter';
import { createAccountStore } from './accountStore';
import { createContractCheck } from './contractCheck';
import { createFaultInjector } from './faults';
import { createRecordRouter } from './recordRouter';
import { createRecordStore } from './recordStore';
import { sendData, sendError } from './responses';

/**
 * Starts a stand-in for the server on loopback. It stores what it is given and has no business
 * rules, so a test sets any computed answer with `setResponse`. A required field that a record
 * or a response omits gets an empty value.
 */
export async function startInMemoryApi() {
  const records = createRecordStore();
  const accounts = createAccountStore(records);
  const faults = createFaultInjector();
  const contract = createContractCheck();
  const presetsByRoute = new Map();
  const requests = [];

  function recordRequest({ method, path, query, headers, body }, _response, next) {
    requests.push({ route: `${method} ${path}`, query, headers, body });
    next();
  }

  function sendPresetResponse({ method, path }, response, next) {
    const route = `${method} ${path}`;
    return presetsByRoute.has(route) ? sendData(response, ...presetsByRoute.get(route)) : next();
  }

  const httpServer = express()
    .use(contract.checkResponse)
    .use(express.json({ limit: '2mb' }), recordRequest, faults.injectFaults, sendPresetResponse)
    .use(createAccountRouter(accounts, records), createRecordRouter(records, faults))
    .use((_request, response) => sendError(response, 404, 'NOT_FOUND'))
    .listen(0, '127.0.0.1');
  // After a long render, an idle timer would close a connection that holds an unread request.
  httpServer.keepAliveTimeout = 0;
  httpServer.on('upgrade', (_request, socket) => socket.destroy());
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    accounts,
    records,
    faults,
    contract,

    /** @param {string} route Such as "GET /dashboard/sales". */
    setResponse: (route, data, meta) => presetsByRoute.set(route, [data, meta]),
    listRequests: (route) => requests.filter((request) => !route || request.route === route),

    async stopServer() {
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
