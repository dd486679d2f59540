import express, { Router } from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createRouterDispatcher } from '../../src/middleware/routerDispatch.js';

function createRouter(path) {
  return Router().get(path, (_request, response) => response.send(path));
}

function createClient(paths) {
  const app = express()
    .use(createRouterDispatcher(paths.map(createRouter)))
    .use((_request, response) => response.send('no route'));
  return supertest(app);
}

test.each([
  ['/leads/tags', '/leads/tags'],
  ['/LEADS/tags', '/leads/tags'],
  ['/leads/7', '/:entityName/:id'],
  ['/tickets/counts', '/:entityName/:id'],
  ['/contacts/7', '/:entityName/:id'],
  ['/report.pdf', '/report{.:format}'],
  ['/health?verbose=true', '/health'],
  ['/health/', '/health'],
  ['/', 'no route'],
])('sends %s to the first matching route, %s', async (url, expectedPath) => {
  const client = createClient([
    '/health',
    '/leads/tags',
    '/report{.:format}',
    '/:entityName/:id',
    '/tickets/counts',
  ]);

  const response = await client.get(url);

  expect(response.text).toBe(expectedPath);
});

test('passes on a request for which no router has a route', async () => {
  const response = await createClient(['/health']).get('/leads');

  expect(response.text).toBe('no route');
});
