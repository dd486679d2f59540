import { expect } from '@playwright/test';
import fc from 'fast-check';
import { addMemberClient, createAdminClient } from '../support/apiClient.mjs';
import { editLead, listLeadEvents, reconnectPhones, test } from '../support/simulatedPhones.mjs';

const SEED = 20_270_108;
const RUN_COUNT = 12;
const FIELDS = ['phone', 'company'];

// A step changes one phone's network, edits a field or none, and attempts a sync.
const stepsArbitrary = fc.array(
  fc.record({
    phoneIndex: fc.nat(2),
    networkState: fc.constantFrom('online', 'offline', 'losingResponses'),
    field: fc.option(fc.constantFrom(...FIELDS)),
  }),
  { minLength: 10, maxLength: 20 },
);

/** Returns each edit's new value, and the value that its user saw and replaced. */
async function runSteps(phones, lead, steps) {
  const edits = [];
  for (const [stepIndex, { phoneIndex, networkState, field }] of steps.entries()) {
    const phone = phones[phoneIndex];
    const newValue = `Value ${stepIndex}`;
    phone.network.state = networkState;

    if (field) {
      edits.push({ oldValue: phone.getRecord('leads', lead.id)[field], newValue });
      await editLead(phone, lead, { [field]: newValue });
    } else {
      await phone.requestSync();
    }
  }
  return edits;
}

test('three phones converge, and each edit is current, knowingly replaced or in a note', async ({
  startPhone,
}) => {
  const admin = await createAdminClient();
  const rep = await addMemberClient(admin, 'rep', 'Jonas Weber');
  const manager = await addMemberClient(admin, 'manager', 'Maya Okafor');
  const phones = await Promise.all([admin, rep, manager].map(startPhone));

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { id } = await rep.createRecord('leads', { lastName: 'Raman' });
    await reconnectPhones(phones);

    const edits = await runSteps(phones, { id }, steps);
    await reconnectPhones(phones);

    const lead = await admin.getData(`/leads/${id}`);
    expect(phones.map((phone) => phone.getRecord('leads', id))).toEqual([lead, lead, lead]);
    expect(phones.flatMap((phone) => phone.outbox.listItems())).toEqual([]);

    const notes = listLeadEvents(phones[0], lead, 'conflict');
    const observedValues = [
      ...FIELDS.map((field) => lead[field]),
      ...edits.map((edit) => edit.oldValue),
    ];
    const missingEdits = edits
      .filter(({ newValue }) => !observedValues.includes(newValue))
      .filter(
        ({ newValue }) => !notes.some(({ body }) => body.includes(`Replaced: “${newValue}”`)),
      );
    expect(missingEdits).toEqual([]);
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
