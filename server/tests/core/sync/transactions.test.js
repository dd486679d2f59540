import { expect, onTestFinished, test } from 'vitest';
import { sequelize } from '../../../src/config/database.js';
import { Member } from '../../../src/models/Member.js';
import { createLead } from '../../../src/services/sales/leads/leads.js';
import { queryRows, runInTransaction } from '../../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';

const SQLSTATE_LOCK_NOT_AVAILABLE = '55P03';

test('throws the error of the statement that aborted the transaction', async () => {
  const admin = await createAdminClient();
  const systemContext = await findSystemContext(admin.workspace.id, 'maintenance');
  await admin.createRecord('routing-rules', { targetMemberIds: [admin.member.id] });
  const transaction = await sequelize.transaction();
  onTestFinished(() => transaction.rollback());
  await Member.update({ displayName: 'Ada' }, { where: { id: admin.member.id }, transaction });

  const pendingLead = runInTransaction(systemContext, async (context) => {
    await queryRows(context, "SET LOCAL lock_timeout = '10ms'");
    return createLead(context, { lastName: 'Raman' });
  });

  await expect(pendingLead).rejects.toHaveProperty('parent.code', SQLSTATE_LOCK_NOT_AVAILABLE);
});
