import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { object } from 'yup';
import { buildOptionalTextRule } from '../../api/validation';
import { buildPersonRules, getPersonFormValues } from '../../core/people/personForm';
import { hasDuplicateEmail, hasEmail } from '../../utils/emails';
import { customFieldsRule } from '../customFields/customFieldValues';
import { getLeadName } from './leadPresentation';

/** A lead that was captured without a last name and a company can stay without them. */
function checkLeadNamed(lastName, { parent: values, options }) {
  const { lead } = options.context;
  const isNameOptional = lead && !lead.lastName && !lead.company;
  return Boolean(isNameOptional ? getLeadName(values) : lastName || values.company);
}

/** The form's `context` is `{ lead }`, which is undefined for a new lead. */
export const leadResolver = yupResolver(
  object({
    firstName: buildOptionalTextRule('LeadFields.firstName').trim(),
    lastName: buildOptionalTextRule('LeadFields.lastName')
      .trim()
      .test('named', () => t('errors:LEAD_NAME_REQUIRED'), checkLeadNamed),
    ...buildPersonRules(),
    customFields: customFieldsRule,
  }),
);

/** The server keeps emails unique, so the email of a synced `lead` needs no search for another. */
export function canEmailBeDuplicate(lead, email) {
  return !lead || Boolean(lead.syncStatus) || !hasEmail(lead, email);
}

/** Returns the name of the first form field whose email address one of `otherLeads` has. */
export function findDuplicateEmailField(lead, values, otherLeads) {
  const fields = [
    { name: 'email', email: values.email },
    ...values.otherEmails.map((row, index) => ({
      name: `otherEmails.${index}.value`,
      email: row.value,
    })),
  ];
  return fields.find(
    ({ email }) =>
      canEmailBeDuplicate(lead, email) &&
      otherLeads.some((otherLead) => hasDuplicateEmail(otherLead, { id: lead?.id, email })),
  )?.name;
}

export function getLeadFormValues(lead) {
  return {
    ...getPersonFormValues(lead),
    firstName: lead?.firstName ?? '',
    lastName: lead?.lastName ?? '',
    source: lead?.source ?? 'manual',
  };
}
