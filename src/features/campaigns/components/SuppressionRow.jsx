import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { IconButton, ListGroup, ListItem, SyncMarker } from '../../../design-system';
import { formatDate } from '../../../utils/dates';
import { APPEARANCE_BY_STAT } from '../campaignPresentation';

const APPEARANCE_BY_REASON = {
  unsubscribed: APPEARANCE_BY_STAT.unsubscribed,
  bounced: APPEARANCE_BY_STAT.bounced,
  manual: APPEARANCE_BY_STAT.skipped,
};

export function SuppressionRow({ suppression, onRemove }) {
  const { t } = useTranslation('campaigns');
  const { email, reason, createdAt } = suppression;
  const canRemove = usePermission('marketing.edit') && reason !== 'unsubscribed';

  const removeButton = (
    <IconButton
      icon={Trash}
      iconSize={18}
      color="textTertiary"
      label={t('actions.remove', { name: email })}
      onPress={() => onRemove(suppression)}
    />
  );
  return (
    <ListGroup>
      <ListItem
        {...APPEARANCE_BY_REASON[reason]}
        title={email}
        description={`${t(`suppressions.reasons.${reason}`)} · ${formatDate(createdAt)}`}
        trailing={<SyncMarker record={suppression} />}
        control={canRemove && removeButton}
      />
    </ListGroup>
  );
}
