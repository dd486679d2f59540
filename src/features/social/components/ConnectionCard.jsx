import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  APPEARANCE_BY_VENDOR,
  Button,
  Column,
  layoutStyles,
  ListGroup,
  Row,
  spacing,
} from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';
import { useCachedRecord } from '../../../sync/useRecord';
import { SourceItem } from '../../capture/components/SourceItem';
import { ConnectionHeader } from '../../integrations/components/ConnectionHeader';
import { VendorErrorNotice } from '../../integrations/components/VendorErrorNotice';
import { useAuthorization, useDisconnection } from '../hooks';
import { getNetworkName } from '../socialPresentation';

/**
 * A connection without a page is an attempt that failed.
 * @param {{ connection: import('../../../api/schema').components['schemas']['SocialConnection'] }} props
 */
export function ConnectionCard({ connection }) {
  const { t } = useTranslation('social');
  const { id, provider, status, pageId, pageName, captureSourceId } = connection;
  const isOffline = useIsOffline();
  const captureSource = useCachedRecord('capture-sources', captureSourceId);
  const [openConsentPage, isOpening] = useAuthorization({ provider, connectionId: id });
  const [disconnectNetwork] = useDisconnection(connection);
  const network = getNetworkName(provider);
  const title = pageName ?? network;

  const getButtonProps = (label) => ({
    label,
    'aria-label': `${label}: ${title}`,
    size: 'compact',
    disabled: isOffline,
    style: layoutStyles.fill,
  });

  return (
    <ListGroup>
      <Column gap="md" style={styles.status}>
        <ConnectionHeader
          {...APPEARANCE_BY_VENDOR[provider]}
          title={title}
          description={t(pageId ? `networks.${provider}.title` : 'connections.notConnected')}
          status={status}
        />
        <VendorErrorNotice record={connection} vendor={network} />
      </Column>
      {captureSource && status !== 'disconnected' && (
        <SourceItem source={captureSource} icon={undefined} title={t('connections.captureLeads')} />
      )}
      <Row style={styles.buttons}>
        <Button
          {...getButtonProps(t(pageId ? 'connections.reconnect' : 'actions.tryAgain'))}
          variant={status === 'connected' ? 'text' : 'tonal'}
          isLoading={isOpening}
          onPress={openConsentPage}
        />
        {status !== 'disconnected' && (
          <Button
            {...getButtonProps(t(pageId ? 'connections.disconnect' : 'connections.dismiss'))}
            variant="text"
            tone={pageId ? 'danger' : 'neutral'}
            onPress={disconnectNetwork}
          />
        )}
      </Row>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  status: { padding: spacing.lg },
  buttons: { padding: spacing.sm },
});
