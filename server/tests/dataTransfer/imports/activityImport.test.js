import { beforeEach, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import {
  importFile,
  importRecords,
  listIssueCodes,
  undoImport,
} from '../../helpers/importFixtures.js';
import { createContactFixture, createLeadFixture } from '../../helpers/salesFixtures.js';

let admin;
let contact;
beforeEach(async () => {
  admin = await createAdminClient({ timeZone: 'Asia/Tokyo' });
  contact = await createContactFixture(admin, { name: 'Tom Berg', email: 'tom@example.com' });
});

test.each([
  [
    'Note - Content,Note - Contact person,Note - Add time\nLikes blue,Tom Berg,2026-03-04 09:30',
    { kind: 'note', body: 'Likes blue', at: '2026-03-04T00:30:00.000Z' },
  ],
  [
    'Call Title,Call notes,Associated Contact\nIntro,Went well,T. B. (tom@example.com)',
    { kind: 'call', body: 'Intro\nWent well' },
  ],
  [
    'Subject,Type,Done,Due date,Due time,Email\nRing back,Call,To do,2026-03-04,2:00 PM,tom@example.com',
    { kind: 'task', done: false, dueAt: '2026-03-04T05:00:00.000Z' },
  ],
  ['Subject,Status,Contact\nSend samples,Completed,Tom Berg', { kind: 'task', done: true }],
  [
    'Text,Author,Contact\nLikes blue,Former Colleague,Tom Berg',
    { body: 'Likes blue\nAuthor: Former Colleague', byMemberId: null },
  ],
])('imports %j', async (content, expectedValues) => {
  expect(await importRecords(admin, 'activities', content)).toMatchObject([
    { parentId: contact.id, ...expectedValues },
  ]);
});

test('prefers the deal that a row names by its imported id', async () => {
  const [deal] = await importRecords(admin, 'opportunities', 'Deal - ID,Deal - Title\n11,Kits');

  const notes = await importRecords(admin, 'activities', 'Note,Deal ID,Contact\nHi,11,Tom Berg');

  expect(notes).toMatchObject([{ parentType: 'opportunity', parentId: deal.id }]);
});

test('rejects a row whose name no record or several records have', async () => {
  await createContactFixture(admin, { name: 'Tom Berg', email: null });

  const result = await importFile(admin, 'activities', 'Note,Contact\nHi,Tom Berg\nHi,Mei Tan');

  expect(await listIssueCodes(admin, result)).toEqual([['RECORD_NOT_FOUND'], ['RECORD_NOT_FOUND']]);
});

test('gives a task to the owner when its assignee cannot open the record', async () => {
  const { member } = await addMemberClient(admin, 'rep');
  await createLeadFixture(admin, { email: 'mei@example.com', ownerId: admin.member.id });
  const content = `Subject,Done,Assignee,Email\nRing,No,${member.email},mei@example.com`;

  const tasks = await importRecords(admin, 'activities', content);

  expect(tasks).toMatchObject([{ assigneeId: admin.member.id }]);
});

test('adds only the new rows of a longer file', async () => {
  const content = 'Note,Date,Contact\nNo answer,2026-03-04,Tom Berg';
  await importFile(admin, 'activities', content);

  const result = await importFile(admin, 'activities', `${content}\nNo answer,2026-03-05,Tom Berg`);

  expect(result).toMatchObject({ duplicateCount: 1, createdCount: 1 });
});

test('deletes its activities on undo', async () => {
  await undoImport(admin, await importFile(admin, 'activities', 'Note,Contact\nHi,Tom Berg'));

  expect(await admin.getData('/activities')).toEqual([]);
});
