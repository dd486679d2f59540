import { ConflictError, ValidationError } from '../../../errors.js';
import { Opportunity } from '../../../models/Opportunity.js';
import { Stage } from '../../../models/Stage.js';
import { normalizeValues, toComparableText } from '../../core/records/normalization.js';
import {
  assertBelowRecordLimit,
  countRecords,
  deleteRecords,
  findRecords,
  getNextOrder,
  insertRecord,
  saveRecordChanges,
  updateRecordBatch,
} from '../../core/records/recordStore.js';
import { acquireWorkspaceLock, BULK_BATCH_SIZE } from '../../core/records/transactions.js';
import { addReplacementAlias } from '../../core/sync/recordAliases.js';
import { insertStageChanges } from './stageChanges.js';

const MAX_STAGE_COUNT = 50;
const STAGE_LOCK_NAME = 'stages';

const DEFAULT_STAGES = [
  { name: 'Discovery', probability: 10 },
  { name: 'Demo', probability: 25 },
  { name: 'Proposal', probability: 50 },
  { name: 'Negotiation', probability: 75 },
];

export async function createDefaultStages(context) {
  for (const [order, stage] of DEFAULT_STAGES.entries()) {
    await insertRecord(context, Stage, { ...stage, order });
  }
}

export function listStages(context) {
  return findRecords(context, Stage, {}, { order: ['order', 'id'] });
}

async function assertNameUnused(context, { id, name }) {
  const isDuplicate = (stage) =>
    stage.id !== id && toComparableText(stage.name) === toComparableText(name);

  if ((await listStages(context)).some(isDuplicate)) {
    const message = `A stage with name "${name}" already exists`;
    throw new ConflictError('DUPLICATE_STAGE', message, [{ field: 'name', message }]);
  }
}

export async function createStage(context, input) {
  await acquireWorkspaceLock(context, STAGE_LOCK_NAME);
  await assertBelowRecordLimit(context, Stage, MAX_STAGE_COUNT);
  await assertNameUnused(context, input);

  const order = await getNextOrder(context, Stage);
  return insertRecord(context, Stage, { order, ...normalizeValues(input) });
}

export async function updateStage(context, stage, changes) {
  if (changes.name) {
    await assertNameUnused(context, { id: stage.id, name: changes.name });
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
    const moves = opportunities.map((opportunity) => ({ opportunity, fromStage, toStage }));
    await insertStageChanges(moveContext, moves);
  } while (opportunities.length === BULK_BATCH_SIZE);
}

export async function deleteStage(context, stage, { destinationStageId }) {
  // Without the lock, two concurrent deletions could each see the other's stage as the survivor.
  await acquireWorkspaceLock(context, STAGE_LOCK_NAME);

  const otherStages = (await listStages(context)).filter(({ id }) => id !== stage.id);
  if (otherStages.length === 0) {
    throw new ConflictError('LAST_STAGE', `Stage "${stage.id}" is the workspace's only stage`);
  }

  const destinationStage = otherStages.find(({ id }) => id === destinationStageId);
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
  const precedingStage = otherStages.findLast(({ order }) => order <= stage.order);
  const replacementStage = destinationStage ?? precedingStage ?? otherStages[0];
  await addReplacementAlias(context, stage.id, replacementStage.id);
}
