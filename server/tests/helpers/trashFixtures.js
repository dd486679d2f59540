import { expect } from 'vitest';
import { TrashEntry } from '../../src/models/TrashEntry.js';
import { purgeExpiredTrash } from '../../src/services/governance/trash/trashPurge.js';
import { readData } from './apiClient.js';

export async function trashRecord(client, entityName, record) {
  expect(await client.submitDelete(entityName, record)).toMatchObject({ status: 'applied' });
}

export function postRestore(client, { id }, duplicateChoice) {
  return client.http.post(`/trash/${id}/restore`).send(duplicateChoice);
}

export function restoreRecord(client, record, duplicateChoice) {
  return readData(postRestore(client, record, duplicateChoice));
}

/** Purges the workspace's trash, as the end of its retention period does. */
export async function expireTrash({ workspace }) {
  await TrashEntry.update({ deletedAt: new Date(0) }, { where: { workspaceId: workspace.id } });
  await purgeExpiredTrash();
}

export function findTrashEntry({ id }) {
  return TrashEntry.findOne({ where: { id }, raw: true });
}

export function createNoteFixture(client, parentType, parent, values) {
  const note = { parentType, parentId: parent.id, kind: 'note', body: 'Call back', ...values };
  return client.createRecord('activities', note);
}

export function uploadAttachment(client, content, fileName = 'terms.txt') {
  return readData(client.http.post('/attachments').attach('file', Buffer.from(content), fileName));
}
