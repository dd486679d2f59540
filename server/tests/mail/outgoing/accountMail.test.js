import { addHours, subMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { OutgoingMail } from '../../../src/models/OutgoingMail.js';
import { deliverMail } from '../../../src/services/mail/delivery/mailDelivery.js';
import { generateEmail } from '../../helpers/accountFixtures.js';
import { dependencies, mailRecorder } from '../../helpers/testServer.js';

/** Stores deferred account mail, which no job takes, and whose recipient the relay refuses. */
async function createRefusedMail(responseCode, ageInMinutes) {
  const to = generateEmail();
  mailRecorder.refuseRecipient(to, responseCode, 'Refused');
  const { id } = await OutgoingMail.create({
    message: { from: { name: 'Tercet', address: generateEmail() }, to, text: '123456' },
    deferredAt: subMinutes(new Date(), ageInMinutes),
    nextAttemptAt: addHours(new Date(), 1),
  });
  return { id, to };
}

function runAttempt({ id }) {
  return deliverMail(id, dependencies.mailTransport);
}

test('delivers a code after an outage of 25 minutes', async () => {
  const mail = await createRefusedMail(451, 25);
  await runAttempt(mail);

  mailRecorder.acceptRecipient(mail.to);
  await runAttempt(mail);

  expect(await OutgoingMail.findByPk(mail.id)).toHaveProperty('status', 'sent');
});

test.each([
  [451, 31],
  [550, 0],
])('fails a code that gets %i after %i minutes', async (responseCode, ageInMinutes) => {
  const mail = await createRefusedMail(responseCode, ageInMinutes);

  await runAttempt(mail);

  expect(await OutgoingMail.findByPk(mail.id)).toHaveProperty('status', 'failed');
});
