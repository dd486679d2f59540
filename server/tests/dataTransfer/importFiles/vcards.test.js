import { expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { importRecords, parseTable } from '../../helpers/importFixtures.js';

const LINES_BY_VERSION = {
  2.1: [
    'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=4D=C3=BC=6C=6C=65=72;=5A=6F=',
    '=C3=AB;;;',
    'TEL;HOME:+14155550102',
    'TEL;CELL;PREF:+14155550101',
    'PHOTO;ENCODING=BASE64;JPEG:/9j/4AAQ',
    ' SkZJRg==',
    '',
    'EMAIL;WORK:zoe@example.com',
    'ORG:Muñoz, Hijos;Sales',
    'TITLE:Buyer',
    'ADR;WORK:;;1 Quay St;Cork;;;Ireland',
  ],
  '3.0': [
    'N:Müller;Zoë;;Dr.;',
    'FN:Dr. Zoë Müller',
    'item1.EMAIL;type=INTERNET;type=pref:zoe@exam',
    ' ple.com',
    'TEL;type=HOME:+14155550102',
    'TEL;type=CELL;type=VOICE;type=pref:+14155550101',
    'ORG:Muñoz\\, Hijos;',
    'TITLE:Buyer',
    'item2.ADR;type=WORK:;;1 Quay St;Cork;;;Ireland',
  ],
  '4.0': [
    'FN:Zoë Müller',
    'EMAIL:zoe@example.com',
    'TEL;VALUE=uri;TYPE=home:tel:+14155550102',
    'TEL;VALUE=uri;PREF=1;TYPE="voice,cell":tel:+14155550101',
    'ORG:Muñoz\\, Hijos',
    'TITLE:Buyer',
    'ADR;TYPE=work:;;1 Quay St;Cork;;;Ireland',
  ],
};

function buildCard(version, lineEnding = '\r\n') {
  const lines = [
    'BEGIN:VCARD',
    `VERSION:${version}`,
    ...LINES_BY_VERSION[version],
    'END:VCARD',
    '',
  ];
  return lines.join(lineEnding);
}

test.each(Object.keys(LINES_BY_VERSION))('imports a card of version %s', async (version) => {
  const leads = await importRecords(await createAdminClient(), 'leads', buildCard(version));

  expect(leads).toMatchObject([
    {
      firstName: 'Zoë',
      lastName: 'Müller',
      email: 'zoe@example.com',
      phone: '+14155550101',
      otherPhones: ['+14155550102'],
      company: 'Muñoz, Hijos',
      jobTitle: 'Buyer',
      address: '1 Quay St, Cork, Ireland',
    },
  ]);
});

test('numbers the cards of a file that mixes versions and line endings', async () => {
  const { rows } = await parseTable(buildCard('2.1') + buildCard('4.0', '\n'));

  expect(rows.map((row) => row.rowNumber)).toEqual([1, 2]);
});

test('names the card at which a file is cut off', async () => {
  const content = buildCard('3.0') + buildCard('3.0').slice(0, 50);

  await expect(parseTable(content)).rejects.toMatchObject({
    code: 'INVALID_VCARD',
    details: [{ field: '2' }],
  });
});

test('reads every card of a file that has several slices', async () => {
  const { rows } = await parseTable(buildCard('3.0').repeat(500));

  expect(rows.map((row) => row.cells)).toEqual(Array(500).fill(rows[0].cells));
});
