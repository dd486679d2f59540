import { expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { importFile, importRecords, listImportedRecords } from '../../helpers/importFixtures.js';

test('links each stored lead to its own imported company', async () => {
  const admin = await createAdminClient();
  const leadImport = await importFile(
    admin,
    'leads',
    'Email,Company\nana@andes.example,\nbo@example.com,Fjord\ncy@example.com,Kestrel',
  );

  const [andes, fjord] = await importRecords(
    admin,
    'companies',
    'Name,Website\nAndes,andes.example\nFjord,',
  );

  const leads = await listImportedRecords(admin, leadImport);
  expect(leads.map((lead) => lead.companyId)).toEqual([andes.id, fjord.id, null]);
});
