import { difference, pick, uniqBy } from 'es-toolkit';
import { buildLinkValues, findLinks, saveLinks } from './links.js';
import { pickDifferingValues, RECORD_TYPES } from './recordTypes.js';

/** Returns the first entry with each email address, and the later ones. */
export function splitRepeatedEmails(entries) {
  const firstEntries = uniqBy(entries, (entry) => entry.values.email?.toLowerCase() ?? entry);
  return [firstEntries, difference(entries, firstEntries)];
}

async function listCreatingEntries(context, entries) {
  const candidates = entries.filter(({ vendorRecord }) => !vendorRecord.isUpdateOnly);
  const alternatives = candidates
    .map((entry) => entry.vendorRecord)
    .filter((vendorRecord) => vendorRecord.alternativeType);
  if (alternatives.length === 0) {
    return candidates;
  }

  const links = await findLinks(context, {
    recordType: alternatives[0].alternativeType,
    externalId: alternatives.map((vendorRecord) => vendorRecord.externalId),
  });
  const linkedIds = new Set(links.map((link) => link.externalId));
  return candidates.filter(({ vendorRecord }) => !linkedIds.has(vendorRecord.externalId));
}

function addInput({ sync }, entry) {
  const { externalOwnerId, companyId, createdAt, modifiedAt } = entry.vendorRecord;
  const owner = sync.memberByOwnerId.get(externalOwnerId);
  const input = {
    ...entry.values,
    ...(companyId && { companyId }),
    ownerId: owner?.id ?? null,
    createdAt,
    updatedAt: modifiedAt,
  };
  return { ...entry, owner, input };
}

/** Inserts and links the records of entries (recordImport.js) that matched none. */
export async function createRecords(context, recordType, unmatchedEntries) {
  const { insertRecords, writableFields } = RECORD_TYPES[recordType];
  const entries = await listCreatingEntries(context, unmatchedEntries);
  if (entries.length === 0) {
    return;
  }
  const records = await insertRecords(
    context,
    entries.map((entry) => addInput(context, entry)),
  );

  const linkChanges = entries.map(({ link, vendorRecord, values }, index) => {
    const storedValues = pick(records[index], writableFields);
    const syncedValues = { ...storedValues, ...values };
    const linkValues = {
      ...buildLinkValues(context, link, vendorRecord),
      recordId: records[index].id,
      isImported: true,
      syncedValues,
      unsentValues: pickDifferingValues(storedValues, syncedValues),
      syncedVersion: records[index].version,
    };
    return { link, values: linkValues };
  });
  await saveLinks(context, linkChanges);
}
