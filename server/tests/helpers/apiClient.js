import { randomBytes, randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import supertest from 'supertest';

/** Returns a header value from the IPv6 documentation range. Requests still go to loopback. */
export function generateClientAddress() {
  return `2001:db8:${randomBytes(4).toString('hex').match(/.{4}/g).join(':')}::1`;
}

/** Returns a supertest agent for PUBLIC_URL that sends `accessToken`, if one is given. */
export function createHttpClient(accessToken) {
  const agent = supertest
    .agent(process.env.PUBLIC_URL)
    .set('X-Forwarded-For', generateClientAddress());
  return accessToken ? agent.auth(accessToken, { type: 'bearer' }) : agent;
}

/** Returns the response's `data`; throws for a failure, so that a broken set-up is visible. */
export async function readData(pendingResponse) {
  const response = await pendingResponse;
  if (!response.ok) {
    throw new Error(`${response.request.url} returned ${response.status}: ${response.text}`);
  }
  return response.body.data;
}

export function buildOutboxItem(entity, op, payload, overrides = {}) {
  return {
    id: randomUUID(),
    entity,
    op,
    payload,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildCreateItem(entity, values, overrides) {
  return buildOutboxItem(entity, 'create', { id: randomUUID(), ...values }, overrides);
}

export function buildUpdateItem(entity, record, changes, overrides) {
  const baseValues = pick(record, Object.keys(changes));
  return buildOutboxItem(
    entity,
    'update',
    { id: record.id, ...changes },
    { baseValues, ...overrides },
  );
}

function getAppliedRecord(result) {
  if (result.status === 'rejected') {
    throw new Error(`Outbox item was rejected: ${JSON.stringify(result.error)}`);
  }
  return result.record;
}

/**
 * Acts as one member. The submit functions return the outbox result; createRecord and
 * updateRecord return the record and throw on a rejection.
 */
export function createMemberClient({ accessToken, workspace, member, user }) {
  const http = createHttpClient(accessToken);

  function submitItems(items, sentAt = new Date().toISOString()) {
    return readData(http.post('/outbox').send({ workspaceId: workspace.id, sentAt, items }));
  }

  async function submitItem(item, sentAt) {
    const [result] = await submitItems([item], sentAt);
    return result;
  }

  const submitCreate = (entity, values) => submitItem(buildCreateItem(entity, values));
  const submitUpdate = (entity, record, changes) =>
    submitItem(buildUpdateItem(entity, record, changes));

  return {
    accessToken,
    workspace,
    member,
    user,
    http,
    submitItems,
    submitItem,
    submitCreate,
    submitUpdate,
    submitDelete: (entity, { id }) => submitItem(buildOutboxItem(entity, 'delete', { id })),
    createRecord: (entity, values) => submitCreate(entity, values).then(getAppliedRecord),
    updateRecord: (entity, record, changes) =>
      submitUpdate(entity, record, changes).then(getAppliedRecord),
    getData: (path, query = {}) => readData(http.get(path).query(query)),
  };
}
