import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { object, string } from 'yup';
import { parseAddressList } from './addressList';
import { inviteMember } from './api';

export const MAX_ADDRESS_COUNT = 100;
const MAX_QUOTED_ENTRY_COUNT = 3;

function findListError(text) {
  const { emails, invalidEntries } = parseAddressList(text);
  if (!text.trim()) {
    return t('validation.required');
  }
  if (emails.length === 0) {
    return t('validation.email');
  }
  if (invalidEntries.length > 0) {
    const entries = invalidEntries.slice(0, MAX_QUOTED_ENTRY_COUNT).join(', ');
    return t('members:invite.invalidEntries', { entries });
  }
  return emails.length > MAX_ADDRESS_COUNT
    ? t('members:invite.tooMany', { count: MAX_ADDRESS_COUNT })
    : null;
}

export const invitationResolver = yupResolver(
  object({
    addressList: string().test('addresses', (text, { createError }) => {
      const message = findListError(text);
      return message === null || createError({ message: () => message });
    }),
  }),
);

/**
 * Invites each address in turn, and skips those of members. Any other failure ends the run.
 * @returns {Promise<{ sentEmails: string[], memberEmails: string[], unsentEmails: string[], error?: Error }>}
 */
export async function sendInvitations(api, emails, role) {
  const sentEmails = [];
  const memberEmails = [];

  for (const [index, email] of emails.entries()) {
    try {
      await inviteMember(api, { email, role });
      sentEmails.push(email);
    } catch (error) {
      if (error.code !== 'ALREADY_MEMBER') {
        return { sentEmails, memberEmails, unsentEmails: emails.slice(index), error };
      }
      memberEmails.push(email);
    }
  }
  return { sentEmails, memberEmails, unsentEmails: [] };
}
