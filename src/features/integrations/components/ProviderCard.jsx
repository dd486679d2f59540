import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { APPEARANCE_BY_VENDOR, Button, Card, Typography } from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';
import {
  describeCounts,
  getProviderName,
  hasEverConnected,
  listAuthMethods,
} from '../integrationPresentation';
import { ConnectionHeader } from './ConnectionHeader';
import { IntegrationButtons } from './IntegrationButtons';
import { IntegrationStatus } from './IntegrationStatus';
import { VendorErrorNotice } from './VendorErrorNotice';

function UnconnectedProviderCard({ provider, integration, setup }) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const vendor = getProviderName(provider);
  const isUnavailable = Boolean(setup) && listAuthMethods(setup).length === 0;

  return (
    <Card>
      <ConnectionHeader
        {...APPEARANCE_BY_VENDOR[provider]}
        title={vendor}
        description={isUnavailable ? t('notConfigured', { vendor }) : t('providerDescription')}
        status={isUnavailable ? 'not_configured' : undefined}
      />
      {integration && <VendorErrorNotice record={integration} vendor={vendor} />}
      {!isUnavailable && (
        <Button
          variant="tonal"
          label={t('connect.title', { vendor })}
          disabled={isOffline}
          onPress={() => navigation.navigate(ROUTES.CONNECT_INTEGRATION, { provider })}
        />
      )}
    </Card>
  );
}

/** `setup` is undefined until the server has listed the providers. */
export function ProviderCard({ provider, integration, setup }) {
  const navigation = useNavigation();

  if (!hasEverConnected(integration)) {
    return <UnconnectedProviderCard provider={provider} integration={integration} setup={setup} />;
  }
  return (
    <Card>
      <IntegrationStatus integration={integration} />
      {Boolean(integration.lastSyncAt) && (
        <Typography variant="label" color="textSecondary">
          {describeCounts(integration.counts)}
        </Typography>
      )}
      <IntegrationButtons
        integration={integration}
        onManage={() => navigation.navigate(ROUTES.INTEGRATION_DETAIL, { id: integration.id })}
      />
    </Card>
  );
}
