import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../design-system';
import { RecipientsSheet } from './components/RecipientsSheet';
import { listToAddresses } from './recipients';

/**
 * Returns the `to` and `cc` that `draft` goes to, and `editRecipients()`.
 * @param {object} [person] The record's lead or contact.
 * @param {{ participants?: string[], suggestions?: string[] }} [conversation]
 */
export function useRecipientEditing(draft, person, { participants = [], suggestions = [] } = {}) {
  const { t } = useTranslation('messages');
  const { showSheet } = useDialogs();
  const to = listToAddresses(draft.recipients ?? {}, person);
  const cc = draft.recipients?.cc ?? participants;

  async function editRecipients() {
    const personAddresses = [person?.email, ...(person?.otherEmails ?? [])]
      .filter(Boolean)
      .map((email) => email.toLowerCase());
    const recipients = await showSheet(RecipientsSheet, {
      title: t('recipients.title'),
      to,
      cc,
      suggestions: [...new Set([...personAddresses, ...suggestions])],
    });
    if (recipients) {
      draft.setRecipients(recipients);
    }
  }

  return { to, cc, editRecipients };
}
