// Sets a workspace's daily mail limit, which then no longer rises by itself.
import pg from 'pg';

const [workspaceSlug, limitText = ''] = process.argv.slice(2);
if (!process.env.DATABASE_URL || !/^(\d{1,9}|default)$/.test(limitText)) {
  console.error(
    'Usage, with DATABASE_URL: npm run mail:limit -- <workspace slug> <limit | default>',
  );
  process.exit(1);
}

const client = new pg.Client(process.env.DATABASE_URL);
try {
  await client.connect();
  const { rowCount } = await client.query(
    'UPDATE workspaces SET daily_mail_limit = $2, mail_limit_raised_at = NULL WHERE slug = $1',
    [workspaceSlug, limitText === 'default' ? null : Number(limitText)],
  );
  if (rowCount === 0) {
    throw new Error(`no workspace has slug "${workspaceSlug}"`);
  }
  console.log(`Set the daily mail limit of "${workspaceSlug}" to ${limitText}`);
} catch (error) {
  console.error(`Cannot set the mail limit: ${error.message || error.code}`);
  process.exitCode = 1;
} finally {
  await client.end();
}
