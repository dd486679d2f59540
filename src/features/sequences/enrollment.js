import { t } from 'i18next';
import { compareByLabel } from '../../utils/comparators';
import { isLeadOpen } from '../leads/leadStatus';
import { describeStart, isEmailStep, summarizeSteps } from './sequencePresentation';

export function isClosedLead(parentType, person) {
  return parentType === 'lead' && !isLeadOpen(person);
}

export function lacksConsent(sequence, { consent }) {
  return Boolean(consent) && consent.status !== 'granted' && sequence.steps.some(isEmailStep);
}

/**
 * Returns a key of the "refusals" strings, or undefined. Only the server knows every opt-out.
 * @param {object[]} enrollments Those on the phone.
 */
export function findRefusal(sequence, { parentType }, person, enrollments) {
  const statuses = enrollments
    .filter(({ sequenceId, parentId }) => sequenceId === sequence.id && parentId === person.id)
    .filter(({ syncStatus }) => syncStatus !== 'rejected')
    .map(({ status }) => status);

  if (statuses.includes('active')) {
    return 'active';
  }
  if (isClosedLead(parentType, person)) {
    return 'closed';
  }
  if (!person.email && sequence.steps.some(isEmailStep)) {
    return 'noEmail';
  }
  if (statuses.length > 0) {
    return 'ended';
  }
  return lacksConsent(sequence, person) ? 'noConsent' : undefined;
}

/** @param {{ sequenceId: string, allowsRepeat?: boolean, overridesConsent?: boolean }} values */
export function queueEnrollment(edits, { parentType, getTitle }, person, values) {
  return edits.createRecord(
    'sequence-enrollments',
    { ...values, parentType, parentId: person.id },
    { localValues: { status: 'active', stepResults: [], parentName: getTitle(person) } },
  );
}

export function listSequenceOptions(sequences) {
  return sequences
    .map((sequence) => ({
      value: sequence.id,
      label: sequence.name,
      description: summarizeSteps(sequence),
      detail: sequence.enabled ? undefined : t('sequences:paused'),
      sequence,
    }))
    .sort(compareByLabel);
}

/** @param {import('../../core/lists/selection/bulkActions').BulkContext} context */
export async function chooseBulkEnrollment({ dialogs, recordType, subject, noun, listRecords }) {
  const option = await dialogs.chooseOption({
    title: t('sequences:enrollment.add'),
    subtitle: subject,
    options: listSequenceOptions(listRecords('sequences')),
  });
  if (!option) {
    return undefined;
  }

  const { sequence } = option;
  const name = t('sequences:bulk.name', { subject, name: sequence.name });
  const isConfirmed = await dialogs.confirmAction({
    title: t('lists:jobs.confirmTitle', { name }),
    message: `${describeStart(sequence)} ${t('sequences:bulk.skipHint')}`,
    confirmLabel: t('sequences:enrollment.add'),
    tone: 'primary',
  });

  const values = { sequenceId: sequence.id };
  return (
    isConfirmed && {
      action: { type: 'enroll', values },
      queueEdit: (edits, entity, person) => queueEnrollment(edits, recordType, person, values),
      isApplicable: (person) =>
        !findRefusal(sequence, recordType, person, listRecords('sequence-enrollments')),
      name,
      successMessage: t('sequences:enrollment.added', { subject: noun }),
      isConfirmed,
    }
  );
}
