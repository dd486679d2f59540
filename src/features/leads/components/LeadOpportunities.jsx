import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import * as ROUTES from '../../../core/routes';
import { ListGroup, ListItem } from '../../../design-system';
import { useLeadOpportunities } from '../hooks';

/** Links a converted lead to its opportunity. A merged lead can have several. */
export function LeadOpportunities({ leadId }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const opportunities = useLeadOpportunities(leadId);
  const formatAmount = useMoneyFormat(opportunities.map(({ amount }) => amount));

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
          description={`${t(`detail.opportunities.${status}`)} · ${formatAmount(amount)}`}
          onPress={() => navigation.navigate(ROUTES.OPPORTUNITY_DETAIL, { id })}
        />
      ))}
    </ListGroup>
  );
}
