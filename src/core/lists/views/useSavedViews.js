import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { useCachedList } from '../../../sync/useRecordList';
import { isPermitted } from '../../featureRegistry';
import { haveSameFilters } from '../filters/listFilters';

/**
 * Lists the built-in views, then the saved ones. `activeView` is the one that `filters` equal.
 * @param {import('../filters/listFilters').ListDeclaration} declaration
 */
export function useSavedViews({ entity, builtInViews = [], defaultFilters }, filters) {
  const { t } = useTranslation('lists');
  const profile = useProfile();
  const savedViews = useCachedList('saved-views', { entity, sort: 'name' });

  const views = [
    {
      id: 'all',
      name: t(`${entity}:recordType.list.allView`),
      filters: {},
      isBuiltIn: true,
      isDefault: true,
    },
    ...builtInViews
      .filter((view) => isPermitted(profile, view))
      .map((view) => ({
        id: view.labelKey,
        name: t(view.labelKey),
        filters: view.filters,
        isBuiltIn: true,
        isDefault: view.filters === defaultFilters,
      })),
    ...savedViews,
  ];
  const matchingViews = views.filter((view) => haveSameFilters(entity, view.filters, filters));
  const sortedView = matchingViews.find((view) => view.filters.sort === filters.sort);
  return { views, activeView: sortedView ?? matchingViews[0] };
}
