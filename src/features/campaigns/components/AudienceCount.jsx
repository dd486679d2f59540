import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Column, Notice, Typography } from '../../../design-system';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useAudience } from '../hooks';
import { countWaitingRecipients } from '../segments';

function SendingLimitNote({ audience, scheduledAt }) {
  const { t } = useTranslation('campaigns');
  const { recipientCount, sendingLimit } = audience;
  const waitingCount = countWaitingRecipients(audience, scheduledAt);
  const limitText = t(sendingLimit.isRising ? 'limit.rising' : 'limit.fixed', sendingLimit);

  return (
    <>
      {waitingCount > 0 && (
        <Notice
          tone="warning"
          icon={CalendarClock}
          title={t('limit.exceededTitle')}
          message={t('limit.exceeded', {
            firstCount: recipientCount - waitingCount,
            count: waitingCount,
          })}
        />
      )}
      <Typography variant="caption" color="textTertiary">
        {limitText}
      </Typography>
    </>
  );
}

export function AudienceCount({ segment, scheduledAt }) {
  const { t } = useTranslation('campaigns');
  const { data: audience, error, isOffline, refresh } = useAudience(segment);

  if (isOffline) {
    return <Notice tone="neutral" icon={CloudOff} message={t('audience.offline')} />;
  }
  if (error) {
    const canRetry = error.code !== 'AUDIENCE_OUTDATED';
    const action = canRetry && { label: t('actions.tryAgain'), onPress: refresh };
    return <Notice tone="warning" message={getErrorMessage(error)} action={action} />;
  }
  if (!audience) {
    return (
      <Notice
        tone="neutral"
        icon={Users}
        title={t('audience.title')}
        message={t('audience.counting')}
      />
    );
  }

  const { recipientCount, skippedCount, suppressedCount, missingEmailCount, missingConsentCount } =
    audience;
  const reasons = [
    suppressedCount > 0 && t('audience.suppressed', { count: suppressedCount }),
    missingConsentCount > 0 && t('audience.missingConsent', { count: missingConsentCount }),
    missingEmailCount > 0 && t('audience.missingEmail', { count: missingEmailCount }),
  ].filter(Boolean);
  const message =
    recipientCount + skippedCount === 0
      ? t('audience.empty')
      : t('audience.skipped', { count: skippedCount, reasons: reasons.join(', ') });

  return (
    <Column gap="sm">
      <Notice
        tone={recipientCount > 0 ? 'primary' : 'warning'}
        icon={Users}
        title={t('recipients.count', { count: recipientCount })}
        message={message}
      />
      {audience.sendingLimit && <SendingLimitNote audience={audience} scheduledAt={scheduledAt} />}
    </Column>
  );
}
