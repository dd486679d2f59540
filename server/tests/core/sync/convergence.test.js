import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { buildUpdateItem } from '../../helpers/apiClient.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { listTimelineEvents, pullChanges, pullRecentChanges } from '../../helpers/syncFixtures.js';

const SEED = 20_270_108;
const RUN_COUNT = 15;

const stepsArbitrary = fc.array(
  fc.record({
    replicaIndex: fc.nat(2),
    action: fc.constantFrom('editField', 'editField', 'pushAndLoseResponse', 'synchronize'),
    field: fc.constantFrom('phone', 'company'),
  }),
  { minLength: 15, maxLength: 30 },
);

/** Models a phone that holds one lead and is offline between its pushes. */
function createReplica(client, initialLead, pullEntity) {
  let serverLead = initialLead;
  let outbox = [];
  let syncedAt;

  const getLead = () => Object.assign({}, serverLead, ...outbox.map((item) => item.payload));

  return {
    getLead,
    editField(field, value) {
      outbox.push(buildUpdateItem('leads', getLead(), { [field]: value }));
    },
    pushAndLoseResponse: () => client.submitItems(outbox),
    async synchronize() {
      await client.submitItems(outbox);
      outbox = [];

      const changes = await pullEntity(client, 'leads', syncedAt);
      serverLead = changes.records.find(({ id }) => id === serverLead.id) ?? serverLead;
      syncedAt = changes.syncedAt;
    },
  };
}

/** Runs the steps, then synchronizes every replica. Returns each edit's old and new value. */
async function runSteps(replicas, steps) {
  const edits = [];
  for (const [stepIndex, { replicaIndex, action, field }] of steps.entries()) {
    const replica = replicas[replicaIndex];
    const newValue = `Value ${stepIndex}`;
    if (action === 'editField') {
      edits.push({ oldValue: replica.getLead()[field], newValue });
    }
    await replica[action](field, newValue);
  }

  // The first round pushes all edits, and the second pulls them.
  for (const replica of [...replicas, ...replicas]) {
    await replica.synchronize();
  }
  return edits;
}

test('three replicas converge, and each edit is current, knowingly replaced or in a note', async () => {
  const admin = await createAdminClient();
  const rep = await addMemberClient(admin, 'rep');
  const manager = await addMemberClient(admin, 'manager');

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const initialLead = await createLeadFixture(rep);
    const replicas = [
      createReplica(admin, initialLead, pullRecentChanges),
      createReplica(rep, initialLead, pullRecentChanges),
      createReplica(manager, initialLead, pullChanges),
    ];

    const edits = await runSteps(replicas, steps);

    const lead = await admin.getData(`/leads/${initialLead.id}`);
    expect(replicas.map((replica) => replica.getLead())).toEqual([lead, lead, lead]);

    const notes = await listTimelineEvents(admin, lead, 'conflict');
    const seenValues = [lead.phone, lead.company, ...edits.map((edit) => edit.oldValue)];
    const lostEdits = edits
      .filter(({ newValue }) => !seenValues.includes(newValue))
      .filter(({ newValue }) => !notes.some(({ body }) => body.includes(`“${newValue}”`)));
    expect(lostEdits).toEqual([]);
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
