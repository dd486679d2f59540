import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import {
  Button,
  Card,
  Chip,
  ChipGroup,
  Column,
  DetailRow,
  ListGroup,
  ListItem,
  Notice,
  Pill,
  SectionTitle,
  ShimmerBlock,
  Typography,
  useDialogs,
} from '../../../design-system';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { formatAge, formatInstant } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { resendDelivery } from '../api';
import { useDeliveryAttempt } from '../hooks';
import { describeFailure, getDeliveryState, getEventLabel } from '../webhookPresentation';
import { OnlineButton } from './OnlineButton';

const FILTER_STATUSES = [undefined, 'pending', 'failed'];

/** A sheet's content. It closes with true when the user asks to send the delivery again. */
function DeliveryDetails({ delivery, closeSheet }) {
  const { t } = useTranslation('developers');
  const { createdAt, attemptCount, lastAttemptAt, nextAttemptAt, durationMs } = delivery;
  const failure = describeFailure(delivery);

  return (
    <Column gap="md">
      <ListGroup>
        <DetailRow label={t('deliveries.status')}>
          <Pill {...getDeliveryState(delivery)} />
        </DetailRow>
        {Boolean(failure) && <DetailRow label={t('deliveries.problem')} value={failure} />}
        <DetailRow label={t('deliveries.happened')} value={formatInstant(createdAt)} />
        <DetailRow label={t('deliveries.attempts')} value={formatNumber(attemptCount)} />
        {Boolean(lastAttemptAt) && (
          <DetailRow
            label={t('deliveries.lastAttempt')}
            value={t('deliveries.attemptTime', { time: formatInstant(lastAttemptAt), durationMs })}
          />
        )}
        {Boolean(nextAttemptAt && failure) && (
          <DetailRow label={t('deliveries.nextAttempt')} value={formatInstant(nextAttemptAt)} />
        )}
      </ListGroup>
      <OnlineButton label={t('deliveries.resend')} onPress={() => closeSheet(true)} />
    </Column>
  );
}

function DeliveryRow({ delivery, onResent }) {
  const { t } = useTranslation('developers');
  const { showSheet } = useDialogs();
  const [resendNow, isResending] = useDeliveryAttempt(resendDelivery, onResent);
  const { icon, tone, label: stateLabel } = getDeliveryState(delivery);
  const title = getEventLabel(delivery.eventType);

  async function openDetails() {
    const subtitle = delivery.recordTitle;
    if (await showSheet(DeliveryDetails, { title, subtitle, delivery })) {
      await resendNow(delivery.id);
    }
  }

  const ageLabel = (
    <Typography variant="caption" color="textTertiary">
      {formatAge(delivery.createdAt)}
    </Typography>
  );
  return (
    <ListItem
      icon={icon}
      tone={tone}
      title={title}
      description={delivery.recordTitle}
      details={[[stateLabel, describeFailure(delivery)].filter(Boolean).join(' · ')]}
      trailing={isResending ? <ActivityIndicator aria-label={t('states.loading')} /> : ageLabel}
      onPress={openDetails}
    />
  );
}

/** @param {object} props `list` is the result of useDeliveryList for `status`. */
export function DeliveryLog({ list, status, onStatusChange }) {
  const { t } = useTranslation('developers');
  const { records, error, isLoading, hasMore, refresh, loadMore } = list;

  return (
    <Column gap="sm">
      <SectionTitle title={t('deliveries.title')} />
      <ChipGroup role="radiogroup">
        {FILTER_STATUSES.map((filterStatus) => (
          <Chip
            key={filterStatus ?? 'all'}
            role="radio"
            aria-checked={filterStatus === status}
            label={t(`deliveries.filters.${filterStatus ?? 'all'}`)}
            isSelected={filterStatus === status}
            onPress={() => onStatusChange(filterStatus)}
          />
        ))}
      </ChipGroup>
      {isLoading && (
        <Card aria-label={t('states.loading')}>
          <ShimmerBlock width={140} />
          <ShimmerBlock width={220} />
        </Card>
      )}
      {records.length > 0 && (
        <ListGroup>
          {records.map((delivery) => (
            <DeliveryRow key={delivery.id} delivery={delivery} onResent={refresh} />
          ))}
        </ListGroup>
      )}
      {Boolean(error) && (
        <Notice
          tone="warning"
          message={getErrorMessage(error)}
          action={{ label: t('actions.tryAgain'), onPress: refresh }}
        />
      )}
      {!isLoading && !error && records.length === 0 && (
        <Notice tone="neutral" message={t(`deliveries.empty.${status ?? 'all'}`)} />
      )}
      {hasMore && <Button variant="text" label={t('deliveries.showOlder')} onPress={loadMore} />}
    </Column>
  );
}
