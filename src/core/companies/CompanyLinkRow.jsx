import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-complex';
import { useTranslation } from 'react-i18next';
import { ListItem } from '../../design-system';
import { abbreviateName } from '../../utils/names';
import { useMember } from '../members/hooks';
import * as ROUTES from '../routes';

/** A ListGroup row that opens `company`. */
export function CompanyLinkRow({ company }) {
  const { t } = useTranslation('companies');
  const navigation = useNavigation();
  const owner = useMember(company.ownerId);
  const ownerText = owner && t('owner', { name: abbreviateName(owner.displayName) });

  return (
    <ListItem
      icon={Building}
      tone="info"
      title={company.name}
      details={[[t('company'), ownerText].filter(Boolean).join(' · ')]}
      onPress={() => navigation.push(ROUTES.COMPANY_DETAIL, { id: company.id })}
    />
  );
}
