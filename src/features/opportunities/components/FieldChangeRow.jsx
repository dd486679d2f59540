import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import { ListItem } from '../../../design-system';
import { useCachedRecords } from '../../../sync/useRecordList';
import { formatDate, formatDateTime } from '../../../utils/dates';
import { abbreviateName } from '../../../utils/names';

const ICON_BY_FIELD = {
  amount: Banknote,
  closeDate: Calendar,
  ownerId: UserRoundCheck,
  status: Flag,
};

export function FieldChangeRow({ change: { field, oldValue, newValue, at, byMemberId, cause } }) {
  const { t } = useTranslation('opportunities');
  const members = useCachedRecords('members');
  const formatAmount = useMoneyFormat(field === 'amount' ? [oldValue, newValue] : []);

  function getMemberName(memberId) {
    const member = members.find(({ id }) => id === memberId);
    return member ? abbreviateName(member.displayName) : t('unassigned');
  }

  const formatValue = {
    amount: formatAmount,
    closeDate: formatDate,
    ownerId: getMemberName,
    status: (status) => t(`statuses.${status}`),
  }[field];
  const author = byMemberId
    ? getMemberName(byMemberId)
    : t([`history.causes.${cause}`, 'history.causes.other']);

  return (
    <ListItem
      icon={ICON_BY_FIELD[field]}
      tone="info"
      title={t('history.change', { from: formatValue(oldValue), to: formatValue(newValue) })}
      description={[t(`fields.${field}`), formatDateTime(at), author].join(' · ')}
    />
  );
}
