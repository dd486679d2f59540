import { useProfile } from '../../api/sessionHooks';
import { useRecordList } from '../../sync/useRecordList';
import { isPermitted, useFeatureEntries } from '../featureRegistry';

/** A hook cannot run in a loop, so each record type has a component that passes its section on. */
function SectionCollector({ recordTypes, previousSections, ...searchProps }) {
  const { searchText, renderSections } = searchProps;
  const [recordType, ...otherTypes] = recordTypes;
  const list = useRecordList(recordType.entity, { q: searchText, sort: recordType.search.sort });
  const sections = [...previousSections, { recordType, list }];

  if (otherTypes.length === 0) {
    return renderSections(sections);
  }
  return <SectionCollector recordTypes={otherTypes} previousSections={sections} {...searchProps} />;
}

/**
 * Calls `renderSections` with a `{ recordType, list }` for each searchable record type that the
 * member may read. Blank `searchText` matches every record.
 * @param {{ searchText: string, parentTypes?: string[], renderSections: Function }} props
 */
export function SearchSections({ parentTypes, ...searchProps }) {
  const profile = useProfile();
  const recordTypes = useFeatureEntries('recordTypes')
    .filter(({ search }) => search && isPermitted(profile, search))
    .filter(({ parentType }) => !parentTypes || parentTypes.includes(parentType))
    .sort((first, second) => first.search.order - second.search.order);

  if (recordTypes.length === 0) {
    return searchProps.renderSections([]);
  }
  return <SectionCollector recordTypes={recordTypes} previousSections={[]} {...searchProps} />;
}
