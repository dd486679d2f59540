import { expect } from '@playwright/test';
import fc from 'fast-check';
import { addMemberClient, createAdminClient } from '../support/apiClient.mjs';
import { ADMIN_ACTIONS, createScenario, MEMBER_ACTIONS } from '../support/convergenceActions.mjs';
import { reconnectPhones, runWithClockOffset, test } from '../support/simulatedPhones.mjs';

const SEED = 20_270_108;
const RUN_COUNT = 6;
const STEP_COUNT = 40;

// Edits are dated this far apart, so that no request's latency can change their order.
const STEP_INTERVAL_MS = 600_000;

// A step makes one edit offline, possibly undoes it, and then attempts a sync.
const stepsArbitrary = fc.array(
  fc.record({
    phoneIndex: fc.nat(2),
    actionName: fc.constantFrom(...Object.keys({ ...MEMBER_ACTIONS, ...ADMIN_ACTIONS })),
    valueIndex: fc.nat(5),
    isUndone: fc.boolean(),
    networkState: fc.oneof(
      { arbitrary: fc.constant('offline'), weight: 4 },
      { arbitrary: fc.constantFrom('online', 'losingResponses'), weight: 1 },
    ),
  }),
  { minLength: STEP_COUNT, maxLength: STEP_COUNT },
);

async function runOffline(phones, ageInSteps, runAction) {
  phones.forEach((phone) => Object.assign(phone.network, { state: 'offline' }));
  await Promise.all(phones.map((phone) => phone.requestSync()));
  const result = await runWithClockOffset(-ageInSteps * STEP_INTERVAL_MS, runAction);
  await Promise.all(phones.map((phone) => phone.requestSync()));
  return result;
}

/** Returns the outbox items of all phones, in the order in which their users made them. */
async function runSteps(phones, scenario, steps) {
  const items = [];
  for (const [stepIndex, step] of steps.entries()) {
    const { phoneIndex, actionName, valueIndex, isUndone, networkState } = step;
    const phone = phones[actionName in ADMIN_ACTIONS ? 0 : phoneIndex];
    const runAction = ADMIN_ACTIONS[actionName] ?? MEMBER_ACTIONS[actionName];

    await runOffline(phones, STEP_COUNT - stepIndex, async () => {
      const previousCount = phone.outbox.listItems().length;
      const undoAction = await runAction({ phone, scenario, valueIndex });
      if (isUndone) {
        await undoAction?.();
      }
      items.push(...phone.outbox.listItems().slice(previousCount));
    });

    phone.network.state = networkState;
    await phone.requestSync();
  }
  return items;
}

/** The oracle, which knows no conflict rule: it replays the edits in the order they were made. */
function replayItems(items, { survivorId, duplicateId, stageIds }) {
  const survivor = { entity: 'leads', id: survivorId, status: 'new', company: 'Northfield' };
  const recordsById = new Map([[survivorId, survivor]]);
  const effects = items
    .flatMap((item) => item.effects)
    .filter(({ entity }) => ['leads', 'opportunities'].includes(entity))
    .filter(({ payload }) => payload.id !== duplicateId);

  for (const { entity, payload } of effects) {
    const record = recordsById.get(payload.id);
    const tags = [...new Set([...(record?.tags ?? []), ...(payload.tags ?? [])])];
    recordsById.set(payload.id, { ...record, ...payload, entity, tags });
  }

  const deletion = items.find(({ entity }) => entity === 'stages');
  return [...recordsById.values()].map((record) =>
    deletion && record.stageId === stageIds.at(-1)
      ? { ...record, stageId: deletion.payload.destinationStageId }
      : record,
  );
}

/** Only a handover and a colleague's conversion may reject an edit. Returns the discarded ids. */
async function discardRejectedItems(phone, { opportunityId }) {
  const itemIds = phone.outbox.listItems().map(({ id }) => id);

  while (phone.outbox.listItems().length > 0) {
    const [item] = phone.outbox.listItems();
    const isHandedOver =
      item.payload.id === opportunityId && !phone.getRecord('opportunities', opportunityId);
    expect(item.error?.code).toBe(isHandedOver ? 'NOT_FOUND' : 'LEAD_ALREADY_CONVERTED');
    await phone.edits.discardItem(item);
    await phone.requestSync();
  }
  return itemIds;
}

test('three phones converge on the latest edit of each field', async ({ startPhone }) => {
  test.slow();
  const admin = await createAdminClient();
  const manager = await addMemberClient(admin, 'manager', 'Maya Okafor');
  const rep = await addMemberClient(admin, 'rep', 'Jonas Weber');
  const phones = await Promise.all([admin, manager, rep].map(startPhone));
  const [adminPhone, managerPhone, repPhone] = phones;
  const stageIds = (await admin.getData('/stages')).slice(0, 2).map(({ id }) => id);
  const successorIds = [admin.member.id, manager.member.id];

  async function expectRecord({ entity, tags = [], contactId, ...values }, sharedContact) {
    const record = await admin.getData(`/${entity}/${values.id}`);
    expect(record).toMatchObject(contactId ? { ...values, contactId: sharedContact.id } : values);
    expect(record.tags.toSorted()).toEqual(tags.toSorted());

    expect(adminPhone.getRecord(entity, record.id)).toEqual(record);
    expect(managerPhone.getRecord(entity, record.id)).toEqual(record);
    const isRepOwner = record.ownerId === rep.member.id;
    expect(repPhone.getRecord(entity, record.id)).toEqual(isRepOwner ? record : undefined);
  }

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const scenario = await runOffline(phones, STEP_COUNT + 1, () =>
      createScenario({ adminPhone, repPhone }, { stageIds, successorIds }),
    );
    await reconnectPhones(phones);

    const items = await runSteps(phones, scenario, steps);
    await reconnectPhones(phones);

    const discardedIds = await Promise.all(
      phones.map((phone) => discardRejectedItems(phone, scenario)),
    );
    const appliedItems = items.filter(({ id }) => !discardedIds.flat().includes(id));
    const [sharedContact] = await admin.getData('/contacts', { q: scenario.email });
    for (const expectedRecord of replayItems(appliedItems, scenario)) {
      await expectRecord(expectedRecord, sharedContact);
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
