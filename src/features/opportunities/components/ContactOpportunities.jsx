import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { useMember } from '../../../core/members/hooks';
import * as ROUTES from '../../../core/routes';
import { Button, ListGroup, ListItem, Typography } from '../../../design-system';
import { useCachedRecord } from '../../../sync/useRecord';
import { useRecordList } from '../../../sync/useRecordList';
import { formatMoney } from '../../../utils/money';
import { abbreviateName } from '../../../utils/names';
import { useContactSummary } from '../../contacts/useContactSummary';
import { APPEARANCE_BY_CLOSED_STATUS } from '../opportunityPresentation';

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

/** A section of the contact screen. A row from the ContactSummary cannot be opened. */
export function ContactOpportunities({ record: contact }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const contactId = contact.id;
  const { records: opportunities } = useRecordList('opportunities', { contactId });
  const summary = useContactSummary(contact);

  return (
    <>
      {opportunities.length > 0 && (
        <ListGroup title={t('contactSection.title')}>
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
              label={t('contactSection.showAll')}
              onPress={() => navigation.navigate(ROUTES.OPPORTUNITIES, { filters: { contactId } })}
            />
          )}
        </ListGroup>
      )}
      {summary.opportunities.length > 0 && (
        <ListGroup title={t('contactSection.openTitle')}>
          {summary.opportunities.map((opportunity) => (
            <OpportunityRow key={opportunity.id} opportunity={opportunity} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
