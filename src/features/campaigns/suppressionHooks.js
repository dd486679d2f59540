import { useTranslation } from 'react-i18next';
import { requiredEmailRule } from '../../api/validation';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { useRecordEdits } from '../../sync/syncHooks';
import { useRecordDeletion } from '../../sync/useRecordDeletion';
import { useCachedRecords, useRecordList } from '../../sync/useRecordList';

export function useSuppressionList({ searchText, reason }) {
  return useRecordList('suppressions', { q: searchText, reason });
}

export function useSuppressionActions() {
  const { t } = useTranslation('campaigns');
  const { promptText } = useDialogs();
  const { showSuccess } = useFeedback();
  const { createRecord } = useRecordEdits();
  const confirmAndDelete = useRecordDeletion('suppressions');
  const suppressions = useCachedRecords('suppressions');

  const isUnlisted = (email) =>
    suppressions.every((suppression) => suppression.email.toLowerCase() !== email.toLowerCase());

  const [addSuppression] = useAction(async () => {
    const email = await promptText({
      title: t('suppressions.add'),
      subtitle: t('suppressions.addMessage'),
      label: t('suppressions.fields.email'),
      kind: 'email',
      rule: requiredEmailRule.test('unlisted', t('errors:ALREADY_SUPPRESSED'), isUnlisted),
      confirmLabel: t('suppressions.addConfirm'),
    });
    if (email) {
      await createRecord('suppressions', { email }, { localValues: { reason: 'manual' } });
      showSuccess(t('suppressions.added'));
    }
  });

  function removeSuppression(suppression) {
    return confirmAndDelete(suppression, {
      title: t('suppressions.removeTitle'),
      message: t('suppressions.removeMessage', { email: suppression.email }),
      confirmLabel: t('suppressions.removeConfirm'),
      successMessage: t('suppressions.removed'),
    });
  }

  return { addSuppression, removeSuppression };
}
