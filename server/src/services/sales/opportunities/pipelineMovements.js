import Big from 'big.js';
import { PipelineMovement } from '../../../models/PipelineMovement.js';
import { Stage } from '../../../models/Stage.js';
import { findRecords, insertDerivedRecords } from '../../core/records/recordStore.js';

const MOVEMENT_FIELDS = ['status', 'amount', 'ownerId', 'stageId'];

function buildMovement(kind, opportunity, amount, counterpart) {
  return {
    kind,
    opportunityId: opportunity.id,
    amount: amount.toFixed(2),
    ownerId: opportunity.ownerId,
    pipelineId: opportunity.pipelineId,
    counterpartOwnerId: counterpart?.ownerId ?? null,
    counterpartPipelineId: counterpart?.pipelineId ?? null,
  };
}

/** One edit counts as a handover first, then a change of amount, and last a win or a loss. */
function listMovements(before, after) {
  if (before?.status !== 'open') {
    return after?.status === 'open' ? [buildMovement('added', after, Big(after.amount))] : [];
  }

  const oldAmount = Big(before.amount);
  if (!after) {
    return [buildMovement('removed', before, oldAmount.neg())];
  }

  const newAmount = Big(after.amount);
  const movements = [];
  if (before.ownerId !== after.ownerId || before.pipelineId !== after.pipelineId) {
    movements.push(
      buildMovement('removed', before, oldAmount.neg(), after),
      buildMovement('added', after, oldAmount, before),
    );
  }
  if (!newAmount.eq(oldAmount)) {
    movements.push(buildMovement('resized', after, newAmount.minus(oldAmount)));
  }
  if (after.status !== 'open') {
    movements.push(buildMovement(after.status, after, newAmount.neg()));
  }
  return movements;
}

/** Keeps the ledger from which the pipeline review derives every past open amount. */
export async function insertPipelineMovements(context, events) {
  const changes = events.filter(({ before, after }) =>
    MOVEMENT_FIELDS.some((field) => before?.[field] !== after?.[field]),
  );
  if (changes.length === 0) {
    return;
  }

  const stages = await findRecords(context, Stage);
  const pipelineIdByStageId = new Map(stages.map((stage) => [stage.id, stage.pipelineId]));
  const addPipelineId = (record) =>
    record && { ...record, pipelineId: pipelineIdByStageId.get(record.stageId) };

  const movements = changes.flatMap(({ before, after }) =>
    listMovements(addPipelineId(before), addPipelineId(after)),
  );
  await insertDerivedRecords(context, PipelineMovement, movements, { editedAt: context.editedAt });
}
