import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { requiredEmailRule } from '../../api/validation';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { useRecordEdits } from '../../sync/syncHooks';
import { useCachedRecords, useRecordList } from '../../sync/useRecordList';
import { createRecordSearch } from '../../utils/search';

const buildSuppressionMatcher = createRecordSearch(['email']);

export function useSuppressionList({ searchText, reason }) {
  const matchesRecord = useMemo(() => {
    const matchesSearch = buildSuppressionMatcher(searchText);
    return (suppression) =>
      (!reason || suppression.reason === reason) && matchesSearch(suppression);
  }, [searchText, reason]);

  return useRecordList('suppressions', {
    matchesRecord,
    serverFilters: { q: searchText || undefined, reason },
  });
}

export function useSuppressionActions() {
  const { t } = useTranslation('campaigns');
  const { confirmAction, promptText } = useDialogs();
  const { showSuccess } = useFeedback();
  const { createRecord, deleteRecord } = useRecordEdits();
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

  const [removeSuppression] = useAction(async (suppression) => {
    const isConfirmed = await confirmAction({
      title: t('suppressions.removeTitle'),
      message: t('suppressions.removeMessage', { email: suppression.email }),
      confirmLabel: t('suppressions.removeConfirm'),
    });
    if (isConfirmed) {
      await deleteRecord('suppressions', suppression);
      showSuccess(t('suppressions.removed'));
    }
  });

  return { addSuppression, removeSuppression };
}
