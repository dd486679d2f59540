import { beforeAll, describe, expect, test } from 'vitest';
import { createMemberActor, createSystemActor } from '../../../src/services/core/access/actors.js';
import {
  buildVisibilitySql,
  getVisibleOwnerId,
  isOwnerVisible,
} from '../../../src/services/core/access/visibility.js';
import { findVisibleRecords } from '../../../src/services/core/access/visibleRecords.js';
import { leadEntity } from '../../../src/services/sales/leads/entities.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';

const ALL_LAST_NAMES = ['Other', 'Own', 'Unassigned'];

let admin;
let rep;
let leads;

function listLastNames(records) {
  return records.map((record) => record.lastName).sort();
}

beforeAll(async () => {
  admin = await createAdminClient();
  const unassignedLead = await createLeadFixture(admin, { lastName: 'Unassigned' });
  rep = await addMemberClient(admin, 'rep');
  leads = [
    unassignedLead,
    await createLeadFixture(admin, { lastName: 'Own', ownerId: rep.member.id }),
    await createLeadFixture(admin, { lastName: 'Other', ownerId: admin.member.id }),
  ];
});

describe.each([
  ['an admin', () => createMemberActor(admin.member), ALL_LAST_NAMES],
  ['a rep', () => createMemberActor(rep.member), ['Own']],
  ['the system', () => createSystemActor('maintenance'), ALL_LAST_NAMES],
  ['a non-member without readAll', () => ({ type: 'api_key', permissions: ['leads.read'] }), []],
  ['a context without an actor', () => undefined, []],
])('the leads visible to %s', (_description, createActor, expectedLastNames) => {
  const buildContext = () => ({ workspaceId: admin.workspace.id, actor: createActor() });

  test('match the Sequelize condition', async () => {
    const records = await findVisibleRecords(buildContext(), leadEntity, {});

    expect(listLastNames(records)).toEqual(expectedLastNames);
  });

  test('match the SQL condition', async () => {
    const rows = await queryWorkspace(
      admin,
      `SELECT last_name AS "lastName" FROM leads
       WHERE workspace_id = $workspaceId AND ${buildVisibilitySql('owner_id')}`,
      { visibleOwnerId: getVisibleOwnerId(buildContext(), 'leads.readAll') },
    );

    expect(listLastNames(rows)).toEqual(expectedLastNames);
  });

  test('pass the row check', () => {
    const context = buildContext();

    const records = leads.filter((lead) => isOwnerVisible(context, 'leads.readAll', lead.ownerId));

    expect(listLastNames(records)).toEqual(expectedLastNames);
  });
});
