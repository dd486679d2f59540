import { EXPECTATION_BY_ENTITY } from './outboxExpectations.js';

/** `[op, entityName, roles]` for each outbox operation, which is also a REST route. */
export const WRITE_CASES = Object.entries(EXPECTATION_BY_ENTITY).flatMap(
  ([entityName, { rolesByOp }]) =>
    Object.entries(rolesByOp).map(([op, roles]) => [op, entityName, roles]),
);

export function formatWriteOperation(op, entityName) {
  return {
    create: `POST /${entityName}`,
    update: `PATCH /${entityName}/{id}`,
    delete: `DELETE /${entityName}/{id}`,
  }[op];
}

function sendRestRequest(http, { entity, op, payload }) {
  const { id, ...values } = payload;
  if (op === 'create') {
    return http.post(`/${entity}`).send(payload);
  }
  return op === 'update'
    ? http.patch(`/${entity}/${id}`).send(values)
    : http.delete(`/${entity}/${id}`).query(values);
}

/** Sends an outbox item to its REST route, and returns the outcome in the outbox's form. */
export async function submitAsRestWrite({ http }, item) {
  const { ok, body } = await sendRestRequest(http, item);
  return { status: ok ? 'applied' : 'rejected', error: body.error };
}
