import { listSourceLeadIds } from '../../lists/activityLists';

const EMPTY_HISTORY = {};

function isAnswer({ kind, outcome, direction, mail, deliveryStatus }) {
  if (kind === 'email') {
    return direction === 'out' && !mail?.isAutomated && deliveryStatus !== 'failed';
  }
  if (kind === 'call') {
    return (outcome ?? 'connected') === 'connected';
  }
  return kind === 'text' || kind === 'whatsapp';
}

/** A history holds the latest activity that matches each of these. */
const MATCHER_ENTRIES = Object.entries({
  answer: isAnswer,
  call: ({ kind }) => kind === 'call',
  receivedEmail: ({ direction, mail }) => direction === 'in' && mail && !mail.isAutomated,
});

/** A completed task is rarely edited, so its last edit stands for its completion. */
export function getCompletionTime({ syncStatus, updatedAt }, currentTime) {
  return syncStatus ? currentTime : Date.parse(updatedAt);
}

function addActivity(history, activity, currentTime) {
  for (const [name, isMatch] of MATCHER_ENTRIES) {
    if (isMatch(activity) && !(history[name]?.at > activity.at)) {
      history[name] = activity;
    }
  }

  if (activity.kind === 'meeting' || activity.done) {
    const stepTime = activity.endsAt
      ? Date.parse(activity.endsAt)
      : getCompletionTime(activity, currentTime);
    history.lastStepTime = Math.max(history.lastStepTime ?? 0, stepTime);
  }
}

/** Groups the activities by record in one pass. Those of a converted lead count for its deal. */
export function summarizeHistories({ activities, opportunities }, currentTime) {
  const opportunityIdsByLeadId = new Map(
    opportunities.flatMap((record) =>
      listSourceLeadIds(record).map((leadId) => [leadId, record.id]),
    ),
  );
  const resolveRecordId = (parentId) => opportunityIdsByLeadId.get(parentId) ?? parentId;

  const historiesById = new Map();
  for (const activity of activities) {
    const recordId = resolveRecordId(activity.parentId);
    if (!historiesById.has(recordId)) {
      historiesById.set(recordId, {});
    }
    addActivity(historiesById.get(recordId), activity, currentTime);
  }

  return { resolveRecordId, getHistory: (id) => historiesById.get(id) ?? EMPTY_HISTORY };
}

export function getInteractionTime({ kind, dueAt, at }) {
  return Date.parse(kind === 'meeting' ? dueAt : at);
}

/** Returns the latest call, message, note, personal email or past meeting of those records. */
export function findLastInteraction(activities, parentIds, currentTime) {
  return activities
    .filter(
      ({ parentId, kind, event, mail }) =>
        parentIds.has(parentId) && kind !== 'task' && !event && !mail?.isAutomated,
    )
    .filter(({ kind, dueAt }) => kind !== 'meeting' || Date.parse(dueAt) <= currentTime)
    .sort((first, second) => getInteractionTime(first) - getInteractionTime(second))
    .at(-1);
}
