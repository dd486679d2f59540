import { convertAxiosError } from '../ApiError';

test.each([
  ['no response', undefined, 'NETWORK_UNAVAILABLE'],
  ['a proxy’s 502 page', { status: 502, data: '<html>' }, 'NETWORK_UNAVAILABLE'],
  ['a proxy’s 401 page', { status: 401, data: '<html>' }, 'NETWORK_UNAVAILABLE'],
  ['a proxy’s 413 page', { status: 413, data: '<html>' }, 'PAYLOAD_TOO_LARGE'],
  ['an API error', { status: 403, data: { error: { code: 'FORBIDDEN' } } }, 'FORBIDDEN'],
])('converts %s', (_description, response, expectedCode) => {
  expect(convertAxiosError({ response }).code).toBe(expectedCode);
});

test.each([
  ['5', 5000],
  ['86400', 300_000],
  ['Fri, 01 Jan 2100 00:00:00 GMT', 300_000],
  ['Wed, 01 Jan 2020 00:00:00 GMT', undefined],
  ['soon', undefined],
  [undefined, undefined],
])('reads the Retry-After header %j as %j ms', (header, expectedMs) => {
  const response = { status: 503, headers: { 'retry-after': header } };

  expect(convertAxiosError({ response }).retryAfterMs).toBe(expectedMs);
});
