import { createLead } from '../../src/services/sales/leads/leads.js';
import { buildDemoPerson } from './demoPeople.js';

/** Adds two people a second time: one with a private address, and one from a business card. */
export async function seedDuplicates({ members, runAs }) {
  const { firstName, lastName, phone } = buildDemoPerson(13);
  const privateEmail = `${firstName[0]}.${lastName}@homemail.example`.toLowerCase();
  const duplicates = [
    { firstName, lastName, email: privateEmail, phone: phone.replace('+1 207', '(207)') },
    { ...buildDemoPerson(15), email: null, phone: '+1 603 555 0142' },
  ];

  for (const [index, values] of duplicates.entries()) {
    await runAs(members.jonas, 200 + index, (context) => createLead(context, values));
  }
}
