import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { ConflictNotice } from '../../../core/timeline/ConflictNotice';
import {
  FormScreen,
  Notice,
  RecordFallbackScreen,
  SectionTitle,
  TextField,
  ToggleField,
  useCloseEditor,
  useFeedback,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useEditedRecord } from '../../../sync/useRecord';
import { useRecordList } from '../../../sync/useRecordList';
import { generateId } from '../../../utils/ids';
import { PeriodFields } from '../../tickets/components/PeriodFields';
import { StepFields } from '../components/StepFields';
import {
  getSequenceFormValues,
  pickEditedValues,
  sequenceResolver,
  toSequenceValues,
} from '../sequenceForm';

function ActiveEnrollmentNotice({ sequenceId }) {
  const { t } = useTranslation('sequences');
  const list = useRecordList('sequence-enrollments', { sequenceId, status: 'active' });

  return list.records.length > 0 && <Notice message={t('editor.activeHint')} />;
}

function SequenceEditor({ sequence, initialValues }) {
  const { t } = useTranslation('sequences');
  const { timeZone } = useProfile().workspace;
  const { showSuccess } = useFeedback();
  const { createRecord, updateRecord } = useRecordEdits();
  const [id] = useState(() => sequence?.id ?? generateId());
  const [defaultValues] = useState(() => getSequenceFormValues(sequence ?? initialValues));
  const closeEditor = useCloseEditor(ROUTES.SEQUENCE_DETAIL, id);
  const form = useForm({ resolver: sequenceResolver, defaultValues });
  const hasWindow = useWatch({ control: form.control, name: 'isEnabled' });

  async function saveSequence(formValues) {
    await (sequence
      ? updateRecord('sequences', sequence, pickEditedValues(formValues, defaultValues))
      : createRecord('sequences', { ...toSequenceValues(formValues), id, enabled: true }));
    showSuccess(t('editor.saved'));
    closeEditor();
  }

  return (
    <FormScreen
      title={t(sequence ? 'edit' : 'add')}
      form={form}
      submitLabel={t('editor.save')}
      onSubmit={saveSequence}
    >
      {sequence && <ConflictNotice parentId={id} />}
      <TextField form={form} name="name" label={t('fields.name')} />
      <SectionTitle title={t('fields.steps')} />
      {sequence && <ActiveEnrollmentNotice sequenceId={id} />}
      <StepFields form={form} />
      <SectionTitle title={t('fields.sendWindow')} />
      <ToggleField
        form={form}
        name="isEnabled"
        label={t('editor.limitHours')}
        hint={t('editor.limitHoursHint', { timeZone: timeZone.replaceAll('_', ' ') })}
      />
      {hasWindow && <PeriodFields form={form} />}
    </FormScreen>
  );
}

/** Route parameters: `id`, or the optional `initialValues` of a new sequence. */
export function SequenceFormScreen({ route }) {
  const { id, initialValues } = route.params ?? {};
  const query = useEditedRecord('sequences', id);

  if (id && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <SequenceEditor sequence={query.record} initialValues={initialValues} />;
}
