import { literal } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { readPhoneNumber } from '../text/phoneNumbers.js';

const PHONE_NUMBER_PATTERN = /^[\s()+./-]*\d[\d\s()+./-]*$/;
const MAX_SEARCH_TERM_COUNT = 8;
const MIN_NATIONAL_DIGIT_COUNT = 5;

// North Americans also write their calling code without "+", as in "1-415-555-2671".
const NANP_PREFIX_PATTERN = /^1(?=\d{10}$)/;

// A comma after a word also ends a term, as in "Berg, Anna".
const TERM_SEPARATOR_PATTERN = /\s+|(?<=[^\s,])[,，、]/;

// The trigram index can find one or two letters only at the start of a word.
const PREFIX_TERM_PATTERN = /^\p{Script=Latin}{1,2}$/u;

// Lower case has two forms of the Greek sigma, and the end of a term does not tell which applies.
const LAST_SIGMA_PATTERN = /[Σσς]$/;

/** Escapes `term` after normalizing it, which can produce a wildcard: "％" becomes "%". */
export function buildLikeSql(patternPrefix, term) {
  const termSql = `normalize_search_text(${sequelize.escape(term)})`;
  const escapedTermSql = String.raw`regexp_replace(${termSql}, '[\\%_]', '\\\&', 'g')`;
  return `search_text LIKE ('${patternPrefix}' || ${escapedTermSql} || '%')`;
}

function buildContainsSql(term) {
  if (PREFIX_TERM_PATTERN.test(term.normalize('NFC'))) {
    return `(${buildLikeSql('', term)} OR ${buildLikeSql('% ', term)})`;
  }
  if (LAST_SIGMA_PATTERN.test(term)) {
    const stem = term.slice(0, -1);
    return `(${buildLikeSql('%', `${stem}σ`)} OR ${buildLikeSql('%', `${stem}ς`)})`;
  }
  return buildLikeSql('%', term);
}

/** Every form of a number contains its national digits. A few digits are searched as typed. */
function getPhoneTerm(searchText) {
  const nationalNumber = readPhoneNumber(searchText)?.nationalNumber ?? '';
  return nationalNumber.length >= MIN_NATIONAL_DIGIT_COUNT
    ? nationalNumber.replace(NANP_PREFIX_PATTERN, '')
    : searchText.replace(/\D/g, '');
}

/** @param {(termConditions: string[]) => string} combineConditions */
function buildTermCondition(searchText = '', combineConditions) {
  const terms = searchText
    .split(TERM_SEPARATOR_PATTERN)
    .filter(Boolean)
    .slice(0, MAX_SEARCH_TERM_COUNT);
  if (terms.length === 0) {
    return {};
  }

  const termLists = PHONE_NUMBER_PATTERN.test(searchText)
    ? [terms, [getPhoneTerm(searchText)]]
    : [terms];
  const alternatives = termLists.map((termList) =>
    combineConditions(termList.map(buildContainsSql)),
  );
  return literal(`(${alternatives.join(' OR ')})`);
}

/**
 * Matches rows whose `search_text` has every term, ignoring case, accents and phone punctuation.
 * A term of one or two Latin letters must start a word.
 */
export function buildSearchCondition(searchText) {
  return buildTermCondition(searchText, (termConditions) => termConditions.join(' AND '));
}

/** A match has a term in its own text or every term in its contact's, and indexes can find both. */
function buildCandidateSql({ workspaceId, contactCandidateLimit = 'ALL' }, termConditions) {
  return `(${termConditions.join(' OR ')} OR contact_id = ANY(ARRAY(
    SELECT id FROM contacts
    WHERE workspace_id = ${sequelize.escape(workspaceId)} AND ${termConditions.join(' AND ')}
    ORDER BY created_at DESC LIMIT ${contactCandidateLimit}
  )))`;
}

/** Each term can occur in the row itself or in its contact's name, company, email or phone. */
export function buildSearchConditionWithContact(context, searchText) {
  const addContactCondition = (termCondition) => `(${termCondition} OR (
    SELECT ${termCondition} FROM contacts
    WHERE workspace_id = ${sequelize.escape(context.workspaceId)} AND id = contact_id
  ))`;

  return buildTermCondition(searchText, (termConditions) =>
    [buildCandidateSql(context, termConditions), ...termConditions.map(addContactCondition)].join(
      ' AND ',
    ),
  );
}

/** Each term can occur in the row itself or in the name of its company. */
export function buildSearchConditionWithCompany(context, searchText) {
  // The index covers all of a company's text, so the innermost query narrows a match to its name.
  const addCompanyCondition = (termCondition) => `(${termCondition} OR company_id = ANY(ARRAY(
    SELECT id FROM companies
    WHERE workspace_id = ${sequelize.escape(context.workspaceId)} AND ${termCondition}
      AND (SELECT ${termCondition} FROM normalize_search_text(name) AS search_text)
  )))`;

  return buildTermCondition(searchText, (termConditions) =>
    termConditions.map(addCompanyCondition).join(' AND '),
  );
}

/** @param {string} [memberId] A member id, or "none" for records without one. */
export function buildMemberCondition(field, memberId) {
  if (memberId === undefined) {
    return {};
  }
  return { [field]: memberId === 'none' ? null : memberId };
}

export function buildHasTagSql(tag) {
  return `lower_tags(tags) @> lower_tags(ARRAY[${sequelize.escape(tag)}])`;
}

export function buildTagCondition(tag) {
  return literal(buildHasTagSql(tag));
}
