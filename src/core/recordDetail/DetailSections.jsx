import { useDetailEntries } from './hooks';

/** The manifests' `detailSections` for one record, for use inside a ScrollContent. */
export function DetailSections({ parentType, record }) {
  return useDetailEntries('detailSections', parentType, record).map(
    ({ key, component: Section }) => <Section key={key} parentType={parentType} record={record} />,
  );
}
