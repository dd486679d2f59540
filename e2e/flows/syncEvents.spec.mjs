import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import fc from 'fast-check';
import { addMemberClient, createAdminClient } from '../support/apiClient.mjs';
import { test } from '../support/simulatedPhones.mjs';

const SEED = 20_270_109;
const STEP_COUNT = 24;
const COMPARED_ENTITIES = ['leads', 'activities', 'opportunities', 'company-summaries'];

// Each returns the lead for the next step.
const ACTIONS = {
  editLead: ({ admin }, lead) => admin.updateRecord('leads', lead, { jobTitle: randomUUID() }),

  reassignLead({ admin, rep }, lead) {
    const ownerId = lead.ownerId === rep.member.id ? admin.member.id : rep.member.id;
    return admin.updateRecord('leads', lead, { ownerId });
  },

  async replaceLead({ admin }, { id, ownerId }) {
    await admin.submitItem('leads', 'delete', { id });
    return admin.createRecord('leads', { lastName: 'Raman', ownerId });
  },

  async addNote({ admin }, lead) {
    const parent = { parentType: 'lead', parentId: lead.id };
    await admin.createRecord('activities', { ...parent, kind: 'note', body: 'Called' });
    return lead;
  },

  async addOpportunity({ admin, contact }, lead) {
    const values = { title: 'Racking', amount: '500.00', closeDate: '2099-01-15' };
    const { ownerId } = lead;
    await admin.createRecord('opportunities', { ...values, contactId: contact.id, ownerId });
    return lead;
  },
};

// Each returns the events that arrive, given a step's events and the delayed ones of earlier steps.
const DELIVERIES = {
  inOrder: (events) => events,
  dropped: () => [],
  repeated: (events) => [...events, ...events],
  beforeDelayed: (events, delayedEvents) => [...events, ...delayedEvents.splice(0).reverse()],
  delayed(events, delayedEvents) {
    delayedEvents.push(...events);
    return [];
  },
};

const sortById = (records) =>
  records.toSorted((first, second) => first.id.localeCompare(second.id));

async function expectCacheCurrent({ client, phone }) {
  for (const entity of COMPARED_ENTITIES) {
    const records = await client.getData(`/${entity}`, { workingSet: true, limit: 500 });
    expect(sortById(phone.cache.listRecords(entity))).toEqual(sortById(records));
  }
}

/** Waits for the event with `contact`, and returns the events up to it. */
async function collectEvents(receivedEvents, contact) {
  const hasContact = ({ changes }) => changes?.contacts?.records[0].version >= contact.version;
  await expect.poll(() => receivedEvents.some(hasContact), { intervals: [20] }).toBe(true);
  return receivedEvents.splice(0);
}

/** Returns the number of requests that a manager's and a rep's phone made during the steps. */
async function runSteps(startPhone, steps) {
  const admin = await createAdminClient();
  const manager = await addMemberClient(admin, 'manager', 'Maya Okafor');
  const rep = await addMemberClient(admin, 'rep', 'Jonas Weber');
  const { id: companyId } = await admin.createRecord('companies', { name: 'Kestrel' });
  const contact = await admin.createRecord('contacts', { name: 'Elin Berg', companyId });
  let lead = await admin.createRecord('leads', { lastName: 'Raman', ownerId: rep.member.id });

  const readers = [];
  for (const client of [manager, rep]) {
    const phone = await startPhone(client);
    const receivedEvents = [];
    await phone.connectSocket((event) => receivedEvents.push(event));
    phone.network.requestCount = 0;
    readers.push({ client, phone, receivedEvents, delayedEvents: [] });
  }

  for (const { actionName, deliveryName } of steps) {
    lead = await ACTIONS[actionName]({ admin, rep, contact }, lead);
    // Every role reads the contact, so its edit marks the end of the step's events.
    const editedContact = await admin.updateRecord('contacts', contact, { jobTitle: randomUUID() });

    for (const { client, phone, receivedEvents, delayedEvents } of readers) {
      const events = await collectEvents(receivedEvents, editedContact);
      const arrivingEvents = DELIVERIES[deliveryName](events, delayedEvents);
      for (const event of arrivingEvents) {
        await phone.deliverEvent(event);
      }
      if (arrivingEvents.length > 0) {
        await expectCacheCurrent({ client, phone });
      }
    }
  }
  return readers.map(({ phone }) => phone.network.requestCount);
}

test('phones stay current without a request while events arrive in order', async ({
  startPhone,
}) => {
  const actionNames = [...Object.keys(ACTIONS), ...Object.keys(ACTIONS)];
  const steps = actionNames.map((actionName) => ({ actionName, deliveryName: 'inOrder' }));

  expect(await runSteps(startPhone, steps)).toEqual([0, 0]);
});

test('phones converge when events are dropped, repeated and reordered', async ({ startPhone }) => {
  const stepArbitrary = fc.record({
    actionName: fc.constantFrom(...Object.keys(ACTIONS)),
    deliveryName: fc.constantFrom(...Object.keys(DELIVERIES)),
  });
  const steps = fc.sample(stepArbitrary, { seed: SEED, numRuns: STEP_COUNT });

  expect(await runSteps(startPhone, steps)).not.toContain(0);
});
