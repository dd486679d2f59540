export const OPEN_LEAD_STATUSES = ['new', 'contacted', 'qualified'];
export const LEAD_STATUS_STEPS = [...OPEN_LEAD_STATUSES, 'converted'];

export function isLeadOpen(lead) {
  return OPEN_LEAD_STATUSES.includes(lead.status);
}

/** Lists the statuses that an edit can still move the lead to, in order. */
export function listRemainingStatuses(lead) {
  return isLeadOpen(lead)
    ? OPEN_LEAD_STATUSES.slice(OPEN_LEAD_STATUSES.indexOf(lead.status) + 1)
    : [];
}

/** The server accepts one transition at a time, so this includes the intermediate statuses. */
export function listStatusTransitions(lead, targetStatus) {
  const remainingStatuses = listRemainingStatuses(lead);
  return remainingStatuses.slice(0, remainingStatuses.indexOf(targetStatus) + 1);
}
