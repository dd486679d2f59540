import { settings } from '../../../config/settings.js';
import { renderMailHtml } from '../../../views/render.js';
import { queueMail } from './outgoingMail.js';

const PRODUCT_NAME = 'Tercet';

const CODE_MAIL_CONTENT_BY_PURPOSE = {
  verify_email: {
    subject: 'Confirm your email address',
    introduction: 'Enter this code in Tercet to confirm your email address.',
  },
  reset_password: {
    subject: 'Reset your password',
    introduction: 'Enter this code in Tercet to choose a new password.',
  },
};

const ROLE_DESCRIPTIONS = {
  admin: 'an admin',
  manager: 'a sales manager',
  rep: 'a sales rep',
  agent: 'a support agent',
  marketer: 'a marketer',
};

function queueAccountMail(context, recipientAddress, content) {
  const { subject, introduction, code, closing } = content;
  const message = {
    from: { name: PRODUCT_NAME, address: `no-reply@${settings.mailDomain}` },
    to: recipientAddress,
    subject,
    text: [introduction, code, closing].filter(Boolean).join('\n\n'),
    html: renderMailHtml('accountMail', { ...content, senderName: PRODUCT_NAME }),
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
  return queueMail(context, message, { isUrgent: true });
}

export function queueCodeMail(context, recipientAddress, { purpose, code, ttlMinutes }) {
  return queueAccountMail(context, recipientAddress, {
    ...CODE_MAIL_CONTENT_BY_PURPOSE[purpose],
    code,
    closing: `The code works for ${ttlMinutes} minutes. If you did not ask for it, you can ignore this email.`,
  });
}

export function queueInvitationMail(context, { email, role, invitedByName }, ttlDays) {
  const workspaceName = context.workspace.name;
  return queueAccountMail(context, email, {
    subject: `Join ${workspaceName} on Tercet`,
    introduction: `${invitedByName} invited you to join ${workspaceName} as ${ROLE_DESCRIPTIONS[role]}.`,
    closing: `Open the Tercet app and sign in, or create an account, with ${email}. The invitation waits there for ${ttlDays} days.`,
  });
}
