export function buildLead(values) {
  return {
    firstName: 'Priya',
    lastName: 'Raman',
    company: null,
    email: null,
    phone: null,
    source: 'manual',
    status: 'new',
    score: 0,
    scoreBreakdown: [],
    ownerId: null,
    tags: [],
    customFields: {},
    ...values,
  };
}

export function saveLead(workspace, values) {
  return workspace.saveRecord('leads', buildLead(values));
}

export function saveRep(workspace, displayName, values) {
  return workspace.saveRecord('members', { displayName, role: 'rep', active: true, ...values });
}
