import { ForwardingRoute } from '../../src/models/ForwardingRoute.js';
import { insertRecord } from '../../src/services/core/records/recordStore.js';
import { buildMailboxAddress } from '../../src/services/mail/mailboxes/mailboxes.js';
import { getDomain } from '../../src/services/mail/mailboxes/ownAddresses.js';
import { sendInboundMail } from '../mail/inboundSender.js';

const ROUTE_AGE_IN_HOURS = 20 * 24;

const AUTOMATED_MAILS = [
  {
    from: 'Packaging Weekly <news@packagingweekly.example>',
    subject: 'Five ways to cut pallet damage',
    text: 'This week: stretch film prices, a new rule for returnable crates, and the dates of the spring fairs.',
    headers: { 'List-Unsubscribe': '<https://packagingweekly.example/unsubscribe>' },
  },
  {
    from: 'Ingrid Solberg <ingrid@nordlysfoods.example>',
    subject: 'Automatic reply: Our spring catalogue',
    text: 'I am away until Monday. For orders, please write to my colleague Jonas Vik.',
    headers: { 'Auto-Submitted': 'auto-replied' },
  },
];

export async function seedInboxes({ context, members, runAs }) {
  await runAs(members.maya, ROUTE_AGE_IN_HOURS, (memberContext) =>
    insertRecord(memberContext, ForwardingRoute, {
      address: `support@${getDomain(members.maya.email)}`,
      mailbox: 'support',
      status: 'verified',
      testSentAt: memberContext.editedAt,
      verifiedAt: memberContext.editedAt,
    }),
  );

  for (const mail of AUTOMATED_MAILS) {
    await sendInboundMail({ ...mail, to: buildMailboxAddress(context.workspace, 'leads') });
  }
}
