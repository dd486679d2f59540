import {
  compareAscendingBy,
  compareDescendingBy,
  compareNewestFirst,
} from '../../utils/comparators';
import { createRecordSearch } from '../../utils/search';

const compareByIdDescending = compareDescendingBy('id');

export const COMPARATOR_BY_SORT = {
  amount: (first, second) => second.amount - first.amount || compareByIdDescending(first, second),
  closeDate: compareAscendingBy('closeDate'),
  latestCloseDate: compareDescendingBy('closeDate'),
  newest: compareNewestFirst,
};

export const buildOpportunityMatcher = createRecordSearch([
  'title',
  'contactName',
  'contactCompany',
]);

/**
 * Selects as `GET /opportunities` does. `status` is comma-separated, and `ownerId` can be "none".
 */
export function buildOpportunityFilter({
  status,
  ownerId,
  stageId,
  contactId,
  closeFrom,
  closeTo,
  lostReason,
}) {
  const statuses = status?.split(',');

  return (opportunity) =>
    (!statuses || statuses.includes(opportunity.status)) &&
    (!ownerId || (opportunity.ownerId ?? 'none') === ownerId) &&
    (!stageId || opportunity.stageId === stageId) &&
    (!contactId || opportunity.contactId === contactId) &&
    (!closeFrom || opportunity.closeDate >= closeFrom) &&
    (!closeTo || opportunity.closeDate <= closeTo) &&
    (!lostReason || opportunity.lostReason?.toLowerCase() === lostReason.toLowerCase());
}
