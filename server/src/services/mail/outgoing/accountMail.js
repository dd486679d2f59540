import { renderMailHtml } from '../../../views/render.js';
import { queueMail } from './outgoingMail.js';
import { buildProductSender } from './senders.js';

const CODE_MAIL_CONTENT_BY_PURPOSE = {
  verify_email: {
    subject: 'Confirm your email address',
    introduction: 'Enter this code in Tercet to confirm your email address.',
  },
  reset_password: {
    subject: 'Reset your password',
    introduction: 'Enter this code in Tercet to choose a new password.',
  },
  change_email: {
    subject: 'Confirm your new email address',
    introduction: 'Enter this code in Tercet to sign in with this address from now on.',
  },
  delete_account: {
    subject: 'Delete your account',
    introduction: 'Enter this code on the deletion page to delete your Tercet account for good.',
  },
};

const SECURITY_MAIL_CLOSING =
  'If this was not you, change your password now and tell your workspace’s admin.';

const SECURITY_MAIL_CONTENT_BY_EVENT = {
  two_step_enabled: {
    subject: 'Two-step sign-in is on',
    introduction:
      'An authenticator app was connected to your Tercet account. Signing in now takes its code.',
  },
  two_step_disabled: {
    subject: 'Two-step sign-in is off',
    introduction: 'Your password alone now signs you in to Tercet.',
  },
  two_step_reset: {
    subject: 'Your two-step sign-in was reset',
    introduction:
      'An admin turned off two-step sign-in for your Tercet account, and signed you out everywhere. Sign in with your password, then set it up again.',
    closing: 'If you did not ask for this, change your password now and talk to your admin.',
  },
  recovery_code_used: {
    subject: 'A recovery code was used',
    introduction:
      'One of your Tercet recovery codes was just used, and won’t work again. You can get new ones in your profile.',
  },
  email_changed: {
    subject: 'Your email address was changed',
    introduction: 'Your Tercet account has a new email address. This one no longer signs you in.',
    closing: 'If this was not you, ask your workspace’s admin to deactivate the account now.',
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
  const { subject, introduction, code, fallback, closing } = content;
  const sender = buildProductSender();
  const message = {
    from: sender,
    to: recipientAddress,
    subject,
    text: [introduction, code, fallback, closing].filter(Boolean).join('\n\n'),
    html: renderMailHtml('accountMail', { ...content, senderName: sender.name }),
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
  return queueMail(context, message, { isUrgent: true });
}

export function queueCodeMail(context, recipientAddress, { purpose, code, longCode, ttlMinutes }) {
  const groupedCode = longCode?.match(/\d{4}/g).join(' ');
  return queueAccountMail(context, recipientAddress, {
    ...CODE_MAIL_CONTENT_BY_PURPOSE[purpose],
    code,
    fallback: longCode && `If you see “Too many attempts”, enter this longer code: ${groupedCode}`,
    closing: `The code works for ${ttlMinutes} minutes. If you did not ask for it, you can ignore this email.`,
  });
}

export function queueSecurityMail(context, recipientAddress, eventName) {
  return queueAccountMail(context, recipientAddress, {
    closing: SECURITY_MAIL_CLOSING,
    ...SECURITY_MAIL_CONTENT_BY_EVENT[eventName],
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
