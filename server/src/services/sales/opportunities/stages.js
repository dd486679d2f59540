import { literal } from 'sequelize';
import { ConflictError, NotFoundError } from '../../../errors.js';
import { Pipeline } from '../../../models/Pipeline.js';
import { Stage } from '../../../models/Stage.js';
import { normalizeValues, toComparableText } from '../../core/records/normalization.js';
import {
  assertBelowRecordLimit,
  findRecord,
  findRecords,
  getNextOrder,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { acquireWorkspaceLock } from '../../core/records/transactions.js';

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

/** False for a deleted stage whose opportunities are still moving to its replacement. */
export function isStageRetained(stage) {
  return !stage.replacementStageId;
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
async function getTargetPipeline(context, { pipelineId }) {
  const condition = { isDeleting: false, ...(pipelineId && { id: pipelineId }) };
  const pipeline = await findRecord(context, Pipeline, condition, { order: ['order', 'id'] });
  if (!pipeline) {
    throw new NotFoundError(`Pipeline "${pipelineId}" does not exist`);
  }
  return pipeline;
}

export async function createStage(context, input) {
  await lockStages(context);
  await assertBelowRecordLimit(context, Stage, MAX_STAGE_COUNT);
  const { id: pipelineId } = await getTargetPipeline(context, input);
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
