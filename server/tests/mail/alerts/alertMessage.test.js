import { expect, test } from 'vitest';
import { getEnumValues } from '../../../src/services/core/records/contractSchemas.js';
import { ALERT_LABEL_BY_KIND } from '../../../src/services/mail/alerts/alertMessage.js';

const EMAILED_KINDS = getEnumValues('EmailedNotificationKind');

test('each emailed kind has a label', () => {
  expect(Object.keys(ALERT_LABEL_BY_KIND).toSorted()).toEqual(EMAILED_KINDS.toSorted());
});

test('each emailed kind is a notification kind', () => {
  expect(getEnumValues('NotificationKind')).toEqual(expect.arrayContaining(EMAILED_KINDS));
});
