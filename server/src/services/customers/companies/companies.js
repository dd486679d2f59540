import { col, fn, Op, where } from 'sequelize';
import { ConflictError } from '../../../errors.js';
import { Company } from '../../../models/Company.js';
import { Contact } from '../../../models/Contact.js';
import { startBatchTask } from '../../core/batchTasks/batchTasks.js';
import { normalizeRecordValues } from '../../core/records/normalization.js';
import {
  findRecordByKey,
  insertRecord,
  pickChangedValues,
  saveRecordChanges,
  updateRecordBatch,
} from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE, queryRows } from '../../core/records/transactions.js';
import { moveToTrash } from '../../core/trash/trashing.js';
import { getAssignableMember } from '../../core/workspaces/memberLookup.js';
import { parseCompanyDomain } from './companyDomains.js';

/** Applies the normalization and the checks that need no query. */
function normalizeCompanyValues(input) {
  const values = normalizeRecordValues(Company, input);
  return values.domain ? { ...values, domain: parseCompanyDomain(values.domain) } : values;
}

async function assertDomainUnused(context, domain) {
  const existingCompany = await findRecordByKey(context, Company, { domain });
  if (existingCompany) {
    const message = `A company with domain "${domain}" already exists`;
    throw new ConflictError('DUPLICATE_COMPANY', message, [
      { field: 'domain', message, recordId: existingCompany.id },
    ]);
  }
}

async function assertChangesValid(context, { domain, ownerId }) {
  if (domain) {
    await assertDomainUnused(context, domain);
  }
  if (ownerId) {
    await getAssignableMember(context, ownerId, 'companies.edit');
  }
}

export async function createCompany(context, input) {
  const values = normalizeCompanyValues(input);
  await assertChangesValid(context, values);

  return insertRecord(context, Company, values);
}

/** Each batch reads the company, which can be renamed again while this task runs. */
export const COMPANY_RENAME_TASK = {
  name: 'rename-contact-company',
  async runBatch(context, { companyId, formerName, duplicateIds }) {
    const company = await findRecordByKey(context, Company, { id: companyId });
    if (!company) {
      return false;
    }

    const condition = {
      companyId: [companyId, ...duplicateIds],
      company: { [Op.ne]: company.name },
      [Op.and]: where(fn('lower', col('company')), fn('lower', formerName)),
    };
    const values = { company: company.name };
    const contacts = await updateRecordBatch(context, Contact, condition, values);
    return contacts.length === BULK_BATCH_SIZE;
  },
};

/**
 * Gives the company's name to its contacts whose `company` text is `formerName`.
 * @param {string[]} [duplicateIds] Merged companies, whose contacts can still be moving.
 */
export async function renameContactCompany(context, company, formerName, duplicateIds = []) {
  if (formerName !== company.name) {
    const payload = { companyId: company.id, formerName, duplicateIds };
    await startBatchTask(context, COMPANY_RENAME_TASK, payload);
  }
}

/** Returns `{ company }` for a contact that missed renameContactCompany while in the trash. */
export async function findRenamedCompany(context, { companyId, company }) {
  const [values] = await queryRows(
    context,
    `SELECT name AS company FROM companies
     WHERE workspace_id = $workspaceId AND id = $companyId AND lower($company) IN (
       SELECT lower(old_values ->> 'name') FROM history_entries
       WHERE workspace_id = $workspaceId AND record_id = $companyId AND op = 'update'
       UNION ALL SELECT lower(name) FROM company_aliases
       WHERE workspace_id = $workspaceId AND company_id = $companyId
     )`,
    { companyId, company },
  );
  return values;
}

export async function updateCompany(context, company, input) {
  const changes = pickChangedValues(company, normalizeCompanyValues(input));
  await assertChangesValid(context, changes);

  const savedCompany = await saveRecordChanges(context, Company, company, changes);
  await renameContactCompany(context, savedCompany, company.name);
  return savedCompany;
}

/** Its people, opportunities and tickets stay, without a company. */
export async function deleteCompany(context, company) {
  await moveToTrash(context, Company, company);
}
