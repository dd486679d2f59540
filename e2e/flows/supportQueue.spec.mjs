import { expect } from '@playwright/test';
import { listMails } from '../support/apiClient.mjs';
import { test } from '../support/simulatedPhones.mjs';
import { buildReply, createSupportDesk } from '../support/supportDesk.mjs';

const TICKET_COUNT = 30;

/** Always takes the lowest unresolved number, so that the agents collide. Returns the refusals. */
async function clearQueue(phone) {
  const listRecords = (entity) => phone.getRecordView(entity).records;
  const findTicket = () =>
    listRecords('tickets')
      .filter(({ status }) => status !== 'resolved')
      .sort((first, second) => first.number - second.number)[0];
  const errorCodes = [];

  for (let ticket = findTicket(); ticket; ticket = findTicket()) {
    const { id } = ticket;
    const seenMessageIds = listRecords('ticket-messages')
      .filter(({ ticketId, direction }) => ticketId === id && direction === 'in')
      .map((message) => message.id);

    await phone.api
      .post('/messages', buildReply(ticket, { seenMessageIds, ticketStatus: 'resolved' }))
      .catch((error) => errorCodes.push(error.code));
    await phone.requestSync();
  }
  return errorCodes;
}

test('three agents clear 30 emailed tickets, and each customer gets one answer', async ({
  startPhone,
}) => {
  test.slow();
  const subjects = Array.from({ length: TICKET_COUNT }, (_element, index) => `Invoice ${index}`);
  const { admin, agents, emails } = await createSupportDesk(['Noor', 'Theo', 'Ines'], subjects);
  const phones = await Promise.all(agents.map(startPhone));

  const errorCodes = await Promise.all(phones.map(clearQueue));

  expect(new Set(errorCodes.flat())).toEqual(new Set(['MESSAGE_NOT_SEEN']));
  expect(await admin.getData('/tickets', { unresolved: true })).toEqual([]);
  expect(await admin.getData('/ticket-messages', { direction: 'out', limit: 100 })).toHaveLength(
    TICKET_COUNT,
  );
  for (const email of emails) {
    await expect.poll(() => listMails(email)).toHaveLength(1);
  }
});
