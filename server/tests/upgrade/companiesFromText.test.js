import { afterAll, beforeAll, expect, test } from 'vitest';
import { createReleaseDatabase } from '../helpers/releaseDatabase.js';

const CONTACTS = [
  ['elin@kestrel.example', 'Kestrel Aviation'],
  ['ravi@kestrel.example', 'Kestrel Aviation'],
  ['sam@kestrel.example', 'Kestrel Ltd'],
  ['support@kestrel.example', null],
  ['pilot@gmail.com', 'KESTREL aviation'],
  ['ada@gmail.com', 'Andes Freight'],
  ['bo@gmail.com', null],
  ['max@web.de', 'Web Works'],
  ['al@cox.net', 'Cox Plumbing'],
  ['di@cox.net', 'Delta Florists'],
  ['jo@bluebell.example', 'The Bluebell Bakery'],
  ['li@orbit-group.example', 'Orbit'],
  ['mo@agency.example', 'Fjord Tours'],
];

const CONTACTS_SQL = 'SELECT id, company, updated_at, version FROM contacts ORDER BY id';

let database;
let releasedContacts;

beforeAll(async () => {
  database = await createReleaseDatabase('1.1.0');
  const [{ workspace_id: workspaceId }] = await database.queryRows('TABLE contacts');
  for (const [email, company] of CONTACTS) {
    await database.queryRows(
      `INSERT INTO contacts (workspace_id, id, name, email, company)
       VALUES ($1, gen_random_uuid(), $2, $2, $3)`,
      [workspaceId, email, company],
    );
  }
  releasedContacts = await database.queryRows(CONTACTS_SQL);

  await database.applyMigrations();
});

afterAll(() => database.removeDatabase());

async function findCompany(tableName, column, value) {
  const [company] = await database.queryRows(
    `SELECT name, domain FROM companies
     WHERE id = (SELECT company_id FROM ${tableName} WHERE ${column} = $1)`,
    [value],
  );
  return company ?? null;
}

const KESTREL = { name: 'Kestrel Aviation', domain: 'kestrel.example' };
const BERG = { name: 'Berg Tools', domain: 'berg.example' };

test.each([
  ['elin@kestrel.example', KESTREL],
  ['sam@kestrel.example', KESTREL],
  ['support@kestrel.example', KESTREL],
  ['pilot@gmail.com', KESTREL],
  ['ada@gmail.com', { name: 'Andes Freight', domain: null }],
  ['max@web.de', { name: 'Web Works', domain: null }],
  ['al@cox.net', { name: 'Cox Plumbing', domain: null }],
  ['di@cox.net', { name: 'Delta Florists', domain: null }],
  ['jo@bluebell.example', { name: 'The Bluebell Bakery', domain: 'bluebell.example' }],
  ['li@orbit-group.example', { name: 'Orbit', domain: 'orbit-group.example' }],
  ['mo@agency.example', { name: 'Fjord Tours', domain: null }],
  ['bo@gmail.com', null],
])('contact %s gets company %j', async (email, expectedCompany) => {
  expect(await findCompany('contacts', 'email', email)).toEqual(expectedCompany);
});

test.each([
  ['tom@berg.example', BERG],
  ['zoe@mueller.example', null],
])("lead %s links only to a contact's company: %j", async (email, expectedCompany) => {
  expect(await findCompany('leads', 'email', email)).toEqual(expectedCompany);
});

test("an opportunity gets its contact's company", async () => {
  expect(await findCompany('opportunities', 'title', 'Warehouse fit-out')).toEqual(BERG);
});

test('contacts keep their company text, update time and version', async () => {
  expect(await database.queryRows(CONTACTS_SQL)).toEqual(releasedContacts);
});

test.each(['companies', 'company-summaries'])('the change feed has all %s', async (entityName) => {
  const changes = await database.queryRows(
    'SELECT record_id AS id FROM record_changes WHERE entity = $1 ORDER BY id',
    [entityName],
  );

  expect(changes).toEqual(await database.queryRows('SELECT id FROM companies ORDER BY id'));
});
