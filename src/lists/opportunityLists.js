import {
  compareAscendingBy,
  compareByOrder,
  compareDescendingBy,
  compareNewestFirst,
} from '../utils/comparators';
import { listSourceLeadIds } from './activityLists';
import { buildConditionsMatcher } from './conditions';
import { createSearchWithContact } from './contactLists';
import { getCustomFieldText } from './customFieldText';
import {
  buildAnyOfFilter,
  buildBoundFilter,
  buildEqualityFilters,
  buildMemberFilter,
  isAtLeast,
  isAtMost,
} from './filters';

const compareByIdDescending = compareDescendingBy('id');

export const opportunityList = {
  filters: {
    ...buildEqualityFilters('stageId', 'contactId', 'companyId', 'importId'),
    pipelineId(pipelineId, { recordsByEntity }) {
      const stageIds = recordsByEntity.stages
        .filter((stage) => stage.pipelineId === pipelineId)
        .map((stage) => stage.id);
      return (opportunity) => stageIds.includes(opportunity.stageId);
    },
    leadId: (leadId) => (opportunity) => listSourceLeadIds(opportunity).includes(leadId),
    involvedContactId: (contactId) => (opportunity) =>
      [opportunity, ...(opportunity.participants ?? [])].some(
        (entry) => entry.contactId === contactId,
      ),
    conditions: buildConditionsMatcher,
    q: createSearchWithContact(['title', getCustomFieldText]),
    status: buildAnyOfFilter('status'),
    ownerId: buildMemberFilter('ownerId'),
    closeFrom: buildBoundFilter('closeDate', isAtLeast),
    closeTo: buildBoundFilter('closeDate', isAtMost),
    lostReason: (reason) => (opportunity) =>
      opportunity.lostReason?.toLowerCase() === reason.toLowerCase(),
  },
  relatedEntitiesByFilter: { q: ['contacts'], pipelineId: ['stages'] },
  sorts: {
    amount: (first, second) => second.amount - first.amount || compareByIdDescending(first, second),
    closeDate: compareAscendingBy('closeDate'),
    latestCloseDate: compareDescendingBy('closeDate'),
    newest: compareNewestFirst,
  },
};

export const pipelineList = { getDefaultComparator: () => compareByOrder };

export const stageList = {
  filters: buildEqualityFilters('pipelineId'),
  getDefaultComparator: () => compareByOrder,
};

export const stageChangeList = { filters: buildEqualityFilters('opportunityId') };

export const targetList = { filters: buildEqualityFilters('memberId', 'month') };
