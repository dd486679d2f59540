import { act, fireEvent, screen } from '@testing-library/react-native';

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

/** Presses the last control with that role and name, which is the one in the top sheet. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => {
    fireEvent.press(controls.at(-1));
  });
}

export function listSentPayloads(workspace) {
  return workspace.listOutboxItems().map((item) => item.payload);
}
