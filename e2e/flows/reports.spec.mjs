import { openMenuPath } from '../support/accounts.mjs';
import { createAdminClient } from '../support/apiClient.mjs';
import { getButton, getText, pressButton, pressSheetButton, signIn } from '../support/app.mjs';
import { captureSharedFile } from '../support/files.mjs';
import { expect, test } from '../support/fixtures.mjs';

const SHARED_FORMATS = [
  { format: 'PDF', fileName: /^Lead sources .*\.pdf$/, signature: '%PDF' },
  { format: 'image', fileName: /^Lead sources .*\.png$/, signature: '\x89PNG' },
];

async function openLeadSourcesReport(page) {
  const admin = await createAdminClient();
  await admin.createRecord('leads', { firstName: 'Priya', lastName: 'Raman', source: 'social' });
  await admin.createRecord('leads', { firstName: 'Priya', lastName: 'Nair', source: 'social' });
  await admin.createRecord('leads', { firstName: 'Priya', lastName: 'Shah', source: 'manual' });
  await signIn(page, admin);
  await openMenuPath(page, 'Reports', /^Lead sources/);
}

test('opens the records behind a report’s row', async ({ page }) => {
  await openLeadSourcesReport(page);

  await getButton(page, /^Social/)
    .last()
    .click();

  await expect(getText(page, /^Priya /)).toHaveCount(2);
  await expect(getText(page, 'Priya Shah')).toBeHidden();
});

for (const { format, fileName, signature } of SHARED_FORMATS) {
  test(`shares a report as ${format}`, async ({ page }) => {
    await openLeadSourcesReport(page);

    await pressButton(page, 'Share report');
    const file = await captureSharedFile(page, () => pressSheetButton(page, `Share as ${format}`));

    expect(file.name).toMatch(fileName);
    expect(file.content.toString('latin1', 0, signature.length)).toBe(signature);
  });
}
