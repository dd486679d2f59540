import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { splitTextRuns } from '../../../src/views/pdfText/textRuns.js';
import { createValueFormatter } from '../../../src/views/reportPdf/formatting.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createOpportunityFixture } from '../../helpers/salesFixtures.js';

async function downloadPageTexts(client, reportName, period = {}) {
  const response = await client.http
    .get(`/reports/${reportName}/pdf`)
    .query(period)
    .expect('Content-Type', 'application/pdf');
  return (await extractText(new Uint8Array(response.body))).text;
}

test('prints the workspace, the period and the metrics', async () => {
  const admin = await createAdminClient({ name: 'Harborlight Supply', currency: 'EUR' });
  const values = { status: 'won', amount: '1400.50', closeDate: '2027-05-01' };
  await createOpportunityFixture(admin, values);

  const [text] = await downloadPageTexts(admin, 'win-rate', {
    from: '2027-05-01',
    to: '2027-05-31',
  });

  expect(text).toContain('Harborlight Supply');
  expect(text).toContain('May 1, 2027 – May 31, 2027');
  expect(text).toContain('May 2027 1 0 100% €1,400.50');
});

test.each([
  'Łukasz Nguyễn-Şahin',
  'Ελένη Παπαδοπούλου',
  'Євгенія Щербакова',
  '王伟',
  '山田商事',
  'さくらマーケット',
  '陳臺灣',
  '김민준',
  'דוד',
  'สมชาย',
  'Acme 東京',
])('prints the name %s', async (displayName) => {
  const admin = await createAdminClient();
  await addMemberClient(admin, 'rep', displayName);

  const [text] = await downloadPageTexts(admin, 'rep-performance');

  expect(text).toContain(displayName);
});

test('places the words of a right-to-left name from the right', () => {
  const texts = splitTextRuns('דוד כהן 24').map((run) => run.text);

  expect(texts).toEqual(['24', ' ', 'כהן', ' ', 'דוד']);
});

test('continues a long table on numbered pages that repeat its header', async () => {
  const admin = await createAdminClient();
  const reasons = Array.from({ length: 60 }, (_, index) => `Objection ${index}`);
  for (const lostReason of reasons) {
    await createOpportunityFixture(admin, { status: 'lost', lostReason });
  }

  const pageTexts = await downloadPageTexts(admin, 'win-rate');

  expect(pageTexts).toHaveLength(3);
  for (const [index, text] of pageTexts.entries()) {
    expect(text).toContain('Reason Lost Lost value');
    expect(text).toContain(`Page ${index + 1} of 3`);
  }
  expect(pageTexts.join('\n').match(/Objection \d+ 1 \$1,000\.00/g)).toHaveLength(reasons.length);
});

test.each([
  ['amount', '1400.00', '¥1,400'],
  ['rate', 2 / 3, '66.7%'],
  ['rate', null, '–'],
  ['duration', 3599, '1 h'],
  ['duration', 5400, '1 h 30 min'],
  ['duration', 97200, '1 d 3 h'],
])('formats the %s %j as %s in a yen workspace', (format, value, expectedText) => {
  expect(createValueFormatter('JPY')(value, format)).toBe(expectedText);
});
