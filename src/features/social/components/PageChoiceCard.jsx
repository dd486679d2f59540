import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  APPEARANCE_BY_VENDOR,
  Button,
  Card,
  ChoiceRow,
  Column,
  useAction,
  useFeedback,
} from '../../../design-system';
import { useIsOffline, useWorkspaceSync } from '../../../sync/syncHooks';
import { ConnectionHeader } from '../../integrations/components/ConnectionHeader';
import { choosePage } from '../api';
import { useDisconnection } from '../hooks';
import { getNetworkName } from '../socialPresentation';

/** The last step of a connection with status "choosing_page". */
export function PageChoiceCard({ connection }) {
  const { t } = useTranslation('social');
  const { api, requestSync } = useWorkspaceSync();
  const { showSuccess } = useFeedback();
  const isOffline = useIsOffline();
  const [cancelConnection, isCancelling] = useDisconnection(connection);
  const [chosenPageId, setChosenPageId] = useState(null);
  const { provider, availablePages } = connection;
  const selectedPage = availablePages.find(({ id }) => id === chosenPageId) ?? availablePages[0];

  const [connectPage, isConnecting] = useAction(async () => {
    await choosePage(api, connection.id, selectedPage.id);
    await requestSync();
    showSuccess(t('pageChoice.done', { name: selectedPage.name }));
  });

  return (
    <Card>
      <ConnectionHeader
        {...APPEARANCE_BY_VENDOR[provider]}
        title={t('pageChoice.title', { network: getNetworkName(provider) })}
        description={t('pageChoice.description')}
      />
      <Column role="radiogroup">
        {availablePages.map((page) => (
          <ChoiceRow
            key={page.id}
            option={{ value: page.id, label: page.name }}
            isSelected={page === selectedPage}
            onPress={() => setChosenPageId(page.id)}
          />
        ))}
      </Column>
      <Column gap="xs">
        <Button
          label={t('pageChoice.confirm')}
          isLoading={isConnecting}
          disabled={isOffline}
          onPress={connectPage}
        />
        <Button
          variant="text"
          tone="neutral"
          label={t('actions.cancel')}
          isLoading={isCancelling}
          disabled={isOffline || isConnecting}
          onPress={cancelConnection}
        />
      </Column>
    </Card>
  );
}
