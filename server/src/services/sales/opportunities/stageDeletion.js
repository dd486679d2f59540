import { partition } from 'es-toolkit';
import { ConflictError, ValidationError } from '../../../errors.js';
import { Opportunity } from '../../../models/Opportunity.js';
import { Pipeline } from '../../../models/Pipeline.js';
import { Stage } from '../../../models/Stage.js';
import { queueBatchTask, startBatchTask } from '../../core/batchTasks/batchTasks.js';
import {
  countRecords,
  deleteRecords,
  findRecord,
  getRecord,
  updateRecordBatch,
  updateRecords,
} from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE } from '../../core/records/transactions.js';
import { addReplacementAlias } from '../../core/sync/recordAliases.js';
import { insertStageChanges } from './stageChanges.js';
import { isStageRetained, listStages, lockStages } from './stages.js';

/** Publishes no `stage_changed` event: a settings change must not run workflows. */
async function moveOpportunityBatch(context, fromStage) {
  const toStage = await getRecord(context, Stage, fromStage.replacementStageId);
  // An opportunity can have entered the stage after an offline deletion, so it leaves it now.
  const moveContext = { ...context, editedAt: new Date() };
  const opportunities = await updateRecordBatch(
    moveContext,
    Opportunity,
    { stageId: fromStage.id },
    { stageId: toStage.id },
  );

  // A closed opportunity only needs a stage that exists, and keeps its history.
  const moves = opportunities
    .filter(({ status }) => status === 'open')
    .map((opportunity) => ({ opportunity, fromStage, toStage }));
  await insertStageChanges(moveContext, moves);
  return opportunities.length;
}

async function deleteEmptyStage(context, { id, pipelineId, replacementStageId }) {
  await deleteRecords(context, Stage, { id });
  // A phone that is offline can still add an opportunity to the stage, even to an empty one.
  await addReplacementAlias(context, id, replacementStageId);

  if ((await countRecords(context, Stage, { pipelineId })) === 0) {
    await deleteRecords(context, Pipeline, { id: pipelineId, isDeleting: true });
  }
}

/** The stage's row lock keeps opportunities from entering it between the last move and its end. */
export const STAGE_DELETION_TASK = {
  name: 'delete-stage',
  async runBatch(context, { stageId }) {
    const stage = await findRecord(context, Stage, { id: stageId }, { lock: true });
    if (!stage) {
      return false;
    }

    await lockStages(context);
    if ((await moveOpportunityBatch(context, stage)) === BULK_BATCH_SIZE) {
      return true;
    }
    await deleteEmptyStage(context, stage);
    return false;
  },
};

/** A destination that is itself being deleted stands for its replacement. */
function findDestinationStage(otherStages, destinationStageId) {
  const stage = otherStages.find(({ id }) => id === destinationStageId);
  return otherStages.find(({ id }) => id === (stage?.replacementStageId ?? destinationStageId));
}

/** With less than one batch of opportunities, the stages are deleted in this transaction. */
async function replaceStages(context, stages, { destinationStage, fallbackStage }) {
  const stageIds = stages.map(({ id }) => id);
  const values = { replacementStageId: (destinationStage ?? fallbackStage).id };
  const feedingStages = await updateRecords(
    context,
    Stage,
    { replacementStageId: stageIds },
    values,
  );
  await updateRecords(context, Stage, { id: stageIds }, values);

  const opportunityCount = await countRecords(context, Opportunity, {
    stageId: [...stageIds, ...feedingStages.map(({ id }) => id)],
  });
  if (opportunityCount > 0 && !destinationStage) {
    throw new ValidationError(
      'DESTINATION_REQUIRED',
      'destinationStageId',
      `destinationStageId must name a remaining stage for ${opportunityCount} opportunities`,
    );
  }

  const runTask = opportunityCount < BULK_BATCH_SIZE ? startBatchTask : queueBatchTask;
  for (const stageId of stageIds) {
    await runTask(context, STAGE_DELETION_TASK, { stageId });
  }
}

export async function deleteStage(context, stage, { destinationStageId }) {
  if (!isStageRetained(stage)) {
    return;
  }
  await lockStages(context);

  const otherStages = (await listStages(context)).filter(({ id }) => id !== stage.id);
  const siblingStages = otherStages
    .filter(isStageRetained)
    .filter(({ pipelineId }) => pipelineId === stage.pipelineId);
  if (siblingStages.length === 0) {
    throw new ConflictError('LAST_STAGE', `Stage "${stage.id}" is its pipeline's only stage`);
  }

  await replaceStages(context, [stage], {
    destinationStage: findDestinationStage(otherStages, destinationStageId),
    fallbackStage: siblingStages.findLast(({ order }) => order <= stage.order) ?? siblingStages[0],
  });
}

export async function deletePipeline(context, { id }, { destinationStageId }) {
  await lockStages(context);

  const [ownStages, otherStages] = partition(
    await listStages(context),
    (stage) => stage.pipelineId === id,
  );
  const fallbackStage = otherStages.find(isStageRetained);
  if (!fallbackStage) {
    throw new ConflictError(
      'LAST_PIPELINE',
      `Pipeline "${id}" is the workspace's only pipeline with stages`,
    );
  }
  if (ownStages.length === 0) {
    await deleteRecords(context, Pipeline, { id });
    return;
  }

  await updateRecords(context, Pipeline, { id }, { isDeleting: true });
  await replaceStages(context, ownStages.filter(isStageRetained), {
    destinationStage: findDestinationStage(otherStages, destinationStageId),
    fallbackStage,
  });
}
