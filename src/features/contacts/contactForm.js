import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import {
  buildOptionalTextRule,
  buildRequiredTextRule,
  optionalEmailRule,
} from '../../api/validation';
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
    company: buildOptionalTextRule('ContactFields.company').trim(),
    email: optionalEmailRule.test(checkEmailUnused),
    phone: buildOptionalTextRule('ContactFields.phone').trim(),
    customFields: customFieldsRule,
  }),
);

/** @param {Partial<import('../../api/schema').components['schemas']['Contact']>} [contact] */
export function useContactForm(contact) {
  const contacts = useCachedRecords('contacts');

  return useForm({
    resolver: contactResolver,
    context: { contacts, contactId: contact?.id },
    defaultValues: {
      name: contact?.name ?? '',
      company: contact?.company ?? '',
      email: contact?.email ?? '',
      phone: contact?.phone ?? '',
      customFields: contact?.customFields ?? {},
    },
  });
}
