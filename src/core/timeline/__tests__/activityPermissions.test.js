import { canEditActivity } from '../activityPermissions';

const rep = { member: { id: 'rep' }, permissions: ['leads.edit'] };
const admin = { member: { id: 'admin' }, permissions: ['leads.edit', 'settings.manage'] };
const marketer = { member: { id: 'marketer' }, permissions: [] };

test.each([
  ['an author edits a note', rep, { kind: 'note', byMemberId: 'rep' }, true],
  ['a rep cannot edit another member’s note', rep, { kind: 'note', byMemberId: 'admin' }, false],
  ['an admin edits any note', admin, { kind: 'note', byMemberId: 'rep' }, true],
  ['an event is read-only', admin, { kind: 'note', event: { type: 'conflict' } }, false],
  ['an email is read-only', admin, { kind: 'email', byMemberId: 'admin' }, false],
  ['a rep edits another member’s task', rep, { kind: 'task', assigneeId: 'admin' }, true],
  [
    'an assignee edits a task on a read-only record',
    marketer,
    { kind: 'task', assigneeId: 'marketer' },
    true,
  ],
  [
    'another task on a read-only record is read-only',
    marketer,
    { kind: 'task', assigneeId: 'rep' },
    false,
  ],
])('%s', (_name, profile, activity, expectedResult) => {
  expect(canEditActivity(profile, { parentType: 'lead', ...activity })).toBe(expectedResult);
});
