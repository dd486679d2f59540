import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import CloseIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Chip,
  ChipRow,
  FilterChip,
  layoutStyles,
  Screen,
  SearchField,
  TabPager,
  useMenuAction,
} from '../../../design-system';
import { useExportAction } from '../../dataTransfer/hooks';
import { TicketPage } from '../components/TicketPage';
import { useTicketCounts } from '../hooks';
import {
  buildAllStatusesTab,
  formatCountSummary,
  formatStatusCount,
  listStatusTabs,
} from '../ticketTabs';
import { useTicketFilterChips } from '../useTicketFilterChips';

/** Route parameter: `filters`, as for `GET /tickets`. A link and a search add an "All" tab. */
export function TicketsScreen({ route }) {
  const { t } = useTranslation('tickets');
  const isLinked = Boolean(route.params?.filters);
  const { status: linkedStatus, ...linkedFilters } = route.params?.filters ?? {};
  const [listTabKey, setListTabKey] = useState(linkedStatus);
  const [searchTabKey, setSearchTabKey] = useState();
  const [chipFilters, setChipFilters] = useState(linkedFilters);
  const [areFiltersVisible, setAreFiltersVisible] = useState(isLinked);
  const [isSearching, setIsSearching] = useState(false);
  const [searchText, setSearchText] = useState('');

  const filters = { ...chipFilters, q: searchText.trim() || undefined };
  const counts = useTicketCounts(filters);
  const { toggles, choices, activeLabels } = useTicketFilterChips(chipFilters, setChipFilters);
  const statusTabs = listStatusTabs(counts);
  const tabs = isLinked || isSearching ? [buildAllStatusesTab(counts), ...statusTabs] : statusTabs;
  const selectedKey = isSearching ? searchTabKey : listTabKey;
  const selectedTab = tabs.find(({ key }) => key === selectedKey) ?? tabs[0];
  // A linked list has a back button, which leaves room for only one count.
  const formatSubtitle = isLinked ? formatStatusCount : formatCountSummary;
  const exportAction = useExportAction('tickets', filters);
  const menuAction = useMenuAction(t('title'), [exportAction], { subtitle: t('list.exportScope') });

  function toggleSearch() {
    setIsSearching(!isSearching);
    setSearchTabKey(undefined);
    setSearchText('');
  }

  function clearFilters() {
    setChipFilters({});
    setSearchText('');
  }

  const actions = [
    {
      icon: isSearching ? CloseIcon : Search,
      label: t(isSearching ? 'list.closeSearch' : 'list.search'),
      onPress: toggleSearch,
    },
    {
      icon: SlidersHorizontal,
      label: t('list.filter'),
      color: areFiltersVisible ? 'primary' : 'textPrimary',
      badgeCount: activeLabels.length,
      'aria-expanded': areFiltersVisible,
      onPress: () => setAreFiltersVisible(!areFiltersVisible),
    },
    menuAction,
  ];

  return (
    <Screen title={t('title')} subtitle={counts && formatSubtitle(counts)} actions={actions}>
      {isSearching && (
        <View style={layoutStyles.screenPadding}>
          <SearchField
            autoFocus
            placeholder={t('list.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      {areFiltersVisible && (
        <ChipRow>
          {toggles.map((toggle) => (
            <Chip key={toggle.label} role="checkbox" aria-checked={toggle.isSelected} {...toggle} />
          ))}
          {choices.map((choice) => (
            <FilterChip key={choice.label} {...choice} />
          ))}
        </ChipRow>
      )}
      <TabPager
        tabs={tabs}
        selectedKey={selectedTab.key}
        onSelect={isSearching ? setSearchTabKey : setListTabKey}
        renderPage={(tab) => (
          <TicketPage
            tab={tab}
            filters={filters}
            filterLabels={[filters.q, ...activeLabels].filter(Boolean)}
            onClearFilters={clearFilters}
          />
        )}
      />
    </Screen>
  );
}
