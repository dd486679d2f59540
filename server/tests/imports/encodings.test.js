import iconv from 'iconv-lite';
import { beforeEach, describe, expect, test } from 'vitest';
import { detectEncoding } from '../../src/services/importFiles/encodingDetection.js';
import { createAdminClient } from '../support/accountFixtures.js';
import { readData } from '../support/apiClient.js';
import { uploadFile, waitForImportState } from '../support/importFixtures.js';

/** @param {string} names Separated by commas. */
function encodeNames(names, encoding) {
  return iconv.encode(['Name', ...names.split(', '), ''].join('\r\n'), encoding);
}

describe('detectEncoding', () => {
  test.each([
    ['utf-8', 'Łukasz Wiśniewski'],
    ['utf-16le', 'Łukasz Wiśniewski, Priya Raman'],
    ['windows-1252', 'Jürgen Müller, Jörg Weiß'],
    ['windows-1252', 'Begoña Gutierrez de la Torre, Antonio Muñoz Delgado, Construcciones Ibáñez'],
    ['windows-1252', 'Hélène Lefèvre, François Côté'],
    ['windows-1252', 'João Gonçalves, Conceição Araújo'],
    ['windows-1252', 'Søren Jørgensen, Åsa Lindström'],
    [
      'windows-1250',
      'Łukasz Wiśniewski, Małgorzata Dąbrowska, Paweł Zieliński, Michał Woźniak, Bożena Jabłońska, Stanisław Król',
    ],
    [
      'windows-1250',
      'Jiří Dvořák, Tomáš Černý, Zdeněk Procházka, Kateřina Růžičková, Věra Němcová, Lukáš Novotný, Petra Svobodová, Ondřej Kučera, Markéta Veselá, Vojtěch Pospíšil, Lenka Horáková, Přemysl Jelínek, Alžběta Benešová',
    ],
    [
      'windows-1254',
      'Ayşe Yılmaz, Çağrı Doğan, İbrahim Yıldız, Barış Aydın, Tuğba Kılıç, Işıl Şahin',
    ],
    [
      'windows-1257',
      'Jānis Bērziņš, Līga Kalniņa, Mārtiņš Ozoliņš, Kristīne Liepiņa, Pēteris Krūmiņš, Ināra Vītola, Kārlis Zariņš, Dāvis Eglītis, Elīna Kļaviņa, Mārīte Balode, Artūrs Siliņš, Rīgas Ceļojumu Aģentūra',
    ],
    [
      'windows-1258',
      'Nguyê\u0303n Văn Đư\u0301c, Trâ\u0300n Thi\u0323 Hương, Pha\u0323m Quô\u0301c Viê\u0323t',
    ],
    ['windows-1251', 'Иван Петров, Мария Смирнова'],
    ['windows-1253', 'Γιώργος Παπαδόπουλος, Μαρία Νικολάου'],
    ['windows-1255', 'דוד כהן, שרה לוי, יוסף מזרחי, רחל אברהם'],
    ['windows-1256', 'محمد العلي, فاطمة الحسن'],
    ['windows-874', 'สมชาย ใจดี, วันเพ็ญ แสงทอง'],
    ['shift_jis', '佐藤 太郎, 鈴木 花子, 株式会社サンプル'],
    ['gb18030', '王伟, 北京科技有限公司, 上海国际贸易有限公司'],
    ['big5', '陳志明, 台灣科技股份有限公司'],
    ['euc-kr', '김민준, 이서연, 주식회사 한국상사'],
  ])('reads %s without a question: %s', async (encoding, names) => {
    const content = encodeNames(names, encoding);

    const detection = await detectEncoding(content);

    expect(detection.textReadings).toEqual([]);
    expect(iconv.decode(content, detection.encoding)).toContain(names.replaceAll(', ', '\r\n'));
  });

  test.each([
    ['windows-1250', 'Łukasz'],
    ['windows-1250', 'Kamiński'],
    ['windows-1250', 'Bandić'],
    ['windows-1250', 'Răzvan'],
    ['windows-1254', 'Yılmaz'],
    ['windows-1257', 'Bērziņš'],
    ['macintosh', 'Müller'],
    ['macintosh', 'Gaëlle'],
    ['cp850', 'Jörg'],
  ])('offers the %s reading of %s among English names', async (encoding, name) => {
    const content = encodeNames(`Tom Berg, Christopher ${name} of Andes Freight`, encoding);

    const { textReadings } = await detectEncoding(content);

    expect(textReadings.map((reading) => reading.text)).toContain(name);
  });

  test('asks about Chinese names that also decode as Korean', async () => {
    const content = encodeNames('博涛 令狐, 浩轩 王, 烨华 李, 烨霖 张, 子涵 陈', 'gb18030');

    const { textReadings } = await detectEncoding(content);

    expect(textReadings).toContainEqual({ encoding: 'gb18030', text: '博涛' });
  });

  test('asks when only the last row of a long file is not Western European', async () => {
    const content = encodeNames(`${'Jürgen Müller, '.repeat(30_000)}Paweł`, 'windows-1250');

    const { textReadings } = await detectEncoding(content);

    expect(textReadings).toContainEqual({ encoding: 'windows-1250', text: 'Jürgen, Paweł' });
  });
});

describe('an upload that fits several encodings', () => {
  const CONTENT = iconv.encode('Name,Company\nŁukasz Nowak,Andes Freight', 'windows-1250');

  let admin;
  beforeEach(async () => {
    admin = await createAdminClient();
  });

  test('does not start', async () => {
    const draft = await readData(uploadFile(admin, 'leads', CONTENT));

    const response = await admin.http.post(`/imports/${draft.id}/start`);

    expect(response.body.error).toMatchObject({
      code: 'ENCODING_REQUIRED',
      message: expect.stringContaining('windows-1250 ("Łukasz")'),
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
