import { initializeTranslations } from '..';
import { getErrorMessage } from '../errorMessages';

beforeAll(() => initializeTranslations([]));

test('names the limit and the remaining count of a refused email', () => {
  const error = { code: 'MAIL_LIMIT_REACHED', details: [{ limit: 10000, remainingCount: 1200 }] };

  expect(getErrorMessage(error)).toBe(
    'Not sent: the limit is 10,000 emails a day, with 1,200 left. Email fewer people or try tomorrow.',
  );
});

test('does not suggest fewer recipients when the remaining count is 0', () => {
  const error = { code: 'MAIL_LIMIT_REACHED', details: [{ limit: 10000, remainingCount: 0 }] };

  expect(getErrorMessage(error)).toBe(
    'Not sent: today’s limit of 10,000 emails is used up. Try again tomorrow.',
  );
});

test('words a stored error code, which has no limit', () => {
  expect(getErrorMessage({ code: 'MAIL_LIMIT_REACHED' })).toBe(
    'This would pass the daily email limit. Email fewer people or try tomorrow.',
  );
});
