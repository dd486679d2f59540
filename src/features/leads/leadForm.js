import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { object } from 'yup';
import { buildOptionalTextRule, optionalEmailRule, tagsRule } from '../../api/validation';
import { customFieldsRule } from '../customFields/customFieldValues';

export const leadResolver = yupResolver(
  object({
    firstName: buildOptionalTextRule('LeadFields.firstName').trim(),
    lastName: buildOptionalTextRule('LeadFields.lastName')
      .trim()
      .test(
        'named',
        () => t('errors:LEAD_NAME_REQUIRED'),
        (lastName, { parent }) => Boolean(lastName || parent.company),
      ),
    company: buildOptionalTextRule('LeadFields.company').trim(),
    email: optionalEmailRule,
    phone: buildOptionalTextRule('LeadFields.phone').trim(),
    tags: tagsRule,
    customFields: customFieldsRule,
  }),
);

export const leadTagsResolver = yupResolver(object({ tags: tagsRule }));

/** The server keeps emails unique, so the email of a synced `lead` needs no search for another. */
export function canEmailBeDuplicate(lead, email) {
  return !lead || Boolean(lead.syncStatus) || lead.email !== email;
}

export function getLeadFormValues(lead) {
  return {
    firstName: lead?.firstName ?? '',
    lastName: lead?.lastName ?? '',
    company: lead?.company ?? '',
    email: lead?.email ?? '',
    phone: lead?.phone ?? '',
    source: lead?.source ?? 'manual',
    ownerId: lead?.ownerId ?? null,
    tags: lead?.tags ?? [],
    customFields: lead?.customFields ?? {},
  };
}
