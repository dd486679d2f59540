import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Magnet from 'lucide-react-native/icons/magnet';
import Upload from 'lucide-react-native/icons/upload';
import CloseIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../api/sessionHooks';
import { useCanOpenScreen } from '../../core/featureRegistry';
import * as ROUTES from '../../core/routes';
import { useDialogs } from '../../design-system';
import { toServerFilters } from '../../lists/listQuery';
import { useExportAction } from '../dataTransfer/hooks';
import { SavedViewList } from './components/SavedViewList';
import { useUnassignedLeadCount } from './hooks';
import { UNASSIGNED_QUEUE_FILTERS } from './leadFilters';
import { useSavedViewActions, useSavedViews } from './useSavedViews';

function useListSummary(list, hasFilters) {
  const { t } = useTranslation('leads');
  const unassignedCount = useUnassignedLeadCount();

  if (list.isLoading) {
    return t('states.loading');
  }
  if (list.error && list.records.length === 0) {
    return undefined;
  }
  const countText =
    list.total === undefined
      ? t('minimumCount', { count: list.records.length })
      : t('count', { count: list.total });
  return unassignedCount > 0 && !hasFilters
    ? `${countText} · ${t('unassignedCount', { count: unassignedCount })}`
    : countText;
}

function useMenuActions(list, { filters, replaceFilters }, selection) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();
  const canAssign = usePermission('leads.assign');
  const exportAction = useExportAction('leads', toServerFilters('leads', filters));
  const hasLeads = list.records.length > 0;

  return [
    hasLeads && {
      label: t('selection.start'),
      icon: ListChecks,
      onPress: selection.startSelection,
    },
    canAssign && {
      label: t('views.unassignedQueue'),
      icon: Inbox,
      onPress: () => replaceFilters(UNASSIGNED_QUEUE_FILTERS),
    },
    canOpenScreen(ROUTES.IMPORT) && {
      label: t('import'),
      icon: Upload,
      onPress: () => navigation.navigate(ROUTES.IMPORT, { entity: 'leads' }),
    },
    hasLeads && exportAction,
    canOpenScreen(ROUTES.CAPTURE_SOURCES) && {
      label: t('setUpCapture'),
      icon: Magnet,
      onPress: () => navigation.navigate(ROUTES.CAPTURE_SOURCES),
    },
  ];
}

/** Returns the Screen props `title`, `subtitle` and `actions` of the lead list. */
export function useLeadListHeader(list, filterState, selection) {
  const { t } = useTranslation('leads');
  const { showActions, showSheet } = useDialogs();
  const { filters, activeFilters, replaceFilters } = filterState;
  const { activeView } = useSavedViews(filters);
  const viewActions = useSavedViewActions();
  const menuActions = useMenuActions(list, filterState, selection);
  const subtitle = useListSummary(list, activeFilters.length > 0);

  if (selection.isSelecting) {
    return {
      title: t('selection.count', { count: selection.selectedLeads.length }),
      subtitle,
      actions: [
        { icon: CheckCheck, label: t('selection.selectAll'), onPress: selection.selectAllLeads },
        { icon: CloseIcon, label: t('selection.end'), onPress: selection.endSelection },
      ],
    };
  }

  const openViews = () =>
    showSheet(SavedViewList, {
      title: t('views.title'),
      filters,
      viewActions,
      onApply: replaceFilters,
    });
  const openMenu = () => showActions({ title: t('title'), actions: menuActions });

  return {
    title: activeView?.name ?? t('title'),
    subtitle,
    actions: [
      { icon: Bookmark, label: t('views.title'), onPress: openViews },
      { icon: Ellipsis, label: t('actions.moreActions'), onPress: openMenu },
    ],
  };
}
