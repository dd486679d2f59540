import { createContact, deleteContact } from '../../src/services/customers/contacts/contacts.js';
import { createLead, deleteLead } from '../../src/services/sales/leads/leads.js';

const LEADS = [
  { firstName: 'Walter', lastName: 'Pruitt', email: 'walter@pruittsurplus.example' },
  { firstName: 'Dana', lastName: 'Whitlock', email: 'dana.whitlock@homemail.example' },
];

const CONTACT = { name: 'Gordon Ames', email: 'gordon.ames@andesfreight.example' };

export async function seedTrash({ members: { daniel, jonas }, runAs }) {
  await runAs(daniel, 0, async (context) =>
    deleteContact(context, await createContact(context, CONTACT)),
  );
  for (const values of LEADS) {
    await runAs(jonas, 0, async (context) =>
      deleteLead(context, await createLead(context, values)),
    );
  }
}
