import { parseAddressList } from '../addressList';

test.each([
  ['commas', 'ann@acme.com,bo@acme.com,'],
  ['spaces', 'ann@acme.com bo@acme.com'],
  ['a mail header', 'To: "Lee, Ann" <Ann@Acme.com>; Bo J. Berg <bo@acme.com>'],
  ['Outlook’s quoted names', "'ann@acme.com' <ann@acme.com>; Bo [mailto:bo@acme.com]"],
  ['spreadsheet rows', 'Name\tEmail\r\nAnn\tann@acme.com\tacme.com\r\n\r\nBo\tbo@acme.com\r\n'],
  ['a bulleted list', '• Ann (ann@acme.com)\n- bo@acme.com'],
  ['a sentence', 'Please add ann@acme.com and bo@acme.com.'],
  ['invisible characters', '\u202aann@acme.com\u202c\u00a0\ufeffbo@acme.com\u200b'],
])('reads %s', (_name, text) => {
  expect(parseAddressList(text)).toEqual({
    emails: ['ann@acme.com', 'bo@acme.com'],
    invalidEntries: [],
  });
});

test.each(["o'brien@acme.com", 'ann.lee+crm@mail.acme.co.uk', 'jörg@müller.de'])(
  'keeps %s whole',
  (email) => {
    expect(parseAddressList(email).emails).toEqual([email]);
  },
);

test.each(['bo@acme', 'bo@@acme.com', 'bo.acme.com', 'bo@acme.comcy@acme.com'])(
  'reports the entry %s',
  (entry) => {
    expect(parseAddressList(`ann@acme.com, ${entry}`).invalidEntries).toEqual([entry]);
  },
);
