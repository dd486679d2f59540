import { findUnstorableEmails } from '../../mail/suppressions/erasedAddresses.js';
import { listEntryEmails, splitContactName } from '../importers/personFields.js';

function listPersonEmails(entry) {
  return listEntryEmails(entry).concat(splitContactName(entry.values.contactName).email ?? []);
}

/** An old file must not bring an erased person back, not even as the cells of a rejected row. */
export async function rejectErasedPeople(context, entries) {
  const erasedEmails = await findUnstorableEmails(context, entries.flatMap(listPersonEmails));
  if (erasedEmails.size === 0) {
    return;
  }

  for (const entry of entries) {
    if (listPersonEmails(entry).some((email) => erasedEmails.has(email))) {
      entry.errors = [{ code: 'PERSON_ERASED' }];
      entry.row = { ...entry.row, cells: entry.row.cells.map(() => '') };
    }
  }
}
