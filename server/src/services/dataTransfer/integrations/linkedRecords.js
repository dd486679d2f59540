import { RecordAlias } from '../../../models/RecordAlias.js';
import { findEntityByParentType } from '../../core/records/entityRegistry.js';
import { findRecords } from '../../core/records/recordStore.js';
import { mapLinksByExternalId } from './links.js';

/**
 * Follows a merge to the record that was kept, and leaves out a deleted one.
 * @returns {Promise<{ link: object, record: object }[]>}
 */
export async function loadLinkTargets(context, recordType, links, options) {
  const recordIds = links.flatMap((link) => link.recordId ?? []);
  if (recordIds.length === 0) {
    return [];
  }

  const aliases = await findRecords(context, RecordAlias, { id: recordIds });
  const resolveId = (id) => aliases.find((alias) => alias.id === id)?.recordId ?? id;
  const { model } = findEntityByParentType(recordType);
  const records = await findRecords(context, model, { id: recordIds.map(resolveId) }, options);

  const recordsById = new Map(records.map((record) => [record.id, record]));
  return links
    .map((link) => ({ link, record: recordsById.get(resolveId(link.recordId)) }))
    .filter((target) => target.record);
}

/** Returns a Map from external id to Tercet's record. */
export async function loadLinkedRecords(context, recordType, externalIds, options) {
  const links = await mapLinksByExternalId(context, recordType, externalIds);
  const targets = await loadLinkTargets(context, recordType, [...links.values()], options);
  return new Map(targets.map(({ link, record }) => [link.externalId, record]));
}
