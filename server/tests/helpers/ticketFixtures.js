import { generateEmail } from './accountFixtures.js';
import { buildOutboxItem, readData } from './apiClient.js';
import { createContactFixture } from './salesFixtures.js';

const TRANSITIONS_BY_STATUS = {
  new: [],
  open: ['open'],
  pending: ['open', 'pending'],
  resolved: ['open', 'resolved'],
};

/** Moves a new or open ticket to `status` through the allowed transitions. */
export async function moveTicketToStatus(client, ticket, status) {
  let currentTicket = ticket;
  for (const nextStatus of TRANSITIONS_BY_STATUS[status]) {
    currentTicket = await client.updateRecord('tickets', currentTicket, { status: nextStatus });
  }
  return currentTicket;
}

/** Without `contactId`, also creates a contact that has `email`. */
export async function createTicketFixture(
  client,
  { email = generateEmail(), status = 'new', ...values } = {},
) {
  const contactId = values.contactId ?? (await createContactFixture(client, { email })).id;
  const ticket = await client.createRecord('tickets', {
    subject: 'Pallet arrived damaged',
    ...values,
    contactId,
  });
  return moveTicketToStatus(client, ticket, status);
}

export function updateSupportSettings(admin, changes) {
  return readData(admin.http.patch(`/workspaces/${admin.workspace.id}`).send(changes));
}

export function submitCommand(client, entity, payload) {
  return client.submitItem(buildOutboxItem(entity, 'create', payload));
}

/** The newest notification is first. */
export async function listNotificationKinds(client) {
  return (await client.getData('/notifications')).map(({ kind }) => kind);
}
