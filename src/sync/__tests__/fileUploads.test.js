import { editOffline, launchApp, launchSyncedApp } from '../../../dev/testing/headlessApp';
import { createSalesWorkspace } from '../../../dev/testing/salesWorkspace';
import { ApiError, NETWORK_ERROR_CODE } from '../../api/ApiError';
import { generateId } from '../../utils/ids';

let workspace;
let attachment;
let sync;
let uploadSpy;

// Each test starts after a restart, with a note and its photo in the outbox.
beforeEach(async () => {
  workspace = await createSalesWorkspace();
  attachment = { id: generateId(), fileName: 'site.jpg', contentType: 'image/jpeg', size: 5 };
  const { sync: firstSync } = await launchSyncedApp(workspace);
  await workspace.platform.pendingFiles.storeFile(attachment, { formDataValue: 'photo' });
  const note = { parentType: 'contact', parentId: workspace.contact.id, kind: 'note', body: '' };
  await editOffline(workspace, firstSync, ({ createRecord }) =>
    createRecord(
      'activities',
      { ...note, attachmentIds: [attachment.id] },
      { uploads: [attachment] },
    ),
  );
  firstSync.closeSync();

  ({ sync } = await launchApp(workspace.platform));
  uploadSpy = jest.spyOn(sync.api, 'uploadForm').mockResolvedValue(attachment);
});

test('uploads a file once, also when its note needs a second attempt', async () => {
  workspace.server.faults.failNextRequest('POST /outbox', 500, 'INTERNAL_ERROR');

  await sync.requestSync();
  await sync.requestSync();

  expect(uploadSpy.mock.calls).toEqual([[`/attachments?id=${attachment.id}`, { file: 'photo' }]]);
  expect(workspace.listSentPayloads().at(-1).attachmentIds).toEqual([attachment.id]);
  expect(workspace.listRecords('activities')).toHaveLength(1);
});

test('keeps an uploaded file at the next launch', async () => {
  await sync.requestSync();
  sync.closeSync();

  await launchApp(workspace.platform);

  expect(await workspace.platform.pendingFiles.listFileIds()).toEqual([attachment.id]);
});

test('deletes an uploaded file at sign-out', async () => {
  await sync.requestSync();
  sync.closeSync();
  const { session } = await launchApp(workspace.platform);

  await session.signOut();

  expect(await workspace.platform.pendingFiles.listFileIds()).toEqual([]);
});

test("deletes a discarded draft's file at the next launch", async () => {
  await workspace.platform.pendingFiles.storeFile({ id: generateId() }, { formDataValue: 'draft' });
  sync.closeSync();

  await launchApp(workspace.platform);

  expect(await workspace.platform.pendingFiles.listFileIds()).toEqual([attachment.id]);
});

test('keeps the note as rejected when its file is gone', async () => {
  await workspace.platform.pendingFiles.deleteFile(attachment.id);

  await sync.requestSync();

  expect(sync.outbox.listItems()).toMatchObject([{ error: { code: 'ATTACHMENT_NOT_FOUND' } }]);
});

test.each(['NOT_A_MEMBER', 'TWO_STEP_SETUP_REQUIRED'])(
  'sends the note once %s has passed',
  async (code) => {
    uploadSpy.mockRejectedValueOnce(new ApiError({ status: 403, code }));

    await sync.requestSync();
    await sync.requestSync();

    expect(workspace.listRecords('activities')).toHaveLength(1);
  },
);

test('sends later changes after an upload times out', async () => {
  uploadSpy.mockRejectedValue(new ApiError({ code: NETWORK_ERROR_CODE, isTimeout: true }));
  await sync.edits.createRecord('leads', { lastName: 'Raman' });

  await sync.requestSync();
  await sync.requestSync();
  await sync.requestSync();

  expect(workspace.listRecords('leads')).toHaveLength(1);
  expect(sync.outbox.listItems()).toMatchObject([{ error: { code: 'UPLOAD_TIMEOUT' } }]);
});

test('uploads the file of a workspace that is not open', async () => {
  const { server, platform, user } = workspace;
  sync.closeSync();
  const { session } = await launchApp(platform);
  const otherWorkspace = server.accounts.addWorkspace({ name: 'Fjord Cycles', currency: 'EUR' });
  server.accounts.addMember(user, otherWorkspace.id, 'admin');
  await session.switchWorkspace(otherWorkspace.id);
  server.setResponse('POST /attachments', attachment);
  const offlineAttemptCount = server.listRequests('POST /attachments').length;

  await session.getState().workspaceSync.requestSync();

  expect(server.listRequests('POST /attachments')).toHaveLength(offlineAttemptCount + 1);
  expect(workspace.listRecords('activities')).toHaveLength(1);
});
