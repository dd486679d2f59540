import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { array, lazy, object } from 'yup';
import { buildOptionalTextRule, buildRequiredTextRule, getEnumValues } from '../../api/validation';
import { addMergeFieldTest } from '../../core/content/mergeFields';
import { generateId } from '../../utils/ids';
import {
  businessHoursSchema,
  DEFAULT_PERIOD,
  toBusinessHours,
  toFormValues,
} from '../tickets/businessHoursForm';
import { isEmailStep } from './sequencePresentation';

export const SEQUENCE_MERGE_FIELDS = getEnumValues('SequenceMergeField');

const DEFAULTS_BY_STEP_TYPE = {
  send_email: { subject: '', body: '' },
  wait: { days: 2 },
  create_task: { body: '' },
};

const DEFAULT_WINDOW = toBusinessHours({
  isEnabled: true,
  periods: [DEFAULT_PERIOD],
  holidays: [],
});

export function buildStep(type) {
  return { id: generateId(), type, ...DEFAULTS_BY_STEP_TYPE[type] };
}

/** Tells whether an email at `index` would leave together with an earlier one. */
export function followsEmailWithoutWait(steps, index) {
  const previousStep = steps.slice(0, index).findLast(({ type }) => type !== 'create_task');
  return previousStep?.type === 'send_email';
}

export function listPresets() {
  // Merge fields have the same syntax as i18next's variables.
  const getText = (key) => t(`sequences:presets.${key}`, { skipInterpolation: true });
  const buildEmail = (key, subject = '') => ({ type: 'send_email', subject, body: getText(key) });

  return [
    {
      name: getText('demo.name'),
      steps: [
        buildEmail('demo.first', getText('demo.subject')),
        { type: 'wait', days: 2 },
        { type: 'create_task', body: getText('demo.task') },
        { type: 'wait', days: 3 },
        buildEmail('demo.second'),
        { type: 'wait', days: 4 },
        buildEmail('demo.third'),
      ],
    },
    {
      name: getText('checkIn.name'),
      steps: [
        buildEmail('checkIn.first', getText('checkIn.subject')),
        { type: 'wait', days: 5 },
        buildEmail('checkIn.second'),
        { type: 'wait', days: 3 },
        { type: 'create_task', body: getText('checkIn.task') },
      ],
    },
  ];
}

/** @param {object} [source] A sequence or a preset. The window has the fields of business hours. */
export function getSequenceFormValues(source = {}) {
  const { name = '', steps = [{ type: 'send_email' }], sendWindow = DEFAULT_WINDOW } = source;
  return {
    name,
    steps: steps.map((step) => ({ ...buildStep(step.type), ...step })),
    ...toFormValues(sendWindow),
  };
}

export function toSequenceValues({ name, steps, ...windowValues }) {
  return { name: name.trim(), steps, sendWindow: toBusinessHours(windowValues) };
}

/** The form adds defaults to stored values, so only its own initial values show what was edited. */
export function pickEditedValues(formValues, defaultValues) {
  const initialValues = toSequenceValues(defaultValues);
  return Object.fromEntries(
    Object.entries(toSequenceValues(formValues)).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[field]),
    ),
  );
}

function buildStepSchema(step, { parent: steps }) {
  if (step.type === 'wait') {
    return object();
  }

  const isFirstEmail = steps.find(isEmailStep)?.id === step.id;
  const buildSubjectRule = isFirstEmail ? buildRequiredTextRule : buildOptionalTextRule;
  return object({
    subject: addMergeFieldTest(buildSubjectRule('SequenceStep.subject'), SEQUENCE_MERGE_FIELDS),
    body: addMergeFieldTest(buildRequiredTextRule('SequenceStep.body'), SEQUENCE_MERGE_FIELDS),
  });
}

export const sequenceResolver = yupResolver(
  businessHoursSchema.shape({
    name: buildRequiredTextRule('SequenceFields.name').trim(),
    steps: array(lazy(buildStepSchema))
      .test(
        'hasAction',
        () => t('sequences:editor.noSteps'),
        (steps) => steps.some(({ type }) => type !== 'wait'),
      )
      .test(
        'separatesEmails',
        () => t('sequences:editor.missingWait'),
        (steps) =>
          !steps.some((step, index) => isEmailStep(step) && followsEmailWithoutWait(steps, index)),
      ),
  }),
  undefined,
  // Casting would reorder the keys that pickEditedValues compares.
  { raw: true },
);
