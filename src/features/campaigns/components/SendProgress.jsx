import { useTranslation } from 'react-i18next';
import { Column, Meter, Typography } from '../../../design-system';
import { getSendProgress } from '../campaignPresentation';

export function SendProgress({ campaign }) {
  const { t } = useTranslation('campaigns');
  const { processedCount, totalCount } = getSendProgress(campaign);

  return (
    <Column gap="sm">
      <Typography variant="labelStrong" color="textSecondary">
        {t('progress.summary', { processedCount, count: totalCount })}
      </Typography>
      <Meter label={t('progress.label')} fraction={processedCount / totalCount} />
    </Column>
  );
}
