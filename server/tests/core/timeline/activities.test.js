import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';

let admin;
let lead;

beforeEach(async () => {
  admin = await createAdminClient();
  lead = await createLeadFixture(admin, { firstName: 'Priya', lastName: 'Raman' });
});

function submitActivity(values) {
  return admin.submitCreate('activities', { parentType: 'lead', parentId: lead.id, ...values });
}

describe('calls and messages', () => {
  test.each([
    [{ kind: 'call' }, 'contacted'],
    [{ kind: 'call', outcome: 'connected' }, 'contacted'],
    [{ kind: 'call', outcome: 'voicemail' }, 'contacted'],
    [{ kind: 'call', outcome: 'no_answer' }, 'new'],
    [{ kind: 'call', outcome: 'wrong_number' }, 'new'],
    [{ kind: 'whatsapp' }, 'contacted'],
  ])('%o leaves the lead %s', async (values, expectedStatus) => {
    await submitActivity(values);

    expect((await admin.getData(`/leads/${lead.id}`)).status).toBe(expectedStatus);
  });

  test('rejects an outcome on a note', async () => {
    const { error } = await submitActivity({ kind: 'note', body: 'Hi', outcome: 'connected' });

    expect(error.details).toMatchObject([{ field: 'outcome' }]);
  });

  test('reports the outcomes as parts of the call count', async () => {
    for (const outcome of ['connected', 'connected', 'no_answer', null]) {
      await submitActivity({ kind: 'call', outcome });
    }

    const { sections } = await admin.getData('/reports/rep-performance');

    expect(sections.find(({ key }) => key === 'callOutcomes').totals).toEqual({
      callCount: 4,
      connectedCount: 2,
      voicemailCount: 0,
      noAnswerCount: 1,
      wrongNumberCount: 0,
      noOutcomeCount: 1,
    });
  });
});

describe('mentions', () => {
  test.each([
    ['manager', [{ kind: 'mentioned', title: 'Priya Raman' }]],
    ['rep', []],
  ])('notifies a %s only when that member can read the lead', async (role, expected) => {
    const client = await addMemberClient(admin, role);

    await submitActivity({ kind: 'note', body: 'Can we?', mentionedMemberIds: [client.member.id] });

    expect(await client.getData('/notifications')).toMatchObject(expected);
  });

  test('does not notify again when the note is edited', async () => {
    const manager = await addMemberClient(admin, 'manager');
    const mentionedMemberIds = [manager.member.id];
    const { record } = await submitActivity({ kind: 'note', body: 'Can we?', mentionedMemberIds });

    await admin.updateRecord('activities', record, { body: 'Can we hold the price?' });

    expect(await manager.getData('/notifications')).toHaveLength(1);
  });
});

describe('meeting times', () => {
  const dueAt = '2031-03-04T10:00:00.000Z';

  test.each([
    [{}, 'dueAt'],
    [{ dueAt, endsAt: dueAt }, 'endsAt'],
  ])('rejects a meeting with %o', async (values, field) => {
    const { error } = await submitActivity({ kind: 'meeting', ...values });

    expect(error.details).toMatchObject([{ field }]);
  });

  test('keeps the default hour when the start moves past the end', async () => {
    const { record } = await submitActivity({ kind: 'meeting', dueAt });

    const { endsAt } = await admin.updateRecord('activities', record, {
      dueAt: '2031-03-05T14:00:00.000Z',
    });

    expect(endsAt).toBe('2031-03-05T15:00:00.000Z');
  });
});

describe('files', () => {
  function uploadFile(content, fileName, id = randomUUID()) {
    return readData(
      admin.http.post('/attachments').query({ id }).attach('file', content, fileName),
    );
  }

  test('stores a repeated upload once', async () => {
    const upload = await uploadFile(Buffer.from('Plan'), 'plan.txt');

    expect(await uploadFile(Buffer.from('Plan'), 'plan.txt', upload.id)).toEqual(upload);
  });

  test('makes a photo small, upright and free of its location', async () => {
    const photo = await sharp({
      create: { width: 4096, height: 1024, channels: 3, background: 'red' },
    })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { id } = await uploadFile(photo, 'site.jpg');

    await submitActivity({ kind: 'note', attachmentIds: [id] });

    const { body } = await admin.http.get(`/attachments/${id}`);
    const { width, height, exif } = await sharp(body).metadata();
    expect({ width, height, exif }).toEqual({ width: 512, height: 2048, exif: undefined });
  });

  test.each(['IMG_0042.HEIC', 'site.avif', 'site.dng'])(
    'rejects %s, which would keep its location',
    async (fileName) => {
      const { id } = await uploadFile(Buffer.from('Photo'), fileName);

      const { error } = await submitActivity({ kind: 'note', attachmentIds: [id] });

      expect(error.code).toBe('VALIDATION_FAILED');
      expect(error.message).toContain(fileName);
    },
  );

  test('keeps an image that cannot be decoded', async () => {
    const upload = await uploadFile(Buffer.from('Not an image'), 'site.jpg');

    const { record } = await submitActivity({ kind: 'note', attachmentIds: [upload.id] });

    expect(record.attachments).toEqual([upload]);
  });

  test('replaces a file of a saved note', async () => {
    const oldFile = await uploadFile(Buffer.from('Old'), 'old.txt');
    const newFile = await uploadFile(Buffer.from('New'), 'new.txt');
    const { record } = await submitActivity({ kind: 'note', attachmentIds: [oldFile.id] });

    const note = await admin.updateRecord('activities', record, { attachmentIds: [newFile.id] });

    expect(note.attachments).toEqual([newFile]);
    expect((await admin.http.get(`/attachments/${oldFile.id}`)).status).toBe(404);
  });
});
