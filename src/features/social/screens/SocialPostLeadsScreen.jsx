import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import {
  Avatar,
  EmptyState,
  ListGroup,
  ListItem,
  Pill,
  RecordList,
  Screen,
} from '../../../design-system';
import { getLeadName, getLeadSubtitle, LEAD_STATUS_TONES } from '../../leads/leadPresentation';
import { usePostLeadList } from '../hooks';

export function SocialPostLeadsScreen({ navigation, route }) {
  const { t } = useTranslation('social');
  const list = usePostLeadList(route.params.id);

  const renderLead = ({ item: lead }) => (
    <ListGroup>
      <ListItem
        leading={<Avatar name={getLeadName(lead)} />}
        title={getLeadName(lead)}
        description={getLeadSubtitle(lead)}
        trailing={
          <Pill tone={LEAD_STATUS_TONES[lead.status]} label={t(`leads:statuses.${lead.status}`)} />
        }
        onPress={() => navigation.push(ROUTES.LEAD_DETAIL, { id: lead.id })}
      />
    </ListGroup>
  );

  return (
    <Screen title={t('leads.title')}>
      <RecordList
        list={list}
        renderItem={renderLead}
        emptyState={
          <EmptyState
            icon={Users}
            title={t('leads.emptyTitle')}
            message={t('leads.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
