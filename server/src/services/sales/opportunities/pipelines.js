import { ConflictError } from '../../../errors.js';
import { Pipeline } from '../../../models/Pipeline.js';
import { Stage } from '../../../models/Stage.js';
import { normalizeValues, toComparableText } from '../../core/records/normalization.js';
import {
  assertBelowRecordLimit,
  findRecords,
  getNextOrder,
  insertRecord,
  insertRecords,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { lockStages } from './stages.js';

const MAX_PIPELINE_COUNT = 50;

const DEFAULT_STAGES = [
  { name: 'Discovery', probability: 10 },
  { name: 'Demo', probability: 25 },
  { name: 'Proposal', probability: 50 },
  { name: 'Negotiation', probability: 75 },
];

export async function createDefaultPipeline(context) {
  const pipeline = await insertRecord(context, Pipeline, { name: 'Sales', order: 0 });
  const stages = DEFAULT_STAGES.map((stage, order) => ({
    ...stage,
    order,
    pipelineId: pipeline.id,
  }));
  await insertRecords(context, Stage, stages);
}

async function assertNameUnused(context, { id, name }) {
  const otherPipelines = (await findRecords(context, Pipeline)).filter((other) => other.id !== id);

  if (otherPipelines.some((other) => toComparableText(other.name) === toComparableText(name))) {
    const message = `A pipeline with name "${name}" already exists`;
    throw new ConflictError('DUPLICATE_PIPELINE', message, [{ field: 'name', message }]);
  }
}

export async function createPipeline(context, input) {
  await lockStages(context);
  await assertBelowRecordLimit(context, Pipeline, MAX_PIPELINE_COUNT);
  await assertNameUnused(context, input);

  const order = await getNextOrder(context, Pipeline);
  return insertRecord(context, Pipeline, { order, ...normalizeValues(input) });
}

export async function updatePipeline(context, pipeline, changes) {
  if (changes.name) {
    await assertNameUnused(context, { id: pipeline.id, name: changes.name });
  }
  return saveRecordChanges(context, Pipeline, pipeline, normalizeValues(changes));
}
