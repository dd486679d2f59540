import { randomUUID } from 'node:crypto';
import { openTab, pressButton, pressSheetButton } from './app.mjs';

// The outbox limit of one request, and the longest list that the app selects without a job.
const OUTBOX_ITEM_LIMIT = 200;

/** Creates the contact "Anna Berg", who has a deal, and OUTBOX_ITEM_LIMIT contacts without one. */
export async function createLongContactList(client) {
  const contact = await client.createRecord('contacts', { name: 'Anna Berg' });
  await client.createRecord('opportunities', {
    contactId: contact.id,
    title: 'Warehouse fit-out',
    closeDate: '2099-01-01',
  });

  const createdAt = new Date().toISOString();
  const items = Array.from({ length: OUTBOX_ITEM_LIMIT }, (_, index) => ({
    id: randomUUID(),
    entity: 'contacts',
    op: 'create',
    payload: { id: randomUUID(), name: `Visitor ${index + 100}` },
    createdAt,
  }));
  await client.sendRequest('POST', '/outbox', {
    workspaceId: client.workspace.id,
    sentAt: createdAt,
    items,
  });
}

export async function openMoreScreen(page, name) {
  await openTab(page, 'More');
  await pressButton(page, name);
}

export async function startSelection(page, pluralNoun) {
  await pressButton(page, 'More actions');
  await pressSheetButton(page, `Select ${pluralNoun}`);
}
