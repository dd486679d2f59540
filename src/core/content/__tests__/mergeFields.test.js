import {
  KNOWN_MERGE_FIELDS,
  UNKNOWN_MERGE_FIELD_CASES,
  VALID_MERGE_TEXTS,
} from '../../../../server/tests/fixtures/contentCases';
import { initializeTranslations } from '../../../i18n';
import { findMergeFieldError } from '../mergeFields';

beforeAll(() => initializeTranslations([]));

test.each(VALID_MERGE_TEXTS)('accepts %j', (text) => {
  expect(findMergeFieldError(text, KNOWN_MERGE_FIELDS)).toBeUndefined();
});

test.each(UNKNOWN_MERGE_FIELD_CASES)('refuses %j for its field %s', (text, expectedField) => {
  expect(findMergeFieldError(text, KNOWN_MERGE_FIELDS)).toContain(expectedField);
});
