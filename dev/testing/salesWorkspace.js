import { createTestWorkspace } from './testWorkspace';

/** A test workspace with two stages and a contact, and factories for sales records. */
export async function createSalesWorkspace(options) {
  const workspace = await createTestWorkspace(options);
  const { member, saveRecord } = workspace;
  const demoStage = saveRecord('stages', { name: 'Demo', order: 0, probability: 25 });
  const proposalStage = saveRecord('stages', { name: 'Proposal', order: 1, probability: 50 });
  const contact = saveRecord('contacts', {
    name: 'Tomás Beltrán',
    company: 'Andes Freight',
    email: 'tomas@andes.example',
    phone: '+1 (555) 010-2030',
  });

  return {
    ...workspace,
    demoStage,
    proposalStage,
    contact,

    saveOpportunity: (values) =>
      saveRecord('opportunities', {
        title: 'Warehouse fit-out',
        amount: '1000.00',
        status: 'open',
        closeDate: '2099-05-01',
        stageId: demoStage.id,
        contactId: contact.id,
        ownerId: member.id,
        tags: [],
        ...values,
      }),

    saveActivity: (values) =>
      saveRecord('activities', {
        kind: 'note',
        body: 'Wants a quote',
        parentType: 'contact',
        parentId: contact.id,
        byMemberId: member.id,
        at: new Date().toISOString(),
        done: false,
        ...values,
      }),
  };
}
