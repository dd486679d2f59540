import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { buildRequiredTextRule } from '../../../api/validation';
import * as ROUTES from '../../../core/routes';
import {
  APPEARANCE_BY_VENDOR,
  Card,
  EmptyState,
  FormScreen,
  QueryContent,
  RadioGroup,
  Screen,
  ScrollContent,
  TextField,
  ToggleField,
  Typography,
  useFeedback,
} from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { useWorkspaceSync } from '../../../sync/syncHooks';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { useCachedRecords } from '../../../sync/useRecordList';
import { authorizeIntegration, connectWithApiToken } from '../api';
import { ConnectionHeader } from '../components/ConnectionHeader';
import { useProviderSetups } from '../hooks';
import { getProviderName, listAuthMethods } from '../integrationPresentation';

const FIELDS_BY_ERROR_CODE = { INVALID_API_TOKEN: 'apiToken' };

const connectionResolver = yupResolver(
  object({
    apiToken: string().when('authMethod', {
      is: 'api_token',
      then: () =>
        buildRequiredTextRule(
          'IntegrationTokenRequest.apiToken',
          'integrations:connect.tokenFormat',
        ),
    }),
  }),
);

function ConnectionForm({ title, provider, authMethods, isReconnection }) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const { links } = usePlatform();
  const { api, requestSync } = useWorkspaceSync();
  const { showSuccess } = useFeedback();
  const form = useForm({
    resolver: connectionResolver,
    defaultValues: { authMethod: authMethods[0], apiToken: '', firstSyncRunsWorkflows: false },
  });
  const authMethod = form.watch('authMethod');
  const vendor = getProviderName(provider);

  async function connectProvider(values) {
    if (values.authMethod === 'oauth') {
      const { authorizationUrl } = await authorizeIntegration(api, { provider, ...values });
      await links.openUrl(authorizationUrl);
    } else {
      await connectWithApiToken(api, { provider, ...values });
      await requestSync();
      showSuccess(t('connect.done', { vendor }));
    }
    if (navigation.isFocused()) {
      navigation.popTo(ROUTES.INTEGRATIONS);
    }
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t(`authMethods.${authMethod}.submit`, { vendor })}
      onSubmit={connectProvider}
      disabledReason={useOfflineReason()}
      fieldsByErrorCode={FIELDS_BY_ERROR_CODE}
    >
      <Card>
        <ConnectionHeader
          {...APPEARANCE_BY_VENDOR[provider]}
          title={vendor}
          description={t('providerDescription')}
        />
        <Typography variant="label" color="textSecondary">
          {t(isReconnection ? 'reconnect.explanation' : 'connect.explanation', { vendor })}
        </Typography>
      </Card>
      {authMethods.length > 1 && (
        <RadioGroup
          value={authMethod}
          onChange={(value) => form.setValue('authMethod', value)}
          label={t('connect.authMethod')}
          options={authMethods.map((value) => ({
            value,
            label: t(`authMethods.${value}.name`, { vendor }),
            description: t(`authMethods.${value}.description`),
          }))}
        />
      )}
      {authMethod === 'api_token' && (
        <TextField
          form={form}
          name="apiToken"
          kind="password"
          autoComplete="off"
          label={t('authMethods.api_token.name')}
          hint={t(`connect.tokenHints.${provider}`)}
        />
      )}
      {!isReconnection && (
        <ToggleField
          form={form}
          name="firstSyncRunsWorkflows"
          label={t('connect.runsWorkflows')}
          hint={t('connect.runsWorkflowsHint')}
        />
      )}
    </FormScreen>
  );
}

export function ConnectIntegrationScreen({ route }) {
  const { t } = useTranslation('integrations');
  const { provider } = route.params;
  const query = useProviderSetups();
  const setup = query.data?.find((candidate) => candidate.provider === provider);
  const authMethods = setup ? listAuthMethods(setup) : [];
  const vendor = getProviderName(provider);
  const isReconnection = useCachedRecords('integrations').some(
    (integration) => integration.provider === provider && integration.lastSyncAt,
  );
  const title = t(isReconnection ? 'reconnect.title' : 'connect.title', { vendor });

  if (authMethods.length > 0) {
    return (
      <ConnectionForm
        title={title}
        provider={provider}
        authMethods={authMethods}
        isReconnection={isReconnection}
      />
    );
  }
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              {...APPEARANCE_BY_VENDOR[provider]}
              title={t('statuses.not_configured')}
              message={t('notConfigured', { vendor })}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
