import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice, SelectField, TextField } from '../../../design-system';
import { useMemberOptions } from '../../members/hooks';
import { useTemplateOptions } from '../../templates/hooks';
import { findField, listFieldOptions } from '../catalog';
import { formatDueDelay } from '../descriptions';
import { buildActionResolver, getEmptyValue, getEntryFormValues } from '../entryForms';
import { FieldValueInput } from './FieldValueInput';

const DUE_DELAYS_HOURS = [1, 4, 24, 48, 72, 168, 336, 720];

function AssignInputs({ form, catalog }) {
  const { t } = useTranslation('workflows');
  const options = useMemberOptions(catalog.assigneeRoles);
  return <SelectField form={form} name="memberId" label={t('inputs.member')} options={options} />;
}

function TagInputs({ form }) {
  const { t } = useTranslation('workflows');
  return <TextField form={form} name="tag" label={t('inputs.tag')} kind="verbatim" autoFocus />;
}

function EmailInputs({ form, closeSheet }) {
  const { t } = useTranslation('workflows');
  const navigation = useNavigation();
  const options = useTemplateOptions('workflow');

  function openTemplateForm() {
    closeSheet();
    navigation.navigate('TemplateForm', { kind: 'workflow' });
  }

  return (
    <>
      {options.length === 0 && <Notice message={t('inputs.noTemplates')} />}
      <SelectField form={form} name="templateId" label={t('inputs.template')} options={options} />
      <Button
        variant="text"
        icon={Plus}
        label={t('inputs.newTemplate')}
        onPress={openTemplateForm}
      />
    </>
  );
}

function TaskInputs({ form }) {
  const { t } = useTranslation('workflows');

  // The API takes any delay, so the current one is listed even when it is not a preset.
  const currentDelay = useWatch({ control: form.control, name: 'dueInHours' }) ?? null;
  const options = [...new Set([...DUE_DELAYS_HOURS, currentDelay, null])].map((hours) => ({
    value: hours,
    label: hours === null ? t('due.none') : t('due.option', { delay: formatDueDelay(hours) }),
  }));

  return (
    <>
      <TextField form={form} name="body" label={t('inputs.task')} hint={t('inputs.taskHint')} />
      <SelectField form={form} name="dueInHours" label={t('inputs.due')} options={options} />
    </>
  );
}

function FieldChangeInputs({ form, catalog: { settableFields } }) {
  const { t } = useTranslation('workflows');
  const field = findField(settableFields, useWatch({ control: form.control, name: 'field' }));

  function resetValue(fieldName) {
    const value = getEmptyValue(findField(settableFields, fieldName));
    form.reset({ type: 'set_field', field: fieldName, value });
  }

  return (
    <>
      <SelectField
        form={form}
        name="field"
        label={t('inputs.field')}
        options={listFieldOptions(settableFields)}
        onValueChange={resetValue}
      />
      {field && <FieldValueInput form={form} field={field} />}
    </>
  );
}

const INPUTS_BY_ACTION_TYPE = {
  assign: AssignInputs,
  add_tag: TagInputs,
  send_email: EmailInputs,
  create_task: TaskInputs,
  set_field: FieldChangeInputs,
};

/** A sheet's content. It closes with the edited action. */
export function ActionEditor({ action, catalog, closeSheet }) {
  const { t } = useTranslation();
  const fields = catalog.settableFields;
  const form = useForm({
    resolver: buildActionResolver(action.type),
    context: { fields },
    defaultValues: getEntryFormValues(action, fields),
  });
  const Inputs = INPUTS_BY_ACTION_TYPE[action.type];

  return (
    <>
      <Inputs form={form} catalog={catalog} closeSheet={closeSheet} />
      <Button
        label={t('actions.done')}
        onPress={form.handleSubmit((values) => closeSheet(values))}
      />
    </>
  );
}
