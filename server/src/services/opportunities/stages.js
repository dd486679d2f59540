import { Stage } from '../../models/Stage.js';
import { findRecord, insertRecord } from '../records/recordStore.js';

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

export function getFirstStage(context) {
  return findRecord(context, Stage, {}, { order: ['order', 'id'] });
}
