import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { Sequence } from '../../../models/Sequence.js';
import { SequenceEnrollment } from '../../../models/SequenceEnrollment.js';
import { findRecord, findRecordByKey } from '../../core/records/recordStore.js';
import { findStopReason, isAwaitingConfirmation } from './eligibility.js';
import { buildStepResultCondition } from './enrollmentLookup.js';
import { isWindowOpen } from './sendWindow.js';

// An email that is queued just before the send window closes still leaves.
const WINDOW_TOLERANCE_MINUTES = 15;

function isSendTime({ workspace, editedAt }, sequence, message) {
  return (
    isWindowOpen(workspace, sequence.sendWindow, editedAt) ||
    differenceInMinutes(editedAt, message.at) < WINDOW_TOLERANCE_MINUTES
  );
}

/**
 * An enrollment that is still active runs a cancelled email's step again; see applyDeliveryStatus.
 * @type {import('../../mail/delivery/preconditions.js').MailPrecondition}
 */
export const SEQUENCE_EMAIL_PRECONDITION = {
  name: 'sequence-step',
  async isSatisfied(context, { email, message, parent }) {
    const where = buildStepResultCondition({ activityId: message.id });
    const enrollment = await findRecord(context, SequenceEnrollment, {
      ...where,
      parentId: parent.record.id,
      status: 'active',
    });
    const sequence =
      enrollment && (await findRecordByKey(context, Sequence, { id: enrollment.sequenceId }));

    return (
      Boolean(sequence?.enabled) &&
      isSendTime(context, sequence, message) &&
      parent.record.email?.toLowerCase() === email &&
      !isAwaitingConfirmation(parent, enrollment) &&
      !(await findStopReason(context, sequence, parent, enrollment))
    );
  },
};
