import { toComparableText } from '../../core/records/normalization.js';
import { listAssignableMembers } from '../../core/workspaces/memberLookup.js';
import { listStages } from '../../sales/opportunities/stages.js';
import { buildStageMappings } from './stageMappings.js';
import { commitSyncState } from './syncState.js';

async function matchOwners(context, owners) {
  const members = await listAssignableMembers(context, 'opportunities.edit');
  const pairs = members.flatMap((member) =>
    owners
      .filter((owner) => toComparableText(owner.email) === toComparableText(member.email))
      .map((owner) => [owner.externalId, member]),
  );
  return {
    memberByOwnerId: new Map(pairs),
    ownerIdByMemberId: new Map(pairs.map(([ownerId, member]) => [member.id, ownerId])),
  };
}

/** Reads the vendor's users and stages, and stores the stage mappings. */
export async function readAccountSetup(context) {
  const { vendor, callApi, integration, account } = context.sync;
  const owners = await matchOwners(context, await vendor.listOwners(callApi));
  const vendorStages = await vendor.listStages(callApi);
  const stages = await listStages(context);
  const stageMappings = buildStageMappings(stages, vendorStages, integration.stageMappings);

  await commitSyncState(context, { stageMappings, accountName: account.name });
  return { ...owners, vendorStages, stages, stageMappings };
}

/** Adds the set-up to `context.sync`. A sync that finds no change spends no request on it. */
export async function addAccountSetup(context) {
  return { ...context, sync: { ...context.sync, ...(await context.sync.loadAccountSetup()) } };
}
