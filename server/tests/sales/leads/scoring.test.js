import { beforeEach, describe, expect, test } from 'vitest';
import { Lead } from '../../../src/models/Lead.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { insertLeads } from '../../helpers/syncFixtures.js';

const COMPANY_RULE = { field: 'company', operator: 'present', points: 20 };

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

function createRule(values = {}) {
  return admin.createRecord('scoring-rules', { ...COMPANY_RULE, ...values });
}

test.each([
  ['company', 'present', null, 'Northfield', 20],
  ['company', 'present', null, '  ', 0],
  ['company', 'equals', ' NORTHFIELD ', 'Northfield', 20],
  ['company', 'equals', 'North', 'Northfield', 0],
  ['email', 'contains', '@Example.', 'priya@example.com', 20],
  ['tags', 'equals', 'vip', ['Expo', 'VIP'], 20],
  ['tags', 'present', null, [], 0],
])('rule "%s %s %j" scores %j as %i', async (field, operator, value, leadValue, expectedScore) => {
  await createRule({ field, operator, value });

  const lead = await createLeadFixture(admin, { [field]: leadValue });

  expect(lead.score).toBe(expectedScore);
});

test('scores the name that a new lead takes from its companyId', async () => {
  await createRule();
  const company = await admin.createRecord('companies', { name: 'Northfield' });

  const lead = await createLeadFixture(admin, { companyId: company.id });

  expect(lead.score).toBe(COMPANY_RULE.points);
});

test.each([
  [[30, -10], 20],
  [[50, 50, 50], 100],
  [[10, -50], 0],
])('sums and clamps the points %j to %i', async (pointValues, expectedScore) => {
  await Promise.all(pointValues.map((points) => createRule({ points })));

  const lead = await createLeadFixture(admin, { company: 'Northfield' });

  expect(lead.score).toBe(expectedScore);
});

test('recalculates the score and its breakdown on an edit', async () => {
  const rule = await createRule();
  const lead = await createLeadFixture(admin);

  const editedLead = await admin.updateRecord('leads', lead, { company: 'Northfield' });

  expect(editedLead).toMatchObject({
    score: 20,
    scoreBreakdown: [{ ...COMPANY_RULE, ruleId: rule.id }],
  });
});

test.each([
  [{ points: 51 }, 'VALIDATION_FAILED'],
  [{ operator: 'equals', value: ' ' }, 'VALUE_REQUIRED'],
])('rejects a rule with %j', async (values, expectedCode) => {
  const result = await admin.submitCreate('scoring-rules', { ...COMPANY_RULE, ...values });

  expect(result.error.code).toBe(expectedCode);
});

describe('rescoring', () => {
  let lead;
  let rule;

  const getLead = () => admin.getData(`/leads/${lead.id}`);

  beforeEach(async () => {
    rule = await createRule();
    lead = await createLeadFixture(admin, { company: 'Northfield' });
  });

  test('follows a rule deletion without changing updatedAt', async () => {
    await admin.submitDelete('scoring-rules', rule);

    await expect.poll(getLead).toMatchObject({ score: 0, updatedAt: lead.updatedAt });
  });

  test('ends with the last of consecutive rule edits', async () => {
    const editedRule = await admin.updateRecord('scoring-rules', rule, { points: 30 });
    await admin.updateRecord('scoring-rules', editedRule, { points: 40 });

    await expect.poll(getLead).toMatchObject({ score: 40 });
  });

  test('reaches leads beyond the first batch', async () => {
    await insertLeads(admin, 1100);

    await createRule({ field: 'source', operator: 'equals', value: 'import', points: 5 });

    const where = { workspaceId: admin.workspace.id, score: 5 };
    await expect.poll(() => Lead.count({ where })).toBe(1100);
  });
});
