import { compact, partition } from 'es-toolkit';
import iconv from 'iconv-lite';
import quotedPrintable from 'libqp';
import VCard from 'vcf';
import { ValidationError } from '../../../errors.js';
import { joinListItems } from '../../core/text/spreadsheetText.js';
import { assertMarkupLengthAllowed } from './fileLimits.js';

const CARD_START_PATTERN = /^(?=BEGIN:VCARD)/im;

// In version 2.1, a quoted-printable value continues after a line that ends with "=".
const CONTINUED_VALUE_PATTERN = /^[^:\n]{0,200}QUOTED-PRINTABLE(?:.*=\n)+/gim;

const COMPONENT_PATTERN = /;((?:\\.|[^;\\])*)/gs;

function unescapeText(text) {
  return text.replace(/\\([n,;:\\])/gi, (_match, character) => character.replace(/n/i, '\n'));
}

function decodeValue(property) {
  const { encoding = '', charset = 'utf-8', type = [] } = property;
  const value = property.valueOf() ?? '';
  return /quoted-printable/i.test([encoding, type].join())
    ? iconv.decode(quotedPrintable.decode(value), charset)
    : value;
}

/** Returns the property's escaped values, with the preferred one first. */
function listValues(card, propertyName) {
  const properties = [card.data[propertyName] ?? []].flat();
  return partition(properties, ({ pref, type }) => pref === '1' || [type].flat().includes('pref'))
    .flat()
    .map(decodeValue);
}

function listTexts(card, propertyName) {
  return compact(listValues(card, propertyName).map(unescapeText));
}

function listComponents(card, propertyName) {
  const [value = ''] = listValues(card, propertyName);
  return [...`;${value}`.matchAll(COMPONENT_PATTERN)].map(([, text]) => unescapeText(text));
}

function listPhones(card) {
  return listTexts(card, 'tel').map((text) =>
    text.replace(/^tel:/i, '').replace(';ext=', ' ext. '),
  );
}

const CELL_READER_BY_HEADER = {
  'Full name': (card) => listTexts(card, 'fn')[0],
  'First name': (card) => compact(listComponents(card, 'n').slice(1, 3)).join(' '),
  'Last name': (card) => listComponents(card, 'n')[0],
  Email: (card) => listTexts(card, 'email')[0],
  'Other emails': (card) => joinListItems(listTexts(card, 'email').slice(1)),
  Phone: (card) => listPhones(card)[0],
  'Other phones': (card) => joinListItems(listPhones(card).slice(1)),
  Company: (card) => listComponents(card, 'org')[0],
  'Job title': (card) => listTexts(card, 'title')[0],
  Address: (card) => compact(listComponents(card, 'adr')).join(', '),
  Tags: (card) => listTexts(card, 'categories').join(),
  Notes: (card) => listTexts(card, 'note').join('\n'),
  ID: (card) => listTexts(card, 'uid')[0],
};

function readCardCells(cardText, cardNumber) {
  try {
    const unfoldedText = cardText.replace(CONTINUED_VALUE_PATTERN, (lines) =>
      lines.replaceAll('=\n', ''),
    );
    const card = new VCard().parse(unfoldedText.trim().replace(/\n+/g, VCard.EOL));
    return Object.values(CELL_READER_BY_HEADER).map((readCell) => readCell(card));
  } catch (error) {
    throw new ValidationError(
      'INVALID_VCARD',
      String(cardNumber),
      `Card ${cardNumber} cannot be parsed: ${error.message.slice(0, 200)}`,
    );
  }
}

export function isVcardText(text) {
  return /^\s*BEGIN:VCARD/i.test(text);
}

/**
 * Reads a header and a row for each card. A row has the number of its card.
 * @param {Iterable<string>} slices The text, with "\n" line endings.
 * @param {import('./tables.js').RowHandler} handleRow
 */
export function readVcardRows(slices, handleRow) {
  let cardNumber = 0;
  let lastCardText = '';

  function readCard(cardText) {
    cardNumber += 1;
    handleRow(cardNumber, readCardCells(cardText, cardNumber));
  }

  handleRow(0, Object.keys(CELL_READER_BY_HEADER));
  for (const slice of slices) {
    const cardTexts = (lastCardText + slice).trimStart().split(CARD_START_PATTERN);
    lastCardText = cardTexts.pop();
    assertMarkupLengthAllowed(lastCardText.length);
    cardTexts.forEach(readCard);
  }
  readCard(lastCardText);
}
