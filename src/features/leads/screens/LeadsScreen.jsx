import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ChipRow,
  Column,
  EmptyState,
  FilterChip,
  FloatingButton,
  layoutStyles,
  NoMatchesState,
  RecordList,
  Screen,
  SearchField,
} from '../../../design-system';
import { LeadRow } from '../components/LeadRow';
import { useLeadList } from '../hooks';
import { listLeadSourceOptions, listLeadStatusOptions } from '../leadPresentation';

const NO_FILTERS = { searchText: '' };

export function LeadsScreen({ navigation, route }) {
  const { t } = useTranslation('leads');
  const [filters, setFilters] = useState({ ...NO_FILTERS, ...route.params?.filters });
  const list = useLeadList(filters);

  const { searchText, status, source } = filters;
  const filterLabels = [
    searchText,
    status && t(`statuses.${status}`),
    source && t(`sources.${source}`),
  ].filter(Boolean);

  const updateFilters = (changes) => setFilters({ ...filters, ...changes });
  const addLead = () => navigation.navigate('LeadForm');
  const openLead = useCallback(
    (lead) => navigation.navigate('LeadForm', { id: lead.id }),
    [navigation],
  );

  const emptyState =
    filterLabels.length > 0 ? (
      <NoMatchesState filterLabels={filterLabels} onClear={() => setFilters(NO_FILTERS)} />
    ) : (
      <EmptyState
        icon={UserPlus}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('add'), icon: Plus, onPress: addLead }}
      />
    );

  return (
    <Screen title={t('title')} subtitle={t('count', { count: list.total ?? list.records.length })}>
      <Column gap="xs">
        <View style={layoutStyles.screenPadding}>
          <SearchField
            placeholder={t('searchPlaceholder')}
            value={searchText}
            onChangeText={(text) => updateFilters({ searchText: text })}
          />
        </View>
        <ChipRow>
          <FilterChip
            label={t('fields.status')}
            anyLabel={t('anyStatus')}
            options={listLeadStatusOptions()}
            value={status}
            onChange={(value) => updateFilters({ status: value })}
          />
          <FilterChip
            label={t('fields.source')}
            anyLabel={t('anySource')}
            options={listLeadSourceOptions()}
            value={source}
            onChange={(value) => updateFilters({ source: value })}
          />
        </ChipRow>
      </Column>
      <RecordList
        list={list}
        emptyState={emptyState}
        renderItem={({ item }) => <LeadRow lead={item} onOpen={openLead} />}
      />
      {list.records.length > 0 && <FloatingButton label={t('add')} onPress={addLead} />}
    </Screen>
  );
}
