import { t } from 'i18next';

const MAX_NAMED_DEPENDENT_COUNT = 8;
const MAX_TITLE_LENGTH = 60;

export function shortenTitle(title) {
  const characters = [...title.replace(/\s+/g, ' ')];
  const shortTitle = characters.slice(0, MAX_TITLE_LENGTH).join('');
  return characters.length > MAX_TITLE_LENGTH ? `${shortTitle.trimEnd()}…` : shortTitle;
}

/** Keeps the first lines, and counts the others in a last one. */
export function limitDependentLines(lines) {
  const count = lines.length - MAX_NAMED_DEPENDENT_COUNT;
  return count > 0
    ? [...lines.slice(0, MAX_NAMED_DEPENDENT_COUNT), t('dependents.more', { count })]
    : lines;
}
