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
