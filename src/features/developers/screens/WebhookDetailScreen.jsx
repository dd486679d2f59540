import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import {
  DetailRow,
  ListGroup,
  Notice,
  RecordFallbackScreen,
  RecordHeading,
  Screen,
  ScrollContent,
  Toggle,
  useAction,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useRecord } from '../../../sync/useRecord';
import { formatInstant } from '../../../utils/dates';
import { insertBreakOpportunities, insertDomainBreaks } from '../../../utils/lineBreaks';
import { sendTestEvent } from '../api';
import { OnlineButton } from '../components/OnlineButton';
import { DeliveryLog } from '../components/DeliveryLog';
import { useDeliveryAttempt, useDeliveryList, useEndpointMenu } from '../hooks';
import {
  getActionLabel,
  getEndpointHost,
  getEntityLabel,
  groupEventTypes,
} from '../webhookPresentation';

function EndpointNotice({ endpoint: { enabled, failingSince } }) {
  const { t } = useTranslation('developers');

  if (failingSince) {
    const messageKey = enabled ? 'webhooks.notices.failing' : 'webhooks.notices.pausedFailing';
    return <Notice tone="warning" message={t(messageKey, { time: formatInstant(failingSince) })} />;
  }
  return enabled ? null : <Notice tone="neutral" message={t('webhooks.notices.paused')} />;
}

function EndpointDetail({ endpoint, onEdit }) {
  const { t } = useTranslation('developers');
  const { updateRecord } = useRecordEdits();
  const menuAction = useEndpointMenu(endpoint);
  const [status, setStatus] = useState(undefined);
  const deliveryList = useDeliveryList(endpoint.id, status);
  const [sendTest, isTesting] = useDeliveryAttempt(sendTestEvent, deliveryList.refresh);
  const [setEnabled] = useAction((enabled) =>
    updateRecord('webhook-endpoints', endpoint, { enabled }),
  );

  return (
    <Screen
      title={t('webhooks.singular')}
      actions={[{ icon: Pencil, label: t('actions.edit'), onPress: onEdit }, menuAction]}
      footer={
        <OnlineButton
          variant="filled"
          icon={Send}
          label={t('webhooks.sendTest')}
          isLoading={isTesting}
          onPress={() => sendTest(endpoint.id)}
        />
      }
    >
      <ScrollContent onRefresh={deliveryList.refresh}>
        <RecordHeading
          record={endpoint}
          title={insertDomainBreaks(getEndpointHost(endpoint))}
          subtitle={insertBreakOpportunities(endpoint.url)}
        >
          <Toggle
            label={t('webhooks.fields.enabled')}
            value={endpoint.enabled}
            onChange={setEnabled}
          />
        </RecordHeading>
        <EndpointNotice endpoint={endpoint} />
        <ListGroup>
          {groupEventTypes(endpoint.eventTypes).map(([entity, eventTypes]) => (
            <DetailRow
              key={entity}
              label={getEntityLabel(entity)}
              value={eventTypes.map(getActionLabel).join(', ')}
            />
          ))}
        </ListGroup>
        <DeliveryLog list={deliveryList} status={status} onStatusChange={setStatus} />
      </ScrollContent>
    </Screen>
  );
}

export function WebhookDetailScreen({ navigation, route }) {
  const { t } = useTranslation('developers');
  const { id } = route.params;
  const query = useRecord('webhook-endpoints', id);

  if (!query.record) {
    return <RecordFallbackScreen title={t('webhooks.singular')} query={query} />;
  }
  const editEndpoint = () => navigation.navigate(ROUTES.WEBHOOK_FORM, { id });
  return <EndpointDetail endpoint={query.record} onEdit={editEndpoint} />;
}
