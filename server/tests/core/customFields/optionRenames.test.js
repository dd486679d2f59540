import { beforeEach, describe, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { finishBatchTasks, MULTI_BATCH_ROW_COUNT } from '../../helpers/batchTaskFixtures.js';
import { createCustomFieldFixture } from '../../helpers/customFieldFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { buildWorkflowValues, createWorkflowFixture } from '../../helpers/workflowFixtures.js';

let admin;
let region;
let field;

beforeEach(async () => {
  admin = await createAdminClient();
  const values = { name: 'Region', type: 'choice', options: ['North', 'South'] };
  region = await createCustomFieldFixture(admin, values);
  field = `customFields.${region.id}`;
});

function renameSouth(to = 'Southern') {
  const changes = { options: [to, 'North'], renamedOptions: [{ from: 'South', to }] };
  return admin.updateRecord('custom-fields', region, changes);
}

function createLeadIn(option) {
  return createLeadFixture(admin, { customFields: { [region.id]: option } });
}

async function getLeadOption({ id }) {
  return (await admin.getData(`/leads/${id}`)).customFields[region.id];
}

const DEPENDENT_CASES = [
  ['scoring-rules', (value) => ({ field, operator: 'equals', value, points: 20 })],
  [
    'routing-rules',
    (conditionValue) => ({
      conditionField: field,
      conditionValue,
      targetMemberIds: [admin.member.id],
    }),
  ],
  [
    'workflows',
    (value) =>
      buildWorkflowValues({
        conditions: [{ field, operator: 'not_equals', value }],
        actions: [{ type: 'set_field', field, value }],
      }),
  ],
  [
    'saved-views',
    (value) => ({
      name: 'Regions',
      filters: { conditions: [{ field, operator: 'any_of', value: ['North', value] }] },
    }),
  ],
  [
    'campaigns',
    (value) => ({
      name: 'News',
      segment: { conditions: [{ field, operator: 'not_equals', value }] },
    }),
  ],
];

describe.each(DEPENDENT_CASES)('a record of %s', (entityName, buildValues) => {
  test('follows a rename', async () => {
    const { id } = await admin.createRecord(entityName, buildValues('South'));

    await renameSouth();

    expect(await admin.getData(`/${entityName}/${id}`)).toMatchObject(buildValues('Southern'));
  });

  test('gets the new name when it arrives with the former one', async () => {
    await renameSouth();

    const record = await admin.createRecord(entityName, buildValues('South'));

    expect(record).toMatchObject(buildValues('Southern'));
  });
});

describe('stored values', () => {
  test.each(['Southern', 'SOUTH', "Over $5 o'clock $$", 'North'])('become %s', async (name) => {
    const lead = await createLeadIn('South');

    await renameSouth(name);

    expect(await getLeadOption(lead)).toBe(name);
  });

  test('are renamed beyond the first batch by a job', async () => {
    await queryWorkspace(
      admin,
      `INSERT INTO leads (workspace_id, id, source, custom_fields)
       SELECT $workspaceId, gen_random_uuid(), 'import', '{"${region.id}": "South"}'
       FROM generate_series(1, ${MULTI_BATCH_ROW_COUNT})`,
    );
    await renameSouth();

    await finishBatchTasks(admin);

    const conditions = JSON.stringify([{ field, operator: 'not_equals', value: 'Southern' }]);
    expect(await admin.getData('/leads', { conditions })).toEqual([]);
  });

  test('are rescored when their option joins a scored one', async () => {
    await admin.createRecord('scoring-rules', {
      field,
      operator: 'equals',
      value: 'North',
      points: 20,
    });
    const { id } = await createLeadIn('South');

    await renameSouth('North');

    await expect.poll(() => admin.getData(`/leads/${id}`)).toHaveProperty('score', 20);
  });

  test.each([
    [{ options: ['North', 'West'] }, 'South'],
    [{ options: ['North', 'East'], renamedOptions: [{ from: 'South', to: null }] }, 'South'],
    [{ options: ['North', 'East', 'West'] }, 'South'],
    [{ options: ['South', 'North'] }, 'South'],
  ])('after the update %j are %s', async (changes, expectedOption) => {
    const lead = await createLeadIn('South');

    await admin.updateRecord('custom-fields', region, changes);

    expect(await getLeadOption(lead)).toBe(expectedOption);
  });
});

describe('a phone that was offline during a rename', () => {
  test('creates a lead that has the new name and its score', async () => {
    await admin.createRecord('scoring-rules', {
      field,
      operator: 'equals',
      value: 'South',
      points: 20,
    });
    await renameSouth();

    const lead = await createLeadIn('South');

    expect(lead).toMatchObject({ customFields: { [region.id]: 'Southern' }, score: 20 });
  });

  test('follows two renames', async () => {
    await admin.updateRecord('custom-fields', await renameSouth(), {
      options: ['Sud', 'North'],
      renamedOptions: [{ from: 'Southern', to: 'Sud' }],
    });

    expect(await getLeadOption(await createLeadIn('South'))).toBe('Sud');
  });

  test('changes the renamed value without a conflict', async () => {
    const lead = await createLeadIn('South');
    await renameSouth();

    const result = await admin.submitUpdate('leads', lead, {
      customFields: { [region.id]: 'North' },
    });

    expect(result.status).toBe('applied');
  });

  test('changes only the option of a rule', async () => {
    const values = { field, operator: 'equals', value: 'North', points: 20 };
    const rule = await admin.createRecord('scoring-rules', values);
    await renameSouth();

    const savedRule = await admin.updateRecord('scoring-rules', rule, { value: 'South' });

    expect(savedRule.value).toBe('Southern');
  });

  test('adds an option without undoing the rename', async () => {
    await renameSouth();

    const { options } = await admin.updateRecord('custom-fields', region, {
      options: ['North', 'South', 'West'],
    });

    expect(options).toEqual(['North', 'Southern', 'West']);
  });
});

test('a former name can become an option of its own', async () => {
  const options = ['Southern', 'North', 'South'];
  await admin.updateRecord('custom-fields', await renameSouth(), { options });

  expect(await getLeadOption(await createLeadIn('South'))).toBe('South');
});

describe('removing an option', () => {
  const removeSouth = () =>
    admin.updateRecord('custom-fields', region, { options: ['North', 'West'] });

  test.each([
    ['disables a workflow that names it', 'South', removeSouth, false],
    ['keeps a workflow that names another', 'North', removeSouth, true],
    ['keeps a workflow when it is renamed', 'South', renameSouth, true],
  ])('%s', async (_description, value, changeOptions, expectedEnabled) => {
    const conditions = [{ field, operator: 'not_equals', value }];
    const { id } = await createWorkflowFixture(admin, { conditions });

    await changeOptions();

    expect(await admin.getData(`/workflows/${id}`)).toHaveProperty('enabled', expectedEnabled);
  });

  test('returns a scheduled campaign that names it to draft', async () => {
    const segment = { conditions: [{ field, operator: 'not_equals', value: 'South' }] };
    const { id } = await admin.createRecord('campaigns', { name: 'News', segment });
    await queryWorkspace(
      admin,
      `UPDATE campaigns SET state = 'scheduled', scheduled_at = now() + interval '1 day'
       WHERE workspace_id = $workspaceId`,
    );

    await removeSouth();

    expect(await admin.getData(`/campaigns/${id}`)).toMatchObject({
      state: 'draft',
      errorCode: 'AUDIENCE_OUTDATED',
    });
  });
});
