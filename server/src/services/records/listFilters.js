import { identity } from 'es-toolkit';
import { literal, Op } from 'sequelize';
import { sequelize } from '../../config/database.js';

const PHONE_NUMBER_PATTERN = /^[\s()+./-]*\d[\d\s()+./-]*$/;
const MAX_SEARCH_TERM_COUNT = 8;

// The trigram index can find one or two letters only at the start of a word.
const PREFIX_TERM_PATTERN = /^\p{Script=Latin}{1,2}$/u;

function buildLikeSql(pattern) {
  return `search_text LIKE normalize_search_text(${sequelize.escape(pattern)})`;
}

function buildContainsSql(term) {
  if (PREFIX_TERM_PATTERN.test(term)) {
    return `(${buildLikeSql(`${term}%`)} OR ${buildLikeSql(`% ${term}%`)})`;
  }
  return buildLikeSql(`%${term.replace(/[\\%_]/g, '\\$&')}%`);
}

/**
 * Matches rows whose `search_text` has every term, ignoring case, accents and phone punctuation.
 * A term of one or two Latin letters must start a word.
 * @param {(containsSql: string) => string} [extendTermSql] Lets a term match a related row too.
 */
export function buildSearchCondition(searchText = '', extendTermSql = identity) {
  const buildContainsCondition = (term) => literal(extendTermSql(buildContainsSql(term)));
  const terms = searchText.split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_TERM_COUNT);
  const termCondition = { [Op.and]: terms.map(buildContainsCondition) };

  if (!PHONE_NUMBER_PATTERN.test(searchText)) {
    return termCondition;
  }
  return { [Op.or]: [termCondition, buildContainsCondition(searchText.replace(/\D/g, ''))] };
}

/** Each term can occur in the row itself or in its contact's name, company, email or phone. */
export function buildSearchConditionWithContact({ workspaceId }, searchText) {
  return buildSearchCondition(
    searchText,
    (containsSql) => `(${containsSql} OR contact_id IN (
      SELECT id FROM contacts
      WHERE workspace_id = ${sequelize.escape(workspaceId)} AND ${containsSql}
    ))`,
  );
}

/** @param {string} [memberId] A member id, or "none" for records without one. */
export function buildMemberCondition(field, memberId) {
  if (memberId === undefined) {
    return {};
  }
  return { [field]: memberId === 'none' ? null : memberId };
}

export function buildTagCondition(tag) {
  return literal(`lower_tags(tags) @> ARRAY[lower(${sequelize.escape(tag)})]`);
}
