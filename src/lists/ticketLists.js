import { compareAscendingBy, compareDescendingBy, compareNewestFirst } from '../utils/comparators';
import { buildConditionsMatcher } from './conditions';
import { createSearchWithContact } from './contactLists';
import { getCustomFieldText } from './customFieldText';
import {
  buildAnyOfFilter,
  buildDayFilter,
  buildEqualityFilters,
  buildInstantFilter,
  buildMemberFilter,
  buildTagFilter,
  buildToggleFilter,
  isAtLeast,
  isAtMost,
} from './filters';

const compareLatestAnswerFirst = compareDescendingBy('answeredAt');

export function isTicketOverdue({ status, dueAt }, currentTime) {
  return status !== 'resolved' && Date.parse(dueAt) < currentTime;
}

/** A ticket has no number until it has synced. */
function getNumberText({ number }) {
  return number ? `#${number}` : '';
}

export const ticketList = {
  filters: {
    conditions: buildConditionsMatcher,
    ...buildEqualityFilters('priority', 'type', 'contactId', 'companyId'),
    q: createSearchWithContact([getNumberText, 'subject', getCustomFieldText]),
    status: buildAnyOfFilter('status'),
    assigneeId: buildMemberFilter('assigneeId'),
    tag: buildTagFilter('tags'),
    unresolved: buildToggleFilter((ticket) => ticket.status !== 'resolved'),
    overdue: buildToggleFilter((ticket, { currentTime }) => isTicketOverdue(ticket, currentTime)),
    createdFrom: buildDayFilter('createdAt', isAtLeast),
    createdTo: buildDayFilter('createdAt', isAtMost),
    resolvedFrom: buildDayFilter('resolvedAt', isAtLeast),
    resolvedTo: buildDayFilter('resolvedAt', isAtMost),
  },
  relatedEntitiesByFilter: { q: ['contacts'] },
  readsCurrentTime: true,
  sorts: { newest: compareNewestFirst, due: compareAscendingBy('dueAt') },
};

export const ticketMessageList = { filters: buildEqualityFilters('ticketId', 'direction') };

export const surveyList = {
  filters: {
    ...buildEqualityFilters('ticketId'),
    answered: buildToggleFilter((survey) => Boolean(survey.answeredAt)),
    answeredFrom: buildInstantFilter('answeredAt', isAtLeast),
  },
  getDefaultComparator: ({ answered, answeredFrom }) =>
    answered || answeredFrom ? compareLatestAnswerFirst : compareNewestFirst,
};
