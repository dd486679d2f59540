import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../design-system';
import { useConditionFields } from './filters/fieldHooks';
import { buildLinkField, listActiveChips } from './filters/filterFields';
import { useSelection } from './selection/useSelection';
import { SavedViewList } from './views/SavedViewList';
import { useSavedViewActions } from './views/useSavedViewActions';
import { useSavedViews } from './views/useSavedViews';

/**
 * Joins a list's filters, saved views and selection, for ListScreen and the filter bar.
 * @param {object} filterState The result of useListFilters.
 * @param {object} options
 * @param {(import('./filters/filterFields').FilterField | false)[]} options.fields Tags and custom
 *   fields are added to them.
 * @param {object} [options.tabFilters] What the selected tab adds to the filters.
 * @param {(filters: object) => void} [options.applyView] By default it replaces the filters.
 */
export function useListControls(filterState, options) {
  const { t } = useTranslation('lists');
  const { showSheet } = useDialogs();
  const { declaration, filters, replaceFilters } = filterState;
  const { tabFilters, applyView = replaceFilters } = options;

  const ownFields = [
    ...options.fields.filter(Boolean),
    buildLinkField({
      name: 'importId',
      label: t('filters.import'),
      formatValue: () => t('filters.oneImport'),
    }),
  ];
  const fields = [...ownFields, ...useConditionFields(declaration.entity)];
  const activeChips = listActiveChips(fields, filters);
  const query = { ...filters, ...tabFilters };
  const { activeView } = useSavedViews(declaration, filters);
  const viewActions = useSavedViewActions(declaration.entity, filters);

  return {
    ...filterState,
    ownFields,
    fields,
    activeChips,
    filterLabels: [filters.q, ...activeChips.map(({ label }) => label)].filter(Boolean),
    /** Selects exactly the rows on screen, and so what an export and "Select all" take. */
    query,
    selection: useSelection(declaration.entity, query),
    viewName: activeView?.isDefault ? undefined : activeView?.name,
    openViews: () =>
      showSheet(SavedViewList, {
        title: t('views.title'),
        declaration,
        filters,
        viewActions,
        onApply: applyView,
      }),
  };
}
