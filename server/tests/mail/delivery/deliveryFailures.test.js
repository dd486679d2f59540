import { addMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { createMailTransports } from '../../../src/config/mailTransport.js';
import {
  classifyBounce,
  classifyRelayError,
} from '../../../src/services/mail/delivery/deliveryFailures.js';
import { getNextAttemptTime } from '../../../src/services/mail/delivery/retrySchedule.js';
import { mailRecorder } from '../../helpers/testServer.js';

test.each([
  ['RCPT TO', '550 5.1.1 No such user', 'unknown_recipient'],
  ['RCPT TO', '550 No such user here', 'unknown_recipient'],
  ['RCPT TO', '550 <spam.policy@example.com>: User unknown', 'unknown_recipient'],
  ['RCPT TO', '550 5.4.1 Recipient address rejected: Access denied', 'unknown_recipient'],
  ['RCPT TO', '550 Unrouteable address', 'unknown_domain'],
  ['RCPT TO', '552 5.2.2 Over the limit', 'mailbox_full'],
  ['RCPT TO', '550 relay not permitted', 'relay_refused'],
  ['RCPT TO', '550 5.4.1 Relay Access Denied', 'relay_refused'],
  ['RCPT TO', '550 5.1.1 <a@example.com>: Sender address rejected: User unknown', 'relay_refused'],
  ['RCPT TO', '550 Client 5.1.1.20 is not welcome', 'rejected'],
  ['RCPT TO', '554 5.7.1 <a@example.com>: Recipient address rejected: Access denied', 'rejected'],
  ['RCPT TO', '550 5.4.5 Daily user sending limit exceeded', 'rejected'],
  ['RCPT TO', '450 4.1.1 User unknown', 'unreachable'],
  ['RCPT TO', '451 4.7.1 Try again later', 'deferred'],
  ['DATA', '454 Throttling failure: Maximum sending rate exceeded', 'relay_unavailable'],
  ['DATA', '554 Message rejected: Email address is not verified', 'message_rejected'],
  ['DATA', '552 5.3.4 Error: message file too big', 'message_too_large'],
  ['MAIL FROM', '550 5.1.1 No such user', 'relay_refused'],
  ['AUTH PLAIN', '535 5.7.8 Bad credentials', 'relay_refused'],
])('classifies the answer to %s "%s" as %s', (command, response, expectedReason) => {
  const failure = classifyRelayError({ command, response, responseCode: parseInt(response, 10) });

  expect(failure).toEqual({
    reason: expectedReason,
    isPermanent: response.startsWith('5'),
    response,
  });
});

test("leaves the relay's host out of a connection failure", () => {
  const error = { code: 'ETIMEDOUT', command: 'CONN', message: 'connect ETIMEDOUT relay.example' };

  expect(classifyRelayError(error)).toEqual({
    reason: 'relay_unavailable',
    isPermanent: false,
    response: null,
  });
});

test.each([
  ['5.0.0', '550 5.1.1 No such mailbox', 'unknown_recipient'],
  ['5.4.4', 'Host or domain name not found', 'unknown_domain'],
  ['5.7.26', 'Unauthenticated email is not accepted', 'rejected'],
  ['4.4.3', 'Host or domain name not found. Try again', 'unreachable'],
  ['4.2.2', '', 'mailbox_full'],
  ['5.0.0', '', 'rejected'],
])('classifies the bounce %s "%s" as %s', (status, diagnostic, expectedReason) => {
  expect(classifyBounce(status, diagnostic).reason).toBe(expectedReason);
});

test.each([
  [0, 1000],
  [1, 15_000],
  [600, 600_000],
])('%i minutes after the first failure, waits %i ms', (elapsedMinutes, expectedDelayMs) => {
  const deferredAt = new Date('2027-01-08T09:00:00Z');
  const now = addMinutes(deferredAt, elapsedMinutes);

  expect(getNextAttemptTime(deferredAt, now) - now).toBe(expectedDelayMs);
});

test.each(['mailTransport', 'campaignTransport'])('%s waits 10 minutes for an answer', (name) => {
  const { transporter } = createMailTransports(mailRecorder.smtpUrl)[name];

  expect(transporter.options.socketTimeout).toBe(600_000);
});

test.each(['mailTransport', 'campaignTransport'])('%s greets with the given name', (name) => {
  const { transporter } = createMailTransports(mailRecorder.smtpUrl, 'mail.example.com')[name];

  expect(transporter.options.name).toBe('mail.example.com');
});
