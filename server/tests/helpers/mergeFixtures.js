import { buildOutboxItem } from './apiClient.js';
import { createLeadFixture } from './salesFixtures.js';

/** @param {'lead-merges' | 'contact-merges' | 'company-merges'} entity */
export function submitMerge(client, entity, { survivor, duplicate, fieldsFromDuplicate }) {
  const payload = { survivorId: survivor.id, duplicateId: duplicate.id, fieldsFromDuplicate };
  return client.submitItem(buildOutboxItem(entity, 'create', payload));
}

export function submitLeadMerge(client, survivor, duplicate, fieldsFromDuplicate) {
  return submitMerge(client, 'lead-merges', { survivor, duplicate, fieldsFromDuplicate });
}

export function createLeadPair(client, survivorValues, duplicateValues) {
  return Promise.all([
    createLeadFixture(client, survivorValues),
    createLeadFixture(client, duplicateValues),
  ]);
}
