import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import CloseIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import {
  SelectionToolbar,
  usePermittedBulkActions,
} from '../../../core/lists/selection/SelectionToolbar';
import { MAX_OUTBOX_SELECTION_COUNT } from '../../../core/lists/selection/useSelection';
import * as ROUTES from '../../../core/routes';
import { Screen, useMenuAction } from '../../../design-system';
import { toServerFilters } from '../../../lists/listQuery';
import { useCachedRecords } from '../../../sync/useRecordList';
import { useExportAction } from '../../dataTransfer/hooks';

function useListMenu(
  { declaration, query, selection, viewName },
  { title, tabLabel, menuActions },
) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const { entity } = declaration;
  const recordCount = useCachedRecords(entity).length;
  const canSelect = usePermittedBulkActions(declaration).length > 0;
  const exportAction = useExportAction(entity, toServerFilters(entity, query));

  const actions = [
    canSelect &&
      recordCount > 0 && {
        label: t(`${entity}:recordType.list.select`),
        icon: ListChecks,
        onPress: selection.startSelection,
      },
    exportAction,
    ...menuActions,
    // A shorter list never needs a job.
    canSelect &&
      recordCount > MAX_OUTBOX_SELECTION_COUNT && {
        label: t('jobs.title'),
        icon: Layers,
        onPress: () => navigation.navigate(ROUTES.BULK_JOBS),
      },
  ];
  const subtitle = tabLabel && exportAction ? t('exportScope', { tabLabel }) : undefined;
  return useMenuAction(viewName ?? title, actions, { subtitle });
}

/**
 * The frame of a record list: its saved views, selection, bulk actions and export.
 * @param {object} props
 * @param {object} props.controls The result of useListControls.
 * @param {object[]} [props.actions] Header actions, in place of the one that opens saved views.
 * @param {object | false} [props.addAction] Shown once the entity has a record.
 * @param {object} [props.selectionAction] A header action that stays during a selection.
 * @param {(object | false)[]} [props.menuActions]
 * @param {string} [props.tabLabel] Names the selected tab, whose rows an export has.
 */
export function ListScreen({
  controls,
  title,
  subtitle,
  actions,
  addAction,
  selectionAction,
  menuActions = [],
  tabLabel,
  children,
}) {
  const { t } = useTranslation('lists');
  const { declaration, selection, viewName, openViews } = controls;
  const menuAction = useListMenu(controls, { title, tabLabel, menuActions });
  const hasRecords = useCachedRecords(declaration.entity).length > 0;
  const viewsAction = { icon: Bookmark, label: t('views.title'), onPress: openViews };

  const listProps = {
    title: viewName ?? title,
    subtitle,
    actions: [...(actions ?? [viewsAction]), menuAction],
    addAction: hasRecords && addAction,
  };
  const selectionProps = {
    title: t('selection.count', { count: selection.count }),
    subtitle: selection.isSelectingAll ? t('selection.selectingAll') : subtitle,
    actions: [
      selectionAction,
      {
        icon: CheckCheck,
        label: t('selection.selectAll'),
        disabled: selection.isSelectingAll,
        onPress: selection.selectAll,
      },
      { icon: CloseIcon, label: t('selection.end'), onPress: selection.endSelection },
    ],
    footer: <SelectionToolbar declaration={declaration} selection={selection} />,
  };

  return <Screen {...(selection.isSelecting ? selectionProps : listProps)}>{children}</Screen>;
}
