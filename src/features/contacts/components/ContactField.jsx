import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame, PickerButton, useDialogs } from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { ContactPicker } from './ContactPicker';

/** Its value is a contact id. The user searches for a contact or adds one, also offline. */
export function ContactField({ form, name, label, companyId }) {
  const { t } = useTranslation('contacts');
  const { field, fieldState } = useController({ control: form.control, name });
  const { showSheet } = useDialogs();
  const { record: contact } = useRecord('contacts', field.value);

  async function openPicker() {
    const contactId = await showSheet(ContactPicker, {
      title: label,
      selectedId: field.value,
      companyId,
    });
    if (contactId) {
      field.onChange(contactId);
    }
  }

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={contact?.name}
        placeholder={t('picker.placeholder')}
        hasError={fieldState.invalid}
        onPress={openPicker}
      />
    </FieldFrame>
  );
}
