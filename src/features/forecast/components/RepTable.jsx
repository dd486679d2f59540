import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { Avatar, ListGroup, ListItem, SectionTitle, Typography } from '../../../design-system';
import { formatMoney } from '../../../utils/money';

/** `onOpenDeals(filters)` opens the deals behind a row or the whole table. `children` follow the rows. */
export function RepTable({ periodLabel, repFigures, onOpenDeals, children }) {
  const { t } = useTranslation('forecast');
  const { currency } = useProfile().workspace;

  return (
    <>
      <SectionTitle
        title={t('byRep', { period: periodLabel })}
        action={{ label: t('seeDeals'), onPress: () => onOpenDeals({}) }}
      />
      <ListGroup>
        {repFigures.map(({ ownerId, ownerName, totalAmount, wonAmount, openCount }) => (
          <ListItem
            key={ownerId}
            icon={UserRoundX}
            tone="neutral"
            leading={ownerName && <Avatar name={ownerName} size={36} />}
            title={ownerName ?? t('unassigned')}
            description={t('wonAndOpen', {
              amount: formatMoney(wonAmount, currency),
              count: openCount,
            })}
            trailing={
              <Typography variant="amount">{formatMoney(totalAmount, currency)}</Typography>
            }
            onPress={() => onOpenDeals({ ownerId: ownerId ?? 'none' })}
          />
        ))}
        {children}
      </ListGroup>
    </>
  );
}
