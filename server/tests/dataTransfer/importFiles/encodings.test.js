import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { parseTable, uploadFile, waitForImportState } from '../../helpers/importFixtures.js';

/** @param {string} names Separated by commas. */
function encodeNames(names, encoding) {
  return iconv.encode(['Name', ...names.split(', '), ''].join('\r\n'), encoding);
}

test.each([
  ['utf-8', 'Łukasz Wiśniewski'],
  ['utf-16le', 'Łukasz Wiśniewski, Priya Raman'],
  ['windows-1252', 'Jürgen Müller, Jörg Weiß'],
  ['windows-1252', 'Zoë Müller, José Núñez'],
  ['windows-1252', 'João Conceição, Niccolò Forlì'],
  ['windows-1252', 'José Núñez'],
  [
    'windows-1250',
    'Łukasz Wiśniewski, Małgorzata Dąbrowska, Paweł Zieliński, Agnieszka Woźniak, Krzysztof Kozłowski, Katarzyna Szymańska',
  ],
  [
    'windows-1254',
    'Ayşe Yılmaz, Mehmet Şahin, Emine Yıldırım, Barış Aydın, Elif Doğan, Kerem Arslan, Selin Kılıç',
  ],
  [
    'windows-1257',
    'Jānis Bērziņš, Līga Kalniņa, Māris Ozoliņš, Kristīne Liepiņa, Andris Krūmiņš, Ieva Pētersone',
  ],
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
])('detects %s in "%s"', async (encoding, names) => {
  const { rows } = await parseTable(encodeNames(names, encoding));

  expect(rows.flatMap((row) => row.cells).join(', ')).toBe(names.normalize());
});

test.each([
  ['windows-1252', 'Muñoz'],
  ['windows-1250', 'Łukasz'],
  ['windows-1250', 'Kamiński'],
  ['windows-1250', 'Ionică'],
  ['windows-1254', 'Yılmaz'],
  ['windows-1257', 'Bērziņš'],
  ['macintosh', 'Müller'],
])('shows the %s reading of %s when that encoding is named', async (encoding, name) => {
  const table = await parseTable(encodeNames(`Tom Berg, ${name}`, encoding), { encoding });

  expect(table.encodingSamples).toEqual([name]);
});

test('shows an accented name that only the last row of a long file has', async () => {
  const content = encodeNames(`${'Tom Berg, '.repeat(30_000)}Zoë`, 'windows-1252');

  expect((await parseTable(content)).encodingSamples).toEqual(['Zoë']);
});

test('shows no samples for Unicode', async () => {
  expect((await parseTable('Name\nZoë')).encodingSamples).toEqual([]);
});

test.each([
  ['windows-1250', 'Łukasz'],
  ['windows-1252', '£ukasz'],
])('imports in %s when the upload names it', async (encoding, expectedName) => {
  const admin = await createAdminClient();
  const content = encodeNames('Łukasz Wiśniewski', 'windows-1250');
  const draft = await readData(uploadFile(admin, 'leads', content).field('encoding', encoding));

  await readData(admin.http.post(`/imports/${draft.id}/start`));
  await waitForImportState(admin, draft, 'completed');

  expect(await admin.getData('/leads')).toMatchObject([{ firstName: expectedName }]);
});
