import { groupBy, keyBy } from 'es-toolkit';
import { isParentVisible } from '../access/visibility.js';
import { addParentNames } from './activityList.js';
import { listActivityOwners } from './sourceLeads.js';

/** Only a lead has successors, so any other activity has no owner but `parentOwnerId`. */
async function loadLeadActivityOwners(context, activities) {
  const ids = activities.filter(({ parentType }) => parentType === 'lead').map(({ id }) => id);
  const owners = ids.length > 0 ? await listActivityOwners(context, ids) : [];
  return groupBy(owners, ({ id }) => id);
}

export async function createActivityReader(systemContext, activities) {
  const activitiesById = keyBy(await addParentNames(systemContext, activities), ({ id }) => id);
  const ownersById = await loadLeadActivityOwners(systemContext, activities);

  return function readActivity(context, { id, parentType, parentOwnerId }) {
    const ownerIds = ownersById[id]?.map(({ ownerId }) => ownerId) ?? [parentOwnerId];
    return isParentVisible(context, parentType, ownerIds) ? activitiesById[id] : null;
  };
}
