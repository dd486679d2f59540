import { useProfile } from '../../api/sessionHooks';
import { useRecordList } from '../../sync/useRecordList';
import { useFeatureEntries } from '../featureRegistry';

/**
 * Returns a `{ recordType, list }` for each searchable entity that the member may read. Blank
 * `searchText` matches every record.
 */
export function useSearchSections(searchText) {
  const { permissions } = useProfile();
  const recordTypes = useFeatureEntries('recordTypes');

  const listsByEntity = {
    companies: useRecordList('companies', { q: searchText, sort: 'name' }),
    contacts: useRecordList('contacts', { q: searchText, sort: 'name' }),
    leads: useRecordList('leads', { q: searchText }),
    opportunities: useRecordList('opportunities', { q: searchText }),
    tickets: useRecordList('tickets', { q: searchText }),
  };

  return Object.entries(listsByEntity)
    .filter(([entity]) => permissions.includes(`${entity}.read`))
    .flatMap(([entity, list]) =>
      recordTypes
        .filter((recordType) => recordType.entity === entity)
        .map((recordType) => ({ recordType, list })),
    );
}
