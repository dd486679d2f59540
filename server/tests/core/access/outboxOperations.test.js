import { beforeAll, describe, expect, test } from 'vitest';
import { collectFromFeatures } from '../../../src/features/index.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import {
  addKeyClientsByRole,
  buildValidItem,
  createPopulatedWorkspace,
  createTargetRecord,
  hasReferences,
} from './accessFixtures.js';
import { buildNoteValues, EXPECTATION_BY_ENTITY } from './outboxExpectations.js';
import { submitAsRestWrite, WRITE_CASES } from './recordWrites.js';
import { LEAD_READERS, MANAGERS, ROLES, SALES } from './roles.js';

let workspace;
let keyClientsByRole;
let otherAdmin;

beforeAll(async () => {
  workspace = await createPopulatedWorkspace();
  keyClientsByRole = await addKeyClientsByRole(workspace);
  otherAdmin = await createAdminClient();
});

function getOutcome(result) {
  return result.error?.code ?? result.status;
}

function getExpectedOutcome(role, allowedRoles) {
  return allowedRoles.includes(role) ? 'applied' : 'FORBIDDEN';
}

test('every outbox operation has an expectation', () => {
  const operations = collectFromFeatures('entities').flatMap((entity) =>
    Object.keys(entity.operations ?? {}).map((op) => `${op} ${entity.name}`),
  );

  expect(operations.sort()).toEqual(
    WRITE_CASES.map(([op, entityName]) => `${op} ${entityName}`).sort(),
  );
});

describe.each(WRITE_CASES)('%s %s', (op, entityName, roles) => {
  test.each(ROLES)(`as %s, needs one of ${roles}`, async (role) => {
    const item = await buildValidItem(workspace, entityName, op, role);

    const result = await workspace.clientsByRole[role].submitItem(item);

    expect(getOutcome(result)).toBe(getExpectedOutcome(role, roles));
  });

  test.each(ROLES)('by REST, treats an API key of role %s as that role', async (role) => {
    const { isPrivate, isMemberOnly } = EXPECTATION_BY_ENTITY[entityName];
    const item = await buildValidItem(workspace, entityName, op, role);

    const result = await submitAsRestWrite(keyClientsByRole[role], item);

    expect(getOutcome(result)).toMatch(
      isPrivate || isMemberOnly ? /^(FORBIDDEN|NOT_FOUND)$/ : getExpectedOutcome(role, roles),
    );
  });

  test.each([
    ['the outbox', (client, item) => client.submitItem(item)],
    ['REST', submitAsRestWrite],
  ])('by %s, cannot use the ids of another workspace', async (_transport, submitItem) => {
    const item = await buildValidItem(workspace, entityName, op, 'admin');
    const hasIds = op !== 'create' || hasReferences(item.payload);

    const result = await submitItem(otherAdmin, item);

    expect(getOutcome(result)).toMatch(hasIds ? /NOT_FOUND$|^MEMBER_NOT_ASSIGNABLE$/ : 'applied');
  });
});

describe.each(ROLES)('role %s', (role) => {
  test.each([
    ['leads', { tags: ['Expo'] }, LEAD_READERS],
    ['leads', { ownerId: null }, MANAGERS],
    ['opportunities', { ownerId: null }, MANAGERS],
  ])('updating %s with %j needs %j', async (entityName, changes, roles) => {
    const record = await createTargetRecord(workspace, entityName, role);

    const result = await workspace.clientsByRole[role].submitUpdate(entityName, record, changes);

    expect(getOutcome(result)).toBe(getExpectedOutcome(role, roles));
  });

  test(`creating a lead for another owner needs ${MANAGERS}`, async () => {
    const values = { lastName: 'Raman', ownerId: workspace.records.members.id };

    const result = await workspace.clientsByRole[role].submitCreate('leads', values);

    expect(getOutcome(result)).toBe(getExpectedOutcome(role, MANAGERS));
  });

  test(`adding a note to a lead needs ${SALES}`, async () => {
    const values = buildNoteValues('lead', workspace.records.leads);

    const result = await workspace.clientsByRole[role].submitCreate('activities', values);

    expect(result.status).toBe(SALES.includes(role) ? 'applied' : 'rejected');
  });
});
