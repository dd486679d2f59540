import i18next from 'i18next';
import { getEnumValues } from '../../api/validation';
import { initializeTranslations } from '../../i18n';
import { FEATURES } from '../features';

beforeAll(() => initializeTranslations(FEATURES));

test.each([
  ['ErrorCode', 'errors:'],
  ['ImportIssue.code', 'dataTransfer:issues.'],
  ['NotificationKind', 'notifications:kinds.'],
  ['SequenceEnrollment.stopReason', 'sequences:stopReasons.'],
  ['SkippedRecord.reasonCode', 'integrations:skipped.reasons.'],
  ['WebhookFailureReason', 'developers:deliveries.failures.'],
  ['VendorErrorCode', 'integrations:vendorErrors.'],
  ['WorkflowTrigger', 'workflows:triggers.'],
  ['WorkflowRun.stopReason', 'workflows:runs.stopReasons.'],
  ['WorkflowStep.skipReason', 'workflows:runs.skipReasons.'],
])('has wording for every value of %s', (schemaPath, keyPrefix) => {
  const values = getEnumValues(schemaPath).filter((value) => value !== null);

  expect(values.filter((value) => !i18next.exists(keyPrefix + value))).toEqual([]);
});

test('has an appearance for every TimelineEventType', () => {
  const appTypes = FEATURES.flatMap(({ timelineEvents = [] }) => timelineEvents).map(
    ({ type }) => type,
  );

  expect(getEnumValues('TimelineEventType').filter((type) => !appTypes.includes(type))).toEqual([]);
});
