import { launchApp } from '../../../dev/testing/headlessApp';
import { createTestWorkspace } from '../../../dev/testing/testWorkspace';

const ROUTE = 'POST /workspaces';

let server;
let api;

beforeEach(async () => {
  const workspace = await createTestWorkspace();
  server = workspace.server;
  api = (await launchApp(workspace.platform)).session.api;
});

function postWorkspace(name = 'Fjord Cycles') {
  return Promise.allSettled([api.post('/workspaces', { name, currency: 'EUR' })]);
}

function countSentKeys() {
  return new Set(server.listRequests(ROUTE).map(({ headers }) => headers['idempotency-key'])).size;
}

test('repeats the key of a request whose response was lost', async () => {
  server.faults.loseNextResponse(ROUTE);
  await postWorkspace();

  await postWorkspace();

  expect(countSentKeys()).toBe(1);
});

test('uses a new key after a response', async () => {
  await postWorkspace();

  await postWorkspace();

  expect(countSentKeys()).toBe(2);
});

test('uses a new key for other values', async () => {
  server.faults.loseNextResponse(ROUTE);
  await postWorkspace();

  await postWorkspace('Northfield');

  expect(countSentKeys()).toBe(2);
});

test('uses a new key after another write succeeded', async () => {
  server.faults.loseNextResponse(ROUTE);
  await postWorkspace();
  await api.patch('/me', { displayName: 'Ada King' });

  await postWorkspace();

  expect(countSentKeys()).toBe(2);
});

test('repeats the key of an upload whose response was lost', async () => {
  const uploadFile = () => Promise.allSettled([api.uploadForm('/attachments', { file: 'Quote' })]);
  server.faults.loseNextResponse('POST /attachments');
  await uploadFile();

  await uploadFile();

  const [firstKey, secondKey] = server
    .listRequests('POST /attachments')
    .map(({ headers }) => headers['idempotency-key']);
  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});
