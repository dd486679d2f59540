import { useTranslation } from 'react-i18next';
import { Notice, useAction, useFeedback } from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useCachedRecord } from '../../../sync/useRecord';
import { useIsFormClosed } from '../hooks';

export function ClosedFormNotice({ page }) {
  const { t } = useTranslation('landingPages');
  const { showSuccess } = useFeedback();
  const { updateRecord } = useRecordEdits();
  const isFormClosed = useIsFormClosed(page);
  const source = useCachedRecord('capture-sources', page.id);

  const [enableSource] = useAction(async () => {
    await updateRecord('capture-sources', source, { enabled: true });
    showSuccess(t('closed.reopened'));
  });

  return (
    isFormClosed && (
      <Notice
        tone="warning"
        title={t('closed.title')}
        message={t(source ? 'closed.message' : 'closed.askAdmin')}
        action={source && { label: t('closed.reopen'), onPress: enableSource }}
      />
    )
  );
}
