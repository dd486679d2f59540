import { json, Router } from 'express';

/** `PUT /dns/<name>` with a body such as `{"TXT":["v=spf1 -all"]}` publishes that name's records. */
export function createDnsRouter(dnsServer) {
  return Router()
    .put('/dns/:name', json(), ({ params, body = {} }, response) => {
      dnsServer.publishRecords(params.name, body);
      response.sendStatus(204);
    })
    .delete('/dns/:name', ({ params }, response) => {
      dnsServer.removeRecords(params.name);
      response.sendStatus(204);
    });
}
