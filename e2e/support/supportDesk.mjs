import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { addMemberClient, createAdminClient, generateEmail } from './apiClient.mjs';
import { sendInboundMail } from './mail.mjs';

/** Creates a workspace with agents, and one emailed ticket for each subject, in that order. */
export async function createSupportDesk(agentNames, subjects) {
  const admin = await createAdminClient();
  const agents = await Promise.all(agentNames.map((name) => addMemberClient(admin, 'agent', name)));
  const emails = subjects.map(() => generateEmail());

  for (const [index, subject] of subjects.entries()) {
    await sendInboundMail({
      from: `Pat Buyer <${emails[index]}>`,
      to: admin.workspace.supportAddress,
      subject,
      text: 'We were billed twice. Could you check?',
    });
    await expect
      .poll(() => admin.getData('/tickets', { limit: subjects.length }), { intervals: [50] })
      .toHaveLength(index + 1);
  }
  return { admin, agents, emails };
}

export function buildReply(ticket, values) {
  return {
    id: randomUUID(),
    parentType: 'ticket',
    parentId: ticket.id,
    body: 'Your credit note is on its way.',
    ...values,
  };
}
