import { deburr, maxBy } from 'es-toolkit';
import { toComparableText } from '../../core/records/normalization.js';

/** @typedef {{ value: string, label?: string }} ValueOption Only a record's has a `label`. */

// The words that Salesforce, HubSpot and Pipedrive use for the same step of a sale.
const STAGE_SYNONYM_PATTERNS = [
  /\b(?:discover|prospect|qualif|appointment|contact made|needs|analysis|lead in|new\b)/,
  /\b(?:demo|presentation|value proposition|evaluation|trial|id decision)/,
  /\b(?:proposal|quot|offer|bought in)/,
  /\b(?:negotiat|contract|commit|closing)/,
];

// Shorter words, such as "to" and "in", do not identify a stage.
const MIN_KEYWORD_LENGTH = 4;

function listWords(text) {
  return (
    deburr(text)
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/**
 * Returns the first value whose pattern matches the text's lower-case words, joined by spaces.
 * @param {Record<string, RegExp>} patternByValue
 */
export function suggestByPattern(text, patternByValue) {
  const words = listWords(text).join(' ');
  return Object.keys(patternByValue).find((value) => patternByValue[value].test(words));
}

function findOnlyValue(options, matchesOption) {
  const matchingOptions = options.filter(matchesOption);
  return matchingOptions.length === 1 ? matchingOptions[0].value : undefined;
}

/** Matches an email address, a name in any word order, or a first name that one member has. */
export function suggestMember(text, members) {
  const sortedWords = listWords(text).sort().join();
  return (
    findOnlyValue(members, ({ email }) => toComparableText(email) === toComparableText(text)) ??
    findOnlyValue(members, ({ label }) => listWords(label).sort().join() === sortedWords) ??
    findOnlyValue(members, ({ label }) => listWords(label)[0] === sortedWords)
  );
}

function scoreStage(text, stageName) {
  if (toComparableText(text) === toComparableText(stageName)) {
    return Infinity;
  }

  const [words, stageWords] = [text, stageName].map(listWords);
  const keywords = stageWords.filter(
    (word) => word.length >= MIN_KEYWORD_LENGTH || /\d/.test(word),
  );
  const hasKeywords = keywords.every((keyword) => words.some((word) => word.startsWith(keyword)));
  const isSynonym = STAGE_SYNONYM_PATTERNS.some(
    (pattern) => pattern.test(words.join(' ')) && pattern.test(stageWords.join(' ')),
  );
  return (hasKeywords ? 2 * keywords.length : 0) + (isSynonym ? 1 : 0);
}

/** Prefers an equal name, then a name that the text contains, then another name for that step. */
export function suggestStage(text, stages) {
  const matchingStages = stages.filter(({ label }) => scoreStage(text, label) > 0);
  return maxBy(matchingStages, ({ label }) => scoreStage(text, label))?.value;
}
