import { compareAscendingBy, compareDescendingBy, compareNewestFirst } from '../utils/comparators';
import { createRecordSearch } from '../utils/search';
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

const MIN_MESSAGE_SEARCH_LENGTH = 3;

const compareLatestAnswerFirst = compareDescendingBy('answeredAt');

export function isTicketOverdue({ status, dueAt, pausedAt, isDueTimeUnknown }, currentTime) {
  return status !== 'resolved' && !pausedAt && !isDueTimeUnknown && Date.parse(dueAt) < currentTime;
}

/** A ticket has no number until it has synced. */
function getNumberText({ number }) {
  return number ? `#${number}` : '';
}

const buildFieldMatcher = createSearchWithContact([getNumberText, 'subject', getCustomFieldText]);
const buildMessageMatcher = createRecordSearch(['body']);

/** Also matches a ticket of which one message has every term. Template emails are left out. */
function buildTicketSearch(searchText, context) {
  const matchesFields = buildFieldMatcher(searchText, context);
  if (!searchText.split(/\s+/).some((term) => term.length >= MIN_MESSAGE_SEARCH_LENGTH)) {
    return matchesFields;
  }

  const messages = context.recordsByEntity['ticket-messages']
    .filter(({ direction, mail }) => direction !== 'out' || !mail?.isAutomated)
    .filter(buildMessageMatcher(searchText));
  const ticketIds = new Set(messages.map(({ ticketId }) => ticketId));
  return (ticket) => ticketIds.has(ticket.id) || matchesFields(ticket);
}

export const ticketList = {
  filters: {
    conditions: buildConditionsMatcher,
    ...buildEqualityFilters('priority', 'type', 'contactId', 'companyId'),
    q: buildTicketSearch,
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
  relatedEntitiesByFilter: { q: ['contacts', 'ticket-messages'] },
  readsCurrentTime: true,
  sorts: { newest: compareNewestFirst, due: compareAscendingBy('dueAt') },
};

export const ticketMessageList = { filters: buildEqualityFilters('ticketId', 'direction') };

export const heldMailList = { filters: buildEqualityFilters('mailbox') };

export const surveyList = {
  filters: {
    ...buildEqualityFilters('ticketId'),
    answered: buildToggleFilter((survey) => Boolean(survey.answeredAt)),
    answeredFrom: buildInstantFilter('answeredAt', isAtLeast),
  },
  getDefaultComparator: ({ answered, answeredFrom }) =>
    answered || answeredFrom ? compareLatestAnswerFirst : compareNewestFirst,
};
