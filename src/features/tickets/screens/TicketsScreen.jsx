import Ban from 'lucide-react-native/icons/ban';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import CloseIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { ListSearchField } from '../../../core/lists/filters/FilterBar';
import { useListFilters } from '../../../core/lists/filters/useListFilters';
import { useListControls } from '../../../core/lists/useListControls';
import { useCollapsibleFilters } from '../../../core/lists/useCollapsibleFilters';
import * as ROUTES from '../../../core/routes';
import { TabPager } from '../../../design-system';
import { ListScreen } from '../../lists/components/ListScreen';
import { AwayNotice } from '../components/AwayNotice';
import { TicketPage } from '../components/TicketPage';
import { useTicketCounts } from '../hooks';
import { TICKET_LIST_DECLARATION } from '../ticketListDeclaration';
import {
  buildAllStatusesTab,
  buildTabFilters,
  formatCountSummary,
  formatStatusCount,
  listStatusTabs,
} from '../ticketTabs';
import { useAvailability } from '../useAvailability';
import { useTicketFilterFields } from '../useTicketFilterFields';

/** A `status` selects a tab, and is no filter of the other tabs. */
function splitStatus({ status, ...filters } = {}) {
  return { tabKey: status?.toString(), filters };
}

/** Route parameter: `filters`, as for `GET /tickets`. A link and a search add an "All" tab. */
export function TicketsScreen({ navigation, route }) {
  const { t } = useTranslation('tickets');
  const isLinked = Boolean(route.params?.filters);
  const [link] = useState(() => splitStatus(route.params?.filters));
  const [listTabKey, setListTabKey] = useState(link.tabKey);
  const [searchTabKey, setSearchTabKey] = useState();
  const [isSearching, setIsSearching] = useState(Boolean(link.filters.q));
  const filterState = useListFilters(TICKET_LIST_DECLARATION, link.filters);

  const counts = useTicketCounts(filterState.filters);
  const statusTabs = listStatusTabs(counts);
  const tabs = isLinked || isSearching ? [buildAllStatusesTab(counts), ...statusTabs] : statusTabs;
  const selectedKey = isSearching ? searchTabKey : listTabKey;
  const selectedTab = tabs.find(({ key }) => key === selectedKey) ?? tabs[0];
  // A linked list has a back button, which leaves room for only one count.
  const formatSubtitle = isLinked ? formatStatusCount : formatCountSummary;

  function applyView(viewFilters) {
    const { tabKey = listTabKey, filters } = splitStatus(viewFilters);
    setListTabKey(tabKey);
    setIsSearching(Boolean(filters.q));
    filterState.replaceFilters(filters);
  }

  const controls = useListControls(filterState, {
    fields: useTicketFilterFields(filterState),
    tabFilters: buildTabFilters(selectedTab, filterState.filters),
    applyView,
  });
  const { filterAction, filterChips } = useCollapsibleFilters(controls, {
    label: t('list.filter'),
    isInitiallyVisible: isLinked,
  });

  const searchAction = {
    icon: isSearching ? CloseIcon : Search,
    label: t(isSearching ? 'list.closeSearch' : 'list.search'),
    onPress() {
      setIsSearching(!isSearching);
      setSearchTabKey(undefined);
      controls.updateFilters({ q: undefined });
    },
  };

  const { isAway, setIsAway } = useAvailability();
  const canEdit = usePermission('tickets.edit');
  const addAction = canEdit && {
    icon: Plus,
    label: t('add'),
    onPress: () =>
      navigation.navigate(ROUTES.TICKET_FORM, { contactId: controls.filters.contactId }),
  };
  const menuActions = [
    canEdit &&
      !isAway && {
        icon: Moon,
        label: t('away.start'),
        description: t('away.description'),
        onPress: () => setIsAway(true),
      },
    { icon: Ban, label: t('spam.title'), onPress: () => navigation.navigate(ROUTES.SPAM) },
  ];

  return (
    <ListScreen
      controls={controls}
      title={t('title')}
      subtitle={counts && formatSubtitle(counts)}
      actions={[searchAction, filterAction]}
      addAction={addAction}
      selectionAction={searchAction}
      menuActions={menuActions}
      tabLabel={selectedTab.label}
    >
      {canEdit && isAway && <AwayNotice onReturn={() => setIsAway(false)} />}
      {isSearching && <ListSearchField controls={controls} autoFocus={!controls.filters.q} />}
      {filterChips}
      <TabPager
        tabs={tabs}
        selectedKey={selectedTab.key}
        onSelect={isSearching ? setSearchTabKey : setListTabKey}
        renderPage={(tab) => <TicketPage tab={tab} controls={controls} addAction={addAction} />}
      />
    </ListScreen>
  );
}
