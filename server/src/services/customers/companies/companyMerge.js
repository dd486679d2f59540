import { Company } from '../../../models/Company.js';
import { CompanyAlias } from '../../../models/CompanyAlias.js';
import { replaceDuplicate } from '../../core/merges/batchedMerge.js';
import {
  addMergeNote,
  combineSetValues,
  lockMergeRecords,
  selectValues,
} from '../../core/merges/recordMerge.js';
import {
  insertRecord,
  pickChangedValues,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { renameContactCompany } from './companies.js';

const COMPANY_FIELDS = ['name', 'domain', 'phone', 'address', 'ownerId'];

export async function mergeCompanies(context, payload) {
  const merge = await lockMergeRecords(context, Company, payload);
  if (merge.survivor.id === merge.duplicate.id) {
    return merge.survivor;
  }

  const survivor = await replaceDuplicate(context, merge, { domain: null });
  const values = { ...selectValues(merge, COMPANY_FIELDS), ...combineSetValues(merge) };
  const changes = pickChangedValues(survivor, values);
  const company = await saveRecordChanges(context, Company, survivor, changes);

  for (const { name, domain } of [merge.survivor, merge.duplicate]) {
    if (name !== company.name || domain !== company.domain) {
      await insertRecord(context, CompanyAlias, { companyId: company.id, name, domain });
      await renameContactCompany(context, company, name, [merge.duplicate.id]);
    }
  }
  await addMergeNote(context, merge, company, { fields: [...COMPANY_FIELDS, 'tags'] });
  return company;
}
