import { groupBy, memoize, uniq } from 'es-toolkit';
import { NIL as NIL_UUID } from 'uuid';
import { createMemberActor } from '../access/actors.js';
import { findEntity, listRecordEntities } from '../records/entityRegistry.js';
import { queryPreparedRows } from '../records/rowStatements.js';
import { createAudiencePredicate } from './changeAudience.js';
import { calculateScope, findWorkspaceClock, formatChangeTimeSql } from './changeTimes.js';
import { MIN_BULK_CHANGE_COUNT } from './recentChanges.js';

/**
 * One changed record, or the bulk work that has one entity and the same readers.
 * @typedef {object} Change
 * @property {string} entityName
 * @property {string} type The parent's type for records that follow a parent, else `entityName`.
 * @property {string[] | null} readerIds The current and former owners. Null stands for anyone.
 * @property {string} changedAt
 * @property {boolean} isBulk The following properties are null for bulk work.
 * @property {string | null} id
 * @property {boolean | null} deleted
 * @property {string[] | null} formerOwnerIds
 *
 * The members to whom a batch looks the same: one who owns a changed record, or all others of a role.
 * @typedef {object} Audience
 * @property {import('../access/actors.js').Actor} actor A role's actor owns no record.
 * @property {string} scope
 * @property {Change[]} changes For an owner, only the changes of their own records.
 * @property {Audience} [roleAudience] For an owner, the audience that has the other changes.
 * @property {Record<string, string>} changeTimes The latest time of all these changes, by entity.
 */

// A private entity's records count for each member, because one edit can notify a whole team.
const CHANGES_SQL = `
  SELECT name AS "entityName", coalesce(parent_type, name) AS type, reader_ids AS "readerIds",
    ${formatChangeTimeSql('changed_at')} AS "changedAt", is_bulk AS "isBulk", record_id AS id,
    deleted, former_owner_ids AS "formerOwnerIds"
  FROM unnest($entityNames::text[]) AS name, LATERAL (
    WITH classified_changes AS (
      SELECT *, count(*) OVER (
        PARTITION BY changed_at, CASE WHEN name = ANY($privateNames::text[]) THEN reader_ids END
      ) >= ${MIN_BULK_CHANGE_COUNT} AS is_bulk
      FROM record_changes
      WHERE workspace_id = $workspaceId AND entity = name
        AND changed_at > $updatedSince AND changed_at <= $syncedAt
    )
    SELECT parent_type, reader_ids, changed_at, is_bulk, record_id, deleted, former_owner_ids
    FROM classified_changes WHERE NOT is_bulk
    UNION ALL
    SELECT parent_type, reader_ids, max(changed_at), true, NULL, NULL, NULL
    FROM classified_changes WHERE is_bulk GROUP BY parent_type, reader_ids
  ) AS changes
  ORDER BY changed_at`;

/** @returns {Promise<Change[]>} Oldest first. */
function listChanges(workspaceId, updatedSince, syncedAt) {
  const entities = listRecordEntities();
  return queryPreparedRows({ workspaceId }, CHANGES_SQL, {
    entityNames: entities.map(({ name }) => name),
    privateNames: entities.filter(({ isPrivate }) => isPrivate).map(({ name }) => name),
    updatedSince,
    syncedAt,
  });
}

/** Returns `{ id, ownerId }` rows by record id, for the changes whose owners the feed lacks. */
async function loadUnloggedOwners(workspaceId, changes) {
  const unloggedChanges = changes.filter(({ isBulk, readerIds }) => !isBulk && !readerIds);
  const changesByEntity = groupBy(unloggedChanges, ({ entityName }) => entityName);

  const rows = [];
  for (const [entityName, entityChanges] of Object.entries(changesByEntity)) {
    const ids = entityChanges.map(({ id }) => id);
    rows.push(...((await findEntity(entityName).listOwners?.({ workspaceId }, ids)) ?? []));
  }
  return groupBy(rows, ({ id }) => id);
}

async function groupChangesByOwner(workspaceId, changes) {
  const ownersById = await loadUnloggedOwners(workspaceId, changes);
  const changesByOwnerId = new Map();

  for (const change of changes) {
    const ownerIds = change.readerIds ?? ownersById[change.id]?.map(({ ownerId }) => ownerId) ?? [];
    for (const ownerId of uniq([...ownerIds, ...(change.formerOwnerIds ?? [])])) {
      const ownChanges = changesByOwnerId.get(ownerId) ?? [];
      ownChanges.push(change);
      changesByOwnerId.set(ownerId, ownChanges);
    }
  }
  return changesByOwnerId;
}

function addChangeTimes(changeTimes, changes) {
  const latestTimes = { ...changeTimes };
  for (const { entityName, changedAt } of changes) {
    if (changedAt > (latestTimes[entityName] ?? '')) {
      latestTimes[entityName] = changedAt;
    }
  }
  return latestTimes;
}

/** @returns {(actor: import('../access/actors.js').Actor) => Audience} */
function createAudienceLookup(clock, changes, changesByOwnerId) {
  function buildAudience(actor, candidateChanges, roleAudience) {
    const relevantChanges = candidateChanges.filter(createAudiencePredicate({ actor }));
    return {
      actor,
      roleAudience,
      scope: calculateScope(actor.member.role, clock),
      changes: relevantChanges,
      changeTimes: addChangeTimes(roleAudience?.changeTimes, relevantChanges),
    };
  }

  const getRoleAudience = memoize((role) =>
    buildAudience(createMemberActor({ id: NIL_UUID, role }), changes),
  );

  return function getAudience(actor) {
    const roleAudience = getRoleAudience(actor.member.role);
    const ownChanges = changesByOwnerId.get(actor.member.id);
    return ownChanges ? buildAudience(actor, ownChanges, roleAudience) : roleAudience;
  };
}

/** Reads the change feed from `updatedSince` to `syncedAt`. Returns null for a deleted workspace. */
export async function readChangeBatch(workspaceId, updatedSince) {
  const clock = await findWorkspaceClock(workspaceId);
  if (!clock) {
    return null;
  }

  const { syncedAt, workspaceUpdatedAt } = clock;
  const changes = await listChanges(workspaceId, updatedSince, syncedAt);
  const changesByOwnerId = await groupChangesByOwner(workspaceId, changes);
  const getAudience = createAudienceLookup(clock, changes, changesByOwnerId);
  return { workspaceId, workspaceUpdatedAt, updatedSince, syncedAt, changes, getAudience };
}
