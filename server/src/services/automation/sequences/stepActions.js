import { millisecondsInHour } from 'date-fns/constants';
import { buildMemberContext } from '../../core/access/actors.js';
import { findVisibleRecord } from '../../core/access/visibleRecords.js';
import { findEntityByParentType } from '../../core/records/entityRegistry.js';
import { createActivity } from '../../core/timeline/activities.js';
import { findAssignableMember } from '../../core/workspaces/memberLookup.js';
import { queueMessage } from '../../mail/messages/outgoingMessages.js';
import { getRecipient } from '../../mail/messages/recipients.js';
import { buildReplySubject } from '../../mail/messages/subjects.js';
import { buildSalesSender } from '../../mail/outgoing/senders.js';
import {
  buildUnsubscribeHeaders,
  buildUnsubscribeUrl,
} from '../../mail/suppressions/unsubscribeLinks.js';
import { mergeText } from '../../mail/templates/mergeFields.js';
import { loadMergeValues } from '../../mail/templates/mergeValues.js';
import { renderTemplate } from '../../mail/templates/templateRendering.js';
import { SEQUENCE_EMAIL_PRECONDITION } from './emailPrecondition.js';
import { listEnrollmentEmails } from './enrollmentLookup.js';
import { addWindowTime } from './sendWindow.js';
import { isEmailStep } from './steps.js';

const TASK_DUE_DELAY_MS = millisecondsInHour;

/** Returns the current owner, else the member who enrolled the person, if that member can edit it. */
async function findResponsibleMember(context, { enrollment, parent: { type, record } }) {
  const entity = findEntityByParentType(type);

  for (const memberId of [record.ownerId, enrollment.byMemberId].filter(Boolean)) {
    const member = await findAssignableMember(context, memberId, entity.permissions.update);
    const memberContext = member && buildMemberContext(context, member);
    if (member && (await findVisibleRecord(memberContext, entity, record.id))) {
      return member;
    }
  }
  return null;
}

async function loadStepValues(context, state) {
  const member = await findResponsibleMember(context, state);
  const recipient = await getRecipient(context, state.parent);
  const { formMailState } = state.enrollment;
  const mergeValues = {
    ...(await loadMergeValues({ ...context, formMailState }, state.parent, recipient)),
    senderName: member?.displayName ?? context.workspace.name,
  };
  return { member, recipient, mergeValues };
}

/** After an edit, a step without a subject can be a person's first email. */
function renderEmail({ workspace }, sequence, step, { mergeValues, unsubscribeUrl }) {
  const subject = step.subject || sequence.steps.find(isEmailStep).subject;
  return renderTemplate(workspace, { subject, body: step.body }, mergeValues, { unsubscribeUrl });
}

/**
 * Returns the email's activity.
 * @param {import('./progress.js').EnrollmentState} state
 */
export async function queueStepEmail(context, state, step) {
  const { enrollment, sequence, parent } = state;
  const { member, recipient, mergeValues } = await loadStepValues(context, state);
  const unsubscribeUrl = buildUnsubscribeUrl(context.workspaceId, recipient.email);
  const content = renderEmail(context, sequence, step, { mergeValues, unsubscribeUrl });

  const previousEmails = await listEnrollmentEmails(context, enrollment);
  const isReply = !step.subject && previousEmails.length > 0;

  return queueMessage(context, parent, {
    ...content,
    subject: isReply ? buildReplySubject(previousEmails.at(-1).mail.subject) : content.subject,
    recipient,
    sender: buildSalesSender(context.workspace, member),
    references: previousEmails.map((email) => email.mailMessageId),
    headers: buildUnsubscribeHeaders(unsubscribeUrl),
    mailDetails: { isAutomated: true, sequenceName: sequence.name },
    precondition: { name: SEQUENCE_EMAIL_PRECONDITION.name },
  });
}

/** @param {import('./progress.js').EnrollmentState} state */
export async function createStepTask(context, state, step) {
  const { workspace, editedAt } = context;
  const { member, mergeValues } = await loadStepValues(context, state);

  return createActivity(context, {
    parentType: state.parent.type,
    parentId: state.parent.record.id,
    kind: 'task',
    body: mergeText(step.body, mergeValues),
    dueAt: addWindowTime(workspace, state.sequence.sendWindow, editedAt, TASK_DUE_DELAY_MS),
    assigneeId: member?.id ?? null,
  });
}
