import i18next from 'i18next';
import { listMatches, listSourceFiles } from '../../../dev/testing/sourceFiles';
import { getEnumValues } from '../../api/validation';
import { initializeTranslations } from '../../i18n';
import { FEATURES } from '../features';

const SERVER_FILES = listSourceFiles('server/src');

const CODES_WITHOUT_WORDING = [
  // Public pages and vendor webhooks receive these.
  'EMPTY_SUBMISSION',
  'INVALID_CHALLENGE',
  'INVALID_EMAIL',
  'INVALID_SIGNATURE',
  'SURVEY_ALREADY_ANSWERED',
  'SURVEY_EXPIRED',
  'WORKSPACE_REQUIRED',
  // The user cannot correct these, so they take the general wording.
  'INTERNAL_ERROR',
  'UNSUPPORTED_OPERATION',
  'WORKSPACE_MISMATCH',
  // Their screens word these with the error's details.
  'CURRENCY_MISMATCH',
  'DUPLICATE_EMAIL',
  'UNCLOSED_QUOTE',
];

// The server computes these names, so a search of its source does not find them.
const OUTCOME_EVENT_TYPES = ['opportunity_won', 'opportunity_lost', 'opportunity_reopened'];
const IMPORT_KINDS = ['leads_imported', 'opportunities_imported'];
const RECIPIENT_EVENT_TYPES = ['opened', 'clicked', 'bounced', 'unsubscribed', 'converted'].map(
  (eventName) => `campaign_${eventName}`,
);

function listUndefinedValues(values, keyPrefix) {
  return values.filter((value) => value && !i18next.exists(keyPrefix + value));
}

beforeAll(() => initializeTranslations(FEATURES));

test('has wording for every error code of the server', () => {
  const codes = listMatches(SERVER_FILES, /new (?!Vendor)\w+Error\([^;]*?'([A-Z]+_[A-Z_]+)'/g);
  const appCodes = codes.filter((code) => !CODES_WITHOUT_WORDING.includes(code));

  expect(appCodes).toContain('DUPLICATE_LEAD');
  expect(listUndefinedValues(appCodes, 'errors:')).toEqual([]);
});

test('has an appearance for every timeline event type of the server', () => {
  const types = [
    ...listMatches(SERVER_FILES, /(?:event:|event =|return) \{\s*type: '(\w+_\w+|conflict)'/g),
    ...OUTCOME_EVENT_TYPES,
    ...RECIPIENT_EVENT_TYPES,
  ];
  const knownTypes = FEATURES.flatMap(({ timelineEvents = [] }) => timelineEvents).map(
    ({ type }) => type,
  );

  expect(types).toContain('lead_assigned');
  expect(types.filter((type) => !knownTypes.includes(type))).toEqual([]);
});

test('has wording for every notification kind of the server', () => {
  const kinds = [
    ...listMatches(SERVER_FILES, /notify[A-Z]\w*\([^;]*?'([a-z]+_[a-z_]+)'/g),
    ...listMatches(SERVER_FILES, /notification = \{\s*kind: '(\w+)'/g),
    ...OUTCOME_EVENT_TYPES,
    ...IMPORT_KINDS,
    'opportunity_assigned',
  ];

  expect(kinds).toEqual(expect.arrayContaining(['lead_assigned', 'ticket_due_soon']));
  expect(listUndefinedValues(kinds, 'notifications:kinds.')).toEqual([]);
});

test.each([
  ['ImportIssue.code', 'dataTransfer:issues.'],
  ['SkippedRecord.reasonCode', 'integrations:skipped.reasons.'],
  ['VendorErrorCode', 'integrations:vendorErrors.'],
  ['WorkflowRun.stopReason', 'workflows:runs.stopReasons.'],
  ['WorkflowStep.skipReason', 'workflows:runs.skipReasons.'],
])('has wording for every value of %s', (schemaPath, keyPrefix) => {
  expect(listUndefinedValues(getEnumValues(schemaPath), keyPrefix)).toEqual([]);
});
