import { ConflictError, ValidationError } from '../../../errors.js';

export const LEAD_STATUSES = ['new', 'contacted', 'qualified', 'converted', 'disqualified'];
export const OPEN_LEAD_STATUSES = ['new', 'contacted', 'qualified'];

// Only convertLead sets "converted".
const NEXT_STATUSES_BY_STATUS = {
  new: ['contacted', 'disqualified'],
  contacted: ['qualified', 'disqualified'],
  qualified: ['disqualified'],
  converted: [],
  disqualified: ['new'],
};

export function assertStatusTransition(currentStatus, nextStatus) {
  if (!NEXT_STATUSES_BY_STATUS[currentStatus].includes(nextStatus)) {
    throw new ConflictError(
      'INVALID_STATUS_TRANSITION',
      `lead.status cannot change from "${currentStatus}" to "${nextStatus}"`,
    );
  }
}

export function getImpliedLeadValues({ status }) {
  return status && status !== 'disqualified' ? { disqualifyReason: null } : {};
}

export function assertDisqualifyReason(lead) {
  if (lead.status === 'disqualified' && !lead.disqualifyReason) {
    throw new ValidationError(
      'REASON_REQUIRED',
      'disqualifyReason',
      'disqualifyReason is required when status is "disqualified"',
    );
  }
}
