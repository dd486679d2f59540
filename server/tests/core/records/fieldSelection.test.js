import { pick } from 'es-toolkit';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { sequelize } from '../../../src/config/database.js';
import { collectFromFeatures } from '../../../src/features/index.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createLeadFixture, createOpportunityFixture } from '../../helpers/salesFixtures.js';
import { EARLIEST_INSTANT } from '../../helpers/syncFixtures.js';
import { createPopulatedWorkspace } from '../access/accessFixtures.js';

const ENTITY_NAMES = collectFromFeatures('entities')
  .filter((entity) => entity.model)
  .map((entity) => entity.name);

describe('the fields parameter', () => {
  let admin;
  let leads;

  beforeAll(async () => {
    admin = await createAdminClient();
    leads = [
      await createLeadFixture(admin, { firstName: 'Anna' }),
      await createLeadFixture(admin, { firstName: 'Ben' }),
    ];
  });

  test.each([{}, { workingSet: true }, { updatedSince: EARLIEST_INSTANT }])(
    'limits the records of query %j to the named fields',
    async (query) => {
      const records = await admin.getData('/leads', { ...query, fields: 'firstName,createdAt' });

      expect(new Set(records)).toEqual(
        new Set(leads.map((lead) => pick(lead, ['firstName', 'createdAt']))),
      );
    },
  );

  test('combines with a search', async () => {
    const records = await admin.getData('/leads', { q: 'anna', fields: 'id' });

    expect(records).toEqual([{ id: leads[0].id }]);
  });

  test('pages without the id and the sort field', async () => {
    const query = { fields: 'firstName', limit: 1 };

    const { body } = await admin.http.get('/leads').query(query);
    const nextRecords = await admin.getData('/leads', { ...query, cursor: body.meta.nextCursor });

    expect([...body.data, ...nextRecords]).toEqual([{ firstName: 'Ben' }, { firstName: 'Anna' }]);
  });

  test('selects no other column', async () => {
    const querySpy = vi.spyOn(sequelize, 'query');

    await admin.getData('/leads', { fields: 'firstName' });

    const [sql] = querySpy.mock.calls.find(([text]) => String(text).includes('selected_fields'));
    querySpy.mockRestore();
    expect(sql).not.toContain('last_name');
  });

  test('returns a derived field', async () => {
    const { contactName } = await createOpportunityFixture(admin);

    const records = await admin.getData('/opportunities', { fields: 'contactName' });

    expect(records).toEqual([{ contactName }]);
  });

  test('returns no hidden record', async () => {
    const rep = await addMemberClient(admin, 'rep');

    expect(await rep.getData('/leads', { fields: 'id' })).toEqual([]);
  });

  test.each(['nickname', 'fieldEdits', 'constructor', 'id,', 'first_name', 'id" --', ''])(
    'rejects %j',
    async (fields) => {
      const { body } = await admin.http.get('/leads').query({ fields });

      expect(body.error).toMatchObject({
        code: 'VALIDATION_FAILED',
        details: [{ field: 'fields' }],
      });
    },
  );
});

describe('the list of every entity', () => {
  let admin;

  beforeAll(async () => {
    ({ admin } = (await createPopulatedWorkspace()).clientsByRole);
  });

  test.each(ENTITY_NAMES)('serializes %s as the working set does', async (entityName) => {
    const workingSet = await admin.getData(`/${entityName}`, { workingSet: true });

    const records = await admin.getData(`/${entityName}`);

    expect(workingSet).toEqual(expect.arrayContaining(records));
  });

  test.each(ENTITY_NAMES)('accepts fields for %s', async (entityName) => {
    const completeRecords = await admin.getData(`/${entityName}`);

    const records = await admin.getData(`/${entityName}`, { fields: 'id' });

    expect(records).toEqual(completeRecords.map(({ id }) => ({ id })));
  });
});
