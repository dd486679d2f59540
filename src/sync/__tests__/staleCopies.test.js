import { launchSyncedApp } from '../../../dev/testing/headlessApp';
import { createSalesWorkspace } from '../../../dev/testing/salesWorkspace';
import { generateId } from '../../utils/ids';
import { retainFile } from '../fileUploads';
import { SERVER_QUERY_PREFIX } from '../serverQueries';

let workspace;
let sync;

beforeEach(async () => {
  workspace = await createSalesWorkspace();
  ({ sync } = await launchSyncedApp(workspace));
});

/** The server answers another scope with `resyncRequired`, as it does after an erasure. */
function reloadCache() {
  sync.cache.updatePullState({ scope: 'outdated' });
  return sync.requestSync();
}

async function storeOpenedFile() {
  const attachment = { id: generateId(), fileName: 'card.jpg', contentType: 'image/jpeg', size: 5 };
  await workspace.platform.pendingFiles.storeFile(attachment, { formDataValue: 'photo' });
  await retainFile(sync.fileIndex, attachment);
  return attachment;
}

test('a reload deletes the opened files that no record lists any more', async () => {
  const listedFile = await storeOpenedFile();
  await storeOpenedFile();
  const parent = { parentType: 'contact', parentId: workspace.contact.id };
  workspace.saveRecord('activities', { ...parent, kind: 'note', attachments: [listedFile] });

  await reloadCache();

  expect(await workspace.platform.pendingFiles.listFileIds()).toEqual([listedFile.id]);
});

test('a reload removes stored reports', async () => {
  const queryKey = [SERVER_QUERY_PREFIX, 'review'];
  sync.queryClient.setQueryData(queryKey, { customerName: 'Priya Raman' });

  await reloadCache();

  expect(sync.queryClient.getQueryData(queryKey)).toBeUndefined();
});

test("a reload discards an erased person's rejected edit, and keeps other rejections", async () => {
  const { contact, saveRecord, server } = workspace;
  server.faults.rejectNextItem('DUPLICATE_CONTACT');
  server.faults.rejectNextItem('DUPLICATE_LEAD');
  await sync.edits.updateRecord('contacts', contact, { phone: '555 0199' });
  await sync.edits.createRecord('leads', { lastName: 'Berg' });
  saveRecord('contacts', { id: contact.id, erasedAt: new Date().toISOString() });

  await reloadCache();

  expect(sync.outbox.listItems()).toMatchObject([{ entity: 'leads' }]);
});
