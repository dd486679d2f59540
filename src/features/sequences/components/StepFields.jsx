import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getContractSchema, getEnumValues } from '../../../api/validation';
import { Button, Column, ErrorNotice, useDialogs } from '../../../design-system';
import { toBusinessHours } from '../../tickets/businessHoursForm';
import { buildStep, followsEmailWithoutWait } from '../sequenceForm';
import { APPEARANCE_BY_STEP_TYPE, isEmailStep } from '../sequencePresentation';
import { StepEditor } from './StepEditor';

const MAX_STEP_COUNT = getContractSchema('SequenceFields.steps').maxItems;

/** A step without text starts expanded, and one that fails validation expands. */
function useExpandedSteps(steps, errors) {
  const [expandedIds, setExpandedIds] = useState(() =>
    steps.filter(({ body }) => body === '').map(({ id }) => id),
  );

  const hiddenInvalidIds = steps
    .filter(({ id }, index) => errors?.[index] && !expandedIds.includes(id))
    .map(({ id }) => id);
  if (hiddenInvalidIds.length > 0) {
    setExpandedIds([...expandedIds, ...hiddenInvalidIds]);
  }
  return [expandedIds, setExpandedIds];
}

export function StepFields({ form }) {
  const { t } = useTranslation('sequences');
  const { confirmAction, showActions } = useDialogs();
  const { control } = form;
  const { append, move, remove } = useFieldArray({ control, name: 'steps', keyName: 'key' });
  const { steps, ...windowValues } = useWatch({ control });
  const errors = useFormState({ control }).errors.steps;
  const [expandedIds, setExpandedIds] = useExpandedSteps(steps, errors);

  function addStep(type) {
    const step = buildStep(type);
    const needsWait = isEmailStep(step) && followsEmailWithoutWait(steps, steps.length);
    append(needsWait ? [buildStep('wait'), step] : step, { shouldFocus: false });
    setExpandedIds([step.id]);
  }

  async function removeStep(index) {
    const confirmation = { title: t('editor.removeTitle'), confirmLabel: t('editor.remove') };
    if (!steps[index].body || (await confirmAction(confirmation))) {
      remove(index);
    }
  }

  const listMenuActions = (index) => [
    index > 0 && {
      label: t('editor.moveUp'),
      icon: ArrowUp,
      onPress: () => move(index, index - 1),
    },
    index < steps.length - 1 && {
      label: t('editor.moveDown'),
      icon: ArrowDown,
      onPress: () => move(index, index + 1),
    },
    { label: t('editor.remove'), icon: Trash, tone: 'danger', onPress: () => removeStep(index) },
  ];

  const addActions = getEnumValues('SequenceStepType').map((type) => ({
    ...APPEARANCE_BY_STEP_TYPE[type],
    label: t(`stepTypes.${type}.name`),
    description: t(`stepTypes.${type}.description`),
    onPress: () => addStep(type),
  }));

  return (
    <Column gap="sm">
      {steps.map((step, index) => (
        <StepEditor
          // The inputs' names hold the index, so a moved step needs new inputs.
          key={`${index} ${step.id}`}
          form={form}
          step={step}
          index={index}
          sendWindow={toBusinessHours(windowValues)}
          hasError={Boolean(errors?.[index])}
          isFirstEmail={index === steps.findIndex(isEmailStep)}
          isExpanded={expandedIds.includes(step.id)}
          menuActions={listMenuActions(index)}
          onExpandedChange={(isExpanded) => setExpandedIds(isExpanded ? [step.id] : [])}
        />
      ))}
      <ErrorNotice message={errors?.root?.message ?? errors?.message} />
      {/* An email can add two steps. */}
      {steps.length < MAX_STEP_COUNT - 1 && (
        <Button
          variant="tonal"
          icon={Plus}
          label={t('editor.addStep')}
          onPress={() => showActions({ title: t('editor.addStep'), actions: addActions })}
        />
      )}
    </Column>
  );
}
