import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice, Typography } from '../../../design-system';
import { formatDateTime } from '../../../utils/dates';
import { ChangeList } from './ChangeList';

/** Closes with "open" or "filter". Without `openLabel`, the record cannot be opened. */
export function EventSheet({ event, description, openLabel, canFilter, closeSheet }) {
  const { t } = useTranslation('audit');
  const { summary, changes, isUpdate, isSyncedLater } = description;

  return (
    <Column gap="md">
      <Typography color="textSecondary">{summary}</Typography>
      {isSyncedLater && (
        <Notice
          tone="neutral"
          icon={CloudOff}
          message={t('editedEarlier', { time: formatDateTime(event.editedAt) })}
        />
      )}
      <ChangeList changes={changes} isUpdate={isUpdate} />
      <Column gap="sm">
        {Boolean(openLabel) && <Button label={openLabel} onPress={() => closeSheet('open')} />}
        {canFilter && (
          <Button
            variant="tonal"
            label={t('filterByRecord')}
            onPress={() => closeSheet('filter')}
          />
        )}
      </Column>
    </Column>
  );
}
