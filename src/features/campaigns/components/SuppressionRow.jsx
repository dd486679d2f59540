import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import {
  Card,
  IconButton,
  IconTile,
  layoutStyles,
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

  // The address has the card's whole width, because a domain label cannot wrap at punctuation.
  return (
    <Card style={styles.card}>
      <ValueText variant="labelStrong" value={email} />
      <Row>
        <IconTile {...APPEARANCE_BY_REASON[reason]} size={28} />
        <Row wrap style={layoutStyles.fill}>
          <Typography variant="caption" color="textTertiary">
            {`${t(`suppressions.reasons.${reason}`)} · ${formatDate(createdAt)}`}
          </Typography>
          <SyncMarker record={suppression} />
        </Row>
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
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  removeButton: { margin: -spacing.sm },
});
