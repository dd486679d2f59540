import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { ListGroup, ListItem } from '../../../design-system';
import { formatMoney } from '../../../utils/money';
import { useLeadOpportunities } from '../hooks';

/** Links a converted lead to its opportunity. A merged lead can have several. */
export function LeadOpportunities({ leadId }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { workspace } = useProfile();
  const opportunities = useLeadOpportunities(leadId);

  if (opportunities.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {opportunities.map(({ id, title, amount, status }) => (
        <ListItem
          key={id}
          icon={Handshake}
          tone={status === 'lost' ? 'neutral' : 'success'}
          title={title}
          description={`${t(`detail.opportunities.${status}`)} · ${formatMoney(amount, workspace.currency)}`}
          onPress={() => navigation.navigate(ROUTES.OPPORTUNITY_DETAIL, { id })}
        />
      ))}
    </ListGroup>
  );
}
