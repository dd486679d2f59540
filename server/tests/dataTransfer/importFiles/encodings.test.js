import iconv from 'iconv-lite';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  detectEncoding,
  listTextReadings,
  sliceEncodingSample,
} from '../../../src/services/dataTransfer/importFiles/encodings.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { uploadFile, waitForImportState } from '../../helpers/importFixtures.js';

/** @param {string} names Separated by commas. */
function encodeNames(names, encoding) {
  return iconv.encode(['Name', ...names.split(', '), ''].join('\r\n'), encoding);
}

function readEncoding(content) {
  const sample = sliceEncodingSample(content);
  const encoding = detectEncoding(sample);
  return { encoding, textReadings: listTextReadings(sample, encoding) };
}

test.each([
  ['utf-8', 'Łukasz Wiśniewski'],
  ['utf-16le', 'Łukasz Wiśniewski, Priya Raman'],
  ['windows-1252', 'Jürgen Müller, Jörg Weiß'],
  ['windows-1258', 'Nguyê\u0303n Văn Đư\u0301c, Trâ\u0300n Thi\u0323 Hương'],
  ['windows-1251', 'Иван Петров, Мария Смирнова'],
  ['windows-1253', 'Γιώργος Παπαδόπουλος, Μαρία Νικολάου'],
  ['windows-1255', 'דוד כהן, שרה לוי, יוסף מזרחי, רחל אברהם'],
  ['windows-1256', 'محمد العلي, فاطمة الحسن'],
  ['windows-874', 'สมชาย ใจดี, วันเพ็ญ แสงทอง'],
  ['shift_jis', '佐藤 太郎, 鈴木 花子, 株式会社サンプル'],
  ['gb18030', '王伟, 北京科技有限公司, 上海国际贸易有限公司'],
  ['big5', '陳志明, 台灣科技股份有限公司'],
  ['euc-kr', '김민준, 이서연, 주식회사 한국상사'],
])('reads %s without a question', (encoding, names) => {
  expect(readEncoding(encodeNames(names, encoding))).toEqual({ encoding, textReadings: [] });
});

test.each([
  ['windows-1252', 'Muñoz'],
  ['windows-1250', 'Łukasz'],
  ['windows-1250', 'Kamiński'],
  ['windows-1250', 'Ionică'],
  ['windows-1254', 'Yılmaz'],
  ['windows-1257', 'Bērziņš'],
  ['macintosh', 'Müller'],
])('offers the %s reading of %s among English names', (encoding, name) => {
  const content = encodeNames(`Tom Berg, Christopher ${name} of Andes Freight`, encoding);

  expect(readEncoding(content).textReadings).toContainEqual({ encoding, text: name });
});

test('asks when only the last row of a long file has an accent', () => {
  const content = encodeNames(`${'Tom Berg, '.repeat(30_000)}Paweł`, 'windows-1250');

  const { textReadings } = readEncoding(content);

  expect(textReadings).toContainEqual({ encoding: 'windows-1250', text: 'Paweł' });
});

describe('an upload that fits several encodings', () => {
  const CONTENT = iconv.encode('Name,Company\nŁukasz Wiśniewski,Spółka Dąbrowski', 'windows-1250');

  let admin;
  beforeEach(async () => {
    admin = await createAdminClient();
  });

  test('starts without a choice when it is detected as Western European', async () => {
    const content = encodeNames('Hélène Lefèvre, François Côté', 'windows-1252');
    const draft = await readData(uploadFile(admin, 'leads', content));

    const { state } = await readData(admin.http.post(`/imports/${draft.id}/start`));

    expect(state).toBe('running');
  });

  test('needs a choice when it is detected as another Latin code page', async () => {
    const draft = await readData(uploadFile(admin, 'leads', CONTENT));

    const response = await admin.http.post(`/imports/${draft.id}/start`);

    expect(response.body.error).toMatchObject({
      code: 'ENCODING_REQUIRED',
      message: expect.stringContaining('windows-1250 ("Łukasz'),
    });
  });

  test.each([
    ['windows-1250', 'Łukasz'],
    ['windows-1252', '£ukasz'],
  ])('imports in %s when the upload names it', async (encoding, expectedName) => {
    const draft = await readData(uploadFile(admin, 'leads', CONTENT).field('encoding', encoding));

    await readData(admin.http.post(`/imports/${draft.id}/start`));
    await waitForImportState(admin, draft, 'completed');

    expect(await admin.getData('/leads')).toMatchObject([{ firstName: expectedName }]);
  });
});
