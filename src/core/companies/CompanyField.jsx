import { useController } from 'react-hook-form';
import { FieldFrame, PickerButton, useDialogs } from '../../design-system';
import { useRecord } from '../../sync/useRecord';
import { RecordPicker } from '../search/RecordPicker';

/** Edits the form's `companyId`. */
export function CompanyField({ form, label, placeholder }) {
  const { field } = useController({ control: form.control, name: 'companyId' });
  const { showSheet } = useDialogs();
  const { record: company } = useRecord('companies', field.value);

  async function openPicker() {
    const choice = await showSheet(RecordPicker, { title: label, parentTypes: ['company'] });
    if (choice) {
      field.onChange(choice.parentId);
    }
  }

  return (
    <FieldFrame label={label}>
      <PickerButton
        label={label}
        valueText={company?.name}
        placeholder={placeholder}
        onPress={openPicker}
      />
    </FieldFrame>
  );
}
