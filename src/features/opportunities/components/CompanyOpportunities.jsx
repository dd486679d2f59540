import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { useCompanySummary } from '../../../core/companies/hooks';
import { RelatedList } from '../../../core/recordDetail/RelatedList';
import * as ROUTES from '../../../core/routes';
import { ListItem } from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { useColleagueItems } from '../companyHooks';
import { OpportunityRow } from './OpportunityRow';

const STATUS_ORDER = ['open', 'won', 'lost'];

/** A tab of the company screen. A row from the company's summary cannot be opened. */
export function CompanyOpportunities({ record: company }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const companyId = company.id;
  const list = useRecordList('opportunities', { companyId });
  const summarizedOpportunities = useCompanySummary(company).sales?.opportunities ?? [];
  const colleagueItems = useColleagueItems(company);
  const opportunities = STATUS_ORDER.flatMap((status) =>
    list.records.filter((opportunity) => opportunity.status === status),
  );
  const addAction = usePermission('opportunities.edit') && {
    label: t('add'),
    onPress: () => navigation.navigate(ROUTES.OPPORTUNITY_FORM, { companyId }),
  };

  return (
    <RelatedList
      lists={[list]}
      rows={[
        ...opportunities.map((opportunity) => (
          <OpportunityRow
            key={opportunity.id}
            opportunity={opportunity}
            onPress={() => navigation.push(ROUTES.OPPORTUNITY_DETAIL, { id: opportunity.id })}
          />
        )),
        ...summarizedOpportunities.map((opportunity) => (
          <OpportunityRow key={opportunity.id} opportunity={opportunity} />
        )),
        ...colleagueItems.map(({ key, ...itemProps }) => <ListItem key={key} {...itemProps} />),
      ]}
      emptyItem={{
        icon: Handshake,
        title: t('companyTab.emptyTitle'),
        description: t('companyTab.emptyMessage'),
      }}
      addAction={addAction}
    />
  );
}
