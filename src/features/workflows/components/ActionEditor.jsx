import Plus from 'lucide-react-native/icons/plus';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMemberOptions } from '../../../core/members/hooks';
import { Button, SelectField, TextField } from '../../../design-system';
import { listSequenceOptions } from '../../sequences/enrollment';
import { useTemplateOptions } from '../../templates/hooks';
import { formatDueDelay } from '../descriptions';
import { buildActionResolver, getActionFormValues, toAction } from '../entryForms';
import { FieldChangeInputs } from './FieldChangeInputs';

export const NEW_TEMPLATE_REQUEST = 'new_template';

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
  const options = useTemplateOptions('workflow');

  return (
    <>
      <SelectField form={form} name="templateId" label={t('inputs.template')} options={options} />
      <Button
        variant="text"
        icon={Plus}
        label={t('inputs.newTemplate')}
        onPress={() => closeSheet(NEW_TEMPLATE_REQUEST)}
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

function NotificationInputs({ form, catalog }) {
  const { t } = useTranslation('workflows');
  const memberOptions = useMemberOptions(catalog.readerRoles);

  return (
    <>
      <SelectField
        form={form}
        name="memberId"
        label={t('inputs.recipient')}
        hint={t('inputs.recipientHint')}
        options={[{ value: null, label: t('values.owner') }, ...memberOptions]}
      />
      <TextField form={form} name="body" label={t('inputs.message')} />
    </>
  );
}

function EnrollmentInputs({ form, catalog: { sequences } }) {
  const { t } = useTranslation('workflows');

  return (
    <SelectField
      form={form}
      name="sequenceId"
      label={t('inputs.sequence')}
      hint={t(sequences.length > 0 ? 'inputs.sequenceHint' : 'inputs.noSequences')}
      options={listSequenceOptions(sequences)}
    />
  );
}

const INPUTS_BY_ACTION_TYPE = {
  assign: AssignInputs,
  add_tag: TagInputs,
  send_email: EmailInputs,
  create_task: TaskInputs,
  set_field: FieldChangeInputs,
  notify: NotificationInputs,
  enroll: EnrollmentInputs,
};

/** A sheet's content. It closes with the edited action, or with NEW_TEMPLATE_REQUEST. */
export function ActionEditor({ action, catalog, closeSheet }) {
  const { t } = useTranslation();
  const fields = catalog.settableFields;
  const form = useForm({
    resolver: buildActionResolver(action.type),
    context: { fields },
    defaultValues: getActionFormValues(action, fields),
  });
  const Inputs = INPUTS_BY_ACTION_TYPE[action.type];

  return (
    <>
      <Inputs form={form} catalog={catalog} closeSheet={closeSheet} />
      <Button
        label={t('actions.done')}
        onPress={form.handleSubmit((values) => closeSheet(toAction(values)))}
      />
    </>
  );
}
