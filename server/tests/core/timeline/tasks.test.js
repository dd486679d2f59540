import { beforeEach, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';

let admin;
let lead;

beforeEach(async () => {
  admin = await createAdminClient();
  lead = await createLeadFixture(admin, { firstName: 'Priya', lastName: 'Raman' });
});

function submitTask(values) {
  return admin.submitCreate('activities', {
    parentType: 'lead',
    parentId: lead.id,
    kind: 'task',
    body: 'Send the quote',
    ...values,
  });
}

test('assigns a task to its author by default', async () => {
  expect((await submitTask()).record.assigneeId).toBe(admin.member.id);
});

test("includes the parent's name", async () => {
  expect((await submitTask()).record.parentName).toBe('Priya Raman');
});

test.each(['rep', 'agent'])(
  'rejects an assignee of role %s who cannot read the lead',
  async (role) => {
    const { member } = await addMemberClient(admin, role);

    const result = await submitTask({ assigneeId: member.id });

    expect(result.error.code).toBe('MEMBER_NOT_ASSIGNABLE');
  },
);

test('notifies the assignee of a new task', async () => {
  const manager = await addMemberClient(admin, 'manager');

  await submitTask({ assigneeId: manager.member.id });

  expect(await manager.getData('/notifications')).toMatchObject([
    { kind: 'task_assigned', title: 'Send the quote', parentId: lead.id },
  ]);
});

test('notifies the new assignee of a reassigned task', async () => {
  const manager = await addMemberClient(admin, 'manager');
  const { record: task } = await submitTask();

  await admin.updateRecord('activities', task, { assigneeId: manager.member.id });

  expect(await manager.getData('/notifications')).toMatchObject([{ kind: 'task_assigned' }]);
});

test('lets a member who cannot edit the parent complete only their own task', async () => {
  const marketer = await addMemberClient(admin, 'marketer');
  const { record: ownTask } = await submitTask({ assigneeId: marketer.member.id });
  const { record: otherTask } = await submitTask();

  const ownResult = await marketer.submitUpdate('activities', ownTask, { done: true });
  const otherResult = await marketer.submitUpdate('activities', otherTask, { done: true });

  expect([ownResult.status, otherResult.status]).toEqual(['applied', 'rejected']);
});

test('lists the tasks of a due time range, earliest first', async () => {
  for (const day of ['03', '01', '04', '02']) {
    await submitTask({ body: day, dueAt: `2030-01-${day}T00:00:00Z` });
  }

  const tasks = await admin.getData('/activities', {
    sort: 'dueAt',
    dueFrom: '2030-01-02T00:00:00Z',
    dueBefore: '2030-01-04T00:00:00Z',
  });

  expect(tasks.map((task) => task.body)).toEqual(['02', '03']);
});
