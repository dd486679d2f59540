import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as ROUTES from '../../../core/routes';
import { Button, Row } from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';
import { useIntegrationActions } from '../hooks';
import { canSync, getProviderName } from '../integrationPresentation';

/** With `onManage`, it also has a button that opens the integration's settings. */
export function IntegrationButtons({ integration, onManage }) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { startSync, isStartingSync } = useIntegrationActions(integration);
  const { provider, status, syncState } = integration;

  const getButtonProps = (key) => ({
    label: t(`buttons.${key}`),
    'aria-label': `${t(`buttons.${key}`)}: ${getProviderName(provider)}`,
    style: styles.button,
  });

  return (
    <Row wrap align="stretch">
      {status !== 'connected' && (
        <Button
          {...getButtonProps('reconnect')}
          disabled={isOffline}
          onPress={() => navigation.navigate(ROUTES.CONNECT_INTEGRATION, { provider })}
        />
      )}
      {canSync(integration) && (
        <Button
          {...getButtonProps('syncNow')}
          variant="tonal"
          isLoading={isStartingSync}
          disabled={isOffline || syncState === 'running'}
          onPress={startSync}
        />
      )}
      {onManage && (
        <Button {...getButtonProps('manage')} variant="tonal" tone="neutral" onPress={onManage} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '40%' },
});
