import { literal } from 'sequelize';
import { ConflictError, ValidationError } from '../../../errors.js';
import { Opportunity } from '../../../models/Opportunity.js';
import { Pipeline } from '../../../models/Pipeline.js';
import { Stage } from '../../../models/Stage.js';
import { normalizeValues, toComparableText } from '../../core/records/normalization.js';
import {
  assertBelowRecordLimit,
  countRecords,
  deleteRecords,
  findRecord,
  findRecords,
  getNextOrder,
  getRecord,
  insertRecord,
  saveRecordChanges,
  updateRecordBatch,
} from '../../core/records/recordStore.js';
import { acquireWorkspaceLock, BULK_BATCH_SIZE } from '../../core/records/transactions.js';
import { addReplacementAlias } from '../../core/sync/recordAliases.js';
import { insertStageChanges } from './stageChanges.js';

const MAX_STAGE_COUNT = 200;
const STAGE_LOCK_NAME = 'stages';

const STAGE_PIPELINE_SQL = `pipelines
  WHERE (pipelines.workspace_id, pipelines.id) = ("Stage".workspace_id, "Stage".pipeline_id)`;

/** Without the lock, two concurrent deletions could each see the other's stage as the survivor. */
export function lockStages(context) {
  return acquireWorkspaceLock(context, STAGE_LOCK_NAME);
}

/** Lists the stages of one pipeline after another, each with its `pipelineName`. */
export function listStages(context) {
  return findRecords(
    context,
    Stage,
    {},
    {
      attributes: {
        include: [[literal(`(SELECT name FROM ${STAGE_PIPELINE_SQL})`), 'pipelineName']],
      },
      order: [literal(`(SELECT "order" FROM ${STAGE_PIPELINE_SQL})`), 'pipelineId', 'order', 'id'],
    },
  );
}

export function filterFirstPipelineStages(stages) {
  return stages.filter(({ pipelineId }) => pipelineId === stages[0].pipelineId);
}

export function filterStagesByPipelineName(stages, name) {
  return stages.filter(
    ({ pipelineName }) => toComparableText(pipelineName) === toComparableText(name),
  );
}

/** Also names the stage's pipeline, when `stages` has several. */
export function getStageLabel(stages, { name, pipelineId, pipelineName }) {
  return stages.every((stage) => stage.pipelineId === pipelineId)
    ? name
    : `${name} · ${pipelineName}`;
}

async function assertNameUnused(context, { id, name, pipelineId }) {
  const isDuplicate = (stage) =>
    stage.id !== id && toComparableText(stage.name) === toComparableText(name);

  if ((await findRecords(context, Stage, { pipelineId })).some(isDuplicate)) {
    const message = `A stage with name "${name}" already exists`;
    throw new ConflictError('DUPLICATE_STAGE', message, [{ field: 'name', message }]);
  }
}

/** A stage without `pipelineId` joins the first pipeline. */
export async function createStage(context, input) {
  await lockStages(context);
  await assertBelowRecordLimit(context, Stage, MAX_STAGE_COUNT);
  const { id: pipelineId } = input.pipelineId
    ? await getRecord(context, Pipeline, input.pipelineId)
    : await findRecord(context, Pipeline, {}, { order: ['order', 'id'] });
  await assertNameUnused(context, { ...input, pipelineId });

  const order = await getNextOrder(context, Stage);
  return insertRecord(context, Stage, { order, ...normalizeValues(input), pipelineId });
}

export async function updateStage(context, stage, changes) {
  if (changes.name) {
    await assertNameUnused(context, { ...stage, name: changes.name });
  }
  return saveRecordChanges(context, Stage, stage, normalizeValues(changes));
}

/** Publishes no `stage_changed` event: a settings change must not run workflows. */
async function moveOpportunities(context, fromStage, toStage) {
  // An opportunity can have entered the stage after an offline deletion, so it leaves it now.
  const moveContext = { ...context, editedAt: new Date() };
  const condition = { stageId: fromStage.id };

  let opportunities;
  do {
    opportunities = await updateRecordBatch(moveContext, Opportunity, condition, {
      stageId: toStage.id,
    });
    // A closed opportunity only needs a stage that exists, and keeps its history.
    const moves = opportunities
      .filter(({ status }) => status === 'open')
      .map((opportunity) => ({ opportunity, fromStage, toStage }));
    await insertStageChanges(moveContext, moves);
  } while (opportunities.length === BULK_BATCH_SIZE);
}

/** Deletes `stage`. One with opportunities needs `destinationStage`. */
export async function replaceStage(context, stage, { destinationStage, fallbackStage }) {
  if ((await countRecords(context, Opportunity, { stageId: stage.id })) > 0) {
    if (!destinationStage) {
      throw new ValidationError(
        'DESTINATION_REQUIRED',
        'destinationStageId',
        `destinationStageId must name another stage, because stage "${stage.id}" has opportunities`,
      );
    }
    await moveOpportunities(context, stage, destinationStage);
  }
  await deleteRecords(context, Stage, { id: stage.id });

  // A phone that is offline can still add an opportunity to the stage, even to an empty one.
  await addReplacementAlias(context, stage.id, (destinationStage ?? fallbackStage).id);
}

export async function deleteStage(context, stage, { destinationStageId }) {
  await lockStages(context);

  const otherStages = (await listStages(context)).filter(({ id }) => id !== stage.id);
  const siblingStages = otherStages.filter(({ pipelineId }) => pipelineId === stage.pipelineId);
  if (siblingStages.length === 0) {
    throw new ConflictError('LAST_STAGE', `Stage "${stage.id}" is its pipeline's only stage`);
  }

  await replaceStage(context, stage, {
    destinationStage: otherStages.find(({ id }) => id === destinationStageId),
    fallbackStage: siblingStages.findLast(({ order }) => order <= stage.order) ?? siblingStages[0],
  });
}
