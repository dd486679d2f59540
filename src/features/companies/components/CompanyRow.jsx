import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-complex';
import { memo } from 'react';
import * as ROUTES from '../../../core/routes';
import { IconTile, ListGroup, ListItem, SyncMarker } from '../../../design-system';
import { insertBreakOpportunities } from '../../../utils/lineBreaks';

export const CompanyRow = memo(function CompanyRow({ company }) {
  const navigation = useNavigation();
  const detail = company.domain ?? company.phone;

  return (
    <ListGroup>
      <ListItem
        leading={<IconTile icon={Building} tone="info" size={44} />}
        title={insertBreakOpportunities(company.name)}
        details={detail ? [detail] : []}
        trailing={<SyncMarker record={company} />}
        onPress={() => navigation.navigate(ROUTES.COMPANY_DETAIL, { id: company.id })}
      />
    </ListGroup>
  );
});
