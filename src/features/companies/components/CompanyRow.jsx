import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { SelectionMark, useSelectableRow } from '../../../core/lists/selection/selectableRows';
import * as ROUTES from '../../../core/routes';
import { Avatar, ListGroup, ListItem, SyncMarker } from '../../../design-system';
import { insertBreakOpportunities } from '../../../utils/lineBreaks';

export const CompanyRow = memo(function CompanyRow({ company, ...rowProps }) {
  const navigation = useNavigation();
  const detail = company.domain ?? company.phone;
  const { isSelecting, isSelected } = rowProps;
  const { pressProps, cardStyle } = useSelectableRow(company, rowProps, () =>
    navigation.navigate(ROUTES.COMPANY_DETAIL, { id: company.id }),
  );

  return (
    <ListGroup cardStyle={cardStyle}>
      <ListItem
        leading={
          isSelecting ? (
            <SelectionMark isSelected={isSelected} />
          ) : (
            <Avatar name={company.name} shape="square" />
          )
        }
        title={insertBreakOpportunities(company.name)}
        details={detail ? [detail] : []}
        trailing={<SyncMarker record={company} />}
        {...pressProps}
      />
    </ListGroup>
  );
});
