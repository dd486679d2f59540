import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';
import { Contact } from '../../src/models/Contact.js';
import { Survey } from '../../src/models/Survey.js';
import { insertHeldMail } from '../../src/services/mail/inbound/heldMails.js';
import { addReceivedMessage } from '../../src/services/mail/inbound/receivedMessages.js';
import { addMemberMessage } from '../../src/services/mail/messages/memberMessages.js';
import { lockMessageParent } from '../../src/services/mail/messages/messageStore.js';
import { findRecords, saveRecordChanges } from '../../src/services/core/records/recordStore.js';
import { queryRows } from '../../src/services/core/records/transactions.js';
import { blockSender } from '../../src/services/support/spam/blockedSenders.js';
import { createSurvey } from '../../src/services/support/surveys/surveys.js';
import { createTemplate } from '../../src/services/mail/templates/templates.js';
import { createInternalNote } from '../../src/services/support/tickets/internalNotes.js';
import { insertTicket, updateTicket } from '../../src/services/support/tickets/tickets.js';
import { DEMO_SPAM, DEMO_TEMPLATES, DEMO_TICKETS } from './demoTickets.js';

const LAST_TICKET_NUMBER = 1027;
const STEP_HOURS_BY_PRIORITY = { urgent: 0.5, high: 1.5, normal: 3, low: 6 };

function buildCustomerMail({ subject, thread, file }, contact, messageIndex) {
  const isFirstMessage = messageIndex === 0;
  const customer = { name: contact.name, address: contact.email };
  const cc = file ? [contact.email.replace(/^[^@]+/, 'purchasing')] : [];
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

async function seedTicket({ members, runAs }, demoTicket, contact) {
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

  const { id: ticketId } = await runAs(null, ageInHours, (context) =>
    insertTicket(context, {
      contactId: contact.id,
      subject,
      type,
      priority,
      source: 'email',
      isUnread: !status,
      assigneeId: status ? agent.id : null,
    }),
  );

  async function runStep(member, callback) {
    await runAs(member, ageInHours, async (context) =>
      callback(context, await lockMessageParent(context, { ticketId })),
    );
    ageInHours -= STEP_HOURS_BY_PRIORITY[priority];
  }

  for (const [index, body] of thread.entries()) {
    if (index % 2 === 0) {
      const mail = buildCustomerMail(demoTicket, contact, index);
      await runStep(null, (context, parent) => addReceivedMessage(context, parent, mail));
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
    await runStep(agent, async (context) => {
      const survey = await createSurvey(context, ticketId);
      await saveRecordChanges(context, Survey, survey, {
        rating,
        comment,
        answeredAt: context.editedAt,
      });
    });
  }
}

export async function seedSupport(demo) {
  await demo.runAs(demo.members.maya, DEMO_TICKETS[0].ageInHours, async (context) => {
    await queryRows(context, 'INSERT INTO ticket_counters VALUES ($workspaceId, $lastNumber)', {
      lastNumber: LAST_TICKET_NUMBER,
    });
    for (const template of DEMO_TEMPLATES) {
      await createTemplate(context, template);
    }
    await blockSender(context, DEMO_SPAM.author.address);
    await insertHeldMail(context, DEMO_SPAM);
  });

  const contacts = await findRecords(
    demo.context,
    Contact,
    { email: { [Op.ne]: null } },
    { order: ['createdAt', 'name'] },
  );
  for (const [index, demoTicket] of DEMO_TICKETS.entries()) {
    await seedTicket(demo, demoTicket, contacts[index % contacts.length]);
  }
}
