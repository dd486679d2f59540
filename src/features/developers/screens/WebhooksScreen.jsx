import Plus from 'lucide-react-native/icons/plus';
import Webhook from 'lucide-react-native/icons/webhook';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import {
  Card,
  Column,
  EmptyState,
  IconTile,
  Pill,
  RecordList,
  Row,
  Screen,
  SyncMarker,
  Typography,
} from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { insertDomainBreaks } from '../../../utils/lineBreaks';
import {
  getEndpointHost,
  getEndpointState,
  getEntityLabel,
  groupEventTypes,
} from '../webhookPresentation';

function EndpointCard({ endpoint, onPress }) {
  const entityLabels = groupEventTypes(endpoint.eventTypes).map(([entity]) =>
    getEntityLabel(entity),
  );

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon={Webhook} tone={endpoint.enabled ? 'primary' : 'neutral'} />
        <Column fill>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {insertDomainBreaks(getEndpointHost(endpoint))}
          </Typography>
          <Typography variant="caption" color="textTertiary" numberOfLines={2}>
            {entityLabels.join(', ')}
          </Typography>
        </Column>
        <SyncMarker record={endpoint} />
        <Pill {...getEndpointState(endpoint)} />
      </Row>
    </Card>
  );
}

export function WebhooksScreen({ navigation }) {
  const { t } = useTranslation('developers');
  const list = useRecordList('webhook-endpoints');
  const openEndpoint = ({ id }) => navigation.navigate(ROUTES.WEBHOOK_DETAIL, { id });
  const addAction = {
    label: t('webhooks.add'),
    icon: Plus,
    onPress: () => navigation.navigate(ROUTES.WEBHOOK_FORM),
  };

  return (
    <Screen title={t('webhooks.title')} addAction={list.records.length > 0 && addAction}>
      <RecordList
        list={list}
        renderItem={({ item }) => (
          <EndpointCard endpoint={item} onPress={() => openEndpoint(item)} />
        )}
        emptyState={
          <EmptyState
            icon={Webhook}
            title={t('webhooks.empty.title')}
            message={t('webhooks.empty.message')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
