import { useTranslation } from 'react-i18next';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { ContactPicker } from '../contacts/components/ContactPicker';
import { roleRule } from './opportunityForm';
import { useOpportunityEdits } from './useOpportunityEdits';

export function useParticipantActions(opportunity) {
  const { t } = useTranslation('opportunities');
  const { showSheet, promptText } = useDialogs();
  const { showSuccess, showWarning } = useFeedback();
  const { updateOpportunity } = useOpportunityEdits();
  const { participants = [] } = opportunity;

  async function saveParticipants(nextParticipants) {
    await updateOpportunity(opportunity, { participants: nextParticipants });
    showSuccess(t('participants.saved'));
  }

  /** Resolves to undefined when the user dismisses the sheet. */
  function promptRole(initialText) {
    return promptText({
      title: t('participants.roleTitle'),
      label: t('participants.role'),
      initialText,
      rule: roleRule,
      suggestions: t('participants.roles', { returnObjects: true }),
      confirmLabel: t('actions.save'),
    });
  }

  const [addParticipant] = useAction(async () => {
    const contactId = await showSheet(ContactPicker, {
      title: t('participants.add'),
      companyId: opportunity.companyId,
    });
    if (!contactId) {
      return;
    }
    if ([opportunity, ...participants].some((entry) => entry.contactId === contactId)) {
      showWarning(t('participants.alreadyAdded'));
      return;
    }

    const role = await promptRole('');
    if (role !== undefined) {
      await saveParticipants([...participants, { contactId, role: role || null }]);
    }
  });

  const [changeRole] = useAction(async (participant) => {
    const role = await promptRole(participant.role ?? '');
    if (role !== undefined) {
      const changedParticipant = { ...participant, role: role || null };
      await saveParticipants(
        participants.map((entry) => (entry === participant ? changedParticipant : entry)),
      );
    }
  });

  const [removeParticipant] = useAction((participant) =>
    saveParticipants(participants.filter((entry) => entry !== participant)),
  );

  return { addParticipant, changeRole, removeParticipant };
}
