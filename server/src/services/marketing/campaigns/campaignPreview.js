import { ApiError } from '../../../errors.js';
import { getActingMember } from '../../core/access/actors.js';
import { assertEmailVerified, getUser } from '../../core/users/users.js';
import { splitFullName } from '../../core/people/personNames.js';
import { sendToRelay } from '../../mail/delivery/relay.js';
import { consumeMailQuota } from '../../mail/outgoing/mailQuota.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { assertContentSendable } from './campaignDrafts.js';
import {
  buildAddressOptions,
  compileCampaignContent,
  resolveCampaignSender,
} from './campaignMessage.js';

/** Renders `{ subject, body }` for the member, without tracking. */
export function previewCampaign(context, content) {
  const { workspace } = context;
  const member = getActingMember(context);
  const person = {
    ...splitFullName(member.displayName),
    email: member.email,
    company: workspace.name,
  };
  return compileCampaignContent(workspace, content)(person);
}

/** Waits for the relay, so that the member learns of a failure. Returns the address it went to. */
export async function sendTestMessage(context, content, mailTransport) {
  const user = await getUser(getActingMember(context).userId);
  assertEmailVerified(user);
  assertContentSendable(content);
  await runInTransaction(context, (quotaContext) => consumeMailQuota(quotaContext, 1));

  const { subject, html, text } = previewCampaign(context, content);
  const addressOptions = buildAddressOptions(context.workspace, user.email);
  const message = { ...addressOptions, subject: `[Test] ${subject}`, html, text };
  const sender = await resolveCampaignSender(context);
  const [{ failure }] = (await sendToRelay(context, mailTransport, sender, () => message)).results;
  if (failure) {
    const reason = failure.response ?? failure.reason;
    throw new ApiError(
      502,
      'MAIL_RELAY_FAILED',
      `The SMTP relay did not take the message: ${reason}`,
    );
  }
  return { email: user.email };
}
