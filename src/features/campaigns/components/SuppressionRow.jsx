import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import {
  Card,
  Column,
  IconButton,
  IconTile,
  Row,
  spacing,
  SyncMarker,
  Typography,
  ValueText,
} from '../../../design-system';
import { formatDate } from '../../../utils/dates';
import { APPEARANCE_BY_STAT } from '../campaignPresentation';

const APPEARANCE_BY_REASON = {
  unsubscribed: APPEARANCE_BY_STAT.unsubscribed,
  complained: APPEARANCE_BY_STAT.complained,
  bounced: APPEARANCE_BY_STAT.bounced,
  manual: APPEARANCE_BY_STAT.skipped,
};

const REMOVABLE_REASONS = ['bounced', 'manual'];

export function SuppressionRow({ suppression, onRemove }) {
  const { t } = useTranslation('campaigns');
  const { email, reason, createdAt } = suppression;
  const canRemove = usePermission('marketing.edit') && REMOVABLE_REASONS.includes(reason);

  return (
    <Card style={styles.card}>
      <IconTile {...APPEARANCE_BY_REASON[reason]} />
      <Column fill gap="xxs">
        <ValueText variant="labelStrong" value={email} />
        <Row wrap>
          <Typography variant="caption" color="textTertiary">
            {`${t(`suppressions.reasons.${reason}`)} · ${formatDate(createdAt)}`}
          </Typography>
          <SyncMarker record={suppression} />
        </Row>
      </Column>
      {canRemove && (
        <IconButton
          icon={Trash}
          iconSize={18}
          color="textTertiary"
          label={t('actions.remove', { name: email })}
          onPress={() => onRemove(suppression)}
          style={styles.removeButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  removeButton: { margin: -spacing.sm },
});
