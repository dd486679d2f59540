import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../../core/lists/filters/FilterBar';
import { useListFilters } from '../../../core/lists/filters/useListFilters';
import { useListControls } from '../../../core/lists/useListControls';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import { useRecordList } from '../../../sync/useRecordList';
import { ListScreen } from '../../lists/components/ListScreen';
import { formatListCount } from '../../lists/listPresentation';
import { useStages } from '../../stages/hooks';
import { OpportunityList } from '../components/OpportunityList';
import { TotalsLine } from '../components/TotalsLine';
import { useOpportunityFilterFields } from '../opportunityFilterFields';
import { OPPORTUNITY_LIST_DECLARATION } from '../opportunityListDeclarations';
import { sumOpportunities } from '../opportunityTotals';
import { useAddOpportunityAction } from '../useAddOpportunityAction';

function ListTotals({ opportunities }) {
  const { t } = useTranslation('opportunities');
  const { amount, weightedAmount } = sumOpportunities(opportunities, useStages());
  const formatAmount = useMoneyFormat([amount, weightedAmount]);
  const hasOpenOpportunity = opportunities.some(({ status }) => status === 'open');
  const detailKey = hasOpenOpportunity ? 'totals.forecast' : 'totals.wonAmount';

  return (
    <TotalsLine
      amount={formatAmount(amount)}
      label={t('totals.list')}
      detail={t(detailKey, { amount: formatAmount(weightedAmount) })}
    />
  );
}

/** Route parameters: `filters` of `GET /opportunities`, and a `title` that describes them. */
export function OpportunitiesScreen({ route }) {
  const { t } = useTranslation('opportunities');
  const { title, filters: linkedFilters } = route.params ?? {};
  const filterState = useListFilters(OPPORTUNITY_LIST_DECLARATION, linkedFilters);
  const fields = useOpportunityFilterFields(filterState);
  const controls = useListControls(filterState, { fields });
  const list = useRecordList('opportunities', controls.query);
  const addAction = useAddOpportunityAction();

  const isListComplete = !list.hasMore && !list.isPartial;

  return (
    <ListScreen
      controls={controls}
      title={title && controls.hasRouteFilters ? title : t('title')}
      subtitle={formatListCount('opportunities', list)}
      addAction={addAction}
    >
      <FilterBar controls={controls} />
      <OpportunityList
        list={list}
        controls={controls}
        header={isListComplete && <ListTotals opportunities={list.records} />}
        scrollResetKey={JSON.stringify(controls.query)}
        emptyVariant="list"
      />
    </ListScreen>
  );
}
