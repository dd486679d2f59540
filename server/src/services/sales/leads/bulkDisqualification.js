import { applyRecordUpdate, validateUpdate } from '../../core/bulkJobs/bulkActions.js';
import { assertDisqualifyReason, assertStatusTransition } from './leadStatus.js';

function buildChanges({ disqualifyReason }) {
  return { status: 'disqualified', disqualifyReason };
}

/** @type {import('../../core/bulkJobs/bulkActions.js').BulkAction} */
export const DISQUALIFY_BULK_ACTION = {
  type: 'disqualify',
  entityNames: ['leads'],
  validateRequest(context, entity, values) {
    validateUpdate(context, entity, buildChanges(values));
    assertDisqualifyReason(buildChanges(values));
  },
  applyAction(context, entity, lead, values) {
    // A plain update would replace the reason of a lead that is already disqualified.
    assertStatusTransition(lead.status, 'disqualified');
    return applyRecordUpdate(context, entity, lead, buildChanges(values));
  },
};
