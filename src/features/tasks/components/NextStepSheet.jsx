import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useProfile } from '../../../api/sessionHooks';
import { getFollowUpText } from '../../../core/timeline/activityPresentation';
import { buildDuePresets } from '../../../core/timeline/duePresets';
import { FOLLOW_UP_PRESET_NAMES, FollowUpChoice } from '../../../core/timeline/FollowUpChoice';
import { useActivityEdits } from '../../../core/timeline/hooks';
import { useActivityPerson } from '../../../core/timeline/useActivityPerson';
import {
  Button,
  ErrorNotice,
  layoutStyles,
  Row,
  TextField,
  useFormSubmit,
} from '../../../design-system';
import { taskBodyRule } from '../taskForm';

const resolver = yupResolver(object({ body: taskBodyRule }));

/** Adds a task to `parent`. Resolves to true once it is saved. */
export function NextStepSheet({ parent, closeSheet }) {
  const { t } = useTranslation('tasks');
  const { member } = useProfile();
  const { createActivity } = useActivityEdits();
  const { name } = useActivityPerson(parent);
  const form = useForm({ resolver, defaultValues: { body: getFollowUpText(name) } });
  const [presetName, setPresetName] = useState('inThreeDays');

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async ({ body }) => {
    const dueAt = buildDuePresets()[presetName];
    await createActivity({ ...parent, kind: 'task', body, dueAt, assigneeId: member.id });
    closeSheet(true);
  });

  return (
    <>
      <TextField form={form} name="body" label={t('editor.body')} selectTextOnFocus />
      <FollowUpChoice
        label={t('editor.dueAt')}
        presetNames={FOLLOW_UP_PRESET_NAMES}
        value={presetName}
        onChange={setPresetName}
      />
      <ErrorNotice message={errorMessage} />
      <Row align="stretch">
        <Button
          variant="tonal"
          label={t('nextStep.skip')}
          onPress={() => closeSheet(false)}
          style={layoutStyles.fill}
        />
        <Button
          label={t('nextStep.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
          style={layoutStyles.fill}
        />
      </Row>
    </>
  );
}
