import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Handshake from 'lucide-react-native/icons/handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { useMember } from '../../../core/members/hooks';
import * as ROUTES from '../../../core/routes';
import { Button, ListGroup, ListItem, Notice, Typography } from '../../../design-system';
import { useCachedRecord } from '../../../sync/useRecord';
import { formatMoney } from '../../../utils/money';
import { abbreviateName } from '../../../utils/names';
import { APPEARANCE_BY_CLOSED_STATUS } from '../../opportunities/opportunityPresentation';

const MAX_OPPORTUNITY_ROW_COUNT = 3;

/** `opportunity` is a full record or an entry of a ContactSummary. */
function OpportunityRow({ opportunity, onPress }) {
  const { t } = useTranslation('opportunities');
  const { currency } = useProfile().workspace;
  const { title, amount, status = 'open', stageId, stageName, ownerId } = opportunity;
  const stage = useCachedRecord('stages', stageId);
  const owner = useMember(ownerId);
  const progress = status === 'open' ? (stage?.name ?? stageName) : t(`statuses.${status}`);

  return (
    <ListItem
      icon={Handshake}
      {...APPEARANCE_BY_CLOSED_STATUS[status]}
      title={title}
      description={[progress, owner && abbreviateName(owner.displayName)]
        .filter(Boolean)
        .join(' · ')}
      trailing={<Typography variant="amount">{formatMoney(amount, currency)}</Typography>}
      onPress={onPress}
    />
  );
}

function TicketRow({ ticket: { subject, number, status }, onPress }) {
  const { t } = useTranslation('contacts');
  const details = [
    number && t('related.ticketNumber', { number }),
    t(`tickets:statuses.${status}`),
  ];

  return (
    <ListItem
      icon={LifeBuoy}
      tone="info"
      title={subject}
      description={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

/** Shows the result of useRelatedRecords. A row of the summary cannot be opened. */
export function RelatedRecords({ contactId, opportunities, tickets, summary }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const openTickets = tickets.filter(({ status }) => status !== 'resolved');

  return (
    <>
      {opportunities.length > 0 && (
        <ListGroup title={t('related.deals')}>
          {opportunities.slice(0, MAX_OPPORTUNITY_ROW_COUNT).map((opportunity) => (
            <OpportunityRow
              key={opportunity.id}
              opportunity={opportunity}
              onPress={() => navigation.navigate(ROUTES.OPPORTUNITY_DETAIL, { id: opportunity.id })}
            />
          ))}
          {opportunities.length > MAX_OPPORTUNITY_ROW_COUNT && (
            <Button
              variant="text"
              size="compact"
              label={t('related.allDeals')}
              onPress={() => navigation.navigate(ROUTES.OPPORTUNITIES, { filters: { contactId } })}
            />
          )}
        </ListGroup>
      )}
      {summary.opportunities.length > 0 && (
        <ListGroup title={t('related.openDeals')}>
          {summary.opportunities.map((opportunity) => (
            <OpportunityRow key={opportunity.id} opportunity={opportunity} />
          ))}
        </ListGroup>
      )}
      {openTickets.length + summary.tickets.length > 0 && (
        <ListGroup title={t('related.openTickets')}>
          {openTickets.map((ticket) => (
            <TicketRow
              key={ticket.id}
              ticket={ticket}
              onPress={() => navigation.navigate(ROUTES.TICKET_DETAIL, { id: ticket.id })}
            />
          ))}
          {summary.tickets.map((ticket) => (
            <TicketRow key={ticket.id} ticket={ticket} />
          ))}
        </ListGroup>
      )}
      {summary.error && (
        <Notice
          tone="neutral"
          icon={CloudOff}
          message={t('related.unavailable')}
          action={{ label: t('actions.tryAgain'), onPress: summary.refresh }}
        />
      )}
    </>
  );
}
