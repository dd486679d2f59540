import { millisecondsInDay } from 'date-fns/constants';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { createNextStepFinder } from '../../core/timeline/nextStep';
import { compareAscendingBy } from '../../utils/comparators';
import { getCompletionTime, summarizeHistories } from './recordHistories';

/**
 * One row of the day's list.
 * @typedef {object} DayItem
 * @property {string} id The id of its activity, or else of its record.
 * @property {'overdue' | 'notes' | 'reply' | 'newLead' | 'due' | 'quiet'} reason
 * @property {string} parentType
 * @property {string} parentId
 * @property {number} time When it is due, or since when it waits.
 * @property {object} [activity] The task, meeting or received email.
 */

// A backlog of leads must not bury the tasks that are due today.
const GROUP_ORDER = ['overdue', 'notes', 'reply', 'recentLead', 'due', 'newLead', 'quiet'];
const MAX_RECENT_LEAD_AGE_MS = millisecondsInDay;
const MAX_REPLY_AGE_MS = 30 * millisecondsInDay;
const MAX_NOTES_AGE_MS = 7 * millisecondsInDay;

const compareByTime = compareAscendingBy('time');

function getGroupIndex({ reason, isRecentLead }) {
  return GROUP_ORDER.indexOf(isRecentLead ? 'recentLead' : reason);
}

/** Within a group, the best lead is first, and otherwise the longest wait. */
function compareItems(first, second) {
  return (
    getGroupIndex(first) - getGroupIndex(second) ||
    (second.score ?? 0) - (first.score ?? 0) ||
    compareByTime(first, second)
  );
}

/** The bounds of a day in the phone's time zone. */
function getDayBounds(time) {
  const start = startOfDay(time);
  return { startTime: start.getTime(), endTime: addDays(start, 1).getTime() };
}

function buildActivityItem(reason, activity, instant) {
  const { id, parentType, parentId, parentName } = activity;
  return { id, reason, parentType, parentId, parentName, activity, time: Date.parse(instant) };
}

/** Lists the open tasks that have a due time. */
function listTaskItems(ownActivities, currentTime) {
  return ownActivities
    .filter(({ kind, done, dueAt }) => kind === 'task' && !done && dueAt)
    .map((task) =>
      buildActivityItem(Date.parse(task.dueAt) < currentTime ? 'overdue' : 'due', task, task.dueAt),
    );
}

function listNotesItems(ownActivities, currentTime) {
  return ownActivities
    .filter(({ kind, done }) => kind === 'meeting' && !done)
    .map((meeting) => buildActivityItem('notes', meeting, meeting.endsAt))
    .filter(({ time }) => time <= currentTime && time > currentTime - MAX_NOTES_AGE_MS);
}

/** A reply belongs to its record's owner, or without one to the member who wrote last. */
function listReplyItems({ leads, contacts, opportunities }, { memberId, currentTime, getHistory }) {
  const activeLeads = leads.filter(({ status }) => !['converted', 'disqualified'].includes(status));

  return [...activeLeads, ...contacts, ...opportunities]
    .flatMap(({ id, ownerId }) => {
      const { receivedEmail, answer } = getHistory(id);
      const isUnanswered = receivedEmail && !(answer?.at >= receivedEmail.at);
      return isUnanswered && (ownerId ?? answer?.byMemberId) === memberId
        ? buildActivityItem('reply', receivedEmail, receivedEmail.at)
        : [];
    })
    .filter(({ time }) => time > currentTime - MAX_REPLY_AGE_MS);
}

/** A lead that did not answer is deferred for the day, or until its planned follow-up. */
function listNewLeadItems(leads, { memberId, currentTime, startTime, getHistory, findNextStep }) {
  function isDeferred(lead) {
    const { call } = getHistory(lead.id);
    return call && (Date.parse(call.at) >= startTime || findNextStep(lead));
  }

  return leads
    .filter((lead) => lead.status === 'new' && lead.ownerId === memberId && !isDeferred(lead))
    .map(({ id, score = 0, source, createdAt }) => ({
      id,
      reason: 'newLead',
      parentType: 'lead',
      parentId: id,
      score,
      isRecentLead:
        source !== 'import' && currentTime - Date.parse(createdAt) < MAX_RECENT_LEAD_AGE_MS,
      time: Date.parse(createdAt),
    }));
}

function listQuietItems(opportunities, { memberId, getHistory, findNextStep }) {
  return opportunities
    .filter(
      (record) => record.status === 'open' && record.ownerId === memberId && !findNextStep(record),
    )
    .map(({ id, createdAt }) => ({
      id,
      reason: 'quiet',
      parentType: 'opportunity',
      parentId: id,
      time: Math.max(Date.parse(createdAt), getHistory(id).lastStepTime ?? 0),
    }));
}

/**
 * Lists what needs the member today, in working order. It reads each record a fixed number of times.
 * @param {{ activities: object[], leads: object[], contacts: object[], opportunities: object[] }} records
 * @param {Record<string, number>} [options.snoozeTimesById] Hides those items until that time.
 * @returns {DayItem[]}
 */
export function listTodayItems(records, { memberId, currentTime, snoozeTimesById = {} }) {
  const { activities, leads, opportunities } = records;
  const { startTime, endTime } = getDayBounds(currentTime);
  const ownActivities = activities.filter(({ assigneeId }) => assigneeId === memberId);
  const { getHistory, resolveRecordId } = summarizeHistories(records, currentTime);
  const findNextStep = createNextStepFinder(activities, currentTime);
  const scope = { memberId, currentTime, startTime, getHistory, findNextStep };

  const activityItems = [
    ...listTaskItems(ownActivities, currentTime).filter(({ time }) => time < endTime),
    ...listNotesItems(ownActivities, currentTime),
    ...listReplyItems(records, scope),
  ];
  const listedRecordIds = new Set(activityItems.map(({ parentId }) => resolveRecordId(parentId)));
  const recordItems = [...listNewLeadItems(leads, scope), ...listQuietItems(opportunities, scope)];

  return [...activityItems, ...recordItems.filter(({ id }) => !listedRecordIds.has(id))]
    .filter(({ id }) => !(snoozeTimesById[id] > currentTime))
    .sort(compareItems);
}

/** Returns the meetings and open tasks of the day of `date`, and how many tasks were completed on it. */
export function buildAgenda(ownActivities, date, currentTime) {
  const { startTime, endTime } = getDayBounds(date);
  const isInDay = (time) => time >= startTime && time < endTime;

  return {
    meetings: ownActivities
      .filter(({ kind }) => kind === 'meeting')
      .filter(({ dueAt, endsAt }) => Date.parse(dueAt) < endTime && Date.parse(endsAt) > startTime)
      .sort(compareAscendingBy('dueAt')),
    taskItems: listTaskItems(ownActivities, currentTime)
      .filter(({ time }) => isInDay(time))
      .sort(compareByTime),
    doneCount: ownActivities.filter(
      (task) => task.kind === 'task' && task.done && isInDay(getCompletionTime(task, currentTime)),
    ).length,
  };
}

export function findNextMeeting(meetings, currentTime) {
  return meetings.find(({ endsAt, done }) => !done && Date.parse(endsAt) > currentTime);
}

/** Returns the start time of each day that has a meeting or an open task. */
export function collectBusyDays(ownActivities) {
  return new Set(
    ownActivities
      .filter(({ kind, done, dueAt }) => dueAt && (kind === 'meeting' || !done))
      .map(({ dueAt }) => startOfDay(Date.parse(dueAt)).getTime()),
  );
}
