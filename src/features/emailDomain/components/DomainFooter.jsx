import { useTranslation } from 'react-i18next';
import { Button, layoutStyles, Row, Typography, useAction } from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useIsOffline } from '../../../sync/syncHooks';
import { formatDateTime } from '../../../utils/dates';
import { buildSetupInstructions } from '../domainPresentation';
import { useDomainCheck } from '../hooks';

export function DomainFooter({ sendingDomain }) {
  const { t } = useTranslation('emailDomain');
  const { files } = usePlatform();
  const isOffline = useIsOffline();
  const [checkDomain, isChecking] = useDomainCheck(sendingDomain);
  const { domain, status, checkedAt } = sendingDomain;
  const [shareInstructions] = useAction(() =>
    files.shareText({
      title: t('instructions.subject', { domain }),
      text: buildSetupInstructions(sendingDomain),
    }),
  );

  return (
    <>
      <OfflineNotice message={t('check.offline')} />
      {Boolean(checkedAt) && (
        <Typography variant="caption" color="textTertiary" align="center">
          {t(`check.summaries.${status}`, { time: formatDateTime(checkedAt) })}
        </Typography>
      )}
      <Row align="stretch">
        <Button
          variant="tonal"
          tone="neutral"
          label={t('instructions.action')}
          onPress={shareInstructions}
        />
        <Button
          label={t(checkedAt ? 'check.again' : 'check.first')}
          disabled={isOffline}
          isLoading={isChecking}
          onPress={checkDomain}
          style={layoutStyles.fill}
        />
      </Row>
    </>
  );
}
