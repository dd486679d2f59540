import { NO_MEMBER } from '../../lists/filters';
import { OPEN_LEAD_STATUSES } from './leadStatus';

export const OPEN_LEAD_FILTERS = { status: OPEN_LEAD_STATUSES };
export const UNASSIGNED_QUEUE_FILTERS = { ownerId: NO_MEMBER, ...OPEN_LEAD_FILTERS };
