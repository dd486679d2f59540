import { millisecondsInDay } from 'date-fns/constants';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { useRecordType } from '../../../core/featureRegistry';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import { Button, Card, Column, IconTile, Row, Typography } from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';
import { formatTimeAgo } from '../../../utils/dates';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { describeActor } from '../../audit/auditPresentation';
import { useEntryRestore } from '../hooks';

const WARNING_DAY_COUNT = 3;

export function TrashRow({ entry, refreshList }) {
  const { t } = useTranslation('trash');
  const { icon, labelKey, search } = useRecordType(entry.entity);
  const formatAmount = useMoneyFormat([entry.amount]);
  const isOffline = useIsOffline();
  const [restoreEntry, isRestoring] = useEntryRestore(entry, refreshList);
  const { title, detail, amount, deletedAt, deletedBy, expiresAt } = entry;

  // The phone's clock can be behind the server's.
  const currentTime = Math.max(useCurrentTime(), Date.parse(deletedAt));
  const dayCount = Math.max(
    1,
    Math.ceil((Date.parse(expiresAt) - currentTime) / millisecondsInDay),
  );

  return (
    <Card gap="sm">
      <Row gap="md">
        <IconTile icon={icon} tone={search.tone} />
        <Column fill accessible>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {title}
          </Typography>
          <Typography variant="label" color="textSecondary" numberOfLines={1}>
            {[t(labelKey), amount && formatAmount(amount), detail].filter(Boolean).join(' · ')}
          </Typography>
        </Column>
      </Row>
      <Row>
        <Column fill accessible>
          <Typography
            variant="captionStrong"
            color={dayCount <= WARNING_DAY_COUNT ? 'warning' : 'textSecondary'}
          >
            {t('daysLeft', { count: dayCount })}
          </Typography>
          <Typography variant="caption" color="textTertiary" numberOfLines={2}>
            {t('deletedBy', { name: describeActor(deletedBy), age: formatTimeAgo(deletedAt) })}
          </Typography>
        </Column>
        <Button
          variant="tonal"
          size="compact"
          icon={RotateCcw}
          label={t('restore')}
          aria-label={t('restoreNamed', { title })}
          disabled={isOffline}
          isLoading={isRestoring}
          onPress={restoreEntry}
        />
      </Row>
    </Card>
  );
}
