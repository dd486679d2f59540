import { omit } from 'es-toolkit';
import { findLink, deleteLinks, saveLink } from './links.js';
import { getRecordName } from './recordTypes.js';
import { clearSkippedRecords, saveSkippedRecord } from './skippedRecords.js';

function buildSkipKey({ recordType, record }) {
  return { direction: 'write_back', recordType, sourceId: record.id };
}

export function deletePendingLinks(context, writes) {
  const recordIds = writes.map((write) => write.record.id);
  return deleteLinks(context, { recordId: recordIds, externalId: null });
}

/** Stored before a create request, so that the next import recognizes its result after a crash. */
export async function savePendingLinks(context, writes) {
  await deletePendingLinks(context, writes);
  for (const { recordType, record, changes } of writes) {
    await saveLink(context, null, { recordType, recordId: record.id, syncedValues: changes });
  }
}

export async function saveSkippedWrite(context, write, skip) {
  await deletePendingLinks(context, [write]);
  await saveSkippedRecord(context, {
    ...buildSkipKey(write),
    ...skip,
    recordId: write.record.id,
    recordVersion: write.record.version,
    name: getRecordName(write.record),
  });
}

export async function saveWriteResult(context, write, { externalId, rejection }) {
  if (!externalId) {
    await saveSkippedWrite(context, write, { reasonCode: 'VENDOR_REJECTED', detail: rejection });
    return;
  }

  const { recordType, record, changes, stage } = write;
  const link = await findLink(context, { recordId: record.id });
  await saveLink(context, link, {
    recordType,
    externalId,
    recordId: record.id,
    externalContactId: recordType === 'lead' ? write.externalContactId : undefined,
    pipelineId: stage?.pipelineId ?? link?.pipelineId,
    syncedValues: link?.externalId ? { ...link.syncedValues, ...changes } : changes,
    unsentValues: omit(link?.unsentValues ?? {}, Object.keys(changes)),
    syncedVersion: record.version,
  });
  await clearSkippedRecords(context, buildSkipKey(write));
}
