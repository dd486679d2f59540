import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { Company } from '../../src/models/Company.js';
import { Contact } from '../../src/models/Contact.js';
import { Opportunity } from '../../src/models/Opportunity.js';
import { getActingMember } from '../../src/services/core/access/actors.js';
import { findRecord, findRecords } from '../../src/services/core/records/recordStore.js';
import { createActivity } from '../../src/services/core/timeline/activities.js';

const PLANNING_AGE_HOURS = 50;

const MEETINGS = [
  { body: 'Site visit', startsInHours: 2, callNotes: 'Budget approved. Wants a quote by Friday.' },
  { body: 'Pricing review', startsInHours: 26, callNotes: 'Comparing us with one other supplier.' },
  { body: 'Product demo', startsInHours: 73, callNotes: 'The operations lead will join the demo.' },
];

async function seedMemberMeetings(context) {
  const opportunities = await findRecords(
    context,
    Opportunity,
    { status: 'open', ownerId: getActingMember(context).id },
    { order: [['createdAt', 'DESC']], limit: MEETINGS.length },
  );

  for (const [index, { id, contactId, companyId }] of opportunities.entries()) {
    const { body, startsInHours, callNotes } = MEETINGS[index];
    const parent = { parentType: 'opportunity', parentId: id };
    const contact = await findRecord(context, Contact, { id: contactId });
    const company = await findRecord(context, Company, { id: companyId });

    await createActivity(context, {
      ...parent,
      kind: 'call',
      outcome: 'connected',
      body: callNotes,
    });
    await createActivity(context, {
      ...parent,
      kind: 'meeting',
      body,
      dueAt: addHours(startOfHour(new Date()), startsInHours),
      location: company?.address ?? '4 Hangar Road, Bangor',
      reminderMinutes: 15,
      guests: contact?.email ? [{ name: contact.name, email: contact.email }] : [],
    });
  }
}

export async function seedMeetings({ members: { maya, jonas, ines }, runAs }) {
  for (const member of [maya, jonas, ines]) {
    await runAs(member, PLANNING_AGE_HOURS, seedMemberMeetings);
  }
}
