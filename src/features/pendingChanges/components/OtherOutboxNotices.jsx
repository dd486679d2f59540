import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';

/** @param {object[]} props.outboxes The result of useOtherOutboxes. */
export function OtherOutboxNotices({ outboxes }) {
  const { t } = useTranslation('pendingChanges');

  return outboxes.map(({ id, name, membership, changeCount }) => (
    <Notice
      key={id}
      tone="warning"
      icon={CloudAlert}
      title={t('otherWorkspace.title', { count: changeCount, name })}
      message={t(`otherWorkspace.${membership}`)}
    />
  ));
}
