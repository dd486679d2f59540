import axios from 'axios';
import { startInMemoryApi } from '..';

let server;

beforeEach(async () => {
  server = await startInMemoryApi();
});

afterEach(() => server.stopServer());

async function fetchBody(path) {
  const response = await axios.get(server.url + path, { validateStatus: null });
  return response.data;
}

test('adds the required fields that a stub omits', async () => {
  server.setResponse('GET /leads', [{ lastName: 'Raman' }]);

  const { data } = await fetchBody('/leads');

  expect(data).toMatchObject([{ lastName: 'Raman', score: 0, scoreBreakdown: [] }]);
  expect(server.contract.listViolations()).toEqual([]);
});

test.each([
  ['a wrong type', { score: '80' }, '/data/0/score must be integer, received "80"'],
  ['an undeclared field', { surname: 'Raman' }, '/data/0/surname is not in the contract'],
])('reports a stub with %s', async (_description, lead, expectedMessage) => {
  server.setResponse('GET /leads', [lead]);

  await fetchBody('/leads');

  expect(server.contract.listViolations()).toEqual([`GET /leads: ${expectedMessage}`]);
});

test('reports a route that the contract lacks', async () => {
  server.setResponse('GET /prospects', []);

  await fetchBody('/prospects');

  expect(server.contract.listViolations()).toEqual([
    'GET /prospects: the route is not in the contract',
  ]);
});

test('reports an error code that the contract lacks', async () => {
  server.faults.failNextRequest('GET /leads', 409, 'UNLISTED_CODE');

  await fetchBody('/leads');

  expect(server.contract.listViolations()).toContain(
    'GET /leads: /error/code must be equal to one of the allowed values, received "UNLISTED_CODE"',
  );
});

test('reports a request body that the contract refuses', async () => {
  server.setResponse('POST /auth/forgot-password', null);

  await axios.post(`${server.url}/auth/forgot-password`, { email: 42 });

  expect(server.contract.listViolations()).toContain(
    'POST /auth/forgot-password: request body /email must be string, received 42',
  );
});
