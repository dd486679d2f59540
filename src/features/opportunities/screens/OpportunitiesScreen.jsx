import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import {
  ChipRow,
  Column,
  FilterChip,
  layoutStyles,
  Screen,
  SearchField,
} from '../../../design-system';
import { opportunityList } from '../../../lists/opportunityLists';
import { useRecordList } from '../../../sync/useRecordList';
import { formatMoney } from '../../../utils/money';
import { useExportMenu } from '../../dataTransfer/hooks';
import { useStages } from '../../stages/hooks';
import { OpportunityList } from '../components/OpportunityList';
import { TotalsLine } from '../components/TotalsLine';
import { sumOpportunities } from '../opportunityTotals';
import { listActiveFilterLabels, useFilterChips } from '../useFilterChips';

function ListTotals({ opportunities }) {
  const { t } = useTranslation('opportunities');
  const { currency } = useProfile().workspace;
  const { amount, weightedAmount } = sumOpportunities(opportunities, useStages());
  const hasOpenOpportunity = opportunities.some(({ status }) => status === 'open');
  const detailKey = hasOpenOpportunity ? 'totals.forecast' : 'totals.wonAmount';

  return (
    <TotalsLine
      amount={formatMoney(amount, currency)}
      label={t('totals.list')}
      detail={t(detailKey, { amount: formatMoney(weightedAmount, currency) })}
    />
  );
}

/** Route parameters: `filters` of `GET /opportunities`, and a `title` that describes them. */
export function OpportunitiesScreen({ route }) {
  const { t } = useTranslation('opportunities');
  const { title, filters: linkedFilters } = route.params ?? {};
  const [initialFilters] = useState({
    ...linkedFilters,
    status: linkedFilters?.status?.toString(),
  });
  const [filters, setFilters] = useState(initialFilters);
  const [sort, setSort] = useState(initialFilters.sort ?? 'amount');
  const listFilters = { ...filters, sort };
  const list = useRecordList('opportunities', listFilters);
  const menuAction = useExportMenu('opportunities', listFilters, t('title'));
  const chips = Object.values(useFilterChips(filters, setFilters)).filter(Boolean);

  const isListComplete = !list.hasMore && !list.isPartial;

  return (
    <Screen
      title={title && filters === initialFilters ? title : t('title')}
      actions={[menuAction]}
      subtitle={list.total !== undefined && t('count', { count: list.total })}
    >
      <Column gap="xs">
        <View style={layoutStyles.screenPadding}>
          <SearchField
            placeholder={t('searchPlaceholder')}
            value={filters.q ?? ''}
            onChangeText={(text) => setFilters({ ...filters, q: text || undefined })}
          />
        </View>
        <ChipRow>
          {chips.map((chip) => (
            <FilterChip key={chip.label} {...chip} />
          ))}
          <FilterChip
            icon={ArrowDownWideNarrow}
            label={t('filters.sort')}
            options={Object.keys(opportunityList.sorts).map((value) => ({
              value,
              label: t(`sorts.${value}`),
            }))}
            value={sort}
            onChange={setSort}
          />
        </ChipRow>
      </Column>
      <OpportunityList
        list={list}
        header={isListComplete && <ListTotals opportunities={list.records} />}
        scrollResetKey={JSON.stringify(listFilters)}
        emptyVariant="list"
        filterLabels={[filters.q, ...listActiveFilterLabels(chips)].filter(Boolean)}
        onClearFilters={() => setFilters({})}
      />
    </Screen>
  );
}
