import { useCompanySummary } from '../../../core/companies/hooks';
import { TimelineList } from '../../../core/timeline/TimelineList';
import { compareLatestFirst } from '../../../lists/activityLists';
import { useRecordList } from '../../../sync/useRecordList';
import { buildCreationActivities } from '../../contacts/contactTimeline';

/** One timeline for a company and its people, opportunities and tickets. */
export function CompanyTimeline({ company }) {
  const query = { companyId: company.id };
  const list = useRecordList('activities', query);
  const { support } = useCompanySummary(company);

  const creationActivities = buildCreationActivities({
    opportunity: useRecordList('opportunities', query).records,
    ticket: [...useRecordList('tickets', query).records, ...(support?.tickets ?? [])],
  });
  const records = [...list.records, ...creationActivities].sort(compareLatestFirst);

  return <TimelineList list={{ ...list, records }} parentId={company.id} />;
}
