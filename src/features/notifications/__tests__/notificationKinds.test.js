import { getContractSchema, getEnumValues } from '../../../api/validation';
import { KINDS_BY_EMAIL_TOPIC, listTopicKinds, TOPIC_SECTIONS } from '../notificationKinds';

test('the contract allows muting every topic', () => {
  const kinds = TOPIC_SECTIONS.flatMap(({ topics }) => topics).flatMap(listTopicKinds);

  expect(kinds.length).toBeLessThanOrEqual(getContractSchema('MutedNotificationKinds').maxItems);
});

test('each emailed kind has one switch', () => {
  const kinds = Object.values(KINDS_BY_EMAIL_TOPIC).flat();

  expect(kinds.sort()).toEqual([...getEnumValues('EmailedNotificationKind')].sort());
});
