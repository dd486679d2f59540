import { Transaction } from 'sequelize';
import { ConflictError, NotFoundError } from '../../../errors.js';
import { Sequence } from '../../../models/Sequence.js';
import { SequenceEnrollment } from '../../../models/SequenceEnrollment.js';
import { assertPermission } from '../../core/access/permissions.js';
import { getVisibleRecord } from '../../core/access/visibleRecords.js';
import { assertMatchesSchema } from '../../core/records/contractSchemas.js';
import { findEntityByParentType } from '../../core/records/entityRegistry.js';
import {
  deleteRecords,
  findRecord,
  findRecords,
  insertRecord,
} from '../../core/records/recordStore.js';
import { buildParentValues } from '../../core/timeline/activities.js';
import { findStopReason } from './eligibility.js';
import { listPersonIds } from './enrollmentLookup.js';
import { addSequenceEvent, lockEnrollment, scheduleNextStep, stopEnrollment } from './progress.js';

const REFUSAL_BY_STOP_REASON = {
  converted: 'lead_closed',
  disqualified: 'lead_closed',
  no_consent: 'no_consent',
  no_email: 'no_email',
  bounced: 'suppressed',
  unsubscribed: 'suppressed',
};

const ERROR_CODE_BY_REFUSAL = {
  already_enrolled: 'ALREADY_ENROLLED',
  lead_closed: 'LEAD_CLOSED',
  no_consent: 'CONSENT_DECLINED',
  no_email: 'RECIPIENT_EMAIL_MISSING',
  suppressed: 'RECIPIENT_SUPPRESSED',
};

/** The lock makes a concurrent deletion wait, so that it also deletes the new enrollment. */
async function lockSequence(context, id) {
  const lock = Transaction.LOCK.KEY_SHARE;
  const sequence = await findRecord(context, Sequence, { id }, { lock });
  if (!sequence) {
    throw new NotFoundError(`Sequence "${id}" does not exist`);
  }
  return sequence;
}

/** A lead and a contact with the same address are one person. */
async function isAlreadyEnrolled(context, person, { sequenceId, allowsRepeat }) {
  const parentId = [person.id, ...(await listPersonIds(context, [person.email]))];
  const enrollments = await findRecords(context, SequenceEnrollment, { parentId });

  return enrollments
    .filter((enrollment) => enrollment.sequenceId === sequenceId)
    .some(({ status }) => status === 'active' || !allowsRepeat);
}

/**
 * @param {import('../../core/timeline/activities.js').Parent} parent A lead or a contact.
 * @param {object} values The contract's SequenceEnrollmentCreate, without the parent.
 * @returns {Promise<{ enrollment: object } | { refusal: keyof ERROR_CODE_BY_REFUSAL }>}
 */
export async function enrollPerson(context, parent, values) {
  const { id, sequenceId, allowsRepeat, overridesConsent = false } = values;
  const sequence = await lockSequence(context, sequenceId);
  if (await isAlreadyEnrolled(context, parent.record, { sequenceId: sequence.id, allowsRepeat })) {
    return { refusal: 'already_enrolled' };
  }
  const stopReason = await findStopReason(context, sequence, parent, { overridesConsent });
  if (stopReason) {
    return { refusal: REFUSAL_BY_STOP_REASON[stopReason] };
  }

  const enrollment = await insertRecord(context, SequenceEnrollment, {
    ...buildParentValues(parent),
    id,
    sequenceId,
    overridesConsent,
    byMemberId: context.actor.member?.id,
    formMailState: context.formMailState,
  });
  const state = { enrollment, sequence, parent };
  await addSequenceEvent(context, state, { type: 'sequence_enrolled' });
  return { enrollment: await scheduleNextStep(context, state, []) };
}

export async function createEnrollment(context, { parentType, parentId, ...values }) {
  const entity = findEntityByParentType(parentType);
  const record = await getVisibleRecord(context, entity, parentId, { lock: true });

  const { enrollment, refusal } = await enrollPerson(context, { type: parentType, record }, values);
  if (refusal) {
    throw new ConflictError(
      ERROR_CODE_BY_REFUSAL[refusal],
      `Cannot enroll ${parentType} "${parentId}" in sequence "${values.sequenceId}": ${refusal}`,
    );
  }
  return enrollment;
}

export async function updateEnrollment(context, enrollment, { status }) {
  const state = status === 'stopped' && (await lockEnrollment(context, enrollment));
  return state ? stopEnrollment(context, state, 'removed') : enrollment;
}

export async function deleteEnrollment(context, enrollment) {
  await updateEnrollment(context, enrollment, { status: 'stopped' });
  await deleteRecords(context, SequenceEnrollment, { id: enrollment.id });
}

/** @type {import('../../core/bulkJobs/bulkActions.js').BulkAction} */
export const ENROLL_BULK_ACTION = {
  type: 'enroll',
  entityNames: ['leads', 'contacts'],
  async validateRequest(context, _entity, values) {
    assertPermission(context, 'sequences.enroll');
    assertMatchesSchema('BulkEnrollmentValues', values);
    await lockSequence(context, values.sequenceId);
  },
  applyAction(context, { parentType }, record, { sequenceId }) {
    // The member's role can change while the job runs.
    assertPermission(context, 'sequences.enroll');
    return createEnrollment(context, { sequenceId, parentType, parentId: record.id });
  },
};
