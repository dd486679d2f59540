import Inbox from 'lucide-react-native/icons/inbox';
import Magnet from 'lucide-react-native/icons/magnet';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanOpenScreen } from '../../../core/featureRegistry';
import { FilterBar } from '../../../core/lists/filters/FilterBar';
import { haveSameFilters } from '../../../core/lists/filters/listFilters';
import { useListFilters } from '../../../core/lists/filters/useListFilters';
import { useListControls } from '../../../core/lists/useListControls';
import * as ROUTES from '../../../core/routes';
import { RecordList } from '../../../design-system';
import { useCachedRecords, useRecordList } from '../../../sync/useRecordList';
import { ListScreen } from '../../lists/components/ListScreen';
import { formatListCount } from '../../lists/listPresentation';
import { LeadRow } from '../components/LeadRow';
import { LeadsEmptyState } from '../components/LeadsEmptyState';
import { useUnassignedLeadCount } from '../hooks';
import { OPEN_LEAD_FILTERS, UNASSIGNED_QUEUE_FILTERS } from '../leadFilters';
import { LEAD_LIST_DECLARATION } from '../leadListDeclaration';
import { useLeadActions } from '../useLeadActions';
import { useLeadFilterFields } from '../useLeadFilterFields';

/** Route parameter: `filters`, as for `GET /leads`. Without it, the list has the open leads. */
export function LeadsScreen({ navigation, route }) {
  const { t } = useTranslation('leads');
  const canOpenScreen = useCanOpenScreen();
  const filterState = useListFilters(LEAD_LIST_DECLARATION, route.params?.filters);
  const controls = useListControls(filterState, { fields: useLeadFilterFields(filterState) });
  const { query, selection, replaceFilters } = controls;
  const list = useRecordList('leads', query);
  const leadActions = useLeadActions();
  const unassignedCount = useUnassignedLeadCount();
  const hasLeads = useCachedRecords('leads').length > 0;

  const openLead = useCallback(
    (lead) => navigation.navigate(ROUTES.LEAD_DETAIL, { id: lead.id }),
    [navigation],
  );

  const addAction = {
    label: t('add'),
    icon: Plus,
    onPress: () => navigation.navigate(ROUTES.LEAD_FORM),
  };
  const captureAction = canOpenScreen(ROUTES.CAPTURE_SOURCES) && {
    label: t('setUpCapture'),
    onPress: () => navigation.navigate(ROUTES.CAPTURE_SOURCES),
  };
  const menuActions = [
    canOpenScreen(ROUTES.IMPORT) && {
      label: t('import'),
      icon: Upload,
      onPress: () => navigation.navigate(ROUTES.IMPORT, { entity: 'leads' }),
    },
    leadActions.canAssign && {
      label: t('views.unassignedQueue'),
      icon: Inbox,
      onPress: () => replaceFilters(UNASSIGNED_QUEUE_FILTERS),
    },
    captureAction && { ...captureAction, icon: Magnet },
  ];

  const isNarrowed = ![{}, OPEN_LEAD_FILTERS].some((filters) =>
    haveSameFilters('leads', filters, query),
  );
  const isFirstUse = !hasLeads && !isNarrowed && !list.isLoading;
  const summaryParts = [
    formatListCount('leads', list),
    !isNarrowed && unassignedCount > 0 && t('unassignedCount', { count: unassignedCount }),
  ];

  return (
    <ListScreen
      controls={controls}
      title={t('title')}
      subtitle={summaryParts.filter(Boolean).join(' · ') || undefined}
      addAction={addAction}
      menuActions={menuActions}
    >
      {!isFirstUse && <FilterBar controls={controls} />}
      <RecordList
        list={list}
        scrollResetKey={JSON.stringify(query)}
        emptyState={
          <LeadsEmptyState
            controls={controls}
            isFirstUse={isFirstUse}
            addAction={!hasLeads && addAction}
            captureAction={captureAction}
          />
        }
        renderItem={({ item }) => (
          <LeadRow
            lead={item}
            leadActions={leadActions}
            onOpen={openLead}
            {...selection.getRowProps(item)}
          />
        )}
      />
    </ListScreen>
  );
}
