import { validateUpdate } from '../../core/bulkJobs/bulkActions.js';
import { moveTicketToStatus } from './tickets.js';

/** @type {import('../../core/bulkJobs/bulkActions.js').BulkAction} */
export const RESOLVE_BULK_ACTION = {
  type: 'resolve',
  entityNames: ['tickets'],
  validateRequest: (context, entity) => validateUpdate(context, entity, { status: 'resolved' }),
  applyAction(context, entity, ticket) {
    // The member's role can change while the job runs.
    validateUpdate(context, entity, { status: 'resolved' });
    return moveTicketToStatus(context, ticket, 'resolved');
  },
};
