import { expect, test } from 'vitest';
import { buildGraphError } from '../../../src/services/vendors/meta/graphErrors.js';
import { parseLeadEvents } from '../../../src/services/vendors/meta/webhook.js';

test.each([
  [190, 'ACCESS_REVOKED'],
  [3, 'PERMISSION_DENIED'],
  [200, 'PERMISSION_DENIED'],
  [299, 'PERMISSION_DENIED'],
  [341, 'VENDOR_RATE_LIMITED'],
  [80005, 'VENDOR_RATE_LIMITED'],
  [2, 'VENDOR_UNAVAILABLE'],
  [506, 'VENDOR_REJECTED'],
])('maps Graph error code %i to %s', (code, expectedCode) => {
  expect(buildGraphError({ status: 400, body: { error: { code } } }).code).toBe(expectedCode);
});

test('keeps every digit of numeric ids above Number.MAX_SAFE_INTEGER', () => {
  const valueJson = '{"leadgen_id": 24816326412825601, "page_id":17841400000000001}';
  const bodyText = `{"entry":[{"changes":[{"field":"leadgen","value":${valueJson}}]}]}`;

  expect(parseLeadEvents(bodyText)).toMatchObject([
    { externalId: '24816326412825601', ownerId: '17841400000000001' },
  ]);
});
