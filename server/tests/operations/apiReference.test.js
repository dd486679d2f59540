import { expect, test } from 'vitest';
import { createHttpClient } from '../helpers/apiClient.js';

test('serves the contract as one document, without a token', async () => {
  const { body, text } = await createHttpClient().get('/openapi.json');

  expect(body.paths['/outbox'].post.operationId).toBe('processOutbox');
  expect(text).not.toMatch(/"\$ref":"[^#]/);
});

test.each([
  ['/docs', '<title>Tercet API</title>'],
  ['/docs/swagger-ui-init.js', '../openapi.json'],
  ['/docs/swagger-ui.css', '.swagger-ui'],
])('serves %s without a token', async (path, expectedText) => {
  const { text } = await createHttpClient().get(path).redirects(1);

  expect(text).toContain(expectedText);
});
