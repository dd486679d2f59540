import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { noop, range } from 'es-toolkit';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { Attachment } from '../../../src/models/Attachment.js';
import { InboundMail } from '../../../src/models/InboundMail.js';
import { inboundMailQueue } from '../../../src/queues/inboundMailQueue.js';
import { MAX_WAITER_COUNT_PER_KEY } from '../../../src/services/core/concurrency/fairSemaphore.js';
import {
  readContentSlices,
  SLICE_BYTE_COUNT,
} from '../../../src/services/core/files/fileContents.js';
import {
  MAX_WORKSPACE_TRANSFER_COUNT,
  runWithFileMemory,
  transferSemaphore,
} from '../../../src/services/core/files/transfers.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { receiveMail, sendMessageFixture } from '../../helpers/mailFixtures.js';
import { baseUrl } from '../../helpers/testServer.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

const PART_HEADER =
  '--part\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\n';

// More than the socket buffers of a client that does not read.
const LARGE_FILE_BYTE_COUNT = 16 * 1024 * 1024;

let admin;
let openTransferCount;

beforeEach(async () => {
  admin = await createAdminClient();

  openTransferCount = 0;
  const { runWithPermit } = transferSemaphore;
  const permitSpy = vi.spyOn(transferSemaphore, 'runWithPermit');
  permitSpy.mockImplementation((key, callback) => {
    openTransferCount += 1;
    return runWithPermit(key, callback).finally(() => (openTransferCount -= 1));
  });
  return () => permitSpy.mockRestore();
});

function uploadFile(client, content) {
  return readData(client.http.post('/attachments').attach('file', content, 'file.bin'));
}

async function downloadFile({ id }) {
  return (await admin.http.get(`/attachments/${id}`).responseType('blob').expect(200)).body;
}

function openRequest(method, path, headers) {
  const authorization = `Bearer ${admin.accessToken}`;
  const request = http.request(baseUrl + path, { method, headers: { ...headers, authorization } });
  onTestFinished(() => request.destroy());
  return request.on('error', noop);
}

/** Starts uploads that never end: as many as a workspace may have, and one more in its queue. */
async function startStalledUploads() {
  const headers = { 'content-type': 'multipart/form-data; boundary=part' };
  const requests = range(MAX_WORKSPACE_TRANSFER_COUNT + 1).map(() =>
    openRequest('POST', '/attachments', headers),
  );
  requests.forEach((request) => request.write(`${PART_HEADER}content`));
  await expect.poll(() => openTransferCount).toBe(requests.length);
  return requests;
}

test.each([0, SLICE_BYTE_COUNT, 2 * SLICE_BYTE_COUNT + 1])(
  'a download of an upload of %i bytes has the same bytes',
  async (byteCount) => {
    const content = randomBytes(byteCount);

    const downloadedContent = await downloadFile(await uploadFile(admin, content));

    expect(downloadedContent.equals(content)).toBe(true);
  },
);

test('a mailed file of several slices keeps its bytes', async () => {
  const content = randomBytes(2 * SLICE_BYTE_COUNT);

  await receiveMail(admin, {
    from: generateEmail(),
    attachments: [{ filename: 'a.bin', content }],
  });

  const [message] = await admin.getData('/ticket-messages');
  expect((await downloadFile(message.attachments[0])).equals(content)).toBe(true);
});

test.each([0, 2 * SLICE_BYTE_COUNT + 1])('a reply sends a file of %i bytes', async (size) => {
  const { id } = await uploadFile(admin, randomBytes(size));
  const ticket = await createTicketFixture(admin);

  const { mail } = await sendMessageFixture(admin, 'ticket', ticket, { attachmentIds: [id] });

  expect(mail.attachments).toEqual([{ filename: 'file.bin', size }]);
});

test('stalled uploads do not block another workspace, and end when their clients disconnect', async () => {
  const requests = await startStalledUploads();

  const upload = await uploadFile(await createAdminClient(), Buffer.from('Total: 40'));
  requests.forEach((request) => request.destroy());

  expect(upload.size).toBe(9);
  await expect.poll(() => openTransferCount).toBe(0);
});

test('a received mail stays queued when its last attempt gets no memory', async () => {
  const workspaceId = admin.workspace.id;
  const pendingTestEnd = new Promise((resolve) => onTestFinished(() => resolve()));
  range(2 * MAX_WAITER_COUNT_PER_KEY).forEach(() =>
    runWithFileMemory(workspaceId, 0, () => pendingTestEnd).catch(noop),
  );
  const { dataValues: mail } = await InboundMail.create({
    workspaceId,
    mailbox: 'support',
    envelopeSender: generateEmail(),
    content: Buffer.from('Subject: Help'),
  });
  const job = { data: mail, attemptsMade: inboundMailQueue.jobOptions.attempts - 1 };

  await expect(inboundMailQueue.handleJob(job)).rejects.toHaveProperty('code', 'SERVER_BUSY');

  expect(await InboundMail.count({ where: { workspaceId, status: 'queued' } })).toBe(1);
});

test('a download ends when its client disconnects', async () => {
  const { id } = await uploadFile(admin, Buffer.alloc(LARGE_FILE_BYTE_COUNT));
  const request = openRequest('GET', `/attachments/${id}`).end();
  await once(request, 'response');

  request.destroy();

  await expect.poll(() => openTransferCount).toBe(0);
});

test('a file that is replaced between two slices is not read further', async () => {
  const upload = await uploadFile(admin, randomBytes(3 * SLICE_BYTE_COUNT));
  const slices = readContentSlices({ workspaceId: admin.workspace.id }, Attachment, upload);
  await slices.next();

  await Attachment.update(
    { content: randomBytes(2 * SLICE_BYTE_COUNT) },
    { where: { id: upload.id } },
  );

  await expect(slices.next()).rejects.toHaveProperty('code', 'NOT_FOUND');
});
