import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState, RecordFallbackScreen, Screen, ScrollContent } from '../../design-system';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useRejectedItem, useRejectionAction } from './rejections';

/** RecordFallbackScreen for a record that a command creates. It explains a rejected command. */
export function DetailFallbackScreen({ recordId, query }) {
  const { t } = useTranslation('activities');
  const item = useRejectedItem(recordId);
  const action = useRejectionAction(item);

  if (item?.op !== 'create') {
    return <RecordFallbackScreen query={query} />;
  }
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={CircleAlert}
          tone="warning"
          title={t('rejection.title')}
          message={getErrorMessage(item.error)}
          action={action}
        />
      </ScrollContent>
    </Screen>
  );
}
