import { randomUUID } from 'node:crypto';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { markdownIt } from '../../../src/services/mail/templates/markdownParsing.js';
import { renderPageContent } from '../../../src/services/marketing/landingPages/pageContent.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { publishPageFixture } from '../../helpers/marketingFixtures.js';

const FIELD_CASES = [
  ['content', ''],
  ['thankYouText', '/thanks'],
];

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function fetchPageHtml(page, pathSuffix) {
  const path = new URL(page.url).pathname + pathSuffix;
  return (await createHttpClient().get(path).expect(200)).text;
}

test.each(FIELD_CASES)('parses %s once for all views', async (field, pathSuffix) => {
  const page = await publishPageFixture(admin, { [field]: randomUUID() });
  const parseSpy = vi.spyOn(markdownIt, 'parse');
  onTestFinished(() => parseSpy.mockRestore());

  await fetchPageHtml(page, pathSuffix);
  await fetchPageHtml(page, pathSuffix);

  expect(parseSpy).toHaveBeenCalledTimes(1);
});

test.each(FIELD_CASES)('shows an edit of %s on the next view', async (field, pathSuffix) => {
  const page = await publishPageFixture(admin, { [field]: 'First text' });
  await fetchPageHtml(page, pathSuffix);

  await admin.updateRecord('landing-pages', page, { [field]: 'Second text' });

  expect(await fetchPageHtml(page, pathSuffix)).toContain('<p>Second text</p>');
});

test('renders empty content', () => {
  expect(renderPageContent('')).toEqual({ html: '', description: '' });
});
