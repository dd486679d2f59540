import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import {
  Button,
  ChipRow,
  Column,
  EmptyState,
  FilterChip,
  layoutStyles,
  NoMatchesState,
  RecordList,
  Screen,
  SearchField,
} from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useIsOffline } from '../../../sync/syncHooks';
import { TrashRow } from '../components/TrashRow';
import { useBulkRestore, useTrashList } from '../hooks';
import { useTrashFilters } from '../useTrashFilters';

function TrashFilters({ filters: { searchText, setSearchText, chips } }) {
  const { t } = useTranslation('trash');

  return (
    <Column gap="xs">
      <View style={layoutStyles.screenPadding}>
        <SearchField
          placeholder={t('searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <ChipRow>
        {chips.map((chipProps) => (
          <FilterChip key={chipProps.label} {...chipProps} />
        ))}
      </ChipRow>
    </Column>
  );
}

export function TrashScreen() {
  const { t } = useTranslation('trash');
  const seesOtherDeletions = usePermission('trash.readSales');
  const isOffline = useIsOffline();
  const filters = useTrashFilters();
  const list = useTrashList(filters.query);
  const [restoreAll] = useBulkRestore(filters.query, list);
  const isFiltered = filters.filterLabels.length > 0;

  const emptyState = isFiltered ? (
    <NoMatchesState filterLabels={filters.filterLabels} onClear={filters.clearFilters} />
  ) : (
    <EmptyState
      icon={Trash}
      title={t('emptyTitle')}
      message={t(seesOtherDeletions ? 'emptyMessage' : 'emptyOwnMessage')}
    />
  );
  const footer = list.total > 1 && (
    <Button
      variant="tonal"
      label={t('restoreAll.action', { count: list.total })}
      disabled={isOffline}
      onPress={restoreAll}
    />
  );

  return (
    <Screen title={t('title')} subtitle={t('retention')} footer={footer}>
      {(isFiltered || list.isLoading || list.total > 0) && <TrashFilters filters={filters} />}
      <RecordList
        list={list}
        header={isOffline && <OfflineNotice />}
        emptyState={emptyState}
        // The key keeps a recycled row from showing another entry's progress.
        renderItem={({ item }) => (
          <TrashRow key={item.id} entry={item} refreshList={list.refresh} />
        )}
      />
    </Screen>
  );
}
