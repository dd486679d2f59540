import { randomUUID } from 'node:crypto';
import { orderBy } from 'es-toolkit';
import { Contact } from '../../src/models/Contact.js';
import { Opportunity } from '../../src/models/Opportunity.js';
import { Survey } from '../../src/models/Survey.js';
import { updateWorkspace } from '../../src/services/accounts/workspaces/workspaces.js';
import { publishEvent } from '../../src/services/core/events/domainEvents.js';
import { insertHeldMail } from '../../src/services/mail/inbound/heldMails.js';
import { addReceivedMessage } from '../../src/services/mail/inbound/receivedMessages.js';
import { addMemberMessage } from '../../src/services/mail/messages/memberMessages.js';
import { insertMessage, lockMessageParent } from '../../src/services/mail/messages/messageStore.js';
import {
  findRecord,
  findRecords,
  insertRecord,
} from '../../src/services/core/records/recordStore.js';
import { queryRows } from '../../src/services/core/records/transactions.js';
import { blockSender } from '../../src/services/support/spam/blockedSenders.js';
import { createTemplate } from '../../src/services/mail/templates/templates.js';
import { createInternalNote } from '../../src/services/support/tickets/internalNotes.js';
import { insertTicket, updateTicket } from '../../src/services/support/tickets/tickets.js';
import { PAST_TICKETS } from './demoPastTickets.js';
import { DEMO_SPAM, DEMO_TEMPLATES, DEMO_TICKETS } from './demoTickets.js';
import { buildPastContext } from './demoWorkspace.js';

const LAST_TICKET_NUMBER = 1004;
const SPAM_AGE_HOURS = 50;
const STEP_HOURS_BY_PRIORITY = { urgent: 0.5, high: 1.5, normal: 3, low: 6 };

const BUSINESS_HOURS = {
  intervals: [
    ...[1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '08:00', end: '18:00' })),
    { weekday: 6, start: '08:00', end: '16:00' },
  ],
};

function buildCustomerMail({ subject, thread, file, copiedMailbox }, contact, messageIndex) {
  const isFirstMessage = messageIndex === 0;
  const customer = { name: contact.name, address: contact.email };
  const cc = copiedMailbox ? [contact.email.replace(/^[^@]+/, copiedMailbox)] : [];
  return {
    messageId: `<${randomUUID()}@customer.example>`,
    author: customer,
    customer,
    hasTrustedAuthor: true,
    inboxAddresses: [],
    to: [],
    cc,
    subject,
    body: thread[messageIndex],
    quotedText: isFirstMessage ? '' : `> ${thread[messageIndex - 1]}`,
    attachments: isFirstMessage && file ? [file] : [],
    isAutomated: false,
  };
}

/** Unlike addMemberMessage, it sends no mail. */
async function insertSentReply(context, parent, { name, email }, body) {
  await insertMessage(context, parent, {
    direction: 'out',
    body,
    mail: { subject: `Re: ${parent.record.subject}`, name, address: email, cc: [] },
    mailMessageId: `<${randomUUID()}@harborlight.example>`,
    deliveryStatus: 'sent',
  });
  await publishEvent(context, 'ticket_answered', { ticket: parent.record });
}

function insertAnsweredSurvey(context, values) {
  return insertRecord(context, Survey, {
    ...values,
    token: randomUUID(),
    sentAt: context.editedAt,
    answeredAt: context.editedAt,
  });
}

async function findOpportunityContact(context, title) {
  const { contactId } = await findRecord(context, Opportunity, { title });
  return findRecord(context, Contact, { id: contactId });
}

async function seedTicket(systemContext, members, demoTicket, contact) {
  const {
    subject,
    type = 'inquiry',
    priority = 'normal',
    status,
    thread,
    note,
    rating,
    comment = null,
  } = demoTicket;
  const agent = members.noor;
  let { ageInHours } = demoTicket;

  const { id: ticketId } = await insertTicket(buildPastContext(systemContext, null, ageInHours), {
    contactId: contact.id,
    subject,
    type,
    priority,
    source: 'email',
    isUnread: !status,
    assigneeId: status ? agent.id : null,
  });

  async function runStep(member, callback) {
    const context = buildPastContext(systemContext, member, ageInHours);
    await callback(context, await lockMessageParent(context, { ticketId }));
    ageInHours -= STEP_HOURS_BY_PRIORITY[priority];
  }

  for (const [index, body] of thread.entries()) {
    if (index % 2 === 0) {
      const mail = buildCustomerMail(demoTicket, contact, index);
      await runStep(null, (context, parent) => addReceivedMessage(context, parent, mail));
    } else if (status === 'resolved') {
      await runStep(agent, (context, parent) => insertSentReply(context, parent, contact, body));
    } else {
      await runStep(agent, (context, parent) => addMemberMessage(context, parent, { body }));
    }
  }
  if (note) {
    await runStep(members.maya, (context) =>
      createInternalNote(context, { id: randomUUID(), ticketId, body: note }),
    );
  }
  if (status === 'pending' || status === 'resolved') {
    await runStep(agent, (context, { record }) => updateTicket(context, record, { status }));
  }
  if (rating) {
    await insertAnsweredSurvey(buildPastContext(systemContext, null, ageInHours), {
      ticketId,
      rating,
      comment,
    });
  }
}

export async function seedSupport(demo) {
  await demo.runAs(demo.members.maya, PAST_TICKETS[0].ageInHours, async (context) => {
    await queryRows(context, 'INSERT INTO ticket_counters VALUES ($workspaceId, $lastNumber)', {
      lastNumber: LAST_TICKET_NUMBER,
    });
    for (const template of DEMO_TEMPLATES) {
      await createTemplate(context, template);
    }
    await blockSender(context, DEMO_SPAM.author.address);
    await insertHeldMail(buildPastContext(context, null, SPAM_AGE_HOURS), DEMO_SPAM);
  });

  const customers = await findRecords(demo.context, Contact, { leadId: null }, { order: ['name'] });
  const demoTickets = orderBy([...PAST_TICKETS, ...DEMO_TICKETS], ['ageInHours'], ['desc']);
  for (const [index, demoTicket] of demoTickets.entries()) {
    const contact = demoTicket.opportunityTitle
      ? await findOpportunityContact(demo.context, demoTicket.opportunityTitle)
      : customers[index % customers.length];
    await demo.runAs(null, 0, (context) => seedTicket(context, demo.members, demoTicket, contact));
  }

  // These come last, so that the tickets' due times are the same on any day of the week.
  await updateWorkspace(buildPastContext(demo.context, demo.members.maya, 0), {
    businessHours: BUSINESS_HOURS,
    ticketAssignment: 'fewest_open',
    firstReplyHours: 4,
  });
}
