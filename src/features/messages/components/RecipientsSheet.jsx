import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { array, object } from 'yup';
import { requiredEmailRule } from '../../../api/validation';
import { Button, TagField } from '../../../design-system';
import { MAX_ADDRESS_COUNT } from '../recipients';

function findInvalidAddress(addresses) {
  return addresses.find((address) => !requiredEmailRule.isValidSync(address));
}

const addressesRule = array()
  .max(MAX_ADDRESS_COUNT, ({ max }) => t('validation.maxItems', { count: max }))
  .test(
    'addresses',
    ({ value }) => t('messages:recipients.invalid', { address: findInvalidAddress(value) }),
    (addresses) => !findInvalidAddress(addresses),
  );

const resolver = yupResolver(
  object({ to: addressesRule.min(1, () => t('messages:recipients.required')), cc: addressesRule }),
);

function toLowerCase(addresses) {
  return addresses.map((address) => address.toLowerCase());
}

/** Closes with the edited `{ to, cc }`. */
export function RecipientsSheet({ to, cc, suggestions, closeSheet }) {
  const form = useForm({ resolver, defaultValues: { to, cc } });
  const chosenAddresses = form.watch(['to', 'cc']).flat();
  const unusedSuggestions = suggestions.filter((address) => !chosenAddresses.includes(address));
  const hasToAddress = form.watch('to').length > 0;
  const fieldProps = {
    form,
    placeholder: t('messages:recipients.add'),
    inputMode: 'email',
    autoCorrect: false,
  };

  const submitRecipients = form.handleSubmit((values) => {
    const toAddresses = toLowerCase(values.to);
    const ccAddresses = toLowerCase(values.cc).filter((address) => !toAddresses.includes(address));
    closeSheet({ to: toAddresses, cc: ccAddresses });
  });

  return (
    <>
      <TagField
        {...fieldProps}
        name="to"
        label={t('messages:recipients.to')}
        suggestions={hasToAddress ? [] : unusedSuggestions}
      />
      <TagField
        {...fieldProps}
        name="cc"
        label={t('messages:recipients.cc')}
        suggestions={hasToAddress ? unusedSuggestions : []}
      />
      <Button label={t('actions.done')} onPress={submitRecipients} />
    </>
  );
}
