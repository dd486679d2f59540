import Plus from 'lucide-react-native/icons/plus';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanOpenScreen } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import {
  EmptyState,
  FloatingButton,
  NoMatchesState,
  RecordList,
  Screen,
} from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { LeadFilterBar } from '../components/LeadFilterBar';
import { LeadRow } from '../components/LeadRow';
import { SelectionActions } from '../components/SelectionActions';
import { haveSameConditions, UNASSIGNED_QUEUE_FILTERS } from '../leadFilters';
import { useLeadActions } from '../useLeadActions';
import { useLeadFilters } from '../useLeadFilters';
import { useLeadListHeader } from '../useLeadListHeader';
import { useLeadSelection } from '../useLeadSelection';

function LeadsEmptyState({ navigation, filterState: { filters, activeFilters, clearFilters } }) {
  const { t } = useTranslation('leads');
  const canOpenScreen = useCanOpenScreen();

  if (haveSameConditions(filters, UNASSIGNED_QUEUE_FILTERS)) {
    return (
      <EmptyState
        icon={UserCheck}
        tone="success"
        title={t('empty.queueTitle')}
        message={t('empty.queueMessage')}
        secondaryAction={{ label: t('empty.showAll'), onPress: clearFilters }}
      />
    );
  }
  if (activeFilters.length > 0) {
    const filterLabels = activeFilters.map((filter) => filter.label);
    return <NoMatchesState filterLabels={filterLabels} onClear={clearFilters} />;
  }
  return (
    <EmptyState
      icon={UserPlus}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('add'), icon: Plus, onPress: () => navigation.navigate(ROUTES.LEAD_FORM) }}
      secondaryAction={
        canOpenScreen(ROUTES.CAPTURE_SOURCES) && {
          label: t('setUpCapture'),
          onPress: () => navigation.navigate(ROUTES.CAPTURE_SOURCES),
        }
      }
    />
  );
}

export function LeadsScreen({ navigation, route }) {
  const { t } = useTranslation('leads');
  const filterState = useLeadFilters(route.params?.filters);
  const list = useRecordList('leads', filterState.filters);
  const selection = useLeadSelection(list.records);
  const leadActions = useLeadActions();
  const headerProps = useLeadListHeader(list, filterState, selection);

  const openLead = useCallback(
    (lead) => navigation.navigate(ROUTES.LEAD_DETAIL, { id: lead.id }),
    [navigation],
  );

  const { isSelecting } = selection;
  const hasLeads = list.records.length > 0;
  const showsFilterBar = hasLeads || list.isLoading || filterState.activeFilters.length > 0;

  return (
    <Screen
      {...headerProps}
      footer={isSelecting && <SelectionActions selection={selection} leadActions={leadActions} />}
    >
      {showsFilterBar && <LeadFilterBar filterState={filterState} />}
      <RecordList
        list={list}
        scrollResetKey={JSON.stringify(filterState.filters)}
        emptyState={<LeadsEmptyState navigation={navigation} filterState={filterState} />}
        renderItem={({ item }) => (
          <LeadRow
            lead={item}
            leadActions={leadActions}
            isSelecting={isSelecting}
            isSelected={selection.isSelected(item)}
            onOpen={openLead}
            onToggle={selection.toggleLead}
          />
        )}
      />
      {hasLeads && !isSelecting && (
        <FloatingButton label={t('add')} onPress={() => navigation.navigate(ROUTES.LEAD_FORM)} />
      )}
    </Screen>
  );
}
