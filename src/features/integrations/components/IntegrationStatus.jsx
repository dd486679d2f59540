import { useTranslation } from 'react-i18next';
import { APPEARANCE_BY_VENDOR, Column, Meter, Typography } from '../../../design-system';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { describeLastSync, getDisplayStatus, getProviderName } from '../integrationPresentation';
import { ConnectionHeader } from './ConnectionHeader';
import { VendorErrorNotice } from './VendorErrorNotice';

// Vendors give no record total, so the running step counts as half done.
const RUNNING_STEP_FRACTION = 0.5;

function SyncProgress({ progress }) {
  const { t } = useTranslation('integrations');
  const fraction = progress ? (progress.stepIndex + RUNNING_STEP_FRACTION) / progress.stepCount : 0;
  const label = progress
    ? t(`progress.${progress.step}`, { count: progress.processedCount })
    : t('progress.queued');

  return (
    <Column gap="xs">
      <Meter fraction={fraction} label={label} tone="info" />
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
    </Column>
  );
}

/** @param {{ integration: import('../../../api/schema').components['schemas']['Integration'] }} props */
export function IntegrationStatus({ integration }) {
  // Keeps the age of the last sync current.
  useCurrentTime();
  const { provider, accountName, status, syncState, progress } = integration;
  const vendor = getProviderName(provider);

  return (
    <>
      <ConnectionHeader
        {...APPEARANCE_BY_VENDOR[provider]}
        title={vendor}
        description={[accountName, describeLastSync(integration)].filter(Boolean).join('\n')}
        status={getDisplayStatus(integration)}
      />
      {syncState !== 'idle' && <SyncProgress progress={progress} />}
      <VendorErrorNotice
        record={integration}
        vendor={vendor}
        tone={status === 'connected' ? 'warning' : 'danger'}
      />
    </>
  );
}
