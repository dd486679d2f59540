import { beforeEach, describe, expect, test } from 'vitest';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { receiveMail, sendMessageFixture } from '../../helpers/mailFixtures.js';
import { submitLeadMerge, submitMerge } from '../../helpers/mergeFixtures.js';
import { buildConversionItem, createLeadFixture } from '../../helpers/salesFixtures.js';
import { listTimelineEvents, pullChanges } from '../../helpers/syncFixtures.js';

let admin;
let leadOwner;
let opportunityOwner;

beforeEach(async () => {
  admin = await createAdminClient();
  leadOwner = await addMemberClient(admin, 'rep');
  opportunityOwner = await addMemberClient(admin, 'rep');
});

function addActivity(lead, kind) {
  const values = { parentType: 'lead', parentId: lead.id, kind, body: 'Quote' };
  return leadOwner.createRecord('activities', values);
}

/** Converts a lead that has a call and an open task. */
async function createConversion() {
  const lead = await createLeadFixture(leadOwner, { status: 'qualified', email: generateEmail() });
  const call = await addActivity(lead, 'call');
  const task = await addActivity(lead, 'task');
  const { record: opportunity } = await leadOwner.submitItem(buildConversionItem(lead));
  return { lead, call, task, opportunity };
}

function assignOpportunity(opportunity, { member }) {
  return admin.updateRecord('opportunities', opportunity, { ownerId: member.id });
}

describe("the owner of another rep's converted opportunity", () => {
  let lead;
  let call;
  let task;
  let opportunity;

  beforeEach(async () => {
    ({ lead, call, task, opportunity } = await createConversion());
    opportunity = await assignOpportunity(opportunity, opportunityOwner);
  });

  function listCalls() {
    return opportunityOwner.getData('/activities', { opportunityId: opportunity.id, kind: 'call' });
  }

  test("reads the lead's history, but not the lead", async () => {
    const leadResponse = await opportunityOwner.http.get(`/leads/${lead.id}`);

    expect(await listCalls()).toMatchObject([{ id: call.id }]);
    expect(leadResponse.status).toBe(404);
  });

  test.each([
    ['reassigned', () => admin.submitUpdate('leads', lead, { ownerId: admin.member.id })],
    ['merged', async () => submitLeadMerge(admin, await createLeadFixture(admin), lead)],
    ['deleted', () => leadOwner.submitDelete('leads', lead)],
  ])('keeps the history when the lead is %s', async (_description, changeLead) => {
    const { status } = await changeLead();

    expect(status).toBe('applied');
    expect(await listCalls()).toMatchObject([{ id: call.id }]);
  });

  test("has the lead's open task on the opportunity and on the contact", async () => {
    const query = { contactId: opportunity.contactId, kind: 'task' };

    expect(await opportunityOwner.getData('/activities', query)).toMatchObject([
      { id: task.id, parentId: opportunity.id, assigneeId: opportunityOwner.member.id },
    ]);
  });

  test('completes a task that was added to the lead later', async () => {
    const laterTask = await addActivity(lead, 'task');

    const result = await opportunityOwner.submitUpdate('activities', laterTask, { done: true });

    expect(result).toMatchObject({ status: 'applied', record: { done: true } });
  });

  test("is notified of a reply to the other rep's email", async () => {
    await sendMessageFixture(leadOwner, 'lead', lead, { subject: 'Quote' });
    const to = admin.workspace.captureAddress.replace('leads-', 'replies-');

    await receiveMail(admin, { from: lead.email, to, subject: 'Re: Quote', text: 'We accept' });

    expect(
      await opportunityOwner.getData('/notifications', { kind: 'email_replied' }),
    ).toMatchObject([{ parentType: 'opportunity', parentId: opportunity.id }]);
  });

  test("pulls the history's removal when the opportunity moves on", async () => {
    const { syncedAt } = await pullChanges(opportunityOwner, 'activities');

    await assignOpportunity(opportunity, leadOwner);

    const { removedIds } = await pullChanges(opportunityOwner, 'activities', syncedAt);
    expect(removedIds).toContain(call.id);
  });
});

test("a rep pulls a lead's history on receiving its opportunity, and not before", async () => {
  const { call, opportunity } = await createConversion();
  const firstPull = await pullChanges(opportunityOwner, 'activities');

  await assignOpportunity(opportunity, opportunityOwner);

  const { records } = await pullChanges(opportunityOwner, 'activities', firstPull.syncedAt);
  expect(firstPull.records).toEqual([]);
  expect(records.map(({ id }) => id)).toContain(call.id);
});

test('a merged contact has the lead history of both contacts', async () => {
  const conversions = [await createConversion(), await createConversion()];
  const [survivor, duplicate] = conversions.map(({ opportunity }) => ({
    id: opportunity.contactId,
  }));
  await admin.submitDelete('opportunities', conversions[1].opportunity);

  await submitMerge(admin, 'contact-merges', { survivor, duplicate });

  const calls = await admin.getData('/activities', { contactId: survivor.id, kind: 'call' });
  expect(calls).toHaveLength(2);
});

test('a lead merge adds no second conversion to the timeline', async () => {
  const { lead: convertedLead } = await createConversion();
  const survivor = await createLeadFixture(admin);

  await submitLeadMerge(admin, survivor, convertedLead);

  const events = await listTimelineEvents(admin, survivor, 'lead_status_changed');
  expect(events.filter(({ event }) => event.status === 'converted')).toHaveLength(1);
});

test("a lead's meeting follows its opportunity to a new owner", async () => {
  const lead = await createLeadFixture(leadOwner, { status: 'qualified' });
  const values = { parentType: 'lead', parentId: lead.id, dueAt: '2031-03-04T10:00:00.000Z' };
  const meeting = await leadOwner.createRecord('activities', { ...values, kind: 'meeting' });
  const { record: opportunity } = await leadOwner.submitItem(buildConversionItem(lead));

  await assignOpportunity(opportunity, opportunityOwner);

  expect(await opportunityOwner.getData(`/activities/${meeting.id}`)).toMatchObject({
    parentId: opportunity.id,
    assigneeId: opportunityOwner.member.id,
  });
});
