import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { range } from 'es-toolkit';
import ICAL from 'ical.js';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { buildFeedFile } from '../../../src/services/core/calendar/calendarFiles.js';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { receiveMail, waitForMailJobs } from '../../helpers/mailFixtures.js';
import {
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { dependencies, mailRecorder } from '../../helpers/testServer.js';

let admin;
let guestEmail;
let meeting;
let sendMailSpy;

beforeEach(async () => {
  sendMailSpy = vi.spyOn(dependencies.mailTransport, 'sendMail');
  admin = await createAdminClient();
  guestEmail = generateEmail();
  const company = await admin.createRecord('companies', { name: 'Kestrel Aviation' });
  meeting = await admin.createRecord('activities', {
    parentType: 'company',
    parentId: company.id,
    kind: 'meeting',
    body: 'Site visit; hangar 2',
    dueAt: '2031-03-04T10:00:00.000Z',
    location: '4 Hangar Road\nBangor',
    guests: [{ email: guestEmail, name: 'Abbott, "Elin"' }],
  });
});

afterEach(() => sendMailSpy.mockRestore());

function postInvitation(body = {}) {
  return admin.http.post(`/activities/${meeting.id}/invitation`).send(body);
}

function parseEvents(calendarFile) {
  const calendar = new ICAL.Component(ICAL.parse(calendarFile));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, location, startDate, organizer } = new ICAL.Event(component);
    const method = calendar.getFirstPropertyValue('method');
    return { method, uid, sequence, summary, location, organizer, start: startDate.toString() };
  });
}

async function listSentEvents() {
  await waitForMailJobs(admin);
  return sendMailSpy.mock.calls
    .filter(([message]) => message.envelope.to.includes(guestEmail))
    .flatMap(([message]) => parseEvents(message.icalEvent.content));
}

async function receiveAnswer({ from = guestEmail, sequence = 0 } = {}) {
  const [{ organizer }] = await listSentEvents();
  const lines = [
    'BEGIN:VCALENDAR',
    'METHOD:REPLY',
    'BEGIN:VEVENT',
    `UID:${meeting.id}`,
    `SEQUENCE:${sequence}`,
    `ATTENDEE;PARTSTAT=ACCEPTED;CN=Elin:MAILTO:${guestEmail}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  await receiveMail(admin, {
    from,
    to: organizer.replace('mailto:', ''),
    icalEvent: { method: 'REPLY', content: lines.join('\r\n') },
  });
}

async function getGuestResponse() {
  return (await admin.getData(`/activities/${meeting.id}`)).invitation.attendees[0].response;
}

describe('invitations', () => {
  test('emails one calendar file for a repeated request', async () => {
    await readData(postInvitation({ expectedVersion: meeting.version }));
    await readData(postInvitation({ expectedVersion: meeting.version }));

    expect(await listSentEvents()).toMatchObject([
      {
        method: 'REQUEST',
        summary: 'Site visit; hangar 2',
        location: '4 Hangar Road, Bangor',
        start: '2031-03-04T10:00:00Z',
      },
    ]);
    expect(mailRecorder.listMails(guestEmail)).toMatchObject([
      { subject: 'Invitation: Site visit; hangar 2' },
    ]);
  });

  test('refuses an outdated version', async () => {
    await admin.updateRecord('activities', meeting, { location: 'Online' });

    expect((await postInvitation({ expectedVersion: meeting.version })).status).toBe(409);
  });

  test('refuses a guest whose inbox forwards to the workspace', async () => {
    await queryWorkspace(
      admin,
      `INSERT INTO forwarding_routes (workspace_id, id, address, mailbox, status)
       VALUES ($workspaceId, gen_random_uuid(), $guestEmail, 'support', 'verified')`,
      { guestEmail },
    );

    expect((await postInvitation()).body.error.code).toBe('RECIPIENT_IS_OWN_INBOX');
  });

  test('updates and cancels the same event', async () => {
    await readData(postInvitation());

    await admin.updateRecord('activities', meeting, { reminderMinutes: 30 });
    await admin.updateRecord('activities', meeting, { dueAt: '2031-03-05T10:00:00.000Z' });
    await admin.submitDelete('activities', meeting);

    const events = await listSentEvents();
    expect(events.toSorted((first, second) => first.sequence - second.sequence)).toMatchObject([
      { uid: meeting.id, method: 'REQUEST', sequence: 0 },
      { uid: meeting.id, method: 'REQUEST', sequence: 1, start: '2031-03-05T10:00:00Z' },
      { uid: meeting.id, method: 'CANCEL', sequence: 2 },
    ]);
  });

  test.each([
    ['lead', 'leads', () => createLeadFixture(admin)],
    ['contact', 'contacts', () => createContactFixture(admin)],
    ['company', 'companies', () => admin.createRecord('companies', { name: 'Fjord Cycles' })],
    ['opportunity', 'opportunities', () => createOpportunityFixture(admin)],
  ])('cancels the event when its %s is deleted', async (parentType, entityName, createParent) => {
    const parent = await createParent();
    const { kind, dueAt, guests } = meeting;
    const values = { parentType, parentId: parent.id, kind, dueAt, guests };
    meeting = await admin.createRecord('activities', values);
    await readData(postInvitation());
    await waitForMailJobs(admin);

    await admin.submitDelete(entityName, parent);

    expect(await listSentEvents()).toMatchObject([
      { uid: meeting.id, method: 'REQUEST', sequence: 0 },
      { uid: meeting.id, method: 'CANCEL', sequence: 1 },
    ]);
  });

  test('invites an added guest instead of announcing a change', async () => {
    const email = generateEmail();
    await readData(postInvitation());

    await admin.updateRecord('activities', meeting, { guests: [...meeting.guests, { email }] });

    expect(await listSentEvents()).toHaveLength(2);
    expect(mailRecorder.listMails(email)).toMatchObject([
      { subject: 'Invitation: Site visit; hangar 2' },
    ]);
  });

  test('marks an invited new lead as contacted', async () => {
    const lead = await createLeadFixture(admin, { email: guestEmail });
    const { kind, dueAt, guests } = meeting;
    const parent = { parentType: 'lead', parentId: lead.id };
    meeting = await admin.createRecord('activities', { ...parent, kind, dueAt, guests });

    await readData(postInvitation());

    expect((await admin.getData(`/leads/${lead.id}`)).status).toBe('contacted');
  });

  test('invites the guests again when its record returns from the trash', async () => {
    await readData(postInvitation());
    await waitForMailJobs(admin);

    await admin.submitDelete('companies', { id: meeting.parentId });
    await readData(admin.http.post(`/trash/${meeting.parentId}/restore`));

    const events = await listSentEvents();
    expect(events.map(({ sequence, method }) => `${sequence} ${method}`).sort()).toEqual([
      '0 REQUEST',
      '1 CANCEL',
      '2 REQUEST',
    ]);
  });

  test('cancels the event of a removed guest', async () => {
    await readData(postInvitation());

    await admin.updateRecord('activities', meeting, { guests: [] });

    expect(await listSentEvents()).toContainEqual(expect.objectContaining({ method: 'CANCEL' }));
  });

  test("records the guest's answer and notifies the organizer", async () => {
    await readData(postInvitation());

    await receiveAnswer();

    expect(await getGuestResponse()).toBe('accepted');
    expect(await admin.getData('/notifications')).toMatchObject([{ kind: 'meeting_accepted' }]);
  });

  test('ignores an answer from another sender', async () => {
    await readData(postInvitation());

    await receiveAnswer({ from: generateEmail() });

    expect(await getGuestResponse()).toBeNull();
  });

  test('ignores an answer to an earlier time', async () => {
    await readData(postInvitation());
    await admin.updateRecord('activities', meeting, { dueAt: '2031-03-05T10:00:00.000Z' });

    await receiveAnswer({ sequence: 0 });

    expect(await getGuestResponse()).toBeNull();
  });
});

describe('calendar feed', () => {
  async function createFeedUrl(client) {
    return (await readData(client.http.post('/me/calendar-feed'))).url;
  }

  async function fetchEvents(url) {
    return parseEvents(await (await fetch(url)).text());
  }

  test("lists only the member's own meetings", async () => {
    const manager = await addMemberClient(admin, 'manager');

    expect(await fetchEvents(await createFeedUrl(admin))).toMatchObject([{ uid: meeting.id }]);
    expect(await fetchEvents(await createFeedUrl(manager))).toEqual([]);
  });

  function buildMeetings(meetingCount) {
    return range(meetingCount).map((index) => ({ ...meeting, id: `meeting-${index}` }));
  }

  test('keeps every meeting of a long feed, in order', async () => {
    const meetings = buildMeetings(120);

    const events = parseEvents(await buildFeedFile('Acme', meetings));

    expect(events.map(({ uid }) => uid)).toEqual(meetings.map(({ id }) => id));
  });

  test('yields to the event loop during a long feed', async () => {
    const pendingFeed = buildFeedFile('Acme', buildMeetings(120));

    expect(await Promise.race([pendingFeed, yieldToEventLoop('yielded')])).toBe('yielded');
  });

  test.each([
    ['a new feed', (client) => client.http.post('/me/calendar-feed')],
    ['a revocation', (client) => client.http.delete('/me/calendar-feed')],
    [
      'a deactivation',
      ({ member }) => admin.http.patch(`/members/${member.id}`).send({ active: false }),
    ],
  ])('answers 404 after %s', async (_cause, endFeed) => {
    const manager = await addMemberClient(admin, 'manager');
    const url = await createFeedUrl(manager);

    await readData(endFeed(manager));

    expect((await fetch(url)).status).toBe(404);
  });
});
