import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';
import { buildOptionalTextRule } from '../../api/validation';
import { Button, ErrorNotice, useFormSubmit } from '../../design-system';
import { useMemberPreferenceStore } from '../../preferences/usePreference';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { buildDuePresets } from './duePresets';
import { FOLLOW_UP_PRESET_NAMES, FollowUpChoice } from './FollowUpChoice';
import { createNextStepFinder } from './nextStep';
import { NoteField } from './NoteField';
import { OutcomeField } from './OutcomeField';
import { useActivityLog } from './useActivityLog';

const PRESET_NAME_BY_OUTCOME = {
  connected: 'inThreeDays',
  voicemail: 'tomorrow',
  no_answer: 'tomorrow',
};

/** Until the user chooses, a record that has no other next step gets one that suits the outcome. */
function useFollowUpPreset({ parentId }, task, outcome) {
  const { getRecordView } = useWorkspaceSync();
  const [chosenName, setChosenName] = useState();
  const [hasOtherStep] = useState(() => {
    const activities = getRecordView('activities').records.filter(({ id }) => id !== task?.id);
    return Boolean(createNextStepFinder(activities, Date.now())({ id: parentId }));
  });
  const suggestedName = hasOtherStep ? undefined : PRESET_NAME_BY_OUTCOME[outcome];

  return [chosenName ?? suggestedName ?? 'none', setChosenName];
}

/** A sheet closes with a swipe, so its text is kept until it is saved. */
function useInteractionForm(kind, { parentId }) {
  const { t } = useTranslation('activities');
  const { getPreference, setPreference } = useMemberPreferenceStore();
  const draftName = `interactionDraft.${kind}.${parentId}`;
  const form = useForm({
    resolver: yupResolver(
      object({
        body: buildOptionalTextRule('ActivityFields.body'),
        outcome: kind === 'call' ? string().required(t('call.outcomeRequired')) : string(),
      }),
    ),
    defaultValues: { body: getPreference(draftName) ?? '', attachments: [] },
  });

  useEffect(
    () =>
      form.subscribe({
        name: 'body',
        formState: { values: true },
        callback: ({ values }) => setPreference(draftName, values.body || undefined),
      }),
    [form, draftName, setPreference],
  );

  return form;
}

/**
 * Logs a call or a message, completes `task` and plans the follow-up. Resolves to true once saved.
 * @param {object} [props.submitButton] Button props that replace the default label.
 */
export function InteractionSheet({ kind, callee, task, submitButton, closeSheet }) {
  const { t } = useTranslation('activities');
  const { logActivity } = useActivityLog(callee);
  const form = useInteractionForm(kind, callee);
  const outcome = useWatch({ control: form.control, name: 'outcome' });
  const [presetName, setPresetName] = useFollowUpPreset(callee, task, outcome);

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    const followUpAt = buildDuePresets()[presetName];
    await logActivity({ ...values, kind, followUpAt }, task);
    form.setValue('body', '');
    closeSheet(true);
  });

  return (
    <>
      {kind === 'call' && <OutcomeField form={form} />}
      <NoteField
        form={form}
        parent={callee}
        label={t(`editor.${kind}.body`)}
        placeholder={t(`editor.${kind}.placeholder`)}
        style={styles.body}
      />
      <FollowUpChoice
        label={t('nextStep.label')}
        presetNames={[...FOLLOW_UP_PRESET_NAMES, 'none']}
        value={presetName}
        onChange={setPresetName}
      />
      <ErrorNotice message={errorMessage} />
      <Button
        label={t(`editor.${kind}.save`)}
        {...submitButton}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 80 },
});
