import { minBy, pick, uniq, without } from 'es-toolkit';
import { Contact } from '../../../models/Contact.js';
import { Survey } from '../../../models/Survey.js';
import { Ticket } from '../../../models/Ticket.js';
import { TicketMessage } from '../../../models/TicketMessage.js';
import { replaceDuplicate } from '../../core/merges/batchedMerge.js';
import {
  addMergeNote,
  combineSetValues,
  lockMergeRecords,
  selectValues,
} from '../../core/merges/recordMerge.js';
import {
  deleteRecords,
  findRecord,
  findRecords,
  getRecord,
  pickChangedValues,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { loadConversation } from '../../mail/messages/conversations.js';
import { updateMessage } from '../../mail/messages/messageStore.js';
import { TICKET_PRIORITIES } from './ticketStatus.js';

const STATUS_RANKS = { new: 0, open: 0, pending: 1, resolved: 2 };

const PROGRESS_FIELDS = [
  'status',
  'openedAt',
  'dueAt',
  'remindAt',
  'dueSoonNotified',
  'pausedAt',
  'pausedSeconds',
  'resolvedAt',
];

function findEarliestTime(tickets, field) {
  const times = tickets.flatMap((ticket) => ticket[field] ?? []);
  return minBy(times, Number) ?? null;
}

/** The status and due time come from the ticket that needs the team first. */
function combineValues(merge) {
  const tickets = [merge.survivor, merge.duplicate];
  const [leadingTicket] = tickets.toSorted(
    (first, second) =>
      STATUS_RANKS[first.status] - STATUS_RANKS[second.status] || first.dueAt - second.dueAt,
  );
  const isStarted = tickets.some((ticket) => ticket.status !== 'new');

  return {
    ...pick(leadingTicket, PROGRESS_FIELDS),
    ...(leadingTicket.status === 'new' && isStarted && { status: 'open' }),
    ...selectValues(merge, ['assigneeId', 'companyId']),
    ...combineSetValues(merge),
    priority: minBy(tickets, (ticket) => TICKET_PRIORITIES.indexOf(ticket.priority)).priority,
    firstResponseAt: findEarliestTime(tickets, 'firstResponseAt'),
    firstReplyDueAt: findEarliestTime(tickets, 'firstReplyDueAt'),
    firstReplyRemindAt: findEarliestTime(tickets, 'firstReplyRemindAt'),
    isAutomated: tickets.every((ticket) => ticket.isAutomated),
    isUnread: tickets.some((ticket) => ticket.isUnread),
    hasFailedDelivery: tickets.some((ticket) => ticket.hasFailedDelivery),
  };
}

/** A ticket has one survey: the answered one, or else the newer one. Returns the deleted one. */
async function deleteSecondSurvey(context, { survivor, duplicate }) {
  const [, secondSurvey] = await findRecords(
    context,
    Survey,
    { ticketId: [survivor.id, duplicate.id] },
    {
      order: [
        ['answeredAt', 'DESC NULLS LAST'],
        ['sentAt', 'DESC'],
      ],
    },
  );
  if (secondSurvey) {
    await deleteRecords(context, Survey, { id: secondSurvey.id });
  }
  return secondSurvey;
}

/** Lists who gets a reply. The first entry is the customer's address, or undefined. */
async function listReplyAddresses(context, ticket) {
  const contact = await getRecord(context, Contact, ticket.contactId);
  const { participants } = await loadConversation(context, { type: 'ticket', record: ticket });
  return [contact.email?.toLowerCase(), ...participants];
}

async function combineParticipants(context, { survivor, duplicate }) {
  const [customerAddress, ...addresses] = await listReplyAddresses(context, survivor);
  addresses.push(...(await listReplyAddresses(context, duplicate)));
  return without(uniq(addresses), customerAddress, undefined);
}

/** The newest email holds the participants of the next reply. */
async function saveParticipants(context, { survivor, duplicate }, participants) {
  const message = await findRecord(
    context,
    TicketMessage,
    { ticketId: [survivor.id, duplicate.id], direction: ['in', 'out'] },
    { order: [['at', 'DESC']] },
  );
  if (message) {
    await updateMessage(context, message, { mail: { ...message.mail, participants } });
  }
}

export async function mergeTickets(context, payload) {
  const merge = await lockMergeRecords(context, Ticket, payload);
  if (merge.survivor.id === merge.duplicate.id) {
    return merge.survivor;
  }

  const participants = await combineParticipants(context, merge);
  const deletedSurvey = await deleteSecondSurvey(context, merge);
  const survivor = await replaceDuplicate(context, merge);
  await saveParticipants(context, merge, participants);

  const changes = pickChangedValues(survivor, combineValues(merge));
  const ticket = await saveRecordChanges(context, Ticket, survivor, changes);

  const duplicate = {
    ...merge.duplicate,
    surveyRating: deletedSurvey?.rating,
    surveyComment: deletedSurvey?.comment,
  };
  await addMergeNote(context, { ...merge, duplicate }, ticket, {
    fields: ['subject', 'contactId', 'assigneeId', 'surveyRating', 'surveyComment'],
    duplicateName: `#${duplicate.number}`,
  });
  return ticket;
}
