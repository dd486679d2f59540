import { getContractSchema } from '../../../api/validation';
import { listTopicKinds, TOPIC_SECTIONS } from '../notificationKinds';

test('the contract allows muting every topic', () => {
  const kinds = TOPIC_SECTIONS.flatMap(({ topics }) => topics).flatMap(listTopicKinds);

  expect(kinds.length).toBeLessThanOrEqual(getContractSchema('MutedNotificationKinds').maxItems);
});
