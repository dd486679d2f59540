import { expect, test } from '@playwright/test';

test('seeds the demo workspace', async ({ request }) => {
  const response = await request.post(`${process.env.E2E_DEV_TOOLS_URL}/seed`, { timeout: 0 });

  await expect(response).toBeOK();
});
