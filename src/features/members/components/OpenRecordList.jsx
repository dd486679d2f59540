import Building from 'lucide-react-native/icons/building-complex';
import Handshake from 'lucide-react-native/icons/handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import SquareUser from 'lucide-react-native/icons/square-user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListItem, Typography } from '../../../design-system';
import { formatNumber } from '../../../utils/numbers';

const ICON_BY_ENTITY = {
  leads: Users,
  contacts: SquareUser,
  companies: Building,
  opportunities: Handshake,
  tickets: LifeBuoy,
  activities: SquareCheckBig,
};

export function OpenRecordList({ member, openRecordCounts }) {
  const { t } = useTranslation('members');

  return (
    <ListGroup title={t('reassign.ownedBy', { name: member.displayName })}>
      {openRecordCounts.map(({ entity, recordCount }) => (
        <ListItem
          key={entity}
          title={t(`reassign.entities.${entity}`)}
          icon={ICON_BY_ENTITY[entity]}
          trailing={<Typography variant="amount">{formatNumber(recordCount)}</Typography>}
        />
      ))}
    </ListGroup>
  );
}
