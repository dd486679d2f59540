import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { sequelize } from '../../../src/config/database.js';
import { queryRows } from '../../../src/services/core/records/transactions.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { createContactFixture } from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';

const BULK_ROW_COUNT = 5000;
const WRITER_COUNT = 5;
const UPDATES_PER_WRITER = 25;
const WORKSPACE_SQL = 'WHERE workspace_id = $workspaceId';

// `toggleSql` moves a row between two counter rows. `insertSql` divides the rows between them 2:1.
const COUNTERS = [
  {
    counterTable: 'lead_counts',
    deltaTable: 'lead_count_deltas',
    sourceTable: 'leads',
    insertSql: `INSERT INTO leads (workspace_id, id, source, status)
      SELECT $workspaceId, gen_random_uuid(), 'import',
        CASE number % 3 WHEN 0 THEN 'contacted' ELSE 'new' END
      FROM generate_series(1, $rowCount) AS number`,
    toggleSql: `status = CASE status WHEN 'new' THEN 'contacted' ELSE 'new' END`,
    counterSql: `SELECT owner_id, status, source, lead_count
      FROM lead_counts ${WORKSPACE_SQL} AND lead_count <> 0`,
    expectedSql: `SELECT owner_id, status, source, count(*)::integer AS lead_count
      FROM leads ${WORKSPACE_SQL} GROUP BY 1, 2, 3`,
  },
  {
    counterTable: 'opportunity_totals',
    deltaTable: 'opportunity_total_deltas',
    sourceTable: 'opportunities',
    insertSql: `INSERT INTO opportunities
        (workspace_id, id, contact_id, title, amount, close_date, status, stage_id)
      SELECT $workspaceId::uuid, gen_random_uuid(), $contactId, 'Shelving', number * 1.01,
        '2099-01-15', CASE number % 3 WHEN 0 THEN 'won' ELSE 'open' END,
        (SELECT id FROM stages ${WORKSPACE_SQL} LIMIT 1)
      FROM generate_series(1, $rowCount) AS number`,
    toggleSql: `status = CASE status WHEN 'open' THEN 'won' ELSE 'open' END, amount = amount + 0.07`,
    counterSql: `SELECT status, close_month, owner_id, stage_id, opportunity_count, amount
      FROM opportunity_totals ${WORKSPACE_SQL} AND (opportunity_count <> 0 OR amount <> 0)`,
    expectedSql: `SELECT status, to_char(close_date, 'YYYY-MM') AS close_month, owner_id, stage_id,
        count(*)::integer AS opportunity_count, sum(amount) AS amount
      FROM opportunities ${WORKSPACE_SQL} GROUP BY 1, 2, 3, 4`,
  },
  {
    counterTable: 'ticket_counts',
    deltaTable: 'ticket_count_deltas',
    sourceTable: 'tickets',
    insertSql: `INSERT INTO tickets (workspace_id, id, number, contact_id, subject, type, priority,
        source, opened_at, due_at, status)
      SELECT $workspaceId, gen_random_uuid(), number, $contactId, 'Delivery', 'inquiry', 'normal',
        'manual', now(), '2099-01-15', CASE number % 3 WHEN 0 THEN 'pending' ELSE 'open' END
      FROM generate_series(1, $rowCount) AS number`,
    toggleSql: `status = CASE status WHEN 'open' THEN 'pending' ELSE 'open' END`,
    counterSql: `SELECT assignee_id, status, priority, type, ticket_count
      FROM ticket_counts ${WORKSPACE_SQL} AND ticket_count <> 0`,
    expectedSql: `SELECT assignee_id, status, priority, type, count(*)::integer AS ticket_count
      FROM tickets ${WORKSPACE_SQL} GROUP BY 1, 2, 3, 4`,
  },
];

let admin;

/** Returns a function that runs SQL in one transaction, which is rolled back after the test. */
async function beginTestTransaction() {
  const transaction = await sequelize.transaction();
  onTestFinished(() => transaction.rollback());
  return (sql) => queryRows({ workspaceId: admin.workspace.id, transaction }, sql);
}

beforeEach(async () => {
  admin = await createAdminClient();
});

describe.each(COUNTERS)('$counterTable', (counter) => {
  const updateSql = `UPDATE ${counter.sourceTable} SET ${counter.toggleSql} ${WORKSPACE_SQL}`;

  async function insertSourceRows(rowCount) {
    const { id: contactId } = await createContactFixture(admin);
    return queryWorkspace(admin, `${counter.insertSql} RETURNING id`, { rowCount, contactId });
  }

  function selectSums(sql) {
    return queryWorkspace(admin, `${sql} ORDER BY status`);
  }

  test('is exact after one statement updates 5,000 rows', async () => {
    await insertSourceRows(BULK_ROW_COUNT);

    await queryWorkspace(admin, updateSql);

    expect(await selectSums(counter.counterSql)).toEqual(await selectSums(counter.expectedSql));
  });

  test('is exact after one statement deletes several rows', async () => {
    const ids = (await insertSourceRows(20)).slice(0, 7).map((row) => row.id);

    const deleteSql = `DELETE FROM ${counter.sourceTable} ${WORKSPACE_SQL} AND id = ANY($ids)`;
    await queryWorkspace(admin, deleteSql, { ids });

    expect(await selectSums(counter.counterSql)).toEqual(await selectSums(counter.expectedSql));
  });

  test('is written once for each key that a statement changes', async () => {
    await insertSourceRows(101);
    const runQuery = await beginTestTransaction();
    const countSql = `SELECT (n_tup_ins + n_tup_upd)::integer AS "writeCount"
      FROM pg_stat_xact_user_tables WHERE relname = '${counter.counterTable}'`;
    const [{ writeCount: initialWriteCount }] = await runQuery(countSql);

    await runQuery(updateSql);
    await runQuery('SET CONSTRAINTS ALL IMMEDIATE');

    expect(await runQuery(countSql)).toEqual([{ writeCount: initialWriteCount + 2 }]);
  });

  // queryWorkspace does not retry, so a deadlock fails the test.
  test('is exact after concurrent writers move rows in opposite directions', async () => {
    const rows = await insertSourceRows(WRITER_COUNT);

    await Promise.all(
      rows.map(async (row) => {
        for (let updateCount = 0; updateCount < UPDATES_PER_WRITER; updateCount += 1) {
          await queryWorkspace(admin, `${updateSql} AND id = $id`, row);
        }
      }),
    );

    expect(await selectSums(counter.counterSql)).toEqual(await selectSums(counter.expectedSql));
  });

  test('keeps no delta after the commit', async () => {
    await insertSourceRows(3);

    const deltas = await queryWorkspace(admin, `SELECT * FROM ${counter.deltaTable}`);

    expect(deltas).toEqual([]);
  });
});

test('enable_counter sums the existing rows and the later rows of a new counter', async () => {
  const runQuery = await beginTestTransaction();
  const insertSql = `INSERT INTO sample_orders VALUES ($workspaceId, 'paid', 10.25)`;
  await runQuery('CREATE TABLE sample_orders (workspace_id uuid, status text, amount numeric)');
  await runQuery(`CREATE TABLE sample_order_totals (
    workspace_id uuid, status text, amount numeric, UNIQUE NULLS NOT DISTINCT (workspace_id, status)
  )`);
  await runQuery(insertSql);

  await runQuery(`CALL enable_counter(
    'sample_order_totals', 'sample_order_total_deltas', 'sample_orders', '{status}', '{amount}', 'status, amount'
  )`);
  await runQuery(insertSql);
  await runQuery('SET CONSTRAINTS ALL IMMEDIATE');

  const totals = await runQuery('SELECT status, amount FROM sample_order_totals');
  expect(totals).toEqual([{ status: 'paid', amount: '20.50' }]);
});
