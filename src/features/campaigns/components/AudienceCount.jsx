import CloudOff from 'lucide-react-native/icons/cloud-off';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useAudience } from '../hooks';

export function AudienceCount({ segment }) {
  const { t } = useTranslation('campaigns');
  const { data: audience, error, isOffline, refresh } = useAudience(segment);

  if (isOffline) {
    return <Notice tone="neutral" icon={CloudOff} message={t('audience.offline')} />;
  }
  if (error) {
    const action = { label: t('actions.tryAgain'), onPress: refresh };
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

  const { recipientCount, skippedCount, suppressedCount, missingEmailCount } = audience;
  const reasons = [
    suppressedCount > 0 && t('audience.suppressed', { count: suppressedCount }),
    missingEmailCount > 0 && t('audience.missingEmail', { count: missingEmailCount }),
  ].filter(Boolean);

  return (
    <Notice
      tone={recipientCount > 0 ? 'primary' : 'warning'}
      icon={Users}
      title={t('recipients.count', { count: recipientCount })}
      message={t('audience.skipped', { count: skippedCount, reasons: reasons.join(', ') })}
    />
  );
}
