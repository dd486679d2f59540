import { StageChange } from '../../../models/StageChange.js';
import { insertDerivedRecords } from '../../core/records/recordStore.js';

/** @param {{ opportunity: object, fromStage?: object, toStage: object }[]} moves */
export function insertStageChanges(context, moves, byMemberId = context.actor.member?.id) {
  const rows = moves.map(({ opportunity, fromStage, toStage }) => ({
    opportunityId: opportunity.id,
    parentOwnerId: opportunity.ownerId,
    fromStageId: fromStage?.id ?? null,
    fromStageName: fromStage?.name ?? null,
    toStageId: toStage.id,
    toStageName: toStage.name,
    // An imported opportunity has been in its first stage at least since its last modification.
    at: fromStage ? context.editedAt : opportunity.updatedAt,
  }));
  return insertDerivedRecords(context, StageChange, rows, { byMemberId });
}
