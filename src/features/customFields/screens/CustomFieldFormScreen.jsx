import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getEnumValues } from '../../../api/validation';
import { DependentsNotice } from '../../../core/dependents/DependentsNotice';
import { ConflictNotice } from '../../../core/timeline/ConflictNotice';
import {
  DetailRow,
  FormScreen,
  ListGroup,
  RecordFallbackScreen,
  SelectField,
  TextField,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { useEditedRecord } from '../../../sync/useRecord';
import { useRecordDeletion } from '../../../sync/useRecordDeletion';
import { OptionRenames } from '../components/OptionRenames';
import {
  customFieldResolver,
  getCustomFieldFormValues,
  listOptionChanges,
} from '../customFieldForm';
import { useCustomFieldEdits, useCustomFields } from '../hooks';

function TypeField({ form }) {
  const { t } = useTranslation('customFields');
  const options = getEnumValues('CustomFieldType').map((value) => ({
    value,
    label: t(`types.${value}`),
    description: t(`typeDescriptions.${value}`),
  }));

  return (
    <SelectField
      form={form}
      name="type"
      label={t('fields.type')}
      hint={t('editor.typeHint')}
      options={options}
    />
  );
}

function CustomFieldEditor({ entity, customField }) {
  const { t } = useTranslation('customFields');
  const navigation = useNavigation();
  const { showSheet } = useDialogs();
  const { showSuccess } = useFeedback();
  const { createField, updateField } = useCustomFieldEdits(entity);
  const confirmAndDelete = useRecordDeletion('custom-fields');
  const otherNames = useCustomFields(entity)
    .filter(({ id }) => id !== customField?.id)
    .map(({ name }) => name.toLowerCase());
  const form = useForm({
    resolver: customFieldResolver,
    context: { otherNames },
    defaultValues: getCustomFieldFormValues(customField),
  });
  const type = useWatch({ control: form.control, name: 'type' });

  /** Resolves to undefined when the user cancels. */
  function confirmRenames(options) {
    const initialChanges = listOptionChanges(customField?.options ?? [], options);
    if (initialChanges.length === 0) {
      return [];
    }
    return showSheet(OptionRenames, {
      title: t('renames.title', { count: initialChanges.length }),
      subtitle: t('renames.subtitle'),
      customField,
      options,
      initialChanges,
    });
  }

  async function saveField(values) {
    const renamedOptions = await confirmRenames(values.options);
    if (!renamedOptions) {
      return;
    }
    await (customField
      ? updateField(customField, { ...values, renamedOptions })
      : createField(values));
    showSuccess(t('editor.saved'));
    navigation.goBack();
  }

  function deleteField() {
    return confirmAndDelete(customField, {
      title: t('deletion.title', { name: customField.name }),
      message: t('deletion.message'),
      notice: <DependentsNotice ids={[customField.id]} />,
      confirmLabel: t('deletion.action'),
      successMessage: t('deletion.done'),
      form,
      onDeleted: () => navigation.goBack(),
    });
  }

  return (
    <FormScreen
      title={t(customField ? 'editor.editTitle' : 'editor.createTitle')}
      subtitle={t(`${entity}:title`)}
      actions={[customField && { icon: Trash, label: t('deletion.action'), onPress: deleteField }]}
      form={form}
      submitLabel={t('editor.save')}
      onSubmit={saveField}
    >
      {customField && <ConflictNotice parentId={customField.id} />}
      <TextField form={form} name="name" label={t('fields.name')} autoFocus={!customField} />
      {customField ? (
        <ListGroup>
          <DetailRow label={t('fields.type')} value={t(`types.${type}`)} />
        </ListGroup>
      ) : (
        <TypeField form={form} />
      )}
      {type === 'choice' && (
        <TextField
          form={form}
          name="options"
          kind="multiline"
          label={t('fields.options')}
          hint={t('editor.optionsHint')}
        />
      )}
    </FormScreen>
  );
}

/** Takes the route parameter `id` to edit a field, or `entity` to add one. */
export function CustomFieldFormScreen({ route: { params } }) {
  const query = useEditedRecord('custom-fields', params.id);

  if (params.id && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return (
    <CustomFieldEditor entity={query.record?.entity ?? params.entity} customField={query.record} />
  );
}
