import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useOutboxItems } from '../../../sync/syncHooks';

/** Explains a change to the lead that the server rejected, such as a duplicate outside the cache. */
export function RejectionNotice({ leadId }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const rejectedItem = useOutboxItems().find(
    ({ error, payload }) => error && [payload.id, payload.leadId].includes(leadId),
  );

  if (!rejectedItem) {
    return null;
  }

  const { error } = rejectedItem;
  const duplicateId = error.code === 'DUPLICATE_LEAD' && error.details?.[0]?.recordId;
  const action = duplicateId
    ? {
        label: t('duplicate.open'),
        onPress: () => navigation.push('LeadDetail', { id: duplicateId }),
      }
    : { label: t('detail.reviewChange'), onPress: () => navigation.navigate('PendingChanges') };

  return (
    <Notice tone="danger" icon={CircleAlert} message={getErrorMessage(error)} action={action} />
  );
}
