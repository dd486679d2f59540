import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../design-system';
import { getErrorMessage } from '../../i18n/errorMessages';
import { listEffects } from '../../sync/outboxItems';
import { useOutboxItems } from '../../sync/syncHooks';
import * as ROUTES from '../routes';

/** Explains a change to a record that the server rejected. A duplicate opens in `detailScreen`. */
export function RejectionNotice({ recordId, detailScreen }) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const rejectedItem = useOutboxItems().find(
    (item) => item.error && listEffects(item).some(({ payload }) => payload.id === recordId),
  );
  if (!rejectedItem) {
    return null;
  }

  const { error } = rejectedItem;
  const duplicateId = error.details?.[0]?.recordId;
  const action = duplicateId
    ? {
        label: t('rejection.openDuplicate'),
        onPress: () => navigation.push(detailScreen, { id: duplicateId }),
      }
    : { label: t('rejection.review'), onPress: () => navigation.navigate(ROUTES.PENDING_CHANGES) };

  return <ErrorNotice message={getErrorMessage(error)} action={action} />;
}
