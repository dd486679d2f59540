import { useProfile } from '../../api/sessionHooks';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { getFollowUpText } from './activityPresentation';
import { buildLocalActivityValues, useMentionableMembers } from './hooks';
import { listMentionedMembers } from './mentions';

const UNANSWERED_OUTCOMES = ['no_answer', 'wrong_number'];

function hasReachedPerson({ kind, outcome }) {
  return kind !== 'note' && !UNANSWERED_OUTCOMES.includes(outcome);
}

/**
 * Saves the values of a note's, call's or message's form.
 * @param {{ parentType: string, parentId: string, name?: string }} callee `name` is the person's.
 */
export function useActivityLog({ parentType, parentId, name }) {
  const { member } = useProfile();
  const { edits, getRecordView } = useWorkspaceSync();
  const parent = { parentType, parentId };
  const members = useMentionableMembers(parent);

  function buildValues({ kind, body, outcome, attachments }) {
    return {
      body,
      outcome: kind === 'call' ? outcome : undefined,
      attachmentIds: attachments.map(({ id }) => id),
      mentionedMemberIds: listMentionedMembers(body, members).map(({ id }) => id),
    };
  }

  function listSideEffects(formValues) {
    const isNewLead = getRecordView('leads').getRecord(parentId)?.status === 'new';
    return isNewLead && hasReachedPerson(formValues)
      ? [{ entity: 'leads', op: 'update', payload: { id: parentId, status: 'contacted' } }]
      : [];
  }

  const listUploads = ({ attachments }) => attachments.filter(({ isPending }) => isPending);

  /** Also marks `completedActivity` as done, and adds a task at `formValues.followUpAt`. */
  function logActivity(formValues, completedActivity) {
    const { kind, attachments, followUpAt } = formValues;
    const localValues = buildLocalActivityValues(member);

    return edits.groupEdits(async ({ createRecord, updateRecord }) => {
      await createRecord(
        'activities',
        { ...parent, kind, ...buildValues(formValues) },
        {
          localValues: { ...localValues, attachments },
          uploads: listUploads(formValues),
          sideEffects: listSideEffects(formValues),
        },
      );
      if (followUpAt) {
        const task = {
          kind: 'task',
          body: getFollowUpText(name),
          dueAt: followUpAt,
          assigneeId: member.id,
        };
        await createRecord('activities', { ...parent, ...task }, { localValues });
      }
      if (completedActivity) {
        await updateRecord('activities', completedActivity, { done: true });
      }
    });
  }

  function updateLoggedActivity(activity, formValues) {
    return edits.updateRecord('activities', activity, buildValues(formValues), {
      localValues: { attachments: formValues.attachments },
      uploads: listUploads(formValues).filter(({ id }) => !activity.attachmentIds?.includes(id)),
    });
  }

  return { logActivity, updateLoggedActivity };
}
