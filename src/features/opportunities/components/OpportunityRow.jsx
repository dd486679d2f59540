import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../core/members/hooks';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import { ListItem, Typography } from '../../../design-system';
import { useCachedRecord } from '../../../sync/useRecord';
import { abbreviateName } from '../../../utils/names';
import { APPEARANCE_BY_CLOSED_STATUS } from '../opportunityPresentation';

/** `opportunity` is a full record or an entry of a contact's or company's summary. */
export function OpportunityRow({ opportunity, onPress }) {
  const { t } = useTranslation('opportunities');
  const { title, amount, status = 'open', stageId, stageName, ownerId } = opportunity;
  const stage = useCachedRecord('stages', stageId);
  const owner = useMember(ownerId);
  const formatAmount = useMoneyFormat([amount]);
  const progress = status === 'open' ? (stage?.name ?? stageName) : t(`statuses.${status}`);

  return (
    <ListItem
      icon={Handshake}
      {...APPEARANCE_BY_CLOSED_STATUS[status]}
      title={title}
      description={[progress, owner && abbreviateName(owner.displayName)]
        .filter(Boolean)
        .join(' · ')}
      trailing={<Typography variant="amount">{formatAmount(amount)}</Typography>}
      onPress={onPress}
    />
  );
}
