import { subMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { OutgoingMail } from '../../../src/models/OutgoingMail.js';
import { deliverMail } from '../../../src/services/mail/delivery/mailDelivery.js';
import { generateEmail } from '../../helpers/accountFixtures.js';
import { dependencies, mailRecorder } from '../../helpers/testServer.js';

/** Stores account mail whose recipient the relay refuses with `responseCode`. */
async function createRefusedMail(responseCode, ageInMinutes) {
  const to = generateEmail();
  mailRecorder.refuseRecipient(to, responseCode, 'Refused');
  const { id } = await OutgoingMail.create({
    message: { from: generateEmail(), to, text: '123456' },
    createdAt: subMinutes(new Date(), ageInMinutes),
  });
  return { id, to };
}

function runLastAttempt({ id }) {
  return deliverMail(id, dependencies.mailTransport, 0);
}

test('delivers account mail after an outage that outlasts its job', async () => {
  const mail = await createRefusedMail(451, 25);
  await expect(runLastAttempt(mail)).rejects.toMatchObject({ responseCode: 451 });

  mailRecorder.acceptRecipient(mail.to);
  await runLastAttempt(mail);

  expect(await OutgoingMail.findByPk(mail.id)).toHaveProperty('status', 'sent');
});

test.each([
  [451, 31],
  [550, 0],
])('fails account mail that gets %i after %i minutes', async (responseCode, ageInMinutes) => {
  const mail = await createRefusedMail(responseCode, ageInMinutes);

  await runLastAttempt(mail);

  expect(await OutgoingMail.findByPk(mail.id)).toHaveProperty('status', 'failed');
});
