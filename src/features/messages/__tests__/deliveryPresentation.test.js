import { initializeTranslations } from '../../../i18n';
import { getDeliveryState, listDeliveryProblems } from '../deliveryPresentation';
import strings from '../strings.json';

initializeTranslations([{ name: 'messages', strings }]);

const SENT = { address: 'ana@example.com', status: 'sent', reason: null };
const FULL = { address: 'bo@example.com', status: 'failed', reason: 'mailbox_full' };
const DEFERRED = { address: 'cy@example.com', status: 'queued', reason: 'deferred' };
const SUPPRESSED = { address: 'di@example.com', status: 'failed', reason: 'suppressed' };

test.each([
  [[SENT], 'sent', []],
  [[FULL], 'failed', ['Their mailbox is full.']],
  [[SENT, FULL], 'partlySent', ['Not sent to bo@example.com. Their mailbox is full.']],
  [[DEFERRED], 'delayed', ['Tercet keeps trying for a day.']],
  [[SUPPRESSED], 'cancelled', ['This address no longer gets marketing email.']],
])('presents the deliveries %j as %s', (recipientDeliveries, expectedState, expectedProblems) => {
  const message = { recipientDeliveries, deliveryStatus: recipientDeliveries[0].status };

  expect(getDeliveryState(message)).toBe(expectedState);
  expect(listDeliveryProblems(message)).toEqual(expectedProblems);
});

test("puts a stored network error code into the user's words", () => {
  expect(listDeliveryProblems({ deliveryError: 'ETIMEDOUT' })).toEqual([
    'The outgoing mail server could not be reached.',
  ]);
});
