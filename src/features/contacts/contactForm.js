import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { usePermission, useProfile } from '../../api/sessionHooks';
import { buildRequiredTextRule, optionalEmailRule } from '../../api/validation';
import { buildPersonRules, getPersonFormValues } from '../../core/people/personForm';
import { useCachedRecords } from '../../sync/useRecordList';
import { hasDuplicateEmail } from '../../utils/emails';
import { customFieldsRule } from '../customFields/customFieldValues';

function checkEmailUnused(email, { options, createError }) {
  const { contacts, contactId } = options.context;
  const duplicate = contacts.find((contact) =>
    hasDuplicateEmail(contact, { id: contactId, email }),
  );
  return (
    !duplicate ||
    createError({ message: () => t('contacts:editor.duplicateEmail', { name: duplicate.name }) })
  );
}

const contactResolver = yupResolver(
  object({
    name: buildRequiredTextRule('ContactFields.name').trim(),
    ...buildPersonRules(optionalEmailRule.test(checkEmailUnused)),
    customFields: customFieldsRule,
  }),
);

/** @param {Partial<import('../../api/schema').components['schemas']['Contact']>} [contact] */
export function useContactForm(contact) {
  const contacts = useCachedRecords('contacts');
  const { member } = useProfile();
  const isSalesMember = usePermission('opportunities.edit');
  const defaultOwnerId = isSalesMember && !contact?.id ? member.id : null;

  return useForm({
    resolver: contactResolver,
    context: { contacts, contactId: contact?.id },
    defaultValues: {
      ...getPersonFormValues({ ownerId: defaultOwnerId, ...contact }),
      name: contact?.name ?? '',
    },
  });
}
